import { createLoadedDatabase } from './devDatabase';
import { createTestDatabaseName, dropDatabase, hasDatabase } from '../go-server/database';
import { SERVER_START_TIMEOUT_MS } from '../go-server/goServer';

const databaseName = createTestDatabaseName();

afterAll(() => Promise.all([databaseName, `${databaseName}_loading`].map(dropDatabase)));

test(
  'the database exists only after a load that completes',
  async () => {
    const failedLoad = createLoadedDatabase(databaseName, () => Promise.reject(new Error('interrupted')));
    await expect(failedLoad).rejects.toThrow('interrupted');
    expect(await hasDatabase(databaseName)).toBe(false);

    await createLoadedDatabase(databaseName, () => Promise.resolve());
    expect(await hasDatabase(databaseName)).toBe(true);
  },
  SERVER_START_TIMEOUT_MS,
);
