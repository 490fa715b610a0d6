import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createExpoAdapters } from './src/adapters/expo/createExpoAdapters';
import { App } from './src/App';
import { createRuntimeLoader } from './src/services/startup';
import { registerBackgroundSync } from './src/services/sync/backgroundSync';

const adapters = createExpoAdapters();
const loadRuntime = createRuntimeLoader(adapters);

// At module scope, because a headless launch mounts no component.
registerBackgroundSync(adapters, loadRuntime);

registerRootComponent(() => createElement(App, { adapters, loadRuntime }));
