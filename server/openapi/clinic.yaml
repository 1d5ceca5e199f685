openapi: 3.0.3
info: { title: 'Staff, rooms and procedure types', version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /staff:
    get:
      operationId: listStaff
      tags: [membership, clinic]
      summary: List the clinic's active staff, clinicians first.
      responses:
        '200':
          description: The staff members.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/StaffMember' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /rooms:
    get:
      operationId: listRooms
      tags: [room]
      summary: List the clinic's rooms in display order, archived ones included.
      responses:
        '200':
          description: The rooms.
          content:
            application/json:
              schema:
                { type: array, items: { $ref: '#/components/schemas/Room' } }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /procedure-types:
    get:
      operationId: listProcedureTypes
      tags: [procedure_type]
      summary: List the clinic's procedure types by name.
      responses:
        '200':
          description: The procedure types.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/ProcedureType' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /opening-hours:
    get:
      operationId: listOpeningHours
      tags: [opening_hours]
      summary: List the week's open intervals in order. A weekday without one is closed.
      responses:
        '200':
          description: The intervals.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/OpeningInterval' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    StaffMember:
      type: object
      required: [id, display_name, role, is_director, updated_at]
      properties:
        id: { type: string, format: uuid }
        display_name: { type: string }
        role: { $ref: './sessions.yaml#/components/schemas/Role' }
        is_director: { type: boolean }
        updated_at:
          { type: string, format: date-time, description: The membership's. }
    RoomKind:
      { type: string, enum: [reception, waiting, consult, treatment, recovery] }
    Room:
      type: object
      required: [id, name, kind, sort, archived, updated_at]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        kind: { $ref: '#/components/schemas/RoomKind' }
        sort: { type: integer }
        archived: { type: boolean }
        updated_at: { type: string, format: date-time }
    ProcedureType:
      type: object
      required: [id, name, default_duration_min, updated_at]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        default_duration_min: { type: integer }
        updated_at: { type: string, format: date-time }
    OpeningInterval:
      description: Times are `HH:mm` in the clinic's time zone; `closes_at` may be `24:00`.
      type: object
      required: [iso_weekday, opens_at, closes_at]
      properties:
        iso_weekday:
          { type: integer, minimum: 1, maximum: 7, description: 1 is Monday. }
        opens_at: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
        closes_at:
          { type: string, pattern: '^(([01]\d|2[0-3]):[0-5]\d|24:00)$' }
