// phone.sql holds the SQLite database. phone.json holds the key-value storage, the secure storage and the photos.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Database, KeyValueStorage } from '../../src/adapters/types';
import { createFakeDevice, type FakeDevice } from '../fakes/device';

type StorageContent = Record<'keyValueStorage' | 'secureStorage' | 'photoFiles', Record<string, string>>;

export async function writePhoneFixture(directory: string, { adapters }: FakeDevice): Promise<void> {
  const { keyValueStorage, secureStorage, photoFiles } = adapters;
  const content = {
    keyValueStorage: await readItems(keyValueStorage),
    secureStorage: await readItems(secureStorage as KeyValueStorage), // The stand-in can list its keys.
    photoFiles: Object.fromEntries(photoFiles.listPhotoIds().map((id) => [id, photoFiles.getUri(id)])),
  };
  writeFileSync(path.join(directory, 'phone.json'), `${JSON.stringify(content, null, 2)}\n`);
  writeFileSync(path.join(directory, 'phone.sql'), dumpDatabase(adapters.openDatabase()));
}

/** Applies no migration. */
export async function loadPhoneFixture(directory: string, defaultApiUrl: string): Promise<FakeDevice> {
  const device = await createFakeDevice({ defaultApiUrl });
  const { adapters } = device;
  adapters.openDatabase().execSync(readFileSync(path.join(directory, 'phone.sql'), 'utf8'));

  const content = JSON.parse(readFileSync(path.join(directory, 'phone.json'), 'utf8')) as StorageContent;
  for (const storageName of ['keyValueStorage', 'secureStorage'] as const) {
    for (const item of Object.entries(content[storageName])) await adapters[storageName].setItem(...item);
  }
  for (const photo of Object.entries(content.photoFiles)) await adapters.photoFiles.importPicture(...photo);
  return device;
}

/** Every row, by table name. */
export function readPhoneTables(db: Database): Record<string, object[]> {
  const tables = db.getAllSync<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  return Object.fromEntries(
    tables.map(({ name }) => [name, db.getAllSync<object>(`SELECT * FROM ${name}`, [])]),
  );
}

function dumpDatabase(db: Database): string {
  const definitions = db.getAllSync<{ sql: string }>(
    `SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL
     UNION ALL SELECT 'PRAGMA user_version = ' || user_version FROM pragma_user_version`,
    [],
  );
  const inserts = Object.entries(readPhoneTables(db)).flatMap(([name, rows]) =>
    rows.map((row) => `INSERT INTO ${name} VALUES (${Object.values(row).map(formatLiteral).join(', ')})`),
  );
  return [...definitions.map(({ sql }) => sql), ...inserts].map((statement) => `${statement};\n`).join('');
}

function formatLiteral(value: unknown): string {
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value);
}

async function readItems(storage: KeyValueStorage): Promise<Record<string, string | null>> {
  return Object.fromEntries(await storage.multiGet(await storage.getAllKeys()));
}
