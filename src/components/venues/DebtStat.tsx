import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Tone } from '../../theme';
import { Stat } from '../ui/Stat';

/** Shows a negative debt as the venue's credit. */
export function DebtStat({
  debtCents,
  currency,
  align,
}: {
  debtCents: number;
  currency?: string;
  align?: 'right';
}) {
  const { t } = useTranslation();
  const value = useFormatter(currency).formatMoney(Math.abs(debtCents));
  const label = t(debtCents < 0 ? 'venues.detail.credit' : 'venues.detail.debt');
  return <Stat label={label} value={value} tone={getDebtTone(debtCents)} align={align} />;
}

export function getDebtTone(debtCents: number): Tone {
  if (debtCents === 0) return 'text';
  return debtCents > 0 ? 'warning' : 'accent';
}
