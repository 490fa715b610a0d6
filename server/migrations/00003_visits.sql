-- +goose Up
-- Histories are ordered by (effective_at, arrival_number). Visits, meter corrections and debt
-- adjustments each take a number from this sequence, and a visit's records copy its pair.
CREATE SEQUENCE arrival_numbers;

-- A visit's current revision. A voided visit keeps its totals, so sums must filter on state.
CREATE TABLE visits (
    id                      uuid PRIMARY KEY,
    revision                integer       NOT NULL,
    kind                    text          NOT NULL CHECK (kind IN ('collection', 'service')),
    receipt_number          text          NOT NULL,
    venue_id                text          NOT NULL REFERENCES venues,
    user_id                 uuid          NOT NULL REFERENCES users,
    started_at              timestamptz   NOT NULL,
    closed_at               timestamptz   NOT NULL, -- of the first stored revision
    lat                     double precision,
    lng                     double precision,
    manager_share_pct       numeric(7, 4) NOT NULL,
    tax_rate_pct            numeric(7, 4) NOT NULL,
    tax_basis               text          NOT NULL,
    tax_remitter            text          NOT NULL,
    old_residual_debt_cents bigint        NOT NULL,
    discount_cents          bigint        NOT NULL,
    new_residual_debt_cents bigint        NOT NULL,
    debt_adjustment_reason  text          NOT NULL,
    gross_in_cents          bigint        NOT NULL,
    gross_out_cents         bigint        NOT NULL,
    total_net_cents         bigint        NOT NULL,
    tax_cents               bigint        NOT NULL,
    taxable_net_cents       bigint        NOT NULL,
    venue_share_cents       bigint        NOT NULL,
    operator_share_cents    bigint        NOT NULL,
    refills_cents           bigint        NOT NULL,
    advances_cents          bigint        NOT NULL,
    loans_cents             bigint        NOT NULL,
    expenses_cents          bigint        NOT NULL,
    amount_due_cents        bigint        NOT NULL,
    paid_cents              bigint        NOT NULL,
    debt_adjustment_cents   bigint        NOT NULL,
    state                   text          NOT NULL CHECK (state IN ('accepted', 'rejected', 'voided')),
    reject_reason           text,
    keep_cash_entries       boolean       NOT NULL,
    missing_photo_ids       jsonb         NOT NULL,
    clock_skew_seconds      bigint        NOT NULL,
    effective_at            timestamptz   NOT NULL,
    arrival_number          bigint        NOT NULL DEFAULT nextval('arrival_numbers'),
    received_at             timestamptz   NOT NULL, -- of the first stored revision
    updated_at              timestamptz   NOT NULL
);
CREATE INDEX visits_position ON visits (effective_at, arrival_number) INCLUDE (state, total_net_cents);
CREATE INDEX visits_venue_position ON visits (venue_id, effective_at, arrival_number);
CREATE INDEX visits_user_position ON visits (user_id, effective_at, arrival_number);
CREATE INDEX visits_state_position ON visits (state, effective_at, arrival_number) WHERE state <> 'accepted';
CREATE INDEX visits_user_updated_at ON visits (user_id, updated_at);
CREATE INDEX visits_receipt_number ON visits (receipt_number, arrival_number);
CREATE TRIGGER stamp_updated_at BEFORE INSERT OR UPDATE ON visits FOR EACH ROW EXECUTE FUNCTION stamp_updated_at();

CREATE TABLE visit_revisions (
    visit_id    uuid        NOT NULL REFERENCES visits,
    revision    integer     NOT NULL,
    content     json        NOT NULL,
    device_id   text,
    received_at timestamptz NOT NULL,
    PRIMARY KEY (visit_id, revision)
);

-- readings, cash_ops, payments and breakdowns hold only the records that count: those of the
-- current revision, and of a voided visit only the cash entries that the office kept.
CREATE TABLE readings (
    visit_id           uuid          NOT NULL REFERENCES visits,
    id                 uuid          NOT NULL,
    machine_id         text          NOT NULL REFERENCES machines,
    machine_kind       text          NOT NULL,
    prev_in            bigint,
    prev_out           bigint,
    meter_in           bigint        NOT NULL,
    meter_out          bigint        NOT NULL,
    rollover           boolean       NOT NULL,
    meter_multiplier   numeric(5, 2) NOT NULL,
    meter_digits       integer       NOT NULL,
    tax_rate_pct       numeric(7, 4),
    manager_share_pct  numeric(7, 4),
    meter_reset        jsonb,
    counted_cash_cents bigint,
    photo_id           uuid,
    note               text          NOT NULL,
    gross_in_cents     bigint        NOT NULL,
    gross_out_cents    bigint        NOT NULL,
    net_cents          bigint        NOT NULL,
    tax_cents          bigint        NOT NULL, -- this and the next are the reading's part of the visit's
    venue_share_cents  bigint        NOT NULL,
    effective_at       timestamptz   NOT NULL,
    arrival_number     bigint        NOT NULL,
    PRIMARY KEY (visit_id, id)
);
CREATE INDEX readings_machine_position ON readings (machine_id, effective_at, arrival_number);
CREATE INDEX readings_effective_at ON readings (effective_at);

