import { useTranslation } from 'react-i18next';

import { ICONS_BY_ENTRY_KIND } from './entryIcons';
import { joinCaption } from '../../domain/text';
import type { Breakdown, CashOp, Movement } from '../../domain/types';
import type { EarlierBreakdown } from '../../domain/visit/breakdownForm';
import { getExpenseCategory } from '../../domain/visit/cashOpForms';
import { getCashOpEntryKind } from '../../domain/visit/records';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { findTargetVenue } from '../../services/visit/movements';
import type { BadgeProps } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const TONES_BY_MOVEMENT_STATE = { pending: 'warning', applied: 'success', cancelled: 'secondary' } as const;

interface EntryRowProps<Entry> {
  record: Entry;
  machineCode?: string;
  /** Omitted for a read-only row. */
  onPress?: () => void;
}

export function CashOpRow({
  record,
  machineCode,
  currency,
  onPress,
}: EntryRowProps<CashOp> & { currency: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter(currency);
  return (
    <ListRow
      title={t(`entries.cashOp.${record.type}`)}
      subtitle={joinCaption(
        machineCode,
        record.type === 'refill' && t(`entries.refill.funding.${record.fundingSource ?? 'venue'}`),
        record.type === 'expense' && t(`entries.expense.category.${getExpenseCategory(record)}`),
        record.note,
      )}
      subtitleIcon={record.photoId ? { name: 'camera', label: t('photo.attached') } : undefined}
      leading={<IconTile icon={ICONS_BY_ENTRY_KIND[getCashOpEntryKind(record)]} tone="secondary" />}
      value={{ text: formatMoney(record.amountCents) }}
      {...getLinkProps(onPress)}
    />
  );
}

export function BreakdownRow({ record, machineCode, onPress }: EntryRowProps<Breakdown>) {
  const { t } = useTranslation();
  const badge: BadgeProps = record.outOfService
    ? { label: t('machine.status.outOfService'), tone: 'danger' }
    : {
        label: t(`entries.breakdown.status.${record.status}`),
        tone: record.status === 'open' ? 'warning' : 'success',
      };
  return (
    <ListRow
      title={t('entries.kind.breakdown')}
      subtitle={joinCaption(machineCode, record.description)}
      leading={<IconTile icon={ICONS_BY_ENTRY_KIND.breakdown} tone="secondary" />}
      badge={badge}
      {...getLinkProps(onPress)}
    />
  );
}

export function MovementRow({ record, machineCode, onPress }: EntryRowProps<Movement>) {
  const { t } = useTranslation();
  const { action, targetVenueId = null, state = 'pending' } = record;
  const venueName = useQuery(findTargetVenue, targetVenueId)?.name ?? targetVenueId;
  return (
    <ListRow
      title={t(`entries.movement.title.${action}`)}
      subtitle={joinCaption(machineCode, t(`entries.movement.direction.${action}`, { venueName }))}
      leading={<IconTile icon={ICONS_BY_ENTRY_KIND.movement} tone="secondary" />}
      badge={{ label: t(`entries.movement.state.${state}`), tone: TONES_BY_MOVEMENT_STATE[state] }}
      {...getLinkProps(onPress)}
    />
  );
}

export function EarlierBreakdownRow({ record, onPress }: EntryRowProps<EarlierBreakdown>) {
  const { t } = useTranslation();
  const date = useFormatter().formatDate(record.reportedAt, 'day');
  return (
    <ListRow
      title={t('entries.breakdown.markMachineFixed', { code: record.machineCode })}
      subtitle={joinCaption(record.description, t('entries.breakdown.reported', { date }))}
      leading={<IconTile icon={ICONS_BY_ENTRY_KIND.breakdown} tone="warning" />}
      {...getLinkProps(onPress)}
    />
  );
}

/** A read-only row shows its whole text, because it opens no form that would. */
function getLinkProps(onPress?: () => void) {
  return onPress && { onPress, hasChevron: true, maxSubtitleLines: 2 };
}
