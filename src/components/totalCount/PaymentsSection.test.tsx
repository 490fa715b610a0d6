import { screen } from '@testing-library/react-native';

import { doublePressButton, enterText, pressButton, selectOption } from '../../../dev/testing/screens';
import { addPayment, renderTotalCount } from '../../../dev/testing/totalCount';

test('stores a line for each method, with its reference', async () => {
  const { getSubmission } = await renderTotalCount();
  await addPayment('Cash', '100');
  await addPayment('Cheque', '50,50', ' No. 0048812 ');
  await addPayment('Transfer', '20', 'CRO 123');
  await addPayment('Repayment', '5');

  await pressButton('Confirm');

  expect(getSubmission().payments).toMatchObject([
    { method: 'cash', amountCents: 10000 },
    { method: 'cheque', amountCents: 5050, reference: 'No. 0048812' },
    { method: 'transfer', amountCents: 2000, reference: 'CRO 123' },
    { method: 'repayment', amountCents: 500 },
  ]);
});

test('removing a line keeps the others', async () => {
  const { getSubmission } = await renderTotalCount();
  await addPayment('Cash', '100');
  await addPayment('Cheque', '50');

  await pressButton('Remove payment 1');
  await pressButton('Confirm');

  expect(getSubmission().payments).toMatchObject([{ method: 'cheque', amountCents: 5000 }]);
});

test('the suggested payment leaves the loans of this visit as debt', async () => {
  const { getSubmission } = await renderTotalCount({ cashOps: [{ type: 'loan', amountCents: 10000 }] });
  await enterText('Discount or rebate', '6');

  await pressButton('Take €394.00 in cash');
  await pressButton('Confirm');

  expect(getSubmission()).toMatchObject({
    payments: [{ method: 'cash', amountCents: 39400 }],
    newResidualDebtCents: 10000,
  });
});

test('the suggested payment fills a cash line that has no amount', async () => {
  const { getSubmission } = await renderTotalCount();
  await addPayment('Cash', '', 'Bag 7');

  await doublePressButton('Take €400.00 in cash');
  await pressButton('Confirm');

  expect(getSubmission().payments).toMatchObject([
    { method: 'cash', amountCents: 40000, reference: 'Bag 7' },
  ]);
});

test('a line that the suggested payment filled is in the draft', async () => {
  await renderTotalCount();
  await pressButton('Add payment');
  await pressButton('Take €400.00 in cash');

  await pressButton('Back');
  await pressButton('Close visit');

  expect(screen.getByLabelText('Collected €400.00')).toBeVisible();
});

test('a double tap takes the suggested payment once', async () => {
  await renderTotalCount();

  await doublePressButton('Take €400.00 in cash');

  expect(screen.getByLabelText('Collected €400.00')).toBeVisible();
});

test('a double tap on Add payment adds one line', async () => {
  await renderTotalCount();

  await doublePressButton('Add payment');

  expect(screen.getAllByLabelText('Amount')).toHaveLength(1);
});

test('a venue in credit can be paid', async () => {
  const { getSubmission } = await renderTotalCount({ venue: { residualDebtCents: -50000 } });

  await pressButton('Pay €100.00 in cash');
  await pressButton('Confirm');

  expect(getSubmission()).toMatchObject({
    payments: [{ direction: 'toVenue', amountCents: 10000 }],
    newResidualDebtCents: 0,
  });
});

test('a repayment turns into cash when it goes to the venue', async () => {
  await renderTotalCount({ venue: { residualDebtCents: -50000 } });
  await pressButton('Add payment');
  await selectOption('From the venue');
  await selectOption('Repayment');

  await selectOption('To the venue');

  expect(screen.getByRole('radio', { name: 'Cash' })).toBeChecked();
});

test('Confirm with no payment asks first and records none', async () => {
  const { getSubmission } = await renderTotalCount();

  await pressButton('Confirm');
  await pressButton('Close without payment');

  expect(getSubmission()).toMatchObject({ payments: [], newResidualDebtCents: 40000 });
});
