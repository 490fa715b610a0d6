import * as fc from 'fast-check';

const percent = fc.integer({ min: 0, max: 1_000_000 }).map((value) => value / 10_000);
const amountCents = fc.nat(10_000_000);
const signedCents = fc.integer({ min: -10_000_000, max: 10_000_000 });

const reading = fc.record({
  machineKind: fc.constantFrom('slot', 'vlt', 'changeMachine'),
  prevIn: fc.constant(0),
  prevOut: fc.constant(0),
  in: fc.nat(9_999_999),
  out: fc.nat(9_999_999),
  meterDigits: fc.constant(8),
  meterMultiplier: fc.integer({ min: 1, max: 10_000 }).map((unitCents) => unitCents / 100),
  taxRatePct: fc.option(percent, { freq: 2 }),
  managerSharePct: fc.option(percent, { freq: 2 }),
});

const cashOp = fc.record({
  type: fc.constantFrom('refill', 'advance', 'loan', 'expense'),
  fundingSource: fc.constantFrom('venue', 'operator'),
  amountCents,
});

const payment = fc.record({ direction: fc.constantFrom('fromVenue', 'toVenue'), amountCents });

const settlementInput = fc.record({
  managerSharePct: percent,
  taxRatePct: percent,
  taxBasis: fc.constantFrom('net', 'grossIn'),
  taxRemitter: fc.constantFrom('venue', 'operator'),
  readings: fc.array(reading, { maxLength: 8 }),
  cashOps: fc.array(cashOp),
  payments: fc.array(payment),
  discountCents: amountCents,
  oldResidualDebtCents: signedCents,
  newResidualDebtCents: signedCents,
});

/** Runs `assertion` on a seeded sample of settlement inputs that covers every contract term. */
export function assertSettlementProperty(assertion: (input: unknown) => void): void {
  fc.assert(fc.property(settlementInput, assertion), { seed: 1, numRuns: 500 });
}
