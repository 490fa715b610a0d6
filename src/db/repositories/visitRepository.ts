import { getOwnerParams, IS_OWN } from './ownership';
import { indexVisitPhotos } from './photoRepository';
import type { Database } from '../../adapters/types';
import { findVisitCashFlows } from '../../domain/dayReport/cashFlows';
import { listPhotoIds } from '../../domain/photo';
import type { Session } from '../../domain/types';
import type { Visit, VisitState } from '../../domain/visit/types';
import { selectCount, selectDocument, selectDocuments } from '../database';

export function saveVisit(db: Database, visit: Visit): void {
  const { submission } = visit;
  const cashFlows = findVisitCashFlows(visit);
  const row = {
    company_id: visit.companyId,
    user_id: visit.userId,
    venue_id: visit.venueId,
    venue_name: visit.snapshot.venue.name,
    kind: visit.kind,
    state: visit.state,
    started_at: visit.startedAt,
    closed_at: submission?.closedAt ?? null,
    receipt_number: submission?.receiptNumber ?? null,
    receipt_sequence: visit.receiptSequence,
    revision: submission?.revision ?? null,
    acknowledged_revision: visit.acknowledgedRevision,
    reading_count: submission?.readings.length ?? 0,
    paid_cents: submission?.totals.paidCents ?? 0,
    photo_count: submission ? listPhotoIds(submission).length : 0,
    missing_photo_count: visit.missingPhotoIds.length,
    has_photo_loss_notice: Number(visit.hasPhotoLossNotice),
    is_archived: Number(visit.isArchived),
    cash_flows: cashFlows && JSON.stringify(cashFlows),
    data: JSON.stringify(visit),
  };
  const columns = Object.keys(row);
  db.runSync(
    `INSERT INTO visits (id, ${columns.join()}) VALUES (?${', ?'.repeat(columns.length)})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    [visit.id, ...Object.values(row)],
  );
  indexVisitPhotos(db, visit);
}

export function findVisit(db: Database, visitId: string): Visit | null {
  return selectDocument(db, 'SELECT data FROM visits WHERE id = ?', [visitId]);
}

export function findVisitState(db: Database, visitId: string): VisitState | null {
  return (
    db.getFirstSync<Pick<Visit, 'state'>>('SELECT state FROM visits WHERE id = ?', [visitId])?.state ?? null
  );
}

/** Deletes the visit and its drafts, unless it was ever closed. */
export function deleteOpenVisit(db: Database, visitId: string): void {
  db.runSync("DELETE FROM visits WHERE id = ? AND state = 'open'", [visitId]);
}

/** The session user's visits in one state, in the order in which they first closed or else started. */
export function listVisitsByState(db: Database, session: Session, state: VisitState): Visit[] {
  return selectDocuments(
    db,
    `SELECT data FROM visits WHERE ${IS_OWN} AND state = ? ORDER BY receipt_sequence, started_at`,
    [...getOwnerParams(session), state],
  );
}

export function countVisitsByState(db: Database, session: Session, state: VisitState): number {
  const source = `SELECT count(*) AS row_count FROM visits WHERE ${IS_OWN} AND state = ?`;
  return selectCount(db, source, [...getOwnerParams(session), state]);
}
