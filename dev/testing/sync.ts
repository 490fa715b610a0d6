import type { OutboxItem } from '../../src/domain/sync/outboxItem';
import type { Runtime } from '../../src/services/runtime';
import type { FakeServer } from '../fake-server/fakeServer';
import type { FakeDevice } from '../fakes/device';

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
