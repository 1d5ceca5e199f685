openapi: 3.0.3
info: { title: 'Audit log', version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /audit-log:
    get:
      operationId: listAuditEntries
      tags: [audit_entry]
      summary: List the clinic's audit log, newest first. Administrators only.
      parameters:
        - {
            name: customer_id,
            in: query,
            schema: { type: string, format: uuid },
          }
        - { name: staff_id, in: query, schema: { type: string, format: uuid } }
        - {
            name: date,
            in: query,
            schema: { $ref: './common.yaml#/components/schemas/DateParameter' },
          }
        - { $ref: './common.yaml#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditPage' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    AuditPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        next_cursor: { type: string, nullable: true }
    AuditEntry:
      type: object
      required:
        [
          id,
          occurred_at,
          source,
          action,
          entity,
          entity_name,
          changed_columns,
          staff_name,
          device_label,
          customer_name,
        ]
      properties:
        id: { type: integer, format: int64 }
        occurred_at: { type: string, format: date-time }
        source: { type: string, enum: [app, job, cli, desktop] }
        action: { type: string, enum: [insert, update, delete, read, export] }
        entity: { type: string }
        entity_name:
          {
            type: string,
            nullable: true,
            description: 'The current name of a staff member, device, room, procedure type or template.',
          }
        changed_columns: { type: array, items: { type: string } }
        staff_name: { type: string, nullable: true }
        device_label: { type: string, nullable: true }
        customer_name: { type: string, nullable: true }
