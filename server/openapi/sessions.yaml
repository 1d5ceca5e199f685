openapi: 3.0.3
info: { title: Device registration and sessions, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /devices/requests:
    post:
      operationId: requestDeviceRegistration
      tags: [registration]
      summary: Ask a clinic to approve this device.
      description: >-
        409 `device_code_taken` if the code is registered with another secret.
        422 `clinic_code_required` or `clinic_code_unknown` if the clinic cannot be determined.
        429 `rate_limited` after 60 requests from one address in 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [device_code, device_secret, label]
              properties:
                device_code: { $ref: '#/components/schemas/DeviceCode' }
                device_secret: { $ref: '#/components/schemas/DeviceSecret' }
                label: { type: string, pattern: '\S', maxLength: 100 }
                clinic_code: { type: string, maxLength: 40 }
      responses:
        '200':
          description: The registration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceRegistration' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /devices/{code}:
    get:
      operationId: getDeviceRegistration
      tags: [registration]
      summary: Read a device's status. An unregistered code gives 404.
      security: []
      parameters:
        - {
            name: code,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/DeviceCode' },
          }
      responses:
        '200':
          description: The registration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceRegistration' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: signIn
      tags: [session]
      summary: Start a session with a groupware staff ID and password.
      description: >-
        401 `invalid_credentials`, 403 `device_not_approved` or `revoked`, 502 `groupware_unavailable`.
        429 `rate_limited` after 10 failures for one staff ID, or 50 in all, on one device in 5 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                [groupware_staff_id, password, device_code, device_secret]
              properties:
                groupware_staff_id:
                  { type: string, pattern: '\S', maxLength: 200 }
                password: { type: string, minLength: 1, maxLength: 1000 }
                device_code: { $ref: '#/components/schemas/DeviceCode' }
                device_secret: { $ref: '#/components/schemas/DeviceSecret' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [session]
      summary: Issue a new access token.
      description: >-
        The refresh token does not rotate, so the call can be repeated after a lost response.
        401 `session_ended` after sign-out or 7 days without a refresh.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refresh_token, device_code, device_secret]
              properties:
                refresh_token: { type: string, maxLength: 2000 }
                device_code: { $ref: '#/components/schemas/DeviceCode' }
                device_secret: { $ref: '#/components/schemas/DeviceSecret' }
      responses:
        '200':
          description: An access token that is valid for 15 minutes.
          content:
            application/json:
              schema:
                type: object
                required: [access_token]
                properties:
                  access_token: { type: string }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: signOut
      tags: [session]
      summary: End the current session.
      x-membership-optional: true
      responses:
        '204': { description: The session has ended. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /auth/profile:
    get:
      operationId: getProfile
      tags: [membership, clinic]
      summary: Read the signed-in staff member, their permissions and the clinic.
      x-membership-optional: true
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    DeviceCode: { type: string, pattern: '^[0-9A-Z]{4}-[0-9A-Z]{4}$' }
    DeviceSecret: { type: string, minLength: 32, maxLength: 128 }
    DeviceStatus: { type: string, enum: [pending, approved, rejected, revoked] }
    DeviceRegistration:
      type: object
      required: [status, clinic_name]
      properties:
        status: { $ref: '#/components/schemas/DeviceStatus' }
        clinic_name: { type: string }
    Role: { type: string, enum: [admin, clinician, coordinator, nurse] }
    Permission:
      type: string
      enum:
        - administer
        - undo_visit_step
        - write_clinical_records
        - void_consent
        - delete_any_photo
        - edit_clinic_events
        - edit_director_absences
    Clinic:
      type: object
      required: [id, name, timezone]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string, description: An IANA time zone name. }
    Profile:
      type: object
      required:
        [
          staff_id,
          groupware_staff_id,
          display_name,
          role,
          permissions,
          has_pin,
          clinic,
        ]
      properties:
        staff_id: { type: string, format: uuid }
        groupware_staff_id: { type: string }
        display_name: { type: string }
        role:
          description: Null without an active membership.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Role' }]
        permissions:
          { type: array, items: { $ref: '#/components/schemas/Permission' } }
        has_pin: { type: boolean }
        clinic: { $ref: '#/components/schemas/Clinic' }
    SignInResult:
      type: object
      required: [access_token, refresh_token, membership, profile]
      properties:
        access_token: { type: string }
        refresh_token: { type: string }
        membership: { type: string, enum: [active, none] }
        profile: { $ref: '#/components/schemas/Profile' }
