import { registerRootComponent } from 'expo';

import { BrowserCalendar } from './BrowserCalendar';
import { openSharedItem } from './browserSharing';
import {
  createBrowserPhotoStore,
  createBrowserStorage,
  KEY_VALUE_PREFIX,
  openBrowserDatabase,
  SECURE_PREFIX,
} from './browserStorage';
import { createPreviewCamera } from './camera';
import { connectControls } from './controls';
import { App } from '../../src/App';
import { createRuntimeLoader } from '../../src/services/startup';
import { createFakeDevice } from '../fakes/device';
import { createFakePhotoFiles } from '../fakes/photoFiles';
import { createFakeSharing } from '../fakes/sharing';

async function startPreview(): Promise<void> {
  const db = await openBrowserDatabase();
  const { adapters, conditions } = await createFakeDevice({
    openDatabase: () => db,
    keyValueStorage: createBrowserStorage(KEY_VALUE_PREFIX),
    secureStorage: createBrowserStorage(SECURE_PREFIX),
    photoFiles: createFakePhotoFiles(createBrowserPhotoStore('photo/')),
    ...createFakeSharing(openSharedItem),
    datePicker: { type: 'inline', Calendar: BrowserCalendar },
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    defaultApiUrl: getDefaultApiUrl(),
  });
  adapters.camera = createPreviewCamera({ adapters, conditions });
  connectControls(conditions);

  const loadRuntime = createRuntimeLoader(adapters);
  registerRootComponent(() => <App adapters={adapters} loadRuntime={loadRuntime} />);
}

/** Each browser test names its own server. The dev runner gives the preview a loopback address. */
function getDefaultApiUrl(): string {
  const queryApiUrl = new URLSearchParams(location.search).get('apiUrl');
  return queryApiUrl ?? process.env.EXPO_PUBLIC_PREVIEW_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? '';
}

void startPreview();
