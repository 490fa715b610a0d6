import { useDeferredValue, useMemo, useState } from 'react';

import { useQuery } from './useQuery';
import { useToday } from './useToday';
import type { VenueFilter } from '../domain/venue';
import { getRouteSize, listVenues } from '../services/venues';

const PAGE_SIZE = 50;

export function useVenueList() {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<VenueFilter>('all');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDeferredValue(searchText);
  const today = useToday();
  const items = useQuery(
    listVenues,
    useMemo(() => ({ query, filter, today, limit }), [query, filter, today, limit]),
  );
  const routeSize = useQuery(getRouteSize);

  function changeSearchText(text: string): void {
    setSearchText(text);
    setLimit(PAGE_SIZE);
  }

  function changeFilter(nextFilter: VenueFilter): void {
    setFilter(nextFilter);
    setLimit(PAGE_SIZE);
  }

  function loadNextPage(): void {
    if (items.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { ...routeSize, items, searchText, changeSearchText, filter, changeFilter, loadNextPage };
}
