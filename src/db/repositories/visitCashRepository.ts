// A visit belongs in the next day report while its cash_flows differ from its reported_cash_flows.
import type { Database } from '../../adapters/types';
import type { CashFlows } from '../../domain/dayReport/cashFlows';
import type { DayReportEntry } from '../../domain/dayReport/dayReport';
import type { Session } from '../../domain/types';
import { selectDocuments } from '../database';
import { getOwnerParams, IS_OWN } from './ownership';

interface UnreportedVisit extends Pick<
  DayReportEntry,
  'visitId' | 'revision' | 'receiptNumber' | 'venueName'
> {
  flows: CashFlows | null;
  reportedFlows: CashFlows | null;
}

/** In the order in which the visits first closed. */
export function listUnreportedVisits(db: Database, session: Session, limit: number): UnreportedVisit[] {
  return selectDocuments(
    db,
    `SELECT json_object('visitId', id, 'revision', revision, 'receiptNumber', receipt_number,
              'venueName', venue_name, 'flows', json(cash_flows), 'reportedFlows', json(reported_cash_flows)) AS data
     FROM visits INDEXED BY visits_unreported
     WHERE ${IS_OWN} AND cash_flows IS NOT reported_cash_flows ORDER BY receipt_sequence LIMIT ?`,
    [...getOwnerParams(session), limit],
  );
}

/** Call it in the transaction that stores the report. */
export function markVisitsReported(db: Database, visitIds: string[]): void {
  db.runSync(
    'UPDATE visits SET reported_cash_flows = cash_flows WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(visitIds)],
  );
}
