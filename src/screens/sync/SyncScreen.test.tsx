import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SECOND_COLLECTOR_USER } from '../../../dev/seed/users';
import { createConnectedPhone, signInTestUser } from '../../../dev/testing/connectedPhone';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { createVisitWithPhotos } from '../../../dev/testing/photos';
import { openTab, pressButton, renderApp } from '../../../dev/testing/screens';
import { interceptResponses } from '../../../dev/testing/sync';
import { createClosedVisit } from '../../../dev/testing/visits';
import { continueOffline } from '../../services/auth/session';
import { switchUser } from '../../services/auth/signIn';
import { requestSync } from '../../services/sync/scheduler';

async function renderSyncScreen(device) {
  await renderApp(device);
  await openTab('Sync');
}

/** The phone is offline, and reaches the server once it has a network. */
async function renderPendingVisit() {
  const { device, runtime } = await createConnectedPhone();
  device.conditions.setState({ networkType: 'none' });
  createClosedVisit(runtime);
  await renderSyncScreen(device);
  return device;
}

test('a visit closed offline is pending', async () => {
  await renderPendingVisit();

  expect(screen.getByRole('heading', { name: '1 pending' })).toBeVisible();
});

test('nothing is pending once the network returns', async () => {
  const device = await renderPendingVisit();

  await act(async () => device.conditions.setState({ networkType: 'mobile' }));

  expect(await screen.findByRole('heading', { name: '0 pending' })).toBeVisible();
});

test('shows the network type', async () => {
  const { device } = await createConnectedPhone();
  device.conditions.setState({ networkType: 'mobile' });

  await renderSyncScreen(device);

  expect(screen.getByLabelText('Network Mobile data')).toBeVisible();
});

test('the tab shows the pending count', async () => {
  const { device, runtime } = await createOfflinePhone();
  createClosedVisit(runtime, { in: 2500 });
  createClosedVisit(runtime, { in: 3000 });

  await renderApp(device);

  expect(within(screen.getByLabelText('Sync, 2 pending')).getByText('2')).toBeOnTheScreen();
});

test.each([
  ['Sync', [['0 pending']]],
  ['Venues', []],
])('with the %s tab open, sending the last visit announces %j', async (tabName, expectedCalls) => {
  const device = await renderPendingVisit();
  await openTab(tabName);
  const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await act(async () => device.conditions.setState({ networkType: 'wifi' }));
  await screen.findByLabelText('Sync');

  expect(announceMessage.mock.calls).toEqual(expectedCalls);
});

test('the last sync time is kept over a restart', async () => {
  const { device, runtime } = await createConnectedPhone();
  device.adapters.getCurrentTime = () => new Date('2027-01-12T07:12:00Z');
  await requestSync(runtime, 'manual');
  device.conditions.setState({ networkType: 'none' });

  await renderSyncScreen(device);

  expect(screen.getByLabelText('Last sync 08:12')).toBeVisible();
});

test.each([
  [{ type: 'dropRequest' }, 'The office could not be reached.'],
  [{ type: 'status', status: 500 }, 'The office’s system has a problem.'],
])('after %j, a visit shows its error and next retry', async (fault, message) => {
  const { device, runtime, server } = await createConnectedPhone();
  Object.assign(device.adapters, {
    getCurrentTime: () => new Date('2027-01-12T07:12:00Z'),
    getRandomNumber: () => 1,
  });
  server.addFault({ ...fault, path: '/visits', count: 1 });
  createClosedVisit(runtime);

  await renderSyncScreen(device);

  expect(await screen.findByText(`${message} 1 attempt · next one in 10 s`)).toBeVisible();
});

test('Sync now sends a failed visit before its next retry', async () => {
  const { device, runtime, server } = await createConnectedPhone();
  server.addFault({ type: 'status', status: 500, path: '/visits', count: 1 });
  createClosedVisit(runtime);
  await renderSyncScreen(device);
  await screen.findByText(/1 attempt/);

  fireEvent.press(await screen.findByRole('button', { name: 'Sync now', busy: false }));

  expect(await screen.findByRole('heading', { name: '0 pending' })).toBeVisible();
});

test('a sent visit shows how many photos are left', async () => {
  const { device, runtime, server } = await createConnectedPhone();
  await createVisitWithPhotos(runtime, 3);
  interceptResponses(device, '/visits', (response) => {
    if (server.requests.at(-1).photos.size > 0) server.addFault({ type: 'dropRequest' });
    return response;
  });

  await renderSyncScreen(device);

  expect(await screen.findByRole('button', { name: /Visit sent · 2 of 3 photos left/ })).toBeVisible();
});

test('a pending visit leads to its receipt', async () => {
  const { device, runtime } = await createOfflinePhone();
  createClosedVisit(runtime);
  await renderSyncScreen(device);

  await pressButton(/^Bar Centrale, Closed/);

  expect(screen.getByText(/07-000001/)).toBeVisible();
});

test('a rejected visit leads to its correction', async () => {
  const { device, runtime, server } = await createConnectedPhone();
  server.addFault({ type: 'status', status: 422, path: '/visits' });
  createClosedVisit(runtime);
  await renderSyncScreen(device);

  await pressButton(/^Bar Centrale, Rejected\. Correct/);

  expect(screen.getByRole('button', { name: 'Close visit' })).toBeVisible();
});

describe('a lost photo', () => {
  beforeEach(async () => {
    const { device, runtime } = await createConnectedPhone();
    const { photoIds } = await createVisitWithPhotos(runtime, 1);
    device.adapters.photoFiles.deletePhoto(photoIds[0]);
    await renderSyncScreen(device);
  });

  test('is reported', async () => {
    expect(await screen.findByText(/1 photo could not be sent/)).toBeVisible();
  });

  test('can be dismissed', async () => {
    await pressButton('Dismiss lost photos');

    expect(screen.queryByText(/1 photo could not be sent/)).toBeNull();
  });
});

test("a WiFi portal is explained in a collector's words", async () => {
  const { device, server } = await createConnectedPhone();
  server.addFault({ type: 'html' });

  await renderSyncScreen(device);

  expect(await screen.findByText(/This WiFi may need you to log in first/)).toBeVisible();
});

test('Sync now with no network says that sync will start by itself', async () => {
  const { device } = await createOfflinePhone();
  await renderSyncScreen(device);

  await pressButton('Sync now');

  expect(await screen.findByText('No network. Sync starts by itself when it is back.')).toBeVisible();
});

describe("another user's unsent visit", () => {
  beforeEach(async () => {
    const { device, runtime } = await createConnectedPhone();
    createClosedVisit(runtime);
    await signInTestUser(runtime, SECOND_COLLECTOR_USER);
    await renderSyncScreen(device);
  });

  test('is mentioned', () => {
    expect(screen.getByText(/^Luca Conti has 1 unsent visit on this phone/)).toBeVisible();
  });

  test('is not counted as pending', () => {
    expect(screen.getByRole('heading', { name: '0 pending' })).toBeVisible();
  });
});

describe('after continuing offline', () => {
  beforeEach(async () => {
    const { device, runtime } = await createConnectedPhone();
    await switchUser(runtime);
    await continueOffline(runtime);
    await renderSyncScreen(device);
  });

  test('says why nothing is sent', () => {
    expect(screen.getByText('Nothing is sent until you sign in')).toBeVisible();
  });

  test('Sync now leads to Sign-in for the last user', async () => {
    await pressButton('Sync now');

    expect(screen.getByLabelText('Username')).toHaveDisplayValue('l.conti');
    expect(screen.getByRole('button', { name: 'Continue offline as Luca Conti' })).toBeVisible();
  });
});
