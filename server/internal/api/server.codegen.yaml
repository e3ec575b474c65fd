output: server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - { package: sunslate.app/server/internal/api, alias: . }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
