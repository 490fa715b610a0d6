-- +goose Up
-- A file between its preview and its confirmation, which can reach different server processes.
CREATE TABLE import_uploads (
    id          uuid PRIMARY KEY,
    schema_name text        NOT NULL,
    file_name   text        NOT NULL,
    content     bytea, -- NULL once imported
    counts      jsonb, -- NULL until imported
    expires_at  timestamptz NOT NULL
);

-- +goose Down
DROP TABLE import_uploads;
