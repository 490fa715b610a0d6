// Every release's fixture must pass upgrade.test.ts, so add records here and keep these as they are.
import type { Runtime } from '../../src/services/runtime';
import { requestSync } from '../../src/services/sync/scheduler';
import { saveDraft } from '../../src/services/visit/drafts';
import { saveRecord } from '../../src/services/visit/editing';
import type { ServerConnection } from '../api-client/types';
import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { loadOfficeData } from '../seed/officeData';
import { buildRoute } from '../testing/builders';
import { createSyncedRuntime } from '../testing/connectedPhone';
import { createHandOver } from '../testing/dayReports';
import { createTestPhoto } from '../testing/photos';
import { buildCashPayment } from '../testing/submissions';
import { closeTestVisit, createOpenVisit } from '../testing/visits';

/**
 * Returns a phone with a synced visit at V001, a rejected one at V002, a pending one at V003 and an open
 * one at V004, each with a photo. One day report is sent and one is pending.
 */
export async function createFixtureRecords(server: ServerConnection): Promise<FakeDevice> {
  const office = await loadOfficeData(server, buildRoute(4));
  const device = await createFakeDevice({ defaultApiUrl: server.baseUrl });
  const runtime = await createSyncedRuntime(device);

  const syncedVisitId = await startVisitWithPhoto(runtime, '001');
  addEntries(runtime, syncedVisitId, 'M001');
  closeWithCash(runtime, syncedVisitId);
  const rejectedVisitId = await startVisitWithPhoto(runtime, '002');
  closeWithCash(runtime, rejectedVisitId);
  createHandOver(runtime);
  await requestSync(runtime, 'manual');
  await office.rejectVisit(rejectedVisitId, { revision: 1, reason: 'Check the in meter' });
  await requestSync(runtime, 'manual');

  device.conditions.setState({ networkType: 'none' });
  closeWithCash(runtime, await startVisitWithPhoto(runtime, '003'));
  createHandOver(runtime);
  await requestSync(runtime, 'newRecord');
  const visitId = await startVisitWithPhoto(runtime, '004');
  saveDraft(runtime, { visitId, formKey: 'loan/new' }, { amount: '50', note: '' });
  return device;
}

async function startVisitWithPhoto(runtime: Runtime, idSuffix: string): Promise<string> {
  const photoId = await createTestPhoto(runtime);
  return createOpenVisit(runtime, { machineId: `M${idSuffix}`, photoId }, `V${idSuffix}`);
}

function addEntries(runtime: Runtime, visitId: string, machineId: string): void {
  const { createUuid } = runtime.adapters;
  saveRecord(runtime, visitId, 'cashOps', { id: createUuid(), type: 'loan', amountCents: 5_000 });
  saveRecord(runtime, visitId, 'breakdowns', {
    id: createUuid(),
    machineId,
    description: 'Coin jam',
    status: 'open',
  });
  saveRecord(runtime, visitId, 'movements', { id: createUuid(), machineId, action: 'remove' });
}

function closeWithCash(runtime: Runtime, visitId: string): void {
  closeTestVisit(runtime, visitId, { payments: [buildCashPayment(30_000)] });
}
