import type { Database } from '../../adapters/types';
import { findVisitCashFlows } from '../../domain/dayReport/cashFlows';
import type { Session } from '../../domain/types';
import { listPhotoIds } from '../../domain/visit/closing';
import type { Visit, VisitState } from '../../domain/visit/types';
import { selectDocument, selectDocuments } from '../database';
import { indexVisitPhotos } from './photoRepository';

export function saveVisit(db: Database, visit: Visit): void {
  const cashFlows = findVisitCashFlows(visit);
  const row = {
    company_id: visit.companyId,
    user_id: visit.userId,
    venue_id: visit.venueId,
    venue_name: visit.snapshot.venue.name,
    state: visit.state,
    started_at: visit.startedAt,
    closed_at: visit.submission?.closedAt ?? null,
    receipt_sequence: visit.receiptSequence,
    revision: visit.submission?.revision ?? null,
    acknowledged_revision: visit.acknowledgedRevision,
    photo_count: visit.submission ? listPhotoIds(visit.submission).length : 0,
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

/** Deletes the visit and its drafts, unless it was ever closed. */
export function deleteOpenVisit(db: Database, visitId: string): void {
  db.runSync("DELETE FROM visits WHERE id = ? AND state = 'open'", [visitId]);
}

/** The session user's visits in one state, in the order in which they first closed or else started. */
export function listVisitsByState(db: Database, session: Session, state: VisitState): Visit[] {
  return selectDocuments(
    db,
    'SELECT data FROM visits WHERE company_id = ? AND user_id = ? AND state = ? ORDER BY receipt_sequence, started_at',
    [session.company.id, session.user.id, state],
  );
}
