import { defineConfig } from '@playwright/test';

import { listAppVariants, listConsoleVariants, LOCALES } from './support/variants';
import baseConfig from '../../playwright.config';
import { type Language, LANGUAGES } from '../../src/i18n/languages';

const appProjects = LANGUAGES.filter((language) => listAppVariants(language).length > 0).map((language) => ({
  name: `app-${language}`,
  testDir: 'app',
  use: { language, locale: LOCALES[language] },
}));

// One project for both languages, so that the Go server starts and loads the demo data once.
const consoleProjects = listConsoleVariants().length > 0 ? [{ name: 'console', testDir: 'console' }] : [];

export default defineConfig<{ language: Language }>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../screenshots/failures',
  workers: 2,
  timeout: 900_000,
  reportSlowTests: null,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [...consoleProjects, ...appProjects],
});
