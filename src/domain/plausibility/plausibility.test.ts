import { checkReadingPlausibility } from './plausibility';
import { MACHINE_KINDS, measureWarningRates, SCENARIOS } from '../../../dev/plausibility/rates';
import { buildMachine } from '../../../dev/testing/builders';

const NO_HISTORY = { lastReadAt: null, medianDailyInCents: null, medianPayoutPct: null };

/** Last read seven days ago at in 100,000 and out 70,000. A usual week is 1,400 in and 980 out. */
function buildSlot(overrides) {
  return buildMachine({
    lastIn: 100_000,
    lastOut: 70_000,
    lastReadAt: '2027-01-05T10:00:00Z',
    medianDailyInCents: 20_000,
    medianPayoutPct: 70,
    ...overrides,
  });
}

function checkValues(values, overrides, otherMachines = []) {
  const readAt = new Date('2027-01-12T10:00:00Z');
  return checkReadingPlausibility(values, { machine: buildSlot(overrides), otherMachines, readAt });
}

test.each([
  ['a good week', { in: 102_700, out: 71_500 }, {}],
  ['a bad week with a loss', { in: 100_700, out: 70_750 }, {}],
  ['no play on a machine that is out of service', { in: 100_000, out: 70_000 }, { status: 'outOfService' }],
  ['no play since this morning', { in: 100_000, out: 70_000 }, { lastReadAt: '2027-01-12T08:00:00Z' }],
  ['a week with a wrong clock', { in: 101_400, out: 70_980 }, { lastReadAt: '2027-03-01T10:00:00Z' }],
  ['a true rollover', { in: 400, out: 70_980 }, { lastIn: 99_999_000 }],
  ['a baseline', { in: 9_000_000, out: 5 }, { lastIn: null, lastOut: null }],
  ['a large first collection', { in: 130_000, out: 80_000 }, NO_HISTORY],
  [
    'a reset',
    { in: 400, out: 280, meterReset: { finalIn: 101_000, finalOut: 70_700, initialIn: 0, initialOut: 0 } },
    {},
  ],
])('%s is plausible', (_, values, overrides) => {
  expect(checkValues(values, overrides)).toMatchObject({ isPlausible: true, warning: null });
});

test.each([
  ['an extra digit', { in: 1_014_000, out: 70_980 }, 'in', 'high'],
  ['transposed digits in In', { in: 110_400, out: 70_980 }, 'in', 'high'],
  ['the previous readings', { in: 100_000, out: 70_000 }, 'in', 'low'],
  ['transposed digits in Out', { in: 101_400, out: 79_080 }, 'out', 'high'],
  ['an Out that barely moved', { in: 101_400, out: 70_098 }, 'out', 'low'],
])('the warning for %s names the figure', (_, values, meterName, direction) => {
  expect(checkValues(values)).toMatchObject({ isPlausible: false, warning: { meterName, direction } });
});

test('swapped meters are recognised when both are above their previous readings', () => {
  expect(checkValues({ in: 700, out: 1500 }, { lastIn: 0, lastOut: 0 }).likelyCause).toEqual({
    type: 'swapped',
  });
});

test('a machine with no history is warned of figures that fit another machine’s medians', () => {
  const machine = buildSlot({ code: 'SL-002', lastIn: 120_000, lastOut: 84_000 });

  const { likelyCause } = checkValues({ in: 121_400, out: 84_980 }, NO_HISTORY, [{ machine, entry: null }]);

  expect(likelyCause).toEqual({ type: 'otherMachine', code: 'SL-002' });
});

test('figures saved for another machine are implausible even inside the bands', () => {
  const values = { in: 101_400, out: 70_980 };
  const machine = buildSlot({ code: 'SL-002', lastIn: 100_200 });

  expect(checkValues(values, {}, [{ machine, entry: values }])).toMatchObject({
    isPlausible: false,
    likelyCause: { type: 'otherMachine', code: 'SL-002' },
  });
});

describe.each(MACHINE_KINDS)('a simulated %s', (kind) => {
  describe.each(Object.entries(SCENARIOS))('read after %s', (_, scenario) => {
    let rates;
    beforeAll(() => {
      rates = measureWarningRates({ ...scenario, kind }, 1_234_567, 500);
    });

    test('gets a warning for at most 3% of correct readings', () => {
      expect(rates.falseAlarm).toBeLessThanOrEqual(3);
    });

    test.each([
      ['extraDigit', 99],
      ['wrongHighDigit', 95],
      ['transposedHighDigit', 94],
      ['otherMachine', 95],
      // A change machine's meters are nearly equal, so a swap can move them by only a few coins.
      ['swapped', kind === 'changeMachine' ? 70 : 99],
    ])('gets a warning for %s in at least %d%% of cases', (mistake, minimumPct) => {
      expect(rates[mistake]).toBeGreaterThanOrEqual(minimumPct);
    });
  });
});
