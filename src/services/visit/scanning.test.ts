import { resolveScannedText } from './scanning';
import { buildMachine, buildVenue } from '../../../dev/testing/builders';
import { createOfflinePhone } from '../../../dev/testing/phone';

const VISIT_MACHINES = [
  buildMachine({ id: 'M001', code: 'SL-001', serial: 'GD01' }),
  buildMachine({ id: 'M002', code: 'SL-002', serial: '' }),
  buildMachine({ id: 'M003', code: 'SL-002', serial: 'GD03' }),
];
const OTHER_MACHINES = [
  buildMachine({ id: 'M004', code: 'SL-001', serial: 'GD04', venueId: 'V002' }),
  buildMachine({ id: 'M005', code: 'SL-005', serial: '00505', venueId: null }),
  buildMachine({ id: 'M006', code: 'SL-006', serial: 'GD06', status: 'removed' }),
];

test.each([
  ['tallyroute:machine:M003', { type: 'found', machineId: 'M003' }],
  ['sl-001', { type: 'found', machineId: 'M001' }],
  [' GD03\n', { type: 'found', machineId: 'M003' }],
  ['SL-002', { type: 'ambiguous', code: 'SL-002' }],
  ['tallyroute:machine:M004', { type: 'otherVenue', code: 'SL-001', venueName: 'Bar Luna' }],
  ['gd04', { type: 'otherVenue', code: 'SL-001', venueName: 'Bar Luna' }],
  ['00505', { type: 'warehouse', code: 'SL-005' }],
  ['SL-006', { type: 'removed', code: 'SL-006' }],
  ['tallyroute:machine:SL-001', { type: 'unknown' }],
  ['SL-00', { type: 'unknown' }],
  ['', { type: 'unknown' }],
])('%j resolves to %j', async (text, expectedResult) => {
  const { runtime } = await createOfflinePhone({
    venues: [buildVenue(), buildVenue({ id: 'V002', name: 'Bar Luna' })],
    machines: [...VISIT_MACHINES, ...OTHER_MACHINES],
  });

  expect(resolveScannedText(runtime, VISIT_MACHINES, text)).toEqual(expectedResult);
});
