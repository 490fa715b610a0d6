import { millisecondsInDay } from 'date-fns/constants';

import { calculateReading, METER_NAMES, type MeterName, type ReadingAmounts } from '../meter';
import type { Machine } from '../types';
import { calculateInBand, calculateOutBand } from './bands';
import { buildReading } from '../visit/machines';
import type { MeterValues } from '../visit/types';

interface PlausibilityContext {
  machine: Machine;
  /** The visit's other machines, each with its saved values. */
  otherMachines: { machine: Machine; entry: MeterValues | null }[];
  readAt: Date;
}

export interface OutOfBandWarning {
  meterName: MeterName;
  direction: 'high' | 'low';
  amounts: ReadingAmounts;
}

type LikelyCause = { type: 'swapped' } | { type: 'otherMachine'; code: string };

export interface Plausibility {
  isPlausible: boolean;
  /** The days since the previous reading, with a fraction, or null when that is unknown. */
  dayCount: number | null;
  /** A wrong In also distorts the payout, so Out is reported only when In is inside its band. */
  warning: OutOfBandWarning | null;
  likelyCause: LikelyCause | null;
}

/** Compares `values` with the machine's bands. A meter below its previous reading counts as a rollover. */
export function checkReadingPlausibility(values: MeterValues, context: PlausibilityContext): Plausibility {
  const { machine, readAt } = context;
  const { isInBands, warning } = compareWithBands(machine, values, readAt);
  const likelyCause = findLikelyCause(values, context, isInBands);
  return {
    isPlausible: isInBands && !likelyCause,
    dayCount: calculateDayCount(machine, readAt),
    warning,
    likelyCause,
  };
}

export function hasMedians(machine: Machine): boolean {
  return machine.medianDailyInCents !== null;
}

/** Whole days, and at least one. */
export function roundDayCount(dayCount: number): number {
  return Math.max(1, Math.round(dayCount));
}

/** Values that cannot be a reading of the machine at all are outside the bands, with no warning. */
function compareWithBands(
  machine: Machine,
  values: MeterValues,
  readAt: Date,
): { isInBands: boolean; warning: OutOfBandWarning | null } {
  const entry = { ...values, id: '', machineId: machine.id, rolloverMeters: [...METER_NAMES] };
  const result = calculateReading(buildReading(machine, entry));
  if (!result.ok || machine.lastIn === null) return { isInBands: result.ok, warning: null };

  const { amounts } = result;
  const comparisons = {
    in: { cents: amounts.grossInCents, band: calculateInBand(machine, calculateDayCount(machine, readAt)) },
    out: { cents: amounts.grossOutCents, band: calculateOutBand(machine, amounts.grossInCents) },
  };
  for (const meterName of METER_NAMES) {
    const { cents, band } = comparisons[meterName];
    if (cents < band.min || cents > band.max) {
      return {
        isInBands: false,
        warning: { meterName, direction: cents > band.max ? 'high' : 'low', amounts },
      };
    }
  }
  return { isInBands: true, warning: null };
}

function findLikelyCause(
  values: MeterValues,
  { machine, otherMachines, readAt }: PlausibilityContext,
  isInBands: boolean,
): LikelyCause | null {
  if (!isInBands && fitsMachine(machine, { ...values, in: values.out, out: values.in }, readAt)) {
    return { type: 'swapped' };
  }
  if (values.meterReset) return null;

  const match = otherMachines.find(({ machine: other, entry }) => {
    // Meters that differed at the previous reading do not become identical.
    if (entry) return entry.in === values.in && entry.out === values.out && other.lastIn !== machine.lastIn;
    // A fit with the default bands is weaker evidence than a fit with another machine's medians.
    const isCandidate = !isInBands || (!hasMedians(machine) && hasMedians(other));
    return isCandidate && fitsMachine(other, values, readAt);
  });
  return match ? { type: 'otherMachine', code: match.machine.code } : null;
}

function fitsMachine(machine: Machine, values: MeterValues, readAt: Date): boolean {
  return machine.lastIn !== null && compareWithBands(machine, values, readAt).isInBands;
}

/** A previous reading in the future means that a clock is wrong. */
function calculateDayCount({ lastReadAt }: Machine, readAt: Date): number | null {
  if (lastReadAt === null) return null;
  const dayCount = (readAt.getTime() - Date.parse(lastReadAt)) / millisecondsInDay;
  return dayCount < 0 ? null : dayCount;
}
