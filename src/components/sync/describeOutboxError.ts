import type { TFunction } from 'i18next';

import type { OutboxItem } from '../../domain/sync/outboxItem';

/** Null unless the last attempt to send `item` failed. */
export function describeOutboxError(t: TFunction, item: OutboxItem | null): string | null {
  if (!item?.lastError) return null;
  const isDayReportConflict = item.entity === 'dayReport' && item.lastError === 'conflict';
  return t(isDayReportConflict ? 'dayReport.sync.conflict' : `sync.error.${item.lastError}`);
}
