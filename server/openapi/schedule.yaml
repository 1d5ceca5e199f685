openapi: 3.0.3
info: { title: Schedule events, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /schedule-events:
    get:
      operationId: listScheduleEvents
      tags: [schedule_event]
      summary: List the events that overlap an inclusive range of dates.
      parameters:
        - {
            name: from,
            in: query,
            required: true,
            schema: { $ref: './common.yaml#/components/schemas/DateParameter' },
          }
        - {
            name: to,
            in: query,
            required: true,
            schema: { $ref: './common.yaml#/components/schemas/DateParameter' },
          }
      responses:
        '200':
          description: The events, by start time.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/ScheduleEvent' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    ScheduleEventKind:
      { type: string, enum: [clinic_event, director_absence, personal] }
    ScheduleEvent:
      type: object
      required:
        [
          id,
          owner_staff_id,
          owner_name,
          kind,
          title,
          start_at,
          end_at,
          all_day,
          updated_at,
        ]
      properties:
        id: { type: string, format: uuid }
        owner_staff_id: { type: string, format: uuid, nullable: true }
        owner_name: { type: string, nullable: true }
        kind: { $ref: '#/components/schemas/ScheduleEventKind' }
        title: { type: string }
        start_at: { type: string, format: date-time }
        end_at: { type: string, format: date-time, description: Exclusive. }
        all_day: { type: boolean }
        updated_at: { type: string, format: date-time }
