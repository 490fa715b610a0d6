// Records the result of a run, and the delay before its retry.
import { commitChanges, startBackoff, type SyncRun } from './syncRun';
import { getMetadata, setMetadata } from '../../db/repositories/metadataRepository';
import { type Backoff, getRemainingDelayMs } from '../../domain/sync/backoff';
import type { SyncErrorCode } from '../../domain/sync/outboxItem';
import type { Runtime } from '../runtime';

export function finishRun(run: SyncRun): void {
  const { runtime, session, errorCodes, deferredItems } = run;
  const errorCode = errorCodes[0] ?? null;
  const lastSyncAt = runtime.adapters.getCurrentTime().toISOString();
  commitChanges(run, () => {
    if (!errorCode) setMetadata(runtime.db, `lastSyncAt/${session.user.id}`, lastSyncAt);
    return false;
  });
  if (!errorCode) runtime.syncStore.setState({ lastSyncAt });

  const backoffs = [...deferredItems.values()].map(({ backoff }) => backoff);
  // A late step found that the server was restored, and the next run repairs it.
  if (!errorCode && !getMetadata(runtime.db, 'changesCursor')) backoffs.push(startBackoff(runtime, 1));
  recordOutcome(runtime, errorCode, backoffs);
}

export function recordOutcome(
  runtime: Runtime,
  lastError: SyncErrorCode | null,
  backoffs: (Backoff | null)[],
): void {
  const failedRunCount = lastError ? runtime.syncStore.getState().failedRunCount + 1 : 0;
  const now = runtime.adapters.getCurrentTime();
  const delaysMs = backoffs.map((backoff) => getRemainingDelayMs(backoff, now));
  if (lastError) delaysMs.push(startBackoff(runtime, failedRunCount).delayMs);
  runtime.syncStore.setState({
    lastError,
    failedRunCount,
    retryDelayMs: delaysMs.length > 0 ? Math.min(...delaysMs) : null,
  });
}
