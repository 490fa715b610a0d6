import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createExpoAdapters } from './src/adapters/expo/createExpoAdapters';
import { App } from './src/App';

const adapters = createExpoAdapters();

registerRootComponent(() => createElement(App, { adapters }));
