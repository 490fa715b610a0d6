import { deleteRecord, saveRecord } from './editing';
import { createMovementSources } from './movements';
import { startVisit } from './opening';
import { buildMachine, buildVenue } from '../../../dev/testing/builders';
import { createOfflinePhone, storeMasterRows } from '../../../dev/testing/phone';
import {
  closeTestVisit,
  createOpenVisit,
  getVisitDetail,
  markVisitRejected,
  saveTestReading,
} from '../../../dev/testing/visits';

const REMOVAL = { id: 'removal', machineId: 'M001', action: 'remove' };
const INSTALL = { id: 'install', machineId: 'W001', action: 'install' };

let runtime;
let visitId;

beforeEach(async () => {
  ({ runtime } = await createOfflinePhone({
    venues: [buildVenue(), buildVenue({ id: 'V002' })],
    machines: [buildMachine(), buildMachine({ id: 'W001', venueId: null })],
  }));
  visitId = createOpenVisit(runtime);
});

function getSource(action, editedRecordId) {
  return createMovementSources(runtime, { detail: getVisitDetail(runtime, visitId), editedRecordId })[action];
}

function listMovableIds(action, editedRecordId) {
  return getSource(action, editedRecordId)
    .searchMachines('', 50)
    .map(({ id }) => id);
}

describe.each([REMOVAL, INSTALL])('the machine of a saved $action', (movement) => {
  beforeEach(() => saveRecord(runtime, visitId, 'movements', movement));

  test('is not offered for another movement', () => {
    expect([...listMovableIds('install'), ...listMovableIds('transfer')]).not.toContain(movement.machineId);
  });

  test('is offered while that movement is edited', () => {
    expect(listMovableIds(movement.action, movement.id)).toEqual([movement.machineId]);
  });

  test('cannot be given a second movement', () => {
    expect(() => saveRecord(runtime, visitId, 'movements', { ...movement, id: 'second' })).toThrow(
      expect.objectContaining({ code: 'machine_already_moved' }),
    );
  });
});

test('a machine that another open visit installs is not offered', () => {
  saveRecord(runtime, startVisit(runtime, 'V002'), 'movements', INSTALL);

  expect(listMovableIds('install')).toEqual([]);
});

test('a machine that another open visit installs is not accepted from a draft', () => {
  saveRecord(runtime, startVisit(runtime, 'V002'), 'movements', INSTALL);

  expect(getSource('install').findMachine('W001')).toBeNull();
});

test('a machine that was read here before the office moved it to the warehouse is not offered', () => {
  storeMasterRows(runtime, { machines: [buildMachine({ id: 'M001', venueId: null })] });

  expect(listMovableIds('install')).toEqual(['W001']);
});

test('a rejected visit can install the machine of its deleted install again', () => {
  saveRecord(runtime, visitId, 'movements', INSTALL);
  saveTestReading(runtime, visitId, { machineId: 'W001' });
  closeTestVisit(runtime, visitId);
  markVisitRejected(runtime, visitId);

  deleteRecord(runtime, visitId, 'movements', INSTALL.id);

  expect(listMovableIds('install')).toEqual(['W001']);
});

test('a removed machine needs no reading on the next visit', () => {
  saveRecord(runtime, visitId, 'movements', REMOVAL);
  closeTestVisit(runtime, visitId);

  const { machines } = getVisitDetail(runtime, startVisit(runtime, 'V001'));

  expect(machines).toMatchObject([{ placement: 'takenAway', needsReading: false }]);
});
