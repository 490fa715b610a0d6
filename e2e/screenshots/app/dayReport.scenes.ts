import { test } from '../support/appFixtures';

test('day report', async ({ app, phone, office, server }) => {
  await phone.signIn();
  await phone.createClosedVisit('Bar Mercato', { minutesAgo: 110 });
  await phone.createClosedVisit('Bar Darsena', { minutesAgo: 55 });
  await phone.createOpenVisit('Bar Luna');
  await app.launchApp();

  await app.pressControls('dayReport.title', 'dayReport.history.title');
  await app.captureScene('hand-over-list-empty', 'dayReport.history.emptyTitle');
  await app.pressControls('common.back');
  await app.enterText('dayReport.openingFloat', '200');
  await app.captureScene('day-report', 'dayReport.subtitle');
  await app.pressControls('dayReport.handOver');
  await app.captureScene('day-report-invalid', 'validation.amount.required');
  await app.pressControls('cashCount.modes.denominations');
  await app.enterText(/\D50[.,]00/, '30');
  await app.enterText(/\D20[.,]00/, '4');
  await app.captureScene('day-report-denominations', 'cashCount.sum');

  await app.setDeviceConditions({ networkType: 'none' });
  await app.pressControls('dayReport.handOver');
  await app.captureScene('day-report-confirm', 'dayReport.confirm.title');
  await app.pressControls('dayReport.confirm.action');
  await app.captureScene('hand-over-unsent', 'dayReport.office.unsent');
  await app.setDeviceConditions({ networkType: 'wifi' });
  await app.captureScene('hand-over-sent', 'dayReport.office.sent');

  const { id } = server.requests.find(({ path }) => path === '/day-reports')!.json as { id: string };
  await office.client.confirmDayReport(id, { receivedCashCents: 158_000, receivedChequeCents: 0 });
  await app.returnToForeground();
  await app.captureScene('hand-over-confirmed', 'dayReport.office.confirmedBy');
  await app.pressControls('common.done', 'dayReport.title');
  await app.captureScene('day-report-empty', 'dayReport.noVisits');
  await app.pressControls('dayReport.history.title');
  await app.captureScene('hand-over-list', 'dayReport.state.confirmed');
});

test('refused day report', async ({ app, phone, server }) => {
  await phone.signIn();
  await phone.createClosedVisit('Bar Mercato', { minutesAgo: 24 * 60 });
  server.addFault({ type: 'status', status: 409, path: '/day-reports' });
  await app.launchApp();
  await app.captureScene('visits-new-day', 'visits.emptyToday.title');

  await app.pressControls('dayReport.title');
  await app.enterText('dayReport.countedCash', '566');
  await app.pressControls('cashCount.modes.denominations', 'dayReport.handOver');
  await app.captureScene('day-report-denominations-invalid', 'validation.quantitiesRequired');
  await app.pressControls('cashCount.modes.total', 'dayReport.handOver', 'dayReport.confirm.action');
  await app.captureScene('hand-over-refused', 'dayReport.sync.conflict');
  await app.pressControls('common.done', 'common.tabs.sync');
  await app.captureScene('sync-day-report-refused', 'dayReport.sync.conflict');
});
