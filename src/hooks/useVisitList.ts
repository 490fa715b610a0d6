import { useState } from 'react';

import { useQuery } from './useQuery';
import { useToday } from './useToday';
import { sumBy } from '../domain/money';
import { getCashInHandCents } from '../services/dayReport/handOver';
import { type HistoryQuery, listEditableVisits, listHistoryDays } from '../services/visit/history';

const PAGE_SIZE = 50;

export function useVisitList() {
  const today = useToday();
  const [query, setQuery] = useState<HistoryQuery>({ day: null, limit: PAGE_SIZE });
  const historyDays = useQuery(listHistoryDays, query);

  function loadNextPage(): void {
    const itemCount = sumBy(historyDays, ({ items }) => items.length);
    if (itemCount === query.limit) setQuery({ ...query, limit: query.limit + PAGE_SIZE });
  }

  return {
    today,
    cashInHandCents: useQuery(getCashInHandCents),
    editableVisits: useQuery(listEditableVisits),
    historyDays,
    selectedDay: query.day,
    selectDay: (day: Date | null) => setQuery({ day, limit: PAGE_SIZE }),
    loadNextPage,
  };
}
