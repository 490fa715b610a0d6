const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface Backoff {
  startTimeMs: number;
  delayMs: number;
}

/** The delay's upper bound doubles with each failure. `jitter`, from 0 to 1, selects a delay in its upper half. */
export function createBackoff(failureCount: number, jitter: number, now: Date): Backoff {
  const upperBoundMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return { startTimeMs: now.getTime(), delayMs: Math.round((upperBoundMs * (1 + jitter)) / 2) };
}

/** A clock that was set back to before the failure ends the backoff, so a wait never exceeds `delayMs`. */
export function getRemainingDelayMs(backoff: Backoff | null, now: Date): number {
  if (!backoff) return 0;
  const elapsedMs = now.getTime() - backoff.startTimeMs;
  return elapsedMs < 0 ? 0 : Math.max(backoff.delayMs - elapsedMs, 0);
}
