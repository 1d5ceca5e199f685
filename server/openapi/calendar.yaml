openapi: 3.0.3
info: { title: Calendar, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /calendar-days:
    get:
      operationId: listCalendarDays
      tags: [appointment, schedule_event, clinic]
      summary: Summarize each day of a month.
      parameters:
        - name: month
          in: query
          required: true
          description: Any date in the month.
          schema: { $ref: './common.yaml#/components/schemas/DateParameter' }
        - name: staff_id
          in: query
          description: Counts only this staff member's appointments.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Every day of the month, in order.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/CalendarDay' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    CalendarDay:
      type: object
      required:
        [date, appointment_count, has_director_absence, clinic_event_titles]
      properties:
        date: { type: string, format: date }
        appointment_count:
          {
            type: integer,
            description: 'Appointments that start on this date, except cancelled ones.',
          }
        has_director_absence: { type: boolean }
        clinic_event_titles: { type: array, items: { type: string } }
