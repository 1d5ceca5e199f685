openapi: 3.0.3
info: { title: Consent documents, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /consents:
    post:
      operationId: startConsent
      tags: [consent_document]
      summary: Create a draft with a snapshot of the template. The caller is its witness.
      description: A deactivated template gives 409 `template_inactive`, and an unreadable one 409 `template_unreadable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewConsent' }
      responses:
        '201':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentDraft' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /consents/{id}:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: getConsent
      tags: [consent_document]
      summary: Read a signed or voided document. The read is audited.
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentRecord' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /consents/{id}/pdf:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    post:
      operationId: uploadConsentPdf
      tags: [consent_document]
      summary: Store the signed PDF and mark the draft signed.
      description: >-
        Only the device that started the draft may call it. Repeating the same file succeeds; a
        different file gives 409 `already_signed`. 422 codes are `checks_missing`,
        `signature_missing`, `signed_at_out_of_range` and `invalid_pdf`.
      x-upload-limit-bytes: 10485760
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              description: The parts are sent in this order.
              type: object
              required: [signature, pdf]
              properties:
                signature: { $ref: '#/components/schemas/ConsentSignature' }
                pdf: { type: string, format: binary }
      responses:
        '200':
          description: The signed document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentSummary' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    get:
      operationId: downloadConsentPdf
      tags: [consent_document]
      summary: Download the PDF. The export is audited.
      description: An absent file, or one whose SHA-256 has changed, gives 500 `pdf_damaged`.
      responses:
        '200':
          description: The PDF.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /consents/{id}/void:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    post:
      operationId: voidConsent
      tags: [consent_document]
      summary: Void a signed document. Requires `void_consent`.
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
                reason: { type: string, pattern: '\S', maxLength: 1000 }
      responses:
        '200':
          description: The voided document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentSummary' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /customers/{id}/consents:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: listConsentDocuments
      tags: [consent_document]
      summary: List a customer's signed and voided documents, newest first.
      parameters: [{ $ref: './common.yaml#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentPage' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    ConsentGuardian:
      type: object
      required: [name, relationship]
      properties:
        name: { type: string, pattern: '\S', maxLength: 200 }
        relationship: { type: string, pattern: '\S', maxLength: 100 }
    LatinSpellings:
      description: What the PDF prints for a name whose script its fonts lack.
      type: object
      properties:
        customer: { type: string, pattern: '\S', maxLength: 200 }
        guardian: { type: string, pattern: '\S', maxLength: 200 }
        witness: { type: string, pattern: '\S', maxLength: 200 }
        clinic: { type: string, pattern: '\S', maxLength: 200 }
    NewConsent:
      type: object
      required: [id, customer_id, template_id, procedure_name, latin_spellings]
      properties:
        id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        template_id: { type: string, format: uuid }
        procedure_name: { type: string, pattern: '\S', maxLength: 200 }
        guardian: { $ref: '#/components/schemas/ConsentGuardian' }
        latin_spellings: { $ref: '#/components/schemas/LatinSpellings' }
    ConsentSnapshot:
      description: Everything that the signer sees, with placeholders filled. Without `guardian`, the customer signs.
      type: object
      required:
        [
          title,
          blocks,
          required_checks,
          template_version,
          clinic_name,
          timezone,
          customer_name,
          chart_no,
          procedure_name,
          witness_name,
          latin_spellings,
        ]
      properties:
        title: { type: string }
        blocks:
          {
            type: array,
            items:
              {
                $ref: './consent_templates.yaml#/components/schemas/ConsentBlock',
              },
          }
        required_checks: { type: array, items: { type: string } }
        template_version: { type: integer }
        clinic_name: { type: string }
        timezone: { type: string }
        customer_name: { type: string }
        chart_no: { type: string }
        procedure_name: { type: string }
        witness_name: { type: string }
        guardian: { $ref: '#/components/schemas/ConsentGuardian' }
        latin_spellings: { $ref: '#/components/schemas/LatinSpellings' }
    ConsentDraft:
      type: object
      required: [id, customer_id, witness_staff_id, snapshot]
      properties:
        id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        witness_staff_id: { type: string, format: uuid }
        snapshot: { $ref: '#/components/schemas/ConsentSnapshot' }
    SignatureStrokes:
      description: Strokes of [x, y] points on a canvas of 1000 by 800 units, 20,000 points at most.
      type: array
      items:
        type: array
        items:
          { type: array, minItems: 2, maxItems: 2, items: { type: integer } }
    ConsentSignature:
      type: object
      required: [signed_at, checked_items, strokes]
      properties:
        signed_at:
          {
            type: string,
            format: date-time,
            description: The time printed in the PDF.,
          }
        checked_items:
          description: Indexes into the snapshot's `required_checks`.
          type: array
          items: { type: integer }
        strokes: { $ref: '#/components/schemas/SignatureStrokes' }
    ConsentSummary:
      type: object
      required:
        [
          id,
          title,
          procedure_name,
          template_version,
          status,
          signed_at,
          witness_name,
          void_reason,
          voided_at,
          voided_by_name,
          updated_at,
        ]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        procedure_name: { type: string }
        template_version: { type: integer }
        status: { type: string, enum: [signed, voided] }
        signed_at: { type: string, format: date-time, nullable: true }
        witness_name: { type: string }
        void_reason: { type: string, nullable: true }
        voided_at: { type: string, format: date-time, nullable: true }
        voided_by_name: { type: string, nullable: true }
        updated_at: { type: string, format: date-time }
    ConsentRecord:
      description: A document that the desktop program wrote has no `snapshot` or `signature`.
      type: object
      required: [summary]
      properties:
        summary: { $ref: '#/components/schemas/ConsentSummary' }
        snapshot: { $ref: '#/components/schemas/ConsentSnapshot' }
        signature: { $ref: '#/components/schemas/ConsentSignature' }
    ConsentPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/ConsentSummary' },
          }
        next_cursor: { type: string, nullable: true }
