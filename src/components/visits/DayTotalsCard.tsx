import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { findDayTotals } from '../../services/visit/history';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stat } from '../ui/Stat';

export function DayTotalsCard({ day, cashInHandCents }: { day: Date; cashInHandCents?: number }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const totals = useQuery(findDayTotals, day);
  if (!totals) return null;

  const collected = { label: t('visits.totals.collected'), value: formatMoney(totals.paidCents) };
  return (
    <Card>
      <Row spread>
        <Stat label={t('visits.totals.closed')} value={formatNumber(totals.closedCount)} />
        {cashInHandCents === undefined ? (
          <Stat {...collected} tone="primary" align="right" />
        ) : (
          <>
            <Stat {...collected} />
            <Stat label={t('dayReport.cashInHand')} value={formatMoney(cashInHandCents)} tone="primary" />
          </>
        )}
      </Row>
    </Card>
  );
}
