// The product's acceptance checks. Each starts from a fresh install and changes the phone only through its screens.
import { act, screen } from '@testing-library/react-native';

import { COLLECTOR_USER } from '../dev/seed/users';
import { buildMachine, buildVenue } from '../dev/testing/builders';
import { createFreshInstall } from '../dev/testing/connectedPhone';
import {
  enterReadings,
  enterText,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  submitSignIn,
} from '../dev/testing/screens';
import { listSubmittedVisitIds } from '../dev/testing/sync';

/** By default the office has Bar Centrale, with 20% tax and a 50% share, and its SL-001 at in 1000 and out 400. */
async function renderSignedInApp(rows) {
  const install = await createFreshInstall(rows);
  await renderApp(install.device);
  await submitSignIn(COLLECTOR_USER);
  return install;
}

async function openVenueDetail() {
  await openTab('Venues');
  await pressButton(/^Bar Centrale/);
}

async function startVisit() {
  await openVenueDetail();
  await pressButton('Start visit');
}

async function saveReading(inText, outText) {
  await pressButton(/^SL-001/);
  await enterReadings(inText, outText);
  await pressButton('Save');
}

/** Ends on the tabs. */
async function closePaidVisit() {
  await startVisit();
  await saveReading('2500', '900');
  await pressButton('Close visit');
  await pressButton('Take €400.00 in cash');
  await pressButton('Confirm');
  await pressButton('Done');
}

async function runManualSync() {
  await openTab('Sync');
  await waitForIdleSync();
  await pressButton('Sync now');
  await waitForIdleSync();
}

async function waitForIdleSync() {
  await screen.findByRole('button', { name: 'Sync now', busy: false });
}

test("check 1: signing in on a fresh install shows the office's venues", async () => {
  await renderSignedInApp({
    venues: [buildVenue({ name: 'Bar Centrale' }), buildVenue({ id: 'V002', name: 'Sala Aurora' })],
  });

  await openTab('Venues');

  expect(await screen.findByRole('button', { name: /^Bar Centrale/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Sala Aurora/ })).toBeVisible();
});

test('check 2: Venues shows its empty state on a fresh install with no connection', async () => {
  const { device } = await createFreshInstall();
  device.conditions.setState({ networkType: 'none' });
  await renderApp(device);

  await pressButton('Continue without an account');
  await openTab('Venues');

  expect(screen.getByRole('heading', { name: 'No venues yet – sync with the office' })).toBeVisible();
  expect(screen.getByText('You are offline')).toBeVisible();
});

test('check 3: 1500 and 600 after 1000 and 400 show a net of 300', async () => {
  await renderSignedInApp({ machines: [buildMachine({ lastIn: 1000, lastOut: 400 })] });
  await startVisit();
  await pressButton(/^SL-001/);

  await enterReadings('1500', '600');

  expect(screen.getByLabelText('Net €300.00')).toBeVisible();
});

test('check 4: 900 after 1000 is blocked with a message when the rollover is declined', async () => {
  await renderSignedInApp({ machines: [buildMachine({ lastIn: 1000 })] });
  await startVisit();
  await saveReading('900', '600');
  expect(screen.getByRole('heading', { name: 'Meter rolled over?' })).toBeVisible();

  await pressButton('No, correct the reading');

  expect(screen.getByRole('alert', { name: 'Below the previous reading' })).toBeVisible();
  await pressButton('Back');
  await pressButton('Discard changes');
  expect(screen.getByRole('button', { name: /^SL-001.*Pending$/ })).toBeVisible();
});

