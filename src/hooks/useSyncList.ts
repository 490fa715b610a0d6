import { useAction } from './useAction';
import { useQuery } from './useQuery';
import { useRuntime, useSyncState } from './useRuntime';
import type { OutboxItem } from '../domain/sync/outboxItem';
import type { Visit } from '../domain/visit/types';
import { useRootNavigation } from '../navigation/types';
import { findVisitItem } from '../services/sync/outbox';
import { dismissPhotoLossNotices, getSyncOverview, type PendingVisit } from '../services/sync/overview';

export interface PendingEntry {
  type: 'pending';
  visit: PendingVisit;
  item: OutboxItem | null;
}

export type SyncEntry = PendingEntry | { type: 'rejected' | 'lostPhotos'; visit: Visit };

export interface SyncSection {
  key: 'waiting' | 'errors' | 'lostPhotos';
  data: SyncEntry[];
}

export function useSyncList() {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const { pendingVisits, rejectedVisits, visitsWithLostPhotos, otherUsers } = useQuery(getSyncOverview);
  const outbox = useSyncState((state) => state.outbox);

  const pendingEntries = pendingVisits.map((visit): PendingEntry => ({
    type: 'pending',
    visit,
    item: findVisitItem(outbox, visit),
  }));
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

  return {
    pendingCount: pendingVisits.length,
    rejectedCount: rejectedVisits.length,
    sections: sections.filter(({ data }) => data.length > 0),
    otherUsers,
    openEntry: ({ type, visit }: SyncEntry) =>
      navigation.navigate(type === 'rejected' ? 'Visit' : 'Receipt', { visitId: visit.id }),
    dismissLostPhotos: useAction(() => dismissPhotoLossNotices(runtime)).run,
  };
}
