openapi: 3.0.3
info: { title: Radar, version: 1.0.0 }
paths:
  /radar:
    get:
      operationId: getRadar
      x-gzip: true
      tags: [radar]
      summary: List the radar frames of the last 2 hours and the next 4 at a position. Needs Pro.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '../common.yaml#/components/parameters/Lat'
        - $ref: '../common.yaml#/components/parameters/Lon'
      responses:
        '200':
          description: The frames that the provider has, which can span less than the full range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RadarReport' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /radar/tiles/{token}/{z}/{x}/{y}:
    get:
      operationId: getRadarTile
      tags: [radar]
      summary: Get one tile of a frame. The token in the path is the only credential.
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string, pattern: '^[A-Za-z0-9][A-Za-z0-9._-]{0,399}$' }
        - { name: z, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 7 } }
        - { name: x, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 127 } }
        - name: 'y'
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 127 }
      responses:
        '200':
          description: The provider's 256 px Web Mercator tile, unchanged. Transparent means dry.
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    RadarReport:
      type: object
      required: [frames, maxZoom, legend, attributions]
      properties:
        frames:
          type: array
          description: Oldest first. Empty only outside coverage; an outage is an error.
          items: { $ref: '#/components/schemas/RadarFrame' }
        maxZoom: { type: integer, description: The highest zoom level that has tiles. }
        legend:
          type: array
          description: The colours of the provider's tiles, from light to heavy precipitation.
          items: { $ref: '#/components/schemas/RadarLegendStop' }
        attributions:
          type: array
          items: { $ref: '../common.yaml#/components/schemas/Attribution' }
    RadarFrame:
      type: object
      required: [time, kind, tileUrl]
      properties:
        time: { type: string, format: date-time }
        kind: { $ref: '#/components/schemas/RadarFrameKind' }
        tileUrl:
          type: string
          description: >-
            A template with {z}, {x} and {y}, relative to the API's base URL. It expires after 1 to 2
            hours.
    RadarFrameKind:
      type: string
      enum: [past, forecast]
    RadarLegendStop:
      type: object
      required: [dbz, color]
      properties:
        dbz: { type: integer, description: Reflectivity. }
        color: { type: string, description: '#RRGGBB.' }
