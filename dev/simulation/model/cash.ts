import type { ModelVisit } from './types';

export function hasCashEntries({ state, keepCashEntries }: ModelVisit): boolean {
  return state !== 'voided' || keepCashEntries;
}

/** What the collector received less what the collector paid, by the visit's last closed revision. */
export function calculateCollectedAmounts(visit: ModelVisit): { cashCents: number; nonCashCents: number } {
  const amounts = { cashCents: 0, nonCashCents: 0 };
  if (!hasCashEntries(visit)) return amounts;

  const { payments, cashOps } = visit.revisions.at(-1)!;
  for (const { method, direction, amountCents } of payments) {
    const amountName = method === 'cheque' || method === 'transfer' ? 'nonCashCents' : 'cashCents';
    amounts[amountName] += direction === 'toVenue' ? -amountCents : amountCents;
  }
  for (const { type, fundingSource, amountCents } of cashOps) {
    if (type === 'loan' || type === 'expense' || fundingSource === 'operator')
      amounts.cashCents -= amountCents;
  }
  return amounts;
}
