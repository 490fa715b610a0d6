-- +goose Up
CREATE TABLE meter_corrections (
    id             uuid PRIMARY KEY,
    machine_id     text        NOT NULL REFERENCES machines,
    last_in        bigint      NOT NULL,
    last_out       bigint      NOT NULL,
    reason         text        NOT NULL,
    effective_at   timestamptz NOT NULL,
    arrival_number bigint      NOT NULL DEFAULT nextval('arrival_numbers')
);
CREATE INDEX meter_corrections_machine_position ON meter_corrections (machine_id, effective_at, arrival_number);

-- A machine's history after its opening values. A correction appears as a baseline with no visit.
CREATE VIEW meter_history AS
SELECT machine_id, effective_at, arrival_number, id, visit_id, meter_in, meter_out,
       prev_in, prev_out, rollover, meter_reset, meter_multiplier, meter_digits, gross_in_cents, gross_out_cents
FROM readings
UNION ALL
SELECT machine_id, effective_at, arrival_number, id, NULL::uuid, last_in, last_out,
       NULL::bigint, NULL::bigint, false, NULL::jsonb, NULL::numeric(5, 2), NULL::integer, NULL::bigint, NULL::bigint
FROM meter_corrections;

-- +goose Down
DROP VIEW meter_history;
DROP TABLE meter_corrections;
