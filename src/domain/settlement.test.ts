import { sumBy } from './money';
import { calculateTermsGroups, calculateTotals } from './settlement';
import { assertSettlementProperty } from '../../dev/testing/arbitraries';
import cases from '../../testdata/settlement-cases.json';

describe('shared cases', () => {
  test.each(cases.filter((testCase) => testCase.expectedTotals))('$name', ({ input, expectedTotals }) => {
    expect(calculateTotals(input)).toEqual(expectedTotals);
  });

  test.each(cases.filter((testCase) => testCase.expectedErrorCode))(
    '$name',
    ({ input, expectedErrorCode }) => {
      expect(() => calculateTotals(input)).toThrow(expect.objectContaining({ code: expectedErrorCode }));
    },
  );
});

describe('properties', () => {
  test('tax and both shares sum to the net', () => {
    assertSettlementProperty((input) => {
      const expectedNetCents = sumBy(
        input.readings,
        (item) => (item.in - item.out) * Math.round(item.meterMultiplier * 100),
      );

      const totals = calculateTotals(input);

      expect(totals.taxCents + totals.venueShareCents + totals.operatorShareCents).toBe(expectedNetCents);
    });
  });

  test('every reading is in exactly one terms group', () => {
    assertSettlementProperty((input) => {
      expect(calculateTermsGroups(input).flatMap((group) => group.lines)).toHaveLength(input.readings.length);
    });
  });

  test('totals do not depend on the order of the readings', () => {
    assertSettlementProperty((input) => {
      expect(calculateTotals({ ...input, readings: [...input.readings].reverse() })).toEqual(
        calculateTotals(input),
      );
    });
  });
});
