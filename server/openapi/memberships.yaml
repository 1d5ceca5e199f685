openapi: 3.0.3
info: { title: 'Access requests and memberships', version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /access-requests:
    get:
      operationId: listAccessRequests
      tags: [access_request, membership]
      summary: List the pending access requests, oldest first. Administrators only.
      responses:
        '200':
          description: The requests.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/AccessRequest' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
    post:
      operationId: createAccessRequest
      tags: [access_request]
      summary: Ask for a membership, and mail the administrators.
      description: >-
        409 `already_member` with an active membership; 409 `already_exists` while another request is pending.
      x-membership-optional: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, role, note]
              properties:
                id: { type: string, format: uuid }
                role: { $ref: './sessions.yaml#/components/schemas/Role' }
                note: { type: string, maxLength: 1000 }
      responses:
        '201':
          description: The stored request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccessRequest' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /access-requests/current:
    get:
      operationId: getCurrentAccessRequest
      tags: [access_request]
      summary: Read the caller's latest request.
      x-membership-optional: true
      responses:
        '200':
          description: Null without a request, or if the membership that it granted was revoked.
          content:
            application/json:
              schema:
                type: object
                required: [access_request]
                properties:
                  access_request:
                    {
                      nullable: true,
                      allOf: [{ $ref: '#/components/schemas/AccessRequest' }],
                    }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /access-requests/{id}/approval:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    post:
      operationId: approveAccessRequest
      tags: [access_request, membership]
      summary: Grant a membership with a role, and mail the requester. Administrators only.
      description: >-
        409 `already_decided` unless the request is pending.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [role]
              properties:
                role: { $ref: './sessions.yaml#/components/schemas/Role' }
      responses:
        '204': { description: The membership is active. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /access-requests/{id}/rejection:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    post:
      operationId: rejectAccessRequest
      tags: [access_request]
      summary: Reject a request, and mail the requester. Administrators only.
      description: >-
        409 `already_decided` unless the request is pending.
      responses:
        '204': { description: The request is rejected. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /memberships:
    get:
      operationId: listMemberships
      tags: [membership, clinic]
      summary: List active, then revoked memberships by name. Administrators only.
      responses:
        '200':
          description: The memberships.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/Membership' },
                }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /memberships/{id}/role:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    put:
      operationId: setMembershipRole
      tags: [membership]
      summary: Change an active member's role. Administrators only.
      description: >-
        409 `last_administrator` if no administrator would remain.
      parameters:
        [{ $ref: './common.yaml#/components/parameters/IfUnmodifiedSince' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [role]
              properties:
                role: { $ref: './sessions.yaml#/components/schemas/Role' }
      responses:
        '204': { description: The role is stored. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /memberships/{id}/revocation:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    post:
      operationId: revokeMembership
      tags: [membership, clinic]
      summary: Revoke a membership and end its sessions. Administrators only.
      description: >-
        A revoked director is no longer the director. 409 `last_administrator` if no administrator would remain.
      responses:
        '204': { description: The membership is revoked. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /memberships/{id}/pin-reset:
    parameters: [{ $ref: './common.yaml#/components/parameters/ID' }]
    post:
      operationId: resetMembershipPin
      tags: [membership]
      summary: Delete a member's PIN and end their sessions in the clinic. Administrators only.
      responses:
        '204': { description: The next sign-in sets a new PIN. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
  /director:
    put:
      operationId: setDirector
      tags: [clinic]
      summary: Make an active member the clinic's director. Administrators only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [staff_id]
              properties:
                staff_id: { type: string, format: uuid }
      responses:
        '204': { description: The director is stored. }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    AccessRequest:
      type: object
      required:
        [id, groupware_staff_id, display_name, role, note, status, requested_at]
      properties:
        id: { type: string, format: uuid }
        groupware_staff_id: { type: string }
        display_name: { type: string }
        role: { $ref: './sessions.yaml#/components/schemas/Role' }
        note: { type: string }
        status: { type: string, enum: [pending, approved, rejected] }
        requested_at: { type: string, format: date-time }
    Membership:
      type: object
      required:
        [
          id,
          groupware_staff_id,
          display_name,
          role,
          is_active,
          is_director,
          has_pin,
          updated_at,
        ]
      properties:
        id: { type: string, format: uuid, description: The staff ID. }
        groupware_staff_id: { type: string }
        display_name: { type: string }
        role: { $ref: './sessions.yaml#/components/schemas/Role' }
        is_active: { type: boolean }
        is_director: { type: boolean }
        has_pin: { type: boolean }
        updated_at: { type: string, format: date-time }
