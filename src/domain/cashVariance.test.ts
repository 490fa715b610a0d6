import { calculateCashVarianceCents } from './cashVariance';

test('the variance is the counted cash, less the net and the machine’s own refills', () => {
  const cashOps = [
    { type: 'refill', machineId: 'M001', amountCents: 5000 },
    { type: 'refill', machineId: 'M001', amountCents: 1000, fundingSource: 'operator' },
    { type: 'refill', machineId: 'M002', amountCents: 700 },
    { type: 'advance', machineId: 'M001', amountCents: 300 },
  ];

  expect(calculateCashVarianceCents({ machineId: 'M001', countedCashCents: 54_800 }, 50_000, cashOps)).toBe(
    -1200,
  );
});

test.each([
  [0, -50_000],
  [null, null],
  [undefined, null],
])('countedCashCents=%s against a net of 50000 gives %s', (countedCashCents, expectedCents) => {
  expect(calculateCashVarianceCents({ machineId: 'M001', countedCashCents }, 50_000, [])).toBe(expectedCents);
});
