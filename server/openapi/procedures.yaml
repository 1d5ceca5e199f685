openapi: 3.0.3
info: { title: Procedure records, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /customers/{id}/procedures:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: listProcedureRecords
      tags: [procedure_record]
      summary: List a customer's procedure records, newest first.
      parameters: [{ $ref: './common.yaml#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page of records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProcedureRecordPage' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    post:
      operationId: createProcedureRecord
      tags: [procedure_record]
      summary: Record a procedure and its materials.
      description: >-
        Requires `write_clinical_records`. A future `performed_at` gives 422 `performed_in_future`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewProcedureRecord' }
      responses:
        '201':
          description: The stored record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProcedureRecord' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /procedures/{id}:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: getProcedureRecord
      tags: [procedure_record]
      summary: Read a procedure record.
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProcedureRecord' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    put:
      operationId: updateProcedureRecord
      tags: [procedure_record]
      summary: Replace a procedure record's details and materials.
      description: >-
        Requires `write_clinical_records`. A future `performed_at` gives 422 `performed_in_future`.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProcedureRecordDetails' }
      responses:
        '200':
          description: The stored record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProcedureRecord' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    MaterialDetails:
      type: object
      required: [product, lot, expires_on, quantity, unit]
      properties:
        product: { type: string, pattern: '\S', maxLength: 200 }
        lot: { type: string, maxLength: 100 }
        expires_on: { type: string, format: date, nullable: true }
        quantity:
          { type: number, format: double, minimum: 0.0001, maximum: 1000000 }
        unit: { type: string, maxLength: 30 }
    ProcedureRecordDetails:
      type: object
      required: [name, detail, performed_by, performed_at, visit_id, materials]
      properties:
        name: { type: string, pattern: '\S', maxLength: 200 }
        detail: { type: string, maxLength: 20000 }
        performed_by: { type: string, format: uuid }
        performed_at: { type: string, format: date-time }
        visit_id: { type: string, format: uuid, nullable: true }
        materials:
          {
            type: array,
            maxItems: 50,
            items: { $ref: '#/components/schemas/MaterialDetails' },
          }
    NewProcedureRecord:
      allOf:
        - $ref: '#/components/schemas/ProcedureRecordDetails'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
    Material:
      type: object
      required: [product, lot, expires_on, quantity, unit]
      properties:
        product: { type: string }
        lot: { type: string }
        expires_on: { type: string, format: date, nullable: true }
        quantity: { type: number, format: double }
        unit: { type: string }
    ProcedureRecord:
      type: object
      required:
        [
          id,
          name,
          detail,
          performed_by,
          performer_name,
          performed_at,
          visit_id,
          visit_date,
          materials,
          updated_at,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        detail: { type: string }
        performed_by: { type: string, format: uuid }
        performer_name: { type: string }
        performed_at: { type: string, format: date-time }
        visit_id: { type: string, format: uuid, nullable: true }
        visit_date: { type: string, format: date, nullable: true }
        materials:
          { type: array, items: { $ref: '#/components/schemas/Material' } }
        updated_at: { type: string, format: date-time }
    ProcedureRecordPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/ProcedureRecord' },
          }
        next_cursor: { type: string, nullable: true }
