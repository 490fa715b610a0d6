import type { AppPage } from './support/appPage';
import type { ConsolePage } from './support/consolePage';
import { expect, test } from './support/fixtures';
import { buildMachine, buildVenue } from '../dev/testing/builders';

/*
 * The expected amounts are calculated here, with none of the product's code.
 *
 * Bar Italia           in        out       net   tax on the in       venue share     operator share
 *   SL-001       3,381.00   2,194.00  1,187.00   24.8%    838.49     50%  174.26             174.25
 *   VL-002      12,345.67  10,254.32  2,091.35    8.6%  1,061.73     45%  463.33             566.29
 *   CM-003       1,500.00   1,496.00      4.00      0%      0.00      0%    0.00               4.00
 *   Total                             3,282.35          1,900.22          637.59             744.54
 *   Amount due    744.54 + 1,900.22 tax − 10.00 discount                            = 2,634.76
 *   Debt          2,634.76 − 2,000.50 cash − 500.00 cheque                          =   134.26
 * Bar Sport
 *   Debt          250.00 opening balance + 100.00 loan − 180.00 cash                =   170.00
 * The day
 *   Charges       2,634.76 + 100.00 loan                                            = 2,734.76
 *   Payments      2,180.50 cash + 500.00 cheque                                     = 2,680.50
 *   Debt          250.00 + 2,734.76 − 2,680.50 = 134.26 + 170.00                    =   304.26
 *   Cash in hand  200.00 float + 2,180.50 − 100.00 loan − 60.00 refill − 38.40 fuel = 2,182.10
 */
test.use({
  officeData: {
    venues: [
      buildVenue({ name: 'Bar Italia', taxRatePct: 24.8, taxBasis: 'grossIn', taxRemitter: 'operator' }),
      buildVenue({ id: 'V002', name: 'Bar Sport' }),
    ],
    machines: [
      buildMachine({ code: 'SL-001', lastIn: 125_000, lastOut: 81_000 }),
      buildMachine({
        id: 'M002',
        code: 'VL-002',
        kind: 'vlt',
        meterMultiplier: 0.01,
        taxRatePct: 8.6,
        managerSharePct: 45,
        lastIn: 4_000_000,
        lastOut: 3_520_000,
      }),
      buildMachine({
        id: 'M003',
        code: 'CM-003',
        kind: 'changeMachine',
        taxRatePct: 0,
        managerSharePct: 0,
        lastIn: 20_000,
        lastOut: 20_000,
      }),
      buildMachine({ id: 'M004', code: 'SL-004', venueId: 'V002' }),
    ],
  },
});

test("a whole day's figures agree on the phone, in the console and in the ledger", async ({
  app,
  officeConsole,
}) => {
  test.slow();
  await officeConsole.signIn();
  await test.step('the office enters an opening balance', () => enterOpeningBalance(officeConsole));
  await app.signIn();

  await test.step('the collector enters the opening float', () => enterOpeningFloat(app));
  await app.startVisit('Bar Italia');
  await test.step('a board swap counts the old and the new meters', () => enterMeterReset(app));
  await test.step("the slot's cash is short", () => saveCashShortage(app));
  await test.step("an extra digit in the VLT's reading is caught", () => correctMistypedReading(app));
  await app.saveReading('CM-003', { in: 21_500, out: 21_496 });
  await test.step('the collector records fuel', () => saveFuelExpense(app));
  await test.step('the venue pays in cash and by cheque', () => enterSettlement(app));
  await test.step('the manager signs', () => signAndCloseVisit(app));
  await test.step('a service stop closes with no reading', () => recordServiceStop(app));
  await test.step('the collector hands over', () => handOverCash(app));
  await app.runManualSync();

  await test.step('the console shows both visits', () => expectConsoleVisits(officeConsole));
  await test.step("the office's records match the hand-over", () => confirmHandOver(officeConsole));
  await test.step('the report has the same figures', () => expectConsoleReport(officeConsole));
  await test.step('the ledger has the same figures', () => expectLedger(officeConsole));
  await test.step('the phone shows the confirmation and the debts', () => expectSyncedPhone(app));
});

async function enterOpeningBalance(officeConsole: ConsolePage): Promise<void> {
  await officeConsole.openVenue('Bar Sport');
  await officeConsole.followLink('Enter an opening balance');
  await officeConsole.selectOption(/^The venue owes more/);
  await officeConsole.fillFields({ Amount: '250', Reason: 'Opening balance' });
  await officeConsole.pressButton('Adjust debt');
  await expect(officeConsole.getNotice()).toHaveText('The debt has been adjusted.');
}

async function enterOpeningFloat(app: AppPage): Promise<void> {
  await app.openDayReport();
  await app.enterText('Opening float', '200');
  await app.pressButton('Back');
}

/** In is 2,150 on the old meter and 1,231 on the new one; out is 1,400 and 794. */
async function enterMeterReset(app: AppPage): Promise<void> {
  await app.saveReading('SL-001', { in: 1241, out: 799 });
  await app.pressButton('The meter was reset');
  await app.fillFields({
    'Old meter’s last In': '127150',
    'Old meter’s last Out': '82400',
    'New meter’s first In': '10',
    'New meter’s first Out': '5',
  });
  await app.expectLabels('Net €1,187.00');
}

async function saveCashShortage(app: AppPage): Promise<void> {
  await app.pressButton('Count cash');
  await app.enterText('Counted cash', '1175');
  await app.pressButton('Save');
  await expect(app.getButton(/^SL-001.*Cash €12\.00 short/)).toBeVisible();
}

