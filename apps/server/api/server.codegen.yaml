package: httpapi
output: ../internal/httpapi/server.gen.go
generate:
  echo-server: true
additional-imports:
  - { alias: ., package: toran/server/api }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
