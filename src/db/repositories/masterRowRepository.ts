// Compares fetched master rows with the stored ones, for venues and machines alike.
import type { Database } from '../../adapters/types';
import type { Machine, Venue } from '../../domain/types';
import { selectCount } from '../database';

type MasterTable = 'venues' | 'machines';
type MasterRow = Venue | Machine;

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
