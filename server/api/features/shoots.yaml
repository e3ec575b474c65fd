openapi: 3.0.3
info: { title: Shoots, version: 1.0.0 }
paths:
  /shoots:
    get:
      operationId: listShoots
      x-gzip: true
      tags: [shoots]
      summary: List the caller's personal shoots and those on their boards, by start.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The shoots.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Shoot' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    post:
      operationId: createShoot
      tags: [shoots]
      summary: Create a shoot.
      description: >-
        Repeating the request changes nothing and returns the current shoot,
        or 410 `shoot_deleted` once it has been deleted.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewShoot' }
      responses:
        '201':
          description: The shoot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shoot' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /shoots/{id}:
    parameters:
      - $ref: '../common.yaml#/components/parameters/Id'
    get:
      operationId: getShoot
      tags: [shoots]
      summary: Get a shoot.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The shoot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shoot' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    patch:
      operationId: updateShoot
      tags: [shoots]
      summary: Merge changed fields into a shoot. The last write wins per field.
      description: >-
        Repeating an edit changes nothing. A deleted shoot gives 410 `shoot_deleted`.
        A viewer may change only `notifyPreShoot` and `notifyScoreChange`.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShootEdit' }
      responses:
        '200':
          description: The shoot after the merge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shoot' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    delete:
      operationId: deleteShoot
      tags: [shoots]
      summary: Delete a shoot. Deletion wins over every edit.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The shoot as it was when deleted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shoot' }
        '204':
          description: The shoot was already deleted.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /shoots/{id}/scores:
    parameters:
      - $ref: '../common.yaml#/components/parameters/Id'
    get:
      operationId: listShootScores
      tags: [shoots]
      summary: List a shoot's scores since its time, place or preferences last changed, oldest first.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The score history.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/ScoreSample' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    ShootStatus:
      type: string
      enum: [upcoming, today, done, cancelled]
    ShootFactor:
      type: string
      description: A factor of the score, and the warning that it can raise.
      enum: [light, cloud, rain, wind, temp]
    FactorChange:
      type: object
      description: >-
        The weather value that moved a score most. `from` and `to` are the highest rain
        probability (%), the highest wind speed (m/s), the mean cloud cover (%) or the mean
        temperature (°C) during the shoot.
      required: [factor, from, to]
      properties:
        factor: { type: string, enum: [cloud, rain, wind, temp] }
        from: { type: number, format: double }
        to: { type: number, format: double }
    ScoreTrend:
      type: object
      required: [delta]
      properties:
        delta:
          type: integer
          description: The latest score minus the first score of the history. Never 0.
        cause: { $ref: '#/components/schemas/FactorChange' }
    ScoreSample:
      type: object
      required: [time, score]
      properties:
        time: { type: string, format: date-time }
        score: { type: integer }
    ShootAuthor:
      type: object
      description: Who last changed a shoot. Absent once that account is deleted.
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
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
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        boardId: { type: string, format: uuid, nullable: true }
        title: { type: string }
        categoryId: { type: string, format: uuid, nullable: true }
        category: { $ref: './categories.yaml#/components/schemas/Category' }
        locationId:
          type: string
          format: uuid
          nullable: true
          description: Null unless the place is one of the caller's saved locations.
        location: { $ref: '../common.yaml#/components/schemas/Place' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        savedAsDone:
          type: boolean
          description: The shoot was saved with a past start, so it is done whatever the clock says.
        notes: { type: string }
        shootType: { $ref: '../common.yaml#/components/schemas/ShootType' }
        status: { $ref: '#/components/schemas/ShootStatus' }
        notifyPreShoot: { type: boolean, description: The caller's own toggle. }
        notifyScoreChange: { type: boolean, description: The caller's own toggle. }
        lastScore:
          type: integer
          nullable: true
          description: By the owner's preferences. Null beyond day 15 and until a forecast arrives.
        precipProb:
          type: integer
          nullable: true
          description: Highest rain probability during the shoot, in percent.
        warnings:
          type: array
          items: { $ref: '#/components/schemas/ShootFactor' }
        trend: { $ref: '#/components/schemas/ScoreTrend' }
        forecastFetchedAt:
          type: string
          format: date-time
          nullable: true
          description: When the forecast behind `lastScore` was fetched from its provider.
        canEdit: { type: boolean }
        updatedAt: { type: string, format: date-time }
        updatedBy: { $ref: '#/components/schemas/ShootAuthor' }
    NewShoot:
      type: object
      description: >-
        Needs `locationId`, `location` or both. With both, `location` is the place and
        `locationId` is kept only while that saved location exists.
      required: [id, title, start, end]
      properties:
        id: { type: string, format: uuid }
        editedAt:
          type: string
          format: date-time
          description: When the user saved the shoot. Capped at the server's time, which is the default.
        title: { type: string, minLength: 1, maxLength: 80 }
        locationId: { type: string, format: uuid, nullable: true }
        location: { $ref: '../common.yaml#/components/schemas/Place' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        savedAsDone: { type: boolean, description: Allows a start before `editedAt`. }
        boardId: { type: string, format: uuid, nullable: true }
        categoryId: { type: string, format: uuid, nullable: true }
        notes: { type: string, maxLength: 2000 }
        shootType: { $ref: '../common.yaml#/components/schemas/ShootType' }
        notifyPreShoot: { type: boolean, description: True when absent. }
        notifyScoreChange: { type: boolean, description: True when absent. }
    ShootEdit:
      type: object
      description: >-
        Only the changed fields. `start`, `end` and `savedAsDone` merge as one field, so `start`
        and `end` are sent together. `location` and `locationId` merge as one field too.
      required: [editId, editedAt]
      properties:
        editId:
          type: string
          format: uuid
          description: Created once per edit and kept across retries.
        editedAt:
          type: string
          format: date-time
          description: When the user made the edit. Capped at the server's time.
        title: { type: string, minLength: 1, maxLength: 80 }
        locationId: { type: string, format: uuid, nullable: true }
        location: { $ref: '../common.yaml#/components/schemas/Place' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        savedAsDone: { type: boolean, description: Allows a start before `editedAt`. }
        boardId:
          type: string
          format: uuid
          nullable: true
          description: Null makes the shoot personal. Only the shoot's owner can change it.
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        categoryId:
          type: string
          format: uuid
          nullable: true
          description: One of the caller's categories, or null for uncategorised.
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        notes: { type: string, maxLength: 2000 }
        shootType:
          allOf: [{ $ref: '../common.yaml#/components/schemas/ShootType' }]
          nullable: true
          description: Null scores the shoot by its owner's preferences.
          x-go-type: nullable.Nullable[ShootType]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        cancelled: { type: boolean, description: True cancels the shoot and false restores it. }
        notifyPreShoot: { type: boolean }
        notifyScoreChange: { type: boolean }
