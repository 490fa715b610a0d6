import { RuleError } from '../errors';
import { MAX_SUBMISSION_BYTES } from '../limits';
import { calculateTotals, type SettlementInput } from '../settlement';
import type { Totals, VisitSubmission } from '../types';
import { buildReading, listUnreadMachines, listVisitMachines } from './machines';
import { assertRecordCount } from './records';
import type { Visit } from './types';

/** What the collector enters on Total count. */
export type ClosingInput = Pick<
  VisitSubmission,
  'discountCents' | 'payments' | 'newResidualDebtCents' | 'debtAdjustmentReason' | 'signatureSvgPath'
>;

export type RevisionHeader = Pick<VisitSubmission, 'revision' | 'receiptNumber' | 'closedAt'>;

/** The part of a settlement that Total count does not change. */
export type VisitFigures = Omit<SettlementInput, keyof ClosingInput>;

/** One calculation of a visit, which all the checks of closing share. */
export interface VisitSettlement {
  closing: ClosingInput;
  figures: VisitFigures;
  totals: Totals;
  unreadMachineIds: string[];
}

/** The visit's terms, old debt, valid readings and cash entries. */
export function buildVisitFigures(visit: Visit, machines = listVisitMachines(visit)): VisitFigures {
  return {
    ...visit.snapshot.terms,
    oldResidualDebtCents: visit.snapshot.oldResidualDebtCents,
    readings: machines.flatMap(({ machine, entry, amounts }) =>
      entry && amounts ? [buildReading(machine, entry)] : [],
    ),
    cashOps: visit.records.cashOps,
  };
}

export function buildSettlementInput(visit: Visit, closing: ClosingInput): SettlementInput {
  return { ...closing, ...buildVisitFigures(visit) };
}

export function calculateVisitSettlement(visit: Visit, closing: ClosingInput): VisitSettlement {
  const machines = listVisitMachines(visit);
  const figures = buildVisitFigures(visit, machines);
  return {
    closing,
    figures,
    totals: calculateTotals({ ...closing, ...figures }),
    unreadMachineIds: listUnreadMachines(machines).map(({ machine }) => machine.id),
  };
}

/** Throws a RuleError unless the visit can close. */
export function buildSubmission(
  visit: Visit,
  { closing, figures, totals, unreadMachineIds }: VisitSettlement,
  header: RevisionHeader,
): VisitSubmission {
  if (unreadMachineIds.length > 0) {
    throw new RuleError(
      'visit_has_unread_machines',
      `machineIds=${unreadMachineIds.join()} have no valid reading`,
    );
  }
  assertRecordCount('payments', closing.payments.length);
  if (totals.debtAdjustmentCents !== 0 && !closing.debtAdjustmentReason?.trim()) {
    throw new RuleError(
      'adjustment_reason_required',
      `debtAdjustmentCents=${totals.debtAdjustmentCents} requires a debtAdjustmentReason`,
    );
  }

  const submission: VisitSubmission = {
    id: visit.id,
    kind: visit.kind,
    venueId: visit.venueId,
    userId: visit.userId,
    startedAt: visit.startedAt,
    ...visit.position,
    ...header,
    ...closing,
    ...figures,
    breakdowns: visit.records.breakdowns,
    movements: visit.records.movements,
    totals,
  };
  assertSubmissionSize(submission);
  return submission;
}

function assertSubmissionSize(submission: VisitSubmission): void {
  const { byteLength } = new TextEncoder().encode(JSON.stringify(submission));
  if (byteLength > MAX_SUBMISSION_BYTES) {
    throw new RuleError('visit_too_large', `byteLength=${byteLength} exceeds ${MAX_SUBMISSION_BYTES}`);
  }
}

export function formatReceiptNumber(series: string, sequence: number): string {
  return `${series}-${String(sequence).padStart(6, '0')}`;
}
