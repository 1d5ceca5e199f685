openapi: 3.0.3
info: { title: Consent templates, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /consent-templates:
    get:
      operationId: listConsentTemplates
      tags: [consent_template]
      summary: List the clinic's templates by title, active ones first.
      responses:
        '200':
          description: The templates.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/ConsentTemplate' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    post:
      operationId: createConsentTemplate
      tags: [consent_template]
      summary: Create a template. Requires `administer`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewConsentTemplate' }
      responses:
        '201':
          description: The stored template.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentTemplate' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /consent-templates/{id}:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: getConsentTemplate
      tags: [consent_template]
      summary: Read a template.
      responses:
        '200':
          description: The template.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentTemplate' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    put:
      operationId: updateConsentTemplate
      tags: [consent_template]
      summary: Replace a template's content, which increments its version. Requires `administer`.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConsentTemplateDetails' }
      responses:
        '200':
          description: The stored template.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentTemplate' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /consent-templates/{id}/active:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    put:
      operationId: setConsentTemplateActive
      tags: [consent_template]
      summary: Activate or deactivate a template, keeping its version. Requires `administer`.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [active]
              properties:
                active: { type: boolean }
      responses:
        '200':
          description: The stored template.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentTemplate' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    ConsentBlockKind: { type: string, enum: [heading, paragraph, list_item] }
    ConsentSpan:
      description: A part of a block's text that has one format.
      type: object
      required: [text, bold, underline, strikethrough]
      properties:
        text: { type: string }
        bold: { type: boolean }
        underline: { type: boolean }
        strikethrough: { type: boolean }
    ConsentBlock:
      type: object
      required: [kind, text, bold]
      properties:
        kind: { $ref: '#/components/schemas/ConsentBlockKind' }
        text:
          { type: string, description: Plain text that may hold line feeds. }
        bold: { type: boolean, description: Applies to all of the text. }
        spans:
          description: All of `text` in order. Absent if `bold` is the block's only format.
          type: array
          x-go-type-skip-optional-pointer: true
          items: { $ref: '#/components/schemas/ConsentSpan' }
    ConsentTemplateDetails:
      description: Any text may hold the placeholders `[Customer name]` and `[Procedure]`.
      type: object
      required: [title, blocks, required_checks]
      properties:
        title: { type: string, pattern: '\S', maxLength: 200 }
        blocks:
          type: array
          minItems: 1
          maxItems: 300
          items:
            type: object
            x-go-type: ConsentBlock
            required: [kind, text, bold]
            properties:
              kind: { $ref: '#/components/schemas/ConsentBlockKind' }
              text: { type: string, pattern: '\S', maxLength: 10000 }
              bold: { type: boolean }
              spans:
                description: Their texts must concatenate to `text`.
                type: array
                maxItems: 10000
                items:
                  type: object
                  required: [text, bold, underline, strikethrough]
                  properties:
                    text: { type: string, maxLength: 10000 }
                    bold: { type: boolean }
                    underline: { type: boolean }
                    strikethrough: { type: boolean }
        required_checks:
          type: array
          maxItems: 30
          items: { type: string, pattern: '\S', maxLength: 1000 }
    NewConsentTemplate:
      allOf:
        - $ref: '#/components/schemas/ConsentTemplateDetails'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
    ConsentTemplate:
      description: '`blocks` is the parsed form of the `body_html` column.'
      type: object
      required:
        [id, title, blocks, required_checks, version, active, updated_at]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        blocks:
          { type: array, items: { $ref: '#/components/schemas/ConsentBlock' } }
        unreadable:
          description: True if the HTML is nested too deeply to tell which text is struck through. `blocks` is then empty.
          type: boolean
          x-go-type-skip-optional-pointer: true
        required_checks: { type: array, items: { type: string } }
        version: { type: integer }
        active: { type: boolean }
        updated_at: { type: string, format: date-time }
