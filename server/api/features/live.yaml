openapi: 3.0.3
info: { title: Live updates, version: 1.0.0 }
paths:
  /live:
    get:
      operationId: openLiveSocket
      tags: [live]
      summary: Upgrade to a WebSocket that reports changes.
      description: >-
        The client sends a LiveCredentials message within 10 seconds and then receives LiveEvent
        messages. Close code 4401 means that the access token is invalid, expired or revoked.
        After any other close the client reconnects with backoff.
      security: []
      responses:
        '101':
          description: Switching protocols.
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    LiveCredentials:
      type: object
      required: [accessToken]
      properties:
        accessToken: { type: string }
    LiveEventType:
      type: string
      description: >-
        `ready` follows authentication and any gap in delivery: refetch everything.
        Each other type names the collection to refetch.
      enum: [ready, shootsChanged, categoriesChanged, boardsChanged, noticesChanged]
    LiveEvent:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveEventType' }
        shootId:
          type: string
          format: uuid
          description: Set on `shootsChanged` when only this shoot was created, changed or removed.
