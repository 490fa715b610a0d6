version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - modernize
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        domain-imports-no-framework:
          files: ['**/internal/domain/**', '!$test']
          list-mode: strict
          allow: [$gostd, github.com/google/uuid, github.com/shopspring/decimal, golang.org/x/text]
        sql-only-in-storage:
          files:
            [$all, '!**/internal/storage/**', '!**/internal/testdb/**', '!**/internal/apitest/**', '!$test']
          list-mode: lax
          deny:
            - { pkg: gorm.io, desc: queries belong in internal/storage }
            - { pkg: github.com/jackc/pgx, desc: queries belong in internal/storage }
            - { pkg: database/sql, desc: queries belong in internal/storage }
        handlers-call-services:
          files: ['**/internal/httpapi/**', '**/internal/console/**']
          list-mode: lax
          deny:
            - { pkg: tallyroute/server/internal/storage, desc: handlers call internal/service }
        no-http-below-handlers:
          files: ['**/internal/service/**', '**/internal/storage/**', '!$test']
          list-mode: lax
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: HTTP belongs in the handler packages }
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [tallyroute/server]
run:
  allow-parallel-runners: true
