-- +goose Up
-- A venue's entries sum to its residual_debt_cents. Every entry of a visit, reversals included,
-- has that visit's effective_at, so a period's entries reconcile with the period's visits.
CREATE TABLE ledger_entries (
    id             bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    venue_id       text        NOT NULL REFERENCES venues,
    kind           text        NOT NULL CHECK (kind IN ('visit', 'reversal', 'keptCash', 'adjustment')),
    amount_cents   bigint      NOT NULL,
    visit_id       uuid,
    revision       integer,
    adjustment_id  uuid,
    reason         text        NOT NULL,
    effective_at   timestamptz NOT NULL,
    arrival_number bigint      NOT NULL DEFAULT nextval('arrival_numbers'),
    posted_at      timestamptz NOT NULL,
    FOREIGN KEY (visit_id, revision) REFERENCES visit_revisions MATCH FULL,
    UNIQUE (visit_id, revision, kind)
);
CREATE UNIQUE INDEX ledger_entries_adjustment_id ON ledger_entries (adjustment_id) WHERE adjustment_id IS NOT NULL;
CREATE INDEX ledger_entries_venue_effective_at ON ledger_entries (venue_id, effective_at, id);
CREATE INDEX ledger_entries_effective_at ON ledger_entries (effective_at);

-- +goose StatementBegin
CREATE FUNCTION enforce_append_only() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER enforce_append_only BEFORE UPDATE OR DELETE ON ledger_entries EXECUTE FUNCTION enforce_append_only();

-- +goose Down
DROP TABLE ledger_entries;
DROP FUNCTION enforce_append_only;
