// The visit queries of sync. They select columns and not whole visits, because hundreds can be queued.
import type { Database, SqlValue } from '../../adapters/types';
import type { Session } from '../../domain/types';
import type { Visit, VisitState } from '../../domain/visit/types';
import { selectDocuments, selectIds } from '../database';
import { getOwnerParams, IS_OWN } from './ownership';

export interface VisitSyncRow {
  id: string;
  companyId: string;
  userId: string;
  venueId: string;
  venueName: string;
  state: VisitState;
  closedAt: string;
  revision: number;
  acknowledgedRevision: number | null;
  photoCount: number;
  missingPhotoCount: number;
}

export interface OtherUserVisitCount {
  userId: string;
  collectorName: string;
  visitCount: number;
}

/** The unsent visits of every user. */
export function listAllClosedVisits(db: Database): VisitSyncRow[] {
  return selectSyncRows(db, "state = 'closed'", []);
}

export function listClosedVisits(db: Database, session: Session): VisitSyncRow[] {
  return selectSyncRows(db, `${IS_OWN} AND state = 'closed'`, getOwnerParams(session));
}

export function countOtherUsersClosedVisits(db: Database, session: Session | null): OtherUserVisitCount[] {
  return db.getAllSync(
    `SELECT user_id AS userId, data ->> '$.snapshot.collectorName' AS collectorName, count(*) AS visitCount
     FROM visits INDEXED BY visits_closed WHERE state = 'closed' AND NOT (company_id IS ? AND user_id IS ?)
     GROUP BY user_id ORDER BY collectorName`,
    session ? getOwnerParams(session) : [null, null],
  );
}

/** The visits whose current revision the server holds without some of its photos. */
export function listVisitsWithMissingPhotos(db: Database, session: Session): VisitSyncRow[] {
  return selectSyncRows(
    db,
    `${IS_OWN} AND missing_photo_count > 0 AND revision = acknowledged_revision`,
    getOwnerParams(session),
  );
}

/** The visits that a full fetch of changes is compared with. */
export function listAcknowledgedVisits(db: Database, session: Session): VisitSyncRow[] {
  return selectSyncRows(
    db,
    `${IS_OWN} AND is_archived = 0 AND acknowledged_revision IS NOT NULL`,
    getOwnerParams(session),
  );
}

export function listVisitsWithPhotoLossNotice(db: Database, session: Session): Visit[] {
  return selectDocuments(
    db,
    `SELECT data FROM visits WHERE ${IS_OWN} AND has_photo_loss_notice = 1 ORDER BY receipt_sequence`,
    getOwnerParams(session),
  );
}

export function listVisitIdsByMovementIds(db: Database, movementIds: string[]): string[] {
  if (movementIds.length === 0) return [];
  return selectIds(
    db,
    `SELECT DISTINCT visit.id
     FROM visits AS visit, json_each(visit.data, '$.submission.movements') AS movement
     WHERE visit.id IN (SELECT visit_id FROM visit_machines WHERE has_movement = 1)
       AND movement.value ->> 'id' IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(movementIds)],
  );
}

/** In the order in which the visits first closed. */
function selectSyncRows(db: Database, condition: string, params: SqlValue[]): VisitSyncRow[] {
  return db.getAllSync(
    `SELECT id, company_id AS companyId, user_id AS userId, venue_id AS venueId, venue_name AS venueName, state,
            closed_at AS closedAt, revision, acknowledged_revision AS acknowledgedRevision,
            photo_count AS photoCount, missing_photo_count AS missingPhotoCount
     FROM visits WHERE ${condition} ORDER BY receipt_sequence`,
    params,
  );
}
