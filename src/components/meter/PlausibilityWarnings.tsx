import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS_BY_KIND } from '../../domain/plausibility/bands';
import {
  type OutOfBandWarning,
  type Plausibility,
  roundDayCount,
} from '../../domain/plausibility/plausibility';
import type { Machine } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export interface PlausibilityWarningsProps {
  machine: Machine;
  plausibility: Plausibility;
  /** Replaces the title that names the figure. */
  warningTitle?: string;
}

/** Says the likely mistake if there is one, then which figure looks wrong and what is usual. */
export function PlausibilityWarnings({ machine, plausibility, warningTitle }: PlausibilityWarningsProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const { dayCount, likelyCause, warning } = plausibility;
  const { defaultMaxDailyInCents, defaultPayoutPct } = LIMITS_BY_KIND[machine.kind];
  const { medianDailyInCents, medianPayoutPct } = machine;

  function describeIn({ amounts }: OutOfBandWarning): string {
    const amount = formatMoney(amounts.grossInCents);
    const actual =
      dayCount === null
        ? t('plausibility.amountSincePrevious', { amount })
        : t('plausibility.amountInDays', { amount, count: roundDayCount(dayCount) });
    return `${actual}\n${describeUsualIn()}`;
  }

  function describeUsualIn(): string {
    if (medianDailyInCents === null)
      return t('plausibility.defaultDailyAmount', { amount: formatMoney(defaultMaxDailyInCents) });
    const usualCents = medianDailyInCents * roundDayCount(dayCount ?? 1);
    const amount = formatMoney(Number(usualCents.toPrecision(2)));
    return t(dayCount === null ? 'plausibility.usualDailyAmount' : 'plausibility.usualAmount', { amount });
  }

  function describeOut({ amounts: { grossInCents, grossOutCents } }: OutOfBandWarning): string {
    const figures = { amountIn: formatMoney(grossInCents), amountOut: formatMoney(grossOutCents) };
    if (machine.kind === 'changeMachine')
      return `${t('plausibility.outForIn', figures)}\n${t('meter.shouldBalance')}.`;
    const actual =
      grossInCents === 0
        ? t('plausibility.outForIn', figures)
        : t('plausibility.payout', {
            ...figures,
            percent: formatPercent(Math.round((100 * grossOutCents) / grossInCents)),
          });
    const usual =
      medianPayoutPct === null
        ? t('plausibility.defaultPayout', {
            min: formatPercent(defaultPayoutPct.min),
            max: formatPercent(defaultPayoutPct.max),
          })
        : t('plausibility.usualPayout', { percent: formatPercent(Math.round(medianPayoutPct)) });
    return `${actual}\n${usual}`;
  }

  return (
    <>
      {likelyCause?.type === 'swapped' && <Warning title={t('plausibility.swapped')} />}
      {likelyCause?.type === 'otherMachine' && (
        <Warning title={t('plausibility.otherMachine', { code: likelyCause.code })} />
      )}
      {warning && (
        <Warning
          title={warningTitle ?? t(`plausibility.${warning.meterName}.${warning.direction}`)}
          message={warning.meterName === 'in' ? describeIn(warning) : describeOut(warning)}
        />
      )}
    </>
  );
}

function Warning({ title, message }: { title: string; message?: string }) {
  return (
    <Card tone="warning" style={styles.warning}>
      <AppText variant="lineStrong" tone="warning" align="center">
        {title}
      </AppText>
      {message ? <AppText align="center">{message}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  warning: { gap: 2, padding: spacing.md },
});
