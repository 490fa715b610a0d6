import { useDeferredValue, useMemo, useState } from 'react';

import { useQuery } from './useQuery';
import { getRouteSize, listVenues } from '../services/venues';

const PAGE_SIZE = 50;

export function useVenueList() {
  const [searchText, setSearchText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDeferredValue(searchText);
  const items = useQuery(
    listVenues,
    useMemo(() => ({ query, limit }), [query, limit]),
  );
  const routeSize = useQuery(getRouteSize);

  function changeSearchText(text: string): void {
    setSearchText(text);
    setLimit(PAGE_SIZE);
  }

  function loadNextPage(): void {
    if (items.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { ...routeSize, items, searchText, changeSearchText, loadNextPage };
}
