import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';

// One worker and long timeouts: Metro, Chromium, the server and PostgreSQL can share two slow cores.
export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
