import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import { useRetryCountdown } from '../../hooks/useRetryCountdown';
import type { PendingEntry, SyncEntry } from '../../hooks/useSyncList';
import { useSyncBlocker } from '../../hooks/useSyncStatus';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function SyncEntryRow({ entry, onPress }: { entry: SyncEntry; onPress: () => void }) {
  const { t } = useTranslation();
  if (entry.type === 'pending') return <PendingVisitRow entry={entry} onPress={onPress} />;

  const { snapshot, lostPhotoIds } = entry.visit;
  const isRejected = entry.type === 'rejected';
  return (
    <ListRow
      title={snapshot.venue.name}
      subtitle={
        isRejected ? t('sync.row.rejected') : t('sync.row.lostPhotos', { count: lostPhotoIds.length })
      }
      leading={
        isRejected ? <IconTile icon="create" tone="danger" /> : <IconTile icon="image" tone="warning" />
      }
      hasChevron
      onPress={onPress}
    />
  );
}

function PendingVisitRow({ entry: { visit, item }, onPress }: { entry: PendingEntry; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isBlocked = useSyncBlocker() !== null;
  const seconds = useRetryCountdown(item && !isBlocked ? item.backoff : null);
  const photosLeft =
    visit.revision === visit.acknowledgedRevision &&
    t('sync.row.photosLeft', { count: visit.missingPhotoCount, total: visit.photoCount });

  function describeNextRetry(): string | null {
    if (seconds === 0) return null;
    return seconds < 60
      ? t('sync.row.retryInSeconds', { seconds })
      : t('sync.row.retryInMinutes', { minutes: Math.round(seconds / 60) });
  }

  function describeVisit(): string {
    if (!item?.lastError)
      return photosLeft || t('sync.row.closed', { date: formatDate(visit.closedAt, 'dateTime') });
    const attempts = joinCaption(t('sync.row.attempts', { count: item.attempts }), describeNextRetry());
    return [photosLeft, t(`sync.error.${item.lastError}`), attempts].filter(Boolean).join('\n');
  }

  return (
    <ListRow
      title={visit.venueName}
      subtitle={describeVisit()}
      leading={
        item?.lastError ? (
          <IconTile icon="alert-circle" tone="danger" />
        ) : (
          <IconTile icon="time" tone="warning" />
        )
      }
      hasChevron
      onPress={onPress}
    />
  );
}
