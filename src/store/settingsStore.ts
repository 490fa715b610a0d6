import { createStore } from 'zustand/vanilla';

import type { Language } from '../i18n/languages';

export const THEME_MODES = ['dark', 'light', 'system'] as const;
type ThemeMode = (typeof THEME_MODES)[number];

export interface Settings {
  language: Language;
  themeMode: ThemeMode;
  syncOverMobileData: boolean;
  /** The office address of the last sign-in, unless it is the build's default. */
  customApiUrl: string | null;
}

export function createSettingsStore(settings: Settings) {
  return createStore<Settings>(() => settings);
}
