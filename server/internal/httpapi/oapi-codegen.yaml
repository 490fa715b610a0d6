package: httpapi
generate:
  models: true
  gin-server: true
  strict-server: true
additional-imports:
  - package: tallyroute/server/internal/domain
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
