import type { CollectorContext } from './collectorContext';
import { MAX_AMOUNT_CENTS } from '../../../src/domain/limits';
import { calculateTotals } from '../../../src/domain/settlement';
import type { Payment } from '../../../src/domain/types';
import { buildSettlementInput } from '../../../src/domain/visit/closing';
import { PAYMENT_METHODS_BY_DIRECTION } from '../../../src/domain/visit/closingForm';
import { requireSession } from '../../../src/services/runtime';
import { closeVisit } from '../../../src/services/visit/closing';
import type { VisitDetail } from '../../../src/services/visit/loading';
import type { ModelReading, ModelRevision, TypedReading } from '../model/types';

type TypedClosing = Pick<ModelRevision, 'discountCents' | 'payments' | 'adjustmentCents'>;

/** Fills in Total count and confirms it. As on that screen, the app calculates the new debt. */
export function confirmVisit(context: CollectorContext, detail: VisitDetail): void {
  const { random, runtime } = context;
  const discountCents = random.getBoolean(0.1) ? random.getInteger(1, 2000) : 0;
  const adjustmentCents = random.getBoolean(0.05) ? random.getInteger(-5000, 5000) : 0;
  const getTotals = (payments: Payment[]) =>
    calculateTotals(buildSettlementInput(detail.visit, { discountCents, payments, newResidualDebtCents: 0 }));

  const { amountDueCents } = getTotals([]);
  const earlierPayments = detail.visit.submission?.payments;
  const payments =
    earlierPayments && random.getBoolean(0.7) ? earlierPayments : generatePayments(context, amountDueCents);
  closeVisit(runtime, detail.visit.id, {
    discountCents,
    payments,
    newResidualDebtCents: amountDueCents - getTotals(payments).paidCents + adjustmentCents,
    ...(adjustmentCents !== 0 && { debtAdjustmentReason: 'Agreed with the manager' }),
    expectedAmountDueCents: amountDueCents,
  });
  recordClosing(context, detail, { discountCents, payments, adjustmentCents });
}

/** No payment, a partial one, or the whole amount in one or two parts. */
function generatePayments({ random }: CollectorContext, amountDueCents: number): Payment[] {
  const direction = amountDueCents < 0 ? 'toVenue' : 'fromVenue';
  const totalCents = Math.min(Math.abs(amountDueCents), MAX_AMOUNT_CENTS);
  const partCents = random.getInteger(0, totalCents);
  const amounts = random.selectItem<number[]>([
    [],
    [partCents],
    [totalCents],
    [partCents, totalCents - partCents],
  ]);
  return amounts.map((amountCents) => ({
    id: random.createUuid(),
    method: random.selectItem(PAYMENT_METHODS_BY_DIRECTION[direction]),
    direction,
    amountCents,
  }));
}

function recordClosing(
  { model, phone, runtime }: CollectorContext,
  detail: VisitDetail,
  closing: TypedClosing,
): void {
  const { id, venueId, snapshot } = detail.visit;
  const records = model.getTypedRecords(id);
  model.recordClosing(
    {
      id,
      venueId,
      username: requireSession(runtime).user.username,
      phoneName: phone.name,
      closedTimeMs: runtime.adapters.getCurrentTime().getTime(),
    },
    {
      ...closing,
      terms: snapshot.terms,
      readings: [...records.readings.values()].map((reading) => addDisplayedValues(reading, detail)),
      cashOps: [...records.cashOps.values()],
      breakdowns: [...records.breakdowns.values()],
      movements: [...records.movements.values()],
    },
  );
}

function addDisplayedValues(reading: TypedReading, { visit, machines }: VisitDetail): ModelReading {
  const machine = machines.find(({ machine }) => machine.id === reading.machineId)?.machine;
  if (!machine)
    throw new Error(`visitId=${visit.id} has lost machineId=${reading.machineId} and its reading`);
  const { kind, lastIn, lastOut, meterMultiplier, meterDigits, taxRatePct, managerSharePct } = machine;
  return {
    ...reading,
    machineKind: kind,
    prevIn: lastIn,
    prevOut: lastOut,
    meterMultiplier,
    meterDigits,
    taxRatePct,
    managerSharePct,
  };
}
