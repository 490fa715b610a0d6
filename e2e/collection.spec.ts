import { expect, test } from './support/fixtures';

test.use({ officeData: 'demo' });

test('a collection closed offline reaches the office after reconnecting', async ({
  app,
  context,
  office,
}) => {
  await app.signIn();
  await context.setOffline(true);

  await app.startVisit('Bar Centrale');
  await app.saveReading('SL-001', { in: 2500, out: 900 });
  await app.pressButton('Close visit');
  await expect(app.getByLabel('Amount due €400.00').first()).toBeVisible();
  await app.addCashPayment('300');
  await app.pressButton('Confirm');
  await app.pressButton('Done');
  await app.openTab('Sync');
  await expect(app.getHeading('1 pending')).toBeVisible();
  expect((await office.listVisits({ venueId: 'V001' })).visits).toEqual([]);

  await context.setOffline(false);

  await expect(app.getHeading('0 pending')).toBeVisible();
  expect((await office.listVisits({ venueId: 'V001' })).visits).toMatchObject([
    { state: 'accepted', flags: [], totals: { amountDueCents: 40_000, paidCents: 30_000 } },
  ]);
  expect((await office.getVenue('V001')).residualDebtCents).toBe(10_000);
});

test('Bar Italia owes 2,990.00 for 10,000 played and 6,500 won', async ({ app, office }) => {
  const { code, lastIn, lastOut } = await office.getMachine('M002');
  await app.signIn();

  await app.startVisit('Bar Italia');
  await app.saveReading(code, { in: lastIn! + 10_000, out: lastOut! + 6_500 });
  await app.pressButton('Close visit');

  await expect(app.getByLabel('Amount due €2,990.00').first()).toBeVisible();
});
