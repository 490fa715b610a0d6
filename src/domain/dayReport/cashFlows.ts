// The server's internal/domain/cash_flows.go calculates the same values; dev/contract tests both.
import { sumBy } from '../money';
import { sumCashOps } from '../settlement';
import type { Payment, Schemas, VisitSubmission } from '../types';
import type { Visit } from '../visit/types';

export type CashFlows = Schemas['CashFlows'];

export const NO_CASH_FLOWS = calculateCashFlows({ payments: [], cashOps: [] });

/** An advance or a venue-funded refill does not involve the collector's cash. */
export function calculateCashFlows({
  payments,
  cashOps,
}: Pick<VisitSubmission, 'payments' | 'cashOps'>): CashFlows {
  const received = payments.filter(({ direction }) => direction !== 'toVenue');
  const paidOut = payments.filter(({ direction }) => direction === 'toVenue');
  const operatorFundedCashOps = cashOps.filter(({ fundingSource }) => fundingSource === 'operator');
  return {
    cashCents: sumPayments(received, 'cash'),
    repaymentCents: sumPayments(received, 'repayment'),
    chequeCents: sumPayments(received, 'cheque'),
    transferCents: sumPayments(received, 'transfer'),
    cashToVenuesCents: sumPayments(paidOut, 'cash', 'repayment'),
    nonCashToVenuesCents: sumPayments(paidOut, 'cheque', 'transfer'),
    loansCents: sumCashOps(cashOps, 'loan'),
    operatorRefillsCents: sumCashOps(operatorFundedCashOps, 'refill'),
    expensesCents: sumCashOps(cashOps, 'expense'),
  };
}

/**
 * The flows of the latest closed revision, which a rejection leaves standing.
 * Null for an open visit, and for one that was voided without its cash entries.
 */
export function findVisitCashFlows({ state, submission, rejection }: Visit): CashFlows | null {
  if (!submission || (state === 'voided' && !rejection?.keepCashEntries)) return null;
  return calculateCashFlows(submission);
}

/** The change in the collector's cash. Cheques and transfers are not cash. */
export function calculateNetCashCents(flows: CashFlows): number {
  const paidOutCents =
    flows.cashToVenuesCents + flows.loansCents + flows.operatorRefillsCents + flows.expensesCents;
  return flows.cashCents + flows.repaymentCents - paidOutCents;
}

export function sumCashFlows(items: CashFlows[]): CashFlows {
  return buildCashFlows((name) => sumBy(items, (flows) => flows[name]));
}

export function subtractCashFlows(minuend: CashFlows, subtrahend: CashFlows): CashFlows {
  return buildCashFlows((name) => minuend[name] - subtrahend[name]);
}

function buildCashFlows(getCents: (name: keyof CashFlows) => number): CashFlows {
  const names = Object.keys(NO_CASH_FLOWS) as (keyof CashFlows)[];
  return Object.fromEntries(names.map((name) => [name, getCents(name)])) as CashFlows;
}

function sumPayments(payments: Payment[], ...methods: Payment['method'][]): number {
  return sumBy(payments, ({ method, amountCents }) => (methods.includes(method) ? amountCents : 0));
}
