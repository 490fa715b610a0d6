import { findDayReportItem } from './outbox';
import { attemptItem, commitChanges, type SyncRun } from './syncRun';
import {
  findDayReport,
  listUnsentDayReports,
  markOtherDayReportsUnsent,
  updateDayReportStatus,
} from '../../db/repositories/dayReportRepository';
import type { Schemas } from '../../domain/types';

/** A report waits neither for its visits nor for earlier reports. One that fails stays in the outbox. */
export async function sendDayReports(run: SyncRun): Promise<void> {
  const { db, syncStore } = run.runtime;
  for (const { id } of listUnsentDayReports(db, run.session)) {
    const item = findDayReportItem(syncStore.getState().outbox, id);
    const report = findDayReport(db, id);
    if (!item || !report) continue;
    await attemptItem(run, item, async () => {
      const status = await run.api.submitDayReport(report.submission);
      commitChanges(run, () => updateDayReportStatus(db, status));
    });
  }
}

/**
 * Call it in a transaction. Returns whether a report changed.
 * A status cannot acknowledge an unsent report, because the server can hold other content under its id.
 */
export function storeDayReportStatuses(
  { runtime, session }: SyncRun,
  statuses: Schemas['DayReportStatus'][],
): boolean {
  const unsentIds = listUnsentDayReports(runtime.db, session).map(({ id }) => id);
  return statuses
    .filter(({ id }) => !unsentIds.includes(id))
    .map((status) => updateDayReportStatus(runtime.db, status))
    .includes(true);
}

/** Call it in a transaction. A full fetch lists every report, so the server has lost any that it omits. */
export function markLostDayReports(
  { runtime, session }: SyncRun,
  allStatuses: Schemas['DayReportStatus'][],
): boolean {
  const storedIds = allStatuses.map(({ id }) => id);
  return markOtherDayReportsUnsent(runtime.db, session, storedIds);
}
