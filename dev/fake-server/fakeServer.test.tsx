// The .tsx extension runs these tests under jest-expo, where the screen tests use the fake server.
import { FAULTS_PATH } from './fakeServer';
import { serveFakeServer } from './httpServer';
import { createCollectorClient } from '../api-client/collectorClient';
import type { RunningServer, ServerConnection } from '../api-client/types';
import { buildVenue } from '../testing/builders';
import { createFakeOffice } from '../testing/fakeOffice';
import { buildTestReading, buildTestSubmission, JPEG_BYTES } from '../testing/submissions';

async function createFixture() {
  const { server, office } = await createFakeOffice({ venues: [buildVenue(), buildVenue({ id: 'V002' })] });
  const collector = await createCollectorClient(server);
  return { server, office, collector, visit: buildTestSubmission({ userId: collector.login.user.id }) };
}

function requestHealth(server: ServerConnection, signal?: AbortSignal): Promise<Response> {
  return server.fetch(`${server.baseUrl}/healthz`, { signal });
}

test('a status fault for one venue leaves other venues unaffected', async () => {
  const { server, collector, visit } = await createFixture();
  server.addFault({ type: 'status', status: 500, venueId: 'V001' });

  await expect(collector.submitVisit(visit)).rejects.toMatchObject({ status: 500, code: 'internal_error' });
  await expect(collector.submitVisit({ ...visit, venueId: 'V002' })).resolves.toMatchObject({ status: 201 });
});

test('a fault ends after its count', async () => {
  const { server } = await createFixture();
  server.addFault({ type: 'status', status: 503, count: 1 });

  expect((await requestHealth(server)).status).toBe(503);
  expect((await requestHealth(server)).status).toBe(200);
});

test.each([
  { type: 'dropRequest', expectedDebtCents: 0 },
  { type: 'dropResponse', expectedDebtCents: 40_000 },
] as const)('$type fails the request and leaves a debt of $expectedDebtCents', async (testCase) => {
  const { server, office, collector, visit } = await createFixture();
  server.addFault({ type: testCase.type, path: '/visits' });

  await expect(collector.submitVisit(visit)).rejects.toThrow('fetch failed');

  expect((await office.getVenue('V001')).residualDebtCents).toBe(testCase.expectedDebtCents);
});

test('an html fault answers with a page', async () => {
  const { server } = await createFixture();
  server.addFault({ type: 'html' });

  const response = await requestHealth(server);

  expect([response.status, response.headers.get('Content-Type')]).toEqual([200, 'text/html']);
});

test('a delayed request fails when the client aborts it', async () => {
  const { server } = await createFixture();
  server.addFault({ type: 'delay', delayMs: 3_600_000 });

  await expect(requestHealth(server, AbortSignal.timeout(10))).rejects.toThrow('fetch failed');
});

test('a reject fault rejects a visit after acknowledging it', async () => {
  const { server, collector, visit } = await createFixture();
  server.addFault({ type: 'reject', reason: 'Check the in meter' });

  await collector.submitVisit(visit);

  expect((await collector.getVisitChanges()).visits).toMatchObject([
    { state: 'rejected', rejectReason: 'Check the in meter' },
  ]);
});

test('a restored backup lacks the later visits', async () => {
  const { server, collector, visit } = await createFixture();
  const backup = server.createBackup();
  await collector.submitVisit(visit);

  server.restoreBackup(backup);

  expect((await collector.getVisitChanges()).visits).toEqual([]);
});

test("expiring the collectors' tokens leaves the office signed in", async () => {
  const { server, office, collector } = await createFixture();

  server.expireCollectorTokens();

  await expect(collector.getMasterData()).rejects.toMatchObject({ status: 401, code: 'token_invalid' });
  await expect(office.getMasterData()).resolves.toHaveProperty('venues');
});

describe('over HTTP', () => {
  let httpServer: RunningServer;
  beforeEach(async () => {
    httpServer = await serveFakeServer((await createFakeOffice()).server);
  });
  afterEach(() => httpServer.stop());

  const sendFaultsRequest = (method: string, body?: object) =>
    fetch(httpServer.baseUrl + FAULTS_PATH, { method, body: JSON.stringify(body) });

  test('a photo is returned as it was sent', async () => {
    const collector = await createCollectorClient(httpServer);
    const photoId = crypto.randomUUID();
    const visit = buildTestSubmission({
      userId: collector.login.user.id,
      readings: [buildTestReading({ photoId })],
    });

    await collector.submitVisit(visit, { [photoId]: JPEG_BYTES });

    expect(await collector.getPhoto(photoId)).toEqual(JPEG_BYTES);
  });

  test('a posted fault applies until it is deleted', async () => {
    await sendFaultsRequest('POST', { type: 'dropRequest' });
    await expect(requestHealth(httpServer)).rejects.toMatchObject({ message: 'fetch failed' });

    await sendFaultsRequest('DELETE');
    expect((await requestHealth(httpServer)).status).toBe(200);
  });

  test('an invalid fault is refused with the name of the field', async () => {
    const response = await sendFaultsRequest('POST', { type: 'delay', delayMs: 'long' });

    expect(await response.json()).toMatchObject({ status: 422, detail: expect.stringContaining('delayMs') });
  });
});
