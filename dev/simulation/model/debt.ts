// A second implementation of the settlement, in integer arithmetic, from what the collector typed and saw.
// It never reads a visit's totals, its old debt or its new debt.
import { getStoredRevision, type Model } from './model';
import type { ModelReading, ModelRevision, ModelVisit } from './types';

const PARTS_PER_MILLION = 1_000_000n;

/** By venue id. A venue that nothing changed is absent. */
export function calculateExpectedDebts({ visits, debtAdjustments }: Model): Map<string, number> {
  const debts = new Map<string, number>();
  const addDebt = (venueId: string, cents: number) => debts.set(venueId, (debts.get(venueId) ?? 0) + cents);
  for (const visit of visits.values()) addDebt(visit.venueId, calculateVisitEffectCents(visit));
  for (const { venueId, amountCents } of debtAdjustments) addDebt(venueId, amountCents);
  return debts;
}

export function calculateVisitEffectCents(visit: ModelVisit): number {
  const revision = getStoredRevision(visit);
  if (visit.state !== 'voided') return calculateDebtChangeCents(revision);
  return visit.keepCashEntries ? sumCashCents(revision) : 0;
}

export function calculateDebtChangeCents(revision: ModelRevision): number {
  return (
    sumChargeCents(revision) + sumCashCents(revision) - revision.discountCents + revision.adjustmentCents
  );
}

/** The units that a reading charges for, on its in or its out meter. */
export function countUnits(reading: ModelReading, meterName: 'In' | 'Out'): number {
  const start = reading[`prev${meterName}`];
  const end = meterName === 'In' ? reading.in : reading.out;
  if (start === null) return 0;
  const { meterReset, meterDigits } = reading;
  if (meterReset) return end - start + meterReset[`final${meterName}`] - meterReset[`initial${meterName}`];
  return (end - start + 10 ** meterDigits) % 10 ** meterDigits;
}

/** What the readings add to the venue's debt. */
function sumChargeCents({ terms, readings }: ModelRevision): number {
  const groups = new Map<
    string,
    { taxPct: number; sharePct: number; netCents: number; playedCents: number }
  >();
  for (const reading of readings) {
    const taxPct = reading.taxRatePct ?? terms.taxRatePct;
    const sharePct = reading.managerSharePct ?? terms.managerSharePct;
    const group = groups.get(`${taxPct} ${sharePct}`) ?? { taxPct, sharePct, netCents: 0, playedCents: 0 };
    const unitCents = Math.round(reading.meterMultiplier * 100);
    group.netCents += (countUnits(reading, 'In') - countUnits(reading, 'Out')) * unitCents;
    if (reading.machineKind !== 'changeMachine') group.playedCents += countUnits(reading, 'In') * unitCents;
    groups.set(`${taxPct} ${sharePct}`, group);
  }

  let chargeCents = 0;
  for (const { taxPct, sharePct, netCents, playedCents } of groups.values()) {
    const taxCents = multiplyByPercent(terms.taxBasis === 'net' ? netCents : playedCents, taxPct);
    const retainedTaxCents = terms.taxRemitter === 'venue' ? taxCents : 0;
    chargeCents += netCents - retainedTaxCents - multiplyByPercent(netCents - taxCents, sharePct);
  }
  return chargeCents;
}

/** The money that went to the venue, less the money that came from it. */
function sumCashCents({ cashOps, payments }: ModelRevision): number {
  let cashCents = 0;
  for (const { type, fundingSource, amountCents } of cashOps) {
    if (type === 'loan') cashCents += amountCents;
    if (type === 'advance' || (type === 'refill' && fundingSource !== 'operator')) cashCents -= amountCents;
  }
  for (const { direction, amountCents } of payments) {
    cashCents += direction === 'toVenue' ? amountCents : -amountCents;
  }
  return cashCents;
}

/** Rounds half away from zero. BigInt division truncates towards zero. */
function multiplyByPercent(cents: number, percent: number): number {
  const product = BigInt(cents) * BigInt(Math.round(percent * 10_000));
  return Number((product + (BigInt(Math.sign(cents)) * PARTS_PER_MILLION) / 2n) / PARTS_PER_MILLION);
}
