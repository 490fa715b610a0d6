import { millisecondsInDay } from 'date-fns/constants';

import { countPendingRecords } from './overview';
import { requestSync, startSyncScheduler } from './scheduler';
import { createConnectedPhone, signInTestUser } from '../../../dev/testing/connectedPhone';
import { createVisitWithPhotos } from '../../../dev/testing/photos';
import { listStoredOutboxItems, suspendNextResponse, waitForSync } from '../../../dev/testing/sync';
import { createClosedVisit, createOpenVisit } from '../../../dev/testing/visits';
import { updateSettings } from '../settings';

/** Its jitter is the largest, so the first retry delay is 10 s. */
async function createScheduledPhone() {
  const phone = await createConnectedPhone();
  phone.device.adapters.getRandomNumber = () => 1;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const stopScheduler = startSyncScheduler(phone.runtime);
  await waitForSync(phone.runtime);
  phone.server.requests.length = 0;
  return { ...phone, stopScheduler };
}

/** One visit has failed once, and the server works again. */
async function createPhoneInBackoff() {
  const phone = await createScheduledPhone();
  phone.server.addFault({ type: 'status', status: 503, path: '/visits', count: 1 });
  createClosedVisit(phone.runtime);
  await waitForSync(phone.runtime);
  return phone;
}

async function advanceTime(runtime, durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitForSync(runtime);
}

function returnToForeground({ conditions }) {
  conditions.setState({ isInForeground: false });
  conditions.setState({ isInForeground: true });
}

function countRuns(server) {
  return server.requests.filter(({ path }) => path === '/visits/changes').length;
}

afterEach(() => jest.useRealTimers());

test.each([
  ['signing in', ({ runtime }) => signInTestUser(runtime)],
  ['closing a visit', ({ runtime }) => createClosedVisit(runtime)],
  ['returning to the foreground', ({ device }) => returnToForeground(device)],
])('%s starts one run', async (_, causeTrigger) => {
  const phone = await createScheduledPhone();

  await causeTrigger(phone);
  await waitForSync(phone.runtime);

  expect(countRuns(phone.server)).toBe(1);
});

test.each([
  ['saving a reading', (runtime) => createOpenVisit(runtime)],
  ['an idle hour', (runtime) => advanceTime(runtime, 3_600_000)],
])('%s starts no run', async (_, runEvent) => {
  const { runtime, server } = await createScheduledPhone();

  await runEvent(runtime);
  await waitForSync(runtime);

  expect(server.requests).toEqual([]);
});

test('several requests during a run cause one more run, after it', async () => {
  const { device, runtime, server } = await createScheduledPhone();
  void requestSync(runtime, 'foreground');
  const deliverResponse = await suspendNextResponse(device, '/master');

  createClosedVisit(runtime);
  returnToForeground(device);
  void requestSync(runtime, 'manual');
  await jest.advanceTimersByTimeAsync(1000);
  expect(countRuns(server)).toBe(1);
  deliverResponse();
  await waitForSync(runtime);

  expect([countRuns(server), countPendingRecords(runtime)]).toEqual([2, 0]);
});

test('a visit closed offline is sent when the network returns', async () => {
  const { device, runtime } = await createScheduledPhone();
  device.conditions.setState({ networkType: 'none' });
  createClosedVisit(runtime);
  await waitForSync(runtime);
  expect(countPendingRecords(runtime)).toBe(1);

  device.conditions.setState({ networkType: 'mobile' });
  await waitForSync(runtime);

  expect(countPendingRecords(runtime)).toBe(0);
});

test('a timeout keeps the item and records the attempt', async () => {
  const { device, runtime } = await createScheduledPhone();
  createClosedVisit(runtime);
  await suspendNextResponse(device, '/visits');

  await advanceTime(runtime, 20_000);

  expect(await listStoredOutboxItems(device)).toMatchObject([{ attempts: 1, lastError: 'timeout' }]);
});

test('a failed visit is retried when its backoff ends, and not by an earlier run', async () => {
  const { device, runtime } = await createPhoneInBackoff();
  returnToForeground(device);
  await waitForSync(runtime);

  await advanceTime(runtime, 9999);
  expect(countPendingRecords(runtime)).toBe(1);

  await advanceTime(runtime, 1);
  expect(countPendingRecords(runtime)).toBe(0);
});

test.each([365, -365])('a clock jump of %d days does not delay the retry', async (dayOffset) => {
  const { device, runtime } = await createPhoneInBackoff();
  device.conditions.setState({ clockOffsetMs: dayOffset * millisecondsInDay });

  await advanceTime(runtime, 10_000);

  expect(countPendingRecords(runtime)).toBe(0);
});

test.each([
  ['Sync now', ({ runtime }) => void requestSync(runtime, 'manual')],
  [
    'a returning network',
    ({ device }) => ['none', 'wifi'].forEach((networkType) => device.conditions.setState({ networkType })),
  ],
])('%s skips the backoff', async (_, causeTrigger) => {
  const phone = await createPhoneInBackoff();

  causeTrigger(phone);
  await waitForSync(phone.runtime);

  expect(countPendingRecords(phone.runtime)).toBe(0);
});

test('a failed fetch is retried after 10 s and then after 20 s', async () => {
  const { runtime, server } = await createScheduledPhone();
  server.addFault({ type: 'dropRequest', path: '/master', count: 2 });
  await requestSync(runtime, 'foreground');

  await advanceTime(runtime, 10_000);
  await advanceTime(runtime, 19_999);
  expect(runtime.syncStore.getState().lastError).toBe('unreachable');

  await advanceTime(runtime, 1);
  expect(runtime.syncStore.getState().lastError).toBeNull();
});

test('a stopped scheduler leaves no timer', async () => {
  const { stopScheduler } = await createPhoneInBackoff();

  stopScheduler();

  expect(jest.getTimerCount()).toBe(0);
});

describe('with sync over mobile data off', () => {
  test.each([
    ['WiFi', ({ device }) => device.conditions.setState({ networkType: 'wifi' })],
    ['the toggle', ({ runtime }) => updateSettings(runtime, { syncOverMobileData: true })],
  ])('even Sync now waits for %s', async (_, allowSync) => {
    const phone = await createScheduledPhone();
    await updateSettings(phone.runtime, { syncOverMobileData: false });
    phone.device.conditions.setState({ networkType: 'mobile' });
    createClosedVisit(phone.runtime);
    await requestSync(phone.runtime, 'manual');
    expect(phone.server.requests).toEqual([]);

    await allowSync(phone);
    await waitForSync(phone.runtime);

    expect(countPendingRecords(phone.runtime)).toBe(0);
  });

  test('a run stops when the phone leaves WiFi', async () => {
    const { device, runtime, server } = await createScheduledPhone();
    await updateSettings(runtime, { syncOverMobileData: false });
    const suspension = suspendNextResponse(device, '/visits');
    await createVisitWithPhotos(runtime, 3);
    await suspension;

    device.conditions.setState({ networkType: 'mobile' });
    await waitForSync(runtime);

    expect(server.requests).toHaveLength(1);
    expect(await listStoredOutboxItems(device)).toMatchObject([{ attempts: 0 }]);
  });
});
