import { getOwnerParams, IS_OWN } from './ownership';
import type { Database, SqlValue } from '../../adapters/types';
import type { Session, VisitKind } from '../../domain/types';
import type { VisitState } from '../../domain/visit/types';

/** ISO 8601 times in UTC. `start` is inclusive and `end` is exclusive. */
export interface TimeRange {
  start: string;
  end: string;
}

export interface HistoryItem {
  id: string;
  kind: VisitKind;
  state: VisitState;
  closedAt: string;
  venueName: string;
  machineCount: number;
  paidCents: number;
}

export interface HistoryTotals {
  closedCount: number;
  paidCents: number;
}

const UNBOUNDED_RANGE: TimeRange = { start: '0000', end: '9999' };
const IS_IN_RANGE = `${IS_OWN} AND closed_at >= ? AND closed_at < ?`;

/** The session user's closed, synced and voided visits, newest first. */
export function listHistoryItems(
  db: Database,
  session: Session,
  range: TimeRange | null,
  limit: number,
): HistoryItem[] {
  return db.getAllSync(
    `SELECT id, kind, state, closed_at AS closedAt, venue_name AS venueName, reading_count AS machineCount,
            paid_cents AS paidCents
     FROM visits WHERE ${IS_IN_RANGE} AND state <> 'rejected'
     ORDER BY closed_at DESC LIMIT ?`,
    [...listRangeParams(session, range ?? UNBOUNDED_RANGE), limit],
  );
}

/** A rejection moves no money, so a rejected visit counts. A voided visit's payments count if the office kept them. */
export function sumHistoryTotals(db: Database, session: Session, range: TimeRange): HistoryTotals | null {
  return db.getFirstSync(
    `SELECT count(*) FILTER (WHERE state <> 'voided') AS closedCount,
            total(paid_cents) FILTER (WHERE cash_flows IS NOT NULL) AS paidCents
     FROM visits WHERE ${IS_IN_RANGE}`,
    listRangeParams(session, range),
  );
}

function listRangeParams(session: Session, { start, end }: TimeRange): SqlValue[] {
  return [...getOwnerParams(session), start, end];
}
