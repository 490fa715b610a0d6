import { hasRecordWithoutItem } from './outbox';
import { runSync } from './runSync';
import type { SyncTrigger } from '../../store/syncStore';
import type { Runtime } from '../runtime';

const MIN_RETRY_DELAY_MS = 1000;

/**
 * Starts a run. Any number of requests during a run cause one more.
 * Resolves when no run is left, and never rejects.
 */
export function requestSync(runtime: Runtime, trigger: SyncTrigger): Promise<void> {
  const { syncStore } = runtime;
  // The queue starts in a microtask, so that it is registered before a subscriber can request another run.
  const activeSync = syncStore.getState().activeSync ?? Promise.resolve(runtime).then(drainTriggers);
  syncStore.setState(({ queuedTriggers }) => ({
    activeSync,
    queuedTriggers: [...new Set([...queuedTriggers, trigger])],
  }));
  return activeSync;
}

/** Requests a run now and on every automatic trigger. Returns the function that stops the triggers. */
export function startSyncScheduler(runtime: Runtime): () => void {
  const { adapters, authStore, commitStore, settingsStore, syncStore } = runtime;
  const unsubscribers = [
    authStore.subscribe(({ token }, previous) => {
      if (token && token !== previous.token) void requestSync(runtime, 'signIn');
    }),
    commitStore.subscribe(() => {
      if (hasRecordWithoutItem(runtime)) void requestSync(runtime, 'newRecord');
    }),
    adapters.subscribeToForeground(() => void requestSync(runtime, 'foreground')),
    trackNetworkType(runtime),
    syncStore.subscribe(({ networkType }, previous) => {
      const hasChanged = previous.networkType !== null && networkType !== previous.networkType;
      if (hasChanged && networkType !== 'none') void requestSync(runtime, 'network');
    }),
    settingsStore.subscribe(({ syncOverMobileData }, previous) => {
      if (syncOverMobileData && !previous.syncOverMobileData) void requestSync(runtime, 'network');
    }),
    startRetryTimer(runtime),
  ];
  void requestSync(runtime, 'startup');
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Keeps `syncStore.networkType` current. Returns the function that unsubscribes. */
export function trackNetworkType({ adapters, syncStore }: Runtime): () => void {
  return adapters.network.subscribe((networkType) => syncStore.setState({ networkType }));
}

async function drainTriggers(runtime: Runtime): Promise<void> {
  const { syncStore } = runtime;
  while (syncStore.getState().queuedTriggers.length > 0) {
    const triggers = syncStore.getState().queuedTriggers;
    syncStore.setState({ queuedTriggers: [], retryDelayMs: null });
    await runSync(runtime, triggers);
  }
  syncStore.setState({ activeSync: null });
}

function startRetryTimer(runtime: Runtime): () => void {
  let cancelTimer: (() => void) | undefined;
  const unsubscribe = runtime.syncStore.subscribe(({ retryDelayMs }, previous) => {
    if (retryDelayMs === previous.retryDelayMs) return;
    cancelTimer?.();
    if (retryDelayMs === null) return;
    cancelTimer = runtime.adapters.startTimer(
      () => void requestSync(runtime, 'retry'),
      Math.max(retryDelayMs, MIN_RETRY_DELAY_MS),
    );
  });
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
