import { fireEvent, screen } from '@testing-library/react-native';

import { SECOND_COLLECTOR_USER } from '../../../dev/seed/users';
import { createConnectedPhone } from '../../../dev/testing/connectedPhone';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { openTab, pressButton, renderApp, selectOption, submitSignIn } from '../../../dev/testing/screens';
import { createClosedVisit, createOpenVisit } from '../../../dev/testing/visits';

async function renderSettingsScreen(device) {
  await renderApp(device);
  await openTab('Settings');
}

test('shows the user and the device id', async () => {
  const { device, runtime } = await createOfflinePhone();

  await renderSettingsScreen(device);

  expect(screen.getByText('Luca Conti')).toBeVisible();
  expect(screen.getByText(runtime.deviceId)).toBeVisible();
});

test('turning off mobile data makes the Sync tab wait for WiFi', async () => {
  const { device } = await createConnectedPhone();
  device.conditions.setState({ networkType: 'mobile' });
  await renderSettingsScreen(device);

  fireEvent.press(screen.getByRole('switch', { name: 'Sync over mobile data', checked: true }));
  await openTab('Sync');

  expect(screen.getByText(/^Waiting for WiFi/)).toBeVisible();
});

test('the language and the theme are kept over a restart', async () => {
  const { device } = await createOfflinePhone();
  await renderSettingsScreen(device);
  await selectOption('Italiano');
  await selectOption('Chiaro');

  screen.unmount();
  await renderApp(device);
  await openTab('Impostazioni');

  expect(screen.getByRole('radio', { name: 'Chiaro' })).toBeChecked();
});

test('Privacy says what is recorded', async () => {
  const { device } = await createOfflinePhone();
  await renderSettingsScreen(device);

  await pressButton(/^Privacy/);

  expect(screen.getAllByText(/^(Location|Your name|Device id)$/)).toHaveLength(3);
});

test('Sign out first says that signing in needs a connection', async () => {
  await renderSettingsScreen((await createOfflinePhone()).device);

  await pressButton('Sign out');

  expect(screen.getByText('Signing in again needs a connection.')).toBeVisible();
});

test('Sign out first counts the visits that the office lacks', async () => {
  const { device, runtime } = await createOfflinePhone();
  createClosedVisit(runtime, { in: 2500 });
  createOpenVisit(runtime, { in: 3000 });
  await renderSettingsScreen(device);

  await pressButton('Sign out');

  expect(screen.getByText(/^1 visit is still unsent/)).toBeVisible();
  expect(screen.getByText(/^1 visit still has to be closed/)).toBeVisible();
});

test('after signing out, nobody can continue offline', async () => {
  const { device } = await createOfflinePhone();
  await renderSettingsScreen(device);

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Continue offline/ })).toBeNull();
});

test('Switch user lets another collector sign in', async () => {
  const { device } = await createConnectedPhone();
  await renderSettingsScreen(device);

  await pressButton(/^Switch user/);
  await submitSignIn(SECOND_COLLECTOR_USER);
  await openTab('Settings');

  expect(screen.getByText('Sara Ricci')).toBeVisible();
});

test('Switch user asks first while a visit is unsent', async () => {
  const { device, runtime } = await createOfflinePhone();
  createClosedVisit(runtime);
  await renderSettingsScreen(device);

  await pressButton(/^Switch user/);
  await pressButton('Yes, switch user');

  expect(screen.getByText('No connection – last user can continue offline')).toBeVisible();
});
