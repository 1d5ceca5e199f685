openapi: 3.0.3
info: { title: Customers, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /customers:
    post:
      operationId: createCustomer
      tags: [customer]
      summary: Create a customer with an automatic chart number.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCustomer' }
      responses:
        '201':
          description: The stored customer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Customer' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /customers/{id}:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: getCustomer
      tags: [customer]
      summary: Read a customer.
      responses:
        '200':
          description: The customer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Customer' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    put:
      operationId: updateCustomer
      tags: [customer]
      summary: Replace a customer's details.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CustomerDetails' }
      responses:
        '200':
          description: The stored customer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Customer' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    Sex: { type: string, enum: [female, male, other, unknown] }
    CustomerSummary:
      description: The fields that identify a customer in a list.
      type: object
      required: [id, chart_no, name, birth_date, phone]
      properties:
        id: { type: string, format: uuid }
        chart_no: { type: string }
        name: { type: string }
        birth_date: { type: string, format: date, nullable: true }
        phone: { type: string }
    CustomerDetails:
      type: object
      required: [name, birth_date, sex, phone, memo, alerts]
      properties:
        name: { type: string, pattern: '\S', maxLength: 200 }
        birth_date: { type: string, format: date, nullable: true }
        sex: { $ref: '#/components/schemas/Sex' }
        phone: { type: string, maxLength: 50 }
        memo: { type: string, maxLength: 10000 }
        alerts:
          description: Null means not asked; an empty array means none known.
          type: array
          nullable: true
          maxItems: 50
          items: { type: string, pattern: '\S', maxLength: 200 }
    NewCustomer:
      allOf:
        - $ref: '#/components/schemas/CustomerDetails'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
    Customer:
      description: Has no length limits, because the desktop program is not bound by them.
      type: object
      required:
        [
          id,
          chart_no,
          name,
          birth_date,
          sex,
          phone,
          memo,
          alerts,
          external_id,
          updated_at,
        ]
      properties:
        id: { type: string, format: uuid }
        chart_no: { type: string }
        name: { type: string }
        birth_date: { type: string, format: date, nullable: true }
        sex: { $ref: '#/components/schemas/Sex' }
        phone: { type: string }
        memo: { type: string }
        alerts: { type: array, nullable: true, items: { type: string } }
        external_id: { type: string, nullable: true }
        updated_at: { type: string, format: date-time }
