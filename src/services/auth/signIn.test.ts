import { getLastApiUrl, signIn, signOut, switchUser } from './signIn';
import { COLLECTOR_USER, SECOND_COLLECTOR_USER } from '../../../dev/seed/users';
import { buildVenue } from '../../../dev/testing/builders';
import { createConnectedPhone, signInTestUser } from '../../../dev/testing/connectedPhone';
import { createFakeOffice } from '../../../dev/testing/fakeOffice';
import { listSubmittedVisitIds, suspendNextResponse } from '../../../dev/testing/sync';
import { createClosedVisit } from '../../../dev/testing/visits';
import { findCurrentVenue } from '../currentMasterData';
import { findSession } from '../runtime';
import { createRuntime } from '../startup';
import { requestSync } from '../sync/scheduler';

const OTHER_API_URL = 'https://other.example.com';

/** Puts a second company, whose only venue is X001, at OTHER_API_URL. */
async function addOtherOffice({ adapters }) {
  const { server } = await createFakeOffice({ venues: [buildVenue({ id: 'X001' })], machines: [] });
  const sendRequest = adapters.fetch;
  adapters.fetch = (request) => (request.url.startsWith(OTHER_API_URL) ? server.fetch : sendRequest)(request);
  return server;
}

test("user A's unsent visit is kept for A and never sent as user B", async () => {
  const { runtime, server, office } = await createConnectedPhone();
  const visitId = createClosedVisit(runtime);
  await signInTestUser(runtime, SECOND_COLLECTOR_USER);
  await requestSync(runtime, 'signIn');
  expect(listSubmittedVisitIds(server)).toEqual([]);

  await signInTestUser(runtime, COLLECTOR_USER);
  await requestSync(runtime, 'signIn');

  expect((await office.getVisit(visitId)).userDisplayName).toBe('Luca Conti');
});

test("a 401 for user A's request does not sign out user B", async () => {
  const { device, runtime, server } = await createConnectedPhone();
  server.expireCollectorTokens();
  const sync = requestSync(runtime, 'foreground');
  const deliverResponse = await suspendNextResponse(device, '/visits/changes');

  await signInTestUser(runtime, SECOND_COLLECTOR_USER);
  deliverResponse();
  await sync;

  expect(findSession(runtime).user.username).toBe('s.ricci');
});

test("one company's master data is not stored after a sign-in to another", async () => {
  const { device, runtime, office } = await createConnectedPhone();
  await addOtherOffice(device);
  await office.putVenue(buildVenue({ managerSharePct: 60 }));
  const sync = requestSync(runtime, 'foreground');
  const deliverResponse = await suspendNextResponse(device, '/master');

  await signInTestUser(runtime, COLLECTOR_USER, OTHER_API_URL);
  deliverResponse();
  await sync;

  expect(findCurrentVenue(runtime, 'V001')).toBeNull();
});

test("another office receives neither this one's token nor its visits", async () => {
  const { device, runtime } = await createConnectedPhone();
  const { token } = runtime.authStore.getState();
  const otherServer = await addOtherOffice(device);
  createClosedVisit(runtime);

  await signInTestUser(runtime, COLLECTOR_USER, OTHER_API_URL);
  await requestSync(runtime, 'signIn');

  expect(findCurrentVenue(runtime, 'X001')).not.toBeNull();
  expect(otherServer.requests.filter((request) => request.token === token || request.visit)).toEqual([]);
});

describe('a kill during a sign-in to another office', () => {
  /** Returns the runtime of the next launch. The killed one never resumes after writing `lastKey`. */
  async function killSignInAfterWrite(storageName, lastKey) {
    const { device, runtime } = await createConnectedPhone();
    await addOtherOffice(device);
    const storage = device.adapters[storageName];
    const { setItem } = storage;
    await new Promise((resolveKill) => {
      storage.setItem = async (key, value) => {
        await setItem(key, value);
        if (key === lastKey) await new Promise(() => resolveKill());
      };
      void signInTestUser(runtime, COLLECTOR_USER, OTHER_API_URL);
    });
    return createRuntime(device.adapters);
  }

  test('after the token is written does not pair it with the old session', async () => {
    const runtime = await killSignInAfterWrite('secureStorage', 'token');

    expect(runtime.authStore.getState()).toMatchObject({
      token: null,
      cachedSession: { apiUrl: 'https://office.example.com' },
    });
  });

  test("after the session is written does not show the old company's venues", async () => {
    const runtime = await killSignInAfterWrite('keyValueStorage', 'session');

    expect(findSession(runtime).apiUrl).toBe(OTHER_API_URL);
    expect(findCurrentVenue(runtime, 'V001')).toBeNull();
  });
});

test('the office address is offered again after signing out', async () => {
  const { device, runtime } = await createConnectedPhone();
  await signInTestUser(runtime, COLLECTOR_USER, OTHER_API_URL);

  await signOut(runtime);

  expect(getLastApiUrl(await createRuntime(device.adapters))).toBe(OTHER_API_URL);
});

test.each([
  { code: 'device_revoked', username: 's.ricci', keepsCachedSession: false },
  { code: 'user_deactivated', username: 'L.Conti', keepsCachedSession: false },
  { code: 'user_deactivated', username: 's.ricci', keepsCachedSession: true },
  { code: 'invalid_credentials', username: 'l.conti', keepsCachedSession: true },
])(
  "a login of $username refused with $code keeps l.conti's cached session: $keepsCachedSession",
  async ({ code, username, keepsCachedSession }) => {
    const { runtime, server } = await createConnectedPhone();
    await switchUser(runtime);
    server.addFault({ type: 'status', status: 401, code, path: '/auth/login' });

    const failure = await signIn(runtime, { apiUrl: server.baseUrl, username, password: 'secret' });

    expect([failure, runtime.authStore.getState().cachedSession !== null]).toEqual([
      code,
      keepsCachedSession,
    ]);
  },
);
