import * as fc from 'fast-check';

import { sumBy } from './money';
import { calculateTermsGroups, calculateTotals } from './settlement';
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
  const percent = fc.integer({ min: 0, max: 1_000_000 }).map((value) => value / 10_000);
  const reading = fc.record({
    machineKind: fc.constantFrom('slot', 'vlt', 'changeMachine'),
    prevIn: fc.constant(0),
    prevOut: fc.constant(0),
    in: fc.nat(9_999_999),
    out: fc.nat(9_999_999),
    meterDigits: fc.constant(8),
    meterMultiplier: fc.integer({ min: 1, max: 10_000 }).map((unitCents) => unitCents / 100),
    taxRatePct: fc.option(percent),
    managerSharePct: fc.option(percent),
  });
  const settlementInput = fc
    .record({
      managerSharePct: percent,
      taxRatePct: percent,
      taxBasis: fc.constantFrom('net', 'grossIn'),
      readings: fc.array(reading, { maxLength: 8 }),
    })
    .map((input) => ({
      ...input,
      cashOps: [],
      payments: [],
      discountCents: 0,
      oldResidualDebtCents: 0,
      newResidualDebtCents: 0,
    }));

  function assertProperty(predicate) {
    fc.assert(fc.property(settlementInput, predicate), { seed: 1, numRuns: 500 });
  }

  test('tax and both shares sum to the net', () => {
    assertProperty((input) => {
      const expectedNetCents = sumBy(
        input.readings,
        (item) => (item.in - item.out) * Math.round(item.meterMultiplier * 100),
      );

      const totals = calculateTotals(input);

      expect(totals.taxCents + totals.venueShareCents + totals.operatorShareCents).toBe(expectedNetCents);
    });
  });

  test('every reading is in exactly one terms group', () => {
    assertProperty((input) => {
      expect(calculateTermsGroups(input).flatMap((group) => group.lines)).toHaveLength(input.readings.length);
    });
  });

  test('totals do not depend on the order of the readings', () => {
    assertProperty((input) => {
      expect(calculateTotals({ ...input, readings: [...input.readings].reverse() })).toEqual(
        calculateTotals(input),
      );
    });
  });
});
