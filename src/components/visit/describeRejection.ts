import type { TFunction } from 'i18next';

import type { Visit } from '../../domain/visit/types';

/** A visit that failed the server's validation has no reason from the office. */
export function describeRejection(t: TFunction, { rejection }: Visit): string {
  return rejection?.reason ?? t('visit.rejected.refused');
}
