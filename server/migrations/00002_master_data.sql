-- +goose Up
-- The sync cursor requires updated_at to be no earlier than the writing transaction's start.
-- +goose StatementBegin
CREATE FUNCTION stamp_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.updated_at = clock_timestamp();
    RETURN NEW;
END
$$;
-- +goose StatementEnd

CREATE TABLE venues (
    id                  text PRIMARY KEY,
    name                text          NOT NULL,
    town                text          NOT NULL,
    manager_name        text          NOT NULL,
    manager_share_pct   numeric(7, 4) NOT NULL CHECK (manager_share_pct BETWEEN 0 AND 100),
    tax_rate_pct        numeric(7, 4) NOT NULL CHECK (tax_rate_pct BETWEEN 0 AND 100),
    tax_basis           text          NOT NULL CHECK (tax_basis IN ('net', 'grossIn')),
    tax_remitter        text          NOT NULL CHECK (tax_remitter IN ('venue', 'operator')),
    visit_interval_days integer       NOT NULL,
    active              boolean       NOT NULL,
    search_text         text          NOT NULL,
    -- Derived from the ledger and the visits, in the transaction that changes them.
    residual_debt_cents bigint        NOT NULL,
    last_visit_id       uuid,
    last_visit_at       timestamptz,
    recent_nets         jsonb         NOT NULL,
    updated_at          timestamptz   NOT NULL
);
CREATE INDEX venues_updated_at ON venues (updated_at);
CREATE INDEX venues_search_text ON venues (search_text, id);
CREATE TRIGGER stamp_updated_at BEFORE INSERT OR UPDATE ON venues FOR EACH ROW EXECUTE FUNCTION stamp_updated_at();

CREATE TABLE machines (
    id                    text PRIMARY KEY,
    venue_id              text REFERENCES venues, -- NULL for the warehouse
    code                  text          NOT NULL,
    kind                  text          NOT NULL CHECK (kind IN ('slot', 'changeMachine', 'vlt')),
    serial                text          NOT NULL,
    meter_multiplier      numeric(5, 2) NOT NULL CHECK (meter_multiplier BETWEEN 0.01 AND 100),
    meter_digits          integer       NOT NULL CHECK (meter_digits BETWEEN 4 AND 12),
    status                text          NOT NULL CHECK (status IN ('active', 'outOfService', 'removed')),
    tax_rate_pct          numeric(7, 4) CHECK (tax_rate_pct BETWEEN 0 AND 100),
    manager_share_pct     numeric(7, 4) CHECK (manager_share_pct BETWEEN 0 AND 100),
    opening_in            bigint,
    opening_out           bigint,
    search_text           text          NOT NULL,
    -- Derived from the meter history, breakdowns and movements, in the transaction that changes them.
    last_in               bigint,
    last_out              bigint,
    last_read_at          timestamptz,
    median_daily_in_cents bigint,
    median_payout_pct     double precision,
    open_breakdowns       jsonb         NOT NULL,
    pending_movements     jsonb         NOT NULL,
    updated_at            timestamptz   NOT NULL
);
CREATE INDEX machines_updated_at ON machines (updated_at);
CREATE INDEX machines_venue_id ON machines (venue_id);
CREATE INDEX machines_search_text ON machines (search_text, id);
CREATE INDEX machines_not_active ON machines (status, search_text, id) WHERE status <> 'active';
CREATE INDEX machines_in_warehouse ON machines (search_text, id) WHERE venue_id IS NULL;
CREATE INDEX machines_with_open_breakdowns ON machines (id) WHERE open_breakdowns <> '[]';
CREATE TRIGGER stamp_updated_at BEFORE INSERT OR UPDATE ON machines FOR EACH ROW EXECUTE FUNCTION stamp_updated_at();

-- +goose Down
DROP TABLE machines, venues;
DROP FUNCTION stamp_updated_at;
