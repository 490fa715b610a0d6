// What the Sync tab reads from SQLite.
import {
  type DayReportRow,
  listAllUnsentDayReports,
  listUnsentDayReports,
} from '../../db/repositories/dayReportRepository';
import { countVisitsByState, listVisitsByState, saveVisit } from '../../db/repositories/visitRepository';
import {
  countOtherUsersClosedVisits,
  listClosedVisits,
  listVisitsWithPhotoLossNotice,
  type OtherUserVisitCount,
  type VisitSyncRow,
} from '../../db/repositories/visitSyncRepository';
import type { Visit } from '../../domain/visit/types';
import { findSession, requireSession, runTransaction, type Runtime } from '../runtime';

export type PendingVisit = VisitSyncRow;

interface SyncOverview {
  pendingVisits: PendingVisit[];
  pendingDayReports: DayReportRow[];
  rejectedVisits: Visit[];
  visitsWithLostPhotos: Visit[];
  otherUsers: OtherUserVisitCount[];
  otherUsersDayReports: DayReportRow[];
}

export function getSyncOverview(runtime: Runtime): SyncOverview {
  const { db } = runtime;
  const session = findSession(runtime);
  return {
    pendingVisits: session ? listClosedVisits(db, session) : [],
    pendingDayReports: session ? listUnsentDayReports(db, session) : [],
    rejectedVisits: session ? listVisitsByState(db, session, 'rejected') : [],
    visitsWithLostPhotos: session ? listVisitsWithPhotoLossNotice(db, session) : [],
    otherUsers: countOtherUsersClosedVisits(db, session),
    otherUsersDayReports: listAllUnsentDayReports(db).filter(({ userId }) => userId !== session?.user.id),
  };
}

export function countPendingRecords(runtime: Runtime): number {
  return countPendingVisits(runtime) + countPendingDayReports(runtime);
}

export function countPendingDayReports(runtime: Runtime): number {
  const session = findSession(runtime);
  return session ? listUnsentDayReports(runtime.db, session).length : 0;
}

export function countPendingVisits(runtime: Runtime): number {
  const session = findSession(runtime);
  return session ? countVisitsByState(runtime.db, session, 'closed') : 0;
}

/** The open and the rejected visits, which cannot be sent until the collector closes them. */
export function countUnfinishedVisits(runtime: Runtime): number {
  const session = findSession(runtime);
  if (!session) return 0;
  return (
    countVisitsByState(runtime.db, session, 'open') + countVisitsByState(runtime.db, session, 'rejected')
  );
}

export function dismissPhotoLossNotices(runtime: Runtime): void {
  runTransaction(runtime, () => {
    for (const visit of listVisitsWithPhotoLossNotice(runtime.db, requireSession(runtime))) {
      saveVisit(runtime.db, { ...visit, hasPhotoLossNotice: false });
    }
  });
}
