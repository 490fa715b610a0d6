import { setImmediate as flushMicrotasks } from 'node:timers/promises';

// It is in the past, so PostgreSQL's real `updated_at` is always within the server's 90 days of changes.
const START_TIME_MS = Date.parse('2025-03-24T20:00:00Z');

interface Timer {
  dueTimeMs: number;
  callback: () => unknown;
}

/**
 * A discrete-event loop. Timers run one at a time, by due time and then in creation order.
 * The time does not advance while a callback's promise is pending, so real I/O belongs in a callback.
 */
export class VirtualClock {
  timeMs = START_TIME_MS;
  private timers: Timer[] = [];
  private readonly errors: unknown[] = [];

  getElapsedMs(): number {
    return this.timeMs - START_TIME_MS;
  }

  /** Returns the function that cancels the timer. */
  startTimer(callback: () => unknown, delayMs: number): () => void {
    const timer = { dueTimeMs: this.timeMs + delayMs, callback };
    const index = this.timers.findIndex(({ dueTimeMs }) => dueTimeMs > timer.dueTimeMs);
    this.timers.splice(index < 0 ? this.timers.length : index, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  /** Makes `runUntil` reject with an error that was thrown outside a callback. */
  reportError(error: unknown): void {
    this.errors.push(error);
  }

  /** Returns false if `timeoutMs` of virtual time passes first. */
  async runUntil(isComplete: () => boolean, timeoutMs: number): Promise<boolean> {
    const deadlineMs = this.timeMs + timeoutMs;
    for (;;) {
      await flushMicrotasks();
      if (this.errors.length > 0) throw this.errors[0];
      if (isComplete()) return true;

      const timer = this.timers[0];
      if (!timer || timer.dueTimeMs > deadlineMs) {
        this.timeMs = deadlineMs;
        return false;
      }
      this.timers.shift();
      this.timeMs = timer.dueTimeMs;
      await timer.callback();
    }
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.runUntil(() => false, durationMs);
  }
}
