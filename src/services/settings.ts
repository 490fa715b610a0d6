import { z } from 'zod/v3';

import type { Runtime } from './runtime';
import type { Adapters } from '../adapters/types';
import { parseStoredJson } from '../domain/json';
import { LANGUAGES, selectLanguage } from '../i18n/languages';
import { type Settings, THEME_MODES } from '../store/settingsStore';

const SETTINGS_KEY = 'settings';

const storedSettingsSchema = z
  .object({
    language: z.enum(LANGUAGES),
    themeMode: z.enum(THEME_MODES),
    syncOverMobileData: z.boolean(),
    customApiUrl: z.string().nullable(),
  } satisfies Record<keyof Settings, z.ZodType>)
  .partial();

export async function loadSettings(adapters: Adapters): Promise<Settings> {
  const storedJson = await adapters.keyValueStorage.getItem(SETTINGS_KEY);
  return {
    language: selectLanguage(adapters.getLanguageCodes()),
    themeMode: 'dark',
    syncOverMobileData: true,
    customApiUrl: null,
    ...parseStoredJson(storedJson, storedSettingsSchema),
  };
}

/** Applies `changes` at once, and reverts them if they cannot be stored. */
export async function updateSettings(
  { settingsStore, adapters }: Runtime,
  changes: Partial<Settings>,
): Promise<void> {
  const previousSettings = settingsStore.getState();
  settingsStore.setState(changes);
  try {
    await adapters.keyValueStorage.setItem(SETTINGS_KEY, JSON.stringify(settingsStore.getState()));
  } catch (error) {
    settingsStore.setState(previousSettings);
    throw error;
  }
}
