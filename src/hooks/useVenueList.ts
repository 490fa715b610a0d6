import { useDeferredValue, useMemo, useState } from 'react';

import { usePageLimit } from './usePageLimit';
import { useQuery } from './useQuery';
import { useToday } from './useToday';
import type { VenueFilter } from '../domain/venue';
import { getRouteSize, listVenues } from '../services/venues';

export function useVenueList() {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<VenueFilter>('all');
  const { limit, extendLimit, resetLimit } = usePageLimit();
  const query = useDeferredValue(searchText);
  const today = useToday();
  const items = useQuery(
    listVenues,
    useMemo(() => ({ query, filter, today, limit }), [query, filter, today, limit]),
  );
  const routeSize = useQuery(getRouteSize);

  function changeSearchText(text: string): void {
    setSearchText(text);
    resetLimit();
  }

  function changeFilter(nextFilter: VenueFilter): void {
    setFilter(nextFilter);
    resetLimit();
  }

  return {
    ...routeSize,
    items,
    searchText,
    changeSearchText,
    filter,
    changeFilter,
    loadNextPage: () => extendLimit(items.length),
  };
}
