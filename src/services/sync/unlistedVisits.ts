// A full fetch lists the visits of the last 90 days. An acknowledged visit that it omits is either
// older, or lost because the server was restored from a backup.
import { differenceInDays } from 'date-fns/differenceInDays';

import { commitAcknowledgement, findSubmittedVisit, updateVisit } from './storedVisits';
import { commitChanges, type SyncRun } from './syncRun';
import { hasProblemStatus } from '../../api/errors';
import { deleteSyncCursors } from '../../db/repositories/metadataRepository';
import type { VisitSyncRow } from '../../db/repositories/visitSyncRepository';
import { listPhotoIds } from '../../domain/photo';
import { revokeAcknowledgement } from '../../domain/sync/visitStatus';
import type { VisitSubmission } from '../../domain/types';

/** The server's 90 days, less a margin for a phone clock that is slightly wrong. */
const CERTAINLY_LISTED_DAYS = 88;

/** The visits that are too recent to be omitted are lost. The other synced ones are probably old. */
export function classifyUnlistedVisits(
  rows: VisitSyncRow[],
  now: Date,
): { lostVisitIds: string[]; oldVisitIds: string[] } {
  function isRecent({ closedAt }: VisitSyncRow): boolean {
    const ageDays = differenceInDays(now, closedAt);
    return ageDays >= 0 && ageDays < CERTAINLY_LISTED_DAYS;
  }
  return {
    lostVisitIds: rows.filter(isRecent).map(({ id }) => id),
    oldVisitIds: rows.filter((row) => row.state === 'synced' && !isRecent(row)).map(({ id }) => id),
  };
}

/** Call it in a transaction. A voided visit is not sent again, because the server would then count it. */
export function markVisitLost(run: SyncRun, visitId: string): boolean {
  return updateVisit(run, visitId, (visit) =>
    visit.state === 'voided' ? { ...visit, missingPhotoIds: [] } : revokeAcknowledgement(visit, null),
  );
}

/**
 * The phone's clock cannot prove that a visit is old, so each one is sent once more.
 * If the server already had it whole, it has had it for 90 days, and the photos can leave the phone.
 */
export async function archiveOldVisits(run: SyncRun, visitIds: string[]): Promise<void> {
  for (const id of visitIds) {
    const visit = findSubmittedVisit(run, id);
    if (!visit) continue;
    try {
      await verifyVisit(run, visit.submission);
    } catch (error) {
      if (!hasProblemStatus(error, 409, 422)) throw error;
      commitChanges(run, () => markVisitLost(run, id));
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
