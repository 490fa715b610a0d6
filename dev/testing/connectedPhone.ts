import { createFakeOffice } from './fakeOffice';
import type { MasterRows } from './phone';
import type { Schemas } from '../../src/domain/types';
import { signIn } from '../../src/services/auth/signIn';
import type { Runtime } from '../../src/services/runtime';
import { createRuntime } from '../../src/services/startup';
import { requestSync } from '../../src/services/sync/scheduler';
import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { COLLECTOR_USER } from '../seed/users';

/** A phone with empty storage whose default office is a fake server. By default it has V001 and M001. */
export async function createFreshInstall(rows: MasterRows = {}) {
  const { server, office } = await createFakeOffice(rows);
  const device = await createFakeDevice({ fetch: server.fetch, defaultApiUrl: server.baseUrl });
  return { server, office, device };
}

/**
 * A phone that has signed in to a fake server and synced once, with `server.requests` then emptied.
 * Its runtime has no scheduler: call `requestSync`, `startSyncScheduler` or `renderApp`.
 */
export async function createConnectedPhone(rows: MasterRows = {}) {
  const { server, office, device } = await createFreshInstall(rows);
  const runtime = await createSyncedRuntime(device);
  server.requests.length = 0;
  return { server, office, device, runtime };
}

/** Starts the app, signs in at the device's default office and syncs once. */
export async function createSyncedRuntime({ adapters }: FakeDevice): Promise<Runtime> {
  const runtime = await createRuntime(adapters);
  await signInTestUser(runtime);
  await requestSync(runtime, 'signIn');
  return runtime;
}

/** Throws unless the sign-in succeeds. */
export async function signInTestUser(
  runtime: Runtime,
  { username, password }: Schemas['UserInput'] = COLLECTOR_USER,
  apiUrl = runtime.adapters.defaultApiUrl,
): Promise<void> {
  const failure = await signIn(runtime, { apiUrl, username, password });
  if (failure) throw new Error(`signIn of username=${username} returned ${failure}`);
}
