openapi: 3.0.3
info: { title: Account, version: 1.0.0 }
paths:
  /me:
    get:
      operationId: getMe
      tags: [account]
      summary: Get the signed-in user.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    patch:
      operationId: updateMe
      tags: [account]
      summary: Change the given fields of the signed-in user.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    delete:
      operationId: deleteMe
      tags: [account]
      summary: Delete the account and everything that it owns.
      security: [{ bearerAuth: [] }]
      responses:
        '204':
          description: The account is deleted.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    Plan:
      type: string
      enum: [free, pro]
    Units:
      type: string
      enum: [metric, imperial]
    ThemeName:
      type: string
      enum: [system, light, dark, nightVision, goldenHour, fullSun]
    PlanLimits:
      type: object
      required: [locations, activeShoots, categories, assistantMessagesPerDay]
      properties:
        locations: { type: integer }
        activeShoots: { type: integer }
        categories: { type: integer }
        assistantMessagesPerDay: { type: integer }
    User:
      type: object
      required:
        - id
        - email
        - displayName
        - plan
        - proExpiresAt
        - limits
        - shootType
        - units
        - theme
        - onboarded
        - hasPassword
        - createdAt
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        plan: { $ref: '#/components/schemas/Plan' }
        proExpiresAt: { type: string, format: date-time, nullable: true }
        limits: { $ref: '#/components/schemas/PlanLimits' }
        shootType: { $ref: '../common.yaml#/components/schemas/ShootType' }
        units: { $ref: '#/components/schemas/Units' }
        theme: { $ref: '#/components/schemas/ThemeName' }
        onboarded: { type: boolean }
        hasPassword: { type: boolean, description: False when the user signs in only with Google. }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        displayName: { type: string, maxLength: 60 }
        units: { $ref: '#/components/schemas/Units' }
        theme: { $ref: '#/components/schemas/ThemeName' }
        onboarded: { type: boolean }
