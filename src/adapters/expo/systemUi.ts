import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUiAdapter } from '../types';

/** Call it before the first render, which otherwise hides the splash screen. */
export function createSystemUi(): SystemUiAdapter {
  SplashScreen.preventAutoHideAsync().catch(console.warn);
  return {
    hideSplashScreen: SplashScreen.hide,
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    setBackgroundColor: setBackgroundColorAsync,
  };
}
