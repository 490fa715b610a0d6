import { z } from 'zod';

import type { ReadingErrorCode } from '../errors';
import { noteSchema } from '../fieldSchemas';
import {
  calculateMeter,
  getMeter,
  isBelowPrevious,
  type Meter,
  METER_NAMES,
  type MeterName,
  type MeterResult,
} from '../meter';
import type { Machine } from '../types';
import { buildReading } from './machines';
import type { MeterEntry } from './types';

const valuesSchema = z.object({
  in: z.string(),
  out: z.string(),
  rolloverMeters: z.array(z.enum(METER_NAMES)),
  photoId: z.string().nullable(),
  note: noteSchema,
});

export type MeterFormValues = z.input<typeof valuesSchema>;
export type MeterFieldErrorCode = ReadingErrorCode | 'required' | 'notInteger';
export type MeterFieldResult = MeterResult | { ok: false; errorCode: MeterFieldErrorCode };

/** A meter below its previous reading, with what a rollover would count. */
export interface RolloverCandidate {
  meterName: MeterName;
  previous: number;
  current: number;
  grossCents: number;
}

export function getMeterFormValues(entry: MeterEntry | null): MeterFormValues {
  return {
    in: entry ? String(entry.in) : '',
    out: entry ? String(entry.out) : '',
    rolloverMeters: entry?.rolloverMeters ?? [],
    photoId: entry?.photoId ?? null,
    note: entry?.note ?? '',
  };
}

/** The messages of the `in` and `out` issues are MeterFieldErrorCode values. */
export function createMeterFormSchema(machine: Machine) {
  return valuesSchema
    .superRefine((values, context) => {
      for (const meterName of METER_NAMES) {
        const result = evaluateMeterField(machine, values, meterName);
        if (!result.ok) context.addIssue({ code: 'custom', path: [meterName], message: result.errorCode });
      }
    })
    .transform((values) => buildMeterEntry(machine, values));
}

export function evaluateMeterField(
  machine: Machine,
  values: MeterFormValues,
  meterName: MeterName,
): MeterFieldResult {
  const text = values[meterName];
  if (text === '') return { ok: false, errorCode: 'required' };
  if (!/^\d+$/.test(text)) return { ok: false, errorCode: 'notInteger' };
  return calculateMeter(getFormMeter(machine, values, meterName));
}

/** Empty unless confirming a rollover is all that the values need. */
export function listRolloverCandidates(machine: Machine, values: MeterFormValues): RolloverCandidate[] {
  const confirmedValues = { ...values, rolloverMeters: [...METER_NAMES] };
  const candidates: RolloverCandidate[] = [];
  for (const meterName of METER_NAMES) {
    const result = evaluateMeterField(machine, confirmedValues, meterName);
    if (!result.ok) return [];
    const meter = getFormMeter(machine, values, meterName);
    if (isBelowPrevious(meter) && !meter.rollover) {
      candidates.push({
        meterName,
        previous: meter.previous,
        current: meter.current,
        grossCents: result.grossCents,
      });
    }
  }
  return candidates;
}

function buildMeterEntry(machine: Machine, values: MeterFormValues): Omit<MeterEntry, 'id'> {
  return { ...values, machineId: machine.id, in: Number(values.in), out: Number(values.out) };
}

function getFormMeter(machine: Machine, values: MeterFormValues, meterName: MeterName): Meter {
  return getMeter(buildReading(machine, { ...buildMeterEntry(machine, values), id: '' }), meterName);
}
