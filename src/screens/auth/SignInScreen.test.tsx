import { screen } from '@testing-library/react-native';

import { COLLECTOR_USER, OFFICE_USER } from '../../../dev/seed/users';
import { createConnectedPhone, createFreshInstall } from '../../../dev/testing/connectedPhone';
import { enterText, openTab, pressButton, renderApp, submitSignIn } from '../../../dev/testing/screens';
import { switchUser } from '../../services/auth/signIn';

test('a wrong password shows "Wrong credentials"', async () => {
  const { device } = await createFreshInstall();
  await renderApp(device);

  await submitSignIn({ username: 'l.conti', password: 'incorrect' });

  expect(await screen.findByRole('alert', { name: 'Wrong credentials' })).toBeVisible();
});

test('an office account is told to use the console', async () => {
  const { device } = await createFreshInstall();
  await renderApp(device);

  await submitSignIn(OFFICE_USER);

  expect(await screen.findByRole('alert', { name: /Use it in the office console/ })).toBeVisible();
});

test.each([
  { status: 429, code: 'rate_limited', expectedText: /^Too many attempts/ },
  { status: 401, code: 'device_revoked', expectedText: /blocked this phone/ },
  { status: 401, code: 'user_deactivated', expectedText: /deactivated this account/ },
])('explains a login refused with $code', async ({ status, code, expectedText }) => {
  const { device, server } = await createFreshInstall();
  server.addFault({ type: 'status', status, code });
  await renderApp(device);

  await submitSignIn(COLLECTOR_USER);

  expect(await screen.findByRole('alert', { name: expectedText })).toBeVisible();
});

test('each empty field gets a message', async () => {
  const { device } = await createFreshInstall();
  await renderApp(device);

  await pressButton('Sign in');

  expect(screen.getAllByRole('alert', { name: 'Fill in this field' })).toHaveLength(2);
});

test('the password is hidden until Show password', async () => {
  const { device } = await createFreshInstall();
  await renderApp(device);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a changed office address is used', async () => {
  const { device } = await createFreshInstall();
  await renderApp(device);

  await pressButton('Office: office.example.com, Change');
  await enterText('Office address', 'rimini.example.com');
  await submitSignIn(COLLECTOR_USER);
  await openTab('Settings');

  expect(screen.getByText('l.conti · rimini.example.com')).toBeVisible();
});

test('a release build refuses an HTTP address at its field', async () => {
  const { device } = await createFreshInstall();
  Object.assign(device.adapters, { allowsHttp: false, defaultApiUrl: 'http://office.example.com' });
  await renderApp(device);

  await submitSignIn(COLLECTOR_USER);

  expect(screen.getByRole('alert', { name: 'Use a secure address, starting with https://' })).toBeVisible();
});

test('an expired token returns to Sign-in with the reason', async () => {
  const { device, server } = await createConnectedPhone();
  server.expireCollectorTokens();

  await renderApp(device);

  expect(await screen.findByRole('alert', { name: /^Your session has expired/ })).toBeVisible();
});

test('the last user continues offline when the office is unreachable', async () => {
  const { device, runtime, server } = await createConnectedPhone();
  await switchUser(runtime);
  server.addFault({ type: 'dropRequest' });
  await renderApp(device);

  await submitSignIn(COLLECTOR_USER);
  expect(await screen.findByText('No connection – last user can continue offline')).toBeVisible();
  await pressButton('Continue offline as Luca Conti');
  await openTab('Venues');

  expect(screen.getByRole('button', { name: /^Bar Centrale/ })).toBeVisible();
});
