import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from './adapters/types';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { ErrorToastProvider } from './components/app/ErrorToastProvider';
import { RuntimeProvider } from './components/app/RuntimeProvider';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeProvider adapters={adapters}>
            <ErrorBoundary onError={adapters.logError}>
              <ErrorToastProvider>
                <RootNavigator />
              </ErrorToastProvider>
            </ErrorBoundary>
          </RuntimeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
