import { millisecondsInDay } from 'date-fns/constants';

import { countPendingRecords } from './overview';
import { requestSync } from './scheduler';
import { createCollectorClient } from '../../../dev/api-client/collectorClient';
import { buildMachine, buildRoute, buildVenue } from '../../../dev/testing/builders';
import { createConnectedPhone } from '../../../dev/testing/connectedPhone';
import { createVisitWithPhotos } from '../../../dev/testing/photos';
import { listStoredOutboxItems, listSubmittedVisitIds } from '../../../dev/testing/sync';
import { closeTestVisit, createClosedVisit, getStoredVisit } from '../../../dev/testing/visits';
import { getMetadata } from '../../db/repositories/metadataRepository';
import { findCurrentVenue, listVenueMachines } from '../currentMasterData';
import { findSession } from '../runtime';

test('a run sends visits, fetches changes, fetches master data, then sends photos', async () => {
  const { runtime, server } = await createConnectedPhone();
  await createVisitWithPhotos(runtime, 1);

  await requestSync(runtime, 'newRecord');

  expect(server.requests.map(({ path, photos }) => [path, photos.size])).toEqual([
    ['/visits', 0],
    ['/visits/changes', 0],
    ['/master', 0],
    ['/visits', 1],
  ]);
});

test("an acknowledgement stores the visit's venue and machines without a master fetch", async () => {
  const { runtime, server } = await createConnectedPhone();
  server.addFault({ type: 'dropRequest', path: '/master' });
  const visitId = createClosedVisit(runtime, { in: 2500, out: 900 });

  await requestSync(runtime, 'newRecord');

  expect(getStoredVisit(runtime, visitId).state).toBe('synced');
  expect(findCurrentVenue(runtime, 'V001').residualDebtCents).toBe(40_000);
  expect(listVenueMachines(runtime, 'V001')).toMatchObject([{ lastIn: 2500 }]);
});

test('a visit whose response is lost counts once', async () => {
  const { runtime, server, office } = await createConnectedPhone();
  server.addFault({ type: 'dropResponse', path: '/visits', count: 1 });
  createClosedVisit(runtime, { in: 1250, out: 400 });
  await requestSync(runtime, 'newRecord');
  expect(countPendingRecords(runtime)).toBe(1);

  await requestSync(runtime, 'manual');

  expect(countPendingRecords(runtime)).toBe(0);
  expect((await office.getVenue('V001')).residualDebtCents).toBe(10_000);
  expect(findCurrentVenue(runtime, 'V001').residualDebtCents).toBe(10_000);
});

describe('a visit that always gets a 500', () => {
  async function syncThreeVenues() {
    const phone = await createConnectedPhone(buildRoute(3));
    phone.server.addFault({ type: 'status', status: 500, venueId: 'V001' });
    const visitIds = ['001', '002', '003'].map((suffix) =>
      createClosedVisit(phone.runtime, { machineId: `M${suffix}` }, `V${suffix}`),
    );
    await requestSync(phone.runtime, 'newRecord');
    return { ...phone, visitIds };
  }

  test('stays in the outbox with its error', async () => {
    const { device, visitIds } = await syncThreeVenues();

    expect(await listStoredOutboxItems(device)).toMatchObject([
      { recordId: visitIds[0], attempts: 1, lastError: 'server_error' },
    ]);
  });

  test('blocks no other venue', async () => {
    const { runtime, visitIds } = await syncThreeVenues();

    expect(visitIds.map((id) => getStoredVisit(runtime, id).state)).toEqual(['closed', 'synced', 'synced']);
  });

  test('does not block the fetches', async () => {
    const { server } = await syncThreeVenues();

    expect(server.requests.at(-1).path).toBe('/master');
  });
});

test('visits keep their order within a venue, whatever the clock did', async () => {
  const { device, runtime, server } = await createConnectedPhone();
  server.addFault({ type: 'status', status: 503, path: '/visits', count: 1 });
  const firstId = createClosedVisit(runtime, { in: 2500 });
  device.conditions.setState({ clockOffsetMs: -millisecondsInDay });
  const secondId = createClosedVisit(runtime, { in: 3000 });

  await requestSync(runtime, 'newRecord');
  await requestSync(runtime, 'foreground');
  await requestSync(runtime, 'manual');

  expect(listSubmittedVisitIds(server)).toEqual([firstId, firstId, secondId]);
});

test('a second visit starts from the unsent first one, also after a master fetch', async () => {
  const { runtime, server, office } = await createConnectedPhone();
  server.addFault({ type: 'dropRequest', path: '/visits' });
  createClosedVisit(runtime, { in: 2500, out: 900 });
  await office.putVenue(buildVenue({ managerName: 'Anna Bianchi' }));
  await office.putMachine(buildMachine({ serial: 'GD0000001' }));
  await requestSync(runtime, 'manual');
  expect(findCurrentVenue(runtime, 'V001').managerName).toBe('Anna Bianchi');
  expect(listVenueMachines(runtime, 'V001')).toMatchObject([{ serial: 'GD0000001' }]);

  const secondId = createClosedVisit(runtime, { in: 3000, out: 900 });

  expect(getStoredVisit(runtime, secondId).submission).toMatchObject({
    oldResidualDebtCents: 40_000,
    readings: [{ prevIn: 2500, prevOut: 900 }],
  });
});

