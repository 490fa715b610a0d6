import { useTranslation } from 'react-i18next';

import { CountStats } from '../../components/dayReport/CountStats';
import { CoveredVisitList } from '../../components/dayReport/CoveredVisitList';
import { FigureCards } from '../../components/dayReport/FigureCards';
import { OfficeConfirmation } from '../../components/dayReport/OfficeConfirmation';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { StackScreen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useGoBack } from '../../hooks/useGoBack';
import { useQuery } from '../../hooks/useQuery';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import type { RootScreenProps } from '../../navigation/types';
import { findPastDayReport } from '../../services/dayReport/loading';

/** A day report that has been handed over. */
export function HandOverScreen({ route }: RootScreenProps<'HandOver'>) {
  const { t } = useTranslation();
  const report = useQuery(findPastDayReport, route.params.dayReportId);
  const { formatDate, formatMoney } = useFormatter(report?.currency);
  const refreshControl = useSyncRefreshControl();
  const goBack = useGoBack();
  if (!report) return null;

  const { submission, currency } = report;
  return (
    <StackScreen
      title={t('dayReport.handedOver', { amount: formatMoney(submission.countedCashCents) })}
      subtitle={formatDate(submission.handedOverAt, 'dateTime')}
    >
      <CoveredVisitList
        entries={submission.entries}
        currency={currency}
        refreshControl={refreshControl}
        footer={<Button label={t('common.done')} onPress={goBack} />}
      >
        <OfficeConfirmation report={report} />
        <SectionHeader title={t('dayReport.section.count')} />
        <Card>
          <CountStats
            label={t('dayReport.countedCash')}
            countedCents={submission.countedCashCents}
            expectedCents={submission.cashInHandCents}
            currency={currency}
          />
          {submission.note ? <AppText tone="secondary">{submission.note}</AppText> : null}
        </Card>
        <FigureCards figures={submission} currency={currency} />
      </CoveredVisitList>
    </StackScreen>
  );
}
