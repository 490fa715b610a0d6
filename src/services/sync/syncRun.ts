// What the steps of one run share: its session, its client, and the handling of their failures.
import { updateOutboxItem } from './outbox';
import type { ApiClient } from '../../api/client';
import { ConnectionError, hasProblemStatus, ProblemError } from '../../api/errors';
import { type Backoff, createBackoff, getRemainingDelayMs } from '../../domain/sync/backoff';
import type { OutboxItem, SyncErrorCode } from '../../domain/sync/outboxItem';
import type { Session } from '../../domain/types';
import { runConditionalTransaction, type Runtime } from '../runtime';

export interface SyncRun {
  runtime: Runtime;
  session: Session;
  /** Bound to the address and the token of `session`. */
  api: ApiClient;
  /** Aborted when the session changes or the network can no longer be used. */
  signal: AbortSignal;
  skipsBackoff: boolean;
  /** The outbox items that failed in this run or were not yet due, by item id. */
  deferredItems: Map<string, OutboxItem>;
  /** The failures of the steps that have no outbox item. */
  errorCodes: SyncErrorCode[];
}

/** The only way in which a run writes to SQLite. `task` returns whether it changed what screens show. */
export function commitChanges({ runtime, session, signal }: SyncRun, task: () => boolean): void {
  if (signal.aborted) throw new Error(`the sync run of userId=${session.user.id} is cancelled`);
  runConditionalTransaction(runtime, task);
}

/** Records a failure of `step` and lets the run continue. */
export async function attemptStep<Result>(run: SyncRun, step: () => Promise<Result>): Promise<Result | null> {
  try {
    return await step();
  } catch (error) {
    if (isFatalError(run, error)) throw error;
    run.errorCodes.push(classifyError(run.runtime, error));
    return null;
  }
}

/** Calls `send` if the item is due, and records the outcome on the item. Returns whether `send` succeeded. */
export async function attemptItem(
  run: SyncRun,
  item: OutboxItem,
  send: () => Promise<void>,
): Promise<boolean> {
  const { runtime, deferredItems } = run;
  const isDue =
    run.skipsBackoff || getRemainingDelayMs(item.backoff, runtime.adapters.getCurrentTime()) === 0;
  if (!isDue || deferredItems.has(item.id)) {
    deferredItems.set(item.id, item);
    return false;
  }

  try {
    await send();
  } catch (error) {
    if (isFatalError(run, error)) throw error;
    const failedItem = addFailure(runtime, item, classifyError(runtime, error));
    deferredItems.set(item.id, failedItem);
    await updateOutboxItem(runtime, failedItem);
    return false;
  }
  if (item.attempts > 0)
    await updateOutboxItem(runtime, { ...item, attempts: 0, lastError: null, backoff: null });
  return true;
}

export function startBackoff({ adapters }: Runtime, failureCount: number): Backoff {
  return createBackoff(failureCount, adapters.getRandomNumber(), adapters.getCurrentTime());
}

/** Also logs an error that did not come from a request. */
export function classifyError({ adapters }: Runtime, error: unknown): SyncErrorCode {
  if (error instanceof ConnectionError) return error.code;
  if (error instanceof ProblemError) {
    if (error.status === 409) return 'conflict';
    return error.status >= 500 || error.status === 429 ? 'server_error' : 'refused';
  }
  adapters.logError(error);
  return 'phone_error';
}

/** A conflict outlasts other failures, so that the item never blocks later ones again. */
function addFailure(runtime: Runtime, item: OutboxItem, errorCode: SyncErrorCode): OutboxItem {
  const attempts = item.attempts + 1;
  const lastError = item.lastError === 'conflict' ? 'conflict' : errorCode;
  return { ...item, attempts, lastError, backoff: startBackoff(runtime, attempts) };
}

function isFatalError({ signal }: SyncRun, error: unknown): boolean {
  return signal.aborted || hasProblemStatus(error, 401);
}
