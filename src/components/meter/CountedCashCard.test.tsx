import { screen } from '@testing-library/react-native';

import { renderMeterEntry } from '../../../dev/testing/meterEntry';
import {
  enterReadings,
  enterText,
  pressButton,
  renderVisitScreen,
  selectOption,
} from '../../../dev/testing/screens';

/** The readings give a net of 300.00. */
async function renderCashCount() {
  const phone = await renderMeterEntry();
  await enterReadings('1500', '600');
  await pressButton('Count cash');
  return phone;
}

describe('288.00 counted of a net of 300.00', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await renderCashCount());
    await enterText('Counted cash', '288');
  });

  async function saveAndCloseVisit() {
    await pressButton('Save');
    await pressButton('Close visit');
    await pressButton('Take €120.00 in cash');
    await pressButton('Confirm');
  }

  test('shows the shortage while typing', () => {
    expect(screen.getByText('Cash €12.00 short')).toBeVisible();
  });

  test('shows the shortage on the machine’s row', async () => {
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^SL-001.*Cash €12.00 short, €300.00/ })).toBeVisible();
  });

  test('shows the shortage on the receipt', async () => {
    await saveAndCloseVisit();

    expect(screen.getByText('Cash €12.00 short')).toBeVisible();
  });

  test('is absent from the venue’s copy', async () => {
    await saveAndCloseVisit();

    await pressButton('Share');
    await pressButton('Share as text');

    expect(device.sharedItems).toHaveLength(1);
    expect(JSON.stringify(device.sharedItems)).not.toMatch(/€288|€12\.00/);
  });
});

test('notes and coins survive the app being killed', async () => {
  const { device } = await renderCashCount();
  await selectOption('Notes and coins');
  await enterText('Number of €50.00', '2');
  await enterText('Number of €2.00', '101');

  screen.unmount();
  await renderVisitScreen(device);
  await pressButton(/^SL-001/);

  expect(screen.getByLabelText('Total counted €302.00')).toBeVisible();
  expect(screen.getByText('Cash €2.00 over')).toBeVisible();
});

test('a saved count reopens with its notes and coins', async () => {
  await renderCashCount();
  await selectOption('Notes and coins');
  await enterText('Number of €2.00', '150');
  await pressButton('Save');

  await pressButton(/^SL-001.*Cash matches/);

  expect(screen.getByLabelText('Number of €2.00')).toHaveDisplayValue('150');
});

test('an invalid total is refused at its field', async () => {
  await renderCashCount();
  await enterText('Counted cash', '-5');

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Enter 0 or more' })).toBeVisible();
});

test('a removed count leaves no variance', async () => {
  await renderCashCount();
  await enterText('Counted cash', '288');
  await pressButton('Save');
  await pressButton(/^SL-001/);

  await pressButton('Remove the cash count');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'SL-001, In +500 · Out +200, €300.00, Done' })).toBeVisible();
});
