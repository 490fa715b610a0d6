import { calculateCashFlows } from '../../src/domain/dayReport/cashFlows';
import { calculateDayReportFigures, type DayReportSubmission } from '../../src/domain/dayReport/dayReport';
import { calculateTotals } from '../../src/domain/settlement';
import type { Payment, Reading, VisitSubmission } from '../../src/domain/types';

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** M001 from in 1000 and out 400 to 2500 and 900: a net of 1,000.00. */
export function buildTestReading(overrides: Partial<Reading> = {}): Reading {
  return {
    id: crypto.randomUUID(),
    machineId: 'M001',
    machineKind: 'slot',
    prevIn: 1000,
    prevOut: 400,
    in: 2500,
    out: 900,
    rollover: false,
    meterMultiplier: 1,
    meterDigits: 8,
    ...overrides,
  };
}

export function buildCashPayment(amountCents: number): Payment {
  return { id: crypto.randomUUID(), method: 'cash', amountCents };
}

/** By default a visit to V001 with 400.00 due and no payment. The residual debt is what remains unpaid. */
export function buildTestSubmission(
  overrides: Partial<VisitSubmission> & Pick<VisitSubmission, 'userId'>,
): VisitSubmission {
  const id = crypto.randomUUID();
  const currentTime = new Date().toISOString();
  return attachTotals({
    id,
    revision: 1,
    receiptNumber: id,
    venueId: 'V001',
    startedAt: currentTime,
    closedAt: currentTime,
    managerSharePct: 50,
    taxRatePct: 20,
    oldResidualDebtCents: 0,
    discountCents: 0,
    readings: [buildTestReading()],
    cashOps: [],
    breakdowns: [],
    movements: [],
    payments: [],
    ...overrides,
  });
}

export type SubmissionDraft = Omit<VisitSubmission, 'totals' | 'newResidualDebtCents'>;

/** Sets the totals, with the unpaid amount as the new residual debt. */
export function attachTotals(draft: SubmissionDraft): VisitSubmission {
  const { amountDueCents, paidCents } = calculateTotals({ ...draft, newResidualDebtCents: 0 });
  const settled = { ...draft, newResidualDebtCents: amountDueCents - paidCents };
  return { ...settled, totals: calculateTotals(settled) };
}

/** A report that covers `visits` whole, with a count that equals the cash in hand. */
export function buildTestDayReport(
  userId: string,
  visits: (VisitSubmission & { venueName?: string })[],
  openingFloatCents = 0,
): DayReportSubmission {
  const entries = visits.map((visit) => ({
    visitId: visit.id,
    revision: visit.revision,
    receiptNumber: visit.receiptNumber,
    venueName: visit.venueName ?? 'Bar Centrale',
    isCorrection: false,
    flows: calculateCashFlows(visit),
  }));
  const figures = calculateDayReportFigures(entries, openingFloatCents);
  const handedOverAt = new Date().toISOString();
  return {
    id: crypto.randomUUID(),
    userId,
    handedOverAt,
    ...figures,
    countedCashCents: figures.cashInHandCents,
  };
}
