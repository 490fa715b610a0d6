// The entry point of `npm run fixture`. It writes the stored data of package.json's version.
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { writePhoneFixture } from './phoneFixture';
import { createFixtureRecords } from './records';
import { writeServerFixture } from './serverFixture';
import { version } from '../../package.json';
import { startTestServer } from '../go-server/goServer';
import { exitWithError, SetupError } from '../setupError';

async function writeFixture(): Promise<void> {
  const directory = path.join(__dirname, 'fixtures', version);
  if (existsSync(directory)) {
    throw new SetupError(
      `${directory} exists: raise the version, or delete the directory if it is unreleased.`,
    );
  }
  const server = await startTestServer();
  try {
    const device = await createFixtureRecords(server);
    mkdirSync(directory, { recursive: true });
    writeServerFixture(directory, server.databaseName);
    await writePhoneFixture(directory, device);
    console.log(`Wrote ${directory}`);
  } finally {
    await server.stop();
  }
}

writeFixture().catch(exitWithError);
