openapi: 3.0.3
info: { title: Tides, version: 1.0.0 }
paths:
  /tides:
    get:
      operationId: getTides
      tags: [tides]
      summary: Get the tide at a position for today and the next two days. Needs Pro.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '../common.yaml#/components/parameters/Lat'
        - $ref: '../common.yaml#/components/parameters/Lon'
      responses:
        '200':
          description: Predictions from 26 hours ago to 74 hours ahead, which covers any time zone.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TideReport' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    TideReport:
      type: object
      required: [supported, estimated, interpolated, extremes, curve, attributions]
      properties:
        supported:
          type: boolean
          description: False beyond 100 km from an ocean coast, where the lists are empty.
        estimated:
          type: boolean
          description: True when no station lies within 50 km and the heights come from a model.
        interpolated:
          type: boolean
          description: True when the curve is drawn between a station's highs and lows.
        station: { $ref: '#/components/schemas/TideStation' }
        distance:
          type: number
          format: double
          description: Metres to the station, or to the coast point of the estimate.
        datum: { $ref: '#/components/schemas/TideDatum' }
        fetchedAt: { type: string, format: date-time }
        extremes:
          type: array
          description: Highs and lows, in time order.
          items: { $ref: '#/components/schemas/TidePoint' }
        curve:
          type: array
          description: Heights at most 15 minutes apart, in time order.
          items: { $ref: '#/components/schemas/TidePoint' }
        attributions:
          type: array
          items: { $ref: '../common.yaml#/components/schemas/Attribution' }
    TideStation:
      type: object
      required: [id, name]
      properties:
        id: { type: string, description: The agency's identifier. }
        name: { type: string }
    TideDatum:
      type: string
      description: The level from which heights are measured.
      enum: [meanLowerLowWater, chartDatum, meanSeaLevel]
    TidePoint:
      type: object
      required: [time, height, type]
      properties:
        time: { type: string, format: date-time }
        height: { type: number, format: double, description: Metres above the datum. }
        type: { $ref: '#/components/schemas/TidePointType' }
    TidePointType:
      type: string
      enum: [H, L, curve]
