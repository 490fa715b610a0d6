import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '../../hooks/useTheme';
import { createI18n } from '../../i18n';
import type { Settings } from '../../store/settingsStore';

type AppearanceProviderProps = PropsWithChildren<Pick<Settings, 'language' | 'themeMode'>>;

export function AppearanceProvider({ language, themeMode, children }: AppearanceProviderProps) {
  const i18n = useMemo(() => createI18n(language), [language]);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = themeMode === 'system' ? systemScheme : themeMode;

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
