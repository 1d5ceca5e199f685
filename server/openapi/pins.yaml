openapi: 3.0.3
info: { title: The PIN lock, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /auth/pin:
    put:
      operationId: setPin
      tags: [session]
      summary: Set the signed-in staff member's PIN.
      description: >-
        Replacing a PIN requires `password` (403 `wrong_password`, 429 `rate_limited`, 502 `groupware_unavailable`),
        and ends the staff member's other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pin]
              properties:
                pin: { $ref: '#/components/schemas/Pin' }
                password: { type: string, minLength: 1, maxLength: 1000 }
      responses:
        '204': { description: The PIN is set. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /auth/pin/verify:
    post:
      operationId: verifyPin
      tags: [session]
      summary: Check the signed-in staff member's PIN.
      description: The fifth wrong PIN in a row ends the session.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pin]
              properties:
                pin: { $ref: '#/components/schemas/Pin' }
                keep_session:
                  type: boolean
                  description: For signing mode. The session stays, but accepts no PIN until `verifyPassword` succeeds.
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema:
                type: object
                required: [is_correct, remaining_attempt_count]
                properties:
                  is_correct: { type: boolean }
                  remaining_attempt_count: { type: integer }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /auth/password/verify:
    post:
      operationId: verifyPassword
      tags: [session]
      summary: Check the signed-in staff member's password, and restore the session's PIN attempts.
      description: 403 `wrong_password`, 429 `rate_limited`, 502 `groupware_unavailable`.
      x-membership-optional: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string, minLength: 1, maxLength: 1000 }
      responses:
        '204': { description: The password is correct. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    Pin: { type: string, pattern: '^[0-9]{6}$' }
