import type { Database } from '../../adapters/types';
import type { HandOverFormValues } from '../../domain/dayReport/handOverForm';
import type { Company } from '../../domain/types';
import { selectDocument } from '../database';

export interface SyncCursor {
  nextSince: string;
  /** The phone's time at the last fetch without `since`. */
  fullFetchAt: string;
}

interface Metadata {
  device: { id: string; hasSecureCopy: boolean };
  /** The company that the stored venues and machines belong to. */
  company: Company;
  masterCursor: SyncCursor;
  /** The cursor of the user who signed in last. */
  changesCursor: SyncCursor;
  /** One key for each user id. */
  [key: `lastSyncAt/${string}`]: string;
  /** One key for each user id. */
  [key: `handOverDraft/${string}`]: HandOverFormValues;
}

export function getMetadata<Key extends keyof Metadata>(db: Database, key: Key): Metadata[Key] | null {
  return selectDocument(db, 'SELECT data FROM metadata WHERE key = ?', [key]);
}

/** Returns whether the stored value changed. */
export function setMetadata<Key extends keyof Metadata>(
  db: Database,
  key: Key,
  value: Metadata[Key],
): boolean {
  const { changes } = db.runSync(
    `INSERT INTO metadata (key, data) VALUES (?, ?)
     ON CONFLICT (key) DO UPDATE SET data = excluded.data WHERE excluded.data <> data`,
    [key, JSON.stringify(value)],
  );
  return changes > 0;
}

export function deleteMetadata(db: Database, key: keyof Metadata): void {
  db.runSync('DELETE FROM metadata WHERE key = ?', [key]);
}

/** Makes the next fetches of visit changes and of master data full ones. */
export function deleteSyncCursors(db: Database): void {
  deleteMetadata(db, 'changesCursor');
  deleteMetadata(db, 'masterCursor');
}
