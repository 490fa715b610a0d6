import { type PropsWithChildren, useEffect, useState } from 'react';

import { AppearanceProvider } from './AppearanceProvider';
import { LoadingScreen, RecoveryScreen } from './FallbackScreens';
import { SystemAppearance } from './SystemAppearance';
import type { Adapters } from '../../adapters/types';
import { RuntimeContext, useSetting } from '../../hooks/useRuntime';
import { selectLanguage } from '../../i18n/languages';
import { deleteUnusedPhotos } from '../../services/photos';
import type { Runtime } from '../../services/runtime';
import type { RuntimeLoader } from '../../services/startup';

export interface RuntimeProviderProps {
  adapters: Adapters;
  loadRuntime: RuntimeLoader;
}

/** Renders `children` once the phone's storage is open. */
export function RuntimeProvider({
  adapters,
  loadRuntime,
  children,
}: PropsWithChildren<RuntimeProviderProps>) {
  const [startup, setStartup] = useState<Runtime | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (startup !== 'loading') return;
    loadRuntime().then(setStartup, (error: unknown) => {
      adapters.logError(error);
      setStartup('failed');
    });
  }, [adapters, loadRuntime, startup]);

  useEffect(() => {
    if (startup === 'loading') return;
    adapters.systemUi.hideSplashScreen();
    if (startup !== 'failed') deleteUnusedPhotos(startup).catch(adapters.logError);
  }, [adapters, startup]);

  if (typeof startup === 'string') {
    return (
      <AppearanceProvider language={selectLanguage(adapters.getLanguageCodes())} themeMode="dark">
        {startup === 'failed' ? <RecoveryScreen onRetry={() => setStartup('loading')} /> : <LoadingScreen />}
      </AppearanceProvider>
    );
  }
  return (
    <RuntimeContext value={startup}>
      <StoredAppearanceProvider>{children}</StoredAppearanceProvider>
    </RuntimeContext>
  );
}

function StoredAppearanceProvider({ children }: PropsWithChildren) {
  return (
    <AppearanceProvider language={useSetting('language')} themeMode={useSetting('themeMode')}>
      <SystemAppearance />
      {children}
    </AppearanceProvider>
  );
}
