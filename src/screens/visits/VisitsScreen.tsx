import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { DayReportLink } from '../../components/dayReport/DayReportLink';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { TabScreen } from '../../components/ui/Screen';
import { DateFilterButton } from '../../components/visits/DateFilterButton';
import { DayTotalsCard } from '../../components/visits/DayTotalsCard';
import { EditableVisitBanner } from '../../components/visits/EditableVisitBanner';
import { EmptyTodaySection } from '../../components/visits/EmptyTodaySection';
import { HistoryList } from '../../components/visits/HistoryList';
import { SelectedDaySummary } from '../../components/visits/SelectedDaySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useVisitList } from '../../hooks/useVisitList';

export function VisitsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today, cashInHandCents, editableVisits, historyDays, selectedDay, selectDay, loadNextPage } =
    useVisitList();
  const refreshControl = useSyncRefreshControl();
  const hasHistory = historyDays.length > 0;
  const hasReceiptsToday = historyDays.some(({ day }) => isSameDay(day, today));

  function renderSummary() {
    if (selectedDay)
      return (
        <SelectedDaySummary day={selectedDay} hasReceipts={hasHistory} onClear={() => selectDay(null)} />
      );
    return (
      <>
        {editableVisits.map((detail) => (
          <EditableVisitBanner key={detail.visit.id} detail={detail} today={today} />
        ))}
        <DayTotalsCard day={today} cashInHandCents={cashInHandCents} />
        {!hasReceiptsToday && <EmptyTodaySection hasVisits={hasHistory || editableVisits.length > 0} />}
      </>
    );
  }

  return (
    <TabScreen
      title={t('common.tabs.visits')}
      subtitle={formatDate(today, 'weekday')}
      trailing={
        (hasHistory || selectedDay) && (
          <DateFilterButton today={today} selectedDay={selectedDay} onSelect={selectDay} />
        )
      }
    >
      <HistoryList
        key={selectedDay?.getTime()} // A new filter starts at the top of the list.
        days={historyDays}
        today={today}
        todayAction={!selectedDay && <DayReportLink />}
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
      >
        <OfflineBanner />
        {renderSummary()}
      </HistoryList>
    </TabScreen>
  );
}
