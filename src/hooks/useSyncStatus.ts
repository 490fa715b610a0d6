import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from './useErrorToast';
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
  const { t } = useTranslation();
  const showToast = useErrorToast();
  const runtime = useRuntime();
  const blocker = useSyncBlocker();
  const isRunning = useSyncState(({ activeSync }) => activeSync !== null);
  const lastError = useSyncState((state) => state.lastError);

  /** Leads to Sign-in when there is no token. */
  async function startManualSync(): Promise<void> {
    if (blocker === 'signedOut') return returnToSignIn(runtime, 'sync_requested');

    await requestSync(runtime, 'manual'); // It reads the network type again, so the blocker can end.
    if (blocker && getSyncBlocker(runtime) === blocker) showToast(t(`sync.blocked.${blocker}`));
  }

  return {
    blocker,
    isSyncing: isRunning && !blocker,
    lastError: blocker ? null : lastError,
    startManualSync,
  };
}
