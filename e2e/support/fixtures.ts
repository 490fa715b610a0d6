import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './appPage';
import type { OfficeClient } from '../../dev/api-client/officeClient';
import type { RunningServer } from '../../dev/api-client/types';
import { SERVER_START_TIMEOUT_MS, startTestServer } from '../../dev/go-server/goServer';
import { loadDemoData } from '../../dev/seed/demoData';
import { loadOfficeData, type OfficeRows } from '../../dev/seed/officeData';
import { buildMachine, buildVenue } from '../../dev/testing/builders';

interface Fixtures {
  /** What the server starts with. Set it with `test.use`; the default is V001 and M001. */
  officeData: OfficeRows | 'demo';
  /** The Go server, on a database of this test's own. */
  server: RunningServer;
  office: OfficeClient;
  /** A fresh install that shows Sign-in. An uncaught error in the page fails the test. */
  app: AppPage;
}

export const test = baseTest.extend<Fixtures>({
  baseURL: process.env.PREVIEW_ORIGIN,
  officeData: [{ venues: [buildVenue()], machines: [buildMachine()] }, { option: true }],

  server: [
    async ({ baseURL }, provideFixture) => {
      const server = await startTestServer({ allowedOrigins: [baseURL!] });
      await provideFixture(server);
      await server.stop();
    },
    { timeout: SERVER_START_TIMEOUT_MS },
  ],

  office: [
    async ({ server, officeData }, provideFixture) => {
      await provideFixture(
        await (officeData === 'demo' ? loadDemoData(server) : loadOfficeData(server, officeData)),
      );
    },
    { auto: true },
  ],

  app: async ({ page, server }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto(`/preview.html?apiUrl=${server.baseUrl}`);
    await provideFixture(new AppPage(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
