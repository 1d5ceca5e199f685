openapi: 3.0.3
info: { title: Chart notes, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /customers/{id}/notes:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: listChartNotes
      tags: [chart_note]
      summary: List a customer's notes, newest first.
      parameters: [{ $ref: './common.yaml#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page of notes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChartNotePage' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    post:
      operationId: createChartNote
      tags: [chart_note]
      summary: Add a note or an addendum.
      description: >-
        Requires `write_clinical_records`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewChartNote' }
      responses:
        '201':
          description: The stored note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChartNote' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /notes/{id}:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: getChartNote
      tags: [chart_note]
      summary: Read a note.
      responses:
        '200':
          description: The note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChartNote' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    put:
      operationId: updateChartNote
      tags: [chart_note]
      summary: Replace a note's body, keeping the previous one as a version.
      description: >-
        Anyone but the author gets 403 `not_note_author`. From `editable_until` on, the author gets
        409 `note_edit_period_ended`.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChartNoteDetails' }
      responses:
        '200':
          description: The stored note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChartNote' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /notes/{id}/versions:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: listChartNoteVersions
      tags: [chart_note]
      summary: List a note's earlier versions, newest first.
      parameters: [{ $ref: './common.yaml#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page of versions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChartNoteVersionPage' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    ChartNoteDetails:
      type: object
      required: [body]
      properties:
        body: { type: string, pattern: '\S', maxLength: 20000 }
    NewChartNote:
      type: object
      required: [id, body, addendum_to_id]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, pattern: '\S', maxLength: 20000 }
        addendum_to_id: { type: string, format: uuid, nullable: true }
    ChartNoteReference:
      type: object
      required: [id, author_name, created_at]
      properties:
        id: { type: string, format: uuid }
        author_name: { type: string }
        created_at: { type: string, format: date-time }
    ChartNote:
      type: object
      required:
        [
          id,
          author_id,
          author_name,
          body,
          addendum_to,
          addendum_count,
          created_at,
          edited_at,
          editable_until,
          updated_at,
        ]
      properties:
        id: { type: string, format: uuid }
        author_id: { type: string, format: uuid }
        author_name: { type: string }
        body: { type: string }
        addendum_to:
          {
            nullable: true,
            allOf: [{ $ref: '#/components/schemas/ChartNoteReference' }],
          }
        addendum_count: { type: integer }
        created_at: { type: string, format: date-time }
        edited_at: { type: string, format: date-time, nullable: true }
        editable_until:
          {
            type: string,
            format: date-time,
            description: Exclusive. Applies to the author only.,
          }
        updated_at: { type: string, format: date-time }
    ChartNotePage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/ChartNote' } }
        next_cursor: { type: string, nullable: true }
    ChartNoteVersion:
      type: object
      required: [id, body, written_at]
      properties:
        id: { type: integer, format: int64 }
        body: { type: string }
        written_at: { type: string, format: date-time }
    ChartNoteVersionPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/ChartNoteVersion' },
          }
        next_cursor: { type: string, nullable: true }
