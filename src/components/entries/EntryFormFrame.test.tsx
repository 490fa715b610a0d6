import { fireEvent, screen } from '@testing-library/react-native';

import { renderEntryForm } from '../../../dev/testing/entries';
import {
  doublePressButton,
  enterText,
  flushUpdates,
  pressButton,
  renderVisitScreen,
} from '../../../dev/testing/screens';
import { getStoredVisit } from '../../../dev/testing/visits';

let phone;

beforeEach(async () => {
  phone = await renderEntryForm('Loan');
  await enterText('Amount', '100');
});

function listSavedAmounts() {
  return getStoredVisit(phone.runtime, phone.visitId).records.cashOps.map(({ amountCents }) => amountCents);
}

test('a double tap on Save stores one entry and returns to the visit', async () => {
  await doublePressButton('Save');

  expect(screen.getAllByRole('button', { name: 'Loan, €100.00' })).toHaveLength(1);
});

test('the next entry starts empty', async () => {
  await pressButton('Save');

  fireEvent.press(screen.getByLabelText('Loan'));
  await flushUpdates();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('editing an entry replaces it', async () => {
  await pressButton('Save');
  await pressButton('Loan, €100.00');

  await enterText('Amount', '80,50');
  await pressButton('Save');

  expect(listSavedAmounts()).toEqual([8050]);
});

test('an entry is deleted after a confirmation', async () => {
  await pressButton('Save');
  await pressButton('Loan, €100.00');

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(listSavedAmounts()).toEqual([]);
});

test('a draft survives the app being killed', async () => {
  screen.unmount();

  await renderVisitScreen(phone.device);
  await pressButton('Loan');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
});

test('leaving with unsaved input asks first', async () => {
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeVisible();
});

test.each([
  ['', 'Enter an amount'],
  ['-5', 'Enter 0 or more'],
  ['1850.505', 'Use at most 2 decimals, like 18.50'],
])('Amount=%j is refused with %j', async (amountText, expectedMessage) => {
  await enterText('Amount', amountText);

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
});

test('a failed save is reported and keeps the input', async () => {
  phone.device.adapters.logError = jest.fn();
  phone.runtime.db.execSync('PRAGMA query_only = ON');

  await pressButton('Save');

  expect(screen.getByText(/nothing was lost/)).toBeVisible();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
});
