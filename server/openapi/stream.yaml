openapi: 3.0.3
info: { title: Live events, version: 0.1.0 }
security: [{ accessToken: [], deviceCode: [] }]
paths:
  /visits/stream:
    get:
      operationId: streamEvents
      tags: [stream]
      summary: Open a WebSocket that pushes the clinic's changes.
      description: >-
        The first event is `resync`, which tells the client to refetch; it repeats whenever events
        may have been missed. A `heartbeat` follows every 20 s. The server closes the socket with
        code 1008 when the access token expires or the session ends. `visit.updated` carries the visit,
        also when its appointment or customer changed; `visit.removed` and `entity.changed` carry an ID.
      responses:
        '101':
          description: Each text message is one event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StreamEvent' }
        default: { $ref: './common.yaml#/components/responses/Failure' }
components:
  schemas:
    StreamEvent:
      type: object
      required: [type]
      properties:
        type:
          {
            type: string,
            enum:
              [resync, heartbeat, entity.changed, visit.updated, visit.removed],
          }
        entity:
          type: string
          description: The changed row's entity name, which is also the tag of the operations that read it.
        id: { type: string, format: uuid }
        visit: { $ref: './visits.yaml#/components/schemas/Visit' }
