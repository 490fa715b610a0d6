import { useEffect } from 'react';

import { useRuntime, useSetting } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';

/** Applies the app's theme to the surfaces that the system draws. */
export function SystemAppearance() {
  const { systemUi, logError } = useRuntime().adapters;
  const themeMode = useSetting('themeMode');
  const { background } = useColors();

  useEffect(() => {
    systemUi.setColorScheme(themeMode);
  }, [systemUi, themeMode]);
  useEffect(() => {
    systemUi.setBackgroundColor(background).catch(logError);
  }, [systemUi, background, logError]);

  return null;
}
