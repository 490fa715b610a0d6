// A model of ordinary play: customers' sessions, a prize table, weekdays, and good and bad weeks.
// Its parameters are assumptions, not measurements. Amounts are euros, which are also meter units.
import { millisecondsInDay } from 'date-fns/constants';

import type { Sampler } from './sampler';
import { sumBy } from '../../src/domain/money';
import type { Machine, MachineKind } from '../../src/domain/types';
import { calculateMedian } from '../benchmark/result';
import { buildMachine } from '../testing/builders';

export const READ_AT = new Date('2027-01-12T10:00:00Z');

/** From Monday, when some venues close. */
const WEEKDAY_WEIGHTS = [0.7, 0.8, 0.85, 0.9, 1.2, 1.4, 1.15];
const MONDAY_CLOSING_PROBABILITY = 0.3;
/** Before chance, one week in twenty is below 0.61 or above 1.63 times the usual one. */
const WEEK_SIGMA = 0.25;
const MACHINE_SIGMA = 0.7;

interface KindModel {
  dailyIn: number;
  sessionIn: number;
  payout: [min: number, max: number];
  /** Each prize's share of everything paid. */
  prizes: [prize: number, share: number][];
}

const MODELS: Record<MachineKind, KindModel> = {
  slot: {
    dailyIn: 200,
    sessionIn: 25,
    payout: [0.65, 0.75],
    prizes: [
      [2, 0.3],
      [10, 0.3],
      [40, 0.25],
      [100, 0.15],
    ],
  },
  vlt: {
    dailyIn: 900,
    sessionIn: 120,
    payout: [0.84, 0.92],
    prizes: [
      [4, 0.45],
      [25, 0.3],
      [150, 0.17],
      [600, 0.07],
      [5000, 0.01],
    ],
  },
  changeMachine: { dailyIn: 300, sessionIn: 15, payout: [1, 1], prizes: [] },
};

interface Deltas {
  in: number;
  out: number;
}

export interface SimulatedReading {
  machine: Machine;
  /** The correct meter values. */
  values: Deltas;
  /** The machine's average deltas for the interval. */
  usualDeltas: Deltas;
}

export interface Scenario {
  kind: MachineKind;
  dayCount: number;
  /** Scales the kind's daily amount. */
  activityFactor: number;
  hasHistory: boolean;
}

/** The medians come from 3 to 12 earlier weeks, so they carry a sampling error as the server's do. */
export function simulateReading(sampler: Sampler, scenario: Scenario): SimulatedReading {
  const { kind, dayCount, activityFactor, hasHistory } = scenario;
  const dailyIn = sampler.drawLogNormal(MODELS[kind].dailyIn * activityFactor, MACHINE_SIGMA);
  const payout = sampler.drawUniform(...MODELS[kind].payout);
  const simulateInterval = createIntervalSimulator(sampler, { ...MODELS[kind], dailyIn }, payout);

  const weeks = Array.from({ length: hasHistory ? sampler.drawInteger(3, 12) : 0 }, () =>
    simulateInterval(7),
  );
  const lastIn = Math.round(dailyIn * sampler.drawUniform(90, 1500));
  const lastOut = Math.round(lastIn * payout * sampler.drawUniform(0.995, 1));
  const deltas = simulateInterval(dayCount);
  const lastReadAt = new Date(READ_AT.getTime() - dayCount * millisecondsInDay).toISOString();
  return {
    machine: buildMachine({ kind, lastIn, lastOut, lastReadAt, ...calculateMedians(weeks) }),
    values: { in: lastIn + deltas.in, out: lastOut + deltas.out },
    usualDeltas: { in: dailyIn * dayCount, out: dailyIn * dayCount * payout },
  };
}

function createIntervalSimulator(
  sampler: Sampler,
  { dailyIn, sessionIn, prizes }: KindModel,
  payout: number,
) {
  const isClosedOnMonday = sampler.drawUniform() < MONDAY_CLOSING_PROBABILITY;
  const weights = WEEKDAY_WEIGHTS.map((weight, index) => (index === 0 && isClosedOnMonday ? 0 : weight));

  return function simulateInterval(dayCount: number): Deltas {
    const firstDay = sampler.drawInteger(0, 6);
    const dayIndexes = Array.from({ length: dayCount }, (_, index) => (firstDay + index) % 7);
    // One factor covers the whole interval, so a long one varies as a season does.
    const meanIn = sampler.drawLogNormal(dailyIn, WEEK_SIGMA) * sumBy(dayIndexes, (index) => weights[index]!);
    const sessionCount = sampler.drawPoisson(meanIn / sessionIn);
    const inDelta = Math.round(
      sessionCount * sampler.drawLogNormal(sessionIn, 1 / Math.sqrt(sessionCount + 1)),
    );
    const outDelta =
      prizes.length === 0
        ? inDelta - sampler.drawPoisson(inDelta / 1000) // A hopper sometimes pays a coin short.
        : sumBy(prizes, ([prize, share]) => prize * sampler.drawPoisson((inDelta * payout * share) / prize));
    return { in: inDelta, out: outDelta };
  };
}

function calculateMedians(weeks: Deltas[]): Partial<Machine> {
  const samples = weeks.filter((week) => week.in > 0);
  if (samples.length < 3) return {};
  return {
    medianDailyInCents: Math.round(calculateMedian(samples.map((week) => (100 * week.in) / 7))),
    medianPayoutPct: calculateMedian(samples.map((week) => (100 * week.out) / week.in)),
  };
}
