// The entry point of `npm run dev` and `npm run dev:fake`.
import type { ChildProcess } from 'node:child_process';

import { createLoadedDatabase } from './devDatabase';
import { IS_EXPO_INTERACTIVE, startExpoCli, waitForPreview } from './expo';
import { assertPortIsFree, getLanAddress } from './network';
import { parseOptions } from './options';
import { renderQrCode } from './qrCode';
import type { ListenOptions } from '../api-client/types';
import { waitForSuccess } from '../childProcess';
import { FakeServer, FAULTS_PATH } from '../fake-server/fakeServer';
import { serveFakeServer } from '../fake-server/httpServer';
import { dropDatabase, hasDatabase } from '../go-server/database';
import { startGoServer } from '../go-server/goServer';
import { loadDemoData } from '../seed/demoData';
import { COLLECTOR_USER, OFFICE_USER, SECOND_COLLECTOR_USER } from '../seed/users';
import { exitWithError } from '../setupError';

const DATABASE_NAME = 'tallyroute_dev';

async function startDevServers(): Promise<void> {
  const { usesFakeServer, resetsDatabase, apiPort, expoPort } = parseOptions(process.argv.slice(2));
  await assertPortIsFree(apiPort, 'api-port');
  await assertPortIsFree(expoPort, 'expo-port');

  const allowedOrigins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${expoPort}`);
  const listenOptions = { host: '0.0.0.0', port: apiPort, allowedOrigins };
  await (usesFakeServer ? startFakeApi(listenOptions) : startGoApi(listenOptions, resetsDatabase));

  const lanAddress = getLanAddress();
  const expoGoUrl = `exp://${lanAddress}:${expoPort}`;
  const localApiUrl = `http://127.0.0.1:${apiPort}`;
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${lanAddress}:${apiPort}`;
  const previewUrl = `http://localhost:${expoPort}/preview.html`;
  const expo = await startExpoCli(['start', '--port', String(expoPort)], {
    EXPO_PUBLIC_API_URL: phoneApiUrl,
    EXPO_PUBLIC_PREVIEW_API_URL: localApiUrl,
  });
  exitWithProcess(expo);

  await waitForPreview(expo, previewUrl);
  if (!IS_EXPO_INTERACTIVE) console.log(renderQrCode(expoGoUrl));
  printTable([
    ['Preview', previewUrl],
    usesFakeServer ? ['Faults', localApiUrl + FAULTS_PATH] : ['Console', `${localApiUrl}/console`],
    ['Phone', `${expoGoUrl} (the QR code), with the server at ${phoneApiUrl}`],
    ...[COLLECTOR_USER, SECOND_COLLECTOR_USER, OFFICE_USER].map(({ username, password, role }) => [
      'Login',
      `${username}, password ${password} (${role})`,
    ]),
  ]);
}

async function startFakeApi(listenOptions: ListenOptions): Promise<void> {
  const server = new FakeServer();
  await loadDemoData(server);
  await serveFakeServer(server, listenOptions);
}

async function startGoApi(listenOptions: ListenOptions, resetsDatabase: boolean): Promise<void> {
  if (resetsDatabase) await dropDatabase(DATABASE_NAME);
  const isLoaded = await hasDatabase(DATABASE_NAME);
  console.log(isLoaded ? 'Building the server…' : `Building the server and loading ${DATABASE_NAME}…`);
  if (!isLoaded) await createLoadedDatabase(DATABASE_NAME, loadDemoData);
  exitWithProcess((await startGoServer(DATABASE_NAME, listenOptions)).process);
}

/** Exiting terminates the other child processes. */
function exitWithProcess(child: ChildProcess): void {
  waitForSuccess(child).then(() => process.exit(), exitWithError);
}

function printTable(rows: string[][]): void {
  console.log(['', ...rows.map(([label = '', value]) => `  ${label.padEnd(9)}${value}`), ''].join('\n'));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
startDevServers().catch(exitWithError);
