openapi: 3.0.3
info:
  title: Tallyroute API
  version: 1.0.0
  description: >
    The contract between the collector app, office software and the server.
    Amounts are integer cents. Percentages have at most 4 decimals. Errors are RFC 9457 problem JSON.
security:
  - officeToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the database answers
      security: []
      responses:
        '200':
          description: The database answered.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string }
        default: { $ref: '#/components/responses/Problem' }

  /auth/login:
    post:
      operationId: logIn
      summary: Exchange credentials for a bearer token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LoginResult' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke the request's token
      security: [{ collectorToken: [] }, { officeToken: [] }]
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Problem' }

  /master:
    get:
      operationId: getMasterData
      summary: Get the company, and the venues and machines changed since a cursor
      security: [{ collectorToken: [] }, { officeToken: [] }]
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: Every row when `since` is absent. A row can repeat in later responses.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MasterData' }
        default: { $ref: '#/components/responses/Problem' }

  /visits:
    post:
      operationId: submitVisit
      summary: Store one revision of a closed visit
      description: Idempotent on `(id, revision)`. A repeated request only adds missing photos.
      security: [{ collectorToken: [] }]
      parameters:
        - name: X-Device-Time
          in: header
          description: The phone's clock when it sent the request. Corrects `closedAt` for clock skew.
          schema: { type: string, format: date-time }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [visit]
              properties:
                visit: { type: string, description: JSON that matches the `Visit` schema. }
                photos:
                  type: array
                  description: JPEG files of at most 5 MB, each named `<photoId>.jpg`.
                  items: { type: string, format: binary }
      responses:
        '200':
          description: The revision was already known, is outdated, or belongs to a voided visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitAcknowledgement' }
        '201':
          description: The revision was stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitAcknowledgement' }
        default: { $ref: '#/components/responses/Problem' }

  /visits/changes:
    get:
      operationId: getVisitChanges
      summary: Get the state of the caller's visits, movements and day reports
      security: [{ collectorToken: [] }]
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: Without `since`, every day report, and the rest that arrived or changed in the last 90 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitChanges' }
        default: { $ref: '#/components/responses/Problem' }

  /day-reports:
    post:
      operationId: submitDayReport
      summary: Store a collector's hand-over
      description: Idempotent on `id`. The report's visits need not have arrived.
      security: [{ collectorToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DayReport' }
      responses:
        '200':
          description: The report was already stored with equal content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DayReportStatus' }
        '201':
          description: The report was stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DayReportStatus' }
        default: { $ref: '#/components/responses/Problem' }

  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Get a photo, as its collector or as the office
      security: [{ collectorToken: [] }, { officeToken: [] }]
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The JPEG.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /office/users:
    post:
      operationId: createUser
      summary: Create a collector or an office user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserInput' }
      responses:
        '201':
          description: The new user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /office/company:
    put:
      operationId: putCompany
      summary: Replace the company's fields
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompanyInput' }
      responses:
        '200':
          description: The company.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Problem' }

  /office/venues/{id}:
    put:
      operationId: putVenue
      summary: Create or replace a venue
      parameters:
        - $ref: '#/components/parameters/MasterRowId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VenueInput' }
      responses:
        '200':
          description: The venue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Venue' }
        default: { $ref: '#/components/responses/Problem' }

  /office/venues/{id}/debt-adjustments:
    post:
      operationId: adjustDebt
      summary: Post a signed amount to a venue's ledger
      description: Idempotent on the body's `id`.
      parameters:
        - $ref: '#/components/parameters/MasterRowId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DebtAdjustment' }
      responses:
        '200':
          description: The venue with its new debt.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Venue' }
        default: { $ref: '#/components/responses/Problem' }

  /office/machines/{id}:
    put:
      operationId: putMachine
      summary: Create or replace a machine
      parameters:
        - $ref: '#/components/parameters/MasterRowId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MachineInput' }
      responses:
        '200':
          description: The machine.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Machine' }
        default: { $ref: '#/components/responses/Problem' }

  /office/machines/{id}/meter-corrections:
    post:
      operationId: correctMeters
      summary: Append new meter values to a machine's history
      description: Idempotent on the body's `id`.
      parameters:
        - $ref: '#/components/parameters/MasterRowId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MeterCorrection' }
      responses:
        '200':
          description: The machine with its last readings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Machine' }
        default: { $ref: '#/components/responses/Problem' }

  /office/visits:
    get:
      operationId: listVisits
      summary: List visits, newest first
      parameters:
        - { name: venueId, in: query, schema: { $ref: '#/components/schemas/MasterId' } }
        - { name: userId, in: query, schema: { type: string, format: uuid } }
        - { name: state, in: query, schema: { $ref: '#/components/schemas/VisitState' } }
        - name: from
          in: query
          description: Inclusive lower bound of `effectiveAt`.
          schema: { type: string, format: date-time }
        - name: to
          in: query
          description: Exclusive upper bound of `effectiveAt`.
          schema: { type: string, format: date-time }
        - name: flagged
          in: query
          description: When true, only visits with an unreviewed flag.
          schema: { type: boolean }
        - name: search
          in: query
          description: Part of a venue's name, or a receipt number.
          schema: { type: string, maxLength: 200 }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitPage' }
        default: { $ref: '#/components/responses/Problem' }

  /office/visits/{id}:
    get:
      operationId: getVisit
      summary: Get a visit's current revision
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitDetail' }
        default: { $ref: '#/components/responses/Problem' }

  /office/visits/{id}/reject:
    post:
      operationId: rejectVisit
      summary: Ask the collector for a correction
      description: Debt and meters are unchanged until the next revision arrives.
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RejectRequest' }
      responses:
        '200':
          description: The rejected visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitDetail' }
        default: { $ref: '#/components/responses/Problem' }

  /office/visits/{id}/void:
    post:
      operationId: voidVisit
      summary: Remove a visit's readings and what they charged
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoidRequest' }
      responses:
        '200':
          description: The voided visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitDetail' }
        default: { $ref: '#/components/responses/Problem' }

  /office/movements/{id}/apply:
    post:
      operationId: applyMovement
      summary: Move the machine to a pending movement's destination
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The movement's state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MovementStatus' }
        default: { $ref: '#/components/responses/Problem' }

  /office/movements/{id}/cancel:
    post:
      operationId: cancelMovement
      summary: Cancel a pending movement
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The movement's state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MovementStatus' }
        default: { $ref: '#/components/responses/Problem' }

  /office/day-reports:
    get:
      operationId: listDayReports
      summary: List day reports, newest first
      parameters:
        - { name: userId, in: query, schema: { type: string, format: uuid } }
        - { name: state, in: query, schema: { $ref: '#/components/schemas/DayReportState' } }
        - { name: page, in: query, schema: { type: integer, minimum: 1, maximum: 1000000, default: 1 } }
      responses:
        '200':
          description: At most 50 reports.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DayReportPage' }
        default: { $ref: '#/components/responses/Problem' }

  /office/day-reports/{id}:
    get:
      operationId: getDayReport
      summary: Get a day report, compared with the server's record of its visits
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DayReportDetail' }
        default: { $ref: '#/components/responses/Problem' }

  /office/day-reports/{id}/confirm:
    post:
      operationId: confirmDayReport
      summary: Record what the office received
      description: A later request corrects the confirmation. An equal one changes nothing.
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConfirmationInput' }
      responses:
        '200':
          description: The confirmed report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DayReportDetail' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    collectorToken: { type: http, scheme: bearer, description: The token of a user with role `collector`. }
    officeToken: { type: http, scheme: bearer, description: The token of a user with role `office`. }

  parameters:
    Since:
      name: since
      in: query
      description: The `nextSince` of an earlier response from the same route.
      schema: { type: string, format: date-time }
    MasterRowId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/MasterId' } }
    RecordId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }

  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/ProblemDetails' }

  schemas:
    MasterId:
      type: string
      description: A venue or machine id, chosen by the office.
      pattern: '^[A-Za-z0-9][A-Za-z0-9 ._/-]{0,63}$'
    Name: { type: string, minLength: 1, maxLength: 200 }
    ShortText: { type: string, maxLength: 200 }
    Note: { type: string, maxLength: 2000 }
    Reason: { type: string, minLength: 1, maxLength: 2000 }
    Percentage: { type: number, format: double, minimum: 0, maximum: 100 }
    OwnPercentage:
      type: number
      format: double
      description: A machine's own term. Null means the venue's.
      minimum: 0
      maximum: 100
      nullable: true
    AmountCents: { type: integer, format: int64, minimum: 0, maximum: 99999999999 }
    SignedCents: { type: integer, format: int64, minimum: -999999999999999, maximum: 999999999999999 }
    MeterValue: { type: integer, format: int64, minimum: 0, maximum: 999999999999 }
    NullableMeterValue: { type: integer, format: int64, minimum: 0, maximum: 999999999999, nullable: true }
    MeterMultiplier:
      type: number
      format: double
      description: The value of one meter unit, with at most 2 decimals.
      minimum: 0.01
      maximum: 100
    MeterDigits: { type: integer, minimum: 4, maximum: 12, default: 8 }

    Role: { type: string, enum: [collector, office], x-go-type: domain.Role }
    TaxBasis: { type: string, enum: [net, grossIn], default: net, x-go-type: domain.TaxBasis }
    TaxRemitter: { type: string, enum: [venue, operator], default: venue, x-go-type: domain.TaxRemitter }
    MachineKind: { type: string, enum: [slot, changeMachine, vlt], x-go-type: domain.MachineKind }
    MachineStatus: { type: string, enum: [active, outOfService, removed], x-go-type: domain.MachineStatus }
    VisitKind: { type: string, enum: [collection, service], default: collection, x-go-type: domain.VisitKind }
    VisitState: { type: string, enum: [accepted, rejected, voided], x-go-type: domain.VisitState }
    MovementAction: { type: string, enum: [install, remove, transfer], x-go-type: domain.MovementAction }
    MovementState: { type: string, enum: [pending, applied, cancelled], x-go-type: domain.MovementState }

    ProblemCode:
      type: string
      x-go-type: domain.ErrorCode
      enum:
        - invalid_credentials
        - token_invalid
        - device_revoked
        - user_deactivated
        - forbidden
        - not_found
        - method_not_allowed
        - malformed_request
        - request_too_large
        - rate_limited
        - validation_failed
        - reading_below_previous
        - reading_out_of_range
        - amount_out_of_range
        - totals_mismatch
        - already_exists
        - revision_conflict
        - state_conflict
        - unavailable
        - internal_error

    ProblemDetails:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string, description: Technical English. Clients translate `code` instead. }
        field: { type: string, description: 'The first invalid field, such as `readings[0].in`.' }

    Credentials:
      type: object
      x-go-type: domain.Credentials
      required: [username, password, deviceId]
      properties:
        username: { $ref: '#/components/schemas/Name' }
        password: { type: string, minLength: 1, maxLength: 200 }
        deviceId: { type: string, pattern: '^[A-Za-z0-9._:-]{1,100}$' }

    LoginResult:
      type: object
      x-go-type: domain.LoginResult
      required: [token, expiresAt, user, company, receiptSeries]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
        company: { $ref: '#/components/schemas/Company' }
        receiptSeries: { type: string, description: The prefix of this device's receipt numbers. }

    UserInput:
      type: object
      x-go-type: domain.UserInput
      required: [username, displayName, password, role]
      properties:
        username: { $ref: '#/components/schemas/Name' }
        displayName: { $ref: '#/components/schemas/Name' }
        password: { type: string, minLength: 8, maxLength: 72 }
        role: { $ref: '#/components/schemas/Role' }

    User:
      type: object
      x-go-type: domain.User
      required: [id, username, displayName, role, active]
      properties:
        id: { type: string, format: uuid }
        username: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }

    CompanyInput:
      type: object
      x-go-type: domain.CompanyInput
      required: [name, address, taxId, currency, timeZone]
      properties:
        name: { $ref: '#/components/schemas/ShortText' }
        address: { $ref: '#/components/schemas/ShortText' }
        taxId: { $ref: '#/components/schemas/ShortText' }
        currency: { type: string, description: An ISO 4217 code., pattern: '^[A-Z]{3}$' }
        timeZone: { type: string, description: An IANA time zone name., maxLength: 200 }

    Company:
      x-go-type: domain.Company
      allOf:
        - $ref: '#/components/schemas/CompanyInput'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }

    VenueInput:
      type: object
      x-go-type: domain.VenueInput
      required: [name, town, managerName, managerSharePct, taxRatePct, active]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        town: { $ref: '#/components/schemas/ShortText' }
        managerName: { $ref: '#/components/schemas/ShortText' }
        managerSharePct: { $ref: '#/components/schemas/Percentage' }
        taxRatePct: { $ref: '#/components/schemas/Percentage' }
        taxBasis: { $ref: '#/components/schemas/TaxBasis' }
        taxRemitter: { $ref: '#/components/schemas/TaxRemitter' }
        visitIntervalDays: { type: integer, minimum: 1, maximum: 365, default: 7 }
        active: { type: boolean }

    Venue:
      x-go-type: domain.Venue
      allOf:
        - $ref: '#/components/schemas/VenueInput'
        - type: object
          required:
            [
              id,
              taxBasis,
              taxRemitter,
              visitIntervalDays,
              residualDebtCents,
              lastVisitId,
              lastVisitAt,
              recentNets,
              updatedAt,
            ]
          properties:
            id: { $ref: '#/components/schemas/MasterId' }
            taxBasis: { $ref: '#/components/schemas/TaxBasis' }
            taxRemitter: { $ref: '#/components/schemas/TaxRemitter' }
            visitIntervalDays: { type: integer }
            residualDebtCents: { $ref: '#/components/schemas/SignedCents' }
            lastVisitId:
              type: string
              format: uuid
              nullable: true
              description: The newest unvoided visit of either kind.
            lastVisitAt:
              type: string
              format: date-time
              nullable: true
              description: The `effectiveAt` of `lastVisitId`.
            recentNets:
              type: array
              description: The last 10 unvoided collections, oldest first.
              items: { $ref: '#/components/schemas/RecentNet' }
            updatedAt: { type: string, format: date-time }

    RecentNet:
      type: object
      x-go-type: domain.RecentNet
      required: [visitId, closedAt, netCents]
      properties:
        visitId: { type: string, format: uuid }
        closedAt: { type: string, format: date-time, description: The visit's `effectiveAt`. }
        netCents: { $ref: '#/components/schemas/SignedCents' }

    MachineInput:
      type: object
      x-go-type: domain.MachineInput
      required: [venueId, code, kind, serial, meterMultiplier, status]
      properties:
        venueId: { type: string, nullable: true, description: Null for a machine in the warehouse. }
        code: { $ref: '#/components/schemas/Name' }
        kind: { $ref: '#/components/schemas/MachineKind' }
        serial: { $ref: '#/components/schemas/ShortText' }
        meterMultiplier: { $ref: '#/components/schemas/MeterMultiplier' }
        meterDigits: { $ref: '#/components/schemas/MeterDigits' }
        status: { $ref: '#/components/schemas/MachineStatus' }
        taxRatePct: { $ref: '#/components/schemas/OwnPercentage' }
        managerSharePct: { $ref: '#/components/schemas/OwnPercentage' }
        lastIn: { $ref: '#/components/schemas/NullableMeterValue' }
        lastOut: { $ref: '#/components/schemas/NullableMeterValue' }
      description: '`lastIn` and `lastOut` are the opening values, and count on creation only.'

    Machine:
      x-go-type: domain.Machine
      allOf:
        - $ref: '#/components/schemas/MachineInput'
        - type: object
          required:
            - id
            - meterDigits
            - taxRatePct
            - managerSharePct
            - lastIn
            - lastOut
            - lastReadAt
            - openBreakdowns
            - pendingMovements
            - medianDailyInCents
            - medianPayoutPct
            - updatedAt
          properties:
            id: { $ref: '#/components/schemas/MasterId' }
            meterDigits: { $ref: '#/components/schemas/MeterDigits' }
            taxRatePct: { $ref: '#/components/schemas/OwnPercentage' }
            managerSharePct: { $ref: '#/components/schemas/OwnPercentage' }
            lastIn: { $ref: '#/components/schemas/NullableMeterValue' }
            lastOut: { $ref: '#/components/schemas/NullableMeterValue' }
            lastReadAt: { type: string, format: date-time, nullable: true }
            openBreakdowns:
              type: array
              description: Oldest first.
              items: { $ref: '#/components/schemas/OpenBreakdown' }
            pendingMovements:
              type: array
              description: Oldest first. The machine stands at the destination of the last one.
              items: { $ref: '#/components/schemas/PendingMovement' }
            medianDailyInCents: { type: integer, format: int64, nullable: true }
            medianPayoutPct: { type: number, format: double, nullable: true }
            updatedAt: { type: string, format: date-time }

    OpenBreakdown:
      type: object
      x-go-type: domain.OpenBreakdown
      required: [id, description, outOfService, reportedAt]
      properties:
        id: { type: string, format: uuid }
        description: { type: string }
        outOfService: { type: boolean }
        reportedAt: { type: string, format: date-time }

    PendingMovement:
      type: object
      x-go-type: domain.PendingMovement
      required: [id, action, destinationVenueId]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/MovementAction' }
        destinationVenueId: { type: string, nullable: true, description: Null for the warehouse. }

    MasterData:
      type: object
      x-go-type: domain.MasterData
      required: [company, venues, machines, nextSince]
      properties:
        company: { $ref: '#/components/schemas/Company' }
        venues: { type: array, items: { $ref: '#/components/schemas/Venue' } }
        machines: { type: array, items: { $ref: '#/components/schemas/Machine' } }
        nextSince: { type: string }

    DebtAdjustment:
      type: object
      x-go-type: domain.DebtAdjustment
      required: [id, amountCents, reason]
      properties:
        id: { type: string, format: uuid }
        amountCents: { type: integer, format: int64, minimum: -99999999999, maximum: 99999999999 }
        reason: { $ref: '#/components/schemas/Reason' }

    MeterCorrection:
      type: object
      x-go-type: domain.MeterCorrection
      required: [id, lastIn, lastOut, reason]
      properties:
        id: { type: string, format: uuid }
        lastIn: { $ref: '#/components/schemas/MeterValue' }
        lastOut: { $ref: '#/components/schemas/MeterValue' }
        reason: { $ref: '#/components/schemas/Reason' }

    Visit:
      type: object
      x-go-type: domain.Visit
      required:
        - id
        - revision
        - receiptNumber
        - venueId
        - userId
        - startedAt
        - closedAt
        - managerSharePct
        - taxRatePct
        - oldResidualDebtCents
        - discountCents
        - newResidualDebtCents
        - readings
        - cashOps
        - breakdowns
        - movements
        - payments
        - totals
      properties:
        id: { type: string, format: uuid }
        revision: { type: integer, minimum: 1, maximum: 1000000 }
        kind: { $ref: '#/components/schemas/VisitKind' }
        receiptNumber: { type: string, minLength: 1, maxLength: 40 }
        venueId: { $ref: '#/components/schemas/MasterId' }
        userId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
        lat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        lng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
        managerSharePct: { $ref: '#/components/schemas/Percentage' }
        taxRatePct: { $ref: '#/components/schemas/Percentage' }
        taxBasis: { $ref: '#/components/schemas/TaxBasis' }
        taxRemitter: { $ref: '#/components/schemas/TaxRemitter' }
        oldResidualDebtCents: { $ref: '#/components/schemas/SignedCents' }
        discountCents: { $ref: '#/components/schemas/AmountCents' }
        newResidualDebtCents: { $ref: '#/components/schemas/SignedCents' }
        debtAdjustmentReason: { $ref: '#/components/schemas/Note' }
        signatureSvgPath:
          type: string
          description: The manager's signature, as SVG path data in a 600 by 300 view box.
          pattern: '^[A-Za-z0-9 ,.+-]*$'
          maxLength: 50000
          nullable: true
        readings: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/Reading' } }
        cashOps: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/CashOp' } }
        breakdowns: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/Breakdown' } }
        movements: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/Movement' } }
        payments: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/Payment' } }
        totals: { $ref: '#/components/schemas/Totals' }

    Reading:
      type: object
      x-go-type: domain.Reading
      description: '`prevIn` and `prevOut` are both null for a baseline.'
      required: [id, machineId, machineKind, prevIn, prevOut, in, out, rollover, meterMultiplier, meterDigits]
      properties:
        id: { type: string, format: uuid }
        machineId: { $ref: '#/components/schemas/MasterId' }
        machineKind: { $ref: '#/components/schemas/MachineKind' }
        prevIn: { $ref: '#/components/schemas/NullableMeterValue' }
        prevOut: { $ref: '#/components/schemas/NullableMeterValue' }
        in: { $ref: '#/components/schemas/MeterValue' }
        out: { $ref: '#/components/schemas/MeterValue' }
        rollover: { type: boolean }
        meterMultiplier: { $ref: '#/components/schemas/MeterMultiplier' }
        meterDigits: { $ref: '#/components/schemas/MeterDigits' }
        taxRatePct: { $ref: '#/components/schemas/OwnPercentage' }
        managerSharePct: { $ref: '#/components/schemas/OwnPercentage' }
        meterReset: { $ref: '#/components/schemas/MeterReset' }
        countedCashCents: { type: integer, format: int64, minimum: 0, maximum: 99999999999, nullable: true }
        photoId: { type: string, format: uuid, nullable: true }
        note: { $ref: '#/components/schemas/Note' }

    MeterReset:
      type: object
      x-go-type: domain.MeterReset
      description: The last values of the old meters and the first values of the new ones.
      nullable: true
      required: [finalIn, finalOut, initialIn, initialOut]
      properties:
        finalIn: { $ref: '#/components/schemas/MeterValue' }
        finalOut: { $ref: '#/components/schemas/MeterValue' }
        initialIn: { $ref: '#/components/schemas/MeterValue' }
        initialOut: { $ref: '#/components/schemas/MeterValue' }

    CashOp:
      type: object
      x-go-type: domain.CashOp
      required: [id, type, amountCents]
      properties:
        id: { type: string, format: uuid }
        type: { type: string, enum: [refill, advance, loan, expense] }
        amountCents: { $ref: '#/components/schemas/AmountCents' }
        machineId: { type: string, maxLength: 64, nullable: true }
        category:
          type: string
          description: An expense's category. The app sends `fuel`, `parts` or `other`.
          maxLength: 200
          nullable: true
        fundingSource: { type: string, enum: [venue, operator], default: venue }
        photoId: { type: string, format: uuid, nullable: true }
        note: { $ref: '#/components/schemas/Note' }

    Breakdown:
      type: object
      x-go-type: domain.Breakdown
      required: [id, machineId, description, status]
      properties:
        id: { type: string, format: uuid }
        machineId: { $ref: '#/components/schemas/MasterId' }
        description: { $ref: '#/components/schemas/Note' }
        status: { type: string, enum: [open, fixed] }
        outOfService: { type: boolean, default: false }
        fixedBreakdownId:
          type: string
          format: uuid
          nullable: true
          description: The earlier breakdown that this one closes.

    Movement:
      type: object
      x-go-type: domain.Movement
      required: [id, machineId, action]
      properties:
        id: { type: string, format: uuid }
        machineId: { $ref: '#/components/schemas/MasterId' }
        action: { $ref: '#/components/schemas/MovementAction' }
        targetVenueId:
          type: string
          description: Required for a transfer. An install targets the visit's venue.
          maxLength: 64
          nullable: true
        state: { $ref: '#/components/schemas/MovementState' }
      description: The server ignores `state` in a submission and sets it in office responses.

    Payment:
      type: object
      x-go-type: domain.Payment
      required: [id, method, amountCents]
      properties:
        id: { type: string, format: uuid }
        method: { type: string, enum: [cash, cheque, transfer, repayment] }
        amountCents: { $ref: '#/components/schemas/AmountCents' }
        direction: { type: string, enum: [fromVenue, toVenue], default: fromVenue }
        reference: { $ref: '#/components/schemas/ShortText' }

    Totals:
      type: object
      x-go-type: domain.Totals
      required:
        - grossInCents
        - grossOutCents
        - totalNetCents
        - taxCents
        - taxableNetCents
        - venueShareCents
        - operatorShareCents
        - refillsCents
        - advancesCents
        - loansCents
        - expensesCents
        - amountDueCents
        - paidCents
        - debtAdjustmentCents
      properties:
        grossInCents: { $ref: '#/components/schemas/SignedCents' }
        grossOutCents: { $ref: '#/components/schemas/SignedCents' }
        totalNetCents: { $ref: '#/components/schemas/SignedCents' }
        taxCents: { $ref: '#/components/schemas/SignedCents' }
        taxableNetCents: { $ref: '#/components/schemas/SignedCents' }
        venueShareCents: { $ref: '#/components/schemas/SignedCents' }
        operatorShareCents: { $ref: '#/components/schemas/SignedCents' }
        refillsCents: { $ref: '#/components/schemas/SignedCents' }
        advancesCents: { $ref: '#/components/schemas/SignedCents' }
        loansCents: { $ref: '#/components/schemas/SignedCents' }
        expensesCents: { $ref: '#/components/schemas/SignedCents' }
        amountDueCents: { $ref: '#/components/schemas/SignedCents' }
        paidCents: { $ref: '#/components/schemas/SignedCents' }
        debtAdjustmentCents: { $ref: '#/components/schemas/SignedCents' }

    PreviousReading:
      type: object
      x-go-type: domain.PreviousReading
      required: [machineId, prevIn, prevOut]
      properties:
        machineId: { $ref: '#/components/schemas/MasterId' }
        prevIn: { $ref: '#/components/schemas/NullableMeterValue' }
        prevOut: { $ref: '#/components/schemas/NullableMeterValue' }

    VisitStatus:
      type: object
      x-go-type: domain.VisitStatus
      required: [id, revision, state, rejectReason, previousReadings, missingPhotoIds, keepCashEntries]
      properties:
        id: { type: string, format: uuid }
        revision: { type: integer, description: The revision that the server holds as current. }
        state: { $ref: '#/components/schemas/VisitState' }
        rejectReason: { type: string, nullable: true, description: The reason for a rejection or a void. }
        previousReadings:
          type: array
          description: >
            Empty unless the visit is rejected. Then it holds the history entry just before the visit
            for each machine that the visit read or that stands at its venue.
          items: { $ref: '#/components/schemas/PreviousReading' }
        missingPhotoIds: { type: array, items: { type: string, format: uuid } }
        keepCashEntries: { type: boolean, description: True when a voided visit's cash entries still count. }

    VisitAcknowledgement:
      x-go-type: domain.VisitAcknowledgement
      allOf:
        - $ref: '#/components/schemas/VisitStatus'
        - type: object
          required: [venue, machines, refusedPhotoIds]
          properties:
            venue: { $ref: '#/components/schemas/Venue' }
            machines:
              type: array
              description: The venue's machines and every machine that the visit refers to.
              items: { $ref: '#/components/schemas/Machine' }
            refusedPhotoIds:
              type: array
              description: >
                Photos of this request that are not JPEG files, exceed the size limit,
                or have the id of another visit's photo.
              items: { type: string, format: uuid }

    MovementStatus:
      type: object
      x-go-type: domain.MovementStatus
      required: [id, state]
      properties:
        id: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/MovementState' }

    VisitChanges:
      type: object
      x-go-type: domain.VisitChanges
      required: [visits, movements, dayReports, nextSince]
      properties:
        visits: { type: array, items: { $ref: '#/components/schemas/VisitStatus' } }
        movements: { type: array, items: { $ref: '#/components/schemas/MovementStatus' } }
        dayReports: { type: array, items: { $ref: '#/components/schemas/DayReportStatus' } }
        nextSince: { type: string }

    Flag:
      type: object
      x-go-type: domain.Flag
      required: [id, code, machineId, amountCents, relatedVisitId, detail, reviewedAt]
      properties:
        id: { type: integer, format: int64 }
        code:
          type: string
          enum:
            - meter_gap
            - meter_overlap
            - outdated_terms
            - outdated_debt
            - inactive_venue
            - wrong_venue
            - rollover
            - meter_reset
            - debt_adjustment
            - cash_variance
            - missing_photo
            - duplicate_receipt_number
            - clock_skew
        machineId: { type: string, nullable: true }
        amountCents: { type: integer, format: int64, nullable: true }
        relatedVisitId: { type: string, format: uuid, nullable: true }
        detail:
          type: object
          description: The values that disagree, by name.
          additionalProperties: true
        reviewedAt: { type: string, format: date-time, nullable: true }

    VisitOfficeFields:
      type: object
      x-go-type: domain.VisitOfficeFields
      required: [state, rejectReason, venueName, userDisplayName, effectiveAt, receivedAt, flags]
      properties:
        state: { $ref: '#/components/schemas/VisitState' }
        rejectReason: { type: string, nullable: true }
        venueName: { type: string }
        userDisplayName: { type: string }
        effectiveAt:
          type: string
          format: date-time
          description: The first `closedAt`, corrected for clock skew and capped at `receivedAt`.
        receivedAt: { type: string, format: date-time }
        flags: { type: array, items: { $ref: '#/components/schemas/Flag' } }

    VisitDetail:
      x-go-type: domain.VisitDetail
      allOf:
        - $ref: '#/components/schemas/Visit'
        - $ref: '#/components/schemas/VisitOfficeFields'

    VisitSummary:
      x-go-type: domain.VisitSummary
      allOf:
        - $ref: '#/components/schemas/VisitOfficeFields'
        - type: object
          required:
            [id, revision, kind, receiptNumber, venueId, userId, closedAt, newResidualDebtCents, totals]
          properties:
            id: { type: string, format: uuid }
            revision: { type: integer }
            kind: { $ref: '#/components/schemas/VisitKind' }
            receiptNumber: { type: string }
            venueId: { $ref: '#/components/schemas/MasterId' }
            userId: { type: string, format: uuid }
            closedAt: { type: string, format: date-time }
            newResidualDebtCents: { $ref: '#/components/schemas/SignedCents' }
            totals: { $ref: '#/components/schemas/Totals' }

    VisitPage:
      type: object
      x-go-type: domain.VisitPage
      required: [visits, nextCursor]
      properties:
        visits: { type: array, items: { $ref: '#/components/schemas/VisitSummary' } }
        nextCursor: { type: string, nullable: true }

    RejectRequest:
      type: object
      x-go-type: domain.RejectRequest
      required: [revision, reason]
      properties:
        revision: { type: integer, minimum: 1 }
        reason: { $ref: '#/components/schemas/Reason' }

    VoidRequest:
      type: object
      x-go-type: domain.VoidRequest
      required: [revision, reason, keepCashEntries]
      properties:
        revision: { type: integer, minimum: 1 }
        reason: { $ref: '#/components/schemas/Reason' }
        keepCashEntries:
          type: boolean
          description: Whether the visit's payments, advances, refills and loans stay in the ledger.

    CashFlows:
      type: object
      x-go-type: domain.CashFlows
      description: >
        Payments from venues by method, then what the collector paid out.
        A value is negative only where it reverses part of an earlier day report.
      required:
        [
          cashCents,
          repaymentCents,
          chequeCents,
          transferCents,
          cashToVenuesCents,
          nonCashToVenuesCents,
          loansCents,
          operatorRefillsCents,
          expensesCents,
        ]
      properties:
        cashCents: { $ref: '#/components/schemas/SignedCents' }
        repaymentCents: { $ref: '#/components/schemas/SignedCents' }
        chequeCents: { $ref: '#/components/schemas/SignedCents' }
        transferCents: { $ref: '#/components/schemas/SignedCents' }
        cashToVenuesCents: { $ref: '#/components/schemas/SignedCents' }
        nonCashToVenuesCents: { $ref: '#/components/schemas/SignedCents' }
        loansCents: { $ref: '#/components/schemas/SignedCents' }
        operatorRefillsCents: { $ref: '#/components/schemas/SignedCents' }
        expensesCents: { $ref: '#/components/schemas/SignedCents' }

    DayReportEntry:
      type: object
      x-go-type: domain.DayReportEntry
      description: The part of one visit's cash flows that no earlier day report covers.
      required: [visitId, revision, receiptNumber, venueName, isCorrection, flows]
      properties:
        visitId: { type: string, format: uuid }
        revision: { type: integer, minimum: 1 }
        receiptNumber: { $ref: '#/components/schemas/ShortText' }
        venueName: { $ref: '#/components/schemas/ShortText' }
        isCorrection: { type: boolean, description: Whether an earlier day report also has the visit. }
        flows: { $ref: '#/components/schemas/CashFlows' }

    DayReport:
      type: object
      x-go-type: domain.DayReport
      required:
        [id, userId, handedOverAt, openingFloatCents, entries, totals, cashInHandCents, countedCashCents]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        handedOverAt: { type: string, format: date-time }
        openingFloatCents: { $ref: '#/components/schemas/AmountCents' }
        entries: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/DayReportEntry' } }
        totals: { $ref: '#/components/schemas/CashFlows' }
        cashInHandCents: { $ref: '#/components/schemas/SignedCents' }
        countedCashCents: { $ref: '#/components/schemas/AmountCents' }
        note: { $ref: '#/components/schemas/Note' }

    DayReportState: { type: string, enum: [unconfirmed, confirmed], x-go-type: domain.DayReportState }

    ConfirmationInput:
      type: object
      x-go-type: domain.ConfirmationInput
      required: [receivedCashCents, receivedChequeCents]
      properties:
        receivedCashCents: { $ref: '#/components/schemas/AmountCents' }
        receivedChequeCents: { $ref: '#/components/schemas/AmountCents' }
        note: { $ref: '#/components/schemas/Note' }

    NullableConfirmation:
      type: object
      nullable: true
      x-go-type: domain.Confirmation
      required: [receivedCashCents, receivedChequeCents, note, confirmedAt, confirmedByName]
      properties:
        receivedCashCents: { $ref: '#/components/schemas/AmountCents' }
        receivedChequeCents: { $ref: '#/components/schemas/AmountCents' }
        note: { type: string }
        confirmedAt: { type: string, format: date-time }
        confirmedByName: { type: string }

    DayReportStatus:
      type: object
      x-go-type: domain.DayReportStatus
      required: [id, confirmation]
      properties:
        id: { type: string, format: uuid }
        confirmation: { $ref: '#/components/schemas/NullableConfirmation' }

    EntryCheck:
      type: object
      x-go-type: domain.EntryCheck
      description: '`officeFlows` is the stored visit, less its entries in other day reports.'
      required: [visitId, result, officeFlows]
      properties:
        visitId: { type: string, format: uuid }
        result: { type: string, enum: [matched, missing, different] }
        officeFlows: { $ref: '#/components/schemas/CashFlows' }

    DayReportDetail:
      x-go-type: domain.DayReportDetail
      allOf:
        - $ref: '#/components/schemas/DayReport'
        - type: object
          required: [userDisplayName, receivedAt, confirmation, checks, officeTotals, officeCashInHandCents]
          properties:
            userDisplayName: { type: string }
            receivedAt: { type: string, format: date-time }
            confirmation: { $ref: '#/components/schemas/NullableConfirmation' }
            checks:
              type: array
              description: One for each entry, in the same order.
              items: { $ref: '#/components/schemas/EntryCheck' }
            officeTotals: { $ref: '#/components/schemas/CashFlows' }
            officeCashInHandCents: { type: integer, format: int64 }

    DayReportPage:
      type: object
      required: [dayReports, hasNext]
      properties:
        dayReports: { type: array, items: { $ref: '#/components/schemas/DayReportDetail' } }
        hasNext: { type: boolean }