describe('a 422', () => {
  async function refuseFirstOfTwoVisits() {
    const phone = await createConnectedPhone();
    phone.server.addFault({
      type: 'status',
      status: 422,
      code: 'totals_mismatch',
      path: '/visits',
      count: 1,
    });
    const firstId = createClosedVisit(phone.runtime, { in: 2500 });
    const secondId = createClosedVisit(phone.runtime, { in: 3000 });
    await requestSync(phone.runtime, 'newRecord');
    return { ...phone, firstId, secondId };
  }

  test('rejects the visit', async () => {
    const { runtime, firstId } = await refuseFirstOfTwoVisits();

    expect(getStoredVisit(runtime, firstId)).toMatchObject({
      state: 'rejected',
      acknowledgedRevision: null,
      rejection: { problemCode: 'totals_mismatch' },
    });
  });

  test('does not block the next visit of the venue', async () => {
    const { runtime, secondId } = await refuseFirstOfTwoVisits();

    expect(getStoredVisit(runtime, secondId).state).toBe('synced');
  });

  test('leaves no outbox item', async () => {
    const { device } = await refuseFirstOfTwoVisits();

    expect(await listStoredOutboxItems(device)).toEqual([]);
  });
});

describe('a 409', () => {
  async function createConflict() {
    const phone = await createConnectedPhone();
    const visitId = createClosedVisit(phone.runtime, { in: 2500 });
    const { submission } = getStoredVisit(phone.runtime, visitId);
    await (await createCollectorClient(phone.server)).submitVisit({ ...submission, receiptNumber: 'other' });
    await requestSync(phone.runtime, 'manual');
    return { ...phone, visitId };
  }

  test('stays in the outbox, although the changes list the revision as accepted', async () => {
    const { device, visitId } = await createConflict();

    expect(await listStoredOutboxItems(device)).toMatchObject([{ recordId: visitId, lastError: 'conflict' }]);
  });

  test('blocks no later visit, also after a failure of another kind', async () => {
    const { runtime, server } = await createConflict();
    server.addFault({ type: 'dropRequest', path: '/visits', count: 1 });
    const laterId = createClosedVisit(runtime, { in: 3000 });

    await requestSync(runtime, 'manual');

    expect(getStoredVisit(runtime, laterId).state).toBe('synced');
  });

  test('ends when the office rejects the stored revision and the collector closes the next', async () => {
    const { runtime, office, visitId } = await createConflict();
    await office.rejectVisit(visitId, { revision: 1, reason: 'Send it again' });
    await requestSync(runtime, 'foreground');

    closeTestVisit(runtime, visitId);
    await requestSync(runtime, 'newRecord');

    expect(await office.getVisit(visitId)).toMatchObject({ state: 'accepted', revision: 2 });
    expect(countPendingRecords(runtime)).toBe(0);
  });
});

test.each([200, 401, 422])('a WiFi portal that answers %d with HTML changes nothing', async (status) => {
  const { runtime, server } = await createConnectedPhone();
  server.addFault({ type: 'html', status });
  createClosedVisit(runtime);
  const listCursors = () =>
    ['changesCursor', 'masterCursor'].map((key) => getMetadata(runtime.db, key).nextSince);
  const expectedCursors = listCursors();

  await requestSync(runtime, 'newRecord');

  expect(server.requests.map(({ path }) => path)).toEqual(['/visits', '/visits/changes', '/master']);
  expect(countPendingRecords(runtime)).toBe(1);
  expect(findSession(runtime)).not.toBeNull();
  expect(listCursors()).toEqual(expectedCursors);
});

test("a submission carries the phone's clock", async () => {
  const { device, runtime, server } = await createConnectedPhone();
  device.adapters.getCurrentTime = () => new Date('2031-05-06T07:08:09Z');
  createClosedVisit(runtime);

  await requestSync(runtime, 'newRecord');

  expect(server.requests[0].deviceTime).toBe('2031-05-06T07:08:09.000Z');
});

test('a note with a NUL and half a surrogate pair syncs', async () => {
  const { runtime } = await createConnectedPhone();
  const visitId = createClosedVisit(runtime, { note: 'a\u0000b\ud83d' });

  await requestSync(runtime, 'newRecord');

  expect(getStoredVisit(runtime, visitId).state).toBe('synced');
});

test('an acknowledgement that cannot be stored leaves the visit pending', async () => {
  const { device, runtime } = await createConnectedPhone();
  createClosedVisit(runtime);
  device.adapters.logError = jest.fn();
  runtime.db.execSync(
    "CREATE TRIGGER fail BEFORE UPDATE ON visits BEGIN SELECT raise(ABORT, 'disk full'); END",
  );

  await requestSync(runtime, 'newRecord');

  expect(await listStoredOutboxItems(device)).toMatchObject([{ lastError: 'phone_error' }]);
});
