openapi: 3.0.3
info: { title: Locations, version: 1.0.0 }
paths:
  /locations:
    get:
      operationId: listLocations
      tags: [location]
      summary: List the user's saved locations in their order.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The locations.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Location' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    post:
      operationId: createLocation
      tags: [location]
      summary: Save a location at the end of the list. Fails with `plan_limit` when the list is full.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '../common.yaml#/components/schemas/Place' }
      responses:
        '201':
          description: The saved location.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Location' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /locations/order:
    put:
      operationId: reorderLocations
      tags: [location]
      summary: Put the saved locations in the given order.
      description: >-
        Unknown ids are ignored and omitted locations follow the listed ones, so a list that
        another device has changed can still be reordered.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LocationOrder' }
      responses:
        '200':
          description: The locations in their new order.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Location' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /locations/{id}:
    patch:
      operationId: updateLocation
      tags: [location]
      summary: Change the given fields of a saved location.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '../common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LocationUpdate' }
      responses:
        '200':
          description: The updated location.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Location' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    delete:
      operationId: deleteLocation
      tags: [location]
      summary: Delete a saved location. Its shoots are kept.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '../common.yaml#/components/parameters/Id'
      responses:
        '204':
          description: The location is deleted.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    Location:
      type: object
      required: [id, name, lat, lon, timezone, order, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        timezone: { type: string }
        order: { type: integer }
        createdAt: { type: string, format: date-time }
    LocationUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        timezone: { type: string, description: IANA time zone name., maxLength: 64 }
    LocationOrder:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          maxItems: 100
          uniqueItems: true
          items: { type: string, format: uuid }
