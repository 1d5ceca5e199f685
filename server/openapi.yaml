openapi: 3.0.3
info:
  title: Dayward API
  version: 0.1.0
  description: 'Joined from server/openapi/*.yaml by `npm run generate`; edit those files. An operation requires the bearer token, X-Device-Code and an active membership, unless it has `security: []` (public) or `x-membership-optional: true`. A JSON body may be 1 MiB; an operation with `x-upload-limit-bytes` streams its body up to that size.'
tags:
  - name: appointment
    x-displayName: appointment
  - name: customer
    x-displayName: customer
  - name: visit
    x-displayName: visit
  - name: schedule_event
    x-displayName: schedule_event
  - name: audit_entry
    x-displayName: audit_entry
  - name: opening_hours
    x-displayName: opening_hours
  - name: clinic
    x-displayName: clinic
  - name: room
    x-displayName: room
  - name: procedure_record
    x-displayName: procedure_record
  - name: consent_document
    x-displayName: consent_document
  - name: chart_opening
    x-displayName: chart_opening
  - name: membership
    x-displayName: membership
  - name: procedure_type
    x-displayName: procedure_type
  - name: consent_template
    x-displayName: consent_template
  - name: customer_duplicate
    x-displayName: customer_duplicate
  - name: device
    x-displayName: device
  - name: access_request
    x-displayName: access_request
  - name: chart_note
    x-displayName: chart_note
  - name: photo
    x-displayName: photo
  - name: session
    x-displayName: session
  - name: registration
    x-displayName: registration
  - name: stream
    x-displayName: stream
