import { createApiClient } from './client';
import { createFakeDevice } from '../../dev/fakes/device';
import { buildVenue } from '../../dev/testing/builders';
import { buildTestSubmission } from '../../dev/testing/submissions';

async function createTestClient(fetch, options = {}) {
  const { adapters } = await createFakeDevice({ fetch });
  return createApiClient(adapters, { apiUrl: 'https://office.example.com/api', token: 'abc', ...options });
}

async function captureLogOutRequest() {
  const fetch = jest.fn(async () => new Response(null, { status: 204 }));
  await (await createTestClient(fetch)).logOut();
  return fetch.mock.calls[0][0];
}

afterEach(() => jest.useRealTimers());

test('sends the bearer token to the address', async () => {
  const request = await captureLogOutRequest();

  expect(request.url).toBe('https://office.example.com/api/auth/logout');
  expect(request.headers.get('Authorization')).toBe('Bearer abc');
});

test('follows no redirect', async () => {
  const request = await captureLogOutRequest();

  expect(request.redirect).toBe('manual');
});

test.each([
  ['headers', () => new Promise(() => undefined)],
  ['body', async () => new Response(new ReadableStream())],
])('times out after 20 s without the response %s', async (_, fetch) => {
  const client = await createTestClient(fetch);
  const handleError = jest.fn();
  jest.useFakeTimers();
  client.fetchMasterData().catch(handleError);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(handleError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test.each([
  ['a page', new Response('<html>')],
  ['an empty body', new Response('')],
  ['other JSON', Response.json({ ok: true })],
  ['a redirect', new Response(null, { status: 302, headers: { Location: 'https://portal.example.com' } })],
  ['a 401 page', new Response('<html>', { status: 401 })],
  ["a proxy's 401 JSON", Response.json({ error: 'unauthorized' }, { status: 401 })],
])('reports %s as an invalid response', async (_, response) => {
  const client = await createTestClient(async () => response);

  await expect(client.fetchMasterData()).rejects.toMatchObject({ code: 'invalid_response' });
});

describe('an acknowledgement', () => {
  const submission = buildTestSubmission({ userId: 'user', revision: 2 });

  async function submitVisit(overrides) {
    const body = {
      id: submission.id,
      revision: 2,
      state: 'accepted',
      previousReadings: [],
      missingPhotoIds: [],
      refusedPhotoIds: [],
      venue: buildVenue(),
      machines: [],
      ...overrides,
    };
    return (await createTestClient(async () => Response.json(body, { status: 201 }))).submitVisit(submission);
  }

  test('with status 201 is a new revision', async () => {
    await expect(submitVisit({})).resolves.toMatchObject({ isNewRevision: true });
  });

  test.each([{ id: 'another-visit' }, { revision: 1 }])(
    'with %j is an invalid response',
    async (overrides) => {
      await expect(submitVisit(overrides)).rejects.toMatchObject({ code: 'invalid_response' });
    },
  );
});

test('a cancelled client sends nothing', async () => {
  const fetch = jest.fn();
  const client = await createTestClient(fetch, { signal: AbortSignal.abort() });

  await expect(client.fetchMasterData()).rejects.toThrow('cancelSignal is aborted');
  expect(fetch).not.toHaveBeenCalled();
});
