import { calculateDayReportFigures, type DayReport } from '../../src/domain/dayReport/dayReport';
import { type HandOverRequest, recordHandOver } from '../../src/services/dayReport/handOver';
import { findPastDayReport, listUnreportedEntries } from '../../src/services/dayReport/loading';
import type { Runtime } from '../../src/services/runtime';

/** By default with no float, and a count that equals the cash in hand. */
export function createHandOver(
  runtime: Runtime,
  overrides: Partial<HandOverRequest> = {},
): DayReport['submission'] {
  const { id = runtime.adapters.createUuid(), openingFloatCents = 0 } = overrides;
  const { cashInHandCents } = calculateDayReportFigures(listUnreportedEntries(runtime), openingFloatCents);
  recordHandOver(runtime, {
    id,
    openingFloatCents,
    countedCashCents: Math.max(cashInHandCents, 0),
    note: '',
    expectedCashInHandCents: cashInHandCents,
    ...overrides,
  });
  return getStoredDayReport(runtime, id).submission;
}

export function getStoredDayReport(runtime: Runtime, id: string): DayReport {
  const report = findPastDayReport(runtime, id);
  if (!report) throw new Error(`day report id=${id} does not exist`);
  return report;
}
