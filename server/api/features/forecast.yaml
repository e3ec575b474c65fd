openapi: 3.0.3
info: { title: Forecast, version: 1.0.0 }
paths:
  /forecast:
    get:
      operationId: getForecast
      tags: [forecast]
      summary: Get the hourly weather of a position, from yesterday to past day 30.
      description: >-
        The response has an ETag. A request that repeats it in If-None-Match, as HTTP caches do,
        gets 304 while the forecast is unchanged. When the provider fails, the last good forecast
        is returned with its own `fetchedAt`; without one, the answer is 503.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '../common.yaml#/components/parameters/Lat'
        - $ref: '../common.yaml#/components/parameters/Lon'
      responses:
        '200':
          description: The forecast of the 0.02° grid cell that contains the position.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Forecast' }
        '304':
          description: The forecast named by If-None-Match is still current.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    Forecast:
      type: object
      required: [timezone, fetchedAt, attributions, hours]
      properties:
        timezone: { type: string, description: IANA time zone of the position. }
        fetchedAt:
          type: string
          format: date-time
          description: When the server received this forecast from the provider.
        attributions:
          type: array
          items: { $ref: '../common.yaml#/components/schemas/Attribution' }
        hours:
          type: array
          description: >-
            Consecutive hours that start on whole UTC hours. They end near day 16 while the
            ensemble is unavailable.
          items: { $ref: '#/components/schemas/ForecastHour' }
    ForecastHour:
      type: object
      description: The weather of [time, time + 1 h). A missing value is null.
      required:
        - time
        - temp
        - humidity
        - precipProb
        - precip
        - cloud
        - wind
        - gust
        - uv
        - dewPoint
        - cloudLow
        - cloudMid
        - cloudHigh
        - visibility
        - windDirection
        - weatherCode
      properties:
        time: { type: string, format: date-time }
        temp: { type: number, format: double, nullable: true, description: °C }
        humidity: { type: number, format: double, nullable: true, description: Percent }
        precipProb: { type: number, format: double, nullable: true, description: Percent }
        precip: { type: number, format: double, nullable: true, description: mm }
        cloud: { type: number, format: double, nullable: true, description: Percent }
        wind: { type: number, format: double, nullable: true, description: m/s }
        gust: { type: number, format: double, nullable: true, description: m/s }
        uv: { type: number, format: double, nullable: true, description: UV index }
        dewPoint: { type: number, format: double, nullable: true, description: °C }
        cloudLow: { type: number, format: double, nullable: true, description: Percent }
        cloudMid: { type: number, format: double, nullable: true, description: Percent }
        cloudHigh: { type: number, format: double, nullable: true, description: Percent }
        visibility: { type: number, format: double, nullable: true, description: m }
        windDirection:
          type: number
          format: double
          nullable: true
          description: Degrees clockwise from north that the wind comes from.
        weatherCode:
          type: integer
          nullable: true
          description: WMO code. 45 and 48 are fog; 95 to 99 are thunderstorms.
        spread: { $ref: '#/components/schemas/ForecastSpread' }
    ForecastSpread:
      type: object
      description: >-
        Present on an hour taken from the ensemble, whose values are then medians. Each list holds
        five equally likely quantiles of the members, in ascending order.
      required: [cloud, wind, temp]
      properties:
        cloud: { $ref: '#/components/schemas/Quantiles' }
        wind: { $ref: '#/components/schemas/Quantiles' }
        temp: { $ref: '#/components/schemas/Quantiles' }
    Quantiles:
      type: array
      minItems: 5
      maxItems: 5
      items: { type: number, format: double }
