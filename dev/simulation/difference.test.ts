import { assertEqualRows } from './difference';

test('names the first unequal field with both values', () => {
  expect(() =>
    assertEqualRows('venues', [{ id: 'V1', debtCents: 100 }], [{ id: 'V1', debtCents: 101 }]),
  ).toThrow('venues > V1 > debtCents\n  expected: 100\n  actual:   101');
});

test.each([
  ['an absent row', []],
  ['a repeated row', [{ id: 'V1' }, { id: 'V1' }]],
  ['an additional row', [{ id: 'V1' }, { id: 'V2' }]],
])('%s is a difference', (_, actualRows) => {
  expect(() => assertEqualRows('venues', [{ id: 'V1' }], actualRows)).toThrow('venues > ');
});
