ALTER TABLE ledger_entries DISABLE TRIGGER enforce_append_only;

-- One statement empties every table, so the order of the foreign keys does not matter.
DO $$
BEGIN
    EXECUTE (
        SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM %I)', 'deleted_' || tablename, tablename), ', ') || ' SELECT'
        FROM pg_tables
        WHERE schemaname = 'public' AND tablename <> 'goose_db_version'
    );
END
$$;

ALTER TABLE ledger_entries ENABLE TRIGGER enforce_append_only;
SELECT setval(oid, 1, false) FROM pg_class WHERE relkind = 'S' AND relname NOT LIKE 'goose%';
INSERT INTO companies TABLE initial.companies;
