import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasMedians, type Plausibility, roundDayCount } from '../../domain/plausibility/plausibility';
import { joinCaption } from '../../domain/text';
import type { Machine } from '../../domain/types';
import type { MeterFieldResult } from '../../domain/visit/meterFields';
import { useFormatter } from '../../hooks/useFormatter';
import type { Tone } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** A longer net takes a smaller font, so that it fits a narrow phone. */
const MAX_DISPLAY_LENGTH = 13;

interface NetCardProps {
  machine: Machine;
  inResult: MeterFieldResult;
  outResult: MeterFieldResult;
  /** Null until both readings are valid. */
  plausibility: Plausibility | null;
}

export function NetCard({ machine, inResult, outResult, plausibility }: NetCardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const isChangeMachine = machine.kind === 'changeMachine';

  function describeMissingInput(): string {
    const errorCodes = [inResult, outResult].flatMap((result) => (result.ok ? [] : [result.errorCode]));
    if (errorCodes.includes(null)) return t('meter.reset.incomplete');
    return t(errorCodes.includes('required') ? 'meter.enterBoth' : 'meter.completeBoth');
  }

  function getContent(): { value: string; caption: string; tone: Tone } {
    if (machine.lastIn === null)
      return { value: formatMoney(0), caption: t('meter.baseline'), tone: 'primary' };
    if (!inResult.ok || !outResult.ok)
      return { value: '–', caption: describeMissingInput(), tone: 'primary' };

    const netCents = inResult.grossCents - outResult.grossCents;
    if (isChangeMachine) {
      const caption = t('meter.shouldBalance');
      return netCents === 0
        ? { value: t('machine.balanced'), caption, tone: 'success' }
        : { value: formatMoney(netCents), caption, tone: 'warning' };
    }
    const percent =
      inResult.delta > 0 ? formatPercent(Math.round((100 * outResult.delta) / inResult.delta)) : '–';
    return {
      value: formatMoney(netCents),
      caption: t('meter.payout', { percent }),
      tone: netCents < 0 ? 'warning' : 'primary',
    };
  }

  function describePlausibility(): string | null {
    if (!plausibility) return null;
    if (!plausibility.isPlausible) return t('plausibility.unusual');
    if (machine.lastIn === null || !hasMedians(machine) || plausibility.dayCount === null) return null;
    return t('plausibility.usual', { count: roundDayCount(plausibility.dayCount) });
  }

  const label = t(isChangeMachine ? 'meter.difference' : 'meter.net');
  const { value, ...content } = getContent();
  const caption = joinCaption(content.caption, describePlausibility());
  const tone = plausibility?.isPlausible === false ? 'warning' : content.tone;
  return (
    <Card tone={tone}>
      <View accessible aria-label={`${label} ${value}`} accessibilityHint={caption}>
        <AppText variant="label" tone={tone} align="center">
          {label}
        </AppText>
        <AppText
          variant={value.length > MAX_DISPLAY_LENGTH ? 'figure' : 'display'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </AppText>
        <AppText variant="caption" tone="secondary" align="center">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}
