import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { formatPaid } from '../../services/receipt/statementRows';
import { Row } from '../ui/Row';
import { Stat } from '../ui/Stat';
import { DebtStat } from '../venues/DebtStat';

interface BalanceStatsProps {
  paidCents: number;
  debtCents: number;
  currency?: string;
}

export function BalanceStats({ paidCents, debtCents, currency }: BalanceStatsProps) {
  const { t } = useTranslation();
  const { label, amount } = formatPaid({ t, formatter: useFormatter(currency) }, paidCents);
  return (
    <Row spread>
      <Stat label={label} value={amount} tone={paidCents > 0 ? 'success' : 'text'} />
      <DebtStat debtCents={debtCents} currency={currency} align="right" />
    </Row>
  );
}
