import { reconcileOutbox } from './outbox';
import { requestSync } from './scheduler';
import { buildRoute } from '../../../dev/testing/builders';
import { createConnectedPhone } from '../../../dev/testing/connectedPhone';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { listStoredOutboxItems, listSubmittedVisitIds } from '../../../dev/testing/sync';
import { createClosedVisit, getStoredVisit, markVisitSynced } from '../../../dev/testing/visits';
import { findSession } from '../runtime';
import { createRuntime } from '../startup';

test('a closed visit gets one item while offline', async () => {
  const { device, runtime } = await createOfflinePhone();
  const { company, user } = findSession(runtime);
  const visitId = createClosedVisit(runtime);

  await requestSync(runtime, 'newRecord');
  await requestSync(runtime, 'manual');

  expect(await listStoredOutboxItems(device)).toMatchObject([
    {
      entity: 'visit',
      recordId: visitId,
      companyId: company.id,
      userId: user.id,
      payload: { revision: 1 },
      attempts: 0,
      lastError: null,
    },
  ]);
});

test('an item whose visit is no longer closed is dropped', async () => {
  const { device, runtime } = await createOfflinePhone();
  const visitId = createClosedVisit(runtime);
  await requestSync(runtime, 'newRecord');
  markVisitSynced(runtime, visitId);

  await requestSync(await createRuntime(device.adapters), 'startup');

  expect(await listStoredOutboxItems(device)).toEqual([]);
});

test('a visit is sent after a kill between closing it and writing its item', async () => {
  const { device, runtime, office } = await createConnectedPhone();
  const visitId = createClosedVisit(runtime);
  expect(await listStoredOutboxItems(device)).toEqual([]);

  await requestSync(await createRuntime(device.adapters), 'startup');

  expect((await office.getVisit(visitId)).state).toBe('accepted');
});

test('a corrupt item is replaced', async () => {
  const { device, runtime } = await createOfflinePhone();
  const visitId = createClosedVisit(runtime);
  await device.adapters.keyValueStorage.setItem(`outbox/visit/${visitId}/1`, '{"id":');

  await requestSync(runtime, 'startup');

  expect(await listStoredOutboxItems(device)).toMatchObject([{ recordId: visitId }]);
});

test.each(['getAllKeys', 'multiGet', 'setItem'])('a visit is sent although %s fails', async (methodName) => {
  const { device, runtime } = await createConnectedPhone();
  device.adapters.keyValueStorage[methodName] = () => Promise.reject(new Error('disk full'));
  device.adapters.logError = jest.fn();
  const visitId = createClosedVisit(runtime);

  await requestSync(runtime, 'newRecord');

  expect(getStoredVisit(runtime, visitId).state).toBe('synced');
});

test('an item keeps its attempts over a restart, and is never dropped for them', async () => {
  const { device, runtime, server } = await createConnectedPhone();
  server.addFault({ type: 'dropRequest' });
  createClosedVisit(runtime);

  for (let index = 0; index < 50; index++) await requestSync(await createRuntime(device.adapters), 'manual');

  expect(await listStoredOutboxItems(device)).toMatchObject([{ attempts: 50, lastError: 'unreachable' }]);
});

test('500 queued visits are all sent after a restart', async () => {
  const route = buildRoute(500);
  const { device, runtime, server } = await createConnectedPhone(route);
  const visitIds = route.machines.map(({ id, venueId }) =>
    createClosedVisit(runtime, { machineId: id }, venueId),
  );
  await reconcileOutbox(runtime);
  expect(await listStoredOutboxItems(device)).toHaveLength(500);

  await requestSync(await createRuntime(device.adapters), 'startup');

  expect(listSubmittedVisitIds(server)).toEqual(visitIds);
  expect(await listStoredOutboxItems(device)).toEqual([]);
}, 180_000);

test('an item that cannot be written keeps its attempts and its error in memory', async () => {
  const { device, runtime, server } = await createConnectedPhone();
  device.adapters.logError = jest.fn();
  device.adapters.keyValueStorage.setItem = () => Promise.reject(new Error('disk full'));
  server.addFault({ type: 'status', status: 500, path: '/visits' });
  createClosedVisit(runtime);

  await requestSync(runtime, 'manual');
  await requestSync(runtime, 'manual');

  expect(Object.values(runtime.syncStore.getState().outbox)).toMatchObject([
    { attempts: 2, lastError: 'server_error' },
  ]);
});
