openapi: 3.0.3
info: { title: 'Device administration', version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /devices:
    get:
      operationId: listDevices
      tags: [device]
      summary: List the clinic's devices, pending ones first. Administrators only.
      responses:
        '200':
          description: The devices.
          content:
            application/json:
              schema:
                { type: array, items: { $ref: '#/components/schemas/Device' } }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /devices/{id}/label:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    put:
      operationId: renameDevice
      tags: [device]
      summary: Rename a device. Administrators only.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [label]
              properties:
                label: { type: string, pattern: '\S', maxLength: 100 }
      responses:
        '200':
          description: The stored device.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Device' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /devices/{id}/status:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    put:
      operationId: setDeviceStatus
      tags: [device]
      summary: Approve or reject a pending device, or revoke an approved one. Administrators only.
      description: >-
        409 `already_decided` for any other transition; 409 `current_device` for the caller's own device.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [status]
              properties:
                status: { type: string, enum: [approved, rejected, revoked] }
      responses:
        '204': { description: The status is stored. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    Device:
      type: object
      required:
        [
          id,
          device_code,
          label,
          status,
          requested_at,
          last_seen_at,
          is_current,
          updated_at,
        ]
      properties:
        id: { type: string, format: uuid }
        device_code: { type: string }
        label: { type: string }
        status: { $ref: './sessions.yaml#/components/schemas/DeviceStatus' }
        requested_at: { type: string, format: date-time }
        last_seen_at:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: 'The latest sign-in or token refresh, which an open app makes every 15 minutes.',
          }
        is_current: { type: boolean }
        updated_at: { type: string, format: date-time }
