openapi: 3.0.3
info: { title: Notifications, version: 1.0.0 }
paths:
  /notices:
    get:
      operationId: listScoreNotices
      tags: [notifications]
      summary: List the caller's score-change notices after a cursor, oldest first.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: after
          in: query
          description: The cursor of the previous response. Without it, only the current cursor is returned.
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        '200':
          description: The notices of shoots that are still ahead, and the cursor for the next request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScoreNoticePage' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /notification-settings:
    get:
      operationId: getNotificationSettings
      tags: [notifications]
      summary: Get the caller's notification settings.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    put:
      operationId: updateNotificationSettings
      tags: [notifications]
      summary: Replace the caller's notification settings.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSettings' }
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    ScoreNotice:
      type: object
      required: [id, shootId, title, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        shootId: { type: string, format: uuid }
        title: { type: string, example: 'Engagement session: score down to 42' }
        body:
          type: string
          description: What changed, in the caller's units.
          example: Rain rose from 10% to 85%. The score was 73.
        createdAt: { type: string, format: date-time }
    ScoreNoticePage:
      type: object
      required: [notices, cursor]
      properties:
        notices:
          type: array
          items: { $ref: '#/components/schemas/ScoreNotice' }
        cursor: { type: integer, format: int64 }
    NotificationSettings:
      type: object
      description: A notification needs both its setting here and the shoot's own toggle.
      required: [preShoot, scoreChange]
      properties:
        preShoot: { type: boolean }
        scoreChange: { type: boolean }
