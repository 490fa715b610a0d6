import { screen } from '@testing-library/react-native';

import { buildVenue } from '../../../dev/testing/builders';
import { createOfflinePhone, storeMasterRows } from '../../../dev/testing/phone';
import {
  doublePressButton,
  enterText,
  openTotalCount,
  pressButton,
  selectOption,
} from '../../../dev/testing/screens';
import { addPayment, renderTotalCount } from '../../../dev/testing/totalCount';
import {
  closeTestVisit,
  createOpenVisit,
  getStoredVisit,
  markVisitRejected,
  saveTestReading,
} from '../../../dev/testing/visits';

test('shows the lines from the meters to the amount due', async () => {
  await renderTotalCount({ venue: { taxRatePct: 20, managerSharePct: 50 } });

  for (const expectedLine of [
    'Gross in €1,500.00',
    'Gross out −€500.00',
    'SL-001 €1,000.00',
    'Total net €1,000.00',
    'Tax 20% −€200.00',
    'Taxable net €800.00',
    'Venue share 50% €400.00',
    'Operator share €400.00',
    'Refills €0.00',
    'Advances €0.00',
    'Loans €0.00',
    'Discount €0.00',
    'Previous debt €0.00',
    'Expenses (not charged to the venue) €0.00',
    'Amount due €400.00',
  ]) {
    expect(screen.getAllByLabelText(expectedLine)[0]).toBeVisible();
  }
});

test('says which term the office changed during the visit', async () => {
  const { device, runtime } = await createOfflinePhone();
  createOpenVisit(runtime);
  storeMasterRows(runtime, { venues: [buildVenue({ managerSharePct: 60 })] });

  await openTotalCount(device);

  expect(screen.getByText('Venue share: 50% → 60%')).toBeVisible();
  expect(screen.getByLabelText('Venue share 60% €480.00')).toBeVisible();
});

describe('residual debt', () => {
  test('stops following the payments once edited', async () => {
    await renderTotalCount();
    await enterText('New residual debt', '90');

    await addPayment('Cash', '300');

    expect(screen.getByLabelText('New residual debt')).toHaveDisplayValue('90');
    expect(screen.getByLabelText('Debt adjustment −€10.00')).toBeVisible();
  });

  test('follows the payments again after a reset', async () => {
    await renderTotalCount();
    await enterText('New residual debt', '90');

    await pressButton('Reset to the calculated amount');
    await addPayment('Cash', '300');

    expect(screen.getByLabelText('New residual debt')).toHaveDisplayValue('100.00');
  });

  test('can be entered as a credit', async () => {
    const { getSubmission } = await renderTotalCount();
    await pressButton('Take €400.00 in cash');
    await enterText('New residual debt', '25');
    await selectOption('Venue is in credit');
    await enterText('Reason for the adjustment', 'Unpaid win');

    await pressButton('Confirm');

    expect(getSubmission()).toMatchObject({
      newResidualDebtCents: -2500,
      debtAdjustmentReason: 'Unpaid win',
    });
  });
});

describe('validation', () => {
  test.each([
    ['Discount or rebate', '6.5055', 'Use at most 2 decimals, like 18.50'],
    ['Amount', '', 'Enter an amount'],
    ['New residual debt', 'abc', 'Use digits only, like 18.50'],
    ['New residual debt', '90', 'Give a reason for changing the residual debt'],
  ])('%s=%j is refused with %j', async (label, text, expectedMessage) => {
    const { getSubmission } = await renderTotalCount();
    await addPayment('Cash', '300');
    await enterText(label, text);

    await pressButton('Confirm');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
    expect(getSubmission()).toBeNull();
  });

  test('shows the error of a line that is not the last', async () => {
    await renderTotalCount();
    await addPayment('Cash', 'abc');
    await pressButton('Add payment');

    await pressButton('Confirm');

    expect(screen.getByRole('alert', { name: 'Use digits only, like 18.50' })).toBeVisible();
  });
});

describe('draft', () => {
  test('survives the app being killed', async () => {
    const { device } = await renderTotalCount();
    await enterText('Discount or rebate', '6');
    await addPayment('Cheque', '100', 'No. 12');
    await enterText('New residual debt', '290');

    screen.unmount();
    await openTotalCount(device);

    expect(screen.getByLabelText('Discount or rebate')).toHaveDisplayValue('6');
    expect(screen.getByRole('button', { name: 'Cheque, From the venue No. 12, €100.00' })).toBeVisible();
    expect(screen.getByLabelText('New residual debt')).toHaveDisplayValue('290');
  });

  test('survives going back', async () => {
    await renderTotalCount();
    await pressButton('Take €400.00 in cash');

    await pressButton('Back');
    await pressButton('Close visit');

    expect(screen.getByLabelText('Collected €400.00')).toBeVisible();
  });

  test('does not restore a removed line', async () => {
    await renderTotalCount();
    await addPayment('Cash', '300');
    await pressButton('Remove payment 1');

    await pressButton('Back');
    await pressButton('Close visit');

    expect(screen.getByText('No payment yet')).toBeVisible();
  });
});

test('a corrected visit starts from the payments, discount and adjustment of its last submission', async () => {
  const { device, runtime } = await createOfflinePhone();
  const visitId = createOpenVisit(runtime, { in: 2500 });
  const closing = {
    discountCents: 600,
    payments: [{ id: 'P1', method: 'cheque', amountCents: 30000, reference: 'No. 12' }],
    debtAdjustmentReason: 'Rounded down',
  };
  closeTestVisit(runtime, visitId, { ...closing, newResidualDebtCents: 9000 });
  markVisitRejected(runtime, visitId);
  saveTestReading(runtime, visitId, { in: 2600 });
  await openTotalCount(device);

  await pressButton('Confirm');

  expect(getStoredVisit(runtime, visitId).submission).toMatchObject({
    ...closing,
    revision: 2,
    newResidualDebtCents: 13000,
    totals: { debtAdjustmentCents: -400 },
  });
});

test('a double tap on Confirm closes once', async () => {
  const { getSubmission } = await renderTotalCount();
  await pressButton('Take €400.00 in cash');

  await doublePressButton('Confirm');

  expect(getSubmission()).toMatchObject({ revision: 1, receiptNumber: '07-000001' });
  expect(screen.getByRole('heading', { name: 'Visit closed' })).toBeVisible();
});

test('Done leads from the receipt to the tabs', async () => {
  await renderTotalCount();
  await pressButton('Take €400.00 in cash');
  await pressButton('Confirm');

  await pressButton('Done');

  expect(screen.getByRole('button', { name: /^Bar Centrale.*€400.00, To send$/ })).toBeVisible();
});

test('a failed close is reported and keeps the input', async () => {
  const { device, runtime } = await renderTotalCount();
  await addPayment('Cash', '300');
  device.adapters.logError = jest.fn();
  runtime.db.execSync('PRAGMA query_only = ON');

  await pressButton('Confirm');

  expect(screen.getByText(/nothing was lost/)).toBeVisible();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300');
});
