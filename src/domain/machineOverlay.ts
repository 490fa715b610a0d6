import { applySubmission } from './machine';
import type { Breakdown, Machine, Movement, OpenBreakdown, VisitSubmission } from './types';
import type { MachineRecords } from './visit/withdrawnRecords';

/** A closed visit that master data does not include yet. */
export interface MachineOverlay {
  submission: VisitSubmission;
  /** The visit's movements, with their current states. */
  recordedMovements: Movement[];
  /** The machines that the overlay applies to. */
  machineIds: string[];
  /** Those of `machineIds` whose meter history has an entry after this visit. */
  supersededMachineIds: string[];
  /** Null unless master data includes an earlier revision of the visit. */
  correction: Correction | null;
}

interface Correction {
  withdrawnRecords: MachineRecords;
  /** As they were before the visit. */
  originalMachines: Machine[];
}

/** The machine as the server will have it after the visits of `overlays`, which are oldest first. */
export function applyMachineOverlays(machine: Machine, overlays: MachineOverlay[]): Machine {
  const ownOverlays = overlays.filter(({ machineIds }) => machineIds.includes(machine.id));
  // Every revert comes first, so that none overwrites the reading of an earlier unsent visit.
  return ownOverlays.reduce(applyOverlay, ownOverlays.reduce(revertWithdrawnRecords, machine));
}

function applyOverlay(machine: Machine, overlay: MachineOverlay): Machine {
  return {
    ...applySubmission(machine, mergeMovementStates(overlay)),
    ...(overlay.supersededMachineIds.includes(machine.id) && getLastReadings(machine)),
  };
}

function mergeMovementStates({ submission, recordedMovements }: MachineOverlay): VisitSubmission {
  const movements = submission.movements.map((movement) => ({
    ...movement,
    state: recordedMovements.find(({ id }) => id === movement.id)?.state ?? movement.state,
  }));
  return { ...submission, movements };
}

function revertWithdrawnRecords(
  machine: Machine,
  { correction, supersededMachineIds }: MachineOverlay,
): Machine {
  if (!correction) return machine;

  const { readings, breakdowns, movements } = correction.withdrawnRecords;
  const original = correction.originalMachines.find(({ id }) => id === machine.id) ?? machine;
  const reading = readings.find(({ machineId }) => machineId === machine.id);
  // After a lost response, master data can already include the correction.
  const isLastReadingWithdrawn =
    reading?.in === machine.lastIn &&
    reading.out === machine.lastOut &&
    !supersededMachineIds.includes(machine.id);
  return {
    ...revertBreakdowns(machine, original, breakdowns),
    ...(isLastReadingWithdrawn && getLastReadings(original)),
    pendingMovements: machine.pendingMovements.filter(
      (pending) => !movements.some(({ id }) => id === pending.id),
    ),
  };
}

/** Removes the faults in `breakdowns`, and reopens those that its repairs closed. */
function revertBreakdowns(machine: Machine, original: Machine, breakdowns: Breakdown[]): Machine {
  const isNamedBy = (field: keyof Breakdown, { id }: OpenBreakdown) =>
    breakdowns.some((record) => record[field] === id);
  const reopened = original.openBreakdowns
    .filter((fault) => isNamedBy('fixedBreakdownId', fault))
    .filter((fault) => !machine.openBreakdowns.some(({ id }) => id === fault.id));
  const openBreakdowns = [...reopened, ...machine.openBreakdowns.filter((fault) => !isNamedBy('id', fault))];

  if (machine.status === 'removed') return { ...machine, openBreakdowns };
  if (hasOutage(reopened)) return { ...machine, openBreakdowns, status: 'outOfService' };
  const hasOutageEnded = hasOutage(machine.openBreakdowns) && !hasOutage(openBreakdowns);
  return { ...machine, openBreakdowns, status: hasOutageEnded ? 'active' : machine.status };
}

function hasOutage(breakdowns: OpenBreakdown[]): boolean {
  return breakdowns.some(({ outOfService }) => outOfService);
}

function getLastReadings({ lastIn, lastOut, lastReadAt }: Machine) {
  return { lastIn, lastOut, lastReadAt };
}
