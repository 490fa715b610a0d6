import { continueOffline } from './session';
import { signOut, switchUser } from './signIn';
import { createConnectedPhone, signInTestUser } from '../../../dev/testing/connectedPhone';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { listStoredOutboxItems, listSubmittedVisitIds, suspendNextResponse } from '../../../dev/testing/sync';
import { createClosedVisit, createOpenVisit, getStoredVisit } from '../../../dev/testing/visits';
import { findSession } from '../runtime';
import { createRuntime } from '../startup';
import { countPendingRecords } from '../sync/overview';
import { requestSync } from '../sync/scheduler';

async function getAuthStateAfterRestart(device) {
  return (await createRuntime(device.adapters)).authStore.getState();
}

test('the app reopens signed in', async () => {
  const { device, runtime } = await createConnectedPhone();

  expect(await getAuthStateAfterRestart(device)).toEqual(runtime.authStore.getState());
});

test('a 401 keeps three pending visits and an open one, and the three are sent after sign-in', async () => {
  const { runtime, server } = await createConnectedPhone();
  const closedIds = [2500, 3000, 3500].map((reading) => createClosedVisit(runtime, { in: reading }));
  const openId = createOpenVisit(runtime, { in: 4000 });
  server.expireCollectorTokens();
  await requestSync(runtime, 'newRecord');
  expect(findSession(runtime)).toBeNull();

  await signInTestUser(runtime);
  await requestSync(runtime, 'signIn');

  expect([...closedIds, openId].map((id) => getStoredVisit(runtime, id).state)).toEqual([
    'synced',
    'synced',
    'synced',
    'open',
  ]);
});

test.each([
  ['token_invalid', expect.objectContaining({ user: expect.objectContaining({ username: 'l.conti' }) })],
  ['device_revoked', null],
  ['user_deactivated', null],
])(
  'a 401 with %s deletes the cached session only if it is a revocation',
  async (code, expectedCachedSession) => {
    const { device, runtime, server } = await createConnectedPhone();
    const visitId = createClosedVisit(runtime);
    server.addFault({ type: 'status', status: 401, code });

    await requestSync(runtime, 'newRecord');

    expect(await getAuthStateAfterRestart(device)).toMatchObject({
      session: null,
      cachedSession: expectedCachedSession,
    });
    expect(await listStoredOutboxItems(device)).toMatchObject([{ recordId: visitId }]);
  },
);

test('Switch user keeps the cached session', async () => {
  const { device, runtime } = await createConnectedPhone();

  await switchUser(runtime);

  expect(await getAuthStateAfterRestart(device)).toMatchObject({
    session: null,
    cachedSession: { user: { username: 'l.conti' } },
  });
});

test('signing out offline deletes the cached session and the token', async () => {
  const { device, runtime } = await createOfflinePhone();

  await signOut(runtime);

  expect(await getAuthStateAfterRestart(device)).toMatchObject({ session: null, cachedSession: null });
  expect(await device.adapters.secureStorage.getItem('token')).toBeNull();
});

test('signing out revokes the token', async () => {
  const { device, runtime, server } = await createConnectedPhone();
  const { token } = runtime.authStore.getState();
  const suspension = suspendNextResponse(device, '/auth/logout');

  await signOut(runtime);
  const deliverResponse = await suspension;
  deliverResponse();

  expect(server.requests).toMatchObject([{ path: '/auth/logout', token }]);
});

test('a user who continues offline stays in the app over a restart, and sends nothing', async () => {
  const { device, runtime, server } = await createConnectedPhone();
  await switchUser(runtime);
  await continueOffline(runtime);

  const restarted = await createRuntime(device.adapters);
  createClosedVisit(restarted);
  await requestSync(restarted, 'manual');

  expect([countPendingRecords(restarted), listSubmittedVisitIds(server)]).toEqual([1, []]);
});

test.each([
  ['throws', () => Promise.reject(new Error('keystore unavailable'))],
  ['returns null', async () => null],
])('secure storage that %s leads to Sign-in with every record intact', async (_, getItem) => {
  const { device, runtime } = await createConnectedPhone();
  const visitId = createClosedVisit(runtime);
  device.adapters.secureStorage.getItem = getItem;
  device.adapters.logError = jest.fn();

  expect(await getAuthStateAfterRestart(device)).toMatchObject({
    session: null,
    cachedSession: { user: { username: 'l.conti' } },
  });
  expect(getStoredVisit(runtime, visitId).state).toBe('closed');
});

test('a token that cannot be stored still sends visits', async () => {
  const { device, runtime } = await createConnectedPhone();
  createClosedVisit(runtime);
  device.adapters.secureStorage.setItem = () => Promise.reject(new Error('keystore unavailable'));
  device.adapters.logError = jest.fn();

  await signInTestUser(runtime);
  await requestSync(runtime, 'signIn');

  expect(countPendingRecords(runtime)).toBe(0);
});

test('a corrupt cached session leads to Sign-in', async () => {
  const { device } = await createConnectedPhone();
  await device.adapters.keyValueStorage.setItem('session', '{"session":');

  expect(await getAuthStateAfterRestart(device)).toMatchObject({ session: null, token: null });
});
