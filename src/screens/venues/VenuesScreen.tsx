import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { CardFlatList } from '../../components/ui/CardFlatList';
import { TabScreen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { NoMatchingVenues } from '../../components/venues/NoMatchingVenues';
import { NoVenues } from '../../components/venues/NoVenues';
import { VenueFilterChips } from '../../components/venues/VenueFilterChips';
import { VenueRow } from '../../components/venues/VenueRow';
import { joinCaption } from '../../domain/text';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useVenueList } from '../../hooks/useVenueList';
import { useRootNavigation } from '../../navigation/types';

export function VenuesScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const {
    items,
    venueCount,
    machineCount,
    searchText,
    changeSearchText,
    filter,
    changeFilter,
    loadNextPage,
  } = useVenueList();
  const refreshControl = useSyncRefreshControl();
  const hasVenues = venueCount > 0;
  const subtitle = joinCaption(
    t('venues.count', { count: venueCount }),
    t('machine.count', { count: machineCount }),
  );

  return (
    <TabScreen title={t('common.tabs.venues')} subtitle={hasVenues ? subtitle : undefined}>
      <CardFlatList
        header={
          <>
            <OfflineBanner />
            {hasVenues && (
              <>
                <SearchField label={t('venues.search')} value={searchText} onChangeText={changeSearchText} />
                <VenueFilterChips value={filter} onChange={changeFilter} />
              </>
            )}
          </>
        }
        items={items}
        getKey={({ venue }) => venue.id}
        renderRow={(item) => (
          <VenueRow
            item={item}
            showsDebt={filter === 'debt'}
            onPress={() => navigation.navigate('VenueDetail', { venueId: item.venue.id })}
          />
        )}
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        ListEmptyComponent={
          hasVenues ? (
            <NoMatchingVenues
              filter={filter}
              query={searchText.trim()}
              onShowAll={() => changeFilter('all')}
            />
          ) : (
            <NoVenues />
          )
        }
      />
    </TabScreen>
  );
}