CREATE TABLE cash_ops (
    visit_id       uuid   NOT NULL REFERENCES visits,
    id             uuid   NOT NULL,
    type           text   NOT NULL CHECK (type IN ('refill', 'advance', 'loan', 'expense')),
    amount_cents   bigint NOT NULL,
    machine_id     text REFERENCES machines,
    category       text,
    funding_source text   NOT NULL CHECK (funding_source IN ('venue', 'operator')),
    photo_id       uuid,
    note           text   NOT NULL,
    PRIMARY KEY (visit_id, id)
);

CREATE TABLE payments (
    visit_id     uuid   NOT NULL REFERENCES visits,
    id           uuid   NOT NULL,
    method       text   NOT NULL CHECK (method IN ('cash', 'cheque', 'transfer', 'repayment')),
    amount_cents bigint NOT NULL,
    direction    text   NOT NULL CHECK (direction IN ('fromVenue', 'toVenue')),
    reference    text   NOT NULL,
    PRIMARY KEY (visit_id, id)
);

CREATE TABLE breakdowns (
    visit_id           uuid        NOT NULL REFERENCES visits,
    id                 uuid        NOT NULL,
    machine_id         text        NOT NULL REFERENCES machines,
    description        text        NOT NULL,
    status             text        NOT NULL CHECK (status IN ('open', 'fixed')),
    out_of_service     boolean     NOT NULL,
    fixed_breakdown_id uuid, -- no foreign key: a fix can arrive before its fault
    effective_at       timestamptz NOT NULL,
    arrival_number     bigint      NOT NULL,
    PRIMARY KEY (visit_id, id)
);
CREATE INDEX breakdowns_machine_id ON breakdowns (machine_id, fixed_breakdown_id);
CREATE INDEX breakdowns_fixed_position ON breakdowns (effective_at, arrival_number) WHERE status = 'fixed';

-- Movements are cancelled, never deleted, so that phones receive their final state.
CREATE TABLE movements (
    id                   uuid PRIMARY KEY,
    visit_id             uuid        NOT NULL REFERENCES visits,
    user_id              uuid        NOT NULL REFERENCES users,
    machine_id           text        NOT NULL REFERENCES machines,
    action               text        NOT NULL CHECK (action IN ('install', 'remove', 'transfer')),
    destination_venue_id text REFERENCES venues, -- NULL for the warehouse
    state                text        NOT NULL CHECK (state IN ('pending', 'applied', 'cancelled')),
    effective_at         timestamptz NOT NULL,
    arrival_number       bigint      NOT NULL,
    record_index         integer     NOT NULL, -- in the visit's movements
    updated_at           timestamptz NOT NULL
);
CREATE INDEX movements_visit_id ON movements (visit_id);
CREATE INDEX movements_machine_state ON movements (machine_id, state);
CREATE INDEX movements_state_position ON movements (state, effective_at, arrival_number, record_index);
CREATE INDEX movements_user_updated_at ON movements (user_id, updated_at);
CREATE TRIGGER stamp_updated_at BEFORE INSERT OR UPDATE ON movements FOR EACH ROW EXECUTE FUNCTION stamp_updated_at();

CREATE TABLE photos (
    id       uuid PRIMARY KEY,
    visit_id uuid  NOT NULL REFERENCES visits,
    content  bytea NOT NULL
);
ALTER TABLE photos ALTER content SET STORAGE EXTERNAL; -- JPEG data does not compress.
CREATE INDEX photos_visit_id ON photos (visit_id);

CREATE TABLE flags (
    id               bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    visit_id         uuid  NOT NULL REFERENCES visits,
    code             text  NOT NULL,
    machine_id       text REFERENCES machines,
    amount_cents     bigint,
    related_visit_id uuid REFERENCES visits,
    detail           jsonb NOT NULL,
    reviewed_at      timestamptz
);
CREATE INDEX flags_visit_id ON flags (visit_id);
CREATE INDEX flags_unreviewed ON flags (visit_id) WHERE reviewed_at IS NULL;

-- day_report_id, visit_id, revision, venue_id and receipt_number are copied from the body where it
-- has them, and need not match any row.
CREATE TABLE failed_submissions (
    id                bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id           uuid        NOT NULL REFERENCES users,
    device_id         text,
    kind              text        NOT NULL CHECK (kind IN ('visit', 'dayReport')),
    day_report_id     uuid,
    visit_id          uuid,
    revision          integer,
    venue_id          text        NOT NULL,
    receipt_number    text        NOT NULL,
    code              text        NOT NULL,
    field             text        NOT NULL,
    detail            text        NOT NULL,
    body              text        NOT NULL,
    body_hash         bytea       NOT NULL,
    attempt_count     integer     NOT NULL,
    first_received_at timestamptz NOT NULL,
    last_received_at  timestamptz NOT NULL,
    resolved_at       timestamptz,
    UNIQUE (body_hash, user_id)
);
CREATE INDEX failed_submissions_visit_id ON failed_submissions (visit_id);
CREATE INDEX failed_submissions_unresolved ON failed_submissions (id) WHERE resolved_at IS NULL;

-- +goose Down
DROP TABLE failed_submissions, flags, photos, movements, breakdowns, payments, cash_ops, readings, visit_revisions, visits;
DROP SEQUENCE arrival_numbers;
