import { useTranslation } from 'react-i18next';

import { describeOutboxError } from './describeOutboxError';
import type { OutboxItem } from '../../domain/sync/outboxItem';
import { joinCaption } from '../../domain/text';
import { useRetryCountdown } from '../../hooks/useRetryCountdown';
import { useSyncBlocker } from '../../hooks/useSyncStatus';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface OutboxRowProps {
  item: OutboxItem | null;
  title: string;
  /** Shown while there is neither progress nor an error. */
  description: string;
  progress?: string | false;
  onPress: () => void;
}

/** An unsent record, with its last error and next retry. */
export function OutboxRow({ item, title, description, progress, onPress }: OutboxRowProps) {
  const { t } = useTranslation();
  const isBlocked = useSyncBlocker() !== null;
  const seconds = useRetryCountdown(item && !isBlocked ? item.backoff : null);

  function describeNextRetry(): string | null {
    if (seconds === 0) return null;
    return seconds < 60
      ? t('sync.row.retryInSeconds', { seconds })
      : t('sync.row.retryInMinutes', { minutes: Math.round(seconds / 60) });
  }

  function describeItem(): string {
    if (!item?.lastError) return progress || description;
    const attempts = joinCaption(t('sync.row.attempts', { count: item.attempts }), describeNextRetry());
    return [progress, describeOutboxError(t, item), attempts].filter(Boolean).join('\n');
  }

  return (
    <ListRow
      title={title}
      subtitle={describeItem()}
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
