import { millisecondsInDay } from 'date-fns/constants';

import { countPendingRecords } from './overview';
import { requestSync, startSyncScheduler } from './scheduler';
import { createCollectorClient } from '../../../dev/api-client/collectorClient';
import { SECOND_COLLECTOR_USER } from '../../../dev/seed/users';
import { createConnectedPhone, signInTestUser } from '../../../dev/testing/connectedPhone';
import { createHandOver, getStoredDayReport } from '../../../dev/testing/dayReports';
import { interceptResponses, listStoredOutboxItems, waitForSync } from '../../../dev/testing/sync';
import { createCashVisit } from '../../../dev/testing/visits';
import { createRuntime } from '../startup';

const PATH = '/day-reports';

/** An unsent visit paid with 300.00 in cash, and its unsent report. */
async function createUnsentReport() {
  const phone = await createConnectedPhone();
  createCashVisit(phone.runtime, 30_000);
  const report = createHandOver(phone.runtime);
  return { ...phone, report, getState: () => getStoredDayReport(phone.runtime, report.id).state };
}

test('a hand-over starts a run that sends it', async () => {
  const { runtime, office } = await createConnectedPhone();
  const stopScheduler = startSyncScheduler(runtime);
  await waitForSync(runtime);

  const report = createHandOver(runtime, { openingFloatCents: 5_000 });
  await waitForSync(runtime);
  stopScheduler();

  expect(await office.getDayReport(report.id)).toMatchObject(report);
});

test('a report with no outbox item is sent after a restart, and leaves no item', async () => {
  const { device, office, report } = await createUnsentReport();

  await requestSync(await createRuntime(device.adapters), 'startup');

  expect((await office.getDayReport(report.id)).checks).toMatchObject([{ result: 'matched' }]);
  expect(await listStoredOutboxItems(device)).toEqual([]);
});

test.each([
  { type: 'dropResponse' },
  { type: 'html' },
  { type: 'status', status: 500 },
  { type: 'status', status: 422 },
] as const)('a report stays in the outbox after %j, and a retry sends it', async (fault) => {
  const { device, runtime, server } = await createUnsentReport();
  server.addFault({ ...fault, path: PATH, count: 1 });
  await requestSync(runtime, 'newRecord');
  expect(await listStoredOutboxItems(device)).toMatchObject([{ entity: 'dayReport', attempts: 1 }]);

  await requestSync(runtime, 'manual');

  expect(countPendingRecords(runtime)).toBe(0);
});

test('a response with another id does not acknowledge the report', async () => {
  const { device, runtime, getState } = await createUnsentReport();
  interceptResponses(device, PATH, () => Response.json({ id: crypto.randomUUID(), confirmation: null }));

  await requestSync(runtime, 'newRecord');

  expect(getState()).toBe('unsent');
});

test('a report whose id the server holds with other content stays in the outbox as a conflict', async () => {
  const { device, runtime, server, report } = await createUnsentReport();
  await (await createCollectorClient(server)).submitDayReport({ ...report, countedCashCents: 1 });

  await requestSync(runtime, 'manual');

  expect(await listStoredOutboxItems(device)).toMatchObject([{ recordId: report.id, lastError: 'conflict' }]);
});

test('a report is sent although its visit fails', async () => {
  const { runtime, server, getState } = await createUnsentReport();
  server.addFault({ type: 'status', status: 500, path: '/visits' });

  await requestSync(runtime, 'newRecord');

  expect(getState()).toBe('sent');
});

test("a report waits for its own user's sign-in", async () => {
  const { runtime, server, getState } = await createUnsentReport();
  await signInTestUser(runtime, SECOND_COLLECTOR_USER);
  await requestSync(runtime, 'signIn');
  expect(server.requests.map(({ path }) => path)).not.toContain(PATH);

  await signInTestUser(runtime);
  await requestSync(runtime, 'signIn');

  expect(getState()).toBe('sent');
});

test("another user's full fetch leaves a sent report sent", async () => {
  const { runtime, getState } = await createUnsentReport();
  await requestSync(runtime, 'newRecord');

  await signInTestUser(runtime, SECOND_COLLECTOR_USER);
  await requestSync(runtime, 'manual');

  expect(getState()).toBe('sent');
});

test("the phone follows the office's corrected confirmation", async () => {
  const { runtime, office, report } = await createUnsentReport();
  await requestSync(runtime, 'newRecord');

  for (const receivedCashCents of [28_000, 30_000]) {
    await office.confirmDayReport(report.id, { receivedCashCents, receivedChequeCents: 0 });
    await requestSync(runtime, 'foreground');

    expect(getStoredDayReport(runtime, report.id)).toMatchObject({
      state: 'confirmed',
      confirmation: { receivedCashCents },
    });
  }
});

test.each([0, 365])(
  'a restored server gets the report again, with a clock %d days ahead',
  async (dayOffset) => {
    const { device, runtime, server, office, report } = await createUnsentReport();
    const backup = server.createBackup();
    await requestSync(runtime, 'newRecord');
    server.restoreBackup(backup);
    device.conditions.setState({ clockOffsetMs: dayOffset * millisecondsInDay });

    await requestSync(runtime, 'manual');

    expect(await office.getDayReport(report.id)).toMatchObject({
      ...report,
      checks: [{ result: 'matched' }],
    });
  },
);
