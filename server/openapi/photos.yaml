openapi: 3.0.3
info: { title: Photos, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /customers/{id}/photos:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: listPhotos
      tags: [photo]
      summary: List a customer's photos, newest first.
      parameters:
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/PhotoKind' }
        - name: date
          in: query
          schema: { $ref: './common.yaml#/components/schemas/DateParameter' }
        - name: body_area
          in: query
          description: Matches regardless of case and spacing.
          schema: { type: string, maxLength: 2000 }
        - $ref: './common.yaml#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoPage' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /customers/{id}/photo-filters:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: getPhotoFilterOptions
      tags: [photo]
      summary: List the dates and body areas that a customer has photos of.
      responses:
        '200':
          description: Dates newest first, and body areas by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoFilterOptions' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /procedure-records/{id}/attachments:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: getProcedureAttachments
      tags: [photo, procedure_record]
      summary: Resolve a procedure record's `attachment_keys`.
      responses:
        '200':
          description: The attachments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProcedureAttachments' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /procedure-records/{id}/attachments/content:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: downloadProcedureAttachment
      tags: [photo]
      summary: Download an image in a procedure record's `attachment_keys`. The audit log records it.
      description: 'Errors: 404 `photo_file_missing`, 422 `unsupported_attachment`.'
      parameters:
        - name: key
          in: query
          required: true
          schema: { type: string, maxLength: 4096 }
      responses:
        '200':
          description: A JPEG or PNG of up to 10 MiB.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /photos:
    post:
      operationId: uploadPhoto
      tags: [photo]
      summary: Store a photo and its thumbnail.
      description: >-
        A retry with the same id, customer and image returns the stored photo. Errors: 403
        `unknown_photographer`, 410 `photo_deleted`, 422 `invalid_image`, 503 `storage_unavailable`.
      x-upload-limit-bytes: 12582912
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              description: The parts must be in the order details, image, thumbnail.
              required: [details, image, thumbnail]
              properties:
                details: { $ref: '#/components/schemas/NewPhoto' }
                image:
                  type: string
                  format: binary
                  description: A JPEG of up to 10 MiB and 4096 px on each edge.
                thumbnail:
                  type: string
                  format: binary
                  description: A JPEG of up to 1 MiB and 800 px on each edge.
      responses:
        '201':
          description: The stored photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /photos/{id}:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    get:
      operationId: getPhoto
      tags: [photo]
      summary: Read a photo's record.
      responses:
        '200':
          description: The photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    put:
      operationId: updatePhoto
      tags: [photo]
      summary: Replace a photo's details.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoDetails' }
      responses:
        '200':
          description: The stored photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    delete:
      operationId: deletePhoto
      tags: [photo]
      summary: Delete a photo's record, its entry in `attachment_keys` and both objects.
      responses:
        '204':
          { description: 'The photo is deleted, now or by an earlier request.' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /photos/{id}/{variant}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
      - name: variant
        in: path
        required: true
        schema: { $ref: '#/components/schemas/PhotoVariant' }
    get:
      operationId: downloadPhoto
      tags: [photo]
      summary: Download a photo or its thumbnail. The audit log records the former.
      responses:
        '200':
          description: The object.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    PhotoKind: { type: string, enum: [procedure, progress] }
    PhotoVariant: { type: string, enum: [image, thumbnail] }
    PhotoDetails:
      type: object
      required: [kind, body_area, note, taken_at]
      properties:
        kind: { $ref: '#/components/schemas/PhotoKind' }
        body_area: { type: string, maxLength: 100 }
        note: { type: string, maxLength: 2000 }
        taken_at:
          type: string
          format: date-time
          description: A future time is stored as the current time.
    NewPhoto:
      allOf:
        - $ref: '#/components/schemas/PhotoDetails'
        - type: object
          required: [id, customer_id, photographer_id]
          properties:
            id: { type: string, format: uuid }
            customer_id: { type: string, format: uuid }
            photographer_id:
              type: string
              format: uuid
              description: A staff member who has had a session on the requesting device.
            procedure_record_id:
              type: string
              format: uuid
              description: Attaches the photo. The photographer needs `write_clinical_records`.
    Photo:
      type: object
      required:
        [
          id,
          customer_id,
          kind,
          body_area,
          note,
          taken_at,
          taken_on,
          object_key,
          thumb_key,
          uploaded_by,
          photographer_name,
          can_delete,
          updated_at,
        ]
      properties:
        id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PhotoKind' }
        body_area: { type: string }
        note: { type: string }
        taken_at: { type: string, format: date-time }
        taken_on:
          type: string
          format: date
          description: The date of `taken_at` in the clinic's time zone.
        object_key: { type: string }
        thumb_key: { type: string }
        uploaded_by:
          type: string
          format: uuid
          description: The photographer.
        photographer_name: { type: string }
        can_delete: { type: boolean }
        updated_at: { type: string, format: date-time }
    PhotoPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
        next_cursor: { type: string, nullable: true }
    PhotoFilterOptions:
      type: object
      required: [photo_count, dates, body_areas]
      properties:
        photo_count: { type: integer }
        dates: { type: array, items: { type: string, format: date } }
        body_areas: { type: array, items: { type: string } }
    ProcedureAttachments:
      type: object
      required: [photos, other_keys]
      properties:
        photos:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
        other_keys:
          description: Keys without a photo record, which the desktop program attached.
          type: array
          items: { type: string }
