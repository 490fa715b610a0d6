import type { Database } from '../../adapters/types';

/** `masterCompanyId` is the company that the stored venues and machines belong to. */
export type MetadataKey = 'deviceId' | 'masterCompanyId';

export function getMetadata(db: Database, key: MetadataKey): string | null {
  return db.getFirstSync<{ value: string }>('SELECT value FROM metadata WHERE key = ?', [key])?.value ?? null;
}

export function setMetadata(db: Database, key: MetadataKey, value: string): void {
  db.runSync('INSERT OR REPLACE INTO metadata (key, value) VALUES (?, ?)', [key, value]);
}
