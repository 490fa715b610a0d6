import { buildCashPayment } from './submissions';
import { findVisit, saveVisit } from '../../src/db/repositories/visitRepository';
import { calculateTotals } from '../../src/domain/settlement';
import { buildSettlementInput, type ClosingInput } from '../../src/domain/visit/closing';
import { serializeFigures } from '../../src/domain/visit/signature';
import type { MeterEntry, Rejection, Visit } from '../../src/domain/visit/types';
import { runTransaction, type Runtime } from '../../src/services/runtime';
import { closeVisit, type CloseVisitRequest } from '../../src/services/visit/closing';
import { saveMeterEntry } from '../../src/services/visit/editing';
import { buildVisitDetail, type VisitDetail } from '../../src/services/visit/loading';
import { startVisit } from '../../src/services/visit/opening';
import type { FakeDevice } from '../fakes/device';

export function getVisitDetail(runtime: Runtime, visitId: string): VisitDetail {
  return buildVisitDetail(runtime, getStoredVisit(runtime, visitId));
}

/** By default reads M001 at in 2500 and out 900: a net of 1,000.00 and 400.00 due. */
export function saveTestReading(runtime: Runtime, visitId: string, entry: Partial<MeterEntry> = {}): void {
  saveMeterEntry(runtime, visitId, { machineId: 'M001', in: 2500, out: 900, rolloverMeters: [], ...entry });
}

/** Starts a visit at V001 and saves one reading. */
export function createOpenVisit(runtime: Runtime, entry: Partial<MeterEntry> = {}, venueId = 'V001'): string {
  const visitId = startVisit(runtime, venueId);
  saveTestReading(runtime, visitId, entry);
  return visitId;
}

/** By default with no discount and no payment. The residual debt is what remains unpaid. */
export function closeTestVisit(
  runtime: Runtime,
  visitId: string,
  overrides: Partial<ClosingInput> = {},
): void {
  closeVisit(runtime, visitId, buildCloseRequest(runtime, visitId, overrides));
}

export function buildCloseRequest(
  runtime: Runtime,
  visitId: string,
  overrides: Partial<ClosingInput>,
): CloseVisitRequest {
  const closing = { discountCents: 0, payments: [], newResidualDebtCents: 0, ...overrides };
  const { visit } = getVisitDetail(runtime, visitId);
  const { amountDueCents, paidCents } = calculateTotals(buildSettlementInput(visit, closing));
  closing.newResidualDebtCents = overrides.newResidualDebtCents ?? amountDueCents - paidCents;
  return {
    ...closing,
    expectedAmountDueCents: amountDueCents,
    signedFigures: serializeFigures(visit, closing),
  };
}

export function createClosedVisit(
  runtime: Runtime,
  entry: Partial<MeterEntry> = {},
  venueId = 'V001',
): string {
  const visitId = createOpenVisit(runtime, entry, venueId);
  closeTestVisit(runtime, visitId);
  return visitId;
}

/** Closes a visit at V001 with one cash payment. */
export function createCashVisit(runtime: Runtime, amountCents: number): string {
  const visitId = createOpenVisit(runtime);
  closeTestVisit(runtime, visitId, { payments: [buildCashPayment(amountCents)] });
  return visitId;
}

/** Sets the phone's clock to `closedAt`, then calls `createCashVisit`. */
export function createCashVisitAt(
  { device, runtime }: { device: FakeDevice; runtime: Runtime },
  closedAt: string,
  amountCents = 10_000,
): string {
  device.conditions.setState({ clockOffsetMs: Date.parse(closedAt) - Date.now() });
  return createCashVisit(runtime, amountCents);
}

/** Changes a rejected visit's reading and closes it as its next revision. */
export function closeCorrection(runtime: Runtime, visitId: string, entry: Partial<MeterEntry>): void {
  saveTestReading(runtime, visitId, entry);
  closeTestVisit(runtime, visitId);
}

/** Sets the state that an acknowledgement sets, and leaves master data unchanged. */
export function markVisitSynced(runtime: Runtime, visitId: string): void {
  storeServerState(runtime, visitId, { state: 'synced' });
}

/** Sets the state that an office rejection sets. */
export function markVisitRejected(
  runtime: Runtime,
  visitId: string,
  rejection: Partial<Rejection> = {},
): void {
  storeServerState(runtime, visitId, {
    state: 'rejected',
    rejection: {
      reason: 'The in meter differs from the photo',
      problemCode: null,
      previousReadings: [],
      keepCashEntries: false,
      ...rejection,
    },
  });
}

/** Sets the state that voiding sets. */
export function markVisitVoided(runtime: Runtime, visitId: string, rejection: Partial<Rejection> = {}): void {
  markVisitRejected(runtime, visitId, rejection);
  storeServerState(runtime, visitId, { state: 'voided' });
}

export function storeServerState(runtime: Runtime, visitId: string, changes: Partial<Visit>): void {
  const visit = getStoredVisit(runtime, visitId);
  const acknowledgedRevision = visit.submission?.revision ?? null;
  runTransaction(runtime, () => saveVisit(runtime.db, { ...visit, acknowledgedRevision, ...changes }));
}

export function getStoredVisit(runtime: Runtime, visitId: string): Visit {
  const visit = findVisit(runtime.db, visitId);
  if (!visit) throw new Error(`visitId=${visitId} does not exist`);
  return visit;
}
