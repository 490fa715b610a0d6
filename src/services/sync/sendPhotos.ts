import { findVisitItem } from './outbox';
import { commitAcknowledgement, findSubmittedVisit, updateRevision } from './storedVisits';
import { attemptItem, attemptStep, commitChanges, type SyncRun } from './syncRun';
import { ConnectionError, hasProblemStatus } from '../../api/errors';
import { listVisitsWithMissingPhotos, type VisitSyncRow } from '../../db/repositories/visitSyncRepository';
import { markPhotoLost } from '../../domain/sync/visitStatus';
import type { VisitSubmission } from '../../domain/types';

/** Repeats each acknowledged visit's request with one missing photo at a time. */
export async function sendPhotos(run: SyncRun): Promise<void> {
  for (const row of listVisitsWithMissingPhotos(run.runtime.db, run.session)) {
    let hasProgress = true;
    while (hasProgress) hasProgress = await sendNextPhoto(run, row);
  }
}

/** Returns false when no photo is left or the attempt failed. */
async function sendNextPhoto(run: SyncRun, row: VisitSyncRow): Promise<boolean> {
  const visit = findSubmittedVisit(run, row.id);
  if (visit?.submission.revision !== row.revision) return false;

  // Each retry starts with another photo, so that one that always times out does not block the others.
  const item = findVisitItem(run.runtime.syncStore.getState().outbox, row);
  const photoId = visit.missingPhotoIds[(item?.attempts ?? 0) % visit.missingPhotoIds.length];
  if (!photoId) return false;

  // A rejected or voided visit has no outbox item. Its photos are still the office's evidence.
  const send = () => sendPhoto(run, visit.submission, photoId);
  return item ? attemptItem(run, item, send) : (await attemptStep(run, send)) !== null;
}

async function sendPhoto(run: SyncRun, submission: VisitSubmission, photoId: string): Promise<void> {
  const isDelivered =
    run.runtime.adapters.photoFiles.hasPhoto(photoId) && (await uploadPhoto(run, submission, photoId));
  if (!isDelivered) {
    commitChanges(run, () => updateRevision(run, submission, (visit) => markPhotoLost(visit, photoId)));
  }
}

/** Returns false when the server refuses the photo. */
async function uploadPhoto(run: SyncRun, submission: VisitSubmission, photoId: string): Promise<boolean> {
  const photo = run.runtime.adapters.photoFiles.getUploadPart(photoId);
  try {
    const acknowledgement = await run.api.submitVisit(submission, photo);
    commitAcknowledgement(run, submission, acknowledgement);
    if (!acknowledgement.missingPhotoIds.includes(photoId)) return true;
    if (acknowledgement.refusedPhotoIds.includes(photoId)) return false;
  } catch (error) {
    if (hasProblemStatus(error, 413, 422)) return false;
    throw error;
  }
  throw new ConnectionError('invalid_response', `photoId=${photoId} was neither stored nor refused`);
}
