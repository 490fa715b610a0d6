import type { Machine, MachineKind } from '../types';

interface Band {
  min: number;
  max: number;
}

interface KindLimits {
  /** For a machine with no medians. */
  defaultMaxDailyInCents: number;
  defaultPayoutPct: Band;
  /** How far the true payout can be from the median of a few readings, in percentage points. */
  payoutMarginPct: number;
  /** About one long session of one customer. */
  inNoiseCents: number;
  /** About one large prize. */
  outNoiseCents: number;
}

export const LIMITS_BY_KIND: Record<MachineKind, KindLimits> = {
  slot: {
    defaultMaxDailyInCents: 150_000,
    defaultPayoutPct: { min: 20, max: 100 },
    payoutMarginPct: 10,
    inNoiseCents: 5000,
    outNoiseCents: 5000,
  },
  vlt: {
    defaultMaxDailyInCents: 600_000,
    defaultPayoutPct: { min: 30, max: 110 },
    payoutMarginPct: 12,
    inNoiseCents: 25_000,
    outNoiseCents: 25_000,
  },
  changeMachine: {
    defaultMaxDailyInCents: 300_000,
    defaultPayoutPct: { min: 90, max: 110 },
    payoutMarginPct: 1,
    inNoiseCents: 5000,
    outNoiseCents: 100,
  },
};

/** An ordinary interval's daily amount is within this factor of the median. */
const ACTIVITY_FACTOR = 2;
/** An interval can hold one more busy day, or one more closing day, than its length suggests. */
const DAY_COUNT_MARGIN = 1;
const UNKNOWN_INTERVAL_DAYS: Band = { min: 0, max: 60 };

/** The ordinary gross in, in cents. `dayCount` is null when the previous reading's time is unknown. */
export function calculateInBand(machine: Machine, dayCount: number | null): Band {
  const { medianDailyInCents } = machine;
  const { defaultMaxDailyInCents, inNoiseCents } = LIMITS_BY_KIND[machine.kind];
  const days =
    dayCount === null
      ? UNKNOWN_INTERVAL_DAYS
      : { min: dayCount - DAY_COUNT_MARGIN, max: dayCount + DAY_COUNT_MARGIN };
  if (medianDailyInCents === null) return { min: 0, max: defaultMaxDailyInCents * days.max };

  const canBeIdle = machine.status !== 'active' || machine.openBreakdowns.length > 0;
  const min = canBeIdle ? 0 : (medianDailyInCents * days.min) / ACTIVITY_FACTOR;
  return widenBand({ min, max: medianDailyInCents * days.max * ACTIVITY_FACTOR }, inNoiseCents);
}

/** The ordinary gross out for `grossInCents`, in cents. */
export function calculateOutBand({ kind, medianPayoutPct }: Machine, grossInCents: number): Band {
  const { defaultPayoutPct, payoutMarginPct, outNoiseCents } = LIMITS_BY_KIND[kind];
  const { min, max } =
    medianPayoutPct === null
      ? defaultPayoutPct
      : { min: medianPayoutPct - payoutMarginPct, max: medianPayoutPct + payoutMarginPct };
  return widenBand({ min: (grossInCents * min) / 100, max: (grossInCents * max) / 100 }, outNoiseCents);
}

/**
 * The square root of a sum of random events has about the same spread at any size. A fixed margin on that
 * scale is therefore wide for a small sample and narrow for a large one.
 */
function widenBand({ min, max }: Band, noiseCents: number): Band {
  const margin = Math.sqrt(noiseCents);
  return { min: min > noiseCents ? (Math.sqrt(min) - margin) ** 2 : 0, max: (Math.sqrt(max) + margin) ** 2 };
}
