import { requestSync } from './scheduler';
import { createCollectorClient } from '../../../dev/api-client/collectorClient';
import { buildVenue } from '../../../dev/testing/builders';
import { createConnectedPhone } from '../../../dev/testing/connectedPhone';
import { buildTestSubmission } from '../../../dev/testing/submissions';
import {
  closeCorrection,
  closeTestVisit,
  createClosedVisit,
  createOpenVisit,
  getStoredVisit,
  saveTestReading,
} from '../../../dev/testing/visits';
import { listCurrentMachines, listVenueMachines } from '../currentMasterData';
import { loadDraft, saveDraft } from '../visit/drafts';
import { saveRecord } from '../visit/editing';

const REJECTION = { revision: 1, reason: 'The in meter differs from the photo' };
const VOID_REQUEST = { revision: 1, reason: 'Wrong venue', keepCashEntries: true };

async function createRejectedVisit() {
  const phone = await createConnectedPhone();
  const visitId = createClosedVisit(phone.runtime, { in: 2500 });
  await requestSync(phone.runtime, 'newRecord');
  await phone.office.rejectVisit(visitId, REJECTION);
  await requestSync(phone.runtime, 'foreground');
  return { ...phone, visitId };
}

test('a rejection arrives with its reason and previous readings', async () => {
  const { runtime, visitId } = await createRejectedVisit();

  expect(getStoredVisit(runtime, visitId)).toMatchObject({
    state: 'rejected',
    rejection: { reason: REJECTION.reason, previousReadings: [{ machineId: 'M001', prevIn: 1000 }] },
  });
});

test('a repeated rejection leaves edits and drafts in progress', async () => {
  const { runtime, visitId } = await createRejectedVisit();
  const draftKey = { visitId, formKey: 'meter/M001' };
  saveTestReading(runtime, visitId, { in: 2600 });
  saveDraft(runtime, draftKey, { in: '27' });
  const editedVisit = getStoredVisit(runtime, visitId);

  await requestSync(runtime, 'manual');

  expect(getStoredVisit(runtime, visitId)).toEqual(editedVisit);
  expect(loadDraft(runtime, draftKey)).toEqual({ in: '27' });
});

test('a rejection of revision 1 that is fetched again leaves revision 2 closed', async () => {
  const { runtime, server, visitId } = await createRejectedVisit();
  closeCorrection(runtime, visitId, { in: 2600 });
  server.addFault({ type: 'dropRequest', path: '/visits' });

  await requestSync(runtime, 'manual');

  expect(getStoredVisit(runtime, visitId)).toMatchObject({ state: 'closed', submission: { revision: 2 } });
});

test('a rejection of revision 1 does not replace the 422 of revision 2', async () => {
  const { runtime, server, visitId } = await createRejectedVisit();
  closeCorrection(runtime, visitId, { in: 2600 });
  server.addFault({ type: 'status', status: 422, code: 'totals_mismatch', path: '/visits' });

  await requestSync(runtime, 'manual');

  expect(getStoredVisit(runtime, visitId).rejection).toMatchObject({
    reason: null,
    problemCode: 'totals_mismatch',
  });
});

test('a rejection of a visit whose response was lost arrives with the retry', async () => {
  const { runtime, server, office } = await createConnectedPhone();
  server.addFault({ type: 'dropResponse', path: '/visits', count: 1 });
  const visitId = createClosedVisit(runtime);
  await requestSync(runtime, 'newRecord');
  await office.rejectVisit(visitId, REJECTION);
  await requestSync(runtime, 'foreground');

  await requestSync(runtime, 'network');

  expect(getStoredVisit(runtime, visitId)).toMatchObject({ state: 'rejected', acknowledgedRevision: 1 });
});

test('a void arrives with its reason', async () => {
  const { runtime, office, visitId } = await createRejectedVisit();
  await office.voidVisit(visitId, VOID_REQUEST);

  await requestSync(runtime, 'foreground');

  expect(getStoredVisit(runtime, visitId)).toMatchObject({
    state: 'voided',
    rejection: { reason: 'Wrong venue', keepCashEntries: true },
  });
});

describe('the correction of a voided visit', () => {
  async function sendVoidedCorrection() {
    const { runtime, office, visitId } = await createRejectedVisit();
    closeCorrection(runtime, visitId, { in: 2600 });
    await office.voidVisit(visitId, VOID_REQUEST);
    await requestSync(runtime, 'newRecord');
    return { runtime, visitId };
  }

  test('is voided', async () => {
    const { runtime, visitId } = await sendVoidedCorrection();

    expect(getStoredVisit(runtime, visitId).state).toBe('voided');
  });

  test('supplies no previous reading', async () => {
    const { runtime } = await sendVoidedCorrection();

    expect(listVenueMachines(runtime, 'V001')).toMatchObject([{ lastIn: 1000 }]);
  });
});

test("the same user's visit from another phone is ignored", async () => {
  const { runtime, server } = await createConnectedPhone();
  const collector = await createCollectorClient(server);
  await collector.submitVisit(buildTestSubmission({ userId: collector.login.user.id }));

  await requestSync(runtime, 'foreground');

  expect(runtime.syncStore.getState().lastError).toBeNull();
});

describe.each([
  ['applied', 'applyMovement'],
  ['cancelled', 'cancelMovement'],
])('a movement that the office has %s', (expectedState, officeAction) => {
  async function createSyncedMovement() {
    const phone = await createConnectedPhone();
    const movementId = crypto.randomUUID();
    const visitId = createOpenVisit(phone.runtime);
    saveRecord(phone.runtime, visitId, 'movements', { id: movementId, machineId: 'M001', action: 'remove' });
    closeTestVisit(phone.runtime, visitId);
    await requestSync(phone.runtime, 'newRecord');
    return { ...phone, visitId, movementId };
  }

  test('has that state on its visit, whose submission is unchanged', async () => {
    const { runtime, server, office, visitId, movementId } = await createSyncedMovement();
    await office[officeAction](movementId);

    await requestSync(runtime, 'foreground');

    const visit = getStoredVisit(runtime, visitId);
    expect(visit.records.movements).toMatchObject([{ state: expectedState }]);
    expect(visit.submission).toEqual(server.requests[0].visit);
  });

  test('does not become pending again through an unsent correction', async () => {
    const { runtime, server, office, visitId, movementId } = await createSyncedMovement();
    await office.rejectVisit(visitId, REJECTION);
    await requestSync(runtime, 'foreground');
    closeCorrection(runtime, visitId, { in: 2600 });
    await office[officeAction](movementId);
    server.addFault({ type: 'dropRequest', path: '/visits' });

    await requestSync(runtime, 'newRecord');

    expect(listCurrentMachines(runtime, ['M001'])).toMatchObject([{ lastIn: 2600, pendingMovements: [] }]);
  });

  test('is followed by a pending one if the collector changed it before learning that', async () => {
    const { runtime, office, visitId, movementId } = await createSyncedMovement();
    await office.putVenue(buildVenue({ id: 'V002' }));
    await office.rejectVisit(visitId, REJECTION);
    await requestSync(runtime, 'foreground');
    await office[officeAction](movementId);
    const transfer = { id: movementId, machineId: 'M001', action: 'transfer', targetVenueId: 'V002' };
    saveRecord(runtime, visitId, 'movements', transfer);
    closeTestVisit(runtime, visitId);

    await requestSync(runtime, 'newRecord');

    expect((await office.getMachine('M001')).pendingMovements).toMatchObject([
      { destinationVenueId: 'V002' },
    ]);
  });
});
