import { z } from 'zod/v3';

import { amountCentsSchema } from './fieldSchemas';
import { sumBy } from './money';

const EURO_DENOMINATIONS = [50_000, 20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1];

const DENOMINATIONS_BY_CURRENCY: Record<string, number[]> = {
  CHF: [100_000, 20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5],
  GBP: [5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1],
  USD: [10_000, 5000, 2000, 1000, 500, 200, 100, 50, 25, 10, 5, 1],
};

export const cashCountValuesSchema = z.object({
  mode: z.enum(['total', 'denominations']),
  total: z.string(),
  /** The typed number of notes or coins, by their value in cents. */
  quantities: z.record(z.string(), z.string()),
});

export type CashCount = z.input<typeof cashCountValuesSchema>;

export const EMPTY_CASH_COUNT: CashCount = { mode: 'total', total: '', quantities: {} };

/** Converts a cash count to cents, or to null when nothing was entered. */
export const cashCountSchema = cashCountValuesSchema
  // The grid hides a typed total, so an empty grid would discard that total unseen.
  .refine(
    ({ mode, total, quantities }) => mode === 'total' || hasQuantities(quantities) || total.trim() === '',
    'quantitiesRequired',
  )
  .transform(({ mode, total, quantities }) => {
    if (mode === 'total') return total.trim() || null;
    return hasQuantities(quantities) ? (sumQuantities(quantities) / 100).toFixed(2) : null;
  })
  .pipe(amountCentsSchema.nullable());

/** In cents, largest first. An unlisted currency gets the euro's 1-2-5 series, which most others follow. */
export function listDenominations(currency: string): number[] {
  return DENOMINATIONS_BY_CURRENCY[currency] ?? EURO_DENOMINATIONS;
}

export function sumQuantities(quantities: CashCount['quantities']): number {
  return sumBy(Object.entries(quantities), ([cents, quantity]) => Number(cents) * Number(quantity));
}

function hasQuantities(quantities: CashCount['quantities']): boolean {
  return Object.values(quantities).some(Boolean);
}
