import { findVisitItem } from './outbox';
import { commitAcknowledgement, findSubmittedVisit, updateRevision } from './storedVisits';
import { attemptItem, commitChanges, type SyncRun } from './syncRun';
import { hasProblemStatus } from '../../api/errors';
import { listClosedVisits } from '../../db/repositories/visitSyncRepository';
import { applyRefusal } from '../../domain/sync/visitStatus';

/** Sends the unacknowledged visits without photos. One that stays unsent blocks the later ones of its venue. */
export async function sendVisits(run: SyncRun): Promise<void> {
  const { db, syncStore } = run.runtime;
  const blockedVenueIds = new Set<string>();

  for (const row of listClosedVisits(db, run.session)) {
    if (row.revision === row.acknowledgedRevision || blockedVenueIds.has(row.venueId)) continue;
    const item = findVisitItem(syncStore.getState().outbox, row);
    const wasSent = item && (await attemptItem(run, item, () => sendVisit(run, row.id)));
    const hasConflict = findVisitItem(syncStore.getState().outbox, row)?.lastError === 'conflict';
    if (!wasSent && !hasConflict) blockedVenueIds.add(row.venueId);
  }
}

async function sendVisit(run: SyncRun, visitId: string): Promise<void> {
  const submission = findSubmittedVisit(run, visitId)?.submission;
  if (!submission) return;
  try {
    commitAcknowledgement(run, submission, await run.api.submitVisit(submission));
  } catch (error) {
    if (!hasProblemStatus(error, 422)) throw error;
    commitChanges(run, () => updateRevision(run, submission, (visit) => applyRefusal(visit, error.code)));
  }
}
