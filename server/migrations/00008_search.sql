-- +goose Up
-- A search matches any part of search_text, so it needs a trigram index. That index is on a copy,
-- because every visit writes a new version of its venue's and machines' rows, with all their indexes.
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE venue_search_texts (id text PRIMARY KEY, search_text text NOT NULL);
CREATE INDEX venue_search_texts_trigrams ON venue_search_texts USING gin (search_text gin_trgm_ops);

CREATE TABLE machine_search_texts (id text PRIMARY KEY, search_text text NOT NULL);
CREATE INDEX machine_search_texts_trigrams ON machine_search_texts USING gin (search_text gin_trgm_ops);

-- The argument is the copy's table. Inserts are copied once for each statement, which halves their cost in an import.
-- +goose StatementBegin
CREATE FUNCTION copy_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        EXECUTE format('INSERT INTO %I SELECT id, search_text FROM inserted', TG_ARGV[0]);
    ELSE
        EXECUTE format('UPDATE %I SET search_text = $1 WHERE id = $2', TG_ARGV[0]) USING NEW.search_text, NEW.id;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER copy_inserted_search_texts AFTER INSERT ON venues REFERENCING NEW TABLE AS inserted
    EXECUTE FUNCTION copy_search_text('venue_search_texts');
CREATE TRIGGER copy_updated_search_text AFTER UPDATE OF search_text ON venues FOR EACH ROW WHEN (NEW.search_text <> OLD.search_text)
    EXECUTE FUNCTION copy_search_text('venue_search_texts');
CREATE TRIGGER copy_inserted_search_texts AFTER INSERT ON machines REFERENCING NEW TABLE AS inserted
    EXECUTE FUNCTION copy_search_text('machine_search_texts');
CREATE TRIGGER copy_updated_search_text AFTER UPDATE OF search_text ON machines FOR EACH ROW WHEN (NEW.search_text <> OLD.search_text)
    EXECUTE FUNCTION copy_search_text('machine_search_texts');

INSERT INTO venue_search_texts SELECT id, search_text FROM venues;
INSERT INTO machine_search_texts SELECT id, search_text FROM machines;

-- +goose Down
DROP FUNCTION copy_search_text CASCADE;
DROP TABLE machine_search_texts, venue_search_texts;
