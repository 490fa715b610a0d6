import { saveRecord } from './visit/editing';
import { createWarehouseSource } from './warehouse';
import { buildMachine } from '../../dev/testing/builders';
import { createOfflinePhone } from '../../dev/testing/phone';
import { closeTestVisit, createOpenVisit, saveTestReading } from '../../dev/testing/visits';

let runtime;

beforeEach(async () => {
  ({ runtime } = await createOfflinePhone({
    machines: [
      buildMachine({ id: 'M001', code: 'SL-001', venueId: 'V001' }),
      buildMachine({ id: 'W1', code: 'Città-1', serial: 'A', kind: 'vlt', venueId: null }),
      buildMachine({ id: 'W2', code: 'SL-10', serial: 'GD77', venueId: null }),
      buildMachine({ id: 'W3', code: 'SL-9', serial: 'GD88', venueId: null }),
      buildMachine({ id: 'W4', code: 'SL-4', status: 'removed', venueId: null }),
    ],
  }));
});

function searchCodes(query, { limit = 50, excludedIds = [] } = {}) {
  return createWarehouseSource(runtime, { includedIds: [], excludedIds })
    .searchMachines(query, limit)
    .map(({ code }) => code);
}

function closeVisitWithMovement(action, machineId) {
  const visitId = createOpenVisit(runtime);
  saveRecord(runtime, visitId, 'movements', { id: 'movement', machineId, action });
  saveTestReading(runtime, visitId, { machineId });
  closeTestVisit(runtime, visitId);
}

test.each([
  ['', ['SL-9', 'SL-10', 'Città-1']],
  ['sl10', ['SL-10']],
  ['gd8 SL', ['SL-9']],
  ['CITTÀ', ['Città-1']],
  ['%', []],
])('a search for %j finds %j', (query, expectedCodes) => {
  expect(searchCodes(query)).toEqual(expectedCodes);
});

test('a page has the first machines by kind and code', () => {
  expect(searchCodes('', { limit: 1 })).toEqual(['SL-9']);
});

test('an unsent removal adds its machine', () => {
  closeVisitWithMovement('remove', 'M001');

  expect(searchCodes('sl')).toEqual(['SL-9', 'SL-10', 'SL-001']);
});

test('an unsent removal does not add an excluded machine', () => {
  closeVisitWithMovement('remove', 'M001');

  expect(searchCodes('sl', { excludedIds: ['M001'] })).toEqual(['SL-9', 'SL-10']);
});

test('an unsent install takes its machine, and the page is still full', () => {
  closeVisitWithMovement('install', 'W3');

  expect(searchCodes('', { limit: 2 })).toEqual(['SL-10', 'Città-1']);
});
