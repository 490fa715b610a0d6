import { test } from '../support/appFixtures';
import type { AppScenePage } from '../support/appScenePage';

const SIGNATURE_POINT_COUNT = 36;
const TAKE_PHOTO = ['meter.photo', 'photo.camera.shutter', 'photo.camera.accept', 'common.save'] as const;

test('closing and rejection', async ({ app, phone, office }) => {
  await phone.signIn();
  const visitId = await phone.createOpenVisit('Bar Luna');
  await app.launchApp();
  await app.setDeviceConditions({ networkType: 'none' });

  await app.pressControls('visits.resume', /^SL-009/, ...TAKE_PHOTO, /^SL-010/, ...TAKE_PHOTO, 'visit.close');
  await app.captureScene('total-count', 'statement.line.grossIn');
  await app.captureScene('total-count-no-payments', 'totalCount.payment.none');
  await app.pressControls('totalCount.confirm');
  await app.captureScene('total-count-confirm-unpaid', 'totalCount.noPayment.title');

  await app.pressControls('common.leave.stay', 'totalCount.payment.add');
  await app.enterText('totalCount.discount', '6');
  await app.enterText('totalCount.payment.amount', '500');
  await app.pressControls('totalCount.payment.add', 'totalCount.payment.methods.cheque');
  await app.enterText('totalCount.payment.amount', '100');
  await app.enterText('totalCount.payment.reference', '0048812');
  await app.captureScene('total-count-payments', 'totalCount.payment.amount');

  await app.pressControls('receipt.signature.manager');
  await app.captureScene('signature-empty', 'signature.signHere');
  await drawSignature(app);
  await app.captureScene('signature', 'signature.clear');
  await app.pressControls('common.save');
  await app.captureScene('total-count-signed', 'signature.status.signed');
  await app.enterText('totalCount.debt.label.debt', '50');
  await app.captureScene('total-count-signature-cleared', 'signature.status.cleared');
  await app.pressControls('totalCount.confirm');
  await app.captureScene('total-count-invalid-adjustment', 'validation.adjustmentReasonRequired');

  await app.pressControls('totalCount.debt.reset', 'receipt.signature.manager', 'signature.clear');
  await drawSignature(app);
  await app.pressControls('common.save', 'totalCount.confirm');
  await app.captureScene('receipt', 'receipt.heading');
  await app.captureScene('receipt-readings', 'receipt.readings.title');
  await app.pressControls('receipt.share.action');
  await app.captureScene('receipt-share', 'receipt.share.title');
  await app.pressControls('common.cancel', 'common.done', 'common.tabs.sync');
  await app.captureScene('sync-pending', 'sync.section.waiting');

  await app.pressControls(/^Bar Luna/);
  await app.setDeviceConditions({ networkType: 'wifi' });
  await app.captureScene('receipt-synced', 'visits.state.synced');
  await office.rejectVisit(visitId);
  await office.updateVenue('Bar Luna', { taxRatePct: 22 });
  await app.returnToForeground();
  await app.captureScene('receipt-rejected', 'visit.rejected.title');
  await app.pressControls('venues.detail.fixRejectedVisit');
  await app.captureScene('visit-rejected', 'visit.changes.availableTitle');
  await office.voidVisit(visitId);
  await app.returnToForeground();
  await app.captureScene('visit-voided', 'receipt.voided.title');
});

test('contract terms', async ({ app, phone }) => {
  await phone.signIn();
  await phone.createOpenVisit('Sala Aurora');
  await phone.createOpenVisit('Bar Centrale', { readCount: 0 });
  await app.launchApp();

  await app.pressControls(/Sala Aurora/, 'visit.close');
  await app.captureScene('total-count-groups', 'totalCount.title');
  await app.captureScene('total-count-operator-tax', 'statement.line.collectedTax');
  await app.pressControls('totalCount.suggestion.fromVenue', 'totalCount.confirm');
  await app.captureScene('receipt-groups', 'receipt.heading');

  await app.pressControls('common.done', /Bar Centrale/, /^SL-001/);
  await app.enterMeterDeltas('SL-001', 90, 115);
  await app.captureScene('meter-loss', 'meter.net');
  await app.pressControls('common.save', 'visit.close');
  await app.captureScene('total-count-loss', 'totalCount.sharedLoss');
  await app.pressControls('totalCount.payment.add');
  await app.captureScene('total-count-pay-venue', 'totalCount.payment.amount');

  await app.enterText('totalCount.payment.amount', '10');
  await app.pressControls('totalCount.confirm', 'common.done', 'common.tabs.venues');
  await app.openVenue('Bar Centrale');
  await app.captureScene('venue-single-loss', 'venues.detail.manager');
});

test('long names and large figures', async ({ app, phone, office }) => {
  const name = 'Circolo Ricreativo Culturale Amici della Romagna Centrale 21';
  await office.updateVenue('Bowling Riviera', {
    name,
    town: 'Castrocaro Terme e Terra del Sole',
    managerName: 'Maria Antonietta Buonaventura degli Esposti',
    managerSharePct: 47.1234,
  });
  await office.updateMachine('VL-007', { code: 'VLT-2024-000317' });
  await phone.signIn();
  await phone.createOpenVisit(name);
  await app.launchApp();

  await app.openVenue(name);
  await app.captureScene('long-venue', 'venues.detail.manager');
  await app.pressControls('venues.detail.resumeVisit', /^VLT-2024/);
  await app.enterMeterDeltas('VLT-2024-000317', 9_876_543_210, 1_234_567_890);
  await app.captureScene('long-meter', 'meter.in');
  await app.pressControls('common.save');
  await app.captureScene('long-meter-implausible', 'plausibility.title');
  await app.pressControls('plausibility.confirm');
  await app.captureScene('long-visit', /9[.,]876[.,]543[.,]210 ·/);
  await app.pressControls('visit.close');
  await app.captureScene('long-total-count', 'statement.line.taxableNet');
  await app.pressControls('totalCount.suggestion.fromVenue', 'totalCount.confirm');
  await app.captureScene('long-receipt', 'receipt.heading');
  await app.captureScene('long-receipt-readings', /^VLT-2024/);
  await app.pressControls('common.done', 'common.tabs.visits');
  await app.captureScene('long-visits', 'visits.today');
});

/** One stroke of loops with a decreasing amplitude. */
async function drawSignature(app: AppScenePage): Promise<void> {
  const { mouse } = app.page;
  const pad = app.getByLabel('signature.pad');
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;
  for (let index = 0; index <= SIGNATURE_POINT_COUNT; index++) {
    const progress = index / SIGNATURE_POINT_COUNT;
    const [angle, amplitude] = [7 * Math.PI * progress, 0.3 * height * (1 - 0.8 * progress)];
    await mouse.move(
      x + width * (0.15 + 0.7 * progress) + 0.6 * amplitude * Math.sin(angle),
      y + height / 2 + amplitude * Math.cos(angle),
    );
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}
