import { screen } from '@testing-library/react-native';

import { buildMachine, buildVenue } from '../../../dev/testing/builders';
import { closeAndGetSubmission, renderEntryForm, selectMachine } from '../../../dev/testing/entries';
import { enterText, pressButton, selectOption } from '../../../dev/testing/screens';
import { getVisitDetail, saveTestReading } from '../../../dev/testing/visits';
import { startVisit } from '../../services/visit/opening';

const TWO_SLOTS = [buildMachine(), buildMachine({ id: 'M002', code: 'SL-002' })];

async function saveAmount(amountText) {
  await enterText('Amount', amountText);
  await pressButton('Save');
}

/** The readings alone give an amount due of 400.00. */
function closeWithReadings({ runtime, visitId }) {
  saveTestReading(runtime, visitId);
  return closeAndGetSubmission(runtime, visitId);
}

describe('a refill', () => {
  test.each([
    ['Venue’s money', 25000],
    ['My float', 40000],
  ])('of 150.00 from %j leaves %d cents due', async (fundingLabel, expectedDueCents) => {
    const phone = await renderEntryForm('Refill/Advance');

    await selectOption(fundingLabel);
    await saveAmount('150');

    expect(closeWithReadings(phone).totals.amountDueCents).toBe(expectedDueCents);
  });

  test("goes to the venue's only change machine by default", async () => {
    await renderEntryForm('Refill/Advance', {
      machines: [...TWO_SLOTS, buildMachine({ id: 'M003', code: 'CH-002', kind: 'changeMachine' })],
    });

    await saveAmount('150');

    expect(screen.getByRole('button', { name: 'Refill, CH-002 · Venue’s money, €150.00' })).toBeVisible();
  });

  test('can go to any machine', async () => {
    await renderEntryForm('Refill/Advance', { machines: TWO_SLOTS });

    await selectMachine('SL-002');
    await saveAmount('150');

    expect(screen.getByRole('button', { name: /^Refill, SL-002/ })).toBeVisible();
  });

  test('needs a machine and an amount', async () => {
    await renderEntryForm('Refill/Advance', { machines: TWO_SLOTS });

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Choose a machine' })).toBeVisible();
    expect(screen.getByRole('alert', { name: 'Enter an amount' })).toBeVisible();
  });
});

describe('an advance', () => {
  test('is deducted whichever funding source was selected before', async () => {
    const phone = await renderEntryForm('Refill/Advance');
    await selectOption('My float');

    await selectOption('Advance payment');
    await saveAmount('100');

    expect(closeWithReadings(phone).totals).toMatchObject({ advancesCents: 10000, amountDueCents: 30000 });
  });

  test("does not inherit a refill's default machine", async () => {
    await renderEntryForm('Refill/Advance');

    await selectOption('Advance payment');
    await saveAmount('100');

    expect(screen.getByRole('button', { name: 'Advance payment, €100.00' })).toBeVisible();
  });

  test('keeps a machine that the collector selected', async () => {
    await renderEntryForm('Refill/Advance', { machines: TWO_SLOTS });
    await selectMachine('SL-002');

    await selectOption('Advance payment');

    expect(screen.getByRole('button', { name: 'Machine (optional): SL-002' })).toBeVisible();
  });

  test('can have its machine cleared', async () => {
    await renderEntryForm('Refill/Advance');
    await selectOption('Advance payment');
    await selectMachine('SL-001');

    await pressButton('Clear machine');

    expect(screen.getByRole('button', { name: 'Machine (optional): Choose a machine' })).toBeVisible();
  });

  test('gets the default machine when it becomes a refill again', async () => {
    await renderEntryForm('Refill/Advance');
    await selectOption('Advance payment');

    await selectOption('Refill');

    expect(screen.getByRole('button', { name: 'Machine: SL-001' })).toBeVisible();
  });
});

describe('a loan of 100.00 to a venue that owes 120.00', () => {
  function renderLoanForm() {
    return renderEntryForm('Loan', { venues: [buildVenue({ residualDebtCents: 12000 })] });
  }

  test('counts once in the resulting debt while it is edited', async () => {
    await renderLoanForm();
    await saveAmount('100');

    await pressButton('Loan, €100.00');

    expect(screen.getByLabelText('Debt with this loan €220.00')).toBeVisible();
  });

  test("reaches the next visit's old debt once", async () => {
    const phone = await renderLoanForm();
    await saveAmount('100');
    closeWithReadings(phone);

    const nextVisit = getVisitDetail(phone.runtime, startVisit(phone.runtime, 'V001')).visit;

    expect(nextVisit.snapshot.oldResidualDebtCents).toBe(12000 + 40000 + 10000);
  });
});

describe('an expense', () => {
  test('does not change the amount due', async () => {
    const phone = await renderEntryForm('Expense');

    await saveAmount('18.50');

    expect(closeWithReadings(phone).totals).toMatchObject({ expensesCents: 1850, amountDueCents: 40000 });
  });

  test('is submitted with its category, note and photo', async () => {
    const phone = await renderEntryForm('Expense');

    await selectOption('Parts');
    await enterText('Note (optional)', 'Coin acceptor spring');
    await pressButton('Expense photo');
    await pressButton('Take photo');
    await pressButton('Use photo');
    await saveAmount('18.50');

    const [photoId] = phone.device.adapters.photoFiles.listPhotoIds();
    expect(closeWithReadings(phone).cashOps).toMatchObject([
      { category: 'parts', note: 'Coin acceptor spring', photoId },
    ]);
  });
});
