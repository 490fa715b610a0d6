import { cashCountSchema, EMPTY_CASH_COUNT } from './cashCount';

test.each([
  ['an empty total', {}, null],
  ['a total of zero', { total: '0' }, 0],
  ['a total, whatever the quantities', { total: '12,50', quantities: { 200: '3' } }, 1250],
  ['empty quantities', { mode: 'denominations', quantities: { 200: '' } }, null],
  ['quantities', { mode: 'denominations', quantities: { 5000: '2', 200: '31', 10: '', 1: '7' } }, 16_207],
])('converts %s', (_, values, expectedCents) => {
  expect(cashCountSchema.parse({ ...EMPTY_CASH_COUNT, ...values })).toBe(expectedCents);
});

test('refuses an ambiguous total', () => {
  const { error } = cashCountSchema.safeParse({ ...EMPTY_CASH_COUNT, total: '1.000' });

  expect(error.issues).toMatchObject([{ message: 'amount.ambiguous', path: [] }]);
});

test('refuses empty quantities that hide a typed total', () => {
  const { error } = cashCountSchema.safeParse({ mode: 'denominations', total: '5', quantities: { 200: '' } });

  expect(error.issues).toMatchObject([{ message: 'quantitiesRequired', path: [] }]);
});
