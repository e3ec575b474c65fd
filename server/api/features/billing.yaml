openapi: 3.0.3
info: { title: Billing, version: 1.0.0 }
paths:
  /billing/plans:
    get:
      operationId: getPlans
      tags: [billing]
      summary: Get the limits of each plan.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The limits.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlanCatalog' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
  /billing/receipts:
    post:
      operationId: redeemReceipt
      tags: [billing]
      summary: Grant Pro until the expiry of a store receipt, after a purchase or a restore.
      description: >-
        Repeating a receipt changes nothing. Fails with `invalid_receipt` or `receipt_expired` (400),
        `receipt_in_use` (409) when another account has redeemed it, or `billing_unavailable` (403).
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptBody' }
      responses:
        '200':
          description: The user with their new plan.
          content:
            application/json:
              schema: { $ref: './account.yaml#/components/schemas/User' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    PlanCatalog:
      type: object
      required: [free, pro]
      properties:
        free: { $ref: './account.yaml#/components/schemas/PlanLimits' }
        pro: { $ref: './account.yaml#/components/schemas/PlanLimits' }
    ReceiptBody:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 32768 }
