import { createStore } from 'zustand/vanilla';

import type { OutboxItem, SyncErrorCode } from '../domain/sync/outboxItem';
import type { NetworkType } from '../domain/types';

export type SyncTrigger =
  'startup' | 'signIn' | 'newRecord' | 'foreground' | 'background' | 'network' | 'retry' | 'manual';

export interface SyncState {
  /** Null until the phone has reported it. */
  networkType: NetworkType | null;
  /** Resolves when the current run and any queued one have ended. Null while idle. */
  activeSync: Promise<void> | null;
  /** The triggers of the next run. */
  queuedTriggers: SyncTrigger[];
  /** A copy of the stored outbox, by storage key. */
  outbox: Record<string, OutboxItem>;
  lastSyncAt: string | null;
  /** The last run's failure, apart from those of outbox items. */
  lastError: SyncErrorCode | null;
  /** The number of consecutive runs that had a `lastError`. */
  failedRunCount: number;
  /** The time from the end of the last run to its retry. Null when nothing needs one. */
  retryDelayMs: number | null;
}

export function createSyncStore() {
  return createStore<SyncState>(() => ({
    networkType: null,
    activeSync: null,
    queuedTriggers: [],
    outbox: {},
    lastSyncAt: null,
    lastError: null,
    failedRunCount: 0,
    retryDelayMs: null,
  }));
}
