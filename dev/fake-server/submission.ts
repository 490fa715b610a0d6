import { isDeepStrictEqual } from 'node:util';

import { listMachineIds } from './masterData';
import { ProblemError } from './problem';
import type { ParsedRequest } from './request';
import { createTimestamp, getRow, type ServerState, type StoredVisit } from './state';
import { getVisitStatus, saveVisit } from './visits';
import { calculateReading } from '../../src/domain/meter';
import { calculateTotals } from '../../src/domain/settlement';
import type { Reading, Schemas, Totals, User, VisitSubmission } from '../../src/domain/types';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export function submitVisit(state: ServerState, user: User, request: ParsedRequest): Response {
  if (!request.visit) throw new ProblemError('malformed_request', 'the body has no part named "visit"');
  const movements = request.visit.movements.map((movement) => ({ ...movement, state: undefined }));
  const submission = { ...request.visit, movements };
  const previous = state.visits.get(submission.id);
  if (submission.userId !== user.id || (previous && previous.submission.userId !== user.id)) {
    throw new ProblemError('forbidden', `visit ${submission.id} belongs to another collector`);
  }
  submission.readings.forEach(validateReading);
  validateTotals(submission);

  const isNew = isNewRevision(previous, submission);
  if (isNew) storeRevision(state, submission, previous ?? calculateArrival(submission, request.deviceTime));
  const refusedPhotoIds = storeMissingPhotos(state, getRow(state.visits, submission.id), request.photos);

  const machineIds = [submission, previous?.submission ?? submission].flatMap(listMachineIds);
  const acknowledgement: Schemas['VisitAcknowledgement'] = {
    ...getVisitStatus(state, getRow(state.visits, submission.id)),
    venue: getRow(state.venues, submission.venueId),
    machines: [...state.machines.values()].filter(
      ({ id, venueId }) => venueId === submission.venueId || machineIds.includes(id),
    ),
    refusedPhotoIds,
  };
  return Response.json(acknowledgement, { status: isNew ? 201 : 200 });
}

function validateReading(reading: Reading, index: number): void {
  const result = calculateReading(reading);
  if (result.ok) return;
  const field = `readings[${index}].${result.meterName}`;
  throw new ProblemError(result.errorCode, `${field}=${reading[result.meterName]} is invalid`, field);
}

function validateTotals(submission: VisitSubmission): void {
  for (const [name, expectedCents] of Object.entries(calculateTotals(submission))) {
    const cents = submission.totals[name as keyof Totals];
    if (cents !== expectedCents) {
      const detail = `totals.${name}=${cents} differs from the calculated value ${expectedCents}`;
      throw new ProblemError('totals_mismatch', detail, `totals.${name}`);
    }
  }
}

/** Throws when `submission` conflicts with the stored revision. */
function isNewRevision(stored: StoredVisit | undefined, submission: VisitSubmission): boolean {
  if (!stored) return true;
  const storedRevision = stored.submission.revision;
  if (stored.state === 'voided' || submission.revision < storedRevision) return false;
  if (isDeepStrictEqual(submission, stored.submission)) return false;
  if (stored.state === 'rejected' && submission.revision > storedRevision) return true;
  throw new ProblemError(
    'revision_conflict',
    `revision=${submission.revision} cannot replace the ${stored.state} revision ${storedRevision}`,
  );
}

function calculateArrival({ closedAt }: VisitSubmission, deviceTime: string | null) {
  const receivedMs = Date.now();
  const clockSkewMs = deviceTime ? Date.parse(deviceTime) - receivedMs : 0;
  return {
    receivedAt: new Date(receivedMs).toISOString(),
    effectiveAt: new Date(Math.min(Date.parse(closedAt) - clockSkewMs, receivedMs)).toISOString(),
  };
}

function storeRevision(
  state: ServerState,
  submission: VisitSubmission,
  { effectiveAt, receivedAt }: Pick<StoredVisit, 'effectiveAt' | 'receivedAt'>,
): void {
  if (!state.venues.has(submission.venueId)) {
    throw new ProblemError('validation_failed', `venueId=${submission.venueId} does not exist`, 'venueId');
  }
  const unknownId = listMachineIds(submission).find((id) => !state.machines.has(id));
  if (unknownId) throw new ProblemError('validation_failed', `machineId=${unknownId} does not exist`);

  const review = { state: 'accepted', rejectReason: null, keepCashEntries: false } as const;
  saveVisit(state, { submission, effectiveAt, receivedAt, ...review });
}

/** Returns the ids of the refused photos. */
function storeMissingPhotos(
  state: ServerState,
  visit: StoredVisit,
  photos: ParsedRequest['photos'],
): string[] {
  const refusedIds: string[] = [];
  for (const id of getVisitStatus(state, visit).missingPhotoIds) {
    const content = photos.get(id);
    if (content && isAcceptablePhoto(new Uint8Array(content))) {
      state.photos.set(id, { userId: visit.submission.userId, content });
      state.visits.set(visit.submission.id, { ...visit, updatedAt: createTimestamp(state) });
    } else if (content) {
      refusedIds.push(id);
    }
  }
  return refusedIds;
}

function isAcceptablePhoto(bytes: Uint8Array): boolean {
  return bytes.length <= MAX_PHOTO_BYTES && JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}
