import { registerBackgroundSync } from './backgroundSync';
import { requestSync } from './scheduler';
import { createConnectedPhone, createFreshInstall } from '../../../dev/testing/connectedPhone';
import { listSubmittedVisitIds, suspendNextResponse } from '../../../dev/testing/sync';
import { createClosedVisit, getStoredVisit } from '../../../dev/testing/visits';
import { updateSettings } from '../settings';
import { createRuntimeLoader } from '../startup';

/** Does what the entry point does, and renders nothing. */
function launchHeadless({ adapters }) {
  const registerTask = jest.spyOn(adapters, 'registerBackgroundTask');
  const loadRuntime = createRuntimeLoader(adapters);
  registerBackgroundSync(adapters, loadRuntime);
  return { loadRuntime, runTask: registerTask.mock.lastCall[0] };
}

async function createPhoneWithUnsentVisit(settings = {}) {
  const phone = await createConnectedPhone();
  await updateSettings(phone.runtime, settings);
  return { ...phone, visitId: createClosedVisit(phone.runtime) };
}

test('a headless launch sends a closed visit', async () => {
  const { device, runtime, visitId } = await createPhoneWithUnsentVisit();

  expect(await launchHeadless(device).runTask()).toBe(true);
  expect(getStoredVisit(runtime, visitId).state).toBe('synced');
});

test.each([true, false])(
  'on mobile data, requests follow syncOverMobileData=%s',
  async (syncOverMobileData) => {
    const { device, server } = await createPhoneWithUnsentVisit({ syncOverMobileData });
    device.conditions.setState({ networkType: 'mobile' });

    await launchHeadless(device).runTask();

    expect(server.requests.length > 0).toBe(syncOverMobileData);
  },
);

test('leaving WiFi cancels a headless run when mobile data is off', async () => {
  const { device, server } = await createPhoneWithUnsentVisit({ syncOverMobileData: false });
  const suspension = suspendNextResponse(device, '/visits');
  const task = launchHeadless(device).runTask();
  const deliverResponse = await suspension;

  device.conditions.setState({ networkType: 'mobile' });
  deliverResponse();
  await task;

  expect(server.requests).toHaveLength(1);
});

test('opening the app during a background run sends the visit once', async () => {
  const { device, server, visitId } = await createPhoneWithUnsentVisit();
  const suspension = suspendNextResponse(device, '/visits');
  const { loadRuntime, runTask } = launchHeadless(device);
  const task = runTask();
  const deliverResponse = await suspension;

  const startupSync = requestSync(await loadRuntime(), 'startup');
  deliverResponse();
  await Promise.all([task, startupSync]);

  expect(listSubmittedVisitIds(server)).toEqual([visitId]);
});

test('the task and the screens open the database once when they start together', async () => {
  const { device } = await createPhoneWithUnsentVisit();
  const openDatabase = jest.spyOn(device.adapters, 'openDatabase');
  const { loadRuntime, runTask } = launchHeadless(device);

  await Promise.all([runTask(), loadRuntime()]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('the task reports a failed send', async () => {
  const { device, server } = await createPhoneWithUnsentVisit();
  server.addFault({ type: 'status', status: 503, path: '/visits' });

  expect(await launchHeadless(device).runTask()).toBe(false);
});

test('a storage failure in one task does not affect the next', async () => {
  const { device } = await createPhoneWithUnsentVisit();
  device.adapters.logError = jest.fn();
  jest.spyOn(device.adapters.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
  const { runTask } = launchHeadless(device);

  expect([await runTask(), await runTask()]).toEqual([false, true]);
});

test('a signed-out phone makes no request', async () => {
  const { device, server } = await createFreshInstall();
  server.requests.length = 0;

  await launchHeadless(device).runTask();

  expect(server.requests).toEqual([]);
});
