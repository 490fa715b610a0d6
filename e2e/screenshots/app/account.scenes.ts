import { DATABASE_KEY, KEY_VALUE_PREFIX } from '../../../dev/preview/browserStorage';
import { COLLECTOR_USER, SECOND_COLLECTOR_USER } from '../../../dev/seed/users';
import { test } from '../support/appFixtures';

test('first sign-in', async ({ app, server }) => {
  await app.launchApp();
  await app.captureScene('sign-in', 'signIn.tagline');
  await app.pressControls('signIn.submit');
  await app.captureScene('sign-in-invalid', 'validation.required');

  await app.enterText('signIn.username', COLLECTOR_USER.username);
  await app.enterText('signIn.password', 'incorrect');
  await app.pressControls('signIn.submit');
  await app.captureScene('sign-in-wrong-credentials', 'signIn.notice.invalid_credentials');

  await app.enterText('signIn.password', COLLECTOR_USER.password);
  server.addFault({ type: 'html', count: 1 });
  await app.pressControls('signIn.submit');
  await app.captureScene('sign-in-wifi-portal', 'signIn.notice.invalid_response');

  server.addFault({ type: 'status', status: 500, path: '/master' });
  await app.pressControls('signIn.submit');
  await app.captureScene('visits-first-sync-failed', 'sync.error.server_error');

  const resumeRequests = await app.suspendRequests('/master');
  server.clearFaults();
  await app.pressControls('common.tabs.venues');
  await app.returnToForeground();
  await app.captureScene('venues-loading', 'venues.loading');
  resumeRequests();
  await app.pressControls('common.tabs.visits');
  await app.captureScene('visits-empty', 'visits.empty.noVisits');
});

test('guest', async ({ app }) => {
  await app.launchApp();
  await app.setDeviceConditions({ networkType: 'none' });
  await app.captureScene('sign-in-offline-no-session', 'signIn.continueAsGuest');
  await app.pressControls('signIn.continueAsGuest');
  await app.captureScene('visits-guest', 'visits.empty.guest');
  await app.pressControls('common.tabs.venues');
  await app.captureScene('venues-empty-offline', 'venues.empty.title');

  await app.setDeviceConditions({ networkType: 'wifi' });
  await app.pressControls('common.tabs.sync');
  await app.captureScene('sync-guest', 'sync.banner.signedOut');
  await app.pressControls('common.tabs.settings');
  await app.captureScene('settings-guest', 'settings.guest');

  await app.pressControls('signIn.submit', 'signIn.office.current');
  await app.enterText('signIn.office.label', 'https://');
  await app.pressControls('signIn.submit');
  await app.captureScene('sign-in-invalid-address', 'validation.officeAddress.invalid');
});

test('settings and switching user', async ({ app, phone, server }) => {
  await phone.signIn();
  await phone.createClosedVisit('Bar Italia');
  await phone.createOpenVisit('Bar Luna');
  server.addFault({ type: 'dropRequest', path: '/visits' });
  await app.launchApp();

  await app.pressControls('common.tabs.settings');
  await app.captureScene('settings', 'settings.deviceId');
  await app.captureScene('settings-end', 'settings.signOut.action');
  await app.pressControls('privacy.title');
  await app.captureScene('settings-privacy', 'privacy.summary');
  await app.pressControls('common.back', 'settings.signOut.action');
  await app.captureScene('settings-sign-out', 'settings.signOut.question');
  await app.pressControls('common.cancel', 'settings.switchUser.action');
  await app.captureScene('settings-switch-user', 'settings.switchUser.question');

  await app.setDeviceConditions({ networkType: 'none' });
  await app.pressControls('settings.switchUser.confirm');
  await app.enterText('signIn.password', SECOND_COLLECTOR_USER.password);
  await app.captureScene('sign-in-offline', 'signIn.continueOffline');

  await app.setDeviceConditions({ networkType: 'wifi' });
  await app.enterText('signIn.username', SECOND_COLLECTOR_USER.username);
  const resumeRequests = await app.suspendRequests('/auth/login');
  await app.pressControls('signIn.submit');
  await app.captureScene('sign-in-submitting', 'signIn.submit');
  resumeRequests();
  await app.pressControls('common.tabs.sync');
  await app.captureScene('sync-other-user', /^Luca Conti/);

  server.expireCollectorTokens();
  await app.returnToForeground();
  await app.captureScene('sign-in-session-expired', 'signIn.notice.token_invalid');
});

test('slow storage', async ({ app }) => {
  // The preview's key-value storage awaits the result of getItem, so the runtime never loads.
  await app.page.addInitScript((keyPrefix) => {
    const getItem = localStorage.getItem.bind(localStorage);
    Object.assign(Storage.prototype, {
      getItem: (key: string) => (key.startsWith(keyPrefix) ? new Promise(() => undefined) : getItem(key)),
    });
  }, KEY_VALUE_PREFIX);
  await app.launchApp();
  await app.captureSceneAt('start-up', app.getByLabel('common.loading'));
});

test('corrupt database', async ({ app, recorder }) => {
  recorder.allowConsoleError(/not a database/);
  await app.launchApp({ [DATABASE_KEY]: 'corrupt'.repeat(100) });
  await app.captureScene('recovery', 'common.recovery.title');
});
