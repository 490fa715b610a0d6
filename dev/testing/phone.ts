import { buildLoginResult, buildMachine, buildVenue } from './builders';
import { upsertMachines } from '../../src/db/repositories/machineRepository';
import { upsertVenues } from '../../src/db/repositories/venueRepository';
import type { Machine, Venue } from '../../src/domain/types';
import { startSession } from '../../src/services/auth/session';
import { runTransaction, type Runtime } from '../../src/services/runtime';
import { createRuntime } from '../../src/services/startup';
import { createFakeDevice, type FakeDevice } from '../fakes/device';

export const TEST_API_URL = 'https://office.example.com';

export interface MasterRows {
  venues?: Venue[];
  machines?: Machine[];
}

/** A signed-in phone with master data and no network. By default it has V001 and M001. */
export async function createOfflinePhone({
  venues = [buildVenue()],
  machines = [buildMachine()],
}: MasterRows = {}): Promise<{ device: FakeDevice; runtime: Runtime }> {
  const device = await createFakeDevice({
    fetch: () => Promise.reject(new TypeError('fetch failed: no server')),
  });
  device.conditions.setState({ networkType: 'none' });
  const runtime = await createRuntime(device.adapters);
  await startSession(runtime, TEST_API_URL, buildLoginResult());
  storeMasterRows(runtime, { venues, machines });
  return { device, runtime };
}

/** Stores rows as a master fetch does. */
export function storeMasterRows(runtime: Runtime, { venues = [], machines = [] }: MasterRows): void {
  runTransaction(runtime, () => {
    upsertVenues(runtime.db, venues);
    upsertMachines(runtime.db, machines);
  });
}
