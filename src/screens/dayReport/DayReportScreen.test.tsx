import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createOfflinePhone } from '../../../dev/testing/phone';
import {
  doublePressButton,
  enterText,
  pressButton,
  renderApp,
  selectOption,
} from '../../../dev/testing/screens';
import { createCashVisit, createOpenVisit, markVisitVoided } from '../../../dev/testing/visits';
import { listPastDayReports } from '../../services/dayReport/loading';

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

test('typed input survives the app being killed', async () => {
  const { device } = await renderDayReport();
  await enterText('Counted cash', '280');
  await enterText('Note (optional)', 'One bag is short');

  screen.unmount();
  await renderApp(device);
  await pressButton('Day report');

  expect(screen.getByLabelText('Counted cash')).toHaveDisplayValue('280');
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('One bag is short');
});

test('a double tap hands over once', async () => {
  const { runtime } = await renderDayReport();
  await requestHandOver('280');

  await doublePressButton('Yes, hand over');

  expect(listPastDayReports(runtime, 10)).toMatchObject([
    { countedCashCents: 28_000, differenceCents: -2_000 },
  ]);
});

test('a hand-over leaves no cash in hand, the float included', async () => {
  await renderDayReport();
  await enterText('Opening float', '50');
  await requestHandOver('330');

  await pressButton('Yes, hand over');
  await pressButton('Done');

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
