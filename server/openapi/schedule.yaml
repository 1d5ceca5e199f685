openapi: 3.0.3
info: { title: Schedule events, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /schedule-events:
    get:
      operationId: listScheduleEvents
      tags: [schedule_event, membership]
      summary: List the events that overlap an inclusive range of dates.
      description: A personal event is listed only while its owner's membership is active.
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
    post:
      operationId: createScheduleEvent
      tags: [schedule_event]
      summary: Create an event.
      description: >-
        A personal event belongs to the caller and an absence to the director. A clinic event requires
        `edit_clinic_events`, and an absence `edit_director_absences`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewScheduleEvent' }
      responses:
        '201':
          description: The stored event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduleEvent' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /schedule-events/{id}:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: getScheduleEvent
      tags: [schedule_event]
      summary: Read an event.
      responses:
        '200':
          description: The stored event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduleEvent' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    put:
      operationId: updateScheduleEvent
      tags: [schedule_event]
      summary: Replace an event. Only its owner may change a personal event.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScheduleEventDetails' }
      responses:
        '200':
          description: The stored event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduleEvent' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    delete:
      operationId: deleteScheduleEvent
      tags: [schedule_event]
      summary: Delete an event.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      responses:
        '204': { description: The event is deleted. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    ScheduleEventDetails:
      type: object
      required: [kind, title, start_at, end_at, all_day]
      properties:
        kind: { $ref: '#/components/schemas/ScheduleEventKind' }
        title: { type: string, pattern: '\S', maxLength: 200 }
        start_at: { type: string, format: date-time }
        end_at:
          {
            type: string,
            format: date-time,
            description: 'Exclusive, and after `start_at`.',
          }
        all_day:
          type: boolean
          description: Extends the period to whole days in the clinic's time zone.
    NewScheduleEvent:
      allOf:
        - $ref: '#/components/schemas/ScheduleEventDetails'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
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