paths:
  /appointments:
    servers: []
    get:
      operationId: listAppointments
      tags:
        - appointment
        - customer
        - visit
      summary: List the appointments that start on a date, cancelled ones included.
      parameters:
        - name: date
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/DateParameter'
      responses:
        '200':
          description: The appointments, by start time.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Appointment'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    post:
      operationId: createAppointment
      tags:
        - appointment
      summary: Book an appointment.
      description: '422 `conflict` lists the overlapping director absences and clinic events, unless `override_conflict` is true. Other 422 codes: `date_in_past`, `date_too_distant`, `staff_inactive`.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAppointment'
      responses:
        '201':
          description: The stored appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedAppointment'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /appointments/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getAppointment
      tags:
        - appointment
        - customer
        - visit
      summary: Read an appointment.
      responses:
        '200':
          description: The appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    put:
      operationId: updateAppointment
      tags:
        - appointment
      summary: Change a booked appointment that has not started.
      description: Fails as createAppointment does, and with 409 `appointment_not_editable` after `editable_until`. A stored override applies until the start time or duration changes.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppointmentDetails'
      responses:
        '200':
          description: The stored appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedAppointment'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /appointments/{id}/cancel:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: cancelAppointment
      tags:
        - appointment
      summary: Cancel a booked appointment, even after its start time.
      description: Any other status gives 409 `appointment_not_booked`.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reason
              properties:
                reason:
                  description: At least 2 characters after trimming.
                  type: string
                  pattern: \S[\s\S]*\S
                  maxLength: 1000
      responses:
        '200':
          description: The cancelled appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customers/{id}/appointments:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listCustomerAppointments
      tags:
        - appointment
        - visit
      summary: List a customer's appointments, latest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of appointments.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - next_cursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Appointment'
                  next_cursor:
                    type: string
                    nullable: true
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /schedule-events/{id}/appointments:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listAffectedAppointments
      tags:
        - appointment
        - schedule_event
      summary: List the first 500 booked appointments that overlap an event and have not ended.
      description: A personal event affects only its owner's appointments.
      responses:
        '200':
          description: The appointments, by start time.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Appointment'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /audit-log:
    servers: []
    get:
      operationId: listAuditEntries
      tags:
        - audit_entry
      summary: List the clinic's audit log, newest first. Administrators only.
      parameters:
        - name: customer_id
          in: query
          schema:
            type: string
            format: uuid
        - name: staff_id
          in: query
          schema:
            type: string
            format: uuid
        - name: date
          in: query
          schema:
            $ref: '#/components/schemas/DateParameter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuditPage'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /availability:
    servers: []
    get:
      operationId: checkAvailability
      tags:
        - appointment
        - schedule_event
        - opening_hours
      summary: List what an appointment at this time would overlap.
      parameters:
        - name: start_at
          in: query
          required: true
          schema:
            type: string
            format: date-time
        - $ref: '#/components/parameters/DurationMin'
        - name: staff_id
          in: query
          schema:
            type: string
            format: uuid
        - name: customer_id
          in: query
          schema:
            type: string
            format: uuid
        - $ref: '#/components/parameters/ExcludedAppointmentID'
      responses:
        '200':
          description: The conflicts and warnings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Availability'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /available-slots:
    servers: []
    get:
      operationId: listAvailableSlots
      tags:
        - appointment
        - schedule_event
        - opening_hours
      summary: List a staff member's next 4 free start times, within 60 days of `from`.
      description: With `customer_id`, that customer is free too.
      parameters:
        - name: from
          in: query
          required: true
          schema:
            type: string
            format: date-time
        - $ref: '#/components/parameters/DurationMin'
        - name: staff_id
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - name: customer_id
          in: query
          schema:
            type: string
            format: uuid
        - $ref: '#/components/parameters/ExcludedAppointmentID'
      responses:
        '200':
          description: The start times, in order.
          content:
            application/json:
              schema:
                type: array
                items:
                  type: string
                  format: date-time
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /free-intervals:
    servers: []
    get:
      operationId: listFreeIntervals
      tags:
        - appointment
        - schedule_event
        - opening_hours
      summary: List a date's remaining opening hours in which an active staff member has no appointment or event.
      description: A clinic without any opening hours counts as open from 09:00 to 18:00 every day.
      parameters:
        - name: date
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/DateParameter'
        - name: staff_id
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: The intervals of at least 10 minutes, by start time.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FreeInterval'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /calendar-days:
    servers: []
    get:
      operationId: listCalendarDays
      tags:
        - appointment
        - schedule_event
        - clinic
      summary: Summarize each day of a month.
      parameters:
        - name: month
          in: query
          required: true
          description: Any date in the month.
          schema:
            $ref: '#/components/schemas/DateParameter'
        - name: staff_id
          in: query
          description: Counts only this staff member's appointments.
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: Every day of the month, in order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CalendarDay'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customers/{id}/chart:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getChartSummary
      tags:
        - visit
        - room
        - appointment
        - procedure_record
        - consent_document
      summary: Read a chart's current visit and latest records.
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartSummary'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customers/{id}/chart-openings:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: recordChartOpening
      tags:
        - chart_opening
      summary: Add an opening of the chart to the audit log.
      description: The app reports each opening, because a cached chart opens without a request and a live refetch is not an opening. A retry with the same `opened_at` adds nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChartOpening'
      responses:
        '204':
          description: The opening is in the audit log.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customers/{id}/visits:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listCustomerVisits
      tags:
        - visit
      summary: List a customer's checked-in visits on one date.
      parameters:
        - name: date
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/DateParameter'
      responses:
        '200':
          description: The visits, by check-in time.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ChartVisit'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /staff:
    servers: []
    get:
      operationId: listStaff
      tags:
        - membership
        - clinic
      summary: List the clinic's active staff, clinicians first.
      responses:
        '200':
          description: The staff members.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/StaffMember'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /rooms:
    servers: []
    get:
      operationId: listRooms
      tags:
        - room
      summary: List the clinic's rooms in display order, archived ones included.
      responses:
        '200':
          description: The rooms.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Room'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    post:
      operationId: createRoom
      tags:
        - room
      summary: Add a room after the others. Administrators only.
      description: 409 `name_taken` if another has this name.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - id
                - name
                - kind
              properties:
                id:
                  type: string
                  format: uuid
                name:
                  type: string
                  pattern: \S
                  maxLength: 100
                kind:
                  $ref: '#/components/schemas/RoomKind'
      responses:
        '201':
          description: The stored room.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /procedure-types:
    servers: []
    get:
      operationId: listProcedureTypes
      tags:
        - procedure_type
      summary: List the clinic's procedure types by name.
      responses:
        '200':
          description: The procedure types.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ProcedureType'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    post:
      operationId: createProcedureType
      tags:
        - procedure_type
      summary: Add a procedure type. Administrators only.
      description: 409 `name_taken` if another has this name.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - id
                - name
                - default_duration_min
              properties:
                id:
                  type: string
                  format: uuid
                name:
                  type: string
                  pattern: \S
                  maxLength: 100
                default_duration_min:
                  type: integer
                  minimum: 10
                  maximum: 480
      responses:
        '201':
          description: The stored procedure type.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProcedureType'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /opening-hours:
    servers: []
    get:
      operationId: listOpeningHours
      tags:
        - opening_hours
      summary: List the week's open intervals in order. A weekday without one is closed.
      responses:
        '200':
          description: The intervals.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/OpeningInterval'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    put:
      operationId: setOpeningHours
      tags:
        - opening_hours
      summary: Replace the week's open intervals. Administrators only.
      description: 409 `stale` if the stored week is neither `previous_intervals` nor `intervals`. 422 `invalid_interval` or `overlapping_intervals`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - intervals
                - previous_intervals
              properties:
                intervals:
                  type: array
                  maxItems: 70
                  items:
                    $ref: '#/components/schemas/OpeningInterval'
                previous_intervals:
                  type: array
                  maxItems: 70
                  items:
                    $ref: '#/components/schemas/OpeningInterval'
      responses:
        '204':
          description: The intervals are stored.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /consent-templates:
    servers: []
    get:
      operationId: listConsentTemplates
      tags:
        - consent_template
      summary: List the clinic's templates by title, active ones first.
      responses:
        '200':
          description: The templates.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ConsentTemplate'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    post:
      operationId: createConsentTemplate
      tags:
        - consent_template
      summary: Create a template. Requires `administer`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewConsentTemplate'
      responses:
        '201':
          description: The stored template.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsentTemplate'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /consent-templates/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getConsentTemplate
      tags:
        - consent_template
      summary: Read a template.
      responses:
        '200':
          description: The template.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsentTemplate'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    put:
      operationId: updateConsentTemplate
      tags:
        - consent_template
      summary: Replace a template's content, which increments its version. Requires `administer`.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsentTemplateDetails'
      responses:
        '200':
          description: The stored template.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsentTemplate'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /consent-templates/{id}/active:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: setConsentTemplateActive
      tags:
        - consent_template
      summary: Activate or deactivate a template, keeping its version. Requires `administer`.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - active
              properties:
                active:
                  type: boolean
      responses:
        '200':
          description: The stored template.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsentTemplate'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /consents:
    servers: []
    post:
      operationId: startConsent
      tags:
        - consent_document
      summary: Create a draft with a snapshot of the template. The caller is its witness.
      description: A deactivated template gives 409 `template_inactive`, and an unreadable one 409 `template_unreadable`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewConsent'
      responses:
        '201':
          description: The draft.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsentDraft'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /consents/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getConsent
      tags:
        - consent_document
      summary: Read a signed or voided document. The read is audited.
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsentRecord'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /consents/{id}/pdf:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: uploadConsentPdf
      tags:
        - consent_document
      summary: Store the signed PDF and mark the draft signed.
      description: Only the device that started the draft may call it. Repeating the same file succeeds; a different file gives 409 `already_signed`. 422 codes are `checks_missing`, `signature_missing`, `signed_at_out_of_range` and `invalid_pdf`.
      x-upload-limit-bytes: 10485760
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              description: The parts are sent in this order.
              type: object
              required:
                - signature
                - pdf
              properties:
                signature:
                  $ref: '#/components/schemas/ConsentSignature'
                pdf:
                  type: string
                  format: binary
      responses:
        '200':
          description: The signed document.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsentSummary'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    get:
      operationId: downloadConsentPdf
      tags:
        - consent_document
      summary: Download the PDF. The export is audited.
      description: An absent file, or one whose SHA-256 has changed, gives 500 `pdf_damaged`.
      responses:
        '200':
          description: The PDF.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /consents/{id}/void:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: voidConsent
      tags:
        - consent_document
      summary: Void a signed document. Requires `void_consent`.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reason
              properties:
                reason:
                  type: string
                  pattern: \S
                  maxLength: 1000
      responses:
        '200':
          description: The voided document.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsentSummary'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customers/{id}/consents:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listConsentDocuments
      tags:
        - consent_document
      summary: List a customer's signed and voided documents, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsentPage'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customers:
    servers: []
    get:
      operationId: searchCustomers
      tags:
        - customer
      summary: Search by name, phone digits or chart number. A blank `q` lists customers by name.
      parameters:
        - name: q
          in: query
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 100
      responses:
        '200':
          description: Up to 50 matches, exact ones first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerSearchResult'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    post:
      operationId: createCustomer
      tags:
        - customer
      summary: Create a customer with an automatic chart number.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCustomer'
      responses:
        '201':
          description: The stored customer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Customer'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customers/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getCustomer
      tags:
        - customer
      summary: Read a customer.
      responses:
        '200':
          description: The customer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Customer'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    put:
      operationId: updateCustomer
      tags:
        - customer
      summary: Replace a customer's details.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerDetails'
      responses:
        '200':
          description: The stored customer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Customer'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customer-summaries:
    servers: []
    get:
      operationId: listCustomerSummaries
      tags:
        - customer
      summary: Read several customers by ID. Unknown IDs are omitted.
      parameters:
        - name: ids
          in: query
          required: true
          description: Up to 50 UUIDs, separated by commas.
          schema:
            type: string
            pattern: ^[0-9a-f-]{36}(,[0-9a-f-]{36})*$
            maxLength: 1849
      responses:
        '200':
          description: The customers, in the order of `ids`.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CustomerSummary'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customer-duplicates:
    servers: []
    post:
      operationId: findDuplicateCustomers
      tags:
        - customer_duplicate
      summary: List the other customers who have this name and also this birth date or phone. Changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCustomer'
      responses:
        '200':
          description: Up to 10 likely duplicates.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Customer'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /devices:
    servers: []
    get:
      operationId: listDevices
      tags:
        - device
      summary: List the clinic's devices, pending ones first. Administrators only.
      responses:
        '200':
          description: The devices.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Device'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /devices/{id}/label:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: renameDevice
      tags:
        - device
      summary: Rename a device. Administrators only.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - label
              properties:
                label:
                  type: string
                  pattern: \S
                  maxLength: 100
      responses:
        '200':
          description: The stored device.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /devices/{id}/status:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: setDeviceStatus
      tags:
        - device
      summary: Approve or reject a pending device, or revoke an approved one. Administrators only.
      description: 409 `already_decided` for any other transition; 409 `current_device` for the caller's own device.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - status
              properties:
                status:
                  type: string
                  enum:
                    - approved
                    - rejected
                    - revoked
      responses:
        '204':
          description: The status is stored.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /access-requests:
    servers: []
    get:
      operationId: listAccessRequests
      tags:
        - access_request
        - membership
      summary: List the pending access requests, oldest first. Administrators only.
      responses:
        '200':
          description: The requests.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AccessRequest'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    post:
      operationId: createAccessRequest
      tags:
        - access_request
      summary: Ask for a membership, and mail the administrators.
      description: 409 `already_member` with an active membership; 409 `already_exists` while another request is pending.
      x-membership-optional: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - id
                - role
                - note
              properties:
                id:
                  type: string
                  format: uuid
                role:
                  $ref: '#/components/schemas/Role'
                note:
                  type: string
                  maxLength: 1000
      responses:
        '201':
          description: The stored request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessRequest'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /access-requests/current:
    servers: []
    get:
      operationId: getCurrentAccessRequest
      tags:
        - access_request
      summary: Read the caller's latest request.
      x-membership-optional: true
      responses:
        '200':
          description: Null without a request, or if the membership that it granted was revoked.
          content:
            application/json:
              schema:
                type: object
                required:
                  - access_request
                properties:
                  access_request:
                    nullable: true
                    allOf:
                      - $ref: '#/components/schemas/AccessRequest'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /access-requests/{id}/approval:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: approveAccessRequest
      tags:
        - access_request
        - membership
      summary: Grant a membership with a role, and mail the requester. Administrators only.
      description: 409 `already_decided` unless the request is pending.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - role
              properties:
                role:
                  $ref: '#/components/schemas/Role'
      responses:
        '204':
          description: The membership is active.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /access-requests/{id}/rejection:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: rejectAccessRequest
      tags:
        - access_request
      summary: Reject a request, and mail the requester. Administrators only.
      description: 409 `already_decided` unless the request is pending.
      responses:
        '204':
          description: The request is rejected.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /memberships:
    servers: []
    get:
      operationId: listMemberships
      tags:
        - membership
        - clinic
      summary: List active, then revoked memberships by name. Administrators only.
      responses:
        '200':
          description: The memberships.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Membership'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /memberships/{id}/role:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: setMembershipRole
      tags:
        - membership
      summary: Change an active member's role. Administrators only.
      description: 409 `last_administrator` if no administrator would remain.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - role
              properties:
                role:
                  $ref: '#/components/schemas/Role'
      responses:
        '204':
          description: The role is stored.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /memberships/{id}/revocation:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: revokeMembership
      tags:
        - membership
        - clinic
      summary: Revoke a membership and end its sessions. Administrators only.
      description: A revoked director is no longer the director. 409 `last_administrator` if no administrator would remain.
      responses:
        '204':
          description: The membership is revoked.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /memberships/{id}/pin-reset:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: resetMembershipPin
      tags:
        - membership
      summary: Delete a member's PIN and end their sessions in the clinic. Administrators only.
      responses:
        '204':
          description: The next sign-in sets a new PIN.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /director:
    servers: []
    put:
      operationId: setDirector
      tags:
        - clinic
      summary: Make an active member the clinic's director. Administrators only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - staff_id
              properties:
                staff_id:
                  type: string
                  format: uuid
      responses:
        '204':
          description: The director is stored.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customers/{id}/notes:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listChartNotes
      tags:
        - chart_note
      summary: List a customer's notes, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of notes.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartNotePage'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    post:
      operationId: createChartNote
      tags:
        - chart_note
      summary: Add a note or an addendum.
      description: Requires `write_clinical_records`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewChartNote'
      responses:
        '201':
          description: The stored note.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartNote'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /notes/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getChartNote
      tags:
        - chart_note
      summary: Read a note.
      responses:
        '200':
          description: The note.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartNote'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    put:
      operationId: updateChartNote
      tags:
        - chart_note
      summary: Replace a note's body, keeping the previous one as a version.
      description: Anyone but the author gets 403 `not_note_author`. From `editable_until` on, the author gets 409 `note_edit_period_ended`.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChartNoteDetails'
      responses:
        '200':
          description: The stored note.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartNote'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /notes/{id}/versions:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listChartNoteVersions
      tags:
        - chart_note
      summary: List a note's earlier versions, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of versions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartNoteVersionPage'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customers/{id}/photos:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listPhotos
      tags:
        - photo
      summary: List a customer's photos, newest first.
      parameters:
        - name: kind
          in: query
          schema:
            $ref: '#/components/schemas/PhotoKind'
        - name: date
          in: query
          schema:
            $ref: '#/components/schemas/DateParameter'
        - name: body_area
          in: query
          description: Matches regardless of case and spacing.
          schema:
            type: string
            maxLength: 2000
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoPage'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customers/{id}/photo-filters:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getPhotoFilterOptions
      tags:
        - photo
      summary: List the dates and body areas that a customer has photos of.
      responses:
        '200':
          description: Dates newest first, and body areas by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoFilterOptions'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /procedure-records/{id}/attachments:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getProcedureAttachments
      tags:
        - photo
        - procedure_record
      summary: Resolve a procedure record's `attachment_keys`.
      responses:
        '200':
          description: The attachments.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProcedureAttachments'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /procedure-records/{id}/attachments/content:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: downloadProcedureAttachment
      tags:
        - photo
      summary: Download an image in a procedure record's `attachment_keys`. The audit log records it.
      description: 'Errors: 404 `photo_file_missing`, 422 `unsupported_attachment`.'
      parameters:
        - name: key
          in: query
          required: true
          schema:
            type: string
            maxLength: 4096
      responses:
        '200':
          description: A JPEG or PNG of up to 10 MiB.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /photos:
    servers: []
    post:
      operationId: uploadPhoto
      tags:
        - photo
      summary: Store a photo and its thumbnail.
      description: 'A retry with the same id, customer and image returns the stored photo. Errors: 403 `unknown_photographer`, 410 `photo_deleted`, 422 `invalid_image`, 503 `storage_unavailable`.'
      x-upload-limit-bytes: 12582912
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              description: The parts must be in the order details, image, thumbnail.
              required:
                - details
                - image
                - thumbnail
              properties:
                details:
                  $ref: '#/components/schemas/NewPhoto'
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
              schema:
                $ref: '#/components/schemas/Photo'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /photos/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getPhoto
      tags:
        - photo
      summary: Read a photo's record.
      responses:
        '200':
          description: The photo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    put:
      operationId: updatePhoto
      tags:
        - photo
      summary: Replace a photo's details.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoDetails'
      responses:
        '200':
          description: The stored photo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    delete:
      operationId: deletePhoto
      tags:
        - photo
      summary: Delete a photo's record, its entry in `attachment_keys` and both objects.
      responses:
        '204':
          description: The photo is deleted, now or by an earlier request.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /photos/{id}/{variant}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
      - name: variant
        in: path
        required: true
        schema:
          $ref: '#/components/schemas/PhotoVariant'
    get:
      operationId: downloadPhoto
      tags:
        - photo
      summary: Download a photo or its thumbnail. The audit log records the former.
      responses:
        '200':
          description: The object.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /auth/pin:
    servers: []
    put:
      operationId: setPin
      tags:
        - session
      summary: Set the signed-in staff member's PIN.
      description: Replacing a PIN requires `password` (403 `wrong_password`, 429 `rate_limited`, 502 `groupware_unavailable`), and ends the staff member's other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - pin
              properties:
                pin:
                  $ref: '#/components/schemas/Pin'
                password:
                  type: string
                  minLength: 1
                  maxLength: 1000
      responses:
        '204':
          description: The PIN is set.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /auth/pin/verify:
    servers: []
    post:
      operationId: verifyPin
      tags:
        - session
      summary: Check the signed-in staff member's PIN.
      description: The fifth wrong PIN in a row ends the session.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - pin
              properties:
                pin:
                  $ref: '#/components/schemas/Pin'
                keep_session:
                  type: boolean
                  description: For signing mode. The session stays, but accepts no PIN until `verifyPassword` succeeds.
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema:
                type: object
                required:
                  - is_correct
                  - remaining_attempt_count
                properties:
                  is_correct:
                    type: boolean
                  remaining_attempt_count:
                    type: integer
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /auth/password/verify:
    servers: []
    post:
      operationId: verifyPassword
      tags:
        - session
      summary: Check the signed-in staff member's password, and restore the session's PIN attempts.
      description: 403 `wrong_password`, 429 `rate_limited`, 502 `groupware_unavailable`.
      x-membership-optional: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - password
              properties:
                password:
                  type: string
                  minLength: 1
                  maxLength: 1000
      responses:
        '204':
          description: The password is correct.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /customers/{id}/procedures:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listProcedureRecords
      tags:
        - procedure_record
      summary: List a customer's procedure records, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of records.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProcedureRecordPage'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    post:
      operationId: createProcedureRecord
      tags:
        - procedure_record
      summary: Record a procedure and its materials.
      description: Requires `write_clinical_records`. A future `performed_at` gives 422 `performed_in_future`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewProcedureRecord'
      responses:
        '201':
          description: The stored record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProcedureRecord'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /procedures/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getProcedureRecord
      tags:
        - procedure_record
      summary: Read a procedure record.
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProcedureRecord'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    put:
      operationId: updateProcedureRecord
      tags:
        - procedure_record
      summary: Replace a procedure record's details and materials.
      description: Requires `write_clinical_records`. A future `performed_at` gives 422 `performed_in_future`.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProcedureRecordDetails'
      responses:
        '200':
          description: The stored record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProcedureRecord'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /schedule-events:
    servers: []
    get:
      operationId: listScheduleEvents
      tags:
        - schedule_event
        - membership
      summary: List the events that overlap an inclusive range of dates.
      description: A personal event is listed only while its owner's membership is active.
      parameters:
        - name: from
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/DateParameter'
        - name: to
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/DateParameter'
      responses:
        '200':
          description: The events, by start time.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ScheduleEvent'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    post:
      operationId: createScheduleEvent
      tags:
        - schedule_event
      summary: Create an event.
      description: A personal event belongs to the caller and an absence to the director. A clinic event requires `edit_clinic_events`, and an absence `edit_director_absences`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewScheduleEvent'
      responses:
        '201':
          description: The stored event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleEvent'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /schedule-events/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getScheduleEvent
      tags:
        - schedule_event
      summary: Read an event.
      responses:
        '200':
          description: The stored event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleEvent'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    put:
      operationId: updateScheduleEvent
      tags:
        - schedule_event
      summary: Replace an event. Only its owner may change a personal event.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScheduleEventDetails'
      responses:
        '200':
          description: The stored event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleEvent'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    delete:
      operationId: deleteScheduleEvent
      tags:
        - schedule_event
      summary: Delete an event.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      responses:
        '204':
          description: The event is deleted.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /devices/requests:
    servers: []
    post:
      operationId: requestDeviceRegistration
      tags:
        - registration
      summary: Ask a clinic to approve this device.
      description: 409 `device_code_taken` if the code is registered with another secret. 422 `clinic_code_required` or `clinic_code_unknown` if the clinic cannot be determined. 429 `rate_limited` after 60 requests from one address in 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - device_code
                - device_secret
                - label
              properties:
                device_code:
                  $ref: '#/components/schemas/DeviceCode'
                device_secret:
                  $ref: '#/components/schemas/DeviceSecret'
                label:
                  type: string
                  pattern: \S
                  maxLength: 100
                clinic_code:
                  type: string
                  maxLength: 40
      responses:
        '200':
          description: The registration.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceRegistration'
        default:
          $ref: '#/components/responses/Failure'
  /devices/{code}:
    servers: []
    get:
      operationId: getDeviceRegistration
      tags:
        - registration
      summary: Read a device's status. An unregistered code gives 404.
      security: []
      parameters:
        - name: code
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/DeviceCode'
      responses:
        '200':
          description: The registration.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceRegistration'
        default:
          $ref: '#/components/responses/Failure'
  /auth/login:
    servers: []
    post:
      operationId: signIn
      tags:
        - session
      summary: Start a session with a groupware staff ID and password.
      description: 401 `invalid_credentials`, 403 `device_not_approved` or `revoked`, 502 `groupware_unavailable`. 429 `rate_limited` after 10 failures for one staff ID, or 50 in all, on one device in 5 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - groupware_staff_id
                - password
                - device_code
                - device_secret
              properties:
                groupware_staff_id:
                  type: string
                  pattern: \S
                  maxLength: 200
                password:
                  type: string
                  minLength: 1
                  maxLength: 1000
                device_code:
                  $ref: '#/components/schemas/DeviceCode'
                device_secret:
                  $ref: '#/components/schemas/DeviceSecret'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
        default:
          $ref: '#/components/responses/Failure'
  /auth/refresh:
    servers: []
    post:
      operationId: refreshSession
      tags:
        - session
      summary: Issue a new access token.
      description: The refresh token does not rotate, so the call can be repeated after a lost response. 401 `session_ended` after sign-out or 7 days without a refresh.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - refresh_token
                - device_code
                - device_secret
              properties:
                refresh_token:
                  type: string
                  maxLength: 2000
                device_code:
                  $ref: '#/components/schemas/DeviceCode'
                device_secret:
                  $ref: '#/components/schemas/DeviceSecret'
      responses:
        '200':
          description: An access token that is valid for 15 minutes.
          content:
            application/json:
              schema:
                type: object
                required:
                  - access_token
                properties:
                  access_token:
                    type: string
        default:
          $ref: '#/components/responses/Failure'
  /auth/logout:
    servers: []
    post:
      operationId: signOut
      tags:
        - session
      summary: End the current session.
      x-membership-optional: true
      responses:
        '204':
          description: The session has ended.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /auth/profile:
    servers: []
    get:
      operationId: getProfile
      tags:
        - membership
        - clinic
      summary: Read the signed-in staff member, their permissions and the clinic.
      x-membership-optional: true
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /admin-summary:
    servers: []
    get:
      operationId: getAdminSummary
      tags:
        - access_request
        - membership
        - device
        - room
        - opening_hours
        - consent_template
      summary: Read the pending request counts and the setup progress. Administrators only.
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSummary'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /rooms/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: updateRoom
      tags:
        - room
      summary: Change, archive or restore a room. Administrators only.
      description: 409 `name_taken` if another has this name. 409 `room_occupied` when archiving a room that holds a customer today.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - name
                - kind
                - archived
              properties:
                name:
                  type: string
                  pattern: \S
                  maxLength: 100
                kind:
                  $ref: '#/components/schemas/RoomKind'
                archived:
                  type: boolean
      responses:
        '200':
          description: The stored room.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /room-order:
    servers: []
    put:
      operationId: setRoomOrder
      tags:
        - room
      summary: Reorder the rooms. Administrators only.
      description: 409 `stale` if `room_ids` omits a room that is not archived.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - room_ids
              properties:
                room_ids:
                  type: array
                  uniqueItems: true
                  maxItems: 1000
                  items:
                    type: string
                    format: uuid
      responses:
        '204':
          description: The order is stored.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /procedure-types/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: updateProcedureType
      tags:
        - procedure_type
      summary: Change a procedure type. Appointments keep their text. Administrators only.
      description: 409 `name_taken` if another has this name.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - name
                - default_duration_min
              properties:
                name:
                  type: string
                  pattern: \S
                  maxLength: 100
                default_duration_min:
                  type: integer
                  minimum: 10
                  maximum: 480
      responses:
        '200':
          description: The stored procedure type.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProcedureType'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    delete:
      operationId: deleteProcedureType
      tags:
        - procedure_type
      summary: Delete a procedure type. Appointments keep their text. Administrators only.
      responses:
        '204':
          description: The procedure type is deleted.
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /visits/stream:
    servers: []
    get:
      operationId: streamEvents
      tags:
        - stream
      summary: Open a WebSocket that pushes the clinic's changes.
      description: The first event is `resync`, which tells the client to refetch; it repeats whenever events may have been missed. A `heartbeat` follows every 20 s. The server closes the socket with code 1008 when the access token expires or the session ends. `visit.updated` carries the visit, also when its appointment or customer changed; `visit.removed` and `entity.changed` carry an ID.
      responses:
        '101':
          description: Each text message is one event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StreamEvent'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /board:
    servers: []
    get:
      operationId: getBoard
      tags:
        - room
        - schedule_event
        - membership
        - clinic
      summary: Read everything that the board shows for a date.
      parameters:
        - name: date
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/DateParameter'
      responses:
        '200':
          description: The board.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /visits:
    servers: []
    post:
      operationId: createWalkIn
      tags:
        - visit
      summary: Check in a customer who has no appointment.
      description: Fails with 422 `room_archived` or `staff_inactive`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewWalkIn'
      responses:
        '201':
          description: The waiting visit.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /visits/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getVisit
      tags:
        - visit
      summary: Read a visit.
      responses:
        '200':
          description: The visit.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
    put:
      operationId: updateVisit
      tags:
        - visit
      summary: Move a visit forward, or change its room, staff member or procedure.
      description: Fails with 422 `status_moves_forward`, `check_in_required`, `check_in_wrong_date`, `room_archived` or `staff_inactive`.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitDetails'
      responses:
        '200':
          description: The stored visit.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
  /visits/{id}/undo:
    servers: []
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: undoVisitStep
      tags:
        - visit
      summary: Return a visit to its previous status and room.
      description: Requires `undo_visit_step`. Undoing the check-in of a walk-in or of a cancelled appointment deletes the visit. Fails with 422 `nothing_to_undo`, `undo_wrong_date` or `visit_has_records`.
      parameters:
        - $ref: '#/components/parameters/IfUnmodifiedSince'
      responses:
        '200':
          description: The result has no `visit` if the visit was deleted.
          content:
            application/json:
              schema:
                type: object
                properties:
                  visit:
                    $ref: '#/components/schemas/Visit'
        default:
          $ref: '#/components/responses/Failure'
      security:
        - accessToken: []
          deviceCode: []
