openapi: 3.0.3
info: { title: Captures, version: 1.0.0 }
paths:
  /shoots/{id}/captures:
    parameters:
      - $ref: '../common.yaml#/components/parameters/Id'
    get:
      operationId: listShootCaptures
      tags: [captures]
      summary: List the captures attached to a shoot, oldest first.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The captures.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/ShootCapture' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /shoots/{id}/captures/{captureId}:
    parameters:
      - $ref: '../common.yaml#/components/parameters/Id'
      - $ref: '#/components/parameters/CaptureId'
    put:
      operationId: attachCapture
      tags: [captures]
      summary: Attach a capture to a shoot that the caller can edit.
      description: >-
        The request is limited to 5 MiB, a shoot to 12 captures and an account to 500. Beyond a
        count, the response is 409 `capture_limit`. Repeating a request changes nothing.
      security: [{ bearerAuth: [] }]
      x-max-body-bytes: 5242880
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/CaptureUpload' }
      responses:
        '204':
          description: Attached.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    delete:
      operationId: removeCapture
      tags: [captures]
      summary: Remove a capture, as the member who attached it or one who can edit the shoot.
      security: [{ bearerAuth: [] }]
      responses:
        '204':
          description: Removed.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /shoots/{id}/captures/{captureId}/image:
    parameters:
      - $ref: '../common.yaml#/components/parameters/Id'
      - $ref: '#/components/parameters/CaptureId'
    get:
      operationId: getCaptureImage
      tags: [captures]
      summary: Download a capture's image.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The image as it was uploaded.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  parameters:
    CaptureId:
      name: captureId
      in: path
      required: true
      description: The id that the phone gave the capture.
      schema: { type: string, format: uuid }
  schemas:
    CaptureEventType:
      type: string
      enum: [sunrise, sunset, moonrise, moonset, custom]
    CaptureUpload:
      type: object
      required: [locationName, lat, lon, timezone, eventType, eventTime, savedAt, image]
      properties:
        locationName: { type: string, minLength: 1, maxLength: 80 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        timezone: { type: string, description: IANA time zone name., maxLength: 64 }
        eventType: { $ref: '#/components/schemas/CaptureEventType' }
        eventTime: { type: string, format: date-time }
        savedAt: { type: string, format: date-time }
        image:
          type: string
          format: binary
          description: A JPEG of at most 4096 pixels a side. The part's declared type is ignored.
    ScoutCapture:
      type: object
      required: [id, locationName, lat, lon, timezone, eventType, eventTime, savedAt]
      properties:
        id: { type: string, format: uuid }
        locationName: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        timezone: { type: string }
        eventType: { $ref: '#/components/schemas/CaptureEventType' }
        eventTime: { type: string, format: date-time }
        savedAt: { type: string, format: date-time }
    ShootCapture:
      type: object
      required: [capture, uploaderName, canRemove]
      properties:
        capture: { $ref: '#/components/schemas/ScoutCapture' }
        uploaderName: { type: string }
        canRemove: { type: boolean }
