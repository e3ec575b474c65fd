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
  - name: assistant
    x-displayName: assistant
  - name: aurora
    x-displayName: aurora
  - name: auth
    x-displayName: auth
  - name: billing
    x-displayName: billing
  - name: boards
    x-displayName: boards
  - name: calendar
    x-displayName: calendar
  - name: captures
    x-displayName: captures
  - name: categories
    x-displayName: categories
  - name: climate
    x-displayName: climate
  - name: forecast
    x-displayName: forecast
  - name: live
    x-displayName: live
  - name: location
    x-displayName: location
  - name: notifications
    x-displayName: notifications
  - name: places
    x-displayName: places
  - name: preference
    x-displayName: preference
  - name: radar
    x-displayName: radar
  - name: shoots
    x-displayName: shoots
  - name: tides
    x-displayName: tides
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
  /assistant/messages:
    post:
      operationId: sendAssistantMessage
      tags:
        - assistant
      summary: Answer a question from the user's own forecast and shoots.
      description: >-
        Every reply counts against the daily limit, and a failed request does
        not. At the limit the answer is 403 `plan_limit`. A follow-up such as
        "and Sunday?" continues the user's last question of the past 12 hours.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssistantMessage'
      responses:
        '200':
          description: The reply.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantReply'
        default:
          $ref: '#/components/responses/Failure'
  /assistant/usage:
    get:
      operationId: getAssistantUsage
      tags:
        - assistant
      summary: Get the number of messages used in the current UTC day.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The usage.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantUsage'
        default:
          $ref: '#/components/responses/Failure'
  /aurora:
    get:
      operationId: getKpForecast
      tags:
        - aurora
      summary: >-
        Get the planetary Kp index from 24 hours ago to about three days ahead.
        Requires Pro.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The forecast, which is the same for every position.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KpForecast'
        default:
          $ref: '#/components/responses/Failure'
  /auth/register:
    post:
      operationId: registerUser
      tags:
        - auth
      x-rate-limited: true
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
      x-rate-limited: true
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
      x-rate-limited: true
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
      x-rate-limited: true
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
      x-rate-limited: true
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
      x-rate-limited: true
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
  /boards:
    get:
      operationId: listBoards
      tags:
        - boards
      summary: List the boards that the caller owns or has joined.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The boards.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Board'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createBoard
      tags:
        - boards
      summary: Create a board. Needs Pro.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BoardName'
      responses:
        '201':
          description: The board.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
        default:
          $ref: '#/components/responses/Failure'
  /boards/join:
    post:
      operationId: joinBoard
      x-rate-limited: true
      tags:
        - boards
      summary: Join a board as a viewer. A member keeps their role.
      description: An unknown code gives 404, and too many attempts give 429.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BoardInvite'
      responses:
        '200':
          description: The board.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
        default:
          $ref: '#/components/responses/Failure'
  /boards/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getBoard
      tags:
        - boards
      summary: Get a board.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The board.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: renameBoard
      tags:
        - boards
      summary: Rename a board. Owner only.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BoardName'
      responses:
        '200':
          description: The board.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteBoard
      tags:
        - boards
      summary: >-
        Delete a board, making each shoot a personal one of the shoot's owner.
        Owner only.
      security:
        - bearerAuth: []
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Failure'
  /boards/{id}/leave:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: leaveBoard
      tags:
        - boards
      summary: >-
        Leave a board. The caller's shoots on it pass to its owner, who cannot
        leave.
      security:
        - bearerAuth: []
      responses:
        '204':
          description: Left.
        default:
          $ref: '#/components/responses/Failure'
  /boards/{id}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: userId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    patch:
      operationId: setBoardMemberRole
      tags:
        - boards
      summary: Set a member's role. Owner only.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BoardMemberUpdate'
      responses:
        '200':
          description: The board.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: removeBoardMember
      tags:
        - boards
      summary: >-
        Remove a member and rotate the invite code. Their shoots pass to the
        owner. Owner only.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The board.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
        default:
          $ref: '#/components/responses/Failure'
  /calendar-feed:
    get:
      operationId: getCalendarFeed
      tags:
        - calendar
      summary: Get the caller's feed address and filter.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The feed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateCalendarFeedFilter
      tags:
        - calendar
      summary: Choose the categories that the feed exports. Needs Pro.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CalendarFeedFilter'
      responses:
        '200':
          description: The feed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
        default:
          $ref: '#/components/responses/Failure'
  /calendar-feed/address:
    post:
      operationId: rotateCalendarFeedAddress
      tags:
        - calendar
      summary: Create a feed address, revoking the previous one. Needs Pro.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The feed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: revokeCalendarFeedAddress
      tags:
        - calendar
      summary: Revoke the feed address. The filter is kept.
      security:
        - bearerAuth: []
      responses:
        '204':
          description: Revoked.
        default:
          $ref: '#/components/responses/Failure'
  /feeds/{token}/shoots.ics:
    get:
      operationId: exportCalendarFeed
      x-gzip: true
      tags:
        - calendar
      summary: >-
        Export shoots as iCalendar. The token in the path is the only
        credential.
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
            pattern: ^[A-Za-z0-9]{1,64}$
      responses:
        '200':
          description: The calendar. It has no events while its user's plan is Free.
          content:
            text/calendar:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Failure'
  /shoots/{id}/captures:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listShootCaptures
      tags:
        - captures
      summary: List the captures attached to a shoot, oldest first.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The captures.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ShootCapture'
        default:
          $ref: '#/components/responses/Failure'
  /shoots/{id}/captures/{captureId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/CaptureId'
    put:
      operationId: attachCapture
      tags:
        - captures
      summary: Attach a capture to a shoot that the caller can edit.
      description: >-
        The request is limited to 5 MiB, a shoot to 12 captures and an account
        to 500. Beyond a count, the response is 409 `capture_limit`. Repeating a
        request changes nothing.
      security:
        - bearerAuth: []
      x-max-body-bytes: 5242880
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CaptureUpload'
      responses:
        '204':
          description: Attached.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: removeCapture
      tags:
        - captures
      summary: >-
        Remove a capture, as the member who attached it or one who can edit the
        shoot.
      security:
        - bearerAuth: []
      responses:
        '204':
          description: Removed.
        default:
          $ref: '#/components/responses/Failure'
  /shoots/{id}/captures/{captureId}/image:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/CaptureId'
    get:
      operationId: getCaptureImage
      tags:
        - captures
      summary: Download a capture's image.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The image as it was uploaded.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /categories:
    get:
      operationId: listCategories
      tags:
        - categories
      summary: List the caller's categories, oldest first.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The categories.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Category'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createCategory
      tags:
        - categories
      summary: Create a category within the plan limit.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCategory'
      responses:
        '201':
          description: The category.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
        default:
          $ref: '#/components/responses/Failure'
  /categories/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateCategory
      tags:
        - categories
      summary: Rename or recolour a category.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CategoryUpdate'
      responses:
        '200':
          description: The category.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteCategory
      tags:
        - categories
      summary: Delete a category. Its shoots become uncategorised.
      security:
        - bearerAuth: []
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Failure'
  /climate:
    get:
      operationId: getClimate
      tags:
        - climate
      summary: >-
        Get the monthly averages of the last ten complete years at a position.
        Requires Pro.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lon'
      responses:
        '200':
          description: The averages.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Climate'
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
  /live:
    get:
      operationId: openLiveSocket
      tags:
        - live
      summary: Upgrade to a WebSocket that reports changes.
      description: >-
        The client sends a LiveCredentials message within 10 seconds and then
        receives LiveEvent messages. Close code 4401 means that the access token
        is invalid, expired or revoked. After any other close the client
        reconnects with backoff.
      security: []
      responses:
        '101':
          description: Switching protocols.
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
  /notices:
    get:
      operationId: listScoreNotices
      tags:
        - notifications
      summary: List the caller's score-change notices after a cursor, oldest first.
      security:
        - bearerAuth: []
      parameters:
        - name: after
          in: query
          description: >-
            The cursor of the previous response. Without it, only the current
            cursor is returned.
          schema:
            type: integer
            format: int64
            minimum: 0
      responses:
        '200':
          description: >-
            The notices of shoots that are still ahead, and the cursor for the
            next request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScoreNoticePage'
        default:
          $ref: '#/components/responses/Failure'
  /notification-settings:
    get:
      operationId: getNotificationSettings
      tags:
        - notifications
      summary: Get the caller's notification settings.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateNotificationSettings
      tags:
        - notifications
      summary: Replace the caller's notification settings.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationSettings'
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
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
  /radar:
    get:
      operationId: getRadar
      x-gzip: true
      tags:
        - radar
      summary: >-
        List the radar frames of the last 2 hours and the next 4 at a position.
        Needs Pro.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lon'
      responses:
        '200':
          description: >-
            The frames that the provider has, which can span less than the full
            range.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RadarReport'
        default:
          $ref: '#/components/responses/Failure'
  /radar/tiles/{token}/{z}/{x}/{y}:
    get:
      operationId: getRadarTile
      tags:
        - radar
      summary: Get one tile of a frame. The token in the path is the only credential.
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
            pattern: ^[A-Za-z0-9][A-Za-z0-9._-]{0,399}$
        - name: z
          in: path
          required: true
          schema:
            type: integer
            minimum: 0
            maximum: 7
        - name: x
          in: path
          required: true
          schema:
            type: integer
            minimum: 0
            maximum: 127
        - name: 'y'
          in: path
          required: true
          schema:
            type: integer
            minimum: 0
            maximum: 127
      responses:
        '200':
          description: >-
            The provider's 256 px Web Mercator tile, unchanged. Transparent
            means dry.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/png:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /shoots:
    get:
      operationId: listShoots
      x-gzip: true
      tags:
        - shoots
      summary: List the caller's personal shoots and those on their boards, by start.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The shoots.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Shoot'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createShoot
      tags:
        - shoots
      summary: Create a shoot.
      description: >-
        Repeating the request changes nothing and returns the current shoot, or
        410 `shoot_deleted` once it has been deleted.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewShoot'
      responses:
        '201':
          description: The shoot.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shoot'
        default:
          $ref: '#/components/responses/Failure'
  /shoots/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getShoot
      tags:
        - shoots
      summary: Get a shoot.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The shoot.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shoot'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateShoot
      tags:
        - shoots
      summary: Merge changed fields into a shoot. The last write wins per field.
      description: >-
        Repeating an edit changes nothing. A deleted shoot gives 410
        `shoot_deleted`. A viewer may change only `notifyPreShoot` and
        `notifyScoreChange`.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShootEdit'
      responses:
        '200':
          description: The shoot after the merge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shoot'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteShoot
      tags:
        - shoots
      summary: Delete a shoot. Deletion wins over every edit.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The shoot as it was when deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shoot'
        '204':
          description: The shoot was already deleted.
        default:
          $ref: '#/components/responses/Failure'
  /shoots/{id}/scores:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listShootScores
      tags:
        - shoots
      summary: >-
        List a shoot's scores since its time, place or preferences last changed,
        oldest first.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The score history.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ScoreSample'
        default:
          $ref: '#/components/responses/Failure'
  /tides:
    get:
      operationId: getTides
      tags:
        - tides
      summary: Get the tide at a position for today and the next two days. Needs Pro.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lon'
      responses:
        '200':
          description: >-
            Predictions from 26 hours ago to 74 hours ahead, which covers any
            time zone.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TideReport'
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
    AssistantMessage:
      type: object
      required:
        - text
        - lat
        - lon
      properties:
        id:
          type: string
          format: uuid
          description: >-
            Repeating the id of the last message returns its reply without
            counting again.
        text:
          type: string
          minLength: 1
          maxLength: 500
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
        placeName:
          type: string
          maxLength: 80
          description: >-
            Defaults to the name of a saved location within 1 km, or else the
            coordinates.
        is24Hour:
          type: boolean
          description: Write times as 18:37 instead of 6:37 PM.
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
      required:
        - text
        - intent
        - windows
        - shoots
        - suggestions
        - attributions
        - usage
      properties:
        text:
          type: string
        intent:
          $ref: '#/components/schemas/AssistantIntent'
        windows:
          type: array
          items:
            $ref: '#/components/schemas/AssistantWindow'
        shoots:
          type: array
          description: The shoots that the reply is about.
          items:
            $ref: '#/components/schemas/AssistantShoot'
        suggestions:
          type: array
          description: Questions to offer when this one could not be answered.
          items:
            type: string
        attributions:
          type: array
          items:
            $ref: '#/components/schemas/Attribution'
        usage:
          $ref: '#/components/schemas/AssistantUsage'
    AssistantWindow:
      type: object
      required:
        - place
        - start
        - end
      properties:
        place:
          $ref: '#/components/schemas/Place'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        peakScore:
          type: integer
          description: Absent for a window beyond the forecast.
        shootType:
          $ref: '#/components/schemas/ShootType'
    AssistantShoot:
      type: object
      required:
        - id
        - title
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
    AssistantUsage:
      type: object
      description: The limit is the user's `limits.assistantMessagesPerDay`.
      required:
        - messageCount
        - resetsAt
      properties:
        messageCount:
          type: integer
        resetsAt:
          type: string
          format: date-time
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
    KpForecast:
      type: object
      required:
        - observedUntil
        - intervals
        - attributions
      properties:
        observedUntil:
          type: string
          format: date-time
          description: >-
            The end of the feed's last measured interval. Later values are
            predictions.
        intervals:
          type: array
          description: In time order.
          items:
            $ref: '#/components/schemas/KpInterval'
        attributions:
          type: array
          items:
            $ref: '#/components/schemas/Attribution'
    KpInterval:
      type: object
      description: The Kp index of [time, time + 3 h).
      required:
        - time
        - kp
      properties:
        time:
          type: string
          format: date-time
        kp:
          type: number
          format: double
          minimum: 0
          maximum: 9
          nullable: true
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
    BoardRole:
      type: string
      enum:
        - owner
        - editor
        - viewer
    BoardMember:
      type: object
      required:
        - userId
        - displayName
        - role
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/BoardRole'
    Board:
      type: object
      required:
        - id
        - name
        - ownerId
        - role
        - inviteCode
        - members
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        ownerId:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/BoardRole'
        inviteCode:
          type: string
          nullable: true
          description: Eight characters. Null unless the caller owns the board.
        members:
          type: array
          description: The owner, then the other members in the order they joined.
          items:
            $ref: '#/components/schemas/BoardMember'
    BoardName:
      type: object
      required:
        - name
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
    BoardInvite:
      type: object
      required:
        - inviteCode
      properties:
        inviteCode:
          type: string
          maxLength: 40
          description: Case, spaces and dashes are ignored.
    BoardMemberUpdate:
      type: object
      required:
        - role
      properties:
        role:
          type: string
          enum:
            - editor
            - viewer
    CalendarFeedFilter:
      type: object
      description: >-
        Lists exclusions, so a new category is exported until the user turns it
        off.
      required:
        - excludedCategoryIds
        - includeUncategorised
      properties:
        excludedCategoryIds:
          type: array
          maxItems: 500
          items:
            type: string
            format: uuid
        includeUncategorised:
          type: boolean
    CalendarFeed:
      type: object
      required:
        - path
        - filter
      properties:
        path:
          type: string
          nullable: true
          description: >-
            The feed's address relative to the API's base URL. Null when there
            is none.
        filter:
          $ref: '#/components/schemas/CalendarFeedFilter'
    CaptureEventType:
      type: string
      enum:
        - sunrise
        - sunset
        - moonrise
        - moonset
        - custom
    CaptureUpload:
      type: object
      required:
        - locationName
        - lat
        - lon
        - timezone
        - eventType
        - eventTime
        - savedAt
        - image
      properties:
        locationName:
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
        eventType:
          $ref: '#/components/schemas/CaptureEventType'
        eventTime:
          type: string
          format: date-time
        savedAt:
          type: string
          format: date-time
        image:
          type: string
          format: binary
          description: >-
            A JPEG of at most 4096 pixels a side. The part's declared type is
            ignored.
    ScoutCapture:
      type: object
      required:
        - id
        - locationName
        - lat
        - lon
        - timezone
        - eventType
        - eventTime
        - savedAt
      properties:
        id:
          type: string
          format: uuid
        locationName:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        timezone:
          type: string
        eventType:
          $ref: '#/components/schemas/CaptureEventType'
        eventTime:
          type: string
          format: date-time
        savedAt:
          type: string
          format: date-time
    ShootCapture:
      type: object
      required:
        - capture
        - uploaderName
        - canRemove
      properties:
        capture:
          $ref: '#/components/schemas/ScoutCapture'
        uploaderName:
          type: string
        canRemove:
          type: boolean
    HexColor:
      type: string
      pattern: ^#[0-9A-Fa-f]{6}$
      example: '#E0558A'
    Category:
      type: object
      required:
        - id
        - name
        - color
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        color:
          $ref: '#/components/schemas/HexColor'
    NewCategory:
      type: object
      required:
        - name
        - color
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        color:
          $ref: '#/components/schemas/HexColor'
    CategoryUpdate:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        color:
          $ref: '#/components/schemas/HexColor'
    Climate:
      type: object
      required:
        - firstYear
        - lastYear
        - months
        - attributions
      properties:
        firstYear:
          type: integer
        lastYear:
          type: integer
        months:
          type: array
          description: January to December.
          minItems: 12
          maxItems: 12
          items:
            $ref: '#/components/schemas/ClimateMonth'
        attributions:
          type: array
          items:
            $ref: '#/components/schemas/Attribution'
    ClimateMonth:
      type: object
      description: An average is null when fewer than five years of days have a value.
      required:
        - month
        - clearDayPercent
        - rainDayPercent
        - dailyPrecip
        - tempLow
        - tempHigh
      properties:
        month:
          type: integer
          minimum: 1
          maximum: 12
        clearDayPercent:
          type: number
          format: double
          nullable: true
          description: Share of days with a mean cloud cover of at most 30%.
        rainDayPercent:
          type: number
          format: double
          nullable: true
          description: Share of days with at least 1 mm of precipitation.
        dailyPrecip:
          type: number
          format: double
          nullable: true
          description: Mean mm a day.
        tempLow:
          type: number
          format: double
          nullable: true
          description: Mean daily low in °C.
        tempHigh:
          type: number
          format: double
          nullable: true
          description: Mean daily high in °C.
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
    LiveCredentials:
      type: object
      required:
        - accessToken
      properties:
        accessToken:
          type: string
    LiveEventType:
      type: string
      description: >-
        `ready` follows authentication and any gap in delivery: refetch
        everything. Each other type names the collection to refetch.
      enum:
        - ready
        - shootsChanged
        - categoriesChanged
        - boardsChanged
        - noticesChanged
    LiveEvent:
      type: object
      required:
        - type
      properties:
        type:
          $ref: '#/components/schemas/LiveEventType'
        shootId:
          type: string
          format: uuid
          description: >-
            Set on `shootsChanged` when only this shoot was created, changed or
            removed.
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
    ScoreNotice:
      type: object
      required:
        - id
        - shootId
        - title
        - body
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        shootId:
          type: string
          format: uuid
        title:
          type: string
          example: 'Engagement session: score down to 42'
        body:
          type: string
          description: What changed, in the caller's units.
          example: Rain rose from 10% to 85%. The score was 73.
        createdAt:
          type: string
          format: date-time
    ScoreNoticePage:
      type: object
      required:
        - notices
        - cursor
      properties:
        notices:
          type: array
          items:
            $ref: '#/components/schemas/ScoreNotice'
        cursor:
          type: integer
          format: int64
    NotificationSettings:
      type: object
      description: A notification needs both its setting here and the shoot's own toggle.
      required:
        - preShoot
        - scoreChange
      properties:
        preShoot:
          type: boolean
        scoreChange:
          type: boolean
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
    RadarReport:
      type: object
      required:
        - frames
        - maxZoom
        - legend
        - attributions
      properties:
        frames:
          type: array
          description: Oldest first. Empty only outside coverage; an outage is an error.
          items:
            $ref: '#/components/schemas/RadarFrame'
        maxZoom:
          type: integer
          description: The highest zoom level that has tiles.
        legend:
          type: array
          description: >-
            The colours of the provider's tiles, from light to heavy
            precipitation.
          items:
            $ref: '#/components/schemas/RadarLegendStop'
        attributions:
          type: array
          items:
            $ref: '#/components/schemas/Attribution'
    RadarFrame:
      type: object
      required:
        - time
        - kind
        - tileUrl
      properties:
        time:
          type: string
          format: date-time
        kind:
          $ref: '#/components/schemas/RadarFrameKind'
        tileUrl:
          type: string
          description: >-
            A template with {z}, {x} and {y}, relative to the API's base URL. It
            expires after 1 to 2 hours.
    RadarFrameKind:
      type: string
      enum:
        - past
        - forecast
    RadarLegendStop:
      type: object
      required:
        - dbz
        - color
      properties:
        dbz:
          type: integer
          description: Reflectivity.
        color:
          type: string
          description: '#RRGGBB.'
    ShootStatus:
      type: string
      enum:
        - upcoming
        - today
        - done
        - cancelled
    ShootFactor:
      type: string
      description: A factor of the score, and the warning that it can raise.
      enum:
        - light
        - cloud
        - rain
        - wind
        - temp
    FactorChange:
      type: object
      description: >-
        The weather value that moved a score most. `from` and `to` are the
        highest rain probability (%), the highest wind speed (m/s), the mean
        cloud cover (%) or the mean temperature (°C) during the shoot.
      required:
        - factor
        - from
        - to
      properties:
        factor:
          type: string
          enum:
            - cloud
            - rain
            - wind
            - temp
        from:
          type: number
          format: double
        to:
          type: number
          format: double
    ScoreTrend:
      type: object
      required:
        - delta
      properties:
        delta:
          type: integer
          description: The latest score minus the first score of the history. Never 0.
        cause:
          $ref: '#/components/schemas/FactorChange'
    ScoreSample:
      type: object
      required:
        - time
        - score
      properties:
        time:
          type: string
          format: date-time
        score:
          type: integer
    ShootAuthor:
      type: object
      description: Who last changed a shoot. Absent once that account is deleted.
      required:
        - id
        - displayName
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
    Shoot:
      type: object
      required:
        - id
        - ownerId
        - boardId
        - title
        - categoryId
        - locationId
        - location
        - start
        - end
        - savedAsDone
        - notes
        - status
        - notifyPreShoot
        - notifyScoreChange
        - lastScore
        - precipProb
        - warnings
        - forecastFetchedAt
        - canEdit
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        boardId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
        categoryId:
          type: string
          format: uuid
          nullable: true
        category:
          $ref: '#/components/schemas/Category'
        locationId:
          type: string
          format: uuid
          nullable: true
          description: Null unless the place is one of the caller's saved locations.
        location:
          $ref: '#/components/schemas/Place'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        savedAsDone:
          type: boolean
          description: >-
            The shoot was saved with a past start, so it is done whatever the
            clock says.
        notes:
          type: string
        shootType:
          $ref: '#/components/schemas/ShootType'
        status:
          $ref: '#/components/schemas/ShootStatus'
        notifyPreShoot:
          type: boolean
          description: The caller's own toggle.
        notifyScoreChange:
          type: boolean
          description: The caller's own toggle.
        lastScore:
          type: integer
          nullable: true
          description: >-
            By the owner's preferences. Null beyond day 15 and until a forecast
            arrives.
        precipProb:
          type: integer
          nullable: true
          description: Highest rain probability during the shoot, in percent.
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/ShootFactor'
        trend:
          $ref: '#/components/schemas/ScoreTrend'
        forecastFetchedAt:
          type: string
          format: date-time
          nullable: true
          description: When the forecast behind `lastScore` was fetched from its provider.
        canEdit:
          type: boolean
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          $ref: '#/components/schemas/ShootAuthor'
    NewShoot:
      type: object
      description: >-
        Needs `locationId`, `location` or both. With both, `location` is the
        place and `locationId` is kept only while that saved location exists.
      required:
        - id
        - title
        - start
        - end
      properties:
        id:
          type: string
          format: uuid
        editedAt:
          type: string
          format: date-time
          description: >-
            When the user saved the shoot. Capped at the server's time, which is
            the default.
        title:
          type: string
          minLength: 1
          maxLength: 80
        locationId:
          type: string
          format: uuid
          nullable: true
        location:
          $ref: '#/components/schemas/Place'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        savedAsDone:
          type: boolean
          description: Allows a start before `editedAt`.
        boardId:
          type: string
          format: uuid
          nullable: true
        categoryId:
          type: string
          format: uuid
          nullable: true
        notes:
          type: string
          maxLength: 2000
        shootType:
          $ref: '#/components/schemas/ShootType'
        notifyPreShoot:
          type: boolean
          description: True when absent.
        notifyScoreChange:
          type: boolean
          description: True when absent.
    ShootEdit:
      type: object
      description: >-
        Only the changed fields. `start`, `end` and `savedAsDone` merge as one
        field, so `start` and `end` are sent together. `location` and
        `locationId` merge as one field too.
      required:
        - editId
        - editedAt
      properties:
        editId:
          type: string
          format: uuid
          description: Created once per edit and kept across retries.
        editedAt:
          type: string
          format: date-time
          description: When the user made the edit. Capped at the server's time.
        title:
          type: string
          minLength: 1
          maxLength: 80
        locationId:
          type: string
          format: uuid
          nullable: true
        location:
          $ref: '#/components/schemas/Place'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        savedAsDone:
          type: boolean
          description: Allows a start before `editedAt`.
        boardId:
          type: string
          format: uuid
          nullable: true
          description: Null makes the shoot personal. Only the shoot's owner can change it.
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        categoryId:
          type: string
          format: uuid
          nullable: true
          description: One of the caller's categories, or null for uncategorised.
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        notes:
          type: string
          maxLength: 2000
        shootType:
          allOf:
            - $ref: '#/components/schemas/ShootType'
          nullable: true
          description: Null scores the shoot by its owner's preferences.
          x-go-type: nullable.Nullable[ShootType]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        cancelled:
          type: boolean
          description: True cancels the shoot and false restores it.
        notifyPreShoot:
          type: boolean
        notifyScoreChange:
          type: boolean
    TideReport:
      type: object
      required:
        - supported
        - estimated
        - interpolated
        - extremes
        - curve
        - attributions
      properties:
        supported:
          type: boolean
          description: False beyond 100 km from an ocean coast, where the lists are empty.
        estimated:
          type: boolean
          description: >-
            True when no station lies within 50 km and the heights come from a
            model.
        interpolated:
          type: boolean
          description: True when the curve is drawn between a station's highs and lows.
        station:
          $ref: '#/components/schemas/TideStation'
        distance:
          type: number
          format: double
          description: Metres to the station, or to the coast point of the estimate.
        datum:
          $ref: '#/components/schemas/TideDatum'
        fetchedAt:
          type: string
          format: date-time
        extremes:
          type: array
          description: Highs and lows, in time order.
          items:
            $ref: '#/components/schemas/TidePoint'
        curve:
          type: array
          description: Heights at most 15 minutes apart, in time order.
          items:
            $ref: '#/components/schemas/TidePoint'
        attributions:
          type: array
          items:
            $ref: '#/components/schemas/Attribution'
    TideStation:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: string
          description: The agency's identifier.
        name:
          type: string
    TideDatum:
      type: string
      description: The level from which heights are measured.
      enum:
        - meanLowerLowWater
        - chartDatum
        - meanSeaLevel
    TidePoint:
      type: object
      required:
        - time
        - height
        - type
      properties:
        time:
          type: string
          format: date-time
        height:
          type: number
          format: double
          description: Metres above the datum.
        type:
          $ref: '#/components/schemas/TidePointType'
    TidePointType:
      type: string
      enum:
        - H
        - L
        - curve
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
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    CaptureId:
      name: captureId
      in: path
      required: true
      description: The id that the phone gave the capture.
      schema:
        type: string
        format: uuid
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
