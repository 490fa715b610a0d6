import { forwardRequest } from './forwardRequest';
import { countPendingRecords } from '../../src/services/sync/overview';
import { requestSync } from '../../src/services/sync/scheduler';
import { createFakeDevice } from '../fakes/device';
import { copyDatabase, createTestDatabaseName, dropDatabase, queryDatabase } from '../go-server/database';
import { initializeDatabase, SERVER_START_TIMEOUT_MS, startGoServer } from '../go-server/goServer';
import { loadOfficeData } from '../seed/officeData';
import { buildRoute } from '../testing/builders';
import { createSyncedRuntime } from '../testing/connectedPhone';
import { createHandOver } from '../testing/dayReports';
import { createVisitWithPhotos } from '../testing/photos';
import { createCashVisit } from '../testing/visits';

const CONTENT_QUERY = `
  SELECT ARRAY(SELECT visit_id FROM visit_revisions ORDER BY 1) AS "visitIds",
         ARRAY(SELECT id || md5(content) FROM photos ORDER BY 1) AS photos,
         ARRAY(SELECT content::text FROM day_reports ORDER BY id) AS "dayReports",
         (SELECT residual_debt_cents::int FROM venues) AS "debtCents"`;

const databaseName = createTestDatabaseName();
const backupName = createTestDatabaseName();
let server;

beforeAll(async () => {
  await initializeDatabase(databaseName);
  server = await startGoServer(databaseName);
}, SERVER_START_TIMEOUT_MS);

afterAll(async () => {
  await server?.stop();
  await Promise.all([databaseName, backupName].map(dropDatabase));
});

async function createBackup() {
  await server.stop();
  await copyDatabase(databaseName, backupName);
  server = await startGoServer(databaseName);
}

async function restoreBackup() {
  await server.stop();
  server = await startGoServer(backupName);
}

test('a phone resends, once, the visits, photos and day reports that a restored server lacks', async () => {
  await loadOfficeData(server, buildRoute(1));
  const device = await createFakeDevice({
    defaultApiUrl: server.baseUrl,
    fetch: (request) => forwardRequest(request, server),
  });
  const runtime = await createSyncedRuntime(device);
  createCashVisit(runtime, 30_000);
  createHandOver(runtime);
  await requestSync(runtime, 'newRecord');
  await createBackup();
  createCashVisit(runtime, 4_000);
  await createVisitWithPhotos(runtime, 2);
  createHandOver(runtime);
  await requestSync(runtime, 'newRecord');
  await restoreBackup();

  await requestSync(runtime, 'manual');
  await requestSync(runtime, 'manual');

  const [content] = await queryDatabase(backupName, CONTENT_QUERY);
  expect([content]).toEqual(await queryDatabase(databaseName, CONTENT_QUERY));
  expect([content.visitIds.length, content.photos.length, content.dayReports.length]).toEqual([3, 2, 2]);
  expect([content.debtCents, countPendingRecords(runtime)]).toEqual([6_000, 0]);
});
