import { READ_AT, type Scenario, type SimulatedReading, simulateReading } from './machineModel';
import { createSampler, type Sampler } from './sampler';
import { checkReadingPlausibility } from '../../src/domain/plausibility/plausibility';
import type { MeterValues } from '../../src/domain/visit/types';

const WEEK = { dayCount: 7, activityFactor: 1, hasHistory: true };

export const SCENARIOS = {
  '1 day': { ...WEEK, dayCount: 1 },
  '7 days': WEEK,
  '30 days': { ...WEEK, dayCount: 30 },
  '7 days, a tenth of the play': { ...WEEK, activityFactor: 0.1 },
  '7 days, no history': { ...WEEK, hasHistory: false },
};

export const MACHINE_KINDS = ['slot', 'vlt', 'changeMachine'] as const;

interface Trial {
  sampler: Sampler;
  reading: SimulatedReading;
  /** An unread machine of the same kind at the same venue. */
  otherReading: SimulatedReading;
}

/** `highDigitCount` is the number of digits whose place value is at least the meter's usual delta. */
type DigitEdit = (sampler: Sampler, digits: number[], highDigitCount: number) => void;

/** What the collector types, by mistake. */
const INPUT_BUILDERS = {
  extraDigit: createDigitMistake((sampler, digits) => {
    digits.splice(sampler.drawInteger(0, digits.length), 0, sampler.drawInteger(0, 9));
  }),
  wrongHighDigit: createDigitMistake((sampler, digits, highDigitCount) => {
    digits[sampler.drawInteger(0, highDigitCount - 1)] = sampler.drawInteger(0, 9);
  }),
  transposedHighDigit: createDigitMistake((sampler, digits, highDigitCount) => {
    const index = sampler.drawInteger(0, highDigitCount - 1);
    digits.splice(index, 2, ...digits.slice(index, index + 2).reverse());
  }),
  swapped: ({ reading: { values } }: Trial) => ({ in: values.out, out: values.in }),
  otherMachine: ({ otherReading }: Trial) => otherReading.values,
  wrongNextDigit: createDigitMistake((sampler, digits, highDigitCount) => {
    digits[Math.min(highDigitCount, digits.length - 1)] = sampler.drawInteger(0, 9);
  }),
};

/** The percentage of correct readings that get a warning, and of each kind of mistake. */
export function measureWarningRates(scenario: Scenario, seed: number, trialCount: number) {
  const sampler = createSampler(seed);
  const trials = Array.from({ length: trialCount }, () => ({
    sampler,
    reading: simulateReading(sampler, scenario),
    otherReading: simulateReading(sampler, scenario),
  }));
  const catchRates = Object.entries(INPUT_BUILDERS).map(([mistake, buildInput]) => {
    const wrongInputs = trials
      .map((trial) => ({ ...trial, input: buildInput(trial) }))
      .filter(({ input, reading: { values } }) => input.in !== values.in || input.out !== values.out);
    return [mistake, calculateWarningPct(wrongInputs)] as const;
  });
  return {
    falseAlarm: calculateWarningPct(trials.map((trial) => ({ ...trial, input: trial.reading.values }))),
    ...Object.fromEntries(catchRates),
  };
}

function createDigitMistake(editDigits: DigitEdit) {
  return ({ sampler, reading: { values, usualDeltas } }: Trial): MeterValues => {
    const meterName = sampler.drawUniform() < 0.5 ? 'in' : 'out';
    const digits = [...String(values[meterName])].map(Number);
    editDigits(sampler, digits, Math.max(1, digits.length - Math.ceil(Math.log10(usualDeltas[meterName]))));
    return { ...values, [meterName]: Number(digits.join('')) };
  };
}

function calculateWarningPct(trials: (Trial & { input: MeterValues })[]): number {
  const warnedTrials = trials.filter(({ input, reading: { machine }, otherReading }) => {
    const otherMachines = [{ machine: otherReading.machine, entry: null }];
    return !checkReadingPlausibility(input, { machine, otherMachines, readAt: READ_AT }).isPlausible;
  });
  return (100 * warnedTrials.length) / trials.length;
}
