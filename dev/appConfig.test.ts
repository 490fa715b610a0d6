import { execFileSync } from 'node:child_process';

import appConfig from '../app.json';

let infoPlist;
let androidManifest;

beforeAll(() => {
  const configJson = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(configJson)._internal.modResults;
  infoPlist = ios.infoPlist;
  androidManifest = android.manifest.manifest;
});

test('iOS asks only for the permissions that the app uses', () => {
  expect(listUsageKeys(infoPlist)).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('each iOS permission has an Italian text', () => {
  expect(listUsageKeys(appConfig.expo.locales.it.ios)).toEqual(listUsageKeys(infoPlist));
});

test('iOS permits the background task', () => {
  expect(infoPlist.UIBackgroundModes).toContain('processing');
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test('Android asks only for the permissions that the app uses', () => {
  const permissions = androidManifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

// Android 12 ignores allowBackup in a phone-to-phone transfer. These rules transfer shared preferences only.
test('Android never copies the device id and the receipt counter to another phone', () => {
  expect(androidManifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

function listUsageKeys(plist) {
  return Object.keys(plist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}
