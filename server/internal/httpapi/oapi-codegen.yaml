package: httpapi
generate:
  models: true
  gin-server: true
  strict-server: true
additional-imports:
  - package: tallyroute/server/internal/domain
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  include-operation-ids: [getHealth, logIn, logOut, getMasterData, createUser, putCompany, putVenue]
