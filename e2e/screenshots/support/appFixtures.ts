import { AppScenePage } from './appScenePage';
import { DemoOffice } from './demoOffice';
import { createPhoneSetup, type PhoneSetup } from './phoneSetup';
import { test as baseTest } from './sceneRecorder';
import { createOfficeClient } from '../../../dev/api-client/officeClient';
import { FakeServer } from '../../../dev/fake-server/fakeServer';
import { serveFakeServer } from '../../../dev/fake-server/httpServer';
import type { ServerState } from '../../../dev/fake-server/state';
import { loadDemoData } from '../../../dev/seed/demoData';
import type { Language } from '../../../src/i18n/languages';

interface Fixtures {
  language: Language;
  /** A fake server with its own copy of the demo data. */
  server: FakeServer;
  office: DemoOffice;
  /** A fresh install. Prepare it before `app.launchApp()`. */
  phone: PhoneSetup;
  app: AppScenePage;
}

export const test = baseTest.extend<Fixtures, { demoState: ServerState }>({
  baseURL: process.env.PREVIEW_ORIGIN,
  language: ['en', { option: true }],

  demoState: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = new FakeServer();
      await loadDemoData(server);
      await provideFixture(server.createBackup());
    },
    { scope: 'worker' },
  ],

  server: async ({ demoState }, provideFixture) => {
    const server = new FakeServer();
    server.restoreBackup(demoState);
    await provideFixture(server);
  },

  office: async ({ server }, provideFixture) =>
    provideFixture(new DemoOffice(await createOfficeClient(server))),

  phone: async ({ server, office, language, baseURL }, provideFixture) => {
    const httpServer = await serveFakeServer(server, { allowedOrigins: [baseURL!] });
    await provideFixture(await createPhoneSetup(httpServer.baseUrl, office, language));
    await httpServer.stop();
  },

  app: ({ phone, office, language, page, recorder }, provideFixture) =>
    provideFixture(new AppScenePage({ phone, office, language, page, recorder })),
});
