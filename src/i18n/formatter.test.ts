import { getFormatter } from './formatter';

test.each([
  ['en', 149000, '€1,490.00'],
  ['en', -801050, '−€8,010.50'],
  ['en', -0, '€0.00'],
  ['en', 99999999999, '€999,999,999.99'],
  ['it', 149000, '1.490,00\u00a0€'],
])('formats money in %s: %d cents is %s', (language, cents, expectedText) => {
  expect(getFormatter(language, 'EUR').formatMoney(cents)).toBe(expectedText);
});

test('keeps four decimals of a percentage', () => {
  expect(getFormatter('it', 'EUR').formatPercent(35.8513)).toBe('35,8513%');
});
