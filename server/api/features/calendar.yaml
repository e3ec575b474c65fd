openapi: 3.0.3
info: { title: Calendar feed, version: 1.0.0 }
paths:
  /calendar-feed:
    get:
      operationId: getCalendarFeed
      tags: [calendar]
      summary: Get the caller's feed address and filter.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The feed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    put:
      operationId: updateCalendarFeedFilter
      tags: [calendar]
      summary: Choose the categories that the feed exports. Needs Pro.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CalendarFeedFilter' }
      responses:
        '200':
          description: The feed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /calendar-feed/address:
    post:
      operationId: rotateCalendarFeedAddress
      tags: [calendar]
      summary: Create a feed address, revoking the previous one. Needs Pro.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The feed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    delete:
      operationId: revokeCalendarFeedAddress
      tags: [calendar]
      summary: Revoke the feed address. The filter is kept.
      security: [{ bearerAuth: [] }]
      responses:
        '204':
          description: Revoked.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /feeds/{token}/shoots.ics:
    get:
      operationId: exportCalendarFeed
      x-gzip: true
      tags: [calendar]
      summary: Export shoots as iCalendar. The token in the path is the only credential.
      security: []
      parameters:
        - {
            name: token,
            in: path,
            required: true,
            schema: { type: string, pattern: '^[A-Za-z0-9]{1,64}$' },
          }
      responses:
        '200':
          description: The calendar. It has no events while its user's plan is Free.
          content:
            text/calendar:
              schema: { type: string }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    CalendarFeedFilter:
      type: object
      description: Lists exclusions, so a new category is exported until the user turns it off.
      required: [excludedCategoryIds, includeUncategorised]
      properties:
        excludedCategoryIds:
          type: array
          maxItems: 500
          items: { type: string, format: uuid }
        includeUncategorised: { type: boolean }
    CalendarFeed:
      type: object
      required: [path, filter]
      properties:
        path:
          type: string
          nullable: true
          description: The feed's address relative to the API's base URL. Null when there is none.
        filter: { $ref: '#/components/schemas/CalendarFeedFilter' }
