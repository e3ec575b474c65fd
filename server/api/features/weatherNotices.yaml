openapi: 3.0.3
info: { title: Weather notices, version: 1.0.0 }
paths:
  /weather-notices:
    get:
      operationId: listWeatherNotices
      tags: [weatherNotices]
      summary: List the official weather notices that have not ended at a position.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '../common.yaml#/components/parameters/Lat'
        - $ref: '../common.yaml#/components/parameters/Lon'
      responses:
        '200':
          description: The notices, most severe first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeatherNoticeList' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    WeatherNoticeList:
      type: object
      required: [covered, notices, attributions]
      properties:
        covered:
          type: boolean
          description: False where no agency is connected, so an empty list says nothing there.
        notices:
          type: array
          items: { $ref: '#/components/schemas/WeatherNotice' }
        attributions:
          type: array
          items: { $ref: '../common.yaml#/components/schemas/Attribution' }
    WeatherNotice:
      type: object
      required: [id, event, severity, description, sender, start]
      properties:
        id: { type: string }
        event: { type: string, description: 'Short name, such as "Flood Watch".' }
        severity: { $ref: '#/components/schemas/WeatherNoticeSeverity' }
        headline: { type: string }
        description: { type: string }
        instruction: { type: string }
        sender: { type: string, description: The issuing office. }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time, description: Absent when the event is open-ended. }
    WeatherNoticeSeverity:
      type: string
      enum: [extreme, severe, moderate, minor, unknown]
