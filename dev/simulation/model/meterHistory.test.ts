import { listExpectedFlags } from './meterHistory';

/** A 4-digit in meter whose unit is 1.00. */
function buildEntry(visitId: string, prevIn: number, lastIn: number) {
  const meters = { in: lastIn, out: 0 };
  const reading = { ...meters, machineId: 'M1', prevIn, prevOut: 0, meterDigits: 4, meterMultiplier: 1 };
  return { ...meters, visitId, reading };
}

test('a reading that starts where the previous one ends has no flag', () => {
  expect(listExpectedFlags([buildEntry('A', 1000, 1500), buildEntry('B', 1500, 1900)])).toEqual([]);
});

test.each([
  { previousEnd: 1500, start: 1600, code: 'meter_gap', amountCents: 10000 },
  { previousEnd: 1500, start: 1400, code: 'meter_overlap', amountCents: 10000 },
  { previousEnd: 9990, start: 10, code: 'meter_gap', amountCents: 2000 },
])('a start of $start after $previousEnd is a $code', ({ previousEnd, start, code, amountCents }) => {
  const flags = listExpectedFlags([buildEntry('A', 1000, previousEnd), buildEntry('B', start, 1900)]);

  expect(flags).toEqual([{ id: 'B/M1', code, amountCents, relatedVisitId: 'A' }]);
});
