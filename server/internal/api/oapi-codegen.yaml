package: api
output: api.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
  client: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  # The WebSocket handler needs the raw connection, so internal/app mounts it directly.
  exclude-operation-ids: [streamEvents]
  type-mapping:
    string:
      formats:
        date: { type: pgtype.Date, import: github.com/jackc/pgx/v5/pgtype }
compatibility:
  always-prefix-enum-values: true
