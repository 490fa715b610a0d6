import { z } from 'zod/v3';

import { noteSchema } from '../fieldSchemas';
import type { Breakdown, Machine, OpenBreakdown } from '../types';
import type { Visit } from './types';

/** A breakdown that an earlier visit left open. */
export interface EarlierBreakdown extends OpenBreakdown {
  machineId: string;
  machineCode: string;
}

const valuesSchema = z.object({
  machineId: z.string().nullable(),
  fixedBreakdownId: z.string().nullable(),
  description: noteSchema,
  status: z.enum(['open', 'fixed']),
  outOfService: z.boolean(),
});

export const BREAKDOWN_STATUSES = valuesSchema.shape.status.options;

export type BreakdownFormValues = z.input<typeof valuesSchema>;

/** Omits those that a record of the visit marks fixed, unless that record is `editedRecordId`. */
export function listEarlierBreakdowns(
  { snapshot, records }: Visit,
  editedRecordId?: string,
): EarlierBreakdown[] {
  const omittedIds = new Set(
    records.breakdowns.flatMap(({ id, fixedBreakdownId }) =>
      id === editedRecordId ? [id] : [id, fixedBreakdownId],
    ),
  );
  return snapshot.machines.flatMap((machine) =>
    machine.openBreakdowns
      .filter(({ id }) => !omittedIds.has(id))
      .map((breakdown) => ({ ...breakdown, machineId: machine.id, machineCode: machine.code })),
  );
}

/** A `fixedBreakdownId` counts only while its own machine is selected. */
export function findFixedBreakdown(
  earlierBreakdowns: EarlierBreakdown[],
  values: Pick<BreakdownFormValues, 'machineId' | 'fixedBreakdownId'>,
): EarlierBreakdown | undefined {
  return earlierBreakdowns.find(
    ({ id, machineId }) => id === values.fixedBreakdownId && machineId === values.machineId,
  );
}

export function createBreakdownFormSchema(machines: Machine[], earlierBreakdowns: EarlierBreakdown[]) {
  return valuesSchema.transform((values, context): Omit<Breakdown, 'id'> => {
    const machineId = machines.find(({ id }) => id === values.machineId)?.id;
    const fixedBreakdown = findFixedBreakdown(earlierBreakdowns, values);
    const description = values.description || fixedBreakdown?.description;
    if (machineId === undefined)
      context.addIssue({ code: 'custom', path: ['machineId'], message: 'machineRequired' });
    if (description === undefined)
      context.addIssue({ code: 'custom', path: ['description'], message: 'faultRequired' });
    if (machineId === undefined || description === undefined) return z.NEVER;

    const status = fixedBreakdown ? 'fixed' : values.status;
    return {
      machineId,
      description,
      status,
      outOfService: status === 'open' && values.outOfService,
      fixedBreakdownId: fixedBreakdown?.id ?? null,
    };
  });
}
