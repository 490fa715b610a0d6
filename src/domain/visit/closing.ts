import { RuleError } from '../errors';
import { MAX_SUBMISSION_BYTES } from '../limits';
import { calculateTotals, type SettlementInput } from '../settlement';
import type { VisitSubmission } from '../types';
import { buildReading, listUnreadMachines, listVisitMachines } from './machines';
import { assertRecordCount } from './records';
import type { Visit } from './types';

/** What the collector enters on Total count. */
export type ClosingInput = Pick<
  VisitSubmission,
  'discountCents' | 'payments' | 'newResidualDebtCents' | 'debtAdjustmentReason' | 'signatureSvgPath'
>;

export type RevisionHeader = Pick<VisitSubmission, 'revision' | 'receiptNumber' | 'closedAt'>;

/** The visit's terms and valid readings with `closing`, ready for `calculateTotals`. */
export function buildSettlementInput(visit: Visit, closing: ClosingInput): SettlementInput {
  return {
    ...closing,
    ...visit.snapshot.terms,
    oldResidualDebtCents: visit.snapshot.oldResidualDebtCents,
    readings: listVisitMachines(visit).flatMap(({ machine, entry, amounts }) =>
      entry && amounts ? [buildReading(machine, entry)] : [],
    ),
    cashOps: visit.records.cashOps,
  };
}

/** Throws a RuleError unless the visit can close. */
export function buildSubmission(
  visit: Visit,
  closing: ClosingInput,
  header: RevisionHeader,
): VisitSubmission {
  const unreadMachineIds = listUnreadMachines(listVisitMachines(visit)).map(({ machine }) => machine.id);
  if (unreadMachineIds.length > 0) {
    throw new RuleError(
      'visit_has_unread_machines',
      `machineIds=${unreadMachineIds.join()} have no valid reading`,
    );
  }
  assertRecordCount('payments', closing.payments.length);

  const settlementInput = buildSettlementInput(visit, closing);
  const totals = calculateTotals(settlementInput);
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
    ...settlementInput,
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

export function listPhotoIds({ readings, cashOps }: VisitSubmission): string[] {
  return [...readings, ...cashOps].flatMap(({ photoId }) => (photoId ? [photoId] : []));
}
