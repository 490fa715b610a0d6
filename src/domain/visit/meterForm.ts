import { z } from 'zod/v3';

import { cashCountSchema, cashCountValuesSchema } from '../cashCount';
import { noteSchema } from '../fieldSchemas';
import { METER_NAMES } from '../meter';
import type { Machine } from '../types';
import { findFieldError, listFieldNames, parseMeterValues } from './meterFields';
import type { MeterEntry } from './types';

const valuesSchema = z.object({
  in: z.string(),
  out: z.string(),
  rolloverMeters: z.array(z.enum(METER_NAMES)),
  hasReset: z.boolean(),
  finalIn: z.string(),
  finalOut: z.string(),
  initialIn: z.string(),
  initialOut: z.string(),
  hasCashCount: z.boolean(),
  cashCount: cashCountValuesSchema,
  photoId: z.string().nullable(),
  note: noteSchema,
});

export type MeterFormValues = z.input<typeof valuesSchema>;

export function getMeterFormValues(
  entry: MeterEntry | null,
  formatAmountInput: (cents: number) => string,
): MeterFormValues {
  const { meterReset, countedCashCents = null, cashQuantities }: Partial<MeterEntry> = entry ?? {};
  return {
    in: String(entry?.in ?? ''),
    out: String(entry?.out ?? ''),
    rolloverMeters: entry?.rolloverMeters ?? [],
    hasReset: Boolean(meterReset),
    finalIn: String(meterReset?.finalIn ?? ''),
    finalOut: String(meterReset?.finalOut ?? ''),
    initialIn: String(meterReset?.initialIn ?? 0),
    initialOut: String(meterReset?.initialOut ?? 0),
    hasCashCount: countedCashCents !== null,
    cashCount: {
      mode: cashQuantities ? 'denominations' : 'total',
      total: countedCashCents === null ? '' : formatAmountInput(countedCashCents),
      quantities: cashQuantities ?? {},
    },
    photoId: entry?.photoId ?? null,
    note: entry?.note ?? '',
  };
}

/** The message of a meter field's issue is a MeterFieldErrorCode. */
export function createMeterFormSchema(machine: Machine) {
  return valuesSchema
    .superRefine((values, context) => {
      const addIssue = (name: keyof MeterFormValues, message?: string | null) => {
        if (message) context.addIssue({ code: 'custom', path: [name], message });
      };
      for (const name of listFieldNames(machine, values))
        addIssue(name, findFieldError(machine, values, name));
      addIssue('cashCount', cashCountSchema.safeParse(values.cashCount).error?.issues[0]?.message);
    })
    .transform((values) => buildMeterEntry(machine, values));
}

function buildMeterEntry(machine: Machine, values: MeterFormValues): Omit<MeterEntry, 'id'> {
  const { rolloverMeters, cashCount, photoId, note } = values;
  return {
    ...parseMeterValues(machine, values),
    machineId: machine.id,
    rolloverMeters,
    countedCashCents: cashCountSchema.parse(cashCount),
    ...(cashCount.mode === 'denominations' && { cashQuantities: cashCount.quantities }),
    photoId,
    note,
  };
}
