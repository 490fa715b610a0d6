import type { Page } from '@playwright/test';

import { test as baseTest, type SceneRecorder } from './sceneRecorder';
import { isSceneSelected, listConsoleVariants } from './variants';
import type { RunningServer } from '../../../dev/api-client/types';
import { SERVER_START_TIMEOUT_MS, startTestServer } from '../../../dev/go-server/goServer';

const LANGUAGE_COOKIE = 'tallyroute_language';

/** `path` is relative to /console/. Each step is the selector of an element to click, or a function. */
export type ConsoleScene = [
  name: string,
  path: string,
  ...steps: (string | ((page: Page) => Promise<unknown>))[],
];

class ConsoleScenePage {
  constructor(
    private readonly page: Page,
    private readonly recorder: SceneRecorder,
    private readonly consoleUrl: string,
  ) {}

  async openScene([, path, ...steps]: ConsoleScene): Promise<void> {
    await this.page.goto(this.consoleUrl + path);
    for (const step of steps) {
      await (typeof step === 'string'
        ? this.page.locator('main').locator(step).first().click()
        : step(this.page));
      await this.page.waitForLoadState();
    }
  }

  async captureScenes(scenes: ConsoleScene[]): Promise<void> {
    for (const variant of listConsoleVariants()) {
      await this.recorder.applyVariant(variant);
      await this.page
        .context()
        .addCookies([{ name: LANGUAGE_COOKIE, value: variant.language, url: this.consoleUrl }]);
      for (const scene of scenes.filter(([name]) => isSceneSelected(name))) {
        await this.openScene(scene);
        await this.recorder.saveScreenshot(scene[0], variant, { fullPage: true });
      }
    }
  }
}

export const test = baseTest.extend<{ server: RunningServer; consolePage: ConsoleScenePage }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = await startTestServer();
      await provideFixture(server);
      await server.stop();
    },
    { timeout: SERVER_START_TIMEOUT_MS },
  ],

  consolePage: ({ server, page, recorder }, provideFixture) =>
    provideFixture(new ConsoleScenePage(page, recorder, `${server.baseUrl}/console/`)),
});
