import {
  deleteOpenVisit,
  findVisit,
  listVisitsByState,
  saveVisit,
} from '../../db/repositories/visitRepository';
import { RuleError } from '../../domain/errors';
import type { VisitKind } from '../../domain/types';
import { EMPTY_RECORDS } from '../../domain/visit/records';
import { createSnapshot } from '../../domain/visit/snapshot';
import type { Visit } from '../../domain/visit/types';
import { findCurrentVenue, listVenueMachines } from '../currentMasterData';
import { requireSession, runTransaction, type Runtime } from '../runtime';

/** Returns the id of the user's open visit at the venue, and creates one of `kind` if there is none. */
export function startVisit(runtime: Runtime, venueId: string, kind: VisitKind = 'collection'): string {
  const { adapters, db } = runtime;
  const session = requireSession(runtime);
  const openVisit = listVisitsByState(db, session, 'open').find((visit) => visit.venueId === venueId);
  if (openVisit) return openVisit.id;

  const venue = findCurrentVenue(runtime, venueId);
  if (!venue?.active) throw new RuleError('venue_unavailable', `venueId=${venueId} is unknown or inactive`);

  const visit: Visit = {
    id: adapters.createUuid(),
    companyId: session.company.id,
    userId: session.user.id,
    venueId,
    kind,
    state: 'open',
    startedAt: adapters.getCurrentTime().toISOString(),
    position: null,
    snapshot: createSnapshot(session, venue, listVenueMachines(runtime, venueId)),
    records: EMPTY_RECORDS,
    submission: null,
    replacedSubmission: null,
    receiptSequence: null,
    acknowledgedRevision: null,
    rejection: null,
    missingPhotoIds: [],
    lostPhotoIds: [],
    hasPhotoLossNotice: false,
    isArchived: false,
  };
  runTransaction(runtime, () => saveVisit(db, visit));
  attachPosition(runtime, visit.id).catch(adapters.logError);
  return visit.id;
}

/** Deletes an open visit. A visit that was ever closed is kept. */
export function discardVisit(runtime: Runtime, visitId: string): void {
  runTransaction(runtime, () => deleteOpenVisit(runtime.db, visitId));
}

async function attachPosition(runtime: Runtime, visitId: string): Promise<void> {
  const position = await runtime.adapters.location.getPosition();
  const visit = position && findVisit(runtime.db, visitId);
  if (visit?.state === 'open') runTransaction(runtime, () => saveVisit(runtime.db, { ...visit, position }));
}
