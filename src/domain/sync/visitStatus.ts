// How the server's answers change a stored visit. No function here changes `submission`,
// because the server answers 409 to a revision whose content differs from its first arrival.
import type { Schemas } from '../types';
import type { Rejection, SubmittedVisit } from '../visit/types';

export type VisitStatus = Schemas['VisitStatus'];

/** Applies the response to a request that carried `visit.submission`. */
export function applyAcknowledgement(visit: SubmittedVisit, status: VisitStatus): SubmittedVisit {
  return applyStatus({ ...visit, acknowledgedRevision: visit.submission.revision }, status);
}

/**
 * Applies an entry of `/visits/changes`. An entry cannot acknowledge a closed revision, because it has
 * neither the revision's content nor its master rows. Such a visit waits for its own response,
 * unless that response is a 409 (`hasConflict`), which only a rejection ends.
 */
export function applyVisitChange(
  visit: SubmittedVisit,
  status: VisitStatus,
  hasConflict: boolean,
): SubmittedVisit {
  if (visit.acknowledgedRevision === visit.submission.revision) return applyStatus(visit, status);
  if (visit.state === 'closed' && !hasConflict) return visit;
  if (status.state === 'voided') return applyAcknowledgement(visit, status);
  return isRejectionOf(visit, status)
    ? { ...visit, state: 'rejected', rejection: getRejection(status) }
    : visit;
}

/** Applies a 422. The revision stays unacknowledged. */
export function applyRefusal(visit: SubmittedVisit, problemCode: string): SubmittedVisit {
  return {
    ...visit,
    state: 'rejected',
    rejection: { reason: null, problemCode, previousReadings: [], keepCashEntries: false },
  };
}

/**
 * Records that a restored server holds only `serverRevision`, or nothing when it is null.
 * A rejected visit is not sent again: the server would accept it, and then refuse its correction.
 */
export function revokeAcknowledgement(visit: SubmittedVisit, serverRevision: number | null): SubmittedVisit {
  const revoked = { ...visit, acknowledgedRevision: serverRevision, isArchived: false };
  return visit.state === 'rejected' ? revoked : { ...revoked, state: 'closed', rejection: null };
}

export function markPhotoLost(visit: SubmittedVisit, photoId: string): SubmittedVisit {
  const missingPhotoIds = visit.missingPhotoIds.filter((id) => id !== photoId);
  return {
    ...visit,
    state: visit.state === 'closed' && missingPhotoIds.length === 0 ? 'synced' : visit.state,
    missingPhotoIds,
    lostPhotoIds: [...visit.lostPhotoIds, photoId],
    hasPhotoLossNotice: true,
  };
}

/** A movement's state is kept in `records.movements`. */
export function applyMovementStates(
  visit: SubmittedVisit,
  statuses: Schemas['MovementStatus'][],
): SubmittedVisit {
  const movements = visit.records.movements.map((movement) => {
    const status = statuses.find(({ id }) => id === movement.id);
    return status ? { ...movement, state: status.state } : movement;
  });
  return { ...visit, records: { ...visit.records, movements } };
}

function applyStatus(storedVisit: SubmittedVisit, status: VisitStatus): SubmittedVisit {
  if (status.state !== 'voided' && status.revision < storedVisit.submission.revision) {
    return revokeAcknowledgement(storedVisit, status.revision);
  }
  const visit = { ...applyMissingPhotos(storedVisit, status), isArchived: false };
  if (status.state === 'voided') return { ...visit, state: 'voided', rejection: getRejection(status) };
  if (isRejectionOf(visit, status)) return { ...visit, state: 'rejected', rejection: getRejection(status) };
  // A restored server can have lost the rejection. The collector's correction is still needed.
  if (visit.state === 'rejected') return visit;
  return { ...visit, state: visit.missingPhotoIds.length > 0 ? 'closed' : 'synced', rejection: null };
}

function applyMissingPhotos(visit: SubmittedVisit, status: VisitStatus): SubmittedVisit {
  const lostPhotoIds = visit.lostPhotoIds.filter((id) => status.missingPhotoIds.includes(id));
  return {
    ...visit,
    missingPhotoIds: status.missingPhotoIds.filter((id) => !lostPhotoIds.includes(id)),
    lostPhotoIds,
    hasPhotoLossNotice: visit.hasPhotoLossNotice && lostPhotoIds.length > 0,
  };
}

function isRejectionOf(visit: SubmittedVisit, status: VisitStatus): boolean {
  return status.state === 'rejected' && status.revision === visit.submission.revision;
}

function getRejection({ rejectReason, previousReadings, keepCashEntries }: VisitStatus): Rejection {
  return { reason: rejectReason, problemCode: null, previousReadings, keepCashEntries };
}
