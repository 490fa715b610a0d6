import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import type { VenueListItem } from '../../services/venues';
import type { BadgeProps } from '../ui/Badge';
import { InitialsTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function VenueRow({ item, onPress }: { item: VenueListItem; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { adapters } = useRuntime();
  const { name, town, lastVisitAt } = item.venue;

  function describeLastVisit(): string {
    if (!lastVisitAt) return t('venues.neverVisited');
    if (isSameDay(lastVisitAt, adapters.getCurrentTime())) return t('venues.lastVisitToday');
    return t('venues.lastVisit', { date: formatDate(lastVisitAt, 'day') });
  }

  function getBadge(): BadgeProps | null {
    if (item.hasOpenVisit) return { label: t('venues.openVisit'), tone: 'success' };
    if (item.hasRejectedVisit) return { label: t('venues.rejected'), tone: 'danger' };
    return null;
  }

  return (
    <ListRow
      title={name}
      subtitle={joinCaption(town, describeLastVisit())}
      leading={<InitialsTile name={name} />}
      badge={getBadge()}
      hasChevron
      onPress={onPress}
    />
  );
}
