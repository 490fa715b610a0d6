import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import { test } from '../support/appFixtures';

const DAY_MINUTES = 24 * 60;

test('visit history and sync', async ({ app, phone, office, server }) => {
  await phone.signIn();
  const rejectedVisitId = await phone.createClosedVisit('Bar Il Faro', { minutesAgo: DAY_MINUTES + 150 });
  const voidedVisitId = await phone.createClosedVisit('Bar Pineta', { minutesAgo: DAY_MINUTES + 80 });
  await phone.createClosedVisit('Bar Mercato', { minutesAgo: DAY_MINUTES + 40 });
  await phone.createClosedVisit('Caffè Pavaglione', { minutesAgo: DAY_MINUTES });
  await phone.runSync();
  await office.rejectVisit(rejectedVisitId);
  await office.voidVisit(voidedVisitId);
  await phone.runSync();
  await phone.createClosedVisit('Bar Italia', { minutesAgo: 110, hasMissingPhotos: true });
  await phone.createClosedVisit('Bar Darsena', { minutesAgo: 55 });
  await phone.createOpenVisit('Bar Luna', { readCount: 3 });
  server.addFault({ type: 'status', status: 500, path: '/visits' });
  await app.launchApp();

  await app.captureScene('visits', 'visits.resume');
  await app.captureScene('visits-history', 'visits.state.voided');
  await app.pressControls(/^Bar Pineta/);
  await app.captureScene('receipt-voided', 'receipt.voided.heading');
  await app.pressControls('common.done', 'visits.filter.open');
  await app.enterText(/^Date$/, formatDaysAgo(1));
  await app.captureScene('visits-calendar', 'visits.filter.apply');
  await app.pressControls('visits.filter.apply');
  await app.captureScene('visits-selected-day', 'visits.filter.clear');
  await app.pressControls('visits.filter.open');
  await app.enterText(/^Date$/, formatDaysAgo(5));
  await app.pressControls('visits.filter.apply');
  await app.captureScene('visits-selected-day-empty', 'visits.filter.empty.title');

  await app.pressControls('common.tabs.sync');
  await app.captureScene('sync-errors', 'sync.section.errors');
  await app.setDeviceConditions({ networkType: 'none' });
  await app.captureScene('sync-offline', 'sync.banner.offline');
  await app.pressControls('common.tabs.settings', 'settings.mobileData.title', 'common.tabs.sync');
  await app.setDeviceConditions({ networkType: 'mobile' });
  await app.captureScene('sync-waiting-for-wifi', 'sync.banner.waitingForWifi');

  server.clearFaults();
  await app.setDeviceConditions({ networkType: 'wifi' });
  await app.captureScene('sync-lost-photos', 'sync.dismissLostPhotos');
  await app.pressControls(/^Bar Italia/);
  await app.captureScene('receipt-lost-photo', 'photo.missing');
  await office.voidVisit(rejectedVisitId);
  await app.pressControls('common.done', 'sync.dismissLostPhotos', 'sync.syncNow');
  await app.captureScene('sync', 'sync.summary.complete');
});

test('venues', async ({ app, phone, office }) => {
  await office.updateMachine('SL-001', { venueId: null });
  await phone.signIn();
  await phone.createOpenVisit('Bar Darsena');
  const rejectedVisitId = await phone.createClosedVisit('Bar Il Faro');
  await phone.runSync();
  await office.rejectVisit(rejectedVisitId);
  await phone.runSync();
  await app.launchApp();

  await app.pressControls('common.tabs.venues');
  await app.captureScene('venues', /^Bar Centrale/);
  await app.pressControls('venues.filter.options.due');
  await app.captureScene('venues-due', /^Bowling Riviera/);
  await app.pressControls('venues.filter.options.debt');
  await app.captureScene('venues-with-debt', /^Bar Sport/);
  await app.pressControls('venues.filter.options.breakdowns');
  await app.captureScene('venues-with-breakdowns', /^Caffè del Porto/);
  await app.enterText('venues.search', 'Trattoria');
  await app.captureScene('venues-filter-no-results', 'venues.filter.searchAll');
  await app.pressControls('venues.filter.searchAll');
  await app.captureScene('venues-no-results', 'venues.noResults.title');

  const detailScenes = [
    ['venue', 'Bar Sport'],
    ['venue-in-credit', 'Tabacchi Stazione'],
    ['venue-tax-on-played', 'Sala Aurora'],
    ['venue-no-machines', 'Bar Centrale'],
    ['venue-open-visit', 'Bar Darsena'],
    ['venue-rejected-visit', 'Bar Il Faro'],
  ] as const;
  for (const [sceneName, venueName] of detailScenes) {
    await app.openVenue(venueName);
    await app.captureScene(sceneName, 'venues.detail.manager');
    await app.pressControls('common.back');
  }

  await app.openVenue('Bar Luna');
  await app.pressControls('serviceStop.start');
  await app.captureScene('service-stop', 'serviceStop.hint');
  await app.pressControls('visit.close');
  await app.captureScene('service-stop-total-count', 'totalCount.title');
  await app.pressControls('totalCount.suggestion.fromVenue', 'totalCount.confirm');
  await app.captureScene('service-stop-receipt', 'serviceStop.closed');
  await app.pressControls('common.done');

  await app.openVenue('Caffè del Porto');
  await app.captureScene('venue-out-of-service', 'machine.status.outOfService');
  await office.updateVenue('Caffè del Porto', { active: false });
  await app.returnToForeground();
  await app.captureScene('venue-deactivated', 'errors.venue_unavailable');
});

test('empty venue filter', async ({ app, phone, office }) => {
  await office.updateVenue('Bowling Riviera', { active: false });
  await office.updateVenue('Caffè del Porto', { active: false });
  await phone.signIn();
  await app.launchApp();

  await app.pressControls('common.tabs.venues', 'venues.filter.options.breakdowns');
  await app.captureScene('venues-filter-empty', 'venues.filter.empty.breakdowns.title');
});

function formatDaysAgo(dayCount: number): string {
  return format(subDays(new Date(), dayCount), 'yyyy-MM-dd');
}
