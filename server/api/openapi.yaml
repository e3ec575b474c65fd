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
  - name: billing
    x-displayName: billing
  - name: forecast
    x-displayName: forecast
  - name: location
    x-displayName: location
  - name: places
    x-displayName: places
  - name: preference
    x-displayName: preference
  - name: weatherNotices
    x-displayName: weatherNotices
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
    delete:
      operationId: deleteMe
      tags:
        - account
      summary: Delete the account and everything that it owns.
      security:
        - bearerAuth: []
      responses:
        '204':
          description: The account is deleted.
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
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags:
        - auth
      summary: Sign in with a Google ID token, creating the account if there is none.
      description: >-
        When the email already has a password account, this fails with
        `password_required` (409); repeat it with `password` to link the two
        (`fields.password` reports a wrong one). Also fails with
        `invalid_google_token` (401) or `google_unavailable` (403 when not
        configured, 503).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleCredentials'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Failure'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags:
        - auth
      summary: >-
        Mail a six-digit code that lasts 15 minutes. Unknown addresses succeed
        too.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
      responses:
        '204':
          description: The request is accepted.
        default:
          $ref: '#/components/responses/Failure'
  /auth/password-reset/confirm:
    post:
      operationId: resetPassword
      tags:
        - auth
      summary: Set a new password with a mailed code, revoke every session and sign in.
      description: >-
        `fields.code` reports a wrong, used or expired code. A code allows five
        attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordReset'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Failure'
  /auth/password:
    put:
      operationId: changePassword
      tags:
        - auth
      summary: Change the password and revoke every other session.
      description: >-
        `fields.currentPassword` reports a wrong password. A user without a
        password sets one through a password reset.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChange'
      responses:
        '204':
          description: The password is changed.
        default:
          $ref: '#/components/responses/Failure'
  /billing/plans:
    get:
      operationId: getPlans
      tags:
        - billing
      summary: Get the limits of each plan.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The limits.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanCatalog'
        default:
          $ref: '#/components/responses/Failure'
  /billing/receipts:
    post:
      operationId: redeemReceipt
      tags:
        - billing
      summary: >-
        Grant Pro until the expiry of a store receipt, after a purchase or a
        restore.
      description: >-
        Repeating a receipt changes nothing. Fails with `invalid_receipt` or
        `receipt_expired` (400), `receipt_in_use` (409) when another account has
        redeemed it, or `billing_unavailable` (403).
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptBody'
      responses:
        '200':
          description: The user with their new plan.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Failure'
  /forecast:
    get:
      operationId: getForecast
      tags:
        - forecast
      summary: Get the hourly weather of a position, from yesterday to past day 30.
      description: >-
        The response has an ETag. A request that repeats it in If-None-Match, as
        HTTP caches do, gets 304 while the forecast is unchanged. When the
        provider fails, the last good forecast is returned with its own
        `fetchedAt`; without one, the answer is 503.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lon'
      responses:
        '200':
          description: The forecast of the 0.02° grid cell that contains the position.
          headers:
            ETag:
              required: true
              schema:
                type: string
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Forecast'
        '304':
          description: The forecast named by If-None-Match is still current.
        default:
          $ref: '#/components/responses/Failure'
  /locations:
    get:
      operationId: listLocations
      tags:
        - location
      summary: List the user's saved locations in their order.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The locations.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Location'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createLocation
      tags:
        - location
      summary: >-
        Save a location at the end of the list. Fails with `plan_limit` when the
        list is full.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Place'
      responses:
        '201':
          description: The saved location.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
        default:
          $ref: '#/components/responses/Failure'
  /locations/order:
    put:
      operationId: reorderLocations
      tags:
        - location
      summary: Put the saved locations in the given order.
      description: >-
        Unknown ids are ignored and omitted locations follow the listed ones, so
        a list that another device has changed can still be reordered.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LocationOrder'
      responses:
        '200':
          description: The locations in their new order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Location'
        default:
          $ref: '#/components/responses/Failure'
  /locations/{id}:
    patch:
      operationId: updateLocation
      tags:
        - location
      summary: Change the given fields of a saved location.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LocationUpdate'
      responses:
        '200':
          description: The updated location.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteLocation
      tags:
        - location
      summary: Delete a saved location. Its shoots are kept.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The location is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /places:
    get:
      operationId: searchPlaces
      tags:
        - places
      summary: Search for places by name.
      description: A region or country may follow the name, with or without a comma.
      security:
        - bearerAuth: []
      parameters:
        - name: q
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 200
      responses:
        '200':
          description: The matches, best first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceSearchResults'
        default:
          $ref: '#/components/responses/Failure'
  /places/reverse:
    get:
      operationId: describePosition
      tags:
        - places
      summary: Get the time zone of a position and, when one is known, its name.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lon'
      responses:
        '200':
          description: What is known about the position.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PositionDescription'
        default:
          $ref: '#/components/responses/Failure'
  /preferences:
    get:
      operationId: getPreferences
      tags:
        - preference
      summary: Get the user's scoring preferences and the preset of each shoot type.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserPreferences'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updatePreferences
      tags:
        - preference
      summary: Change the shoot type or the given values.
      description: >-
        `shootType` loads its preset, and `values` then overrides it. Every
        value but `weights` needs Pro. A Free user may repeat their stored or
        effective value, which changes nothing; any other value fails with
        `pro_required`.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreferencesUpdate'
      responses:
        '200':
          description: The updated preferences.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserPreferences'
        default:
          $ref: '#/components/responses/Failure'
  /preferences/reset:
    post:
      operationId: resetPreferences
      tags:
        - preference
      summary: Restore the preset of the user's shoot type.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The restored preferences.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserPreferences'
        default:
          $ref: '#/components/responses/Failure'
  /weather-notices:
    get:
      operationId: listWeatherNotices
      tags:
        - weatherNotices
      summary: List the official weather notices that have not ended at a position.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lon'
      responses:
        '200':
          description: The notices, most severe first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeatherNoticeList'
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
        - hasPassword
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
        hasPassword:
          type: boolean
          description: False when the user signs in only with Google.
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
    GoogleCredentials:
      type: object
      required:
        - idToken
      properties:
        idToken:
          type: string
          maxLength: 8192
        password:
          type: string
          maxLength: 1024
        units:
          $ref: '#/components/schemas/Units'
    PasswordResetRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 320
    PasswordReset:
      type: object
      required:
        - email
        - code
        - newPassword
      properties:
        email:
          type: string
          maxLength: 320
        code:
          type: string
          maxLength: 32
        newPassword:
          type: string
          maxLength: 1024
    PasswordChange:
      type: object
      required:
        - currentPassword
        - newPassword
      properties:
        currentPassword:
          type: string
          maxLength: 1024
        newPassword:
          type: string
          maxLength: 1024
    PlanCatalog:
      type: object
      required:
        - free
        - pro
      properties:
        free:
          $ref: '#/components/schemas/PlanLimits'
        pro:
          $ref: '#/components/schemas/PlanLimits'
    ReceiptBody:
      type: object
      required:
        - receipt
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 32768
    Forecast:
      type: object
      required:
        - timezone
        - fetchedAt
        - attributions
        - hours
      properties:
        timezone:
          type: string
          description: IANA time zone of the position.
        fetchedAt:
          type: string
          format: date-time
          description: When the server received this forecast from the provider.
        attributions:
          type: array
          items:
            $ref: '#/components/schemas/Attribution'
        hours:
          type: array
          description: >-
            Consecutive hours that start on whole UTC hours. They end near day
            16 while the ensemble is unavailable.
          items:
            $ref: '#/components/schemas/ForecastHour'
    ForecastHour:
      type: object
      description: The weather of [time, time + 1 h). A missing value is null.
      required:
        - time
        - temp
        - humidity
        - precipProb
        - precip
        - cloud
        - wind
        - gust
        - uv
        - dewPoint
        - cloudLow
        - cloudMid
        - cloudHigh
        - visibility
        - windDirection
        - weatherCode
      properties:
        time:
          type: string
          format: date-time
        temp:
          type: number
          format: double
          nullable: true
          description: °C
        humidity:
          type: number
          format: double
          nullable: true
          description: Percent
        precipProb:
          type: number
          format: double
          nullable: true
          description: Percent
        precip:
          type: number
          format: double
          nullable: true
          description: mm
        cloud:
          type: number
          format: double
          nullable: true
          description: Percent
        wind:
          type: number
          format: double
          nullable: true
          description: m/s
        gust:
          type: number
          format: double
          nullable: true
          description: m/s
        uv:
          type: number
          format: double
          nullable: true
          description: UV index
        dewPoint:
          type: number
          format: double
          nullable: true
          description: °C
        cloudLow:
          type: number
          format: double
          nullable: true
          description: Percent
        cloudMid:
          type: number
          format: double
          nullable: true
          description: Percent
        cloudHigh:
          type: number
          format: double
          nullable: true
          description: Percent
        visibility:
          type: number
          format: double
          nullable: true
          description: m
        windDirection:
          type: number
          format: double
          nullable: true
          description: Degrees clockwise from north that the wind comes from.
        weatherCode:
          type: integer
          nullable: true
          description: WMO code. 45 and 48 are fog; 95 to 99 are thunderstorms.
        spread:
          $ref: '#/components/schemas/ForecastSpread'
    ForecastSpread:
      type: object
      description: >-
        Present on an hour taken from the ensemble, whose values are then
        medians. Each list holds five equally likely quantiles of the members,
        in ascending order.
      required:
        - cloud
        - wind
        - temp
      properties:
        cloud:
          $ref: '#/components/schemas/Quantiles'
        wind:
          $ref: '#/components/schemas/Quantiles'
        temp:
          $ref: '#/components/schemas/Quantiles'
    Quantiles:
      type: array
      minItems: 5
      maxItems: 5
      items:
        type: number
        format: double
    Attribution:
      type: object
      description: A credit that must be shown beside the data it belongs to.
      required:
        - text
      properties:
        text:
          type: string
        url:
          type: string
    Location:
      type: object
      required:
        - id
        - name
        - lat
        - lon
        - timezone
        - order
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        timezone:
          type: string
        order:
          type: integer
        createdAt:
          type: string
          format: date-time
    LocationUpdate:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        lon:
          type: number
          format: double
          minimum: -180
          maximum: 180
        timezone:
          type: string
          description: IANA time zone name.
          maxLength: 64
    LocationOrder:
      type: object
      required:
        - ids
      properties:
        ids:
          type: array
          maxItems: 100
          uniqueItems: true
          items:
            type: string
            format: uuid
    Place:
      type: object
      description: A named position, saved or not.
      required:
        - name
        - lat
        - lon
        - timezone
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        lon:
          type: number
          format: double
          minimum: -180
          maximum: 180
        timezone:
          type: string
          description: IANA time zone name.
          maxLength: 64
    PlaceSearchResults:
      type: object
      required:
        - results
        - attributions
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlaceMatch'
        attributions:
          type: array
          items:
            $ref: '#/components/schemas/Attribution'
    PlaceMatch:
      type: object
      required:
        - name
        - lat
        - lon
        - timezone
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        region:
          type: string
          description: State or province.
        country:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        timezone:
          type: string
          description: IANA time zone name.
    PositionDescription:
      type: object
      required:
        - timezone
        - attributions
      properties:
        timezone:
          type: string
          description: IANA time zone name.
        name:
          type: string
          minLength: 1
          maxLength: 80
        region:
          type: string
          description: State or province.
        country:
          type: string
        attributions:
          type: array
          items:
            $ref: '#/components/schemas/Attribution'
    TimeBand:
      type: string
      description: Local hours 04–08, 08–12, 12–16, 16–22 and 22–04.
      enum:
        - earlyMorning
        - morning
        - afternoon
        - evening
        - night
    Weights:
      type: object
      required:
        - light
        - cloud
        - rain
        - wind
        - temp
      properties:
        light:
          type: integer
          minimum: 0
          maximum: 10
        cloud:
          type: integer
          minimum: 0
          maximum: 10
        rain:
          type: integer
          minimum: 0
          maximum: 10
        wind:
          type: integer
          minimum: 0
          maximum: 10
        temp:
          type: integer
          minimum: 0
          maximum: 10
    Preferences:
      type: object
      required:
        - weights
        - idealCloudMin
        - idealCloudMax
        - maxWind
        - tempMin
        - tempMax
        - timeBands
        - nightWeight
        - moonIlluminationMax
      properties:
        weights:
          $ref: '#/components/schemas/Weights'
        idealCloudMin:
          type: integer
          minimum: 0
          maximum: 100
        idealCloudMax:
          type: integer
          minimum: 0
          maximum: 100
        maxWind:
          type: number
          format: double
          minimum: 0
          maximum: 50
        tempMin:
          type: number
          format: double
          minimum: -60
          maximum: 60
        tempMax:
          type: number
          format: double
          minimum: -60
          maximum: 60
        timeBands:
          type: array
          description: The times of day to recommend. Empty means any time.
          maxItems: 5
          uniqueItems: true
          items:
            $ref: '#/components/schemas/TimeBand'
        nightWeight:
          type: integer
          minimum: 0
          maximum: 10
        moonIlluminationMax:
          type: integer
          minimum: 0
          maximum: 100
    PreferenceChanges:
      type: object
      properties:
        weights:
          $ref: '#/components/schemas/Weights'
        idealCloudMin:
          type: integer
          minimum: 0
          maximum: 100
        idealCloudMax:
          type: integer
          minimum: 0
          maximum: 100
        maxWind:
          type: number
          format: double
          minimum: 0
          maximum: 50
        tempMin:
          type: number
          format: double
          minimum: -60
          maximum: 60
        tempMax:
          type: number
          format: double
          minimum: -60
          maximum: 60
        timeBands:
          type: array
          description: The times of day to recommend. Empty means any time.
          maxItems: 5
          uniqueItems: true
          items:
            $ref: '#/components/schemas/TimeBand'
        nightWeight:
          type: integer
          minimum: 0
          maximum: 10
        moonIlluminationMax:
          type: integer
          minimum: 0
          maximum: 100
    PreferencePresets:
      type: object
      required:
        - portrait
        - landscape
        - product
        - astro
        - drone
        - video
      properties:
        portrait:
          $ref: '#/components/schemas/Preferences'
        landscape:
          $ref: '#/components/schemas/Preferences'
        product:
          $ref: '#/components/schemas/Preferences'
        astro:
          $ref: '#/components/schemas/Preferences'
        drone:
          $ref: '#/components/schemas/Preferences'
        video:
          $ref: '#/components/schemas/Preferences'
    UserPreferences:
      type: object
      description: >-
        `effective` is what scoring uses. It equals `stored` on Pro; on Free it
        has the stored weights and the other values of the shoot type's preset.
      required:
        - shootType
        - stored
        - effective
        - presets
      properties:
        shootType:
          $ref: '#/components/schemas/ShootType'
        stored:
          $ref: '#/components/schemas/Preferences'
        effective:
          $ref: '#/components/schemas/Preferences'
        presets:
          $ref: '#/components/schemas/PreferencePresets'
    PreferencesUpdate:
      type: object
      properties:
        shootType:
          $ref: '#/components/schemas/ShootType'
        values:
          $ref: '#/components/schemas/PreferenceChanges'
    WeatherNoticeList:
      type: object
      required:
        - covered
        - notices
        - attributions
      properties:
        covered:
          type: boolean
          description: >-
            False where no agency is connected, so an empty list says nothing
            there.
        notices:
          type: array
          items:
            $ref: '#/components/schemas/WeatherNotice'
        attributions:
          type: array
          items:
            $ref: '#/components/schemas/Attribution'
    WeatherNotice:
      type: object
      required:
        - id
        - event
        - severity
        - description
        - sender
        - start
      properties:
        id:
          type: string
        event:
          type: string
          description: Short name, such as "Flood Watch".
        severity:
          $ref: '#/components/schemas/WeatherNoticeSeverity'
        headline:
          type: string
        description:
          type: string
        instruction:
          type: string
        sender:
          type: string
          description: The issuing office.
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          description: Absent when the event is open-ended.
    WeatherNoticeSeverity:
      type: string
      enum:
        - extreme
        - severe
        - moderate
        - minor
        - unknown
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
  parameters:
    Lat:
      name: lat
      in: query
      required: true
      schema:
        type: number
        format: double
        minimum: -90
        maximum: 90
    Lon:
      name: lon
      in: query
      required: true
      schema:
        type: number
        format: double
        minimum: -180
        maximum: 180
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
