# Components that more than one feature refers to.
components:
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Lat:
      name: lat
      in: query
      required: true
      schema: { type: number, format: double, minimum: -90, maximum: 90 }
    Lon:
      name: lon
      in: query
      required: true
      schema: { type: number, format: double, minimum: -180, maximum: 180 }
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: Stable identifier of the cause, such as `validation_failed` or `plan_limit`.
        message:
          type: string
          description: A sentence that the app can show to the user.
        fields:
          type: object
          description: For validation errors, a message for each invalid field.
          additionalProperties: { type: string }
    ShootType:
      type: string
      enum: [portrait, landscape, product, astro, drone, video]
    Place:
      type: object
      description: A named position, saved or not.
      required: [name, lat, lon, timezone]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        timezone: { type: string, description: IANA time zone name., maxLength: 64 }
    Attribution:
      type: object
      description: A credit that must be shown beside the data it belongs to.
      required: [text]
      properties:
        text: { type: string }
        url: { type: string }
