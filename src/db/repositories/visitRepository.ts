import type { Database } from '../../adapters/types';
import type { Session } from '../../domain/types';
import type { Visit, VisitState } from '../../domain/visit/types';
import { selectDocument, selectDocuments } from '../database';

export function saveVisit(db: Database, visit: Visit): void {
  db.runSync(
    `INSERT INTO visits (id, company_id, user_id, venue_id, state, started_at, closed_at,
                         receipt_sequence, revision, acknowledged_revision, data)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET state = excluded.state, closed_at = excluded.closed_at, receipt_sequence = excluded.receipt_sequence,
         revision = excluded.revision, acknowledged_revision = excluded.acknowledged_revision, data = excluded.data`,
    [
      visit.id,
      visit.companyId,
      visit.userId,
      visit.venueId,
      visit.state,
      visit.startedAt,
      visit.submission?.closedAt ?? null,
      visit.receiptSequence,
      visit.submission?.revision ?? null,
      visit.acknowledgedRevision,
      JSON.stringify(visit),
    ],
  );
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
