import { test } from '../support/appFixtures';
import type { AppScenePage } from '../support/appScenePage';

test('reading meters', async ({ app, phone }) => {
  await phone.signIn();
  await phone.createOpenVisit('Caffè del Porto', { readCount: 0 });
  await app.launchApp();

  await app.pressControls('visits.resume');
  await app.captureScene('visit-started', 'visit.started');
  await app.pressControls('visit.discard.action');
  await app.captureScene('visit-discard', 'visit.discard.title');
  await app.pressControls('common.cancel', 'visit.close');
  await app.captureScene('visit-close-blocked', 'visit.blocked.message');

  await app.pressControls('common.cancel', /^SL-022/);
  await app.captureScene('meter-empty', 'meter.in');
  await app.enterMeterDeltas('SL-022', -900, 1310);
  await app.pressControls('common.save');
  await app.captureScene('meter-rollover', 'meter.rollover.title');
  await app.pressControls('meter.rollover.decline');
  await app.captureScene('meter-invalid', 'meter.errors.reading_below_previous');
  await app.enterMeterDeltas('SL-022', 1140, 760);
  await app.captureScene('meter', 'meter.in');
  await app.pressControls('common.back');
  await app.captureScene('meter-unsaved', 'common.leave.title');

  await app.pressControls('common.leave.stay', 'meter.photo', 'photo.camera.torch');
  await app.captureScene('camera', /^SL-022/);
  await app.pressControls('photo.camera.shutter');
  await app.captureScene('camera-review', 'photo.camera.accept');
  await app.pressControls('photo.camera.accept', 'photo.view');
  await app.captureScene('camera-photo-viewer', 'photo.zoomHint');
  await app.pressControls('common.close', 'common.save', /^SL-022/);
  await app.captureScene('meter-saved-with-photo', 'meter.delete.action');

  await app.pressControls('common.back', /^SL-021/);
  await app.captureScene('meter-out-of-service', 'meter.notice.outOfService');
  await app.pressControls('common.back', /^CH-005/);
  await app.enterMeterDeltas('CH-005', 1500, 1500);
  await app.captureScene('meter-change-machine', 'meter.shouldBalance');
});

test('scanning, plausibility, cash count and meter reset', async ({ app, phone, office }) => {
  await phone.signIn();
  await phone.createOpenVisit('Bar Luna', { readCount: 0 });
  await app.launchApp();

  await app.setDeviceConditions({ cameraAllowed: false });
  await app.pressControls('visits.resume', 'scanner.title');
  await app.captureScene('scanner-camera-denied', 'scanner.denied');
  await app.setDeviceConditions({ cameraAllowed: true });
  await app.pressControls('common.close', 'scanner.title');
  await app.captureScene('scanner', 'scanner.hint');
  await scanBarcode(app, 'SL-014');
  await app.captureScene('scanner-other-venue', 'scanner.otherVenue.title');

  await scanBarcode(app, 'SL-009');
  await app.enterMeterDeltas('SL-009', 90_975, 664);
  await app.pressControls('common.save');
  await app.captureScene('meter-implausible', 'plausibility.title');
  await app.pressControls('plausibility.decline');
  await app.enterMeterDeltas('SL-009', 975, 664);
  await app.pressControls('meter.cash.add', 'cashCount.modes.denominations');
  await app.enterText(/\D2[.,]00/, '149');
  await app.captureScene('meter-cash-denominations', 'cashCount.sum');
  await app.pressControls('cashCount.modes.total');
  await app.captureScene('meter-cash-short', 'meter.cash.short');

  const { lastIn, lastOut } = await office.getMachine('SL-010');
  await app.pressControls('common.save', /^SL-010/, 'meter.reset.add');
  await app.enterText('meter.in', '420');
  await app.enterText('meter.out', '290');
  await app.enterText('meter.reset.final.in', String(lastIn! + 300));
  await app.enterText('meter.reset.final.out', String(lastOut! + 210));
  await app.captureScene('meter-reset', 'meter.reset.initial.title');
  await app.pressControls('common.save');
  await app.captureScene('visit-cash-short', 'visit.started');
});

test('office changes during a visit', async ({ app, phone, office }) => {
  await phone.signIn();
  await phone.createOpenVisit('Bar Luna', { readCount: 1 });
  await office.updateMachine('SL-010', { status: 'removed' });
  await office.updateVenue('Bar Luna', { managerSharePct: 60 });
  await office.updateMachine('SL-001', { venueId: null });
  await app.launchApp();

  await app.pressControls('visits.resume');
  await app.captureScene('visit-terms-changed', 'visit.changes.appliedTitle');
  await app.pressControls('visit.changes.dismiss');
  await app.captureScene('visit-removed-by-office', 'machine.status.removedByOffice');
  await app.pressControls(/^SL-010/);
  await app.captureScene('meter-removed-by-office', 'meter.notice.removedByOffice');

  await app.pressControls('common.back', 'common.back');
  await app.setDeviceConditions({ locationAllowed: false });
  await app.openVenue('Bar Centrale');
  await app.pressControls('venues.detail.startVisit');
  await app.captureScene('visit-no-machines', 'visit.noMachinesHint');
  await app.pressControls('entries.kind.breakdown', 'machine.picker.label');
  await app.captureScene('picker-empty', 'machine.picker.empty');
});

test('full storage', async ({ app, phone, recorder }) => {
  recorder.allowConsoleError(/QuotaExceededError/);
  await phone.signIn();
  await phone.createOpenVisit('Osteria Vecchia', { readCount: 0 });
  await app.launchApp();

  await app.pressControls('visits.resume', /^SL-008/);
  await app.captureScene('meter-first-reading', 'meter.baseline');
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('localStorage is full', 'QuotaExceededError');
    };
  });
  await app.pressControls('meter.photo', 'photo.camera.shutter');
  await app.captureScene('camera-save-failed', 'photo.camera.captureFailed');
  await app.pressControls('common.close', 'common.back', 'common.back');
  await app.pressControls('common.tabs.settings');
  await app.pressControls('settings.mobileData.title');
  await app.captureScene('settings-save-failed', 'errors.unexpected');
});

async function scanBarcode(app: AppScenePage, text: string): Promise<void> {
  await app.enterText(/^Preview: /, text);
  await app.page.keyboard.press('Enter');
}
