import type { Runtime } from './runtime';
import type { Adapters } from '../adapters/types';
import { selectLanguage } from '../i18n/languages';
import type { Settings } from '../store/settingsStore';

const SETTINGS_KEY = 'settings';

export async function loadSettings(adapters: Adapters): Promise<Settings> {
  const storedJson = await adapters.keyValueStorage.getItem(SETTINGS_KEY);
  return {
    language: selectLanguage(adapters.getLanguageCodes()),
    themeMode: 'dark',
    syncOverMobileData: true,
    ...(JSON.parse(storedJson ?? '{}') as Partial<Settings>),
  };
}

export async function updateSettings(runtime: Runtime, changes: Partial<Settings>): Promise<void> {
  runtime.settingsStore.setState(changes);
  await runtime.adapters.keyValueStorage.setItem(
    SETTINGS_KEY,
    JSON.stringify(runtime.settingsStore.getState()),
  );
}
