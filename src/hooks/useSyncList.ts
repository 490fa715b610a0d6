import { useAction } from './useAction';
import { useQuery } from './useQuery';
import { useRuntime, useSyncState } from './useRuntime';
import type { OutboxItem } from '../domain/sync/outboxItem';
import type { Visit } from '../domain/visit/types';
import { useRootNavigation } from '../navigation/types';
import type { DayReportRow } from '../services/dayReport/loading';
import { findDayReportItem, findVisitItem } from '../services/sync/outbox';
import { dismissPhotoLossNotices, getSyncOverview, type PendingVisit } from '../services/sync/overview';

export interface PendingEntry {
  type: 'pending';
  visit: PendingVisit;
  item: OutboxItem | null;
}

export interface DayReportSyncEntry {
  type: 'dayReport';
  report: DayReportRow;
  item: OutboxItem | null;
}

export type SyncEntry = PendingEntry | DayReportSyncEntry | { type: 'rejected' | 'lostPhotos'; visit: Visit };

export interface SyncSection {
  key: 'waiting' | 'errors' | 'lostPhotos';
  data: SyncEntry[];
}

export function useSyncList() {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const {
    pendingVisits,
    pendingDayReports,
    rejectedVisits,
    visitsWithLostPhotos,
    otherUsers,
    otherUsersDayReports,
  } = useQuery(getSyncOverview);
  const outbox = useSyncState((state) => state.outbox);

  const pendingEntries = [
    ...pendingVisits.map((visit): PendingEntry => ({
      type: 'pending',
      visit,
      item: findVisitItem(outbox, visit),
    })),
    ...pendingDayReports.map((report): DayReportSyncEntry => ({
      type: 'dayReport',
      report,
      item: findDayReportItem(outbox, report.id),
    })),
  ];
  const sections: SyncSection[] = [
    { key: 'waiting', data: pendingEntries.filter(({ item }) => !item?.lastError) },
    {
      key: 'errors',
      data: [
        ...pendingEntries.filter(({ item }) => item?.lastError),
        ...rejectedVisits.map((visit): SyncEntry => ({ type: 'rejected', visit })),
      ],
    },
    { key: 'lostPhotos', data: visitsWithLostPhotos.map((visit) => ({ type: 'lostPhotos', visit })) },
  ];

  function openEntry(entry: SyncEntry): void {
    if (entry.type === 'dayReport') navigation.navigate('HandOver', { dayReportId: entry.report.id });
    else navigation.navigate(entry.type === 'rejected' ? 'Visit' : 'Receipt', { visitId: entry.visit.id });
  }

  return {
    pendingCount: pendingEntries.length,
    rejectedCount: rejectedVisits.length,
    sections: sections.filter(({ data }) => data.length > 0),
    otherUsers,
    otherUsersDayReports,
    openEntry,
    dismissLostPhotos: useAction(() => dismissPhotoLossNotices(runtime)).run,
  };
}
