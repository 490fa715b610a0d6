import { calculateCashVarianceCents } from '../cashVariance';
import { applyBreakdowns, getMachinePlacement, type MachinePlacement } from '../machine';
import { calculateReading, getMeter, isBelowPrevious, METER_NAMES, type ReadingAmounts } from '../meter';
import { sumBy } from '../money';
import type { Machine, Movement, Reading } from '../types';
import type { MeterEntry, SavedMeterEntry, Visit } from './types';

/** One row of a visit's machine list. */
export interface VisitMachine {
  /** Includes this visit's breakdowns. `lastIn` and `lastOut` are the previous readings. */
  machine: Machine;
  placement: MachinePlacement;
  movement: Movement | null;
  needsReading: boolean;
  entry: MeterEntry | null;
  /** Null without an entry, and when the machine's values changed so that the entry is invalid. */
  amounts: ReadingAmounts | null;
  cashVarianceCents: number | null;
}

export type NextStep = { type: 'machine'; machineId: string } | { type: 'totalCount' };

export interface VisitProgress {
  readCount: number;
  /** The machines that have a reading or need one. */
  machineCount: number;
  netCents: number;
}

export function listVisitMachines(visit: Visit): VisitMachine[] {
  const { meterEntries, cashOps, breakdowns, movements } = visit.records;
  const entriesByMachineId = new Map(meterEntries.map((entry) => [entry.machineId, entry]));

  return visit.snapshot.machines.map((snapshotMachine) => {
    const movement = movements.find(({ machineId }) => machineId === snapshotMachine.id) ?? null;
    const isInstall = movement?.action === 'install';
    const machine = {
      ...applyBreakdowns(snapshotMachine, breakdowns, visit.startedAt),
      ...(isInstall && { lastIn: null, lastOut: null }), // The opening reading is a baseline.
    };
    const placement = isInstall ? 'present' : getMachinePlacement(machine, visit.venueId);
    const savedEntry = entriesByMachineId.get(machine.id);
    const entry = savedEntry ? omitOutdatedRollovers(savedEntry, machine) : null;
    const result = entry && calculateReading(buildReading(machine, entry));
    return {
      machine,
      placement,
      movement,
      needsReading: placement === 'present' && isReadingRequired(visit, machine, movement),
      entry,
      amounts: result?.ok ? result.amounts : null,
      cashVarianceCents:
        entry && result?.ok ? calculateCashVarianceCents(entry, result.amounts.netCents, cashOps) : null,
    };
  });
}

/** The machines that block closing: a required reading is missing, or an entry is invalid. */
export function listUnreadMachines(machines: VisitMachine[]): VisitMachine[] {
  return machines.filter(({ needsReading, entry, amounts }) => (needsReading || entry) && !amounts);
}

/**
 * What follows the reading of `current`: the next unread machine, wrapping around the list, or Total count
 * when this reading completes a collection. A service stop goes on with its entries, so it has no last step.
 */
export function findNextStep(visit: Visit, machines: VisitMachine[], current: VisitMachine): NextStep | null {
  const index = machines.indexOf(current);
  const [next] = listUnreadMachines([...machines.slice(index + 1), ...machines.slice(0, index)]);
  if (next) return { type: 'machine', machineId: next.machine.id };
  return visit.kind === 'collection' && !current.amounts ? { type: 'totalCount' } : null;
}

export function calculateProgress(machines: VisitMachine[]): VisitProgress {
  const readCount = machines.filter(({ amounts }) => amounts).length;
  return {
    readCount,
    machineCount: readCount + listUnreadMachines(machines).length,
    netCents: sumBy(machines, ({ amounts }) => amounts?.netCents ?? 0),
  };
}

export function buildReading(
  machine: Machine,
  { rolloverMeters, cashQuantities, ...entry }: MeterEntry,
): Reading {
  const reading: Reading = {
    machineKind: machine.kind,
    prevIn: machine.lastIn,
    prevOut: machine.lastOut,
    rollover: false,
    meterMultiplier: machine.meterMultiplier,
    meterDigits: machine.meterDigits,
    taxRatePct: machine.taxRatePct,
    managerSharePct: machine.managerSharePct,
    ...entry,
  };
  // The previous readings can change after the entry, so a confirmation covers only the meters that it named.
  const metersBelowPrevious = METER_NAMES.filter((name) => isBelowPrevious(getMeter(reading, name)));
  reading.rollover =
    metersBelowPrevious.length > 0 && metersBelowPrevious.every((name) => rolloverMeters.includes(name));
  return reading;
}

export function getPreviousValues(machine: Machine | undefined): SavedMeterEntry['previousValues'] {
  return { in: machine?.lastIn ?? null, out: machine?.lastOut ?? null };
}

/** From another previous reading, the same rollover could count a whole extra cycle of the meter. */
function omitOutdatedRollovers({ previousValues, ...entry }: SavedMeterEntry, machine: Machine): MeterEntry {
  const currentValues = getPreviousValues(machine);
  const rolloverMeters = entry.rolloverMeters.filter((name) => previousValues[name] === currentValues[name]);
  return { ...entry, rolloverMeters };
}

function isReadingRequired(visit: Visit, machine: Machine, movement: Movement | null): boolean {
  if (movement?.action === 'install') return true;
  if (machine.status === 'outOfService') return false;
  if (movement) return true;
  return visit.kind === 'collection' && !visit.snapshot.optionalMachineIds.includes(machine.id);
}
