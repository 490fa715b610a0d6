import { useTranslation } from 'react-i18next';

import { DayTotalsCard } from './DayTotalsCard';
import { useFormatter } from '../../hooks/useFormatter';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';

interface SelectedDaySummaryProps {
  day: Date;
  hasReceipts: boolean;
  onClear: () => void;
}

export function SelectedDaySummary({ day, hasReceipts, onClear }: SelectedDaySummaryProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <>
      <Banner
        tone="primary"
        icon="calendar"
        title={formatDate(day, 'date')}
        message={t('visits.filter.clear')}
        trailingIcon="close"
        onPress={onClear}
      />
      {hasReceipts ? (
        <DayTotalsCard day={day} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('visits.filter.empty.title')}
          message={t('visits.filter.empty.message')}
        />
      )}
    </>
  );
}
