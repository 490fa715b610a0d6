import type { ServerConnection } from '../api-client/types';
import { dropDatabase, renameDatabase } from '../go-server/database';
import { initializeDatabase, startGoServer } from '../go-server/goServer';

/** Loads under a temporary name, so that `databaseName` exists only once it is complete. */
export async function createLoadedDatabase(
  databaseName: string,
  loadData: (server: ServerConnection) => Promise<unknown>,
): Promise<void> {
  const temporaryName = `${databaseName}_loading`;
  await dropDatabase(temporaryName);
  await initializeDatabase(temporaryName);
  const server = await startGoServer(temporaryName);
  await loadData(server).finally(server.stop);
  await renameDatabase(temporaryName, databaseName);
}
