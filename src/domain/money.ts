import { Big } from 'big.js';

import { MAX_AMOUNT_CENTS } from './limits';

type AmountErrorCode = 'required' | 'invalid' | 'negative' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';

type ParsedAmount = { ok: true; cents: number } | { ok: false; errorCode: AmountErrorCode };

// Each pattern captures the integer part and the decimals.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/, // 1234.50 or 1234,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,50
];

// In "1.000" the separator can group thousands or start decimals.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses a typed amount of 0 or more, in English or Italian notation. */
export function parseAmountCents(input: string): ParsedAmount {
  const text = input.trim();
  if (text === '') return { ok: false, errorCode: 'required' };
  if (/^[-−]/.test(text)) return { ok: false, errorCode: 'negative' };
  if (AMBIGUOUS_PATTERN.test(text)) return { ok: false, errorCode: 'ambiguous' };

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(text)).find((result) => result !== null);
  if (!match || !/\d/.test(text)) return { ok: false, errorCode: 'invalid' };

  const [, integerPart = '', decimals = ''] = match;
  if (decimals.length > 2) return { ok: false, errorCode: 'tooManyDecimals' };

  const cents = Number(integerPart.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return cents > MAX_AMOUNT_CENTS ? { ok: false, errorCode: 'tooLarge' } : { ok: true, cents };
}

/** Null while the text is empty or invalid. */
export function parseValidCents(text: string): number | null {
  const result = parseAmountCents(text);
  return result.ok ? result.cents : null;
}

/** Returns cents × percent / 100, rounded half away from zero. */
export function applyPercent(cents: number, percent: number): number {
  const result = new Big(cents).times(percent).div(100).round(0, Big.roundHalfUp);
  return result.eq(0) ? 0 : result.toNumber(); // toNumber can return -0.
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
