version: '2'
linters:
  default: standard
  enable:
    [
      errorlint,
      gocritic,
      misspell,
      revive,
      testifylint,
      unconvert,
      unparam,
      usestdlibvars,
    ]
  settings:
    misspell:
      ignore-rules: [cancelled, cancelling]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [dayward]
run:
  build-tags: [bench]
  allow-parallel-runners: true
