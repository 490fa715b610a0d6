import { expect, test } from './support/fixtures';

test('a visit closed offline with 300 paid of 400 due leaves a debt of 100 at the office', async ({
  app,
  context,
  office,
}) => {
  await app.signIn();
  await context.setOffline(true);
  await app.startVisit('Bar Centrale');
  await app.saveReading('SL-001', { in: 2500, out: 900 });
  await app.pressButton('Close visit');
  await app.addPayment('Cash', '300');
  await app.pressButton('Confirm');
  await app.pressButton('Done');
  await app.openTab('Sync');
  await expect(app.getHeading('1 pending')).toBeVisible();

  await context.setOffline(false);

  await expect(app.getHeading('0 pending')).toBeVisible();
  expect((await office.listVisits()).visits).toMatchObject([
    { state: 'accepted', flags: [], totals: { amountDueCents: 40_000, paidCents: 30_000 } },
  ]);
  expect((await office.getVenue('V001')).residualDebtCents).toBe(10_000);
});
