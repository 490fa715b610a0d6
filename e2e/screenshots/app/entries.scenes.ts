import { test } from '../support/appFixtures';

test('cash entries', async ({ app, phone }) => {
  await phone.signIn();
  await phone.createOpenVisit('Bar Luna', { readCount: 3 });
  await app.launchApp();

  await app.pressControls('visits.resume', 'entries.kind.refill', 'entries.cashOp.advance');
  await app.enterText('entries.amount', '150');
  await app.captureScene('entry-advance', 'entries.refill.type');
  await app.pressControls('entries.cashOp.refill');
  await app.captureScene('entry-refill', 'entries.refill.fundingQuestion');

  await app.pressControls('common.save', 'entries.kind.loan');
  await app.enterText('entries.amount', '100');
  await app.enterText('common.noteOptional', 'New coffee grinder');
  await app.captureScene('entry-loan', 'entries.loan.hint');
  await app.pressControls('common.save');
  await app.captureScene('visit', 'visit.started');

  await app.pressControls('entries.kind.expense', 'entries.expense.category.parts');
  await app.captureScene('entry-expense', 'entries.expense.categoryLabel');
  await app.setDeviceConditions({ cameraAllowed: false });
  await app.enterText('entries.amount', '18.5055');
  await app.pressControls('common.save', 'entries.expense.photo');
  await app.captureScene('entry-expense-invalid-camera-denied', 'photo.denied.title');
  await app.enterText('entries.amount', '18.50');
  await app.pressControls('common.save', /18[.,]50/, 'entries.delete.action');
  await app.captureScene('entry-delete', 'entries.delete.title');
});

test('breakdowns and movements', async ({ app, phone }) => {
  await phone.signIn();
  await phone.createOpenVisit('Caffè del Porto');
  await app.launchApp();

  await app.pressControls('visits.resume', 'entries.breakdown.markMachineFixed');
  await app.captureScene('entry-breakdown-fixed', 'entries.breakdown.choice');
  await app.pressControls('common.back', 'entries.kind.breakdown', 'common.save');
  await app.captureScene('entry-breakdown-invalid', 'validation.faultRequired');
  await app.pressControls('machine.picker.label');
  await app.captureScene('picker-machines', 'machine.picker.title.venue');
  await app.enterText('machine.picker.search', 'XY-9');
  await app.captureScene('picker-no-results', 'common.noResults.title');
  await app.pressControls('common.clearSearch', /^CH-005/);
  await app.enterText('entries.breakdown.description', 'The note reader rejects every note');
  await app.pressControls('machine.status.outOfService');
  await app.captureScene('entry-breakdown', 'entries.breakdown.description');

  await app.pressControls('common.save', 'entries.kind.movement', 'machine.picker.label', /^VL-013/);
  await app.captureScene('entry-install', 'entries.movement.hint.install');
  await app.pressControls('common.save');
  await app.captureScene('meter-opening-reading', 'meter.notice.openingReading');

  await app.pressControls('common.back', 'entries.kind.movement', 'entries.movement.action.transfer');
  await app.pressControls('machine.picker.label', /^SL-023/, 'entries.movement.target');
  await app.captureScene('picker-venues', /^Bar Centrale/);
  await app.pressControls(/^Bar Darsena/);
  await app.captureScene('entry-transfer', 'entries.movement.hint.transfer');
  await app.pressControls('common.save');
  await app.captureScene('visit-entries', 'entries.movement.title.install');
});

test('decided movements and a correction', async ({ app, phone, office }) => {
  await phone.signIn();
  const visitId = await phone.createOpenVisit('Bar Luna');
  await app.launchApp();

  await app.pressControls('visits.resume');
  for (const machineCode of [/^SL-009/, /^SL-010/]) {
    await app.pressControls('entries.kind.movement', 'entries.movement.action.remove');
    await app.pressControls('machine.picker.label', machineCode, 'common.save');
  }
  await app.pressControls(
    'visit.close',
    'totalCount.suggestion.fromVenue',
    'totalCount.confirm',
    'common.done',
  );
  await app.captureScene('visits-synced', 'visits.state.synced');

  const [firstMovement, secondMovement] = (await office.client.getVisit(visitId)).movements;
  await office.client.applyMovement(firstMovement!.id);
  await office.client.cancelMovement(secondMovement!.id);
  await office.rejectVisit(visitId);
  await app.returnToForeground();
  await app.pressControls(/differs from the photo$/);
  await app.captureScene('visit-decided-movements', 'entries.movement.state.cancelled');
  await app.pressControls(/, SL-009 ·/);
  await app.captureScene('entry-movement-applied', 'entries.movement.applied.title');
  await app.pressControls('common.back', /, SL-010 ·/);
  await app.captureScene('entry-movement-cancelled', 'entries.movement.cancelled.title');
  await app.pressControls('common.back', 'visit.close', 'totalCount.confirm');
  await app.captureScene('receipt-revision', 'receipt.revision');
});
