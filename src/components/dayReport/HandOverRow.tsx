import { useTranslation } from 'react-i18next';

import { describeDifference, getDayReportBadge } from './describeDayReport';
import { useFormatter } from '../../hooks/useFormatter';
import { useRootNavigation } from '../../navigation/types';
import type { DayReportRow } from '../../services/dayReport/loading';
import { ListRow } from '../ui/ListRow';

export function HandOverRow({ report }: { report: DayReportRow }) {
  const { t } = useTranslation();
  const formatter = useFormatter(report.currency);
  const navigation = useRootNavigation();
  const difference = describeDifference(t, formatter, report.differenceCents);
  return (
    <ListRow
      title={formatter.formatMoney(report.countedCashCents)}
      subtitle={`${formatter.formatDate(report.handedOverAt, 'dateTime')}\n${difference.label}`}
      badge={getDayReportBadge(t, report.state)}
      hasChevron
      onPress={() => navigation.navigate('HandOver', { dayReportId: report.id })}
    />
  );
}
