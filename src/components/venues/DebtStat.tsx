import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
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
  if (debtCents < 0)
    return <Stat label={t('venues.detail.credit')} value={value} tone="accent" align={align} />;
  return (
    <Stat
      label={t('venues.detail.debt')}
      value={value}
      tone={debtCents > 0 ? 'warning' : 'text'}
      align={align}
    />
  );
}
