import type { TFunction } from 'i18next';

import type { VisitProgress } from '../../domain/visit/machines';

export function describeProgress(t: TFunction, { readCount, machineCount }: VisitProgress): string {
  return machineCount === 0
    ? t('visit.noReadingsNeeded')
    : t('visit.progress', { readCount, count: machineCount });
}
