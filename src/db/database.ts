import { MIGRATIONS } from './migrations';
import type { Database, SqlValue } from '../adapters/types';

/** Configures the connection and applies each pending migration in its own transaction. */
export function prepareDatabase(db: Database, migrations = MIGRATIONS): void {
  // synchronous = FULL makes a commit survive a power loss, which WAL alone does not.
  db.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;');

  const appliedCount =
    db.getFirstSync<{ user_version: number }>('PRAGMA user_version', [])?.user_version ?? 0;
  if (appliedCount > migrations.length) {
    throw new Error(
      `user_version=${appliedCount} is above this build's migration count of ${migrations.length}`,
    );
  }
  migrations.slice(appliedCount).forEach((migration, index) => {
    db.withTransactionSync(() => {
      db.execSync(migration);
      db.execSync(`PRAGMA user_version = ${appliedCount + index + 1}`);
    });
  });
}

/** Runs a query that selects a JSON `data` column, and returns the parsed values. */
export function selectDocuments<Document>(db: Database, source: string, params: SqlValue[]): Document[] {
  return db.getAllSync<{ data: string }>(source, params).map((row) => JSON.parse(row.data) as Document);
}

export function selectDocument<Document>(db: Database, source: string, params: SqlValue[]): Document | null {
  return selectDocuments<Document>(db, source, params)[0] ?? null;
}

/** Runs a query that selects one `row_count` value. */
export function selectCount(db: Database, source: string, params: SqlValue[]): number {
  return db.getFirstSync<{ row_count: number }>(source, params)?.row_count ?? 0;
}

/** Aggregates the `id` column into one row, because each row that expo-sqlite returns has a conversion cost. */
export function selectIds(db: Database, source: string, params: SqlValue[]): string[] {
  return selectDocument<string[]>(db, `SELECT json_group_array(id) AS data FROM (${source})`, params) ?? [];
}
