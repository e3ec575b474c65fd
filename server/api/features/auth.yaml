openapi: 3.0.3
info: { title: Authentication, version: 1.0.0 }
paths:
  /auth/register:
    post:
      operationId: registerUser
      tags: [auth]
      x-rate-limited: true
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
      x-rate-limited: true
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
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags: [auth]
      x-rate-limited: true
      summary: Sign in with a Google ID token, creating the account if there is none.
      description: >-
        When the email already has a password account, this fails with `password_required` (409);
        repeat it with `password` to link the two (`fields.password` reports a wrong one). Also fails
        with `invalid_google_token` (401) or `google_unavailable` (403 when not configured, 503).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoogleCredentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      x-rate-limited: true
      summary: Mail a six-digit code that lasts 15 minutes. Unknown addresses succeed too.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204':
          description: The request is accepted.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /auth/password-reset/confirm:
    post:
      operationId: resetPassword
      tags: [auth]
      x-rate-limited: true
      summary: Set a new password with a mailed code, revoke every session and sign in.
      description: >-
        `fields.code` reports a wrong, used or expired code. A code allows five attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordReset' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /auth/password:
    put:
      operationId: changePassword
      tags: [auth]
      x-rate-limited: true
      summary: Change the password and revoke every other session.
      description: >-
        `fields.currentPassword` reports a wrong password. A user without a password sets one
        through a password reset.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204':
          description: The password is changed.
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
    GoogleCredentials:
      type: object
      required: [idToken]
      properties:
        idToken: { type: string, maxLength: 8192 }
        password: { type: string, maxLength: 1024 }
        units: { $ref: './account.yaml#/components/schemas/Units' }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    PasswordReset:
      type: object
      required: [email, code, newPassword]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 32 }
        newPassword: { type: string, maxLength: 1024 }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, maxLength: 1024 }
        newPassword: { type: string, maxLength: 1024 }
