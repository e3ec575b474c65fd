openapi: 3.0.3
info:
  title: Sunslate API
  version: 1.0.0
  description: >-
    Instants are RFC 3339 and quantities are metric (°C, m/s, mm, m). Missing weather is null.
    `npm run generate` joins base.yaml and features/*.yaml into openapi.yaml.
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report that the server accepts requests.
      security: []
      responses:
        '200':
          description: The server is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
components:
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
