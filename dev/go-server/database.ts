import { userInfo } from 'node:os';

import { Client, defaults, escapeIdentifier } from 'pg';

import { SetupError } from '../setupError';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

// pg's default role is $USER, which can be unset. The Go server's driver asks the operating system.
defaults.user = userInfo().username;

/** The URL of database `name` on the server of DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(getAdminUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export function createTestDatabaseName(): string {
  return `tallyroute_test_${crypto.randomUUID().replaceAll('-', '')}`;
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rowCount } = await executeStatement('SELECT FROM pg_database WHERE datname = $1', [name]);
  return rowCount === 1;
}

export async function createDatabase(name: string): Promise<void> {
  await executeStatement(`CREATE DATABASE ${escapeIdentifier(name)}`);
}

/** `sourceName` must have no connections. */
export async function copyDatabase(sourceName: string, name: string): Promise<void> {
  await executeStatement(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(sourceName)}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await executeStatement(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}

export async function renameDatabase(name: string, newName: string): Promise<void> {
  await executeStatement(`ALTER DATABASE ${escapeIdentifier(name)} RENAME TO ${escapeIdentifier(newName)}`);
}

/** Runs `statement` on its own connection to database `name`. */
export async function queryDatabase<Row>(name: string, statement: string): Promise<Row[]> {
  const client = new Client(getDatabaseUrl(name));
  await client.connect();
  try {
    return (await client.query(statement)).rows as Row[];
  } finally {
    await client.end();
  }
}

function getAdminUrl(): string {
  const url = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  // pg would take the host of "HOST:PORT" for a scheme, and connect to its own default server.
  if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url)) throw createConnectionError('invalid URL');
  return url;
}

function createConnectionError(reason?: string): SetupError {
  return new SetupError(
    `Cannot use PostgreSQL (${reason}): set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/postgres, with a role that can create databases.`,
  );
}

async function executeStatement(statement: string, values: string[] = []) {
  const client = new Client({
    connectionString: getAdminUrl(),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw createConnectionError(message || code);
  } finally {
    await client.end();
  }
}
