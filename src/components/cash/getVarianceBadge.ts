import type { TFunction } from 'i18next';

import type { Formatter } from '../../i18n/formatter';
import type { BadgeProps } from '../ui/Badge';

export function getVarianceBadge(
  t: TFunction,
  formatMoney: Formatter['formatMoney'],
  varianceCents: number | null,
): BadgeProps | null {
  if (varianceCents === null) return null;
  if (varianceCents === 0) return { label: t('meter.cash.matches'), tone: 'success', icon: 'checkmark' };
  const amount = formatMoney(Math.abs(varianceCents));
  return varianceCents < 0
    ? { label: t('meter.cash.short', { amount }), tone: 'danger', icon: 'arrow-down' }
    : { label: t('meter.cash.over', { amount }), tone: 'warning', icon: 'arrow-up' };
}