async function correctMistypedReading(app: AppPage): Promise<void> {
  await app.saveReading('VL-002', { in: 52_344_567, out: 4_545_432 });
  await expect(app.getByText('In looks too high')).toBeVisible();
  await app.pressButton('Check the reading');
  await app.enterText('In', '5234567');
  await app.pressButton('Save');
}

async function saveFuelExpense(app: AppPage): Promise<void> {
  await app.pressButton('Expense');
  await app.selectOption('Fuel');
  await app.saveAmount('38.40');
}

async function enterSettlement(app: AppPage): Promise<void> {
  await app.pressButton('Close visit');
  await app.enterText('Discount or rebate', '10');
  await app.addPayment('Cash', '2000.50');
  await app.addPayment('Cheque', '500');
  await app.expectLabels('Total net €3,282.35', 'Operator share €744.54', 'Amount due €2,634.76');
}

async function signAndCloseVisit(app: AppPage): Promise<void> {
  await app.saveSignature();
  await app.pressButton('Confirm');
  await app.expectLabels('Signed by the manager', 'Residual debt €134.26');
  await app.pressButton('Done');
}

async function recordServiceStop(app: AppPage): Promise<void> {
  await app.openVenue('Bar Sport');
  await app.pressButton('Service stop');
  await app.pressButton('Refill/Advance');
  await app.selectMachine('SL-004');
  await app.selectOption('My float');
  await app.saveAmount('60');
  await app.pressButton('Loan');
  await app.saveAmount('100');
  await app.pressButton('Close visit');
  await app.addPayment('Cash', '180');
  await app.pressButton('Confirm');
  await expect(app.getHeading('Service stop closed')).toBeVisible();
  await app.pressButton('Done');
}

/** The collector counts 5.00 less than the cash in hand. */
async function handOverCash(app: AppPage): Promise<void> {
  await app.openDayReport();
  await app.enterText('Counted cash', '2177.10');
  await app.pressButton('Hand over');
  await app.pressButton('Yes, hand over');

  await expect(app.getHeading('Handed over €2,177.10')).toBeVisible();
  await app.expectLabels(
    'Opening float €200.00',
    'Cash from venues +€2,180.50',
    'Loans −€100.00',
    'Refills from your float −€60.00',
    'Expenses −€38.40',
    'Cash in hand €2,182.10',
    'Cheques +€500.00',
    'Difference €5.00 short',
  );
  await app.pressButton('Done');
}

async function expectConsoleVisits(officeConsole: ConsolePage): Promise<void> {
  await officeConsole.openVisit('Bar Sport');
  await expect(officeConsole.getByText('Service stop')).toBeVisible();

  await officeConsole.openVisit('Bar Italia');
  await expect(officeConsole.getCard('Flags').getByRole('listitem')).toHaveCount(2);
  await expect(officeConsole.getHeading(/^Cash short in SL-001 · €12\.00/)).toBeVisible();
  await expect(officeConsole.getHeading(/^SL-001 had its meters reset/)).toBeVisible();
  await expect(officeConsole.getImage('Manager’s signature').locator('path')).toBeVisible();
}

async function confirmHandOver(officeConsole: ConsolePage): Promise<void> {
  await officeConsole.openSection('Day reports');
  await officeConsole.getRow('Luca Conti').getByRole('link').click();
  // The columns are the collector's figure and the office's.
  await officeConsole.expectCardLines('Figures', [
    'Opening float €200.00 €200.00',
    'Cash from venues €2,180.50 €2,180.50',
    'Loans −€100.00 −€100.00',
    'Refills funded by the operator −€60.00 −€60.00',
    'Expenses −€38.40 −€38.40',
    'Cash in hand €2,182.10 €2,182.10',
    'Cheques €500.00 €500.00',
  ]);

  await officeConsole.fillFields({ 'Cash received': '2177.10', 'Cheques received': '500' });
  await officeConsole.pressButton('Confirm hand-over');
  await expect(officeConsole.getByText('€5.00 short By the office’s count')).toBeVisible();
}

async function expectConsoleReport(officeConsole: ConsolePage): Promise<void> {
  await officeConsole.openSection('Reports');
  await officeConsole.followLink('7 days'); // The test can run across midnight.
  await officeConsole.expectCardLines('Takings', [
    'Total net €3,282.35',
    'Tax −€1,900.22',
    'Venue share −€637.59',
    'Operator share €744.54',
    'Expenses −€38.40',
  ]);
  await officeConsole.expectCardLines('Charged to venues', ['Loans €100.00', 'Charges €2,734.76']);
  await officeConsole.expectCardLines('Venue debt', ['Payments −€2,680.50', 'Closing debt €304.26']);
  await expect(officeConsole.getByText(/^Matches the ledger to the cent/)).toBeVisible();
}

/** A statement's columns are the amount charged, the amount paid and the balance. */
async function expectLedger(officeConsole: ConsolePage): Promise<void> {
  await officeConsole.openVenue('Bar Italia');
  await officeConsole.expectCardLines('Statement', ['€2,634.76 €2,500.50 €134.26']);
  await officeConsole.openVenue('Bar Sport');
  await officeConsole.expectCardLines('Statement', ['€100.00 €180.00 €170.00']);
}

async function expectSyncedPhone(app: AppPage): Promise<void> {
  await app.runManualSync();
  await app.openVenue('Bar Italia');
  await app.expectLabels('Residual debt €134.26');
  await app.pressButton('Back');
  await app.openVenue('Bar Sport');
  await app.expectLabels('Residual debt €170.00');
  await app.pressButton('Back');

  await app.openDayReport();
  await app.pressButton('Past hand-overs');
  await app.pressButton(/Confirmed$/);
  await app.expectLabels('Cash received €2,177.10', 'Cheques received €500.00');
}
