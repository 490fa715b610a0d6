import { addHours } from 'date-fns/addHours';

import { listCurrentMachines } from './currentMasterData';
import { requestSync } from './sync/scheduler';
import { listVenues } from './venues';
import { deleteRecord, saveRecord } from './visit/editing';
import { startVisit } from './visit/opening';
import { createWarehouseSource } from './warehouse';
import { buildMachine } from '../../dev/testing/builders';
import { createConnectedPhone } from '../../dev/testing/connectedPhone';
import { storeMasterRows } from '../../dev/testing/phone';
import {
  closeTestVisit,
  createClosedVisit,
  getStoredVisit,
  getVisitDetail,
  saveTestReading,
} from '../../dev/testing/visits';

const OUTAGE = { id: crypto.randomUUID(), description: 'No power', status: 'open', outOfService: true };
const REPAIR = { description: 'New fuse', status: 'fixed', fixedBreakdownId: OUTAGE.id };

let runtime;
let server;
let office;

beforeEach(async () => {
  ({ runtime, server, office } = await createConnectedPhone({
    machines: [
      buildMachine({ id: 'M001', lastIn: 1000, lastOut: 400 }),
      buildMachine({ id: 'W001', code: 'SL-002', venueId: null }),
    ],
  }));
});

/** A service stop with `records` and a reading of in 2500 and out 900, all for `machineId`. */
async function createSyncedStop(records = {}, machineId = 'M001') {
  const visitId = startVisit(runtime, 'V001', 'service');
  for (const [type, record] of Object.entries(records)) {
    saveRecord(runtime, visitId, type, { id: crypto.randomUUID(), machineId, ...record });
  }
  saveTestReading(runtime, visitId, { machineId, in: 2500, out: 900 });
  closeTestVisit(runtime, visitId);
  await requestSync(runtime, 'manual');
  return visitId;
}

async function createRejectedStop(records, machineId) {
  const visitId = await createSyncedStop(records, machineId);
  await office.rejectVisit(visitId, { revision: 1, reason: 'Wrong machine' });
  await requestSync(runtime, 'manual');
  return visitId;
}

function closeWithoutRecord(visitId, type) {
  deleteRecord(runtime, visitId, type, getStoredVisit(runtime, visitId).records[type][0].id);
  closeTestVisit(runtime, visitId);
}

function getNextVisitMachine() {
  return getVisitDetail(runtime, startVisit(runtime, 'V001')).machines[0];
}

describe('a deleted reading', () => {
  test('leaves the next visit the reading before it', async () => {
    closeWithoutRecord(await createRejectedStop(), 'meterEntries');

    expect(getNextVisitMachine().machine).toMatchObject({ lastIn: 1000, lastOut: 400 });
  });

  test('is withdrawn although the server refused a revision in between', async () => {
    const visitId = await createRejectedStop();
    closeWithoutRecord(visitId, 'meterEntries');
    server.addFault({ type: 'status', status: 422, code: 'totals_mismatch', path: '/visits' });
    await requestSync(runtime, 'manual');

    closeTestVisit(runtime, visitId);

    expect(getNextVisitMachine().machine.lastIn).toBe(1000);
  });

  test("leaves the office's later meter correction", async () => {
    const visitId = await createRejectedStop();
    const correctedAt = addHours(new Date(), 1).toISOString();
    storeMasterRows(runtime, {
      machines: [buildMachine({ lastIn: 7000, lastReadAt: correctedAt, updatedAt: correctedAt })],
    });

    closeWithoutRecord(visitId, 'meterEntries');

    expect(getNextVisitMachine().machine.lastIn).toBe(7000);
  });

  test.each([1500, 2500])(
    'leaves the reading of %i in an earlier visit that the server lacks',
    async (lastIn) => {
      createClosedVisit(runtime, { in: lastIn });
      server.addFault({ type: 'status', status: 422, code: 'totals_mismatch', path: '/visits', count: 1 });
      await requestSync(runtime, 'manual');

      closeWithoutRecord(await createRejectedStop(), 'meterEntries');

      expect(getNextVisitMachine().machine.lastIn).toBe(lastIn);
    },
  );

  test("leaves another phone's earlier reading, once master data has dropped the deleted one", async () => {
    closeWithoutRecord(await createRejectedStop(), 'meterEntries');
    const lastReadAt = addHours(new Date(), -1).toISOString();
    const updatedAt = addHours(new Date(), 1).toISOString();

    storeMasterRows(runtime, { machines: [buildMachine({ lastIn: 1800, lastReadAt, updatedAt })] });

    expect(getNextVisitMachine().machine.lastIn).toBe(1800);
  });
});

test('a deleted outage makes the next visit read the machine', async () => {
  closeWithoutRecord(await createRejectedStop({ breakdowns: OUTAGE }), 'breakdowns');

  expect(getNextVisitMachine()).toMatchObject({ needsReading: true, machine: { openBreakdowns: [] } });
});

test('a deleted outage takes its venue out of the breakdowns filter', async () => {
  closeWithoutRecord(await createRejectedStop({ breakdowns: OUTAGE }), 'breakdowns');

  expect(listVenues(runtime, { query: '', filter: 'breakdowns', today: new Date(), limit: 50 })).toEqual([]);
});

test('a deleted repair reopens the outage', async () => {
  await createSyncedStop({ breakdowns: OUTAGE });

  closeWithoutRecord(await createRejectedStop({ breakdowns: REPAIR }), 'breakdowns');

  expect(listCurrentMachines(runtime, ['M001'])).toMatchObject([
    { status: 'outOfService', openBreakdowns: [{ id: OUTAGE.id }] },
  ]);
});

test('a deleted removal makes the next visit read the machine', async () => {
  closeWithoutRecord(await createRejectedStop({ movements: { action: 'remove' } }), 'movements');

  expect(getNextVisitMachine()).toMatchObject({ placement: 'present', needsReading: true });
});

test('a deleted install returns the machine to the warehouse', async () => {
  closeWithoutRecord(await createRejectedStop({ movements: { action: 'install' } }, 'W001'), 'movements');

  const warehouse = createWarehouseSource(runtime, { includedIds: [], excludedIds: [] });
  expect(warehouse.searchMachines('', 50)).toMatchObject([{ id: 'W001' }]);
});
