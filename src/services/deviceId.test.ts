import { continueOffline } from './auth/session';
import { switchUser } from './auth/signIn';
import { createRuntime } from './startup';
import { requestSync } from './sync/scheduler';
import { createFakeDevice } from '../../dev/fakes/device';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { createConnectedPhone, signInTestUser } from '../../dev/testing/connectedPhone';
import { createClosedVisit, getStoredVisit } from '../../dev/testing/visits';

const rejectCall = () => Promise.reject(new Error('keychain unavailable'));

/** Starts the app on a phone that has all of `device`'s storage but its secure storage. */
function restoreOnSecondPhone({ adapters }) {
  return createRuntime({ ...adapters, secureStorage: createMemoryStorage() });
}

test('a restart keeps the device id', async () => {
  const { adapters } = await createFakeDevice();
  const { deviceId } = await createRuntime(adapters);

  expect((await createRuntime(adapters)).deviceId).toBe(deviceId);
});

describe('a backup restored on a second phone', () => {
  test('gets a new device id, once', async () => {
    const { device, runtime } = await createConnectedPhone();

    const restored = await restoreOnSecondPhone(device);

    expect(restored.deviceId).not.toBe(runtime.deviceId);
    expect((await createRuntime(restored.adapters)).deviceId).toBe(restored.deviceId);
  });

  test('numbers its receipts in a new series', async () => {
    const { device, runtime } = await createConnectedPhone();
    const firstVisitId = createClosedVisit(runtime);
    const restored = await restoreOnSecondPhone(device);
    await signInTestUser(restored);

    const secondVisitId = createClosedVisit(restored);

    const getSeries = (visitId) => getStoredVisit(restored, visitId).submission.receiptNumber.split('-')[0];
    expect(getSeries(secondVisitId)).not.toBe(getSeries(firstVisitId));
  });

  test("cannot continue offline in the first phone's series", async () => {
    const { device, runtime } = await createConnectedPhone();
    await switchUser(runtime);
    await continueOffline(runtime);

    const restored = await restoreOnSecondPhone(device);

    expect(restored.authStore.getState()).toMatchObject({ session: null, cachedSession: null });
  });

  test('sends its pending visit after sign-in', async () => {
    const { device, runtime } = await createConnectedPhone();
    const visitId = createClosedVisit(runtime);
    const restored = await restoreOnSecondPhone(device);

    await signInTestUser(restored);
    await requestSync(restored, 'signIn');

    expect(getStoredVisit(restored, visitId).state).toBe('synced');
  });
});

describe.each([
  ['throws', { getItem: rejectCall, setItem: rejectCall }],
  ['returns null', { getItem: async () => null }],
])('secure storage that %s', (_, failingMethods) => {
  const launchWithFailure = (adapters) =>
    createRuntime({ ...adapters, secureStorage: { ...adapters.secureStorage, ...failingMethods } });

  test('at the first launch does not change the device id', async () => {
    const { adapters } = await createFakeDevice({ logError: jest.fn() });
    const { deviceId } = await launchWithFailure(adapters);

    expect((await createRuntime(adapters)).deviceId).toBe(deviceId);
  });

  test('at a later launch does not change the device id, then or afterwards', async () => {
    const { adapters } = await createFakeDevice({ logError: jest.fn() });
    const { deviceId } = await createRuntime(adapters);

    expect((await launchWithFailure(adapters)).deviceId).toBe(deviceId);
    expect((await createRuntime(adapters)).deviceId).toBe(deviceId);
  });
});

test('a phone without backups keeps its device id when secure storage loses its content', async () => {
  const { adapters } = await createFakeDevice({ allowsBackup: false });
  const { deviceId } = await createRuntime(adapters);

  adapters.secureStorage = createMemoryStorage();

  expect((await createRuntime(adapters)).deviceId).toBe(deviceId);
});
