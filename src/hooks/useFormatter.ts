import { useSession, useSetting } from './useRuntime';
import { type Formatter, getFormatter } from '../i18n/formatter';

const DEFAULT_CURRENCY = 'EUR';

/** `currency` defaults to the signed-in company's. A receipt passes the one in its snapshot. */
export function useFormatter(currency?: string): Formatter {
  const companyCurrency = useSession()?.company.currency ?? DEFAULT_CURRENCY;
  return getFormatter(useSetting('language'), currency ?? companyCurrency);
}
