import type { TFunction } from 'i18next';

import type { DayReportState } from '../../domain/dayReport/dayReport';
import type { Formatter } from '../../i18n/formatter';
import type { BadgeProps } from '../ui/Badge';

const STATE_APPEARANCES = {
  unsent: { icon: 'cloud-upload', tone: 'warning' },
  sent: { icon: 'time', tone: 'primary' },
  confirmed: { icon: 'checkmark-done', tone: 'success' },
} as const;

export function getDayReportBadge(t: TFunction, state: DayReportState): Required<BadgeProps> {
  return { ...STATE_APPEARANCES[state], label: t(`dayReport.state.${state}`) };
}

/** `cents` is a counted amount less the expected one. */
export function describeDifference(t: TFunction, { formatMoney }: Formatter, cents: number): BadgeProps {
  const amount = formatMoney(Math.abs(cents));
  if (cents < 0) return { label: t('dayReport.difference.shortage', { amount }), tone: 'danger' };
  if (cents > 0) return { label: t('dayReport.difference.surplus', { amount }), tone: 'warning' };
  return { label: t('dayReport.difference.none'), tone: 'success' };
}
