import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { TabScreen } from '../../components/ui/Screen';
import { DateFilterButton } from '../../components/visits/DateFilterButton';
import { DayTotalsCard } from '../../components/visits/DayTotalsCard';
import { EditableVisitBanner } from '../../components/visits/EditableVisitBanner';
import { HistoryList } from '../../components/visits/HistoryList';
import { VisitsEmptyState } from '../../components/visits/VisitsEmptyState';
import { useFormatter } from '../../hooks/useFormatter';
import { useVisitList } from '../../hooks/useVisitList';

export function VisitsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today, editableVisits, dayTotals, historyDays, selectedDay, selectDay, loadNextPage } =
    useVisitList();
  const hasHistory = historyDays.length > 0 || selectedDay !== null;
  const hasVisits = hasHistory || editableVisits.length > 0;

  return (
    <TabScreen
      title={t('common.tabs.visits')}
      subtitle={formatDate(today, 'weekday')}
      trailing={
        hasHistory && <DateFilterButton today={today} selectedDay={selectedDay} onSelect={selectDay} />
      }
    >
      <HistoryList days={historyDays} today={today} onEndReached={loadNextPage}>
        {editableVisits.map((detail) => (
          <EditableVisitBanner key={detail.visit.id} detail={detail} today={today} />
        ))}
        {selectedDay && (
          <Banner
            tone="primary"
            icon="calendar"
            title={formatDate(selectedDay, 'date')}
            message={t('visits.filter.clear')}
            trailingIcon="close"
            onPress={() => selectDay(null)}
          />
        )}
        {hasVisits && dayTotals ? (
          <DayTotalsCard totals={dayTotals} period={selectedDay ? 'selectedDay' : 'today'} />
        ) : (
          <VisitsEmptyState />
        )}
        {selectedDay && historyDays.length === 0 && (
          <EmptyState
            icon="calendar-outline"
            title={t('visits.filter.empty.title')}
            message={t('visits.filter.empty.message')}
          />
        )}
      </HistoryList>
    </TabScreen>
  );
}
