import { useMemo, useState } from 'react';

import { usePageLimit } from './usePageLimit';
import { useQuery } from './useQuery';
import { useToday } from './useToday';
import { sumBy } from '../domain/money';
import { getCashInHandCents } from '../services/dayReport/handOver';
import { listEditableVisits, listHistoryDays } from '../services/visit/history';

export function useVisitList() {
  const today = useToday();
  const [selectedDay, setSelectedDay] = useState<Date | null>(null);
  const { limit, extendLimit, resetLimit } = usePageLimit();
  const historyDays = useQuery(
    listHistoryDays,
    useMemo(() => ({ day: selectedDay, limit }), [selectedDay, limit]),
  );

  function selectDay(day: Date | null): void {
    setSelectedDay(day);
    resetLimit();
  }

  return {
    today,
    cashInHandCents: useQuery(getCashInHandCents),
    editableVisits: useQuery(listEditableVisits),
    historyDays,
    selectedDay,
    selectDay,
    loadNextPage: () => extendLimit(sumBy(historyDays, ({ items }) => items.length)),
  };
}
