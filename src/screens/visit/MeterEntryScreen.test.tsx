import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildMachine } from '../../../dev/testing/builders';
import { renderMeterEntry } from '../../../dev/testing/meterEntry';
import { createOfflinePhone, storeMasterRows } from '../../../dev/testing/phone';
import {
  doublePressButton,
  enterReadings,
  enterText,
  pressButton,
  renderVisitScreen,
} from '../../../dev/testing/screens';
import { startVisit } from '../../services/visit/opening';

test('a double tap on Save returns to the visit with one reading', async () => {
  await renderMeterEntry();
  await enterReadings('1500', '600');

  await doublePressButton('Save');

  expect(screen.getByLabelText('Net so far €300.00')).toBeVisible();
});

test.each([
  ['', 'Enter the reading'],
  ['15.5', 'Use whole numbers only'],
  ['123456789', 'This meter has 8 digits'],
])('In=%j is refused with %j', async (inText, expectedMessage) => {
  await renderMeterEntry();
  await enterReadings(inText, '600');

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
});

test.each([
  ['in', { lastIn: 99_999_900 }, '150', '500', '€150.00'],
  ['out', { lastOut: 99_999_950 }, '1500', '50', '€400.00'],
])('a confirmed rollover of the %s meter is counted', async (_, machine, inText, outText, expectedNet) => {
  await renderMeterEntry(machine);
  await enterReadings(inText, outText);
  await pressButton('Save');

  await pressButton('Yes, it rolled over');

  expect(screen.getByLabelText(`Net so far ${expectedNet}`)).toBeVisible();
});

test.each([
  ['', 'Enter both readings'],
  ['900', 'Complete or correct the readings'],
])('with In=%j the net card says %j', async (inText, expectedCaption) => {
  await renderMeterEntry({ lastIn: 1000 });

  await enterReadings(inText, '600');

  expect(screen.getByText(expectedCaption)).toBeVisible();
});

test('the first reading of a new machine counts nothing', async () => {
  await renderMeterEntry({ lastIn: null, lastOut: null });
  await enterReadings('5000', '2000');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'SL-001, First reading, €0.00, Done' })).toBeVisible();
});

test('a change machine with equal deltas is balanced', async () => {
  await renderMeterEntry({ kind: 'changeMachine' });

  await enterReadings('1500', '900');

  expect(screen.getByLabelText('Difference Balanced')).toBeVisible();
});

test('typed readings survive the app being killed', async () => {
  const { device } = await renderMeterEntry();
  await enterReadings('1500', '600');

  screen.unmount();
  await renderVisitScreen(device);
  await pressButton(/^SL-001/);

  expect(screen.getByLabelText('In')).toHaveDisplayValue('1,500');
  expect(screen.getByLabelText('Out')).toHaveDisplayValue('600');
});

test('leaving with unsaved input asks first', async () => {
  await renderMeterEntry();
  await enterText('In', '1500');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeVisible();
});

test('discarded input is not restored', async () => {
  await renderMeterEntry();
  await enterText('In', '1500');
  await pressButton('Back');

  await pressButton('Discard changes');
  await pressButton(/^SL-001/);

  expect(screen.getByLabelText('In')).toHaveDisplayValue('');
});

test('a failed save is reported and keeps the input', async () => {
  const { device, runtime } = await renderMeterEntry();
  await enterReadings('1500', '600');
  device.adapters.logError = jest.fn();
  runtime.db.execSync('PRAGMA query_only = ON');

  await pressButton('Save');

  expect(screen.getByText(/nothing was lost/)).toBeVisible();
  expect(screen.getByLabelText('In')).toHaveDisplayValue('1,500');
});

test.each([
  [{ status: 'outOfService' }, 'Out of service. A reading is optional.'],
  [{ status: 'removed' }, 'Removed by office. A reading is optional.'],
  [
    { pendingMovements: [{ id: 'removal', action: 'remove', destinationVenueId: null }] },
    'Taken away on an earlier visit. A reading is optional.',
  ],
])('a machine with %j shows %j', async (machineChanges, expectedNotice) => {
  const { device, runtime } = await createOfflinePhone();
  startVisit(runtime, 'V001');
  storeMasterRows(runtime, { machines: [buildMachine(machineChanges)] });
  await renderVisitScreen(device);

  await pressButton(/^SL-001/);

  expect(screen.getByText(expectedNotice)).toBeVisible();
});

describe('the rollover dialog', () => {
  let focusInput;

  beforeEach(async () => {
    await renderMeterEntry();
    await enterReadings('900', '600');
    focusInput = jest.spyOn(TextInput.prototype, 'focus').mockClear();
    await pressButton('Save');
  });

  test('focuses no field while it is open', () => {
    expect(focusInput).not.toHaveBeenCalled();
  });

  test('focuses a field when it is declined', async () => {
    await pressButton('No, correct the reading');

    expect(focusInput).toHaveBeenCalled();
  });
});
