import {
  type DayReportRow,
  findDayReport,
  listDayReportRows,
} from '../../db/repositories/dayReportRepository';
import { listUnreportedVisits } from '../../db/repositories/visitCashRepository';
import { countVisitsByState } from '../../db/repositories/visitRepository';
import { NO_CASH_FLOWS, subtractCashFlows } from '../../domain/dayReport/cashFlows';
import type { DayReport, DayReportEntry } from '../../domain/dayReport/dayReport';
import { MAX_DAY_REPORT_ENTRIES } from '../../domain/limits';
import { findSession, type Runtime } from '../runtime';

export type { DayReportRow };

/** The entries of the next report: each visit's cash flows, less what earlier reports cover. */
export function listUnreportedEntries(runtime: Runtime): DayReportEntry[] {
  const session = findSession(runtime);
  const visits = session ? listUnreportedVisits(runtime.db, session, MAX_DAY_REPORT_ENTRIES) : [];
  return visits.map(({ flows, reportedFlows, ...visit }) => ({
    ...visit,
    isCorrection: reportedFlows !== null,
    flows: subtractCashFlows(flows ?? NO_CASH_FLOWS, reportedFlows ?? NO_CASH_FLOWS),
  }));
}

export function countOpenVisits(runtime: Runtime): number {
  const session = findSession(runtime);
  return session ? countVisitsByState(runtime.db, session, 'open') : 0;
}

export function listPastDayReports(runtime: Runtime, limit: number): DayReportRow[] {
  const session = findSession(runtime);
  return session ? listDayReportRows(runtime.db, session, limit) : [];
}

export function findPastDayReport(runtime: Runtime, id: string): DayReport | null {
  return findDayReport(runtime.db, id);
}
