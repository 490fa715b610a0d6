// Keeps the preview's data in localStorage, so that reloading the page acts as restarting the app.
import type { KeyValueStorage } from '../../src/adapters/types';
import { MemoryDatabase } from '../fakes/database';
import type { PhotoStore, StoredPhoto } from '../fakes/photoFiles';

export const DATABASE_KEY = 'database';
export const KEY_VALUE_PREFIX = 'keyValue/';
export const SECURE_PREFIX = 'secure/';

export function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () => listKeys(prefix),
    multiGet: async (keys) => keys.map((key) => [key, localStorage.getItem(prefix + key)]),
  };
}

export function createBrowserPhotoStore(prefix: string): PhotoStore {
  return {
    get: (photoId) => JSON.parse(localStorage.getItem(prefix + photoId) ?? 'null') as StoredPhoto | null,
    set: (photoId, photo) => localStorage.setItem(prefix + photoId, JSON.stringify(photo)),
    delete: (photoId) => localStorage.removeItem(prefix + photoId),
    keys: () => listKeys(prefix),
  };
}

function listKeys(prefix: string): string[] {
  return Object.keys(localStorage)
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

export async function openBrowserDatabase(): Promise<MemoryDatabase> {
  const storedBytes = localStorage.getItem(DATABASE_KEY) ?? '';
  const db = await MemoryDatabase.open(Uint8Array.from(storedBytes, (character) => character.charCodeAt(0)));
  window.addEventListener('pagehide', () => localStorage.setItem(DATABASE_KEY, serializeDatabase(db)));
  return db;
}

export function serializeDatabase(db: MemoryDatabase): string {
  return Array.from(db.exportFile(), (byte) => String.fromCharCode(byte)).join('');
}
