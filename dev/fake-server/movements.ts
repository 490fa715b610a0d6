import { putMachine } from './masterData';
import { ProblemError } from './problem';
import { createTimestamp, getRow, type ServerState, type StoredVisit } from './state';
import { getMovementDestination } from '../../src/domain/machine';
import type { Schemas } from '../../src/domain/types';

export function decideMovement(
  state: ServerState,
  id: string,
  decision: 'applied' | 'cancelled',
): Schemas['MovementStatus'] {
  const movement = getRow(state.movements, id);
  if (movement.state === 'pending') {
    state.movements.set(id, { ...movement, state: decision, updatedAt: createTimestamp(state) });
    const machine = getRow(state.machines, movement.machineId);
    const venueId = decision === 'applied' ? movement.destinationVenueId : machine.venueId;
    putMachine(state, machine.id, { ...machine, venueId });
  } else if (movement.state !== decision) {
    throw new ProblemError('state_conflict', `movement ${id} is already ${movement.state}`);
  }
  return { id, state: decision };
}

/** Stores the visit's undecided movements, and cancels the pending ones that it no longer reports. */
export function replaceMovements(state: ServerState, visit: StoredVisit): void {
  const { submission, updatedAt } = visit;
  const reported = visit.state === 'voided' ? [] : submission.movements;
  for (const stored of state.movements.values()) {
    const isOmitted = stored.visitId === submission.id && !reported.some(({ id }) => id === stored.id);
    if (isOmitted && stored.state === 'pending') {
      state.movements.set(stored.id, { ...stored, state: 'cancelled', updatedAt });
    }
  }
  for (const movement of reported) {
    state.movements.set(movement.id, {
      id: movement.id,
      state: state.movements.get(movement.id)?.state ?? 'pending',
      visitId: submission.id,
      userId: submission.userId,
      machineId: movement.machineId,
      destinationVenueId: getMovementDestination(movement, submission.venueId),
      updatedAt,
    });
  }
}
