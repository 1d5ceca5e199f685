openapi: 3.0.3
info: { title: Charts, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /customers/{id}/chart:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: getChartSummary
      tags: [visit, room, appointment, procedure_record, consent_document]
      summary: Read a chart's current visit and latest records.
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChartSummary' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /customers/{id}/chart-openings:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    post:
      operationId: recordChartOpening
      tags: [chart_opening]
      summary: Add an opening of the chart to the audit log.
      description: >-
        The app reports each opening, because a cached chart opens without a request and a live
        refetch is not an opening. A retry with the same `opened_at` adds nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChartOpening' }
      responses:
        '204':
          description: The opening is in the audit log.
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /customers/{id}/visits:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: listCustomerVisits
      tags: [visit]
      summary: List a customer's checked-in visits on one date.
      parameters:
        [
          {
            name: date,
            in: query,
            required: true,
            schema: { $ref: './common.yaml#/components/schemas/DateParameter' },
          },
        ]
      responses:
        '200':
          description: The visits, by check-in time.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/ChartVisit' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    ChartOpening:
      type: object
      required: [opened_at]
      properties:
        opened_at: { type: string, format: date-time }
    ChartVisit:
      type: object
      required: [id, date, status, room_name, procedure_type, checked_in_at]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        status: { $ref: './visits.yaml#/components/schemas/VisitStatus' }
        room_name: { type: string, nullable: true }
        procedure_type: { type: string, nullable: true }
        checked_in_at: { type: string, format: date-time, nullable: true }
    ChartEvent:
      description: The name and time of an appointment, procedure or consent.
      type: object
      required: [name, occurs_at]
      properties:
        name: { type: string }
        occurs_at: { type: string, format: date-time }
    ChartSummary:
      type: object
      required: [visit, next_appointment, last_procedure, last_consent]
      properties:
        visit:
          {
            nullable: true,
            allOf: [{ $ref: '#/components/schemas/ChartVisit' }],
          }
        next_appointment:
          {
            nullable: true,
            allOf: [{ $ref: '#/components/schemas/ChartEvent' }],
          }
        last_procedure:
          {
            nullable: true,
            allOf: [{ $ref: '#/components/schemas/ChartEvent' }],
          }
        last_consent:
          {
            nullable: true,
            allOf: [{ $ref: '#/components/schemas/ChartEvent' }],
          }
