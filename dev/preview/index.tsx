import { registerRootComponent } from 'expo';

import { BrowserCalendar } from './BrowserCalendar';
import { openSharedItem } from './browserSharing';
import { createBrowserPhotoStore, createBrowserStorage, openBrowserDatabase } from './browserStorage';
import { createPreviewCamera } from './camera';
import { App } from '../../src/App';
import { createFakeDevice } from '../fakes/device';
import { createFakePhotoFiles } from '../fakes/photoFiles';
import { createFakeSharing } from '../fakes/sharing';

async function startPreview(): Promise<void> {
  const db = await openBrowserDatabase();
  const { adapters, conditions } = await createFakeDevice({
    openDatabase: () => db,
    keyValueStorage: createBrowserStorage('keyValue/'),
    secureStorage: createBrowserStorage('secure/'),
    photoFiles: createFakePhotoFiles(createBrowserPhotoStore('photo/')),
    ...createFakeSharing(openSharedItem),
    datePicker: { type: 'inline', Calendar: BrowserCalendar },
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    defaultApiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  });
  adapters.camera = createPreviewCamera({ adapters, conditions });
  window.addEventListener('offline', () => conditions.setState({ networkType: 'none' }));
  window.addEventListener('online', () => conditions.setState({ networkType: 'wifi' }));

  registerRootComponent(() => <App adapters={adapters} />);
}

void startPreview();
