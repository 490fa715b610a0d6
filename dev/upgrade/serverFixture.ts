import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createDatabase, getDatabaseUrl, queryDatabase } from '../go-server/database';

/** Needs pg_dump on PATH. */
export function writeServerFixture(directory: string, databaseName: string): void {
  const args = ['--inserts', '--no-owner', '--no-privileges', '--no-comments', getDatabaseUrl(databaseName)];
  const dump = execFileSync('pg_dump', args, { encoding: 'utf8' });
  // Only psql can run a line that starts with a backslash.
  const lines = dump.split('\n').filter((line) => !/^(--|\\|$)/.test(line));
  writeFileSync(path.join(directory, 'server.sql'), `${lines.join('\n')}\n`);
}

/** Creates the database, and applies no migration. */
export async function loadServerFixture(directory: string, databaseName: string): Promise<void> {
  await createDatabase(databaseName);
  await queryDatabase(databaseName, readFileSync(path.join(directory, 'server.sql'), 'utf8'));
}

/** Every row, by table name, without the `updated_at` that any update stamps. */
export async function readServerTables(databaseName: string): Promise<Record<string, object[]>> {
  const tables = await queryDatabase<{ name: string }>(
    databaseName,
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const columns = tables.map(
    ({ name }) => `ARRAY(SELECT to_jsonb(t) - 'updated_at' FROM ${name} t) AS ${name}`,
  );
  const [rowsByTable = {}] = await queryDatabase<Record<string, object[]>>(
    databaseName,
    `SELECT ${columns.join()}`,
  );
  return rowsByTable;
}

/** The definition of every column, index and constraint. */
export function readServerSchema(databaseName: string): Promise<object[]> {
  return queryDatabase(
    databaseName,
    `SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS definition
     FROM information_schema.columns WHERE table_schema = 'public'
     UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
     UNION ALL SELECT conname || ' ' || pg_get_constraintdef(oid, true)
     FROM pg_constraint WHERE connamespace = 'public'::regnamespace
     ORDER BY 1`,
  );
}
