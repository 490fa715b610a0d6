import * as fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from './limits';
import { applyPercent, parseAmountCents } from './money';
import { getFormatter } from '../i18n/formatter';

describe('parseAmountCents', () => {
  test.each([
    ['0', 0],
    ['12', 1200],
    ['12,5', 1250],
    ['12,50', 1250],
    ['12.50', 1250],
    [' 12. ', 1200],
    [',50', 50],
    ['1.234,50', 123450],
    ['1,234.50', 123450],
    ['1.234.567', 123456700],
    ['999999999.99', 99999999999],
  ])('reads %j as %d cents', (text, cents) => {
    expect(parseAmountCents(text)).toEqual({ ok: true, cents });
  });

  test.each([
    ['', 'required'],
    ['-5', 'negative'],
    ['1.000', 'ambiguous'],
    ['1,000', 'ambiguous'],
    ['0.505', 'tooManyDecimals'],
    ['1.234,505', 'tooManyDecimals'],
    ['1000000000', 'tooLarge'],
    ['.', 'invalid'],
    ['1e3', 'invalid'],
    ['1.2.3', 'invalid'],
    ['12,34.50', 'invalid'],
    ['12 50', 'invalid'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseAmountCents(text)).toEqual({ ok: false, errorCode });
  });

  test.each(['en', 'it'])('reads back every amount that a %s field is filled with', (language) => {
    const { formatAmountInput } = getFormatter(language, 'EUR');
    const property = fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), (cents) => {
      expect(parseAmountCents(formatAmountInput(cents))).toEqual({ ok: true, cents });
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test('accepts no text as anything but whole cents within the limit', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789.,- e'), maxLength: 16 });
    const property = fc.property(text, (input) => {
      const { cents = 0 } = parseAmountCents(input);
      expect(Number.isSafeInteger(cents) && cents >= 0 && cents <= MAX_AMOUNT_CENTS).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});

test('applyPercent returns positive zero for a negative amount at 0%', () => {
  expect(applyPercent(-100, 0)).toBe(0);
});
