// Each function saves through the app, and records the values in the model once the save has returned.
import { createHash } from 'node:crypto';

import type { CollectorContext, EntryStep } from './collectorContext';
import { enterReading } from './readings';
import type { CashOp } from '../../../src/domain/types';
import { listEarlierBreakdowns } from '../../../src/domain/visit/breakdownForm';
import { importPhoto } from '../../../src/services/photos';
import { adoptCurrentTerms, deleteRecord, saveRecord } from '../../../src/services/visit/editing';
import { createMovementSources } from '../../../src/services/visit/movements';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Each photo has its own content, so that one stored under another's id is a difference. */
export async function capturePhoto({ model, random, runtime }: CollectorContext): Promise<string> {
  const content = Buffer.concat([JPEG_SIGNATURE, Buffer.from(random.createUuid())]);
  const photoId = await importPhoto(runtime, `data:image/jpeg;base64,${content.toString('base64')}`);
  model.photoHashes.set(photoId, createHash('md5').update(content).digest('hex'));
  return photoId;
}

export function addRecord(context: CollectorContext, step: EntryStep): void {
  context.random.selectItem([addCashOp, addCashOp, addCashOp, addBreakdown, addMovement])(context, step);
}

export function editRecord(context: CollectorContext, step: EntryStep): void {
  const { model, random, runtime } = context;
  const { visit, machines } = step;
  const target = random.selectItem(['readings', 'readings', 'cashOps', 'breakdowns', 'movements', 'terms']);
  if (target === 'terms') {
    if (visit.state === 'rejected') adoptCurrentTerms(runtime, visit.id);
  } else if (target === 'readings') {
    if (machines.length > 0) enterReading(context, step, random.selectItem(machines).machine);
  } else {
    const records = model.getTypedRecords(visit.id)[target];
    // Deleting an install also deletes its machine's records, which the model does not describe.
    const record = [...records.values()].find(
      (record) => !('action' in record && record.action === 'install'),
    );
    if (!record) return;
    deleteRecord(runtime, visit.id, target, record.id);
    records.delete(record.id);
  }
}

function addCashOp(
  { model, random, runtime }: CollectorContext,
  { visit, machines, photoId }: EntryStep,
): void {
  const type = photoId ? 'expense' : random.selectItem(['refill', 'refill', 'advance', 'loan', 'expense']);
  if (type === 'refill' && machines.length === 0) return;

  const cashOp: CashOp = {
    id: random.createUuid(),
    type,
    amountCents: random.getInteger(1, 30_000),
    ...(type === 'expense' && { category: 'parts', photoId }),
    ...(type === 'refill' && {
      machineId: random.selectItem(machines).machine.id,
      fundingSource: random.selectItem(['venue', 'operator']),
    }),
  };
  saveRecord(runtime, visit.id, 'cashOps', cashOp);
  model.getTypedRecords(visit.id).cashOps.set(cashOp.id, cashOp);
}

/** Fixes an earlier visit's breakdown if there is one. */
function addBreakdown({ model, random, runtime }: CollectorContext, { visit, machines }: EntryStep): void {
  if (machines.length === 0) return;
  const [earlierBreakdown] = listEarlierBreakdowns(visit);
  const breakdown = {
    id: random.createUuid(),
    machineId: earlierBreakdown?.machineId ?? random.selectItem(machines).machine.id,
    description: 'Coin jam',
    status: earlierBreakdown ? ('fixed' as const) : ('open' as const),
    outOfService: !earlierBreakdown && random.getBoolean(0.3),
    fixedBreakdownId: earlierBreakdown?.id ?? null,
  };
  saveRecord(runtime, visit.id, 'breakdowns', breakdown);
  model.getTypedRecords(visit.id).breakdowns.set(breakdown.id, breakdown);
}

function addMovement({ model, random, route, runtime }: CollectorContext, detail: EntryStep): void {
  const { visit } = detail;
  const action = random.selectItem(['install', 'install', 'remove', 'transfer']);
  const machines = createMovementSources(runtime, { detail })[action].searchMachines('', route.machines.size);
  if (machines.length === 0) return;

  const otherVenues = route.venues.filter(({ id }) => id !== visit.venueId);
  const movement = {
    id: random.createUuid(),
    machineId: random.selectItem(machines).id,
    action,
    targetVenueId: action === 'transfer' ? random.selectItem(otherVenues).id : null,
  };
  saveRecord(runtime, visit.id, 'movements', movement);
  model.getTypedRecords(visit.id).movements.set(movement.id, movement);
}
