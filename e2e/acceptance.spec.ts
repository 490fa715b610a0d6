// The acceptance checks that depend on the server. src/acceptance.test.tsx runs all 11 against the fake one.
import { expect, test } from './support/fixtures';

test("check 1: signing in on a fresh install shows the office's venues", async ({ app }) => {
  await app.signIn();

  await expect(app.getButton(/^Bar Centrale, Forlì/)).toBeVisible();
});

test('check 8: a visit closed in airplane mode is 1 pending, and is synced after reconnecting', async ({
  app,
  context,
  office,
}) => {
  await app.signIn();
  await context.setOffline(true);
  await app.startVisit('Bar Centrale');
  await app.saveReading('SL-001', { in: 2500, out: 900 });
  await app.closePaidVisit('€400.00');
  await app.openTab('Sync');
  await expect(app.getHeading('1 pending')).toBeVisible();
  expect((await office.listVisits()).visits).toEqual([]);

  await context.setOffline(false);

  await expect(app.getHeading('0 pending')).toBeVisible();
  await app.openTab('Visits');
  await expect(app.getButton(/^Bar Centrale.*Synced$/)).toBeVisible();
  expect((await office.listVisits()).visits).toMatchObject([
    { state: 'accepted', flags: [], totals: { amountDueCents: 40_000, paidCents: 40_000 } },
  ]);
});

test('check 9: a share that the office changes to 60% reaches Venue detail', async ({
  app,
  officeConsole,
}) => {
  await app.signIn();
  await app.openVenue('Bar Centrale');
  await app.expectLabels('Share 50%');
  await app.pressButton('Back');
  await officeConsole.signIn();
  await officeConsole.changeVenueShare('Bar Centrale', 60);

  await app.runManualSync();

  await app.openVenue('Bar Centrale');
  await app.expectLabels('Share 60%');
});

test('check 11: a visit that the office rejects shows the reason and can be edited', async ({
  app,
  officeConsole,
}) => {
  await app.signIn();
  await app.startVisit('Bar Centrale');
  await app.saveReading('SL-001', { in: 2500, out: 900 });
  await app.closePaidVisit('€400.00');
  await app.runManualSync();
  await officeConsole.signIn();
  await officeConsole.openVisit('Bar Centrale');
  await officeConsole.rejectVisit('The in meter shows 2600');

  await app.runManualSync();

  await app.openTab('Visits');
  await app.pressButton('Bar Centrale was rejected, The in meter shows 2600');
  await expect(app.getByText('Rejected by the office')).toBeVisible();
  await expect(app.getByText('The in meter shows 2600')).toBeVisible();
  await app.saveReading('SL-001', { in: 2600, out: 900 });
  await app.expectLabels('Net so far €1,100.00');
});
