openapi: 3.0.3
info: { title: Boards, version: 1.0.0 }
paths:
  /boards:
    get:
      operationId: listBoards
      tags: [boards]
      summary: List the boards that the caller owns or has joined.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The boards.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Board' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    post:
      operationId: createBoard
      tags: [boards]
      summary: Create a board. Needs Pro.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BoardName' }
      responses:
        '201':
          description: The board.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Board' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /boards/join:
    post:
      operationId: joinBoard
      x-rate-limited: true
      tags: [boards]
      summary: Join a board as a viewer. A member keeps their role.
      description: >-
        An unknown code gives 404, and too many attempts give 429.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BoardInvite' }
      responses:
        '200':
          description: The board.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Board' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /boards/{id}:
    parameters:
      - $ref: '../common.yaml#/components/parameters/Id'
    get:
      operationId: getBoard
      tags: [boards]
      summary: Get a board.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The board.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Board' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    patch:
      operationId: renameBoard
      tags: [boards]
      summary: Rename a board. Owner only.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BoardName' }
      responses:
        '200':
          description: The board.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Board' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    delete:
      operationId: deleteBoard
      tags: [boards]
      summary: Delete a board, making each shoot a personal one of the shoot's owner. Owner only.
      security: [{ bearerAuth: [] }]
      responses:
        '204':
          description: Deleted.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /boards/{id}/leave:
    parameters:
      - $ref: '../common.yaml#/components/parameters/Id'
    post:
      operationId: leaveBoard
      tags: [boards]
      summary: Leave a board. The caller's shoots on it pass to its owner, who cannot leave.
      security: [{ bearerAuth: [] }]
      responses:
        '204':
          description: Left.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /boards/{id}/members/{userId}:
    parameters:
      - $ref: '../common.yaml#/components/parameters/Id'
      - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    patch:
      operationId: setBoardMemberRole
      tags: [boards]
      summary: Set a member's role. Owner only.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BoardMemberUpdate' }
      responses:
        '200':
          description: The board.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Board' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    delete:
      operationId: removeBoardMember
      tags: [boards]
      summary: Remove a member and rotate the invite code. Their shoots pass to the owner. Owner only.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The board.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Board' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    BoardRole:
      type: string
      enum: [owner, editor, viewer]
    BoardMember:
      type: object
      required: [userId, displayName, role]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/BoardRole' }
    Board:
      type: object
      required: [id, name, ownerId, role, inviteCode, members]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        ownerId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/BoardRole' }
        inviteCode:
          type: string
          nullable: true
          description: Eight characters. Null unless the caller owns the board.
        members:
          type: array
          description: The owner, then the other members in the order they joined.
          items: { $ref: '#/components/schemas/BoardMember' }
    BoardName:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
    BoardInvite:
      type: object
      required: [inviteCode]
      properties:
        inviteCode:
          type: string
          maxLength: 40
          description: Case, spaces and dashes are ignored.
    BoardMemberUpdate:
      type: object
      required: [role]
      properties:
        role: { type: string, enum: [editor, viewer] }
