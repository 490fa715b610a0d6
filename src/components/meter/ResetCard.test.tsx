import { screen } from '@testing-library/react-native';

import { renderMeterEntry } from '../../../dev/testing/meterEntry';
import { enterReadings, enterText, pressButton, renderVisitScreen } from '../../../dev/testing/screens';

async function answerWithReset() {
  await enterReadings('300', '100');
  await pressButton('Save');
  await pressButton('The meter was reset');
}

async function enterFinalValues(inText, outText) {
  await enterText('Old meter’s last In', inText);
  await enterText('Old meter’s last Out', outText);
}

test('a reset counts the old meters and the new ones', async () => {
  await renderMeterEntry({ lastIn: 1000, lastOut: 400 });
  await answerWithReset();
  await enterFinalValues('1200', '450');
  await enterText('New meter’s first In', '10');

  await pressButton('Save');

  expect(screen.getByLabelText('Net so far €340.00')).toBeVisible();
});

test('the reset fields open with no error', async () => {
  await renderMeterEntry();

  await answerWithReset();

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a last value below the previous reading is refused', async () => {
  await renderMeterEntry({ lastIn: 1000 });
  await pressButton('New board or meters reset?');
  await enterReadings('300', '100');
  await enterFinalValues('999', '450');

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Below the previous reading' })).toBeVisible();
});

test('a reset that was just added survives the app being killed', async () => {
  const { device } = await renderMeterEntry();
  await answerWithReset();

  screen.unmount();
  await renderVisitScreen(device);
  await pressButton(/^SL-001/);

  expect(screen.getByRole('heading', { name: 'Meter reset' })).toBeVisible();
  expect(screen.getByLabelText('In')).toHaveDisplayValue('300');
});

test('a saved reset can be removed', async () => {
  await renderMeterEntry();
  await answerWithReset();
  await enterFinalValues('1200', '450');
  await pressButton('Save');
  await pressButton(/^SL-001/);

  await pressButton('Remove the meter reset');
  await enterReadings('1500', '600');
  await pressButton('Save');

  expect(screen.getByLabelText('Net so far €300.00')).toBeVisible();
});

test('a meter too wide to have rolled over is offered a reset and no rollover', async () => {
  await renderMeterEntry({ meterDigits: 12 });
  await enterReadings('300', '100');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'The meter was reset' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Yes, it rolled over' })).toBeNull();
});
