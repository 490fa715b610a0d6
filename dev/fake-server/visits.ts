import { listDayReportStatuses } from './dayReports';
import { attachMovementStates, listStoredVisits, refreshMasterRows } from './masterData';
import { replaceMovements } from './movements';
import { ProblemError } from './problem';
import { createTimestamp, getRow, listRowsSince, type ServerState, type StoredVisit } from './state';
import { listPhotoIds } from '../../src/domain/photo';
import type { PreviousReading, Schemas, User } from '../../src/domain/types';

/** Stores `visit`, and replaces the effects of its earlier revision or state. */
export function saveVisit(state: ServerState, visit: Omit<StoredVisit, 'updatedAt'>): void {
  const previous = state.visits.get(visit.submission.id);
  const current = { ...visit, updatedAt: createTimestamp(state) };
  state.visits.set(visit.submission.id, current);
  replaceMovements(state, current);
  if (previous) refreshMasterRows(state, previous.submission);
  refreshMasterRows(state, visit.submission);
}

export function getVisitStatus(state: ServerState, visit: StoredVisit): Schemas['VisitStatus'] {
  return {
    id: visit.submission.id,
    revision: visit.submission.revision,
    state: visit.state,
    rejectReason: visit.rejectReason,
    keepCashEntries: visit.keepCashEntries,
    previousReadings: visit.state === 'rejected' ? listPreviousReadings(state, visit) : [],
    missingPhotoIds: listPhotoIds(visit.submission).filter((id) => !state.photos.has(id)),
  };
}

export function getVisitChanges(
  state: ServerState,
  user: User,
  since: string | null,
): Schemas['VisitChanges'] {
  return {
    visits: listRowsSince(state.visits, since)
      .filter(({ submission }) => submission.userId === user.id)
      .map((visit) => getVisitStatus(state, visit)),
    movements: listRowsSince(state.movements, since)
      .filter(({ userId }) => userId === user.id)
      .map((movement) => ({ id: movement.id, state: movement.state })),
    dayReports: listDayReportStatuses(state, user, since),
    nextSince: createTimestamp(state),
  };
}

export function getPhoto(state: ServerState, user: User, id: string): Response {
  const { userId, content } = getRow(state.photos, id);
  if (user.role !== 'office' && user.id !== userId)
    throw new ProblemError('not_found', `id=${id} does not exist`);
  return new Response(content, { headers: { 'Content-Type': 'image/jpeg' } });
}

export function getVisitDetail(state: ServerState, id: string): Schemas['VisitDetail'] {
  const { submission, ...visit } = getRow(state.visits, id);
  return {
    ...attachMovementStates(state, submission),
    state: visit.state,
    rejectReason: visit.rejectReason,
    effectiveAt: visit.effectiveAt,
    receivedAt: visit.receivedAt,
    venueName: getRow(state.venues, submission.venueId).name,
    userDisplayName: getRow(state.accounts, submission.userId).user.displayName,
    flags: [],
  };
}

export function reviewVisit(
  state: ServerState,
  id: string,
  decision: 'rejected' | 'voided',
  { revision, reason, keepCashEntries = false }: Schemas['RejectRequest'] & Partial<Schemas['VoidRequest']>,
): Schemas['VisitDetail'] {
  const visit = getRow(state.visits, id);
  if (revision !== visit.submission.revision) {
    throw new ProblemError(
      'revision_conflict',
      `revision=${revision}, expected ${visit.submission.revision}`,
    );
  }
  if (visit.state !== 'voided') {
    saveVisit(state, { ...visit, state: decision, rejectReason: reason, keepCashEntries });
  } else if (decision !== 'voided' || keepCashEntries !== visit.keepCashEntries) {
    throw new ProblemError('state_conflict', `visit ${id} is already voided`);
  }
  return getVisitDetail(state, id);
}

function listPreviousReadings(state: ServerState, visit: StoredVisit): PreviousReading[] {
  const { venueId, readings } = visit.submission;
  const visits = listStoredVisits(state);
  const earlierReadings = visits
    .slice(0, visits.indexOf(visit))
    .flatMap((earlier) => (earlier.state === 'voided' ? [] : earlier.submission.readings));
  const latestReadings = new Map(earlierReadings.map((reading) => [reading.machineId, reading]));

  return [...state.machines.values()]
    .filter(
      (machine) => machine.venueId === venueId || readings.some(({ machineId }) => machineId === machine.id),
    )
    .map(({ id }) => {
      const reading = latestReadings.get(id);
      const { lastIn, lastOut } = getRow(state.openingMeters, id);
      return { machineId: id, prevIn: reading?.in ?? lastIn, prevOut: reading?.out ?? lastOut };
    });
}
