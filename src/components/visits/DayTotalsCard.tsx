import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { HistoryTotals } from '../../services/visit/history';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stat } from '../ui/Stat';

export function DayTotalsCard({
  totals,
  period,
}: {
  totals: HistoryTotals;
  period: 'today' | 'selectedDay';
}) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  return (
    <Card>
      <Row spread>
        <Stat label={t(`visits.totals.${period}.closed`)} value={formatNumber(totals.closedCount)} />
        <Stat
          label={t(`visits.totals.${period}.collected`)}
          value={formatMoney(totals.paidCents)}
          tone="primary"
          align="right"
        />
      </Row>
    </Card>
  );
}
