// Stores fetched master rows, for venues and machines alike.
import type { Database, SqlValue } from '../../adapters/types';
import type { Machine, Venue } from '../../domain/types';
import { selectCount } from '../database';

type MasterTable = 'venues' | 'machines';
type MasterRow = Venue | Machine;

/** Limits the text that one statement holds in memory. */
const BATCH_ROW_COUNT = 500;

/**
 * Returns the number of rows that changed. A stored row is kept only if its `updatedAt` is later.
 * `columnGetters` has one entry for each column other than `id`, `updated_at` and `data`.
 */
export function upsertMasterRows<Row extends MasterRow>(
  db: Database,
  table: MasterTable,
  rows: Row[],
  columnGetters: Record<string, (row: Row) => SqlValue>,
): number {
  const columns = ['id', 'updated_at', ...Object.keys(columnGetters)];
  const getters = Object.values(columnGetters);
  let changedCount = 0;
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    const batch = rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
    // The copied columns share one JSON parameter, because expo-sqlite converts each parameter natively.
    const params = batch.flatMap((row) => [
      JSON.stringify([row.id, Date.parse(row.updatedAt), ...getters.map((getValue) => getValue(row))]),
      JSON.stringify(row),
    ]);
    changedCount += db.runSync(buildUpsertSource(table, columns, batch.length), params).changes;
  }
  return changedCount;
}

/** Deletes the stored rows that `rows` lacks or has with another `updatedAt`, and returns their count. */
export function deleteUnmatchedRows(db: Database, table: MasterTable, rows: MasterRow[]): number {
  return db.runSync(
    `DELETE FROM ${table} WHERE id || '@' || updated_at NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map(({ id, updatedAt }) => `${id}@${Date.parse(updatedAt)}`))],
  ).changes;
}

/** Counts the `rows` whose `updatedAt` is earlier than the stored row's. */
export function countOlderRows(db: Database, table: MasterTable, rows: MasterRow[]): number {
  return selectCount(
    db,
    `SELECT count(*) AS row_count
     FROM json_each(?) AS fetched CROSS JOIN ${table} AS stored ON stored.id = fetched.value ->> 0
     WHERE fetched.value ->> 1 < stored.updated_at`,
    [JSON.stringify(rows.map(({ id, updatedAt }) => [id, Date.parse(updatedAt)]))],
  );
}

function buildUpsertSource(table: MasterTable, columns: string[], rowCount: number): string {
  const updatedColumns = [...columns.filter((column) => column !== 'id'), 'data'];
  return `INSERT INTO ${table} (${columns.join()}, data)
    SELECT ${columns.map((_, index) => `column1 ->> '$[${index}]'`).join()}, column2
    FROM (VALUES ${Array(rowCount).fill('(jsonb(?), ?)').join()}) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updatedColumns.map((column) => `${column} = excluded.${column}`).join()}
    WHERE excluded.updated_at >= updated_at AND excluded.data <> data`;
}
