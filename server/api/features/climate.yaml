openapi: 3.0.3
info: { title: Climate, version: 1.0.0 }
paths:
  /climate:
    get:
      operationId: getClimate
      tags: [climate]
      summary: Get the monthly averages of the last ten complete years at a position. Requires Pro.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '../common.yaml#/components/parameters/Lat'
        - $ref: '../common.yaml#/components/parameters/Lon'
      responses:
        '200':
          description: The averages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Climate' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    Climate:
      type: object
      required: [firstYear, lastYear, months, attributions]
      properties:
        firstYear: { type: integer }
        lastYear: { type: integer }
        months:
          type: array
          description: January to December.
          minItems: 12
          maxItems: 12
          items: { $ref: '#/components/schemas/ClimateMonth' }
        attributions:
          type: array
          items: { $ref: '../common.yaml#/components/schemas/Attribution' }
    ClimateMonth:
      type: object
      description: An average is null when fewer than five years of days have a value.
      required: [month, clearDayPercent, rainDayPercent, dailyPrecip, tempLow, tempHigh]
      properties:
        month: { type: integer, minimum: 1, maximum: 12 }
        clearDayPercent:
          type: number
          format: double
          nullable: true
          description: Share of days with a mean cloud cover of at most 30%.
        rainDayPercent:
          type: number
          format: double
          nullable: true
          description: Share of days with at least 1 mm of precipitation.
        dailyPrecip: { type: number, format: double, nullable: true, description: Mean mm a day. }
        tempLow:
          { type: number, format: double, nullable: true, description: Mean daily low in °C. }
        tempHigh:
          { type: number, format: double, nullable: true, description: Mean daily high in °C. }
