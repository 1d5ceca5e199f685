openapi: 3.0.3
info: { title: Customers, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /customers:
    get:
      operationId: searchCustomers
      tags: [customer]
      summary: Search by name, phone digits or chart number. A blank `q` lists customers by name.
      parameters:
        - {
            name: q,
            in: query,
            allowEmptyValue: true,
            schema: { type: string, maxLength: 100 },
          }
      responses:
        '200':
          description: Up to 50 matches, exact ones first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CustomerSearchResult' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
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
  /customer-summaries:
    get:
      operationId: listCustomerSummaries
      tags: [customer]
      summary: Read several customers by ID. Unknown IDs are omitted.
      parameters:
        - name: ids
          in: query
          required: true
          description: Up to 50 UUIDs, separated by commas.
          schema:
            {
              type: string,
              pattern: '^[0-9a-f-]{36}(,[0-9a-f-]{36})*$',
              maxLength: 1849,
            }
      responses:
        '200':
          description: The customers, in the order of `ids`.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/CustomerSummary' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /customer-duplicates:
    post:
      operationId: findDuplicateCustomers
      tags: [customer_duplicate]
      summary: List the other customers who have this name and also this birth date or phone. Changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCustomer' }
      responses:
        '200':
          description: Up to 10 likely duplicates.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/Customer' },
                }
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
    CustomerSearchResult:
      type: object
      required: [customers, has_more]
      properties:
        customers:
          {
            type: array,
            items: { $ref: '#/components/schemas/CustomerSummary' },
          }
        has_more:
          {
            type: boolean,
            description: More customers match; a longer `q` narrows them.,
          }
    CustomerDetails:
      type: object
      required: [name, birth_date, sex, phone, memo, alerts]
      properties:
        name: { type: string, pattern: '\S', maxLength: 200 }
        birth_date:
          {
            type: string,
            format: date,
            nullable: true,
            description: A future date gives 422.,
          }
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
