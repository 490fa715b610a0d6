import type { ReadingErrorCode } from '../errors';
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
import type { MeterValues } from './types';

export const RESET_FIELD_NAMES = {
  final: { in: 'finalIn', out: 'finalOut' },
  initial: { in: 'initialIn', out: 'initialOut' },
} as const;

const ALL_FIELD_NAMES = [...METER_NAMES, 'finalIn', 'finalOut', 'initialIn', 'initialOut'] as const;

export type MeterFieldName = (typeof ALL_FIELD_NAMES)[number];

/** The part of the Meter entry form that decides the deltas. */
interface MeterFieldValues extends Record<MeterFieldName, string> {
  rolloverMeters: MeterName[];
  hasReset: boolean;
}

export type MeterFieldErrorCode = ReadingErrorCode | 'required' | 'notInteger' | 'belowInitial';

/** `errorCode` is null when the error is in one of the meter's reset fields. */
export type MeterFieldResult = MeterResult | { ok: false; errorCode: MeterFieldErrorCode | null };

/** A meter below its previous reading. */
export interface RolloverCandidate {
  meterName: MeterName;
  previous: number;
  current: number;
  /** What a rollover would count, or null when no rollover can give this value. */
  grossCents: number | null;
}

/** A baseline counts nothing, so it has no reset. */
export function isResetActive(machine: Machine, values: MeterFieldValues): boolean {
  return values.hasReset && machine.lastIn !== null;
}

/** The fields that need a value, in screen order. */
export function listFieldNames(machine: Machine, values: MeterFieldValues): readonly MeterFieldName[] {
  return isResetActive(machine, values) ? ALL_FIELD_NAMES : METER_NAMES;
}

export function parseMeterValues(machine: Machine, values: MeterFieldValues): MeterValues {
  const meterReset = {
    finalIn: Number(values.finalIn),
    finalOut: Number(values.finalOut),
    initialIn: Number(values.initialIn),
    initialOut: Number(values.initialOut),
  };
  return {
    in: Number(values.in),
    out: Number(values.out),
    ...(isResetActive(machine, values) && { meterReset }),
  };
}

export function findFieldError(
  machine: Machine,
  values: MeterFieldValues,
  name: MeterFieldName,
): MeterFieldErrorCode | null {
  if (name === 'in' || name === 'out') {
    const result = evaluateMeterField(machine, values, name);
    return result.ok ? null : result.errorCode;
  }
  const minimums = { finalIn: machine.lastIn, finalOut: machine.lastOut, initialIn: 0, initialOut: 0 };
  const isBelowMinimum = Number(values[name]) < (minimums[name] ?? 0);
  return findTextError(machine, values[name]) ?? (isBelowMinimum ? 'reading_below_previous' : null);
}

export function evaluateMeterField(
  machine: Machine,
  values: MeterFieldValues,
  meterName: MeterName,
): MeterFieldResult {
  const errorCode = findTextError(machine, values[meterName]);
  if (errorCode) return { ok: false, errorCode };

  const meter = getFormMeter(machine, values, meterName);
  if (meter.reset) {
    const resetFieldNames = Object.values(RESET_FIELD_NAMES).map((names) => names[meterName]);
    if (resetFieldNames.some((name) => findFieldError(machine, values, name)))
      return { ok: false, errorCode: null };
    if (meter.current < meter.reset.initial) return { ok: false, errorCode: 'belowInitial' };
  }
  return calculateMeter(meter);
}

/** Empty unless a meter below its previous reading is the only error. */
export function listRolloverCandidates(machine: Machine, values: MeterFieldValues): RolloverCandidate[] {
  const candidates: RolloverCandidate[] = [];
  for (const meterName of METER_NAMES) {
    const result = evaluateMeterField(machine, values, meterName);
    if (result.ok) continue;
    const meter = getFormMeter(machine, values, meterName);
    if (result.errorCode !== 'reading_below_previous' || !isBelowPrevious(meter)) return [];

    const rolloverResult = calculateMeter({ ...meter, rollover: true });
    const grossCents = rolloverResult.ok ? rolloverResult.grossCents : null;
    candidates.push({ meterName, previous: meter.previous, current: meter.current, grossCents });
  }
  return candidates;
}

function findTextError({ meterDigits }: Machine, text: string): MeterFieldErrorCode | null {
  if (text === '') return 'required';
  if (!/^\d+$/.test(text)) return 'notInteger';
  return Number(text) < 10 ** meterDigits ? null : 'reading_out_of_range';
}

function getFormMeter(machine: Machine, values: MeterFieldValues, meterName: MeterName): Meter {
  const entry = {
    ...parseMeterValues(machine, values),
    id: '',
    machineId: machine.id,
    rolloverMeters: values.rolloverMeters,
  };
  return getMeter(buildReading(machine, entry), meterName);
}
