import type { Breakdown, Machine, Movement, VisitSubmission } from './types';

/** `takenAway`: the office still lists the machine at the venue, but a pending movement took it elsewhere. */
export type MachinePlacement = 'present' | 'takenAway' | 'removedByOffice';

/** The venue where the machine stands once its pending movements are applied. Null is the warehouse. */
export function getMachineLocation(machine: Machine): string | null {
  const lastMovement = machine.pendingMovements.at(-1);
  return lastMovement ? lastMovement.destinationVenueId : machine.venueId;
}

export function getMachinePlacement(machine: Machine, venueId: string): MachinePlacement {
  if (machine.status === 'removed') return 'removedByOffice';
  if (getMachineLocation(machine) === venueId) return 'present';
  return machine.venueId === venueId ? 'takenAway' : 'removedByOffice';
}

export function getMovementDestination(movement: Movement, visitVenueId: string): string | null {
  if (movement.action === 'install') return visitVenueId;
  return movement.action === 'transfer' ? (movement.targetVenueId ?? null) : null;
}

/** The machine as the server will have it after `submission`. Applying it twice gives the same result. */
export function applySubmission(machine: Machine, submission: VisitSubmission): Machine {
  const reading = submission.readings.find(({ machineId }) => machineId === machine.id);
  const movements = submission.movements
    .filter(({ machineId, state = 'pending' }) => machineId === machine.id && state === 'pending')
    .map((movement) => ({
      id: movement.id,
      action: movement.action,
      destinationVenueId: getMovementDestination(movement, submission.venueId),
    }));
  const otherMovements = machine.pendingMovements.filter(
    (pending) => !movements.some(({ id }) => id === pending.id),
  );

  return {
    ...applyBreakdowns(machine, submission.breakdowns, submission.closedAt),
    ...(reading && { lastIn: reading.in, lastOut: reading.out, lastReadAt: submission.closedAt }),
    pendingMovements: [...otherMovements, ...movements],
  };
}

/** Applies those of `visitBreakdowns` that name the machine to its open breakdowns and its status. */
export function applyBreakdowns(machine: Machine, visitBreakdowns: Breakdown[], reportedAt: string): Machine {
  const breakdowns = visitBreakdowns.filter(({ machineId }) => machineId === machine.id);
  if (breakdowns.length === 0) return machine;

  const replacedIds = new Set(breakdowns.flatMap(({ id, fixedBreakdownId }) => [id, fixedBreakdownId]));
  const openBreakdowns = [
    ...machine.openBreakdowns.filter(({ id }) => !replacedIds.has(id)),
    ...breakdowns
      .filter(({ status }) => status === 'open')
      .map(({ id, description, outOfService = false }) => ({ id, description, outOfService, reportedAt })),
  ];

  if (machine.status === 'removed') return { ...machine, openBreakdowns };
  // As on the server, a status that the office set stays until an outage starts or a repair ends the last one.
  if (breakdowns.some(({ status, outOfService }) => status === 'open' && outOfService))
    return { ...machine, openBreakdowns, status: 'outOfService' };
  if (openBreakdowns.some(({ outOfService }) => outOfService)) return { ...machine, openBreakdowns };
  const wasRepaired = machine.openBreakdowns.some(
    ({ id, outOfService }) =>
      outOfService || breakdowns.some(({ fixedBreakdownId }) => fixedBreakdownId === id),
  );
  return { ...machine, openBreakdowns, status: wasRepaired ? 'active' : machine.status };
}

/** Null unless `machines` has exactly one. */
export function findOnlyMachineId([machine, ...others]: Machine[]): string | null {
  return machine && others.length === 0 ? machine.id : null;
}
