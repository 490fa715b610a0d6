import { readdirSync } from 'node:fs';
import path from 'node:path';

import { loadPhoneFixture, readPhoneTables } from './phoneFixture';
import { loadServerFixture, readServerSchema, readServerTables } from './serverFixture';
import { version as currentVersion } from '../../package.json';
import { listVisitsByState } from '../../src/db/repositories/visitRepository';
import { requireSession } from '../../src/services/runtime';
import { createRuntime } from '../../src/services/startup';
import { countPendingRecords } from '../../src/services/sync/overview';
import { requestSync } from '../../src/services/sync/scheduler';
import { createOfficeClient } from '../api-client/officeClient';
import { createTestDatabaseName, dropDatabase } from '../go-server/database';
import { initializeDatabase, SERVER_START_TIMEOUT_MS, startGoServer } from '../go-server/goServer';
import { signInTestUser } from '../testing/connectedPhone';
import { createOfflinePhone } from '../testing/phone';
import { closeCorrection, closeTestVisit } from '../testing/visits';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');
const versions = readdirSync(FIXTURES_DIRECTORY).filter((name) => !name.startsWith('.'));

test("package.json's version has a fixture", () => {
  expect(versions).toContain(currentVersion);
});

const freshDatabaseName = createTestDatabaseName();
beforeAll(() => initializeDatabase(freshDatabaseName), SERVER_START_TIMEOUT_MS);
afterAll(() => dropDatabase(freshDatabaseName));

describe.each(versions)('after an upgrade from %s', (version) => {
  const directory = path.join(FIXTURES_DIRECTORY, version);
  const databaseName = createTestDatabaseName();
  let server, office, releasedServerTables, migratedServerTables;

  beforeAll(async () => {
    await loadServerFixture(directory, databaseName);
    releasedServerTables = await readServerTables(databaseName);
    server = await startGoServer(databaseName);
    migratedServerTables = await readServerTables(databaseName);
    office = await createOfficeClient(server);
  }, SERVER_START_TIMEOUT_MS);

  afterAll(async () => {
    await server?.stop();
    await dropDatabase(databaseName);
  });

  /** Signs in again, because the fixture's token expires. Returns the fixture's visit in `state`. */
  async function upgradePhone(state) {
    const { adapters } = await loadPhoneFixture(directory, server.baseUrl);
    const runtime = await createRuntime(adapters);
    await signInTestUser(runtime);
    return { runtime, visit: listVisitsByState(runtime.db, requireSession(runtime), state)[0] };
  }

  // These two fail when a migration is edited after the fixture was written.
  test('the server has the schema of a fresh install', async () => {
    expect(await readServerSchema(databaseName)).toEqual(await readServerSchema(freshDatabaseName));
  });

  test('the phone has the schema of a fresh install', async () => {
    const readSchema = ({ db }) => db.getAllSync('SELECT sql FROM sqlite_schema ORDER BY name', []);
    const { adapters } = await loadPhoneFixture(directory, server.baseUrl);

    const runtime = await createRuntime(adapters);

    expect(readSchema(runtime)).toEqual(readSchema((await createOfflinePhone()).runtime));
  });

  test('the server has every row', () => {
    expect(releasedServerTables.visits.length).toBeGreaterThan(0);
    expect(migratedServerTables).toMatchObject(matchAllRows(releasedServerTables));
  });

  test('the phone has every row', async () => {
    const { adapters } = await loadPhoneFixture(directory, server.baseUrl);
    const releasedTables = readPhoneTables(adapters.openDatabase());

    const { db } = await createRuntime(adapters);

    expect(releasedTables.visits.length).toBeGreaterThan(0);
    expect(readPhoneTables(db)).toMatchObject(matchAllRows(releasedTables));
  });

  test('the app reopens signed in', async () => {
    const { adapters } = await loadPhoneFixture(directory, server.baseUrl);

    const { authStore } = await createRuntime(adapters);

    expect(authStore.getState()).toMatchObject({
      session: { user: { username: 'l.conti' } },
      token: expect.any(String),
    });
  });

  test('the pending visit is sent, with its photo and its day report', async () => {
    const { runtime, visit } = await upgradePhone('closed');
    expect(countPendingRecords(runtime)).toBe(2);

    await requestSync(runtime, 'signIn');

    expect(countPendingRecords(runtime)).toBe(0);
    expect((await office.getVenue(visit.venueId)).residualDebtCents).toBe(10_000);
    expect((await office.getPhoto(visit.submission.readings[0].photoId)).length).toBeGreaterThan(0);
  });

  test('the open visit closes with its reading and the next receipt number', async () => {
    const { runtime, visit } = await upgradePhone('open');

    closeTestVisit(runtime, visit.id);
    await requestSync(runtime, 'signIn');

    expect(await office.getVisit(visit.id)).toMatchObject({
      receiptNumber: expect.stringMatching(/-000004$/),
      totals: { amountDueCents: 40_000 },
    });
  });

  test('the rejected visit is corrected as revision 2, which replaces its debt', async () => {
    const { runtime, visit } = await upgradePhone('rejected');

    closeCorrection(runtime, visit.id, { machineId: 'M002', in: 3500 });
    await requestSync(runtime, 'signIn');

    expect(await office.getVisit(visit.id)).toMatchObject({ state: 'accepted', revision: 2 });
    expect((await office.getVenue(visit.venueId)).residualDebtCents).toBe(80_000);
  });
});

/** Allows added rows and added columns. */
function matchAllRows(rowsByTable) {
  return Object.fromEntries(
    Object.entries(rowsByTable).map(([name, rows]) => [
      name,
      expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
    ]),
  );
}
