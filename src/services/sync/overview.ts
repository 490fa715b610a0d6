// What the Sync tab reads from SQLite.
import { listVisitsByState, saveVisit } from '../../db/repositories/visitRepository';
import {
  countClosedVisits,
  countOtherUsersClosedVisits,
  listClosedVisits,
  listVisitsWithPhotoLossNotice,
  type OtherUserVisitCount,
  type VisitSyncRow,
} from '../../db/repositories/visitSyncRepository';
import type { Visit } from '../../domain/visit/types';
import { findSession, requireSession, runTransaction, type Runtime } from '../runtime';

export type PendingVisit = VisitSyncRow;

export interface SyncOverview {
  pendingVisits: PendingVisit[];
  rejectedVisits: Visit[];
  visitsWithLostPhotos: Visit[];
  otherUsers: OtherUserVisitCount[];
}

export function getSyncOverview(runtime: Runtime): SyncOverview {
  const { db } = runtime;
  const session = findSession(runtime);
  return {
    pendingVisits: session ? listClosedVisits(db, session) : [],
    rejectedVisits: session ? listVisitsByState(db, session, 'rejected') : [],
    visitsWithLostPhotos: session ? listVisitsWithPhotoLossNotice(db, session) : [],
    otherUsers: countOtherUsersClosedVisits(db, session),
  };
}

export function countPendingRecords(runtime: Runtime): number {
  const session = findSession(runtime);
  return session ? countClosedVisits(runtime.db, session) : 0;
}

/** The open and the rejected visits, which cannot be sent until the collector closes them. */
export function countUnfinishedVisits(runtime: Runtime): number {
  const session = findSession(runtime);
  if (!session) return 0;
  return (
    listVisitsByState(runtime.db, session, 'open').length +
    listVisitsByState(runtime.db, session, 'rejected').length
  );
}

export function dismissPhotoLossNotices(runtime: Runtime): void {
  runTransaction(runtime, () => {
    for (const visit of listVisitsWithPhotoLossNotice(runtime.db, requireSession(runtime))) {
      saveVisit(runtime.db, { ...visit, hasPhotoLossNotice: false });
    }
  });
}
