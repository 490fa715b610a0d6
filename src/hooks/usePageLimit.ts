import { useState } from 'react';

const PAGE_SIZE = 50;

/** The row limit of a list's query, which grows by one page at a time. */
export function usePageLimit() {
  const [limit, setLimit] = useState(PAGE_SIZE);

  /** A `loadedRowCount` below the limit means that the query has no more rows. */
  function extendLimit(loadedRowCount: number): void {
    if (loadedRowCount === limit) setLimit(limit + PAGE_SIZE);
  }

  return { limit, extendLimit, resetLimit: () => setLimit(PAGE_SIZE) };
}
