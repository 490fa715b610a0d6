import type { Runtime } from '../runtime';

export type SyncBlocker = 'signedOut' | 'offline' | 'waitingForWifi';

/** Why nothing can be sent or fetched at the moment, or null. */
export function getSyncBlocker({ authStore, settingsStore, syncStore }: Runtime): SyncBlocker | null {
  const { networkType } = syncStore.getState();
  if (!authStore.getState().token) return 'signedOut';
  if (networkType === 'none') return 'offline';
  return networkType === 'mobile' && !settingsStore.getState().syncOverMobileData ? 'waitingForWifi' : null;
}

/** Calls `listener` whenever the blocker or the token can have changed. Returns the function that unsubscribes. */
export function subscribeToSyncConditions(runtime: Runtime, listener: () => void): () => void {
  const unsubscribers = [runtime.authStore, runtime.settingsStore, runtime.syncStore].map((store) =>
    store.subscribe(listener),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
