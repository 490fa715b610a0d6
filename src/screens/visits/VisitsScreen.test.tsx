import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { createFakeDevice } from '../../../dev/fakes/device';
import { createOfflinePhone, TEST_API_URL } from '../../../dev/testing/phone';
import { pressButton, renderApp } from '../../../dev/testing/screens';
import {
  createCashVisitAt,
  createClosedVisit,
  createOpenVisit,
  markVisitRejected,
  markVisitSynced,
  markVisitVoided,
} from '../../../dev/testing/visits';

const ROW_HEIGHT = 62;
const LIST_BATCH_DELAY_MS = 50;

function listVisitLabels() {
  return screen
    .queryAllByRole('button', { name: /Bar Centrale/ })
    .map(({ props }) => props.accessibilityLabel);
}

/** Sends the layout and scroll events after which a virtualized list renders its next batch of rows. */
async function scrollToLastRow() {
  const rows = screen.getAllByText('Bar Centrale');
  const contentSize = { width: 390, height: rows.length * ROW_HEIGHT };
  rows.forEach((row, index) => {
    fireEvent(row, 'layout', { nativeEvent: { layout: { y: index * ROW_HEIGHT, height: ROW_HEIGHT } } });
  });
  fireEvent(rows[0], 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(rows[0], {
    nativeEvent: { contentOffset: { y: 0 }, contentSize, layoutMeasurement: contentSize },
  });
  await act(() => new Promise((resolve) => setTimeout(resolve, LIST_BATCH_DELAY_MS)));
}

/** The clock stays on 12 January. */
async function createPhoneWithTwoDays() {
  const phone = await createOfflinePhone();
  createCashVisitAt(phone, '2027-01-11T17:20', 73550);
  createCashVisitAt(phone, '2027-01-12T08:55', 41000);
  createCashVisitAt(phone, '2027-01-12T09:48', 190500);
  return phone;
}

test('lists open visits, then rejected ones, then the history with each state', async () => {
  const phone = await createOfflinePhone();
  const { device, runtime } = phone;
  markVisitVoided(runtime, createCashVisitAt(phone, '2027-01-08T15:05', 100));
  markVisitRejected(runtime, createCashVisitAt(phone, '2027-01-09T12:00'), { reason: 'Check SL-001' });
  markVisitSynced(runtime, createCashVisitAt(phone, '2027-01-11T17:20', 200));
  createCashVisitAt(phone, '2027-01-12T09:48', 300);
  createOpenVisit(runtime);

  await renderApp(device);

  expect(listVisitLabels()).toEqual([
    'Resume Bar Centrale, 1 of 1 machine read · started 09:48',
    'Bar Centrale was rejected, Check SL-001',
    'Bar Centrale, 09:48 · 1 machine, €3.00, To send',
    'Bar Centrale, 17:20 · 1 machine, €2.00, Synced',
    'Bar Centrale, 15:05 · 1 machine, €1.00, Voided',
  ]);
  expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday|Friday 8 January)$/ })).toHaveLength(3);
});

test('sums the visits of today only', async () => {
  const { device } = await createPhoneWithTwoDays();

  await renderApp(device);

  expect(screen.getByLabelText('Closed 2')).toBeVisible();
  expect(screen.getByLabelText('Collected €2,315.00')).toBeVisible();
});

test('the totals restart when the app is reopened on the next day', async () => {
  const { device } = await createPhoneWithTwoDays();
  await renderApp(device);
  act(() => device.conditions.setState({ isInForeground: false }));

  const clockOffsetMs = Date.parse('2027-01-13T07:00') - Date.now();
  await act(async () => device.conditions.setState({ isInForeground: true, clockOffsetMs }));

  expect(screen.getByLabelText('Closed 0')).toBeVisible();
});

test('a day with no receipt yet has its own section, with the day report', async () => {
  const { device } = await createPhoneWithTwoDays();
  device.conditions.setState({ clockOffsetMs: Date.parse('2027-01-13T07:00') - Date.now() });

  await renderApp(device);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Day report' })).toBeVisible();
});

