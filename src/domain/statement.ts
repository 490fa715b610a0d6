// The lines of a settlement. Total count, the Receipt screen, the text and the PDF all show these.
import { sumBy } from './money';
import {
  calculateTermsGroups,
  calculateTotals,
  getSignedPaymentCents,
  type SettlementInput,
  sumCashOps,
  type TermsGroup,
} from './settlement';
import type { Payment, Totals, VisitSubmission } from './types';

type StatementInput = SettlementInput & Pick<VisitSubmission, 'kind' | 'debtAdjustmentReason'>;

/** `cents` is signed: a deduction is negative. */
export type StatementLine = { cents: number } & (
  | { type: 'grossIn' | 'grossOut' | 'groupNet' | 'totalNet' | 'taxableNet' | 'operatorShare' }
  | { type: 'collectedTax' | 'refills' | 'advances' | 'loans' | 'discount' | 'operatorRefills' | 'expenses' }
  | { type: 'previousDebt' | 'amountDue' | 'residualDebt' }
  | { type: 'machineNet'; machineId: string }
  // `percent` is null on a line that sums groups with different percentages.
  | { type: 'tax'; percent: number | null; playedCents: number | null }
  | { type: 'venueShare'; percent: number | null }
  | { type: 'payment'; payment: Payment }
  | { type: 'debtAdjustment'; reason: string }
);

/** `total` equals the previous section's total plus the sum of `items`. */
export interface StatementSection {
  items: StatementLine[];
  total: StatementLine;
}

/** The sections from the machines' nets to the operator's share, in order. */
interface ProfitSharing {
  net: StatementSection;
  tax: StatementSection;
  /** Its one item is the venue's share. */
  share: StatementSection & { items: [StatementLine] };
}

export interface StatementGroup extends ProfitSharing, Pick<TermsGroup, 'taxRatePct' | 'managerSharePct'> {
  /** True when it has only change machines that balance. A receipt omits such a group. */
  isBalanced: boolean;
}

export interface Statement extends ProfitSharing {
  /** False for a service stop that settles no meter. Its lines up to the operator's share are not shown. */
  hasProfitSharing: boolean;
  /** Follows `share`, and ends with the amount due. */
  due: StatementSection;
  /** Follows `due`, and ends with the new residual debt. */
  balance: StatementSection;
  /** Gross in and gross out, which also sum to `net.total`. */
  grossLines: StatementLine[];
  /** The operator's own costs, which change no total. */
  memoLines: StatementLine[];
  /** Empty when all machines, other than balanced change machines, have the same terms. */
  groups: StatementGroup[];
  totals: Totals;
}

export function buildStatement(input: StatementInput): Statement {
  const termsGroups = calculateTermsGroups(input);
  const totals = calculateTotals(input);
  const isServiceStop = input.kind === 'service';
  const due = buildDueSection(input, totals);
  return {
    ...buildProfitSharing(input, termsGroups, 'totalNet'),
    hasProfitSharing: !isServiceStop || input.readings.some(({ prevIn }) => prevIn !== null),
    due: isServiceStop ? omitZeroItems(due) : due,
    balance: buildBalanceSection(input, totals),
    grossLines: [
      { type: 'grossIn', cents: totals.grossInCents },
      { type: 'grossOut', cents: -totals.grossOutCents },
    ],
    memoLines: listMemoLines(input, totals).filter(({ cents }) => !isServiceStop || cents !== 0),
    groups:
      omitBalancedGroups(termsGroups).length > 1 ? termsGroups.map((group) => buildGroup(input, group)) : [],
    totals,
  };
}

export function omitZeroItems(section: StatementSection): StatementSection {
  return { ...section, items: section.items.filter(({ cents }) => cents !== 0) };
}

/** The terms of change machines that balance affect no amount. */
function omitBalancedGroups(groups: TermsGroup[]): TermsGroup[] {
  return groups.filter((group) => !isGroupBalanced(group));
}

function isGroupBalanced({ lines }: TermsGroup): boolean {
  return lines.every(({ reading, netCents }) => reading.machineKind === 'changeMachine' && netCents === 0);
}

function buildGroup(input: SettlementInput, group: TermsGroup): StatementGroup {
  return {
    taxRatePct: group.taxRatePct,
    managerSharePct: group.managerSharePct,
    isBalanced: isGroupBalanced(group),
    ...buildProfitSharing(input, [group], 'groupNet'),
  };
}

function buildProfitSharing(
  input: SettlementInput,
  groups: TermsGroup[],
  netType: 'totalNet' | 'groupNet',
): ProfitSharing {
  function sumGroups(field: Exclude<keyof TermsGroup, 'lines'>): number {
    return sumBy(groups, (group) => group[field]);
  }

  function getCommonPercent(field: 'taxRatePct' | 'managerSharePct'): number | null {
    const relevantGroups = groups.length > 1 ? omitBalancedGroups(groups) : groups;
    const percent = (relevantGroups[0] ?? input)[field];
    return relevantGroups.every((group) => group[field] === percent) ? percent : null;
  }

  const playedCents = input.taxBasis === 'grossIn' ? sumGroups('taxBaseCents') : null;
  return {
    net: {
      items: groups
        .flatMap((group) => group.lines)
        .map(({ reading, netCents }) => ({
          type: 'machineNet',
          machineId: reading.machineId,
          cents: netCents,
        })),
      total: { type: netType, cents: sumGroups('netCents') },
    },
    tax: {
      items: [
        { type: 'tax', percent: getCommonPercent('taxRatePct'), playedCents, cents: -sumGroups('taxCents') },
      ],
      total: { type: 'taxableNet', cents: sumGroups('taxableNetCents') },
    },
    share: {
      items: [
        {
          type: 'venueShare',
          percent: getCommonPercent('managerSharePct'),
          cents: -sumGroups('venueShareCents'),
        },
      ],
      total: { type: 'operatorShare', cents: sumGroups('operatorShareCents') },
    },
  };
}

function buildDueSection(input: SettlementInput, totals: Totals): StatementSection {
  const items: StatementLine[] = [
    { type: 'refills', cents: -totals.refillsCents },
    { type: 'advances', cents: -totals.advancesCents },
    { type: 'loans', cents: totals.loansCents },
    { type: 'discount', cents: -input.discountCents },
    { type: 'previousDebt', cents: input.oldResidualDebtCents },
  ];
  if (input.taxRemitter === 'operator') items.unshift({ type: 'collectedTax', cents: totals.taxCents });
  return { items, total: { type: 'amountDue', cents: totals.amountDueCents } };
}

function buildBalanceSection(input: StatementInput, { debtAdjustmentCents }: Totals): StatementSection {
  const items: StatementLine[] = input.payments.map((payment) => ({
    type: 'payment',
    payment,
    cents: -getSignedPaymentCents(payment),
  }));
  if (debtAdjustmentCents !== 0) {
    items.push({
      type: 'debtAdjustment',
      reason: input.debtAdjustmentReason ?? '',
      cents: debtAdjustmentCents,
    });
  }
  return { items, total: { type: 'residualDebt', cents: input.newResidualDebtCents } };
}

function listMemoLines(input: SettlementInput, totals: Totals): StatementLine[] {
  const lines: StatementLine[] = [{ type: 'expenses', cents: totals.expensesCents }];
  const operatorRefillsCents = sumCashOps(input.cashOps, 'refill') - totals.refillsCents;
  if (operatorRefillsCents > 0) lines.unshift({ type: 'operatorRefills', cents: operatorRefillsCents });
  return lines;
}
