import type { Machine, PreviousReading, Session, Terms, Venue } from '../types';
import type { VisitSnapshot } from './types';

const TERM_FIELDS = ['managerSharePct', 'taxRatePct', 'taxBasis', 'taxRemitter'] as const;
const MACHINE_TERM_FIELDS = [
  'kind',
  'meterMultiplier',
  'meterDigits',
  'taxRatePct',
  'managerSharePct',
] as const;

type MachineTerms = Pick<Machine, (typeof MACHINE_TERM_FIELDS)[number]>;

export type SnapshotChange =
  | { type: 'term'; field: keyof Terms; from: Terms; to: Terms }
  | { type: 'debt'; fromCents: number; toCents: number }
  | { type: 'previousReading' | 'machineTerms'; from: Machine; to: Machine };

export function createSnapshot(session: Session, venue: Venue, machines: Machine[]): VisitSnapshot {
  return {
    company: session.company,
    collectorName: session.user.displayName,
    venue: { name: venue.name, town: venue.town, managerName: venue.managerName },
    terms: getVenueTerms(venue),
    oldResidualDebtCents: venue.residualDebtCents,
    machines,
    optionalMachineIds: [],
  };
}

/** Lists the differences that affect a visit's figures. */
export function diffSnapshots(before: VisitSnapshot, after: VisitSnapshot): SnapshotChange[] {
  const changes: SnapshotChange[] = TERM_FIELDS.filter(
    (field) => before.terms[field] !== after.terms[field],
  ).map((field) => ({ type: 'term', field, from: before.terms, to: after.terms }));
  if (before.oldResidualDebtCents !== after.oldResidualDebtCents) {
    changes.push({
      type: 'debt',
      fromCents: before.oldResidualDebtCents,
      toCents: after.oldResidualDebtCents,
    });
  }

  const machinesAfter = indexMachines(after.machines);
  for (const from of before.machines) {
    const to = machinesAfter.get(from.id) ?? from;
    if (from.lastIn !== to.lastIn || from.lastOut !== to.lastOut)
      changes.push({ type: 'previousReading', from, to });
    if (MACHINE_TERM_FIELDS.some((field) => from[field] !== to[field]))
      changes.push({ type: 'machineTerms', from, to });
  }
  return changes;
}

/** Takes the terms of `venue` and `machines`, and keeps the previous readings and the old debt. */
export function applyCurrentTerms(snapshot: VisitSnapshot, venue: Venue, machines: Machine[]): VisitSnapshot {
  const currentMachines = indexMachines(machines);
  return {
    ...snapshot,
    terms: getVenueTerms(venue),
    machines: snapshot.machines.map((machine) => ({
      ...machine,
      ...getMachineTerms(currentMachines.get(machine.id) ?? machine),
    })),
  };
}

/**
 * Rebases a rejected visit on the server's meter history.
 * `masterMachines` supplies the machines of `previousReadings` that the snapshot lacks.
 */
export function rebaseSnapshot(
  snapshot: VisitSnapshot,
  previousReadings: PreviousReading[],
  masterMachines: Machine[],
): VisitSnapshot {
  const addedMachines = excludeMachines(masterMachines, snapshot.machines);
  const readingsByMachineId = new Map(previousReadings.map((reading) => [reading.machineId, reading]));
  return {
    ...snapshot,
    machines: [...snapshot.machines, ...addedMachines].map((machine) => {
      const reading = readingsByMachineId.get(machine.id);
      return reading ? rebaseMachine(machine, reading) : machine;
    }),
    optionalMachineIds: [...snapshot.optionalMachineIds, ...addedMachines.map(({ id }) => id)],
  };
}

/** Replaces `machines` by id with `updates`, in the same order, and appends the new ones. */
export function mergeMachines(machines: Machine[], updates: Machine[]): Machine[] {
  return [...indexMachines([...machines, ...updates]).values()];
}

export function excludeMachines(machines: Machine[], excluded: Machine[]): Machine[] {
  const excludedById = indexMachines(excluded);
  return machines.filter(({ id }) => !excludedById.has(id));
}

/** A rejection does not give the time of a different previous reading, so `lastReadAt` becomes unknown. */
function rebaseMachine(machine: Machine, { prevIn, prevOut }: PreviousReading): Machine {
  if (machine.lastIn === prevIn && machine.lastOut === prevOut) return machine;
  return { ...machine, lastIn: prevIn, lastOut: prevOut, lastReadAt: null };
}

function indexMachines(machines: Machine[]): Map<string, Machine> {
  return new Map(machines.map((machine) => [machine.id, machine]));
}

function getVenueTerms({ managerSharePct, taxRatePct, taxBasis, taxRemitter }: Venue): Terms {
  return { managerSharePct, taxRatePct, taxBasis, taxRemitter };
}

function getMachineTerms({
  kind,
  meterMultiplier,
  meterDigits,
  taxRatePct,
  managerSharePct,
}: Machine): MachineTerms {
  return { kind, meterMultiplier, meterDigits, taxRatePct, managerSharePct };
}
