import { createBackoff, getRemainingDelayMs } from './backoff';

const FAILURE_TIME = new Date('2027-01-12T09:00:00Z');

test.each([
  { failureCount: 1, jitter: 0, expectedDelayMs: 5000 },
  { failureCount: 1, jitter: 1, expectedDelayMs: 10_000 },
  { failureCount: 3, jitter: 1, expectedDelayMs: 40_000 },
  { failureCount: 5000, jitter: 0, expectedDelayMs: 150_000 },
  { failureCount: 5000, jitter: 1, expectedDelayMs: 300_000 },
])(
  'failure $failureCount with jitter $jitter waits $expectedDelayMs ms',
  ({ failureCount, jitter, expectedDelayMs }) => {
    expect(createBackoff(failureCount, jitter, FAILURE_TIME).delayMs).toBe(expectedDelayMs);
  },
);

test.each([
  ['2027-01-12T09:00:04Z', 6000],
  ['2028-01-12T09:00:00Z', 0],
  ['2026-01-12T09:00:00Z', 0],
])('at %s, a 10 s backoff has %d ms left', (now, expectedMs) => {
  expect(getRemainingDelayMs(createBackoff(1, 1, FAILURE_TIME), new Date(now))).toBe(expectedMs);
});
