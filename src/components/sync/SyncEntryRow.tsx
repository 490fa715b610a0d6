import { useTranslation } from 'react-i18next';

import { OutboxRow } from './OutboxRow';
import { joinCaption } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import type { DayReportSyncEntry, PendingEntry, SyncEntry } from '../../hooks/useSyncList';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function SyncEntryRow({ entry, onPress }: { entry: SyncEntry; onPress: () => void }) {
  const { t } = useTranslation();
  if (entry.type === 'pending') return <PendingVisitRow entry={entry} onPress={onPress} />;
  if (entry.type === 'dayReport') return <PendingDayReportRow entry={entry} onPress={onPress} />;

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
  return (
    <OutboxRow
      item={item}
      title={visit.venueName}
      description={t('sync.row.closed', { date: formatDate(visit.closedAt, 'dateTime') })}
      progress={
        visit.revision === visit.acknowledgedRevision &&
        t('sync.row.photosLeft', { count: visit.missingPhotoCount, total: visit.photoCount })
      }
      onPress={onPress}
    />
  );
}

function PendingDayReportRow({ entry, onPress }: { entry: DayReportSyncEntry; onPress: () => void }) {
  const { t } = useTranslation();
  const { currency, countedCashCents, handedOverAt } = entry.report;
  const { formatDate, formatMoney } = useFormatter(currency);
  return (
    <OutboxRow
      item={entry.item}
      title={t('dayReport.title')}
      description={joinCaption(
        t('dayReport.handedOver', { amount: formatMoney(countedCashCents) }),
        formatDate(handedOverAt, 'dateTime'),
      )}
      onPress={onPress}
    />
  );
}
