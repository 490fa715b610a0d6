// The server's internal/domain/settlement.go calculates the same values;
// testdata/settlement-cases.json tests both.
import { RuleError } from './errors';
import { calculateReading, type ReadingAmounts } from './meter';
import { applyPercent, sumBy } from './money';
import type { CashOp, Payment, Reading, Totals, VisitSubmission } from './types';

type TermsGroupInput = Pick<VisitSubmission, 'managerSharePct' | 'taxRatePct' | 'taxBasis' | 'readings'>;

export type SettlementInput = TermsGroupInput &
  Pick<
    VisitSubmission,
    'taxRemitter' | 'oldResidualDebtCents' | 'discountCents' | 'newResidualDebtCents' | 'cashOps' | 'payments'
  >;

export interface SettlementLine extends ReadingAmounts {
  reading: Reading;
}

/** The readings that share a tax rate and a manager share. Rounding happens once for each group. */
export interface TermsGroup {
  taxRatePct: number;
  managerSharePct: number;
  lines: SettlementLine[];
  netCents: number;
  taxBaseCents: number;
  taxCents: number;
  taxableNetCents: number;
  venueShareCents: number;
  operatorShareCents: number;
}

/** Throws a RuleError for an invalid reading. */
export function calculateTotals(input: SettlementInput): Totals {
  const groups = calculateTermsGroups(input);
  const lines = groups.flatMap((group) => group.lines);
  const taxCents = sumBy(groups, (group) => group.taxCents);
  const operatorShareCents = sumBy(groups, (group) => group.operatorShareCents);

  const venueFundedCashOps = input.cashOps.filter((cashOp) => cashOp.fundingSource !== 'operator');
  const refillsCents = sumCashOps(venueFundedCashOps, 'refill');
  const advancesCents = sumCashOps(input.cashOps, 'advance');
  const loansCents = sumCashOps(input.cashOps, 'loan');
  const collectedTaxCents = input.taxRemitter === 'operator' ? taxCents : 0;
  const amountDueCents =
    operatorShareCents +
    collectedTaxCents -
    refillsCents -
    advancesCents +
    loansCents -
    input.discountCents +
    input.oldResidualDebtCents;
  const paidCents = sumBy(input.payments, getSignedPaymentCents);

  return {
    grossInCents: sumBy(lines, (line) => line.grossInCents),
    grossOutCents: sumBy(lines, (line) => line.grossOutCents),
    totalNetCents: sumBy(lines, (line) => line.netCents),
    taxCents,
    taxableNetCents: sumBy(groups, (group) => group.taxableNetCents),
    venueShareCents: sumBy(groups, (group) => group.venueShareCents),
    operatorShareCents,
    refillsCents,
    advancesCents,
    loansCents,
    expensesCents: sumCashOps(input.cashOps, 'expense'),
    amountDueCents,
    paidCents,
    debtAdjustmentCents: input.newResidualDebtCents - (amountDueCents - paidCents),
  };
}

/** Groups are in order of their first reading. */
export function calculateTermsGroups(input: TermsGroupInput): TermsGroup[] {
  const groupsByTerms = new Map<string, Pick<TermsGroup, 'taxRatePct' | 'managerSharePct' | 'lines'>>();
  for (const reading of input.readings) {
    const taxRatePct = reading.taxRatePct ?? input.taxRatePct;
    const managerSharePct = reading.managerSharePct ?? input.managerSharePct;
    const key = `${taxRatePct}/${managerSharePct}`;
    const group = groupsByTerms.get(key) ?? { taxRatePct, managerSharePct, lines: [] };
    group.lines.push(calculateLine(reading));
    groupsByTerms.set(key, group);
  }

  return [...groupsByTerms.values()].map((group) => {
    const netCents = sumBy(group.lines, (line) => line.netCents);
    const taxBaseCents = input.taxBasis === 'grossIn' ? sumBy(group.lines, getPlayedCents) : netCents;
    const taxCents = applyPercent(taxBaseCents, group.taxRatePct);
    const taxableNetCents = netCents - taxCents;
    const venueShareCents = applyPercent(taxableNetCents, group.managerSharePct);
    const operatorShareCents = taxableNetCents - venueShareCents;
    return {
      ...group,
      netCents,
      taxBaseCents,
      taxCents,
      taxableNetCents,
      venueShareCents,
      operatorShareCents,
    };
  });
}

/** Negative for a payment to the venue. */
export function getSignedPaymentCents(payment: Payment): number {
  return payment.direction === 'toVenue' ? -payment.amountCents : payment.amountCents;
}

export function sumCashOps(cashOps: CashOp[], type: CashOp['type']): number {
  return sumBy(cashOps, (cashOp) => (cashOp.type === type ? cashOp.amountCents : 0));
}

export function calculateLine(reading: Reading): SettlementLine {
  const result = calculateReading(reading);
  if (!result.ok) {
    const { meterName, errorCode } = result;
    throw new RuleError(
      errorCode,
      `reading.${meterName}=${reading[meterName]} of machineId=${reading.machineId}: ${errorCode}`,
    );
  }
  return { ...result.amounts, reading };
}

/** A change machine's in meter counts money changed, not money played. */
function getPlayedCents(line: SettlementLine): number {
  return line.reading.machineKind === 'changeMachine' ? 0 : line.grossInCents;
}
