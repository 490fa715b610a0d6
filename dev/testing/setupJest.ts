import { runInThisContext } from 'node:vm';

import { cleanupAsync } from '@testing-library/react-native/pure';
import 'react-native-gesture-handler/jestSetup';

// jest-expo installs a fetch that sends nothing. Node's is in the context outside the test's sandbox.
globalThis.fetch = runInThisContext('fetch');

// The automatic cleanup first yields to timers, which lets a list update outside act().
afterEach(cleanupAsync);

// The Jest mocks that these native libraries publish. The app's own modules are never mocked.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
