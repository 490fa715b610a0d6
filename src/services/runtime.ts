import type { Adapters, Database } from '../adapters/types';
import type { Session } from '../domain/types';
import type { createAuthStore } from '../store/authStore';
import type { createCommitStore } from '../store/commitStore';
import type { createSettingsStore } from '../store/settingsStore';
import type { createSyncStore } from '../store/syncStore';

/** One running app. Services take it as their first parameter and keep no module state. */
export interface Runtime {
  adapters: Adapters;
  db: Database;
  deviceId: string;
  authStore: ReturnType<typeof createAuthStore>;
  commitStore: ReturnType<typeof createCommitStore>;
  settingsStore: ReturnType<typeof createSettingsStore>;
  syncStore: ReturnType<typeof createSyncStore>;
}

/** Runs `task` in one SQLite transaction, then refreshes the screens. Transactions do not nest. */
export function runTransaction<Result>(runtime: Runtime, task: () => Result): Result {
  let result!: Result;
  runConditionalTransaction(runtime, () => {
    result = task();
    return true;
  });
  return result;
}

/** As runTransaction, but refreshes the screens only when `task` returns that it changed their data. */
export function runConditionalTransaction(runtime: Runtime, task: () => boolean): void {
  let hasChanges = false;
  runtime.db.withTransactionSync(() => {
    hasChanges = task();
  });
  if (hasChanges) runtime.commitStore.setState(({ commitCount }) => ({ commitCount: commitCount + 1 }));
}

export function findSession(runtime: Runtime): Session | null {
  return runtime.authStore.getState().session;
}

export function requireSession(runtime: Runtime): Session {
  const session = findSession(runtime);
  if (!session) throw new Error('authStore.session is null');
  return session;
}
