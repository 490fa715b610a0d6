import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { AppPage } from './appPage';
import { ConsolePage } from './consolePage';
import type { OfficeClient } from '../../dev/api-client/officeClient';
import type { RunningServer } from '../../dev/api-client/types';
import { installBinary, SERVER_START_TIMEOUT_MS, startTestServer } from '../../dev/go-server/goServer';
import { loadDemoData } from '../../dev/seed/demoData';
import { loadOfficeData, type OfficeRows } from '../../dev/seed/officeData';
import { buildMachine, buildVenue } from '../../dev/testing/builders';

const CONSOLE_VIEWPORT = { width: 1440, height: 900 };
/** Chromium logs this for a request that `context.setOffline` interrupts. */
const OFFLINE_ERROR_CODE = 'net::ERR_INTERNET_DISCONNECTED';

interface WorkerFixtures {
  /** The built server, alone in a temporary directory outside the checkout. */
  binaryPath: string;
}

interface Fixtures {
  /** The Go server, on a database of this test's own. */
  server: RunningServer;
  /** A fresh install that shows Sign-in. */
  app: AppPage;
  /** The console's sign-in page, in a browser context of its own. */
  officeConsole: ConsolePage;
}

interface OfficeDataFixtures {
  /** What the server starts with. Set it with `test.use`; the default is V001 and M001. */
  officeData: OfficeRows | 'demo';
  office: OfficeClient;
}

/** Starts from an empty database and one `create-user`. */
export const emptyOfficeTest = baseTest.extend<Fixtures, WorkerFixtures>({
  baseURL: process.env.PREVIEW_ORIGIN,

  binaryPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'tallyroute-'));
      try {
        await provideFixture(await installBinary(directory));
      } finally {
        await rm(directory, { recursive: true });
      }
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  server: async ({ baseURL, binaryPath }, provideFixture) => {
    const server = await startTestServer({ allowedOrigins: [baseURL!], binaryPath });
    await provideFixture(server);
    await server.stop();
  },

  app: async ({ page, server }, provideFixture) => {
    await runWithPage(page, `/preview.html?apiUrl=${server.baseUrl}`, () =>
      provideFixture(new AppPage(page)),
    );
  },

  officeConsole: async ({ browser, server }, provideFixture) => {
    const page = await browser.newPage({ baseURL: server.baseUrl, viewport: CONSOLE_VIEWPORT });
    await runWithPage(page, '/console', () => provideFixture(new ConsolePage(page)));
    await page.close();
  },
});

/** Starts with the company, both collectors and `officeData`. */
export const test = emptyOfficeTest.extend<OfficeDataFixtures>({
  officeData: [{ venues: [buildVenue()], machines: [buildMachine()] }, { option: true }],

  office: [
    async ({ server, officeData }, provideFixture) => {
      await provideFixture(
        await (officeData === 'demo' ? loadDemoData(server) : loadOfficeData(server, officeData)),
      );
    },
    { auto: true },
  ],
});

/** Opens `url` before `runTest`. An error that the page throws or logs fails the test. */
async function runWithPage(page: Page, url: string, runTest: () => Promise<void>): Promise<void> {
  const errorMessages: string[] = [];
  page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errorMessages.push(message.text());
  });
  await page.goto(url);
  await runTest();
  expect(errorMessages.filter((message) => !message.includes(OFFLINE_ERROR_CODE))).toEqual([]);
}

export { expect };
