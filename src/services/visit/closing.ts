import { updateEditableVisit } from './editing';
import { getEffectiveSnapshot } from './loading';
import { deleteVisitDrafts } from '../../db/repositories/draftRepository';
import { indexVisitMachines } from '../../db/repositories/overlayRepository';
import { incrementReceiptCounter } from '../../db/repositories/receiptCounterRepository';
import { findVisitState } from '../../db/repositories/visitRepository';
import { RuleError } from '../../domain/errors';
import {
  buildSubmission,
  calculateVisitSettlement,
  type ClosingInput,
  formatReceiptNumber,
  type RevisionHeader,
  type VisitSettlement,
} from '../../domain/visit/closing';
import { reassignChangedMovementIds } from '../../domain/visit/records';
import { serializeSettlement } from '../../domain/visit/signature';
import type { SubmittedVisit, Visit } from '../../domain/visit/types';
import { findAcknowledgedSubmission } from '../../domain/visit/withdrawnRecords';
import type { Runtime } from '../runtime';

export interface CloseVisitRequest extends ClosingInput {
  /** The amount due that the collector saw. A sync can change the terms just before the tap. */
  expectedAmountDueCents: number;
  /** Required with `signatureSvgPath`: the figures that the manager saw, from `serializeFigures`. */
  signedFigures?: string;
}

/** Locks the visit as its next revision. Closing a closed visit again does nothing. */
export function closeVisit(runtime: Runtime, visitId: string, request: CloseVisitRequest): void {
  const state = findVisitState(runtime.db, visitId);
  if (state === 'closed' || state === 'synced') return;

  const { expectedAmountDueCents, signedFigures, ...closing } = request;
  updateEditableVisit(runtime, visitId, (storedVisit) => {
    const visit = {
      ...storedVisit,
      snapshot: getEffectiveSnapshot(runtime, storedVisit),
      records: reassignChangedMovementIds(storedVisit, runtime.adapters.createUuid),
    };
    const settlement = calculateVisitSettlement(visit, closing);
    assertAmountDue(settlement.totals.amountDueCents, expectedAmountDueCents);
    assertSignedFigures(visitId, settlement, signedFigures);
    const { receiptSequence, ...header } = allocateRevision(runtime, visit);
    const closedVisit: SubmittedVisit = {
      ...visit,
      state: 'closed',
      submission: buildSubmission(visit, settlement, header),
      replacedSubmission: findAcknowledgedSubmission(visit),
      receiptSequence,
      rejection: null,
    };

    indexVisitMachines(runtime.db, closedVisit);
    deleteVisitDrafts(runtime.db, visitId);
    return closedVisit;
  });
}

function assertAmountDue(amountDueCents: number, expectedAmountDueCents: number): void {
  if (amountDueCents !== expectedAmountDueCents) {
    throw new RuleError(
      'visit_figures_changed',
      `amountDueCents=${amountDueCents} differs from expectedAmountDueCents=${expectedAmountDueCents}`,
    );
  }
}

function assertSignedFigures(visitId: string, settlement: VisitSettlement, signedFigures?: string): void {
  if (settlement.closing.signatureSvgPath && signedFigures !== serializeSettlement(settlement)) {
    throw new RuleError(
      'visit_figures_changed',
      `signedFigures differs from the figures of visitId=${visitId}`,
    );
  }
}

/** A correction keeps the receipt number and the first `closedAt`. */
function allocateRevision(runtime: Runtime, visit: Visit): RevisionHeader & Pick<Visit, 'receiptSequence'> {
  if (visit.submission) {
    const { revision, receiptNumber, closedAt } = visit.submission;
    return { revision: revision + 1, receiptNumber, closedAt, receiptSequence: visit.receiptSequence };
  }
  const { series, sequence } = incrementReceiptCounter(runtime.db, visit.companyId);
  return {
    revision: 1,
    receiptNumber: formatReceiptNumber(series, sequence),
    closedAt: runtime.adapters.getCurrentTime().toISOString(),
    receiptSequence: sequence,
  };
}
