import { buildMachine, buildVenue } from './builders';
import type { MasterRows } from './phone';
import { createTestPhoto } from './photos';
import { closeTestVisit, createOpenVisit, saveTestReading } from './visits';
import type { OutboxItem } from '../../src/domain/sync/outboxItem';
import type { MeterEntry } from '../../src/domain/visit/types';
import type { Runtime } from '../../src/services/runtime';
import { saveRecord } from '../../src/services/visit/editing';
import type { FakeServer } from '../fake-server/fakeServer';
import type { FakeDevice } from '../fakes/device';

/** V001 with M001, V002 with M002, and so on. */
export function buildRoute(venueCount: number): Required<MasterRows> {
  const suffixes = Array.from({ length: venueCount }, (_, index) => String(index + 1).padStart(3, '0'));
  return {
    venues: suffixes.map((suffix) => buildVenue({ id: `V${suffix}` })),
    machines: suffixes.map((suffix) => buildMachine({ id: `M${suffix}`, venueId: `V${suffix}` })),
  };
}

/** Closes a visit at V001 with one expense for each photo. */
export async function createVisitWithPhotos(runtime: Runtime, photoCount: number) {
  const visitId = createOpenVisit(runtime);
  const photoIds = await Promise.all(Array.from({ length: photoCount }, () => createTestPhoto(runtime)));
  for (const photoId of photoIds) {
    saveRecord(runtime, visitId, 'cashOps', {
      id: crypto.randomUUID(),
      type: 'expense',
      amountCents: 100,
      photoId,
    });
  }
  closeTestVisit(runtime, visitId);
  return { visitId, photoIds };
}

/** Changes a rejected visit's reading and closes it as its next revision. */
export function closeCorrection(runtime: Runtime, visitId: string, entry: Partial<MeterEntry>): void {
  saveTestReading(runtime, visitId, entry);
  closeTestVisit(runtime, visitId);
}

export async function listStoredOutboxItems({ adapters }: FakeDevice): Promise<OutboxItem[]> {
  const keys = (await adapters.keyValueStorage.getAllKeys()).filter((key) => key.startsWith('outbox/'));
  const entries = await adapters.keyValueStorage.multiGet(keys);
  return entries.map(([, json]) => JSON.parse(json ?? '') as OutboxItem);
}

/** The visit id of each submission that reached the server, oldest first. */
export function listSubmittedVisitIds({ requests }: FakeServer): string[] {
  return requests.flatMap(({ visit }) => visit?.id ?? []);
}

/** Passes each response for `path` through `intercept` before the app receives it. */
export function interceptResponses(
  { adapters }: FakeDevice,
  path: string,
  intercept: (response: Response) => Response | Promise<Response>,
): void {
  const sendRequest = adapters.fetch;
  adapters.fetch = async (input, init) => {
    const request = new Request(input, init);
    const response = await sendRequest(request);
    return new URL(request.url).pathname === path ? intercept(response) : response;
  };
}

/** Resolves once the server has answered the next request for `path`, to the function that delivers the answer. */
export function suspendNextResponse(device: FakeDevice, path: string): Promise<() => void> {
  let isFirstResponse = true;
  return new Promise((resolveSuspension) => {
    interceptResponses(device, path, (response) => {
      if (!isFirstResponse) return response;
      isFirstResponse = false;
      return new Promise((resolveResponse) => resolveSuspension(() => resolveResponse(response)));
    });
  });
}

/** Waits for the runs that the scheduler has started. */
export async function waitForSync({ syncStore }: Runtime): Promise<void> {
  await syncStore.getState().activeSync;
}
