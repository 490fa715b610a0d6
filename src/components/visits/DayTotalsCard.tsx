import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { findDayTotals } from '../../services/visit/history';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stat } from '../ui/Stat';

export function DayTotalsCard({ day, period }: { day: Date; period: 'today' | 'selectedDay' }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const totals = useQuery(findDayTotals, day);
  if (!totals) return null;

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