test('a rejected visit opens for editing', async () => {
  const { device, runtime } = await createOfflinePhone();
  markVisitRejected(runtime, createClosedVisit(runtime));
  await renderApp(device);

  await pressButton(/^Bar Centrale was rejected/);

  expect(screen.getByRole('button', { name: 'Close visit' })).toBeVisible();
});

test('the tab counts the rejected visits and not the open ones', async () => {
  const { device, runtime } = await createOfflinePhone();
  markVisitRejected(runtime, createClosedVisit(runtime));
  createOpenVisit(runtime);

  await renderApp(device);

  expect(screen.getByLabelText('Visits, 1 to correct')).toBeVisible();
});

test('scrolling to the end loads older visits', async () => {
  const phone = await createOfflinePhone();
  createCashVisitAt(phone, '2026-12-01T10:00');
  for (let index = 0; index < 50; index++) createCashVisitAt(phone, '2027-01-12T10:00');
  await renderApp(phone.device);
  expect(screen.queryByText('1 Dec 2026')).toBeNull();

  for (let batchIndex = 0; batchIndex < 8; batchIndex++) await scrollToLastRow();

  expect(screen.getByText('1 Dec 2026')).toBeVisible();
});

describe('date filter', () => {
  async function renderWithPicker(datePicker) {
    const { device } = await createPhoneWithTwoDays();
    device.adapters.datePicker = datePicker;
    await renderApp(device);
    await pressButton('Filter by date');
  }

  const createDialog = (result) => ({ type: 'dialog', pickDate: async () => result });
  const createCalendar = (date) => ({
    type: 'inline',
    Calendar: ({ onChange }) => <Button title="Select day" onPress={() => onChange(date)} />,
  });

  test('shows the day picked in a system dialog, with its totals', async () => {
    await renderWithPicker(createDialog(new Date('2027-01-11T12:00')));

    expect(listVisitLabels()).toEqual(['Bar Centrale, 17:20 · 1 machine, €735.50, To send']);
    expect(screen.getByLabelText('Collected €735.50')).toBeVisible();
  });

  test('a cancelled dialog keeps all days', async () => {
    await renderWithPicker(createDialog(null));

    expect(listVisitLabels()).toHaveLength(3);
  });

  test.each([
    ['Show this day', 1],
    ['Cancel', 3],
  ])('%s under an inline calendar leaves %d visits', async (buttonName, expectedCount) => {
    await renderWithPicker(createCalendar(new Date('2027-01-11T12:00')));
    await pressButton('Select day');

    await pressButton(buttonName);

    expect(listVisitLabels()).toHaveLength(expectedCount);
  });

  test('a day with no visits says so', async () => {
    await renderWithPicker(createDialog(new Date('2027-01-02T12:00')));

    expect(screen.getByRole('heading', { name: 'No receipts on this day' })).toBeVisible();
  });

  test('can be cleared', async () => {
    await renderWithPicker(createDialog(new Date('2027-01-02T12:00')));

    await pressButton('2 Jan 2027, Tap to show all days');

    expect(listVisitLabels()).toHaveLength(3);
  });
});

describe('with no visits', () => {
  test('leads to the venues', async () => {
    const { device } = await createOfflinePhone();
    await renderApp(device);

    await pressButton('Choose a venue');

    expect(screen.getByLabelText('Search venues')).toBeVisible();
  });

  test('offers a sync when there are no venues', async () => {
    const { device } = await createOfflinePhone({ venues: [] });

    await renderApp(device);

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeVisible();
  });

  test('leads a guest to Sign-in', async () => {
    const device = await createFakeDevice({ defaultApiUrl: TEST_API_URL });
    device.conditions.setState({ networkType: 'none' });
    await renderApp(device);
    await pressButton(/^Continue without/);

    await pressButton('Sign in');

    expect(screen.getByLabelText('Username')).toBeVisible();
  });
});
