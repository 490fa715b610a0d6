import { useTranslation } from 'react-i18next';

import { useFormatter } from './useFormatter';
import type { VisitSnapshot } from '../domain/visit/types';
import type { FormatContext } from '../services/receipt/statementRows';

/** The user's language with the currency and the machines of a visit's snapshot. */
export function useFormatContext({ company, machines }: VisitSnapshot): FormatContext {
  return { t: useTranslation().t, formatter: useFormatter(company.currency), machines };
}
