import { mergeMasterRows } from './masterRows';
import { commitChanges, type SyncRun } from './syncRun';
import { deleteVisitDrafts } from '../../db/repositories/draftRepository';
import { deleteMetadata } from '../../db/repositories/metadataRepository';
import { findVisit, saveVisit } from '../../db/repositories/visitRepository';
import { hasSameJson } from '../../domain/json';
import { applyAcknowledgement } from '../../domain/sync/visitStatus';
import type { Schemas, VisitSubmission } from '../../domain/types';
import type { SubmittedVisit } from '../../domain/visit/types';

type VisitUpdate = (visit: SubmittedVisit) => SubmittedVisit;

/** Null for a visit that is not on this phone, was never closed, or is not the run's user's. */
export function findSubmittedVisit({ runtime, session }: SyncRun, visitId: string): SubmittedVisit | null {
  const visit = findVisit(runtime.db, visitId);
  if (!visit?.submission || visit.companyId !== session.company.id || visit.userId !== session.user.id)
    return null;
  return { ...visit, submission: visit.submission };
}

/**
 * Call it in a transaction. It reads the visit again, because the collector can have edited it
 * during the request. Returns whether the visit changed.
 */
export function updateVisit(run: SyncRun, visitId: string, update: VisitUpdate): boolean {
  const { db } = run.runtime;
  const storedVisit = findSubmittedVisit(run, visitId);
  if (!storedVisit) return false;
  const visit = update(storedVisit);
  if (hasSameJson(visit, storedVisit)) return false;

  saveVisit(db, visit);
  if (visit.state === 'voided') deleteVisitDrafts(db, visitId);
  if (hasServerLostData(storedVisit, visit)) deleteMetadata(db, 'masterCursor');
  return true;
}

/** As updateVisit, but does nothing once the collector has closed a later revision. */
export function updateRevision(
  run: SyncRun,
  { id, revision }: VisitSubmission,
  update: VisitUpdate,
): boolean {
  return updateVisit(run, id, (visit) => (visit.submission.revision === revision ? update(visit) : visit));
}

/** The visit stops overlaying master data in the transaction that stores the rows which include it. */
export function commitAcknowledgement(
  run: SyncRun,
  submission: VisitSubmission,
  acknowledgement: Schemas['VisitAcknowledgement'],
): void {
  const { venue, machines } = acknowledgement;
  commitChanges(run, () => {
    const hasRowChanges = mergeMasterRows(run.runtime.db, { venues: [venue], machines });
    return (
      updateRevision(run, submission, (visit) => applyAcknowledgement(visit, acknowledgement)) ||
      hasRowChanges
    );
  });
}

function hasServerLostData(before: SubmittedVisit, after: SubmittedVisit): boolean {
  return (
    (after.acknowledgedRevision ?? 0) < (before.acknowledgedRevision ?? 0) ||
    (before.state === 'synced' && after.state === 'closed') ||
    (before.state === 'voided' && after.state !== 'voided')
  );
}
