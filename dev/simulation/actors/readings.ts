import type { CollectorContext, EntryStep } from './collectorContext';
import type { Machine } from '../../../src/domain/types';
import { saveMeterEntry } from '../../../src/services/visit/editing';
import type { TypedReading } from '../model/types';
import { advanceMeters } from '../route';

/** Saves through the app, and records the values in the model once the save has returned. */
export function enterReading(
  context: CollectorContext,
  { visit, photoId }: EntryStep,
  machine: Machine,
): void {
  const { model, random, runtime } = context;
  const { readings } = model.getTypedRecords(visit.id);
  const earlierReading = readings.get(machine.id);
  const reading: TypedReading = {
    machineId: machine.id,
    ...(earlierReading ? retypeMeters(context, machine, earlierReading) : readMeters(context, machine)),
    countedCashCents: random.getBoolean(0.05) ? random.getInteger(0, 100_000) : null,
    photoId: photoId ?? earlierReading?.photoId ?? null,
  };
  const previous = { in: machine.lastIn ?? 0, out: machine.lastOut ?? 0 };
  const rolloverMeters = (['in', 'out'] as const).filter((name) => reading[name] < previous[name]);
  saveMeterEntry(runtime, visit.id, { ...reading, rolloverMeters });
  readings.set(machine.id, reading);
}

function readMeters({ random, route }: CollectorContext, { id }: Machine) {
  const machine = route.machines.get(id)!;
  const final = advanceMeters(random, machine);
  if (!random.getBoolean(0.01)) return { ...final, meterReset: null };

  const initial = { in: random.getInteger(0, 9), out: random.getInteger(0, 9) };
  machine.meters = initial;
  const meterReset = {
    finalIn: final.in,
    finalOut: final.out,
    initialIn: initial.in,
    initialOut: initial.out,
  };
  return { ...advanceMeters(random, machine), meterReset };
}

/** Corrects a typing error. A value that the previous reading has passed is raised to that reading. */
function retypeMeters({ random }: CollectorContext, machine: Machine, earlierReading: TypedReading) {
  const modulus = 10 ** machine.meterDigits;
  function retypeValue(earlierValue: number, previousValue: number | null): number {
    const value = (earlierValue + random.getInteger(-20, 20) + modulus) % modulus;
    const isPassed = previousValue !== null && (value - previousValue + modulus) % modulus > modulus / 2;
    return isPassed ? previousValue : value;
  }
  return {
    in: retypeValue(earlierReading.in, machine.lastIn),
    out: retypeValue(earlierReading.out, machine.lastOut),
    meterReset: null,
  };
}
