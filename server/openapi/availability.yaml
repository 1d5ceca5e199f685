openapi: 3.0.3
info: { title: Availability, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /availability:
    get:
      operationId: checkAvailability
      tags: [appointment, schedule_event, opening_hours]
      summary: List what an appointment at this time would overlap.
      parameters:
        - {
            name: start_at,
            in: query,
            required: true,
            schema: { type: string, format: date-time },
          }
        - $ref: '#/components/parameters/DurationMin'
        - { name: staff_id, in: query, schema: { type: string, format: uuid } }
        - {
            name: customer_id,
            in: query,
            schema: { type: string, format: uuid },
          }
        - $ref: '#/components/parameters/ExcludedAppointmentID'
      responses:
        '200':
          description: The conflicts and warnings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Availability' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /available-slots:
    get:
      operationId: listAvailableSlots
      tags: [appointment, schedule_event, opening_hours]
      summary: List a staff member's next 4 free start times, within 60 days of `from`.
      description: With `customer_id`, that customer is free too.
      parameters:
        - {
            name: from,
            in: query,
            required: true,
            schema: { type: string, format: date-time },
          }
        - $ref: '#/components/parameters/DurationMin'
        - {
            name: staff_id,
            in: query,
            required: true,
            schema: { type: string, format: uuid },
          }
        - {
            name: customer_id,
            in: query,
            schema: { type: string, format: uuid },
          }
        - $ref: '#/components/parameters/ExcludedAppointmentID'
      responses:
        '200':
          description: The start times, in order.
          content:
            application/json:
              schema:
                { type: array, items: { type: string, format: date-time } }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /free-intervals:
    get:
      operationId: listFreeIntervals
      tags: [appointment, schedule_event, opening_hours]
      summary: List a date's remaining opening hours in which an active staff member has no appointment or event.
      description: A clinic without any opening hours counts as open from 09:00 to 18:00 every day.
      parameters:
        - name: date
          in: query
          required: true
          schema: { $ref: './common.yaml#/components/schemas/DateParameter' }
        - { name: staff_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The intervals of at least 10 minutes, by start time.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/FreeInterval' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  parameters:
    DurationMin:
      name: duration_min
      in: query
      required: true
      schema:
        { $ref: './appointments.yaml#/components/schemas/DurationMinutes' }
    ExcludedAppointmentID:
      name: excluded_appointment_id
      in: query
      description: The appointment being changed, which does not occupy its own time.
      schema: { type: string, format: uuid }
  schemas:
    Overlap:
      description: Warns, and never blocks a save.
      type: object
      required: [kind, id, staff_name, title, start_at, end_at, all_day]
      properties:
        kind:
          {
            type: string,
            enum: [staff_appointment, customer_appointment, personal_event],
          }
        id: { type: string, format: uuid }
        staff_name: { type: string }
        title:
          {
            type: string,
            description: The customer's name or the event's title.,
          }
        start_at: { type: string, format: date-time }
        end_at: { type: string, format: date-time }
        all_day: { type: boolean }
    Availability:
      type: object
      required: [conflicts, overlaps, is_outside_opening_hours]
      properties:
        conflicts:
          {
            type: array,
            items:
              { $ref: './schedule.yaml#/components/schemas/ScheduleEvent' },
          }
        overlaps:
          { type: array, items: { $ref: '#/components/schemas/Overlap' } }
        is_outside_opening_hours:
          {
            type: boolean,
            description: False for a clinic without any opening hours.,
          }
    FreeInterval:
      type: object
      required: [staff_id, start_at, end_at]
      properties:
        staff_id: { type: string, format: uuid }
        start_at: { type: string, format: date-time }
        end_at: { type: string, format: date-time }
