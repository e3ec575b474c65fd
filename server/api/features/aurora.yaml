openapi: 3.0.3
info: { title: Aurora, version: 1.0.0 }
paths:
  /aurora:
    get:
      operationId: getKpForecast
      tags: [aurora]
      summary: Get the planetary Kp index from 24 hours ago to about three days ahead. Requires Pro.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The forecast, which is the same for every position.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KpForecast' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    KpForecast:
      type: object
      required: [observedUntil, intervals, attributions]
      properties:
        observedUntil:
          type: string
          format: date-time
          description: The end of the feed's last measured interval. Later values are predictions.
        intervals:
          type: array
          description: In time order.
          items: { $ref: '#/components/schemas/KpInterval' }
        attributions:
          type: array
          items: { $ref: '../common.yaml#/components/schemas/Attribution' }
    KpInterval:
      type: object
      description: The Kp index of [time, time + 3 h).
      required: [time, kp]
      properties:
        time: { type: string, format: date-time }
        kp: { type: number, format: double, minimum: 0, maximum: 9, nullable: true }
