openapi: 3.0.3
info: { title: Authentication, version: 1.0.0 }
paths:
  /auth/register:
    post:
      operationId: registerUser
      tags: [auth]
      summary: Create an account and sign in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Registration' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: signInWithPassword
      tags: [auth]
      summary: Sign in with email and password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Exchange a refresh token for new tokens. A 401 means that the session has ended.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenBody' }
      responses:
        '200':
          description: The renewed session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: revokeSession
      tags: [auth]
      summary: Revoke the session of a refresh token. Unknown tokens succeed too.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenBody' }
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 320 }
        password: { type: string, maxLength: 1024 }
    Registration:
      type: object
      required: [email, password, displayName]
      properties:
        email: { type: string, maxLength: 320 }
        password: { type: string, maxLength: 1024 }
        displayName: { type: string, maxLength: 60 }
        units: { $ref: './account.yaml#/components/schemas/Units' }
    RefreshTokenBody:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 256 }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: './account.yaml#/components/schemas/User' }
