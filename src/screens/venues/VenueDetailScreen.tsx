import { useTranslation } from 'react-i18next';

import { CardFlatList } from '../../components/ui/CardFlatList';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackScreen } from '../../components/ui/Screen';
import { ScreenBody, ScreenFooter } from '../../components/ui/ScreenBody';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { RecentNetsCard } from '../../components/venues/RecentNetsCard';
import { VenueActions } from '../../components/venues/VenueActions';
import { VenueMachineRow } from '../../components/venues/VenueMachineRow';
import { VenueTermsCard } from '../../components/venues/VenueTermsCard';
import { useQuery } from '../../hooks/useQuery';
import type { RootScreenProps } from '../../navigation/types';
import { findVenueDetail } from '../../services/venues';

export function VenueDetailScreen({ route }: RootScreenProps<'VenueDetail'>) {
  const { t } = useTranslation();
  const detail = useQuery(findVenueDetail, route.params.venueId);
  if (!detail) {
    return (
      <StackScreen title={t('common.tabs.venues')}>
        <ScreenBody>
          <EmptyState icon="storefront-outline" title={t('venues.detail.missing')} />
        </ScreenBody>
      </StackScreen>
    );
  }

  const { venue, machines, debtCents } = detail;
  return (
    <StackScreen title={venue.name} subtitle={venue.town}>
      <CardFlatList
        header={
          <>
            <VenueTermsCard venue={venue} debtCents={debtCents} />
            <RecentNetsCard nets={venue.recentNets} />
            {machines.length > 0 && <SectionHeader title={t('machine.count', { count: machines.length })} />}
          </>
        }
        items={machines}
        getKey={({ id }) => id}
        renderRow={(machine) => <VenueMachineRow machine={machine} venueId={venue.id} />}
        ListEmptyComponent={
          <EmptyState
            icon="dice-outline"
            title={t('venues.detail.noMachines')}
            message={t('venues.detail.noMachinesHint')}
          />
        }
      />
      <ScreenFooter>
        <VenueActions detail={detail} />
      </ScreenFooter>
    </StackScreen>
  );
}
