import { applyBreakdowns } from './machine';
import { buildMachine } from '../../dev/testing/builders';

const REPORTED_AT = '2027-01-12T09:42:00Z';
const FAULT = { id: 'fault', machineId: 'M001', description: 'Cracked glass', status: 'open' };
const FIX = { ...FAULT, status: 'fixed', fixedBreakdownId: 'outage-1' };

// The server's Machine.UpdateOpenBreakdowns gives the same statuses.
test.each([
  [
    'a new outage takes the machine out of service',
    'active',
    [],
    { ...FAULT, outOfService: true },
    'outOfService',
  ],
  ['fixing the only outage returns the machine to service', 'outOfService', ['outage-1'], FIX, 'active'],
  [
    'fixing one of two outages keeps the status',
    'outOfService',
    ['outage-1', 'outage-2'],
    FIX,
    'outOfService',
  ],
  [
    'a fault without an outage keeps a machine that the office reactivated',
    'active',
    ['outage-1'],
    FAULT,
    'active',
  ],
])('%s', (_, status, outageIds, breakdown, expectedStatus) => {
  const openBreakdowns = outageIds.map((id) => ({
    id,
    description: 'Hopper jammed',
    outOfService: true,
    reportedAt: REPORTED_AT,
  }));

  const machine = applyBreakdowns(buildMachine({ status, openBreakdowns }), [breakdown], REPORTED_AT);

  expect(machine.status).toBe(expectedStatus);
});