components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    deviceCode:
      type: apiKey
      in: header
      name: X-Device-Code
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    IfUnmodifiedSince:
      name: If-Unmodified-Since
      in: header
      required: true
      description: The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428.
      schema:
        type: string
        format: date-time
    Cursor:
      name: cursor
      in: query
      description: The previous page's `next_cursor`. Absent for the first page.
      schema:
        type: string
        maxLength: 200
    DurationMin:
      name: duration_min
      in: query
      required: true
      schema:
        $ref: '#/components/schemas/DurationMinutes'
    ExcludedAppointmentID:
      name: excluded_appointment_id
      in: query
      description: The appointment being changed, which does not occupy its own time.
      schema:
        type: string
        format: uuid
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    DateParameter:
      description: A date in the clinic's time zone, for query and path parameters.
      type: string
      format: date
      x-go-type: openapi_types.Date
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: Stable and machine-readable. Each operation describes its own codes.
        message:
          type: string
        field_errors:
          type: object
          description: Maps a field's dotted path to the rule that it failed.
          additionalProperties:
            type: string
        revoked_scope:
          type: string
          enum:
            - device
            - membership
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleEvent'
    ScheduleEventKind:
      type: string
      enum:
        - clinic_event
        - director_absence
        - personal
    ScheduleEvent:
      type: object
      required:
        - id
        - owner_staff_id
        - owner_name
        - kind
        - title
        - start_at
        - end_at
        - all_day
        - updated_at
      properties:
        id:
          type: string
          format: uuid
        owner_staff_id:
          type: string
          format: uuid
          nullable: true
        owner_name:
          type: string
          nullable: true
        kind:
          $ref: '#/components/schemas/ScheduleEventKind'
        title:
          type: string
        start_at:
          type: string
          format: date-time
        end_at:
          type: string
          format: date-time
          description: Exclusive.
        all_day:
          type: boolean
        updated_at:
          type: string
          format: date-time
    AppointmentStatus:
      type: string
      enum:
        - booked
        - cancelled
        - no_show
        - arrived
    DurationMinutes:
      type: integer
      minimum: 10
      maximum: 480
    AppointmentDetails:
      type: object
      required:
        - customer_id
        - staff_id
        - procedure_type
        - start_at
        - duration_min
        - memo
        - override_conflict
      properties:
        customer_id:
          type: string
          format: uuid
        staff_id:
          type: string
          format: uuid
        procedure_type:
          type: string
          pattern: \S
          maxLength: 200
        start_at:
          type: string
          format: date-time
        duration_min:
          $ref: '#/components/schemas/DurationMinutes'
        memo:
          type: string
          maxLength: 10000
        override_conflict:
          type: boolean
    NewAppointment:
      allOf:
        - $ref: '#/components/schemas/AppointmentDetails'
        - type: object
          required:
            - id
          properties:
            id:
              type: string
              format: uuid
    Appointment:
      type: object
      required:
        - id
        - customer
        - staff_id
        - staff_name
        - procedure_type
        - start_at
        - end_at
        - duration_min
        - status
        - visit_status
        - cancel_reason
        - memo
        - override_conflict
        - editable_until
        - updated_at
      properties:
        id:
          type: string
          format: uuid
        customer:
          $ref: '#/components/schemas/CustomerSummary'
        staff_id:
          type: string
          format: uuid
        staff_name:
          type: string
        procedure_type:
          type: string
        start_at:
          type: string
          format: date-time
        end_at:
          type: string
          format: date-time
          description: Exclusive.
        duration_min:
          type: integer
        status:
          $ref: '#/components/schemas/AppointmentStatus'
        visit_status:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/VisitStatus'
        cancel_reason:
          type: string
        memo:
          type: string
        override_conflict:
          type: boolean
        editable_until:
          description: Null unless the appointment is booked.
          type: string
          format: date-time
          nullable: true
        updated_at:
          type: string
          format: date-time
    SavedAppointment:
      type: object
      required:
        - appointment
        - overlaps
      properties:
        appointment:
          $ref: '#/components/schemas/Appointment'
        overlaps:
          type: array
          items:
            $ref: '#/components/schemas/Overlap'
    CustomerSummary:
      description: The fields that identify a customer in a list.
      type: object
      required:
        - id
        - chart_no
        - name
        - birth_date
        - phone
      properties:
        id:
          type: string
          format: uuid
        chart_no:
          type: string
        name:
          type: string
        birth_date:
          type: string
          format: date
          nullable: true
        phone:
          type: string
    VisitStatus:
      type: string
      enum:
        - expected
        - waiting
        - in_progress
        - discharged
    Overlap:
      description: Warns, and never blocks a save.
      type: object
      required:
        - kind
        - id
        - staff_name
        - title
        - start_at
        - end_at
        - all_day
      properties:
        kind:
          type: string
          enum:
            - staff_appointment
            - customer_appointment
            - personal_event
        id:
          type: string
          format: uuid
        staff_name:
          type: string
        title:
          type: string
          description: The customer's name or the event's title.
        start_at:
          type: string
          format: date-time
        end_at:
          type: string
          format: date-time
        all_day:
          type: boolean
    AuditPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        next_cursor:
          type: string
          nullable: true
    AuditEntry:
      type: object
      required:
        - id
        - occurred_at
        - source
        - action
        - entity
        - entity_name
        - changed_columns
        - staff_name
        - device_label
        - customer_name
      properties:
        id:
          type: integer
          format: int64
        occurred_at:
          type: string
          format: date-time
        source:
          type: string
          enum:
            - app
            - job
            - cli
            - desktop
        action:
          type: string
          enum:
            - insert
            - update
            - delete
            - read
            - export
        entity:
          type: string
        entity_name:
          type: string
          nullable: true
          description: The current name of a staff member, device, room, procedure type or template.
        changed_columns:
          type: array
          items:
            type: string
        staff_name:
          type: string
          nullable: true
        device_label:
          type: string
          nullable: true
        customer_name:
          type: string
          nullable: true
    Availability:
      type: object
      required:
        - conflicts
        - overlaps
        - is_outside_opening_hours
      properties:
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleEvent'
        overlaps:
          type: array
          items:
            $ref: '#/components/schemas/Overlap'
        is_outside_opening_hours:
          type: boolean
          description: False for a clinic without any opening hours.
    FreeInterval:
      type: object
      required:
        - staff_id
        - start_at
        - end_at
      properties:
        staff_id:
          type: string
          format: uuid
        start_at:
          type: string
          format: date-time
        end_at:
          type: string
          format: date-time
    CalendarDay:
      type: object
      required:
        - date
        - appointment_count
        - has_director_absence
        - clinic_event_titles
      properties:
        date:
          type: string
          format: date
        appointment_count:
          type: integer
          description: Appointments that start on this date, except cancelled ones.
        has_director_absence:
          type: boolean
        clinic_event_titles:
          type: array
          items:
            type: string
    ChartOpening:
      type: object
      required:
        - opened_at
      properties:
        opened_at:
          type: string
          format: date-time
    ChartVisit:
      type: object
      required:
        - id
        - date
        - status
        - room_name
        - procedure_type
        - checked_in_at
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/VisitStatus'
        room_name:
          type: string
          nullable: true
        procedure_type:
          type: string
          nullable: true
        checked_in_at:
          type: string
          format: date-time
          nullable: true
    ChartEvent:
      description: The name and time of an appointment, procedure or consent.
      type: object
      required:
        - name
        - occurs_at
      properties:
        name:
          type: string
        occurs_at:
          type: string
          format: date-time
    ChartSummary:
      type: object
      required:
        - visit
        - next_appointment
        - last_procedure
        - last_consent
      properties:
        visit:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/ChartVisit'
        next_appointment:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/ChartEvent'
        last_procedure:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/ChartEvent'
        last_consent:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/ChartEvent'
    StaffMember:
      type: object
      required:
        - id
        - display_name
        - role
        - is_director
        - updated_at
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        is_director:
          type: boolean
        updated_at:
          type: string
          format: date-time
          description: The membership's.
    RoomKind:
      type: string
      enum:
        - reception
        - waiting
        - consult
        - treatment
        - recovery
    Room:
      type: object
      required:
        - id
        - name
        - kind
        - sort
        - archived
        - updated_at
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        kind:
          $ref: '#/components/schemas/RoomKind'
        sort:
          type: integer
        archived:
          type: boolean
        updated_at:
          type: string
          format: date-time
    ProcedureType:
      type: object
      required:
        - id
        - name
        - default_duration_min
        - updated_at
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        default_duration_min:
          type: integer
        updated_at:
          type: string
          format: date-time
    OpeningInterval:
      description: Times are `HH:mm` in the clinic's time zone; `closes_at` may be `24:00`.
      type: object
      required:
        - iso_weekday
        - opens_at
        - closes_at
      properties:
        iso_weekday:
          type: integer
          minimum: 1
          maximum: 7
          description: 1 is Monday.
        opens_at:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        closes_at:
          type: string
          pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
    Role:
      type: string
      enum:
        - admin
        - clinician
        - coordinator
        - nurse
    ConsentBlockKind:
      type: string
      enum:
        - heading
        - paragraph
        - list_item
    ConsentSpan:
      description: A part of a block's text that has one format.
      type: object
      required:
        - text
        - bold
        - underline
        - strikethrough
      properties:
        text:
          type: string
        bold:
          type: boolean
        underline:
          type: boolean
        strikethrough:
          type: boolean
    ConsentBlock:
      type: object
      required:
        - kind
        - text
        - bold
      properties:
        kind:
          $ref: '#/components/schemas/ConsentBlockKind'
        text:
          type: string
          description: Plain text that may hold line feeds.
        bold:
          type: boolean
          description: Applies to all of the text.
        spans:
          description: All of `text` in order. Absent if `bold` is the block's only format.
          type: array
          x-go-type-skip-optional-pointer: true
          items:
            $ref: '#/components/schemas/ConsentSpan'
    ConsentTemplateDetails:
      description: Any text may hold the placeholders `[Customer name]` and `[Procedure]`.
      type: object
      required:
        - title
        - blocks
        - required_checks
      properties:
        title:
          type: string
          pattern: \S
          maxLength: 200
        blocks:
          type: array
          minItems: 1
          maxItems: 300
          items:
            type: object
            x-go-type: ConsentBlock
            required:
              - kind
              - text
              - bold
            properties:
              kind:
                $ref: '#/components/schemas/ConsentBlockKind'
              text:
                type: string
                pattern: \S
                maxLength: 10000
              bold:
                type: boolean
              spans:
                description: Their texts must concatenate to `text`.
                type: array
                maxItems: 10000
                items:
                  type: object
                  required:
                    - text
                    - bold
                    - underline
                    - strikethrough
                  properties:
                    text:
                      type: string
                      maxLength: 10000
                    bold:
                      type: boolean
                    underline:
                      type: boolean
                    strikethrough:
                      type: boolean
        required_checks:
          type: array
          maxItems: 30
          items:
            type: string
            pattern: \S
            maxLength: 1000
    NewConsentTemplate:
      allOf:
        - $ref: '#/components/schemas/ConsentTemplateDetails'
        - type: object
          required:
            - id
          properties:
            id:
              type: string
              format: uuid
    ConsentTemplate:
      description: '`blocks` is the parsed form of the `body_html` column.'
      type: object
      required:
        - id
        - title
        - blocks
        - required_checks
        - version
        - active
        - updated_at
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/ConsentBlock'
        unreadable:
          description: True if the HTML is nested too deeply to tell which text is struck through. `blocks` is then empty.
          type: boolean
          x-go-type-skip-optional-pointer: true
        required_checks:
          type: array
          items:
            type: string
        version:
          type: integer
        active:
          type: boolean
        updated_at:
          type: string
          format: date-time
    ConsentGuardian:
      type: object
      required:
        - name
        - relationship
      properties:
        name:
          type: string
          pattern: \S
          maxLength: 200
        relationship:
          type: string
          pattern: \S
          maxLength: 100
    LatinSpellings:
      description: What the PDF prints for a name whose script its fonts lack.
      type: object
      properties:
        customer:
          type: string
          pattern: \S
          maxLength: 200
        guardian:
          type: string
          pattern: \S
          maxLength: 200
        witness:
          type: string
          pattern: \S
          maxLength: 200
        clinic:
          type: string
          pattern: \S
          maxLength: 200
    NewConsent:
      type: object
      required:
        - id
        - customer_id
        - template_id
        - procedure_name
        - latin_spellings
      properties:
        id:
          type: string
          format: uuid
        customer_id:
          type: string
          format: uuid
        template_id:
          type: string
          format: uuid
        procedure_name:
          type: string
          pattern: \S
          maxLength: 200
        guardian:
          $ref: '#/components/schemas/ConsentGuardian'
        latin_spellings:
          $ref: '#/components/schemas/LatinSpellings'
    ConsentSnapshot:
      description: Everything that the signer sees, with placeholders filled. Without `guardian`, the customer signs.
      type: object
      required:
        - title
        - blocks
        - required_checks
        - template_version
        - clinic_name
        - timezone
        - customer_name
        - chart_no
        - procedure_name
        - witness_name
        - latin_spellings
      properties:
        title:
          type: string
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/ConsentBlock'
        required_checks:
          type: array
          items:
            type: string
        template_version:
          type: integer
        clinic_name:
          type: string
        timezone:
          type: string
        customer_name:
          type: string
        chart_no:
          type: string
        procedure_name:
          type: string
        witness_name:
          type: string
        guardian:
          $ref: '#/components/schemas/ConsentGuardian'
        latin_spellings:
          $ref: '#/components/schemas/LatinSpellings'
    ConsentDraft:
      type: object
      required:
        - id
        - customer_id
        - witness_staff_id
        - snapshot
      properties:
        id:
          type: string
          format: uuid
        customer_id:
          type: string
          format: uuid
        witness_staff_id:
          type: string
          format: uuid
        snapshot:
          $ref: '#/components/schemas/ConsentSnapshot'
    SignatureStrokes:
      description: Strokes of [x, y] points on a canvas of 1000 by 800 units, 20,000 points at most.
      type: array
      items:
        type: array
        items:
          type: array
          minItems: 2
          maxItems: 2
          items:
            type: integer
    ConsentSignature:
      type: object
      required:
        - signed_at
        - checked_items
        - strokes
      properties:
        signed_at:
          type: string
          format: date-time
          description: The time printed in the PDF.
        checked_items:
          description: Indexes into the snapshot's `required_checks`.
          type: array
          items:
            type: integer
        strokes:
          $ref: '#/components/schemas/SignatureStrokes'
    ConsentSummary:
      type: object
      required:
        - id
        - title
        - procedure_name
        - template_version
        - status
        - signed_at
        - witness_name
        - void_reason
        - voided_at
        - voided_by_name
        - updated_at
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        procedure_name:
          type: string
        template_version:
          type: integer
        status:
          type: string
          enum:
            - signed
            - voided
        signed_at:
          type: string
          format: date-time
          nullable: true
        witness_name:
          type: string
        void_reason:
          type: string
          nullable: true
        voided_at:
          type: string
          format: date-time
          nullable: true
        voided_by_name:
          type: string
          nullable: true
        updated_at:
          type: string
          format: date-time
    ConsentRecord:
      description: A document that the desktop program wrote has no `snapshot` or `signature`.
      type: object
      required:
        - summary
      properties:
        summary:
          $ref: '#/components/schemas/ConsentSummary'
        snapshot:
          $ref: '#/components/schemas/ConsentSnapshot'
        signature:
          $ref: '#/components/schemas/ConsentSignature'
    ConsentPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ConsentSummary'
        next_cursor:
          type: string
          nullable: true
    Sex:
      type: string
      enum:
        - female
        - male
        - other
        - unknown
    CustomerSearchResult:
      type: object
      required:
        - customers
        - has_more
      properties:
        customers:
          type: array
          items:
            $ref: '#/components/schemas/CustomerSummary'
        has_more:
          type: boolean
          description: More customers match; a longer `q` narrows them.
    CustomerDetails:
      type: object
      required:
        - name
        - birth_date
        - sex
        - phone
        - memo
        - alerts
      properties:
        name:
          type: string
          pattern: \S
          maxLength: 200
        birth_date:
          type: string
          format: date
          nullable: true
          description: A future date gives 422.
        sex:
          $ref: '#/components/schemas/Sex'
        phone:
          type: string
          maxLength: 50
        memo:
          type: string
          maxLength: 10000
        alerts:
          description: Null means not asked; an empty array means none known.
          type: array
          nullable: true
          maxItems: 50
          items:
            type: string
            pattern: \S
            maxLength: 200
    NewCustomer:
      allOf:
        - $ref: '#/components/schemas/CustomerDetails'
        - type: object
          required:
            - id
          properties:
            id:
              type: string
              format: uuid
    Customer:
      description: Has no length limits, because the desktop program is not bound by them.
      type: object
      required:
        - id
        - chart_no
        - name
        - birth_date
        - sex
        - phone
        - memo
        - alerts
        - external_id
        - updated_at
      properties:
        id:
          type: string
          format: uuid
        chart_no:
          type: string
        name:
          type: string
        birth_date:
          type: string
          format: date
          nullable: true
        sex:
          $ref: '#/components/schemas/Sex'
        phone:
          type: string
        memo:
          type: string
        alerts:
          type: array
          nullable: true
          items:
            type: string
        external_id:
          type: string
          nullable: true
        updated_at:
          type: string
          format: date-time
    Device:
      type: object
      required:
        - id
        - device_code
        - label
        - status
        - requested_at
        - last_seen_at
        - is_current
        - updated_at
      properties:
        id:
          type: string
          format: uuid
        device_code:
          type: string
        label:
          type: string
        status:
          $ref: '#/components/schemas/DeviceStatus'
        requested_at:
          type: string
          format: date-time
        last_seen_at:
          type: string
          format: date-time
          nullable: true
          description: The latest sign-in or token refresh, which an open app makes every 15 minutes.
        is_current:
          type: boolean
        updated_at:
          type: string
          format: date-time
    DeviceStatus:
      type: string
      enum:
        - pending
        - approved
        - rejected
        - revoked
    AccessRequest:
      type: object
      required:
        - id
        - groupware_staff_id
        - display_name
        - role
        - note
        - status
        - requested_at
      properties:
        id:
          type: string
          format: uuid
        groupware_staff_id:
          type: string
        display_name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        note:
          type: string
        status:
          type: string
          enum:
            - pending
            - approved
            - rejected
        requested_at:
          type: string
          format: date-time
    Membership:
      type: object
      required:
        - id
        - groupware_staff_id
        - display_name
        - role
        - is_active
        - is_director
        - has_pin
        - updated_at
      properties:
        id:
          type: string
          format: uuid
          description: The staff ID.
        groupware_staff_id:
          type: string
        display_name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        is_active:
          type: boolean
        is_director:
          type: boolean
        has_pin:
          type: boolean
        updated_at:
          type: string
          format: date-time
    ChartNoteDetails:
      type: object
      required:
        - body
      properties:
        body:
          type: string
          pattern: \S
          maxLength: 20000
    NewChartNote:
      type: object
      required:
        - id
        - body
        - addendum_to_id
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
          pattern: \S
          maxLength: 20000
        addendum_to_id:
          type: string
          format: uuid
          nullable: true
    ChartNoteReference:
      type: object
      required:
        - id
        - author_name
        - created_at
      properties:
        id:
          type: string
          format: uuid
        author_name:
          type: string
        created_at:
          type: string
          format: date-time
    ChartNote:
      type: object
      required:
        - id
        - author_id
        - author_name
        - body
        - addendum_to
        - addendum_count
        - created_at
        - edited_at
        - editable_until
        - updated_at
      properties:
        id:
          type: string
          format: uuid
        author_id:
          type: string
          format: uuid
        author_name:
          type: string
        body:
          type: string
        addendum_to:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/ChartNoteReference'
        addendum_count:
          type: integer
        created_at:
          type: string
          format: date-time
        edited_at:
          type: string
          format: date-time
          nullable: true
        editable_until:
          type: string
          format: date-time
          description: Exclusive. Applies to the author only.
        updated_at:
          type: string
          format: date-time
    ChartNotePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChartNote'
        next_cursor:
          type: string
          nullable: true
    ChartNoteVersion:
      type: object
      required:
        - id
        - body
        - written_at
      properties:
        id:
          type: integer
          format: int64
        body:
          type: string
        written_at:
          type: string
          format: date-time
    ChartNoteVersionPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChartNoteVersion'
        next_cursor:
          type: string
          nullable: true
    PhotoKind:
      type: string
      enum:
        - procedure
        - progress
    PhotoVariant:
      type: string
      enum:
        - image
        - thumbnail
    PhotoDetails:
      type: object
      required:
        - kind
        - body_area
        - note
        - taken_at
      properties:
        kind:
          $ref: '#/components/schemas/PhotoKind'
        body_area:
          type: string
          maxLength: 100
        note:
          type: string
          maxLength: 2000
        taken_at:
          type: string
          format: date-time
          description: A future time is stored as the current time.
    NewPhoto:
      allOf:
        - $ref: '#/components/schemas/PhotoDetails'
        - type: object
          required:
            - id
            - customer_id
            - photographer_id
          properties:
            id:
              type: string
              format: uuid
            customer_id:
              type: string
              format: uuid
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
        - id
        - customer_id
        - kind
        - body_area
        - note
        - taken_at
        - taken_on
        - object_key
        - thumb_key
        - uploaded_by
        - photographer_name
        - can_delete
        - updated_at
      properties:
        id:
          type: string
          format: uuid
        customer_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PhotoKind'
        body_area:
          type: string
        note:
          type: string
        taken_at:
          type: string
          format: date-time
        taken_on:
          type: string
          format: date
          description: The date of `taken_at` in the clinic's time zone.
        object_key:
          type: string
        thumb_key:
          type: string
        uploaded_by:
          type: string
          format: uuid
          description: The photographer.
        photographer_name:
          type: string
        can_delete:
          type: boolean
        updated_at:
          type: string
          format: date-time
    PhotoPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        next_cursor:
          type: string
          nullable: true
    PhotoFilterOptions:
      type: object
      required:
        - photo_count
        - dates
        - body_areas
      properties:
        photo_count:
          type: integer
        dates:
          type: array
          items:
            type: string
            format: date
        body_areas:
          type: array
          items:
            type: string
    ProcedureAttachments:
      type: object
      required:
        - photos
        - other_keys
      properties:
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        other_keys:
          description: Keys without a photo record, which the desktop program attached.
          type: array
          items:
            type: string
    Pin:
      type: string
      pattern: ^[0-9]{6}$
    MaterialDetails:
      type: object
      required:
        - product
        - lot
        - expires_on
        - quantity
        - unit
      properties:
        product:
          type: string
          pattern: \S
          maxLength: 200
        lot:
          type: string
          maxLength: 100
        expires_on:
          type: string
          format: date
          nullable: true
        quantity:
          type: number
          format: double
          minimum: 0.0001
          maximum: 1000000
        unit:
          type: string
          maxLength: 30
    ProcedureRecordDetails:
      type: object
      required:
        - name
        - detail
        - performed_by
        - performed_at
        - visit_id
        - materials
      properties:
        name:
          type: string
          pattern: \S
          maxLength: 200
        detail:
          type: string
          maxLength: 20000
        performed_by:
          type: string
          format: uuid
        performed_at:
          type: string
          format: date-time
        visit_id:
          type: string
          format: uuid
          nullable: true
        materials:
          type: array
          maxItems: 50
          items:
            $ref: '#/components/schemas/MaterialDetails'
    NewProcedureRecord:
      allOf:
        - $ref: '#/components/schemas/ProcedureRecordDetails'
        - type: object
          required:
            - id
          properties:
            id:
              type: string
              format: uuid
    Material:
      type: object
      required:
        - product
        - lot
        - expires_on
        - quantity
        - unit
      properties:
        product:
          type: string
        lot:
          type: string
        expires_on:
          type: string
          format: date
          nullable: true
        quantity:
          type: number
          format: double
        unit:
          type: string
    ProcedureRecord:
      type: object
      required:
        - id
        - name
        - detail
        - performed_by
        - performer_name
        - performed_at
        - visit_id
        - visit_date
        - materials
        - updated_at
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        detail:
          type: string
        performed_by:
          type: string
          format: uuid
        performer_name:
          type: string
        performed_at:
          type: string
          format: date-time
        visit_id:
          type: string
          format: uuid
          nullable: true
        visit_date:
          type: string
          format: date
          nullable: true
        materials:
          type: array
          items:
            $ref: '#/components/schemas/Material'
        updated_at:
          type: string
          format: date-time
    ProcedureRecordPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ProcedureRecord'
        next_cursor:
          type: string
          nullable: true
    ScheduleEventDetails:
      type: object
      required:
        - kind
        - title
        - start_at
        - end_at
        - all_day
      properties:
        kind:
          $ref: '#/components/schemas/ScheduleEventKind'
        title:
          type: string
          pattern: \S
          maxLength: 200
        start_at:
          type: string
          format: date-time
        end_at:
          type: string
          format: date-time
          description: Exclusive, and after `start_at`.
        all_day:
          type: boolean
          description: Extends the period to whole days in the clinic's time zone.
    NewScheduleEvent:
      allOf:
        - $ref: '#/components/schemas/ScheduleEventDetails'
        - type: object
          required:
            - id
          properties:
            id:
              type: string
              format: uuid
    DeviceCode:
      type: string
      pattern: ^[0-9A-Z]{4}-[0-9A-Z]{4}$
    DeviceSecret:
      type: string
      minLength: 32
      maxLength: 128
    DeviceRegistration:
      type: object
      required:
        - status
        - clinic_name
      properties:
        status:
          $ref: '#/components/schemas/DeviceStatus'
        clinic_name:
          type: string
    Permission:
      type: string
      enum:
        - administer
        - undo_visit_step
        - write_clinical_records
        - void_consent
        - delete_any_photo
        - edit_clinic_events
        - edit_director_absences
    Clinic:
      type: object
      required:
        - id
        - name
        - timezone
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        timezone:
          type: string
          description: An IANA time zone name.
    Profile:
      type: object
      required:
        - staff_id
        - groupware_staff_id
        - display_name
        - role
        - permissions
        - has_pin
        - clinic
      properties:
        staff_id:
          type: string
          format: uuid
        groupware_staff_id:
          type: string
        display_name:
          type: string
        role:
          description: Null without an active membership.
          nullable: true
          allOf:
            - $ref: '#/components/schemas/Role'
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
        has_pin:
          type: boolean
        clinic:
          $ref: '#/components/schemas/Clinic'
    SignInResult:
      type: object
      required:
        - access_token
        - refresh_token
        - membership
        - profile
      properties:
        access_token:
          type: string
        refresh_token:
          type: string
        membership:
          type: string
          enum:
            - active
            - none
        profile:
          $ref: '#/components/schemas/Profile'
    AdminSummary:
      type: object
      required:
        - clinic_code
        - pending_access_request_count
        - pending_device_count
        - has_rooms
        - has_opening_hours
        - has_consent_template
      properties:
        clinic_code:
          type: string
        pending_access_request_count:
          type: integer
        pending_device_count:
          type: integer
        has_rooms:
          type: boolean
        has_opening_hours:
          type: boolean
        has_consent_template:
          type: boolean
    StreamEvent:
      type: object
      required:
        - type
      properties:
        type:
          type: string
          enum:
            - resync
            - heartbeat
            - entity.changed
            - visit.updated
            - visit.removed
        entity:
          type: string
          description: The changed row's entity name, which is also the tag of the operations that read it.
        id:
          type: string
          format: uuid
        visit:
          $ref: '#/components/schemas/Visit'
    Visit:
      description: A visit with what its card shows of the customer and the appointment.
      type: object
      required:
        - id
        - version
        - updated_at
        - date
        - status
        - room_id
        - staff_id
        - staff_name
        - procedure_type
        - customer_id
        - customer_name
        - birth_date
        - alerts
        - appointment_id
        - is_appointment_cancelled
        - start_at
        - checked_in_at
        - started_at
        - discharged_at
        - previous_status
        - previous_room_id
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          format: int64
          description: The greatest `updated_at` of the visit, appointment and customer, in epoch microseconds.
        updated_at:
          type: string
          format: date-time
        date:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/VisitStatus'
        room_id:
          type: string
          format: uuid
          nullable: true
        staff_id:
          type: string
          format: uuid
          nullable: true
        staff_name:
          type: string
          nullable: true
        procedure_type:
          type: string
        customer_id:
          type: string
          format: uuid
        customer_name:
          type: string
        birth_date:
          type: string
          format: date
          nullable: true
        alerts:
          type: array
          items:
            type: string
        appointment_id:
          type: string
          format: uuid
          nullable: true
        is_appointment_cancelled:
          type: boolean
        start_at:
          type: string
          format: date-time
          nullable: true
        checked_in_at:
          type: string
          format: date-time
          nullable: true
        started_at:
          type: string
          format: date-time
          nullable: true
        discharged_at:
          type: string
          format: date-time
          nullable: true
        previous_status:
          description: The status that an undo restores. For an expected visit it is expected.
          allOf:
            - $ref: '#/components/schemas/VisitStatus'
        previous_room_id:
          type: string
          format: uuid
          nullable: true
    Board:
      type: object
      required:
        - today
        - visits
        - rooms
        - events
      properties:
        today:
          type: string
          format: date
          description: The clinic's current date.
        visits:
          description: The date's visits. For today, also those from earlier dates that are still in the building.
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        rooms:
          type: array
          items:
            $ref: '#/components/schemas/Room'
        events:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleEvent'
    VisitDetails:
      type: object
      required:
        - status
        - room_id
        - staff_id
      properties:
        status:
          $ref: '#/components/schemas/VisitStatus'
        room_id:
          type: string
          format: uuid
          nullable: true
          description: Ignored unless status is waiting or in_progress.
        staff_id:
          type: string
          format: uuid
          nullable: true
          description: Null means the appointment's staff member, or any clinician for a walk-in.
        procedure_type:
          type: string
          pattern: \S
          maxLength: 200
          description: Unchanged if omitted.
    NewWalkIn:
      type: object
      required:
        - id
        - customer_id
        - staff_id
        - room_id
        - procedure_type
      properties:
        id:
          type: string
          format: uuid
        customer_id:
          type: string
          format: uuid
        staff_id:
          type: string
          format: uuid
          nullable: true
        room_id:
          type: string
          format: uuid
          nullable: true
        procedure_type:
          type: string
          pattern: \S
          maxLength: 200
