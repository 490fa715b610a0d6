import type { Database, SqlValue } from '../../adapters/types';
import type { DayReport, DayReportState, DayReportSubmission } from '../../domain/dayReport/dayReport';
import type { Schemas, Session } from '../../domain/types';
import { selectDocument } from '../database';
import { getOwnerParams, IS_OWN } from './ownership';

/** A report without its entries. */
export interface DayReportRow {
  id: string;
  companyId: string;
  userId: string;
  collectorName: string;
  currency: string;
  state: DayReportState;
  handedOverAt: string;
  countedCashCents: number;
  /** The office's count, or else the collector's, less the cash in hand. */
  differenceCents: number;
}

export function insertDayReport(db: Database, session: Session, submission: DayReportSubmission): void {
  db.runSync(
    `INSERT INTO day_reports (id, company_id, user_id, collector_name, currency, state, data)
     VALUES (?, ?, ?, ?, ?, 'unsent', ?)`,
    [
      submission.id,
      ...getOwnerParams(session),
      session.user.displayName,
      session.company.currency,
      JSON.stringify(submission),
    ],
  );
}

export function findDayReport(db: Database, id: string): DayReport | null {
  return selectDocument(
    db,
    `SELECT json_object('currency', currency, 'state', state, 'submission', json(data), 'confirmation', json(confirmation)) AS data
     FROM day_reports WHERE id = ?`,
    [id],
  );
}

/** Returns whether the stored status changed. */
export function updateDayReportStatus(
  db: Database,
  { id, confirmation }: Schemas['DayReportStatus'],
): boolean {
  const status = confirmation ? ['confirmed', JSON.stringify(confirmation)] : ['sent', null];
  const { changes } = db.runSync(
    'UPDATE day_reports SET state = ?, confirmation = ? WHERE id = ? AND (state, confirmation) IS NOT (?, ?)',
    [...status, id, ...status],
  );
  return changes > 0;
}

/** Makes the user's reports that are not in `storedIds` unsent. Returns whether any changed. */
export function markOtherDayReportsUnsent(db: Database, session: Session, storedIds: string[]): boolean {
  const { changes } = db.runSync(
    `UPDATE day_reports SET state = 'unsent', confirmation = NULL
     WHERE ${IS_OWN} AND state <> 'unsent' AND id NOT IN (SELECT value FROM json_each(?))`,
    [...getOwnerParams(session), JSON.stringify(storedIds)],
  );
  return changes > 0;
}

/** The unsent reports of every user, oldest first. */
export function listAllUnsentDayReports(db: Database): DayReportRow[] {
  return selectRows(db, "WHERE state = 'unsent' ORDER BY sequence", []);
}

export function listUnsentDayReports(db: Database, session: Session): DayReportRow[] {
  return selectRows(
    db,
    `INDEXED BY day_reports_unsent WHERE state = 'unsent' AND ${IS_OWN} ORDER BY sequence`,
    getOwnerParams(session),
  );
}

/** Newest first. */
export function listDayReportRows(db: Database, session: Session, limit: number): DayReportRow[] {
  return selectRows(db, `WHERE ${IS_OWN} ORDER BY sequence DESC LIMIT ?`, [
    ...getOwnerParams(session),
    limit,
  ]);
}

function selectRows(db: Database, clauses: string, params: SqlValue[]): DayReportRow[] {
  return db.getAllSync(
    `SELECT id, company_id AS companyId, user_id AS userId, collector_name AS collectorName, currency, state,
            data ->> 'handedOverAt' AS handedOverAt, data ->> 'countedCashCents' AS countedCashCents,
            coalesce(confirmation ->> 'receivedCashCents', data ->> 'countedCashCents')
              - (data ->> 'cashInHandCents') AS differenceCents
     FROM day_reports ${clauses}`,
    params,
  );
}
