import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';

import type { Language } from './languages';

const MINUS_SIGN = '−';

const LOCALES = {
  en: { tag: 'en-GB', dateLocale: enGB, decimalSeparator: '.', groupSeparator: ',' },
  it: { tag: 'it-IT', dateLocale: it, decimalSeparator: ',', groupSeparator: '.' },
};

const DATE_PATTERNS = {
  time: 'HH:mm',
  day: 'd MMM',
  date: 'd MMM yyyy',
  weekday: 'EEEE d MMMM',
  dateTime: 'd MMM yyyy, HH:mm',
};

export type Formatter = ReturnType<typeof createFormatter>;

const formatterCache = new Map<string, Formatter>();

/** Cached, because constructing an Intl.NumberFormat is slow on Hermes. */
export function getFormatter(language: Language, currency: string): Formatter {
  const key = `${language}/${currency}`;
  const formatter = formatterCache.get(key) ?? createFormatter(language, currency);
  formatterCache.set(key, formatter);
  return formatter;
}

function createFormatter(language: Language, currency: string) {
  const { tag, dateLocale, decimalSeparator, groupSeparator } = LOCALES[language];
  const numberFormat = new Intl.NumberFormat(tag, { useGrouping: true, maximumFractionDigits: 4 });
  const currencyFormat = new Intl.NumberFormat(tag, {
    style: 'currency',
    currency,
    useGrouping: true,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const formatMoney = (cents: number) =>
    (cents < 0 ? MINUS_SIGN : '') + currencyFormat.format(Math.abs(cents) / 100);

  return {
    groupSeparator,
    currency,
    currencySymbol: currencyFormat.format(0).replace(/[\d\s.,]/g, ''),
    formatMoney,
    /** Also marks a positive amount with a sign. */
    formatSignedMoney: (cents: number) => (cents > 0 ? '+' : '') + formatMoney(cents),
    /** The text of an amount field: no symbol and no grouping. */
    formatAmountInput: (cents: number) => (cents / 100).toFixed(2).replace('.', decimalSeparator),
    formatNumber: (value: number) => numberFormat.format(value),
    formatPercent: (percent: number) => `${numberFormat.format(percent)}%`,
    formatDate: (date: Date | string, pattern: keyof typeof DATE_PATTERNS) =>
      format(date, DATE_PATTERNS[pattern], { locale: dateLocale }),
  };
}
