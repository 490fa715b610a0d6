/**
 * Migration N is at index N − 1, and `PRAGMA user_version` holds the number applied.
 * A released migration never changes: append a new one.
 *
 * A `data` column holds the whole record as JSON. The other columns are copies for filtering and ordering.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE metadata (
    key  TEXT PRIMARY KEY,
    data TEXT NOT NULL
  );

  CREATE TABLE receipt_counters (
    company_id    TEXT PRIMARY KEY,
    series        TEXT NOT NULL,
    last_sequence INTEGER NOT NULL
  );

  CREATE TABLE venues (
    id          TEXT PRIMARY KEY,
    search_text TEXT NOT NULL,
    active      INTEGER NOT NULL,
    due_at      INTEGER NOT NULL,
    debt_cents  INTEGER NOT NULL,
    updated_at  INTEGER NOT NULL,
    data        TEXT NOT NULL
  );
  CREATE INDEX venues_search_text ON venues (search_text, active, id, due_at, debt_cents);

  CREATE TABLE machines (
    id          TEXT PRIMARY KEY,
    venue_id    TEXT,
    location_id TEXT, -- venue_id after the pending movements
    status      TEXT NOT NULL,
    kind        TEXT NOT NULL,
    code        TEXT NOT NULL COLLATE NOCASE,
    serial      TEXT NOT NULL COLLATE NOCASE,
    search_text TEXT NOT NULL,
    updated_at  INTEGER NOT NULL,
    data        TEXT NOT NULL
  );
  CREATE INDEX machines_venue_id ON machines (venue_id);
  CREATE INDEX machines_location_id ON machines (location_id, status);
  CREATE INDEX machines_code ON machines (code);
  CREATE INDEX machines_serial ON machines (serial);
  CREATE INDEX machines_with_breakdowns ON machines (id) WHERE json_array_length(data, '$.openBreakdowns') > 0;

  CREATE TABLE visits (
    id                    TEXT PRIMARY KEY,
    company_id            TEXT NOT NULL,
    user_id               TEXT NOT NULL,
    venue_id              TEXT NOT NULL,
    venue_name            TEXT NOT NULL,
    kind                  TEXT NOT NULL,
    state                 TEXT NOT NULL CHECK (state IN ('open', 'closed', 'synced', 'rejected', 'voided')),
    started_at            TEXT NOT NULL,
    closed_at             TEXT,
    receipt_number        TEXT,
    receipt_sequence      INTEGER,
    revision              INTEGER,
    acknowledged_revision INTEGER,
    reading_count         INTEGER NOT NULL,
    paid_cents            INTEGER NOT NULL,
    photo_count           INTEGER NOT NULL,
    missing_photo_count   INTEGER NOT NULL,
    has_photo_loss_notice INTEGER NOT NULL,
    is_archived           INTEGER NOT NULL,
    cash_flows            TEXT,
    reported_cash_flows   TEXT, -- not a copy: cash_flows as of the last day report that covered the visit
    data                  TEXT NOT NULL
  );
  CREATE UNIQUE INDEX visits_one_open ON visits (company_id, user_id, venue_id) WHERE state = 'open';
  CREATE INDEX visits_state ON visits (company_id, user_id, state, receipt_sequence);
  CREATE INDEX visits_closed_at ON visits (company_id, user_id, closed_at);
  CREATE INDEX visits_venue ON visits (company_id, venue_id, receipt_sequence);
  CREATE INDEX visits_unacknowledged ON visits (company_id, receipt_sequence) WHERE revision IS NOT acknowledged_revision;
  CREATE INDEX visits_closed ON visits (receipt_sequence) WHERE state = 'closed';
  CREATE INDEX visits_missing_photos ON visits (company_id, user_id, receipt_sequence) WHERE missing_photo_count > 0;
  CREATE INDEX visits_photo_loss ON visits (company_id, user_id, receipt_sequence) WHERE has_photo_loss_notice = 1;
  CREATE INDEX visits_unarchived ON visits (company_id, user_id, receipt_sequence) WHERE is_archived = 0;
  CREATE INDEX visits_unreported ON visits (company_id, user_id, receipt_sequence) WHERE cash_flows IS NOT reported_cash_flows;

  -- The machines that a visit's latest closed revision refers to, or whose records it withdraws.
  -- has_breakdown and has_movement count a withdrawn record, and has_reading does not.
  CREATE TABLE visit_machines (
    visit_id         TEXT NOT NULL REFERENCES visits ON DELETE CASCADE,
    machine_id       TEXT NOT NULL,
    receipt_sequence INTEGER NOT NULL,
    has_reading      INTEGER NOT NULL,
    has_breakdown    INTEGER NOT NULL,
    has_movement     INTEGER NOT NULL,
    PRIMARY KEY (visit_id, machine_id)
  ) WITHOUT ROWID;
  CREATE INDEX visit_machines_machine_id ON visit_machines (machine_id, receipt_sequence);
  CREATE INDEX visit_machines_movement ON visit_machines (visit_id) WHERE has_movement = 1;

  -- The photos that a visit's records or its latest closed revision refer to.
  CREATE TABLE visit_photos (
    visit_id TEXT NOT NULL REFERENCES visits ON DELETE CASCADE,
    photo_id TEXT NOT NULL,
    PRIMARY KEY (visit_id, photo_id)
  ) WITHOUT ROWID;

  -- data is the submission, which never changes. sequence orders the reports whatever the clock did.
  CREATE TABLE day_reports (
    sequence       INTEGER PRIMARY KEY,
    id             TEXT NOT NULL UNIQUE,
    company_id     TEXT NOT NULL,
    user_id        TEXT NOT NULL,
    collector_name TEXT NOT NULL,
    currency       TEXT NOT NULL,
    state          TEXT NOT NULL CHECK (state IN ('unsent', 'sent', 'confirmed')),
    confirmation   TEXT,
    data           TEXT NOT NULL
  );
  CREATE INDEX day_reports_owner ON day_reports (company_id, user_id);
  CREATE INDEX day_reports_unsent ON day_reports (sequence) WHERE state = 'unsent';

  CREATE TABLE drafts (
    visit_id TEXT NOT NULL REFERENCES visits ON DELETE CASCADE,
    form_key TEXT NOT NULL,
    data     TEXT NOT NULL,
    PRIMARY KEY (visit_id, form_key)
  );
  `,
];
