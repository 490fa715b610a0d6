import type { ChildProcess, SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { copyFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { createDatabase, createTestDatabaseName, dropDatabase, getDatabaseUrl } from './database';
import type { ListenOptions, RunningServer } from '../api-client/types';
import { PROJECT_DIRECTORY, startProcess, stopProcess, waitForSuccess } from '../childProcess';
import { OFFICE_USER } from '../seed/users';

/** For a test hook that starts the server. It covers compiling with an empty build cache. */
export const SERVER_START_TIMEOUT_MS = 600_000;

const PRODUCTION_PACKAGE = './cmd/tallyroute';

export interface GoServer extends RunningServer {
  process: ChildProcess;
}

interface BinaryOptions {
  /** The entry point, relative to server/. */
  mainPackage?: string;
  /** A result of `installBinary`, to run instead of the build in server/bin. */
  binaryPath?: string;
}

interface GoServerOptions extends ListenOptions, BinaryOptions {
  env?: Record<string, string>;
}

const binaryPathsByPackage = new Map<string, Promise<string>>();

/** Starts the Go server on a new database that has only OFFICE_USER. `stop` drops the database. */
export async function startTestServer(
  options: GoServerOptions = {},
): Promise<RunningServer & { databaseName: string }> {
  const databaseName = createTestDatabaseName();
  try {
    await initializeDatabase(databaseName, options.binaryPath);
    const server = await startGoServer(databaseName, options);
    return { ...server, databaseName, stop: () => server.stop().then(() => dropDatabase(databaseName)) };
  } catch (error) {
    await dropDatabase(databaseName);
    throw error;
  }
}

/** Creates and migrates a database, and adds OFFICE_USER. */
export async function initializeDatabase(databaseName: string, binaryPath?: string): Promise<void> {
  await createDatabase(databaseName);
  const { username, displayName, role, password } = OFFICE_USER;
  const args = ['create-user', '--username', username, '--display-name', displayName, '--role', role];
  const child = await startBinary({ binaryPath }, args, {
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(databaseName), LOG_LEVEL: 'warn' },
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  child.stdin?.end(password);
  await waitForSuccess(child);
}

/** Resolves once the server has applied its migrations and listens. */
export async function startGoServer(
  databaseName: string,
  { host = '127.0.0.1', port = 0, allowedOrigins = [], env, ...binaryOptions }: GoServerOptions = {},
): Promise<GoServer> {
  const child = await startBinary(binaryOptions, ['serve'], {
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      LISTEN_ADDRESS: `${host}:${port}`,
      CORS_ALLOWED_ORIGINS: allowedOrigins.join(','),
      LOG_LEVEL: 'info',
      ...env,
    },
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  const baseUrl = `http://127.0.0.1:${await readListeningPort(child)}`;
  return { baseUrl, fetch, process: child, stop: () => stopProcess(child) };
}

/** Copies the production binary to `directory`, and returns the copy's path. */
export async function installBinary(directory: string): Promise<string> {
  const sourcePath = await getBinaryPath(PRODUCTION_PACKAGE);
  const binaryPath = path.join(directory, path.basename(sourcePath));
  await copyFile(sourcePath, binaryPath);
  return binaryPath;
}

/** The working directory is the binary's own. */
async function startBinary(
  { binaryPath, mainPackage = PRODUCTION_PACKAGE }: BinaryOptions,
  args: string[],
  options: SpawnOptions,
): Promise<ChildProcess> {
  const command = binaryPath ?? (await getBinaryPath(mainPackage));
  return startProcess(command, args, { cwd: path.dirname(command), ...options });
}

/** Takes the port from the server's log, and forwards every line above the INFO level. */
function readListeningPort(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    waitForSuccess(child).catch(reject);
    createInterface(child.stderr!).on('line', (line) => {
      const port = /"msg":"listening","address":"[^"]*:(\d+)"/.exec(line)?.[1];
      if (port) resolve(port);
      if (!line.includes('"level":"INFO"')) process.stderr.write(`${line}\n`);
    });
  });
}

/** Builds `mainPackage` on the first call. */
export function getBinaryPath(mainPackage: string): Promise<string> {
  const binaryPath = binaryPathsByPackage.get(mainPackage) ?? buildBinary(mainPackage);
  binaryPathsByPackage.set(mainPackage, binaryPath);
  return binaryPath;
}

// The rename is atomic, so parallel test workers never run a partly written file.
async function buildBinary(mainPackage: string): Promise<string> {
  const binaryPath = path.join(PROJECT_DIRECTORY, 'server/bin', path.basename(mainPackage));
  const outputPath = `${binaryPath}-${process.pid}`;
  // Go skips linking when the output file is already current.
  if (existsSync(binaryPath)) await copyFile(binaryPath, outputPath);
  const args = ['-C', 'server', 'build', '-buildvcs=false', '-o', outputPath, mainPackage];
  await waitForSuccess(await startProcess('go', args, { stdio: 'inherit' }));
  await rename(outputPath, binaryPath);
  return binaryPath;
}
