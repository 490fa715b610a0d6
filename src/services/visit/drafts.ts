// Drafts are written on every keystroke, outside runTransaction, so that no screen queries again.
import { deleteDraft, type DraftKey, findDraft, upsertDraft } from '../../db/repositories/draftRepository';
import type { Runtime } from '../runtime';

export type { DraftKey };

export function loadDraft<Values>(runtime: Runtime, key: DraftKey): Values | null {
  return findDraft(runtime.db, key);
}

export function saveDraft(runtime: Runtime, key: DraftKey, values: unknown): void {
  upsertDraft(runtime.db, key, values);
}

export function discardDraft(runtime: Runtime, key: DraftKey): void {
  deleteDraft(runtime.db, key);
}
