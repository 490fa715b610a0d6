import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { COLLECTOR_USER } from '../../../dev/seed/users';
import { buildVenue } from '../../../dev/testing/builders';
import { createConnectedPhone, createFreshInstall } from '../../../dev/testing/connectedPhone';
import { createOfflinePhone } from '../../../dev/testing/phone';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  submitSignIn,
} from '../../../dev/testing/screens';
import { suspendNextResponse } from '../../../dev/testing/sync';

async function renderGuestVenues() {
  const { device } = await createFreshInstall();
  device.conditions.setState({ networkType: 'none' });
  await renderApp(device);
  await pressButton('Continue without an account');
  await openTab('Venues');
}

async function renderOfflineVenues(venues = [buildVenue()]) {
  const { device } = await createOfflinePhone({ venues });
  await renderApp(device);
  await openTab('Venues');
}

async function renderVenuesAfterSignIn(device) {
  await renderApp(device);
  await submitSignIn(COLLECTOR_USER);
  await openTab('Venues');
}

test('Sync now leads a guest back to Sign-in', async () => {
  await renderGuestVenues();

  await pressButton('Sync now');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('shows a loading state while the first master fetch is slow', async () => {
  const { device } = await createFreshInstall();
  const suspension = suspendNextResponse(device, '/master');
  await renderVenuesAfterSignIn(device);
  expect(screen.getByText('Loading venues from the office')).toBeVisible();

  await act(() => suspension.then((deliverResponse) => deliverResponse()));

  expect(await screen.findByRole('button', { name: /^Bar Centrale/ })).toBeVisible();
});

describe('a failed first fetch', () => {
  async function renderFailedFetch() {
    const { device, server } = await createFreshInstall();
    server.addFault({ type: 'status', status: 503, path: '/master' });
    await renderVenuesAfterSignIn(device);
    return server;
  }

  test('is explained', async () => {
    await renderFailedFetch();

    expect(await screen.findByText('The office’s system has a problem.')).toBeVisible();
  });

  test('is retried by Sync now', async () => {
    const server = await renderFailedFetch();
    await screen.findByText('The office’s system has a problem.');
    server.clearFaults();

    await pressButton('Sync now');

    expect(await screen.findByRole('button', { name: /^Bar Centrale/ })).toBeVisible();
  });
});

test('pull to refresh brings a share of 60% to Venue detail', async () => {
  const { device, office } = await createConnectedPhone();
  await renderApp(device);
  await openTab('Venues');
  await act(() => office.putVenue(buildVenue({ managerSharePct: 60 })));

  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await pressButton(/^Bar Centrale/);

  expect(screen.getByLabelText('Share 60%')).toBeVisible();
});

test('a search with no match says so', async () => {
  await renderOfflineVenues();

  await enterText('Search venues', 'bowling');

  expect(screen.getByRole('heading', { name: 'No venue found' })).toBeVisible();
});

test('a due venue shows its last collection, not a later service stop', async () => {
  const recentNets = [{ visitId: 'collection', closedAt: '2024-01-05T10:00:00Z', netCents: 100 }];

  await renderOfflineVenues([buildVenue({ recentNets, lastVisitAt: new Date().toISOString() })]);

  expect(screen.getByRole('button', { name: 'Bar Centrale, Forlì · last visit 5 Jan, Due' })).toBeVisible();
});

test('With debt lists only the venues that owe, with their debts', async () => {
  await renderOfflineVenues([
    buildVenue(),
    buildVenue({ id: 'V002', name: 'Bar Luna', residualDebtCents: 12000 }),
  ]);

  await selectOption('With debt');

  expect(screen.getByRole('button', { name: /^Bar Luna.*€120.00$/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Bar Centrale/ })).toBeNull();
});

test.each([
  ['Due', 'No venue is due'],
  ['With debt', 'No venue is in debt'],
  ['Breakdowns', 'No open breakdowns'],
])('an empty %s filter says %j', async (filterName, expectedHeading) => {
  const recentNets = [{ visitId: 'collection', closedAt: new Date().toISOString(), netCents: 100 }];
  await renderOfflineVenues([buildVenue({ recentNets })]);

  await selectOption(filterName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('a search that a filter empties can be widened to all venues', async () => {
  await renderOfflineVenues();
  await selectOption('With debt');
  await enterText('Search venues', 'centrale');

  await pressButton('Search all venues');

  expect(screen.getByRole('button', { name: /^Bar Centrale/ })).toBeVisible();
});

test('Venue detail summarizes the recent nets, losses included', async () => {
  const recentNets = [
    { visitId: 'first', closedAt: '2024-01-05T10:00:00Z', netCents: 90000 },
    { visitId: 'second', closedAt: '2024-01-12T10:00:00Z', netCents: -10000 },
  ];
  await renderOfflineVenues([buildVenue({ recentNets })]);

  await pressButton(/^Bar Centrale/);

  expect(screen.getByText('average €400.00')).toBeVisible();
  expect(screen.getByRole('img', { name: /5 Jan €900.00; 12 Jan −€100.00$/ })).toBeVisible();
});

test('Venue detail shows a single net as a figure, with no chart', async () => {
  const recentNets = [{ visitId: 'first', closedAt: '2024-01-05T10:00:00Z', netCents: 90000 }];
  await renderOfflineVenues([buildVenue({ recentNets })]);

  await pressButton(/^Bar Centrale/);

  expect(screen.getByText('€900.00')).toBeVisible();
  expect(screen.queryByRole('img')).toBeNull();
});
