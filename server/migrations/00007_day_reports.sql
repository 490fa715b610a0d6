-- +goose Up
CREATE TABLE day_reports (
    id           uuid PRIMARY KEY,
    user_id      uuid        NOT NULL REFERENCES users,
    content      json        NOT NULL,
    confirmation jsonb,
    effective_at timestamptz NOT NULL, -- handedOverAt, no later than received_at
    received_at  timestamptz NOT NULL,
    updated_at   timestamptz NOT NULL
);
CREATE INDEX day_reports_effective_at ON day_reports (effective_at, id);
CREATE INDEX day_reports_user_effective_at ON day_reports (user_id, effective_at, id);
CREATE INDEX day_reports_unconfirmed ON day_reports (effective_at, id) WHERE confirmation IS NULL;
CREATE INDEX day_reports_user_updated_at ON day_reports (user_id, updated_at);
CREATE TRIGGER stamp_updated_at BEFORE INSERT OR UPDATE ON day_reports FOR EACH ROW EXECUTE FUNCTION stamp_updated_at();

-- A copy of each report's entries, to find the reports that cover a visit.
CREATE TABLE day_report_entries (
    day_report_id uuid  NOT NULL REFERENCES day_reports,
    visit_id      uuid  NOT NULL, -- no foreign key: a report can arrive before its visits
    user_id       uuid  NOT NULL REFERENCES users,
    flows         jsonb NOT NULL,
    PRIMARY KEY (day_report_id, visit_id)
);
CREATE INDEX day_report_entries_visit_user ON day_report_entries (visit_id, user_id);

-- +goose Down
DROP TABLE day_report_entries, day_reports;