test('check 5: an unread machine blocks Close visit and is named', async () => {
  await renderSignedInApp({ machines: [buildMachine(), buildMachine({ id: 'M002', code: 'SL-002' })] });
  await startVisit();
  await saveReading('1500', '600');

  await pressButton('Close visit');

  expect(screen.getByRole('heading', { name: '1 machine still to read' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Read SL-002' })).toBeVisible();
  expect(screen.queryByText('Total count', { includeHiddenElements: true })).toBeNull();
});

test('check 6: a net of 1000 at 20% tax and a 50% share splits into 200, 400 and 400', async () => {
  await renderSignedInApp({ venues: [buildVenue({ taxRatePct: 20, managerSharePct: 50 })] });
  await startVisit();
  await saveReading('2500', '900');

  await pressButton('Close visit');

  for (const expectedLine of [
    'Total net €1,000.00',
    'Tax 20% −€200.00',
    'Venue share 50% €400.00',
    'Operator share €400.00',
  ]) {
    expect(screen.getAllByLabelText(expectedLine)[0]).toBeVisible();
  }
});

test('check 7: 300 in cash of 400 due closes the visit with a residual debt of 100', async () => {
  await renderSignedInApp();
  await startVisit();
  await saveReading('2500', '900');
  await pressButton('Close visit');
  expect(screen.getAllByLabelText('Amount due €400.00')[0]).toBeVisible();

  await pressButton('Add payment');
  await selectOption('Cash');
  await enterText('Amount', '300');
  await pressButton('Confirm');

  expect(screen.getByRole('heading', { name: 'Visit closed' })).toBeVisible();
  expect(screen.getAllByLabelText('Residual debt €100.00')[0]).toBeVisible();
  await pressButton('Done');
  await openVenueDetail();
  expect(screen.getByLabelText('Residual debt €100.00')).toBeVisible();
});

test('check 8: a visit closed in airplane mode is 1 pending, and is synced after reconnecting', async () => {
  const { device, office } = await renderSignedInApp();
  await openTab('Sync');
  await waitForIdleSync();
  await act(async () => device.conditions.setState({ networkType: 'none' }));
  await closePaidVisit();
  await openTab('Sync');
  expect(screen.getByRole('heading', { name: '1 pending' })).toBeVisible();

  await act(async () => device.conditions.setState({ networkType: 'wifi' }));

  expect(await screen.findByRole('heading', { name: '0 pending' })).toBeVisible();
  await openTab('Visits');
  expect(screen.getByRole('button', { name: /^Bar Centrale.*Synced$/ })).toBeVisible();
  expect(await act(() => office.getMachine('M001'))).toMatchObject({ lastIn: 2500, lastOut: 900 });
});

test('check 9: a share that the office changes to 60% reaches Venue detail', async () => {
  const { office } = await renderSignedInApp();
  await openVenueDetail();
  expect(screen.getByLabelText('Share 50%')).toBeVisible();
  await pressButton('Back');
  await act(() => office.putVenue(buildVenue({ managerSharePct: 60 })));

  await runManualSync();

  await openVenueDetail();
  expect(screen.getByLabelText('Share 60%')).toBeVisible();
});

test('check 10: a denied camera shows the guidance, and the reading still saves', async () => {
  const { device } = await renderSignedInApp();
  device.conditions.setState({ cameraAllowed: false });
  await startVisit();
  await pressButton(/^SL-001/);
  await enterReadings('1500', '600');

  await pressButton('Meter photo');

  expect(screen.getByText('Allow camera in settings')).toBeVisible();
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /^SL-001.*€300\.00, Done$/ })).toBeVisible();
});

test('check 11: a visit that the office rejects shows the reason and can be edited', async () => {
  const { office, server } = await renderSignedInApp();
  await closePaidVisit();
  await runManualSync();
  const [visitId] = listSubmittedVisitIds(server);
  await act(() => office.rejectVisit(visitId, { revision: 1, reason: 'The in meter shows 2600' }));

  await runManualSync();

  await openTab('Visits');
  await pressButton('Bar Centrale was rejected, The in meter shows 2600');
  expect(screen.getByText('Rejected by the office')).toBeVisible();
  expect(screen.getByText('The in meter shows 2600')).toBeVisible();
  await saveReading('2600', '900');
  expect(screen.getByLabelText('Net so far €1,100.00')).toBeVisible();
});
