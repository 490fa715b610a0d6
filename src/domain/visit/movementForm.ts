import { z } from 'zod/v3';

import type { MachineSource } from '../machineSource';
import type { Movement } from '../types';

export const MOVEMENT_ACTIONS = ['install', 'remove', 'transfer'] as const;

/** The machines that each action can move. */
export type MovementSources = Record<Movement['action'], MachineSource>;

const valuesSchema = z.object({
  action: z.enum(MOVEMENT_ACTIONS),
  machineId: z.string().nullable(),
  targetVenueId: z.string().nullable(),
});

/** A `machineId` that the selected action cannot move counts as no selection. */
export function createMovementFormSchema(sources: MovementSources) {
  return valuesSchema.transform(({ action, machineId, targetVenueId }, context): Omit<Movement, 'id'> => {
    const machine = sources[action].findMachine(machineId);
    const isTargetMissing = action === 'transfer' && targetVenueId === null;
    if (!machine) context.addIssue({ code: 'custom', path: ['machineId'], message: 'machineRequired' });
    if (isTargetMissing)
      context.addIssue({ code: 'custom', path: ['targetVenueId'], message: 'venueRequired' });
    if (!machine || isTargetMissing) return z.NEVER;

    return { machineId: machine.id, action, targetVenueId: action === 'transfer' ? targetVenueId : null };
  });
}
