import { forwardRequest } from './forwardRequest';
import { requestSync } from '../../src/services/sync/scheduler';
import { createFakeDevice } from '../fakes/device';
import { createTestDatabaseName, dropDatabase } from '../go-server/database';
import { initializeDatabase, SERVER_START_TIMEOUT_MS, startGoServer } from '../go-server/goServer';
import { loadOfficeData } from '../seed/officeData';
import { buildRoute } from '../testing/builders';
import { createSyncedRuntime } from '../testing/connectedPhone';
import { createHandOver } from '../testing/dayReports';
import { createVisitWithPhotos } from '../testing/photos';
import { createClosedVisit, getStoredVisit } from '../testing/visits';

const databaseName = createTestDatabaseName();
let servers = [];
let office;

beforeAll(async () => {
  await initializeDatabase(databaseName);
  servers = await Promise.all([startGoServer(databaseName), startGoServer(databaseName)]);
  office = await loadOfficeData(servers[0], buildRoute(2));
}, SERVER_START_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await dropDatabase(databaseName);
});

async function signInAtFirstProcess() {
  return createSyncedRuntime(await createFakeDevice({ defaultApiUrl: servers[0].baseUrl }));
}

test('a visit and a day report that reach both processes at once are stored once', async () => {
  const runtime = await signInAtFirstProcess();
  const outcomes = [];
  runtime.adapters.fetch = async (request) => {
    const responses = await Promise.all(servers.map((server) => forwardRequest(request.clone(), server)));
    outcomes.push(...responses.map(({ status, url }) => `${status} ${new URL(url).pathname}`));
    return responses[0];
  };
  const { visitId } = await createVisitWithPhotos(runtime, 1);
  createHandOver(runtime);

  await requestSync(runtime, 'newRecord');

  expect(outcomes.filter((outcome) => !outcome.startsWith('200'))).toEqual([
    '201 /visits',
    '201 /day-reports',
  ]);
  expect(getStoredVisit(runtime, visitId)).toMatchObject({ state: 'synced', lostPhotoIds: [] });
  expect((await office.getVenue('V001')).residualDebtCents).toBe(40_000);
});

test("one process's token and cursor fetch a rejection from the other", async () => {
  const runtime = await signInAtFirstProcess();
  const visitId = createClosedVisit(runtime, { machineId: 'M002' }, 'V002');
  await requestSync(runtime, 'newRecord');
  await office.rejectVisit(visitId, { revision: 1, reason: 'Check the in meter' });
  runtime.adapters.fetch = (request) => forwardRequest(request, servers[1]);

  await requestSync(runtime, 'foreground');

  expect(getStoredVisit(runtime, visitId).state).toBe('rejected');
});
