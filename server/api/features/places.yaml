openapi: 3.0.3
info: { title: Places, version: 1.0.0 }
paths:
  /places:
    get:
      operationId: searchPlaces
      tags: [places]
      summary: Search for places by name.
      description: A region or country may follow the name, with or without a comma.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 200 }
      responses:
        '200':
          description: The matches, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceSearchResults' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /places/reverse:
    get:
      operationId: describePosition
      tags: [places]
      summary: Get the time zone of a position and, when one is known, its name.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '../common.yaml#/components/parameters/Lat'
        - $ref: '../common.yaml#/components/parameters/Lon'
      responses:
        '200':
          description: What is known about the position.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PositionDescription' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    PlaceSearchResults:
      type: object
      required: [results, attributions]
      properties:
        results:
          type: array
          items: { $ref: '#/components/schemas/PlaceMatch' }
        attributions:
          type: array
          items: { $ref: '../common.yaml#/components/schemas/Attribution' }
    PlaceMatch:
      type: object
      required: [name, lat, lon, timezone]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        region: { type: string, description: State or province. }
        country: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        timezone: { type: string, description: IANA time zone name. }
    PositionDescription:
      type: object
      required: [timezone, attributions]
      properties:
        timezone: { type: string, description: IANA time zone name. }
        name: { type: string, minLength: 1, maxLength: 80 }
        region: { type: string, description: State or province. }
        country: { type: string }
        attributions:
          type: array
          items: { $ref: '../common.yaml#/components/schemas/Attribution' }
