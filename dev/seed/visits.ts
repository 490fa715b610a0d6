import { addMinutes } from 'date-fns/addMinutes';

import { deriveMeterDeltas } from './machines';
import { deriveInteger, deriveUuid } from './random';
import { TOWN_POSITIONS } from './route';
import type { ScheduledVisit } from './schedule';
import type {
  Breakdown,
  CashOp,
  Machine,
  Payment,
  Reading,
  Venue,
  VisitSubmission,
} from '../../src/domain/types';
import { buildReading } from '../../src/domain/visit/machines';
import { attachTotals, type SubmissionDraft } from '../testing/submissions';

/** `venue` and `machines` are the server's rows before the visit. */
export function buildDemoVisit(
  scheduled: ScheduledVisit,
  { venue, machines }: { venue: Venue; machines: Machine[] },
  header: Pick<VisitSubmission, 'userId' | 'receiptNumber'>,
): VisitSubmission {
  const { key, kind, routeVenue, startedAt, events } = scheduled;
  const { managerSharePct, taxRatePct, taxBasis, taxRemitter } = venue;
  const sortedMachines = [...machines].sort((a, b) => a.id.localeCompare(b.id));
  const firstMachine = sortedMachines[0]!;
  const draft: SubmissionDraft = {
    ...header,
    ...TOWN_POSITIONS[routeVenue.town],
    id: deriveUuid(key),
    revision: 1,
    kind,
    signatureSvgPath: events.signatureSvgPath,
    venueId: venue.id,
    startedAt: startedAt.toISOString(),
    closedAt: addMinutes(startedAt, 8 + 3 * machines.length).toISOString(),
    managerSharePct,
    taxRatePct,
    taxBasis,
    taxRemitter,
    oldResidualDebtCents: venue.residualDebtCents,
    discountCents: events.discountCents ?? 0,
    readings: sortedMachines
      .filter(({ status }) => kind === 'collection' && status === 'active')
      .map((machine) => buildWeeklyReading(machine, `${key}/${machine.id}`)),
    cashOps: buildCashOps(scheduled, firstMachine.id),
    breakdowns: buildBreakdowns(scheduled, firstMachine),
    movements: events.movement
      ? [{ id: deriveUuid(`${key}/movement`), machineId: firstMachine.id, ...events.movement }]
      : [],
    payments: [],
  };
  return attachTotals({ ...draft, payments: buildPayments(scheduled, attachTotals(draft)) });
}

function buildWeeklyReading(machine: Machine, key: string): Reading {
  const { inDelta, outDelta } = deriveMeterDeltas(machine, key);
  return buildReading(machine, {
    id: deriveUuid(key),
    machineId: machine.id,
    in: (machine.lastIn ?? 0) + inDelta,
    out: (machine.lastOut ?? 0) + outDelta,
    rolloverMeters: [],
  });
}

function buildCashOps({ key, events }: ScheduledVisit, machineId: string): CashOp[] {
  const cashOps: Omit<CashOp, 'id'>[] = [];
  if (events.loan) cashOps.push({ type: 'loan', ...events.loan });
  if (events.advanceCents) cashOps.push({ type: 'advance', machineId, amountCents: events.advanceCents });
  if (events.operatorRefillCents) {
    cashOps.push({
      type: 'refill',
      machineId,
      fundingSource: 'operator',
      amountCents: events.operatorRefillCents,
    });
  }
  if (events.repairDescription) {
    cashOps.push({ type: 'expense', category: 'parts', amountCents: 8_540, note: events.repairDescription });
  }
  if (deriveInteger(`${key}/hasRefill`, 1, 6) === 1) {
    cashOps.push({ type: 'refill', machineId, amountCents: deriveInteger(`${key}/refill`, 1, 3) * 5_000 });
  }
  if (deriveInteger(`${key}/hasFuel`, 1, 10) === 1) {
    cashOps.push({
      type: 'expense',
      category: 'fuel',
      amountCents: deriveInteger(`${key}/fuel`, 3_500, 7_500),
    });
  }
  return cashOps.map((cashOp, index) => ({ id: deriveUuid(`${key}/cashOp/${index}`), ...cashOp }));
}

function buildBreakdowns({ key, events }: ScheduledVisit, machine: Machine): Breakdown[] {
  const record = { id: deriveUuid(`${key}/breakdown`), machineId: machine.id };
  if (events.breakdown) return [{ ...record, status: 'open', ...events.breakdown }];
  if (!events.repairDescription) return [];
  const fixedBreakdownId = machine.openBreakdowns[0]?.id;
  return [{ ...record, status: 'fixed', description: events.repairDescription, fixedBreakdownId }];
}

/** Pays down old debt as a repayment. A negative amount due stays as the venue's credit. */
function buildPayments({ key, events, routeVenue }: ScheduledVisit, unpaidVisit: VisitSubmission): Payment[] {
  const { unpaidCents = 0 } = events;
  const { paymentMethod: method = 'cash' } = routeVenue;
  const repaymentCents = Math.max(0, unpaidVisit.oldResidualDebtCents - unpaidCents);
  const payments: Payment[] = [
    {
      id: deriveUuid(`${key}/payment`),
      method,
      amountCents: unpaidVisit.totals.amountDueCents - unpaidCents - repaymentCents,
      reference: method === 'cash' ? '' : String(deriveInteger(`${key}/reference`, 1e9, 9e9)),
    },
    { id: deriveUuid(`${key}/repayment`), method: 'repayment', amountCents: repaymentCents },
  ];
  return payments.filter(({ amountCents }) => amountCents > 0);
}
