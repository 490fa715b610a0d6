import type { TFunction } from 'i18next';

import type { MachinePlacement } from '../../domain/machine';
import type { Machine } from '../../domain/types';
import type { BadgeProps } from '../ui/Badge';

/** Null for a machine that is present and has no fault. */
export function getMachineBadge(
  t: TFunction,
  machine: Machine,
  placement: MachinePlacement,
): BadgeProps | null {
  if (placement === 'removedByOffice') return { label: t('machine.status.removedByOffice'), tone: 'warning' };
  if (placement === 'takenAway') return { label: t('machine.status.takenAway'), tone: 'secondary' };
  if (machine.status === 'outOfService') return { label: t('machine.status.outOfService'), tone: 'danger' };
  if (machine.openBreakdowns.length > 0) return { label: t('machine.status.breakdown'), tone: 'warning' };
  return null;
}
