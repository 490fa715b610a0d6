import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import type { VenueListItem } from '../../services/venues';
import type { BadgeProps } from '../ui/Badge';
import { InitialsTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface VenueRowProps {
  item: VenueListItem;
  showsDebt: boolean;
  onPress: () => void;
}

export function VenueRow({ item, showsDebt, onPress }: VenueRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { adapters } = useRuntime();
  const { name, town, lastVisitAt, recentNets } = item.venue;

  function describeLastVisit(): string {
    const lastCollectionAt = recentNets.at(-1)?.closedAt;
    if (!lastCollectionAt) return t(lastVisitAt ? 'venues.neverCollected' : 'venues.neverVisited');
    if (isSameDay(lastCollectionAt, adapters.getCurrentTime())) return t('venues.lastVisitToday');
    return t('venues.lastVisit', { date: formatDate(lastCollectionAt, 'day') });
  }

  function getBadge(): BadgeProps | null {
    if (item.hasOpenVisit) return { label: t('venues.openVisit'), tone: 'success' };
    if (item.hasRejectedVisit) return { label: t('venues.rejected'), tone: 'danger' };
    return item.isDue ? { label: t('venues.due'), tone: 'warning', icon: 'time' } : null;
  }

  return (
    <ListRow
      title={name}
      subtitle={joinCaption(town, describeLastVisit())}
      leading={<InitialsTile name={name} />}
      badge={getBadge()}
      value={showsDebt ? { text: formatMoney(item.debtCents), tone: 'warning' } : undefined}
      hasChevron
      onPress={onPress}
    />
  );
}
