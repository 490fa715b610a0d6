import type { TFunction } from 'i18next';

import type { VisitState } from '../../domain/visit/types';
import type { BadgeProps } from '../ui/Badge';

/** The badge of a visit that can no longer be edited. */
export function getVisitBadge(t: TFunction, state: VisitState): BadgeProps {
  if (state === 'synced') return { label: t('visits.state.synced'), icon: 'cloud-done', tone: 'success' };
  if (state === 'voided') return { label: t('visits.state.voided'), icon: 'ban', tone: 'danger' };
  return { label: t('visits.state.closed'), icon: 'cloud-upload', tone: 'warning' };
}
