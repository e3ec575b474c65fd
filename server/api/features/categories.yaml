openapi: 3.0.3
info: { title: Categories, version: 1.0.0 }
paths:
  /categories:
    get:
      operationId: listCategories
      tags: [categories]
      summary: List the caller's categories, oldest first.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The categories.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Category' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    post:
      operationId: createCategory
      tags: [categories]
      summary: Create a category within the plan limit.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCategory' }
      responses:
        '201':
          description: The category.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Category' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /categories/{id}:
    parameters:
      - $ref: '../common.yaml#/components/parameters/Id'
    patch:
      operationId: updateCategory
      tags: [categories]
      summary: Rename or recolour a category.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CategoryUpdate' }
      responses:
        '200':
          description: The category.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Category' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    delete:
      operationId: deleteCategory
      tags: [categories]
      summary: Delete a category. Its shoots become uncategorised.
      security: [{ bearerAuth: [] }]
      responses:
        '204':
          description: Deleted.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    HexColor:
      type: string
      pattern: '^#[0-9A-Fa-f]{6}$'
      example: '#E0558A'
    Category:
      type: object
      required: [id, name, color]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        color: { $ref: '#/components/schemas/HexColor' }
    NewCategory:
      type: object
      required: [name, color]
      properties:
        name: { type: string, minLength: 1, maxLength: 30 }
        color: { $ref: '#/components/schemas/HexColor' }
    CategoryUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 30 }
        color: { $ref: '#/components/schemas/HexColor' }
