import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { SECOND_COLLECTOR_USER } from '../../../dev/seed/users';
import { createConnectedPhone, signInTestUser } from '../../../dev/testing/connectedPhone';
import { createHandOver } from '../../../dev/testing/dayReports';
import { createOfflinePhone } from '../../../dev/testing/phone';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../dev/testing/screens';
import { createCashVisit, createOpenVisit, markVisitVoided } from '../../../dev/testing/visits';
import { listPastDayReports } from '../../services/dayReport/loading';
import { requestSync } from '../../services/sync/scheduler';

/** Opens the report of one visit paid with 300.00 in cash. */
async function renderDayReport() {
  const { device, runtime } = await createOfflinePhone();
  const visitId = createCashVisit(runtime, 30_000);
  await renderApp(device);
  await pressButton('Day report');
  return { device, runtime, visitId };
}

async function requestHandOver(countedCash: string): Promise<void> {
  await enterText('Counted cash', countedCash);
  await pressButton('Hand over');
}

test('the opening float counts on the Visits tab', async () => {
  await renderDayReport();

  await enterText('Opening float', '50');
  await pressButton('Back');

  expect(screen.getByLabelText('Cash in hand €350.00')).toBeVisible();
});

test('the opening float shows on the Visits tab before the first visit', async () => {
  await renderApp((await createOfflinePhone()).device);
  await pressButton('Day report');

  await enterText('Opening float', '50');
  await pressButton('Back');

  expect(screen.getByLabelText('Cash in hand €50.00')).toBeVisible();
});

test.each([
  ['280', '€20.00 short'],
  ['300', 'Balanced'],
  ['300,50', '€0.50 over'],
])('a count of %s against 300.00 shows "%s"', async (countedCash, expectedDifference) => {
  await renderDayReport();

  await enterText('Counted cash', countedCash);

  expect(screen.getByLabelText(`Difference ${expectedDifference}`)).toBeVisible();
});

test('hands over a count by denomination', async () => {
  await renderDayReport();
  await selectOption('Notes and coins');
  await enterText('Number of €50.00', '5');
  await enterText('Number of €2.00', '24');

  await pressButton('Hand over');
  await pressButton('Yes, hand over');

  expect(screen.getByRole('heading', { name: 'Handed over €298.00' })).toBeVisible();
});

test.each(['Total', 'Notes and coins'])('the cash must be counted with "%s" selected', async (mode) => {
  await renderDayReport();
  await selectOption(mode);

  await pressButton('Hand over');

  expect(screen.getByText('Enter an amount')).toBeVisible();
});

test('a refused count by denomination takes the focus, so that its error scrolls into view', async () => {
  await renderDayReport();
  await enterText('Counted cash', '280');
  await selectOption('Notes and coins');
  const focusInput = jest.spyOn(TextInput.prototype, 'focus').mockClear();

  await pressButton('Hand over');

  expect(focusInput.mock.contexts.at(-1).props['aria-label']).toBe('Number of €500.00');
});

test('typed input survives a kill', async () => {
  const { device } = await renderDayReport();
  await enterText('Counted cash', '280');
  await enterText('Note (optional)', 'One bag is short');

  screen.unmount();
  await renderApp(device);
  await pressButton('Day report');

  expect(screen.getByLabelText('Counted cash')).toHaveDisplayValue('280');
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('One bag is short');
});

test('a double tap hands over once, and leaves no cash in hand', async () => {
  const { runtime } = await renderDayReport();
  await enterText('Opening float', '50');
  await requestHandOver('330');

  const button = screen.getByRole('button', { name: 'Yes, hand over' });
  act(() => [button, button].forEach((target) => fireEvent.press(target)));
  await flushUpdates();
  await pressButton('Done');

  expect(listPastDayReports(runtime, 10)).toMatchObject([
    { countedCashCents: 33_000, differenceCents: -2_000 },
  ]);
  expect(screen.getByLabelText('Cash in hand €0.00')).toBeVisible();
});

test('a visit that is voided during the confirmation stops the hand-over', async () => {
  const { runtime, visitId } = await renderDayReport();
  await requestHandOver('300');

  act(() => markVisitVoided(runtime, visitId));
  await pressButton('Yes, hand over');

  expect(screen.getByText(/^The office just changed one of these visits/)).toBeOnTheScreen();
  expect(listPastDayReports(runtime, 10)).toEqual([]);
});

test('says that an open visit is not counted', async () => {
  const { device, runtime } = await createOfflinePhone();
  createOpenVisit(runtime);
  await renderApp(device);

  await pressButton('Day report');

  expect(screen.getByText(/^1 visit is still open/)).toBeVisible();
});

test("a past report is read-only, and shows the office's confirmation", async () => {
  const { device, runtime, office } = await createConnectedPhone();
  createCashVisit(runtime, 30_000);
  const { id } = createHandOver(runtime);
  await requestSync(runtime, 'newRecord');
  await office.confirmDayReport(id, { receivedCashCents: 29_500, receivedChequeCents: 0 });
  await requestSync(runtime, 'foreground');
  device.conditions.setState({ networkType: 'none' });
  await renderApp(device);

  await pressButton('Day report');
  await pressButton('Past hand-overs');
  await pressButton(/^€300\.00.*Confirmed$/s);

  expect(screen.getByLabelText('Cash received €295.00')).toBeVisible();
  expect(screen.getByLabelText('Difference €5.00 short')).toBeVisible();
  expect(screen.queryByLabelText('Counted cash')).toBeNull();
});

describe('an unsent report', () => {
  async function renderUnsentReport(): Promise<void> {
    const { device, runtime } = await createOfflinePhone();
    createHandOver(runtime, { openingFloatCents: 5_000 });
    await renderApp(device);
  }

  test('is pending on the Sync tab, and opens from there', async () => {
    await renderUnsentReport();
    await openTab('Sync');
    expect(screen.getByRole('heading', { name: '1 pending' })).toBeVisible();

    await pressButton(/^Day report, Handed over €50\.00/);

    expect(screen.getByRole('heading', { name: 'Handed over €50.00' })).toBeVisible();
  });

  test('is in the sign-out warning', async () => {
    await renderUnsentReport();
    await openTab('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 day report is still unsent/)).toBeVisible();
  });

  test('of another user is mentioned on the Sync tab', async () => {
    const { device, runtime } = await createConnectedPhone();
    createHandOver(runtime);
    await signInTestUser(runtime, SECOND_COLLECTOR_USER);
    device.conditions.setState({ networkType: 'none' });
    await renderApp(device);

    await openTab('Sync');

    expect(screen.getByText(/^Luca Conti has an unsent day report/)).toBeVisible();
  });
});
