openapi: 3.0.3
info:
  title: Dayward API
  version: 0.1.0
  description: >-
    Joined from server/openapi/*.yaml by `npm run generate`; edit those files.
    An operation requires the bearer token, X-Device-Code and an active membership, unless it has
    `security: []` (public) or `x-membership-optional: true`. A JSON body may be 1 MiB; an operation
    with `x-upload-limit-bytes` streams its body up to that size.
paths: {}
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
    deviceCode: { type: apiKey, in: header, name: X-Device-Code }
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    IfUnmodifiedSince:
      name: If-Unmodified-Since
      in: header
      required: true
      description: The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428.
      schema: { type: string, format: date-time }
    Cursor:
      name: cursor
      in: query
      description: The previous page's `next_cursor`. Absent for the first page.
      schema: { type: string, maxLength: 200 }
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    DateParameter:
      description: A date in the clinic's time zone, for query and path parameters.
      type: string
      format: date
      x-go-type: openapi_types.Date
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: Stable and machine-readable. Each operation describes its own codes.
        message: { type: string }
        field_errors:
          type: object
          description: Maps a field's dotted path to the rule that it failed.
          additionalProperties: { type: string }
        revoked_scope: { type: string, enum: [device, membership] }
        conflicts:
          type: array
          items: { $ref: './schedule.yaml#/components/schemas/ScheduleEvent' }
