openapi: 3.0.3
info: { title: Appointments, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /appointments:
    get:
      operationId: listAppointments
      tags: [appointment, customer, visit]
      summary: List the appointments that start on a date, cancelled ones included.
      parameters:
        - name: date
          in: query
          required: true
          schema: { $ref: './common.yaml#/components/schemas/DateParameter' }
      responses:
        '200':
          description: The appointments, by start time.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/Appointment' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    post:
      operationId: createAppointment
      tags: [appointment]
      summary: Book an appointment.
      description: >-
        422 `conflict` lists the overlapping director absences and clinic events, unless
        `override_conflict` is true. Other 422 codes: `date_in_past`, `date_too_distant`, `staff_inactive`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewAppointment' }
      responses:
        '201':
          description: The stored appointment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedAppointment' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /appointments/{id}:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: getAppointment
      tags: [appointment, customer, visit]
      summary: Read an appointment.
      responses:
        '200':
          description: The appointment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    put:
      operationId: updateAppointment
      tags: [appointment]
      summary: Change a booked appointment that has not started.
      description: >-
        Fails as createAppointment does, and with 409 `appointment_not_editable` after `editable_until`.
        A stored override applies until the start time or duration changes.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppointmentDetails' }
      responses:
        '200':
          description: The stored appointment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedAppointment' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /appointments/{id}/cancel:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    post:
      operationId: cancelAppointment
      tags: [appointment]
      summary: Cancel a booked appointment, even after its start time.
      description: Any other status gives 409 `appointment_not_booked`.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason:
                  description: At least 2 characters after trimming.
                  type: string
                  pattern: '\S[\s\S]*\S'
                  maxLength: 1000
      responses:
        '200':
          description: The cancelled appointment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /customers/{id}/appointments:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: listCustomerAppointments
      tags: [appointment, visit]
      summary: List a customer's appointments, latest first.
      parameters: [{ $ref: './common.yaml#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page of appointments.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/Appointment' },
                    }
                  next_cursor: { type: string, nullable: true }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /schedule-events/{id}/appointments:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: listAffectedAppointments
      tags: [appointment, schedule_event]
      summary: List the first 500 booked appointments that overlap an event and have not ended.
      description: A personal event affects only its owner's appointments.
      responses:
        '200':
          description: The appointments, by start time.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/Appointment' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    AppointmentStatus:
      { type: string, enum: [booked, cancelled, no_show, arrived] }
    DurationMinutes: { type: integer, minimum: 10, maximum: 480 }
    AppointmentDetails:
      type: object
      required:
        [
          customer_id,
          staff_id,
          procedure_type,
          start_at,
          duration_min,
          memo,
          override_conflict,
        ]
      properties:
        customer_id: { type: string, format: uuid }
        staff_id: { type: string, format: uuid }
        procedure_type: { type: string, pattern: '\S', maxLength: 200 }
        start_at: { type: string, format: date-time }
        duration_min: { $ref: '#/components/schemas/DurationMinutes' }
        memo: { type: string, maxLength: 10000 }
        override_conflict: { type: boolean }
    NewAppointment:
      allOf:
        - $ref: '#/components/schemas/AppointmentDetails'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
    Appointment:
      type: object
      required:
        [
          id,
          customer,
          staff_id,
          staff_name,
          procedure_type,
          start_at,
          end_at,
          duration_min,
          status,
          visit_status,
          cancel_reason,
          memo,
          override_conflict,
          editable_until,
          updated_at,
        ]
      properties:
        id: { type: string, format: uuid }
        customer:
          { $ref: './customers.yaml#/components/schemas/CustomerSummary' }
        staff_id: { type: string, format: uuid }
        staff_name: { type: string }
        procedure_type: { type: string }
        start_at: { type: string, format: date-time }
        end_at: { type: string, format: date-time, description: Exclusive. }
        duration_min: { type: integer }
        status: { $ref: '#/components/schemas/AppointmentStatus' }
        visit_status:
          nullable: true
          allOf: [{ $ref: './visits.yaml#/components/schemas/VisitStatus' }]
        cancel_reason: { type: string }
        memo: { type: string }
        override_conflict: { type: boolean }
        editable_until:
          description: Null unless the appointment is booked.
          type: string
          format: date-time
          nullable: true
        updated_at: { type: string, format: date-time }
    SavedAppointment:
      type: object
      required: [appointment, overlaps]
      properties:
        appointment: { $ref: '#/components/schemas/Appointment' }
        overlaps:
          {
            type: array,
            items: { $ref: './availability.yaml#/components/schemas/Overlap' },
          }
