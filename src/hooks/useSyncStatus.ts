import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime, useSyncState } from './useRuntime';
import { returnToSignIn } from '../services/auth/session';
import { getSyncBlocker, subscribeToSyncConditions, type SyncBlocker } from '../services/sync/blocker';
import { requestSync } from '../services/sync/scheduler';

export function useSyncBlocker(): SyncBlocker | null {
  const runtime = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToSyncConditions(runtime, listener),
    [runtime],
  );
  return useSyncExternalStore(subscribe, () => getSyncBlocker(runtime));
}

export function useSyncStatus() {
  const runtime = useRuntime();
  const blocker = useSyncBlocker();
  const isRunning = useSyncState(({ activeSync }) => activeSync !== null);
  const lastError = useSyncState((state) => state.lastError);

  /** Leads to Sign-in when there is no token. */
  function startManualSync(): void {
    if (blocker === 'signedOut') returnToSignIn(runtime, 'sync_requested');
    else void requestSync(runtime, 'manual');
  }

  return {
    blocker,
    isSyncing: isRunning && !blocker,
    lastError: blocker ? null : lastError,
    startManualSync,
  };
}
