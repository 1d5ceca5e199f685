openapi: 3.0.3
info: { title: 'Clinic settings', version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /admin-summary:
    get:
      operationId: getAdminSummary
      tags:
        [
          access_request,
          membership,
          device,
          room,
          opening_hours,
          consent_template,
        ]
      summary: Read the pending request counts and the setup progress. Administrators only.
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminSummary' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /rooms:
    post:
      operationId: createRoom
      tags: [room]
      summary: Add a room after the others. Administrators only.
      description: >-
        409 `name_taken` if another has this name.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, name, kind]
              properties:
                id: { type: string, format: uuid }
                name: { type: string, pattern: '\S', maxLength: 100 }
                kind: { $ref: './clinic.yaml#/components/schemas/RoomKind' }
      responses:
        '201':
          description: The stored room.
          content:
            application/json:
              schema: { $ref: './clinic.yaml#/components/schemas/Room' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /rooms/{id}:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    put:
      operationId: updateRoom
      tags: [room]
      summary: Change, archive or restore a room. Administrators only.
      description: >-
        409 `name_taken` if another has this name. 409 `room_occupied` when archiving a room that holds a customer today.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, kind, archived]
              properties:
                name: { type: string, pattern: '\S', maxLength: 100 }
                kind: { $ref: './clinic.yaml#/components/schemas/RoomKind' }
                archived: { type: boolean }
      responses:
        '200':
          description: The stored room.
          content:
            application/json:
              schema: { $ref: './clinic.yaml#/components/schemas/Room' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /room-order:
    put:
      operationId: setRoomOrder
      tags: [room]
      summary: Reorder the rooms. Administrators only.
      description: >-
        409 `stale` if `room_ids` omits a room that is not archived.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [room_ids]
              properties:
                room_ids:
                  {
                    type: array,
                    uniqueItems: true,
                    maxItems: 1000,
                    items: { type: string, format: uuid },
                  }
      responses:
        '204': { description: The order is stored. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /procedure-types:
    post:
      operationId: createProcedureType
      tags: [procedure_type]
      summary: Add a procedure type. Administrators only.
      description: >-
        409 `name_taken` if another has this name.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, name, default_duration_min]
              properties:
                id: { type: string, format: uuid }
                name: { type: string, pattern: '\S', maxLength: 100 }
                default_duration_min:
                  { type: integer, minimum: 10, maximum: 480 }
      responses:
        '201':
          description: The stored procedure type.
          content:
            application/json:
              schema:
                { $ref: './clinic.yaml#/components/schemas/ProcedureType' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /procedure-types/{id}:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    put:
      operationId: updateProcedureType
      tags: [procedure_type]
      summary: Change a procedure type. Appointments keep their text. Administrators only.
      description: >-
        409 `name_taken` if another has this name.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, default_duration_min]
              properties:
                name: { type: string, pattern: '\S', maxLength: 100 }
                default_duration_min:
                  { type: integer, minimum: 10, maximum: 480 }
      responses:
        '200':
          description: The stored procedure type.
          content:
            application/json:
              schema:
                { $ref: './clinic.yaml#/components/schemas/ProcedureType' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    delete:
      operationId: deleteProcedureType
      tags: [procedure_type]
      summary: Delete a procedure type. Appointments keep their text. Administrators only.
      responses:
        '204': { description: The procedure type is deleted. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /opening-hours:
    put:
      operationId: setOpeningHours
      tags: [opening_hours]
      summary: Replace the week's open intervals. Administrators only.
      description: >-
        409 `stale` if the stored week is neither `previous_intervals` nor `intervals`. 422 `invalid_interval` or `overlapping_intervals`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [intervals, previous_intervals]
              properties:
                intervals:
                  {
                    type: array,
                    maxItems: 70,
                    items:
                      {
                        $ref: './clinic.yaml#/components/schemas/OpeningInterval',
                      },
                  }
                previous_intervals:
                  {
                    type: array,
                    maxItems: 70,
                    items:
                      {
                        $ref: './clinic.yaml#/components/schemas/OpeningInterval',
                      },
                  }
      responses:
        '204': { description: The intervals are stored. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    AdminSummary:
      type: object
      required:
        [
          clinic_code,
          pending_access_request_count,
          pending_device_count,
          has_rooms,
          has_opening_hours,
          has_consent_template,
        ]
      properties:
        clinic_code: { type: string }
        pending_access_request_count: { type: integer }
        pending_device_count: { type: integer }
        has_rooms: { type: boolean }
        has_opening_hours: { type: boolean }
        has_consent_template: { type: boolean }
