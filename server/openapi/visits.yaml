openapi: 3.0.3
info: { title: Visits, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /board:
    get:
      operationId: getBoard
      # Not tagged visit: the stream carries each changed visit, so the board need not be refetched.
      tags: [room, schedule_event, membership, clinic]
      summary: Read everything that the board shows for a date.
      parameters:
        - {
            name: date,
            in: query,
            required: true,
            schema: { $ref: './common.yaml#/components/schemas/DateParameter' },
          }
      responses:
        '200':
          description: The board.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Board' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /visits:
    post:
      operationId: createWalkIn
      tags: [visit]
      summary: Check in a customer who has no appointment.
      description: Fails with 422 `room_archived` or `staff_inactive`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewWalkIn' }
      responses:
        '201':
          description: The waiting visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visit' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /visits/{id}:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: getVisit
      tags: [visit]
      summary: Read a visit.
      responses:
        '200':
          description: The visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visit' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    put:
      operationId: updateVisit
      tags: [visit]
      summary: Move a visit forward, or change its room, staff member or procedure.
      description: >-
        Fails with 422 `status_moves_forward`, `check_in_required`, `check_in_wrong_date`,
        `room_archived` or `staff_inactive`.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitDetails' }
      responses:
        '200':
          description: The stored visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visit' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /visits/{id}/undo:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    post:
      operationId: undoVisitStep
      tags: [visit]
      summary: Return a visit to its previous status and room.
      description: >-
        Requires `undo_visit_step`. Undoing the check-in of a walk-in or of a cancelled appointment
        deletes the visit. Fails with 422 `nothing_to_undo`, `undo_wrong_date` or `visit_has_records`.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      responses:
        '200':
          description: The result has no `visit` if the visit was deleted.
          content:
            application/json:
              schema:
                type: object
                properties:
                  visit: { $ref: '#/components/schemas/Visit' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    VisitStatus:
      { type: string, enum: [expected, waiting, in_progress, discharged] }
    Board:
      type: object
      required: [today, visits, rooms, events]
      properties:
        today:
          {
            type: string,
            format: date,
            description: The clinic's current date.,
          }
        visits:
          description: The date's visits. For today, also those from earlier dates that are still in the building.
          type: array
          items: { $ref: '#/components/schemas/Visit' }
        rooms:
          {
            type: array,
            items: { $ref: './clinic.yaml#/components/schemas/Room' },
          }
        events:
          {
            type: array,
            items:
              { $ref: './schedule.yaml#/components/schemas/ScheduleEvent' },
          }
    VisitDetails:
      type: object
      required: [status, room_id, staff_id]
      properties:
        status: { $ref: '#/components/schemas/VisitStatus' }
        room_id:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: Ignored unless status is waiting or in_progress.,
          }
        staff_id:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: "Null means the appointment's staff member, or any clinician for a walk-in.",
          }
        procedure_type:
          {
            type: string,
            pattern: '\S',
            maxLength: 200,
            description: Unchanged if omitted.,
          }
    NewWalkIn:
      type: object
      required: [id, customer_id, staff_id, room_id, procedure_type]
      properties:
        id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        staff_id: { type: string, format: uuid, nullable: true }
        room_id: { type: string, format: uuid, nullable: true }
        procedure_type: { type: string, pattern: '\S', maxLength: 200 }
    Visit:
      description: A visit with what its card shows of the customer and the appointment.
      type: object
      required:
        [
          id,
          version,
          updated_at,
          date,
          status,
          room_id,
          staff_id,
          staff_name,
          procedure_type,
          customer_id,
          customer_name,
          birth_date,
          alerts,
          appointment_id,
          is_appointment_cancelled,
          start_at,
          checked_in_at,
          started_at,
          discharged_at,
          previous_status,
          previous_room_id,
        ]
      properties:
        id: { type: string, format: uuid }
        version:
          type: integer
          format: int64
          description: The greatest `updated_at` of the visit, appointment and customer, in epoch microseconds.
        updated_at: { type: string, format: date-time }
        date: { type: string, format: date }
        status: { $ref: '#/components/schemas/VisitStatus' }
        room_id: { type: string, format: uuid, nullable: true }
        staff_id: { type: string, format: uuid, nullable: true }
        staff_name: { type: string, nullable: true }
        procedure_type: { type: string }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        birth_date: { type: string, format: date, nullable: true }
        alerts: { type: array, items: { type: string } }
        appointment_id: { type: string, format: uuid, nullable: true }
        is_appointment_cancelled: { type: boolean }
        start_at: { type: string, format: date-time, nullable: true }
        checked_in_at: { type: string, format: date-time, nullable: true }
        started_at: { type: string, format: date-time, nullable: true }
        discharged_at: { type: string, format: date-time, nullable: true }
        previous_status:
          description: The status that an undo restores. For an expected visit it is expected.
          allOf: [{ $ref: '#/components/schemas/VisitStatus' }]
        previous_room_id: { type: string, format: uuid, nullable: true }
