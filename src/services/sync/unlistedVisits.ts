// A full fetch lists the visits of the last 90 days. An acknowledged visit that it omits is either
// older, or lost because the server was restored from a backup.
import { differenceInDays } from 'date-fns/differenceInDays';

import { commitAcknowledgement, findSubmittedVisit, updateVisit } from './storedVisits';
import { commitChanges, type SyncRun } from './syncRun';
import { hasProblemStatus } from '../../api/errors';
import { deleteSyncCursors } from '../../db/repositories/metadataRepository';
import type { VisitSyncRow } from '../../db/repositories/visitSyncRepository';
import { revokeAcknowledgement } from '../../domain/sync/visitStatus';
import type { VisitSubmission } from '../../domain/types';
import { listPhotoIds } from '../../domain/visit/closing';

/** The server's 90 days, less a margin for a phone clock that is slightly wrong. */
const CERTAINLY_LISTED_DAYS = 88;

/** Call it in a transaction. Handles the visits that are too recent to be omitted. Returns whether one changed. */
export function requeueLostVisits(run: SyncRun, unlistedRows: VisitSyncRow[]): boolean {
  const now = run.runtime.adapters.getCurrentTime();
  return unlistedRows
    .filter(({ closedAt }) => {
      const ageDays = differenceInDays(now, closedAt);
      return ageDays >= 0 && ageDays < CERTAINLY_LISTED_DAYS;
    })
    .map(({ id }) => requeueVisit(run, id))
    .includes(true);
}

/**
 * The phone's clock cannot prove that a visit is old, so each remaining synced visit is sent once more.
 * If the server already had it whole, it has had it for 90 days, and the photos can leave the phone.
 */
export async function archiveOldVisits(run: SyncRun, unlistedRows: VisitSyncRow[]): Promise<void> {
  for (const { id } of unlistedRows) {
    const visit = findSubmittedVisit(run, id);
    if (visit?.state !== 'synced' || visit.acknowledgedRevision === null) continue;
    try {
      await verifyVisit(run, visit.submission);
    } catch (error) {
      if (!hasProblemStatus(error, 409, 422)) throw error;
      commitChanges(run, () => requeueVisit(run, id));
    }
  }
}

async function verifyVisit(run: SyncRun, submission: VisitSubmission): Promise<void> {
  const { adapters, db } = run.runtime;
  const acknowledgement = await run.api.submitVisit(submission);
  commitAcknowledgement(run, submission, acknowledgement);

  commitChanges(run, () => {
    if (acknowledgement.isNewRevision) deleteSyncCursors(db);
    if (acknowledgement.isNewRevision || findSubmittedVisit(run, submission.id)?.state !== 'synced')
      return false;
    listPhotoIds(submission).forEach((photoId) => adapters.photoFiles.deletePhoto(photoId));
    return updateVisit(run, submission.id, (visit) => ({ ...visit, isArchived: true }));
  });
}

/** A voided visit is not sent again, because the server would then count it. */
function requeueVisit(run: SyncRun, visitId: string): boolean {
  return updateVisit(run, visitId, (visit) =>
    visit.state === 'voided' ? { ...visit, missingPhotoIds: [] } : revokeAcknowledgement(visit, null),
  );
}
