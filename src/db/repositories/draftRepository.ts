import type { Database } from '../../adapters/types';
import { selectDocument } from '../database';

export interface DraftKey {
  visitId: string;
  formKey: string;
}

export function findDraft<Values>(db: Database, { visitId, formKey }: DraftKey): Values | null {
  return selectDocument(db, 'SELECT data FROM drafts WHERE visit_id = ? AND form_key = ?', [
    visitId,
    formKey,
  ]);
}

/** Does nothing once the visit is closed or discarded. */
export function upsertDraft(db: Database, { visitId, formKey }: DraftKey, values: unknown): void {
  db.runSync(
    `INSERT OR REPLACE INTO drafts (visit_id, form_key, data)
     SELECT id, ?, ? FROM visits WHERE id = ? AND state IN ('open', 'rejected')`,
    [formKey, JSON.stringify(values), visitId],
  );
}

export function deleteDraft(db: Database, { visitId, formKey }: DraftKey): void {
  db.runSync('DELETE FROM drafts WHERE visit_id = ? AND form_key = ?', [visitId, formKey]);
}

export function deleteVisitDrafts(db: Database, visitId: string): void {
  db.runSync('DELETE FROM drafts WHERE visit_id = ?', [visitId]);
}
