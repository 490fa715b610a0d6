import path from 'node:path';

import { test as baseTest, type ConsoleMessage, expect, type Page } from '@playwright/test';

import { findTextOverflows } from './textOverflow';
import type { Variant } from './variants';
import { PROJECT_DIRECTORY } from '../../../dev/childProcess';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

/** Saves a page's screenshots, and collects its text overflows and browser errors. */
export class SceneRecorder {
  readonly problems: string[] = [];
  private readonly allowedErrorPatterns: RegExp[] = [];
  /** Scenes make these requests fail on purpose, and Chromium logs each failure as an error. */
  private readonly apiAndPageUrls = new Set<string>();

  constructor(private readonly page: Page) {
    page.on('pageerror', (error) => this.problems.push(`uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (this.isUnexpectedError(message)) this.problems.push(`console.error: ${message.text()}`);
    });
    page.on('request', (request) => {
      if (['fetch', 'document'].includes(request.resourceType())) this.apiAndPageUrls.add(request.url());
    });
  }

  /** For a scene that shows a failure which the app also logs. */
  allowConsoleError(pattern: RegExp): void {
    this.allowedErrorPatterns.push(pattern);
  }

  async applyVariant({ viewport, colorScheme }: Variant): Promise<void> {
    await this.page.setViewportSize(viewport);
    await this.page.emulateMedia({ colorScheme });
  }

  async saveScreenshot(sceneName: string, variant: Variant, { fullPage = false } = {}): Promise<void> {
    const relativePath = `${variant.name}/${sceneName}.png`;
    await this.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, relativePath),
      animations: 'disabled',
      fullPage,
    });
    const overflows = await this.page.evaluate(findTextOverflows);
    this.problems.push(...overflows.map((overflow) => `${relativePath}: ${overflow}`));
  }

  private isUnexpectedError(message: ConsoleMessage): boolean {
    const text = message.text();
    const isFailedRequest =
      text.startsWith('Failed to load resource') && this.apiAndPageUrls.has(message.location().url);
    return (
      message.type() === 'error' &&
      !isFailedRequest &&
      !this.allowedErrorPatterns.some((pattern) => pattern.test(text))
    );
  }
}

/** A flow captures all its scenes, then fails if the recorder found a problem. */
export const test = baseTest.extend<{ recorder: SceneRecorder }>({
  recorder: async ({ page }, provideFixture) => {
    const recorder = new SceneRecorder(page);
    await provideFixture(recorder);
    expect(recorder.problems).toEqual([]);
  },
});
