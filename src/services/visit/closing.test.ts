import { millisecondsInDay } from 'date-fns/constants';

import { closeVisit } from './closing';
import { saveRecord } from './editing';
import { startVisit } from './opening';
import { buildMachine, buildVenue } from '../../../dev/testing/builders';
import { createOfflinePhone, storeMasterRows } from '../../../dev/testing/phone';
import {
  closeTestVisit,
  createClosedVisit,
  createOpenVisit,
  getStoredVisit,
  getVisitDetail,
  markVisitRejected,
  saveTestReading,
} from '../../../dev/testing/visits';

const matchRuleError = (code) => expect.objectContaining({ code });

test('an unread machine blocks closing', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = startVisit(runtime, 'V001');

  expect(() => closeTestVisit(runtime, visitId)).toThrow(matchRuleError('visit_has_unread_machines'));
});

test('a machine marked out of service needs no reading', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = startVisit(runtime, 'V001');
  saveRecord(runtime, visitId, 'breakdowns', {
    id: 'fault',
    machineId: 'M001',
    description: 'No power',
    status: 'open',
    outOfService: true,
  });

  closeTestVisit(runtime, visitId);

  expect(getStoredVisit(runtime, visitId).state).toBe('closed');
});

test('an edited residual debt needs a reason', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = createOpenVisit(runtime);

  expect(() => closeTestVisit(runtime, visitId, { newResidualDebtCents: 1 })).toThrow(
    matchRuleError('adjustment_reason_required'),
  );
});

test('closing fails when the amount due is not the one that the collector saw', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = createOpenVisit(runtime);
  const request = {
    discountCents: 0,
    payments: [],
    newResidualDebtCents: 40000,
    expectedAmountDueCents: 40000,
  };

  storeMasterRows(runtime, { venues: [buildVenue({ managerSharePct: 60 })] });

  expect(() => closeVisit(runtime, visitId, request)).toThrow(matchRuleError('visit_figures_changed'));
});

test('a failed close leaves no gap in the receipt numbers', async () => {
  const { runtime } = await createOfflinePhone();
  createClosedVisit(runtime);
  const visitId = startVisit(runtime, 'V001');
  expect(() => closeTestVisit(runtime, visitId)).toThrow();
  saveTestReading(runtime, visitId, { in: 3000 });

  closeTestVisit(runtime, visitId);

  expect(getStoredVisit(runtime, visitId).submission.receiptNumber).toBe('07-000002');
});

test('closing twice stores one revision', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = createClosedVisit(runtime);

  closeTestVisit(runtime, visitId);

  expect(getStoredVisit(runtime, visitId).submission.revision).toBe(1);
});

test('a closed visit is read-only', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = createClosedVisit(runtime);

  expect(() => saveTestReading(runtime, visitId, { in: 3000 })).toThrow(matchRuleError('visit_not_editable'));
});

test('master data does not change a closed visit', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = createClosedVisit(runtime);
  const expectedDetail = getVisitDetail(runtime, visitId);

  storeMasterRows(runtime, {
    venues: [buildVenue({ name: 'Renamed', managerSharePct: 60 })],
    machines: [buildMachine({ meterMultiplier: 2 })],
  });

  expect(getVisitDetail(runtime, visitId)).toEqual(expectedDetail);
});

test('a correction is the next revision, with the same receipt number and closedAt', async () => {
  const { device, runtime } = await createOfflinePhone();
  const visitId = createClosedVisit(runtime);
  const { receiptNumber, closedAt } = getStoredVisit(runtime, visitId).submission;
  markVisitRejected(runtime, visitId);
  device.conditions.setState({ clockOffsetMs: millisecondsInDay });

  closeTestVisit(runtime, visitId);

  expect(getStoredVisit(runtime, visitId).submission).toMatchObject({ revision: 2, receiptNumber, closedAt });
});

test('full storage leaves the visit open, and it takes the first receipt number once there is space', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = createOpenVisit(runtime, { note: 'a'.repeat(2000) });
  const openVisit = getStoredVisit(runtime, visitId);
  runtime.db.execSync('PRAGMA max_page_count = 1'); // SQLite raises it to the current size.

  expect(() => closeTestVisit(runtime, visitId)).toThrow();
  expect(getStoredVisit(runtime, visitId)).toEqual(openVisit);

  runtime.db.execSync('PRAGMA max_page_count = 10000');
  closeTestVisit(runtime, visitId);
  expect(getStoredVisit(runtime, visitId).submission.receiptNumber).toBe('07-000001');
});
