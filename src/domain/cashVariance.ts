import { sumBy } from './money';
import type { CashOp, Reading } from './types';

/** The cash that a machine should hold: its net, plus its refills on the same visit. */
export function calculateExpectedCashCents(machineId: string, netCents: number, cashOps: CashOp[]): number {
  const refills = cashOps.filter((cashOp) => cashOp.type === 'refill' && cashOp.machineId === machineId);
  return netCents + sumBy(refills, ({ amountCents }) => amountCents);
}

/** Negative for a shortage, and null when the cash was not counted. It changes no total. */
export function calculateCashVarianceCents(
  { machineId, countedCashCents = null }: Pick<Reading, 'machineId' | 'countedCashCents'>,
  netCents: number,
  cashOps: CashOp[],
): number | null {
  return countedCashCents === null
    ? null
    : countedCashCents - calculateExpectedCashCents(machineId, netCents, cashOps);
}
