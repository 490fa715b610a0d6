import type { Adapters } from '../adapters/types';
import { prepareDatabase } from '../db/database';
import { createAuthStore } from '../store/authStore';
import { createCommitStore } from '../store/commitStore';
import { createSettingsStore } from '../store/settingsStore';
import { createSyncStore } from '../store/syncStore';
import { restoreSession } from './auth/session';
import { loadDeviceId } from './deviceId';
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
    deviceId: await loadDeviceId(db, adapters),
    authStore: createAuthStore(),
    commitStore: createCommitStore(),
    settingsStore: createSettingsStore(await loadSettings(adapters)),
    syncStore: createSyncStore(),
  };
  await restoreSession(runtime);
  return runtime;
}
