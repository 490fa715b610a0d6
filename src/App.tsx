import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/app/ErrorBoundary';
import { ErrorToastProvider } from './components/app/ErrorToastProvider';
import { RuntimeProvider, type RuntimeProviderProps } from './components/app/RuntimeProvider';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ adapters, loadRuntime }: RuntimeProviderProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeProvider adapters={adapters} loadRuntime={loadRuntime}>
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
