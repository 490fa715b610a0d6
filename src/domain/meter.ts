import { Big } from 'big.js';

import type { ReadingErrorCode } from './errors';
import { MAX_AMOUNT_CENTS } from './limits';
import type { Reading } from './types';

export const METER_NAMES = ['in', 'out'] as const;
export type MeterName = (typeof METER_NAMES)[number];

/** The in or the out half of a reading. */
export interface Meter {
  previous: number | null;
  current: number;
  rollover: boolean;
  reset: { final: number; initial: number } | null;
  meterDigits: number;
  meterMultiplier: number;
}

export type MeterResult =
  { ok: true; delta: number; grossCents: number } | { ok: false; errorCode: ReadingErrorCode };

export interface ReadingAmounts {
  inDelta: number;
  outDelta: number;
  grossInCents: number;
  grossOutCents: number;
  netCents: number;
}

type ReadingResult =
  { ok: true; amounts: ReadingAmounts } | { ok: false; meterName: MeterName; errorCode: ReadingErrorCode };

export function calculateReading(reading: Reading): ReadingResult {
  const inResult = calculateMeter(getMeter(reading, 'in'));
  if (!inResult.ok) return { ...inResult, meterName: 'in' };
  const outResult = calculateMeter(getMeter(reading, 'out'));
  if (!outResult.ok) return { ...outResult, meterName: 'out' };

  return {
    ok: true,
    amounts: {
      inDelta: inResult.delta,
      outDelta: outResult.delta,
      grossInCents: inResult.grossCents,
      grossOutCents: outResult.grossCents,
      netCents: inResult.grossCents - outResult.grossCents,
    },
  };
}

export function calculateMeter(meter: Meter): MeterResult {
  const errorCode = findMeterError(meter);
  if (errorCode) return { ok: false, errorCode };

  const delta = calculateDelta(meter);
  const grossCents = new Big(meter.meterMultiplier).times(100).times(delta);
  if (grossCents.gt(MAX_AMOUNT_CENTS)) return { ok: false, errorCode: 'amount_out_of_range' };
  return { ok: true, delta, grossCents: grossCents.toNumber() };
}

export function getMeter(reading: Reading, meterName: MeterName): Meter {
  const { meterReset, rollover, meterDigits, meterMultiplier } = reading;
  const suffix = meterName === 'in' ? 'In' : 'Out';
  return {
    previous: reading[`prev${suffix}`],
    current: reading[meterName],
    rollover,
    reset: meterReset
      ? { final: meterReset[`final${suffix}`], initial: meterReset[`initial${suffix}`] }
      : null,
    meterDigits,
    meterMultiplier,
  };
}

/** True when only a rollover can explain the meter's value. */
export function isBelowPrevious(meter: Meter): meter is Meter & { previous: number } {
  return meter.previous !== null && meter.reset === null && meter.current < meter.previous;
}

function findMeterError({ previous, current, rollover, reset, meterDigits }: Meter): ReadingErrorCode | null {
  const fitsMeter = (value: number) => Number.isInteger(value) && value >= 0 && value < 10 ** meterDigits;
  const typedValues = reset ? [current, reset.final, reset.initial] : [current];
  if (!typedValues.every(fitsMeter)) return 'reading_out_of_range';

  if (previous === null) return null;
  if (reset) return reset.final < previous || current < reset.initial ? 'reading_below_previous' : null;
  if (current >= previous) return null;
  if (!rollover) return 'reading_below_previous';
  return fitsMeter(previous) ? null : 'reading_out_of_range';
}

function calculateDelta({ previous, current, reset, meterDigits }: Meter): number {
  if (previous === null) return 0;
  if (reset) return reset.final - previous + (current - reset.initial);
  return current >= previous ? current - previous : 10 ** meterDigits - previous + current;
}
