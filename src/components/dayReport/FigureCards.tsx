import { useTranslation } from 'react-i18next';

import type { CashFlows } from '../../domain/dayReport/cashFlows';
import type { DayReportFigures } from '../../domain/dayReport/dayReport';
import { useFormatter } from '../../hooks/useFormatter';
import type { StatementRow } from '../../services/receipt/statementRows';
import { StatementCard } from '../statement/StatementRows';

export function FigureCards({ figures, currency }: { figures: DayReportFigures; currency?: string }) {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatter(currency);

  function formatFlow(name: keyof CashFlows, sign: 1 | -1): StatementRow {
    return { label: t(`dayReport.flow.${name}`), amount: formatSignedMoney(sign * figures.totals[name]) };
  }

  /** Payments to venues are rare, so they have no row when there are none. */
  function formatVenuePayments(name: keyof CashFlows): StatementRow[] {
    return figures.totals[name] === 0 ? [] : [formatFlow(name, -1)];
  }

  return (
    <>
      <StatementCard
        title={t('dayReport.section.cash')}
        rows={[
          { label: t('dayReport.openingFloat'), amount: formatMoney(figures.openingFloatCents) },
          formatFlow('cashCents', 1),
          formatFlow('repaymentCents', 1),
          ...formatVenuePayments('cashToVenuesCents'),
          formatFlow('loansCents', -1),
          formatFlow('operatorRefillsCents', -1),
          formatFlow('expensesCents', -1),
          { label: t('dayReport.cashInHand'), amount: formatMoney(figures.cashInHandCents), isTotal: true },
        ]}
      />
      <StatementCard
        title={t('dayReport.section.nonCash')}
        rows={[
          formatFlow('chequeCents', 1),
          formatFlow('transferCents', 1),
          ...formatVenuePayments('nonCashToVenuesCents'),
        ]}
      />
    </>
  );
}
