-- +goose Up
CREATE TABLE companies (
    id        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name      text NOT NULL,
    address   text NOT NULL,
    tax_id    text NOT NULL,
    currency  text NOT NULL,
    time_zone text NOT NULL
);
CREATE UNIQUE INDEX companies_single_row ON companies ((true));
INSERT INTO companies (name, address, tax_id, currency, time_zone) VALUES ('', '', '', 'EUR', 'Europe/Rome');

CREATE TABLE users (
    id            uuid PRIMARY KEY,
    username      text    NOT NULL UNIQUE,
    display_name  text    NOT NULL,
    password_hash text    NOT NULL,
    role          text    NOT NULL CHECK (role IN ('collector', 'office')),
    active        boolean NOT NULL,
    search_text   text    NOT NULL
);

CREATE TABLE devices (
    id             text PRIMARY KEY,
    receipt_series integer GENERATED ALWAYS AS IDENTITY UNIQUE,
    last_user_id   uuid        NOT NULL REFERENCES users,
    last_login_at  timestamptz NOT NULL,
    last_sync_at   timestamptz,
    revoked_at     timestamptz
);
CREATE INDEX devices_last_user_id ON devices (last_user_id);

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    user_id    uuid        NOT NULL REFERENCES users,
    device_id  text REFERENCES devices,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE audit_entries (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id    uuid REFERENCES users, -- NULL for the command line
    action     text        NOT NULL,
    entity     text        NOT NULL,
    entity_id  text        NOT NULL,
    changes    jsonb       NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_entity ON audit_entries (entity, entity_id, id);
CREATE INDEX audit_entries_created_at ON audit_entries (created_at, id);
CREATE INDEX audit_entries_entity_created_at ON audit_entries (entity, created_at, id);
CREATE INDEX audit_entries_action_created_at ON audit_entries (action, created_at, id);
CREATE INDEX audit_entries_user_created_at ON audit_entries (user_id, created_at, id);

-- +goose Down
DROP TABLE audit_entries, sessions, devices, users, companies;
