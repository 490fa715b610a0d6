import type { SqlValue } from '../../adapters/types';
import type { Session } from '../../domain/types';

/** Matches the rows of one user of one company. Its parameters are those of getOwnerParams. */
export const IS_OWN = 'company_id = ? AND user_id = ?';

export function getOwnerParams({ company, user }: Session): SqlValue[] {
  return [company.id, user.id];
}
