import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildMachine } from '../../../dev/testing/builders';
import { buildWeeklyHistory, renderMeterEntry } from '../../../dev/testing/meterEntry';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { enterReadings, enterText, openTab, pressButton, renderApp } from '../../../dev/testing/screens';

const buildSlot = (number, overrides) =>
  buildMachine({ id: `M00${number}`, code: `SL-00${number}`, ...overrides });

/** Types into the field that the app focused, because any other field would cost a tap. */
async function typeOnNumberPad(text) {
  const { focus } = TextInput.prototype;
  const input =
    focus.mock.contexts.at(-1) ?? screen.getAllByLabelText(/^(In|Out)$/).find(({ props }) => props.autoFocus);
  focus.mockClear();
  const label = input.props['aria-label'];
  fireEvent(screen.getByLabelText(label), 'focus');
  await enterText(label, text);
}

test('a four-machine visit paid in cash takes 13 taps from Venues to Receipt', async () => {
  const machines = [1, 2, 3, 4].map((number) =>
    buildSlot(number, buildWeeklyHistory(number * 100_000, number * 70_000)),
  );
  await renderApp((await createOfflinePhone({ machines })).device);
  await openTab('Venues');
  const tapButton = jest.fn(pressButton);

  await tapButton(/^Bar Centrale/);
  await tapButton('Start visit');
  await tapButton(/^SL-001/);
  for (const { lastIn, lastOut } of machines) {
    await typeOnNumberPad(String(lastIn + 1500));
    await tapButton('Next');
    await typeOnNumberPad(String(lastOut + 1000));
    await tapButton(/^Save and/);
  }
  await tapButton('Take €800.00 in cash');
  await tapButton('Confirm');

  expect(screen.getByText('Visit closed')).toBeVisible();
  expect(tapButton).toHaveBeenCalledTimes(13);
});

test('Next stays while Out is empty and In has lost the focus', async () => {
  await renderMeterEntry();
  fireEvent(screen.getByLabelText('In'), 'focus');

  fireEvent(screen.getByLabelText('In'), 'blur');

  expect(screen.getByRole('button', { name: 'Next' })).toBeVisible();
});

test('Save and next skips a machine that needs no reading', async () => {
  await renderMeterEntry({}, [buildSlot(2, { status: 'outOfService' }), buildSlot(3)]);
  await enterReadings('2500', '900');

  await pressButton('Save and next');

  expect(screen.getByRole('heading', { name: 'SL-003' })).toBeVisible();
});

test('Save and next returns to an unread machine higher in the list', async () => {
  await renderMeterEntry({}, [buildSlot(0)]);
  await enterReadings('2500', '900');

  await pressButton('Save and next');

  expect(screen.getByRole('heading', { name: 'SL-000' })).toBeVisible();
});

test('going back from Total count after Save and total shows the visit', async () => {
  await renderMeterEntry();
  await enterReadings('2500', '900');
  await pressButton('Save and total');

  await pressButton('Back');

  expect(screen.getByLabelText('Net so far €1,000.00')).toBeVisible();
});
