import { isSameDay } from 'date-fns/isSameDay';

import { markLostDayReports, storeDayReportStatuses } from './dayReports';
import { findVisitItem } from './outbox';
import { updateVisit } from './storedVisits';
import { commitChanges, type SyncRun } from './syncRun';
import { classifyUnlistedVisits, markVisitLost } from './unlistedVisits';
import { getMetadata, setMetadata, type SyncCursor } from '../../db/repositories/metadataRepository';
import {
  listAcknowledgedVisits,
  listVisitIdsByMovementIds,
  type VisitSyncRow,
} from '../../db/repositories/visitSyncRepository';
import { applyMovementStates, applyVisitChange, type VisitStatus } from '../../domain/sync/visitStatus';
import type { Schemas } from '../../domain/types';

/**
 * Fetches without `since` when `isManual`, after sign-in and on the first run of each day.
 * It then returns the ids of the synced visits that are probably older than the server's 90-day window.
 */
export async function fetchVisitChanges(run: SyncRun, isManual: boolean): Promise<string[]> {
  const { adapters, db } = run.runtime;
  const cursor = getMetadata(db, 'changesCursor');
  if (isManual || !cursor || !isSameDay(cursor.fullFetchAt, adapters.getCurrentTime())) {
    return fetchAllChanges(run);
  }
  const changes = await run.api.fetchVisitChanges(cursor.nextSince);
  commitChanges(run, () => storeChanges(run, changes, cursor.fullFetchAt));
  return [];
}

async function fetchAllChanges(run: SyncRun): Promise<string[]> {
  const { adapters, db } = run.runtime;
  const changes = await run.api.fetchVisitChanges();

  const rowsById = new Map(listAcknowledgedVisits(db, run.session).map((row) => [row.id, row]));
  const listedIds = new Set(changes.visits.map(({ id }) => id));
  const unlistedRows = [...rowsById.values()].filter(({ id }) => !listedIds.has(id));
  const { lostVisitIds, oldVisitIds } = classifyUnlistedVisits(unlistedRows, adapters.getCurrentTime());
  const visits = changes.visits.filter((status) => !isUnchanged(rowsById.get(status.id), status));

  commitChanges(run, () => {
    const hasChanges = storeChanges(run, { ...changes, visits }, adapters.getCurrentTime().toISOString());
    const hasLostReports = markLostDayReports(run, changes.dayReports);
    return lostVisitIds.map((id) => markVisitLost(run, id)).includes(true) || hasLostReports || hasChanges;
  });
  return oldVisitIds;
}

/** Stores the cursor with the changes that it covers. Returns whether a record changed. */
function storeChanges(
  run: SyncRun,
  { visits, movements, dayReports, nextSince }: Schemas['VisitChanges'],
  fullFetchAt: SyncCursor['fullFetchAt'],
): boolean {
  const { db } = run.runtime;
  const movementIds = movements.map(({ id }) => id);
  const results = [
    ...visits.map((status) => storeVisitChange(run, status)),
    ...listVisitIdsByMovementIds(db, movementIds).map((visitId) =>
      updateVisit(run, visitId, (visit) => applyMovementStates(visit, movements)),
    ),
    storeDayReportStatuses(run, dayReports),
  ];
  setMetadata(db, 'changesCursor', { nextSince, fullFetchAt });
  return results.includes(true);
}

function storeVisitChange(run: SyncRun, status: VisitStatus): boolean {
  return updateVisit(run, status.id, (visit) => {
    const item = findVisitItem(run.runtime.syncStore.getState().outbox, visit.submission);
    return applyVisitChange(visit, status, item?.lastError === 'conflict');
  });
}

/** Avoids parsing 90 days of visits on every full fetch. */
function isUnchanged(row: VisitSyncRow | undefined, status: VisitStatus): boolean {
  return (
    row?.state === 'synced' &&
    status.state === 'accepted' &&
    status.revision === row.revision &&
    status.missingPhotoIds.length === 0
  );
}
