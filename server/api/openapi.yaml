openapi: 3.0.3
info:
  title: Sunslate API
  version: 1.0.0
  description: >-
    Instants are RFC 3339 and quantities are metric (°C, m/s, mm, m). Missing
    weather is null. `npm run generate` joins base.yaml and features/*.yaml into
    openapi.yaml.
tags:
  - name: health
    x-displayName: health
  - name: account
    x-displayName: account
  - name: auth
    x-displayName: auth
paths:
  /healthz:
    get:
      operationId: getHealth
      tags:
        - health
      summary: Report that the server accepts requests.
      security: []
      responses:
        '200':
          description: The server is running.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
  /me:
    get:
      operationId: getMe
      tags:
        - account
      summary: Get the signed-in user.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateMe
      tags:
        - account
      summary: Change the given fields of the signed-in user.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserUpdate'
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Failure'
  /auth/register:
    post:
      operationId: registerUser
      tags:
        - auth
      summary: Create an account and sign in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Registration'
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Failure'
  /auth/login:
    post:
      operationId: signInWithPassword
      tags:
        - auth
      summary: Sign in with email and password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Failure'
  /auth/refresh:
    post:
      operationId: refreshSession
      tags:
        - auth
      summary: >-
        Exchange a refresh token for new tokens. A 401 means that the session
        has ended.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenBody'
      responses:
        '200':
          description: The renewed session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Failure'
  /auth/logout:
    post:
      operationId: revokeSession
      tags:
        - auth
      summary: Revoke the session of a refresh token. Unknown tokens succeed too.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenBody'
      responses:
        '204':
          description: The session is revoked.
        default:
          $ref: '#/components/responses/Failure'
components:
  schemas:
    Health:
      type: object
      required:
        - status
      properties:
        status:
          type: string
          example: ok
    Plan:
      type: string
      enum:
        - free
        - pro
    Units:
      type: string
      enum:
        - metric
        - imperial
    ThemeName:
      type: string
      enum:
        - system
        - light
        - dark
        - nightVision
        - goldenHour
        - fullSun
    PlanLimits:
      type: object
      required:
        - locations
        - activeShoots
        - categories
        - assistantMessagesPerDay
      properties:
        locations:
          type: integer
        activeShoots:
          type: integer
        categories:
          type: integer
        assistantMessagesPerDay:
          type: integer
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
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        plan:
          $ref: '#/components/schemas/Plan'
        proExpiresAt:
          type: string
          format: date-time
          nullable: true
        limits:
          $ref: '#/components/schemas/PlanLimits'
        shootType:
          $ref: '#/components/schemas/ShootType'
        units:
          $ref: '#/components/schemas/Units'
        theme:
          $ref: '#/components/schemas/ThemeName'
        onboarded:
          type: boolean
        createdAt:
          type: string
          format: date-time
    UserUpdate:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 60
        units:
          $ref: '#/components/schemas/Units'
        theme:
          $ref: '#/components/schemas/ThemeName'
        onboarded:
          type: boolean
    ErrorBody:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: >-
            Stable identifier of the cause, such as `validation_failed` or
            `plan_limit`.
        message:
          type: string
          description: A sentence that the app can show to the user.
        fields:
          type: object
          description: For validation errors, a message for each invalid field.
          additionalProperties:
            type: string
    ShootType:
      type: string
      enum:
        - portrait
        - landscape
        - product
        - astro
        - drone
        - video
    Credentials:
      type: object
      required:
        - email
        - password
      properties:
        email:
          type: string
          maxLength: 320
        password:
          type: string
          maxLength: 1024
    Registration:
      type: object
      required:
        - email
        - password
        - displayName
      properties:
        email:
          type: string
          maxLength: 320
        password:
          type: string
          maxLength: 1024
        displayName:
          type: string
          maxLength: 60
        units:
          $ref: '#/components/schemas/Units'
    RefreshTokenBody:
      type: object
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          maxLength: 256
    Session:
      type: object
      required:
        - accessToken
        - refreshToken
        - user
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
