import { startSession } from './auth/session';
import { findCurrentVenue, listVenueMachines } from './currentMasterData';
import { saveRecord } from './visit/editing';
import { buildLoginResult, buildMachine, buildVenue } from '../../dev/testing/builders';
import { createOfflinePhone, storeMasterRows, TEST_API_URL } from '../../dev/testing/phone';
import {
  closeTestVisit,
  createClosedVisit,
  createOpenVisit,
  markVisitRejected,
  markVisitSynced,
  saveTestReading,
  storeServerState,
} from '../../dev/testing/visits';

function getStartingValues(runtime) {
  return {
    lastIn: listVenueMachines(runtime, 'V001')[0].lastIn,
    debtCents: findCurrentVenue(runtime, 'V001').residualDebtCents,
  };
}

test('an unacknowledged visit supplies readings and debt, also after a master fetch', async () => {
  const { runtime } = await createOfflinePhone();
  createClosedVisit(runtime, { in: 2500, out: 900 });

  storeMasterRows(runtime, { venues: [buildVenue()], machines: [buildMachine({ lastIn: 1000 })] });

  expect(getStartingValues(runtime)).toEqual({ lastIn: 2500, debtCents: 40000 });
});

test("another user's unacknowledged visit supplies them too", async () => {
  const { runtime } = await createOfflinePhone();
  createClosedVisit(runtime, { in: 2500, out: 900 });

  await startSession(runtime, TEST_API_URL, buildLoginResult({ user: { id: 'second-user' } }));

  expect(getStartingValues(runtime)).toEqual({ lastIn: 2500, debtCents: 40000 });
});

test('a visit that the server refused still supplies them', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = createClosedVisit(runtime, { in: 2500, out: 900 });

  storeServerState(runtime, visitId, { state: 'rejected', acknowledgedRevision: null });

  expect(getStartingValues(runtime)).toEqual({ lastIn: 2500, debtCents: 40000 });
});

test('master data supplies them once the newest visit is acknowledged', async () => {
  const { runtime } = await createOfflinePhone();
  createClosedVisit(runtime, { in: 2500 });
  markVisitSynced(runtime, createClosedVisit(runtime, { in: 3000 }));

  storeMasterRows(runtime, {
    venues: [buildVenue({ residualDebtCents: 700 })],
    machines: [buildMachine({ lastIn: 3100 })],
  });

  expect(getStartingValues(runtime)).toEqual({ lastIn: 3100, debtCents: 700 });
});

describe('an unacknowledged correction', () => {
  async function createCorrection() {
    const { runtime } = await createOfflinePhone();
    const visitId = createClosedVisit(runtime, { in: 2400 });
    markVisitRejected(runtime, visitId);
    saveTestReading(runtime, visitId, { in: 2500, out: 900 });
    closeTestVisit(runtime, visitId);
    return { runtime, visitId };
  }

  test("counts while it is the venue's last visit", async () => {
    const { runtime, visitId } = await createCorrection();

    storeMasterRows(runtime, {
      venues: [buildVenue({ lastVisitId: visitId })],
      machines: [buildMachine({ lastIn: 2400 })],
    });

    expect(getStartingValues(runtime)).toEqual({ lastIn: 2500, debtCents: 40000 });
  });

  test('does not count after a later visit', async () => {
    const { runtime } = await createCorrection();

    storeMasterRows(runtime, {
      venues: [buildVenue({ lastVisitId: 'later-visit' })],
      machines: [buildMachine({ lastIn: 3000 })],
    });

    expect(getStartingValues(runtime)).toEqual({ lastIn: 3000, debtCents: 0 });
  });

  test.each([
    ['replaces the reading of its own earlier revision', '2027-01-12T10:42:00.123456+01:00', 2500],
    ['leaves a later reading or meter correction of its machine', '2027-01-13T08:00:00Z', 3000],
  ])('%s', async (_, lastReadAt, expectedLastIn) => {
    const { runtime, visitId } = await createCorrection();

    storeMasterRows(runtime, {
      venues: [buildVenue({ lastVisitId: visitId, lastVisitAt: '2027-01-12T09:42:00.123456Z' })],
      machines: [buildMachine({ lastIn: 3000, lastReadAt })],
    });

    expect(getStartingValues(runtime).lastIn).toBe(expectedLastIn);
  });
});

describe('an unacknowledged record', () => {
  async function closeVisitWithRecord(type, record) {
    const { runtime } = await createOfflinePhone({ venues: [buildVenue(), buildVenue({ id: 'V002' })] });
    const visitId = createOpenVisit(runtime, { in: 2500 });
    saveRecord(runtime, visitId, type, { id: 'record', machineId: 'M001', ...record });
    closeTestVisit(runtime, visitId);
    return runtime;
  }

  test('lists a transferred machine at its destination, with its closing reading', async () => {
    const runtime = await closeVisitWithRecord('movements', { action: 'transfer', targetVenueId: 'V002' });

    expect(listVenueMachines(runtime, 'V002')).toMatchObject([{ id: 'M001', lastIn: 2500 }]);
  });

  test('keeps a broken machine out of service', async () => {
    const runtime = await closeVisitWithRecord('breakdowns', {
      description: 'Hopper jammed',
      status: 'open',
      outOfService: true,
    });

    expect(listVenueMachines(runtime, 'V001')).toMatchObject([
      { status: 'outOfService', openBreakdowns: [{ description: 'Hopper jammed' }] },
    ]);
  });
});
