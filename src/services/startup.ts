import type { Adapters, Database } from '../adapters/types';
import { prepareDatabase } from '../db/database';
import { getMetadata, setMetadata } from '../db/repositories/metadataRepository';
import { createAuthStore } from '../store/authStore';
import { createCommitStore } from '../store/commitStore';
import { createSettingsStore } from '../store/settingsStore';
import { createSyncStore } from '../store/syncStore';
import { restoreSession } from './auth/session';
import type { Runtime } from './runtime';
import { loadSettings } from './settings';

export type RuntimeLoader = () => Promise<Runtime>;

/**
 * Gives the screens and the background task one runtime, and so one sync queue. The first call
 * creates it. After a failure, the next call tries again.
 */
export function createRuntimeLoader(adapters: Adapters): RuntimeLoader {
  let runtimePromise: Promise<Runtime> | null = null;
  return () => {
    runtimePromise ??= createRuntime(adapters).catch((error: unknown) => {
      runtimePromise = null;
      throw error;
    });
    return runtimePromise;
  };
}

/** Opens the phone's storage and restores the last session. It makes no network request. */
export async function createRuntime(adapters: Adapters): Promise<Runtime> {
  const db = adapters.openDatabase();
  prepareDatabase(db);
  const runtime: Runtime = {
    adapters,
    db,
    deviceId: getOrCreateDeviceId(db, adapters),
    authStore: createAuthStore(),
    commitStore: createCommitStore(),
    settingsStore: createSettingsStore(await loadSettings(adapters)),
    syncStore: createSyncStore(),
  };
  await restoreSession(runtime);
  return runtime;
}

// The id is in the same database as the receipt counter, so a counter that restarts gets a new series.
function getOrCreateDeviceId(db: Database, adapters: Adapters): string {
  const storedId = getMetadata(db, 'deviceId');
  if (storedId) return storedId;

  const deviceId = adapters.createUuid();
  setMetadata(db, 'deviceId', deviceId);
  return deviceId;
}
