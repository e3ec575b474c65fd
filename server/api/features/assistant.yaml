openapi: 3.0.3
info: { title: Assistant, version: 1.0.0 }
paths:
  /assistant/messages:
    post:
      operationId: sendAssistantMessage
      tags: [assistant]
      summary: Answer a question from the user's own forecast and shoots.
      description: >-
        Every reply counts against the daily limit, and a failed request does not. At the limit the
        answer is 403 `plan_limit`. A follow-up such as "and Sunday?" continues the user's last
        question of the past 12 hours.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssistantMessage' }
      responses:
        '200':
          description: The reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssistantReply' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /assistant/usage:
    get:
      operationId: getAssistantUsage
      tags: [assistant]
      summary: Get the number of messages used in the current UTC day.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The usage.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssistantUsage' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    AssistantMessage:
      type: object
      required: [text, lat, lon]
      properties:
        id:
          type: string
          format: uuid
          description: Repeating the id of the last message returns its reply without counting again.
        text: { type: string, minLength: 1, maxLength: 500 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        placeName:
          type: string
          maxLength: 80
          description: Defaults to the name of a saved location within 1 km, or else the coordinates.
        is24Hour: { type: boolean, description: Write times as 18:37 instead of 6:37 PM. }
    AssistantIntent:
      type: string
      enum:
        - best_time
        - best_location
        - rain
        - wind
        - cloud
        - temperature
        - light_times
        - night_sky
        - explain_score
        - compare_days
        - shoot_status
        - conditions
        - unsupported
    AssistantReply:
      type: object
      required: [text, intent, windows, shoots, suggestions, attributions, usage]
      properties:
        text: { type: string }
        intent: { $ref: '#/components/schemas/AssistantIntent' }
        windows:
          type: array
          items: { $ref: '#/components/schemas/AssistantWindow' }
        shoots:
          type: array
          description: The shoots that the reply is about.
          items: { $ref: '#/components/schemas/AssistantShoot' }
        suggestions:
          type: array
          description: Questions to offer when this one could not be answered.
          items: { type: string }
        attributions:
          type: array
          items: { $ref: '../common.yaml#/components/schemas/Attribution' }
        usage: { $ref: '#/components/schemas/AssistantUsage' }
    AssistantWindow:
      type: object
      required: [place, start, end]
      properties:
        place: { $ref: '../common.yaml#/components/schemas/Place' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        peakScore: { type: integer, description: Absent for a window beyond the forecast. }
        shootType: { $ref: '../common.yaml#/components/schemas/ShootType' }
    AssistantShoot:
      type: object
      required: [id, title]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
    AssistantUsage:
      type: object
      description: The limit is the user's `limits.assistantMessagesPerDay`.
      required: [messageCount, resetsAt]
      properties:
        messageCount: { type: integer }
        resetsAt: { type: string, format: date-time }
