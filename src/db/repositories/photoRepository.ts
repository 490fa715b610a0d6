import type { Database } from '../../adapters/types';
import { listVisitPhotoIds } from '../../domain/photo';
import type { Visit } from '../../domain/visit/types';
import { selectIds } from '../database';

/** Call it in the transaction that stores the visit. */
export function indexVisitPhotos(db: Database, visit: Visit): void {
  db.runSync('DELETE FROM visit_photos WHERE visit_id = ?', [visit.id]);
  db.runSync('INSERT INTO visit_photos (visit_id, photo_id) SELECT DISTINCT ?, value FROM json_each(?)', [
    visit.id,
    JSON.stringify(listVisitPhotoIds(visit)),
  ]);
}

/** The photos of every user's visits and drafts. */
export function listReferencedPhotoIds(db: Database): string[] {
  return selectIds(
    db,
    `SELECT photo_id AS id FROM visit_photos
     UNION ALL
     SELECT node.value FROM drafts, json_tree(drafts.data) AS node WHERE node.key = 'photoId' AND node.type = 'text'`,
    [],
  );
}
