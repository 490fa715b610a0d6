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

const DAY_REPORTS_PATH = '/day-reports';

/** An unsent visit paid with 300.00 in cash, and its unsent report. */
async function createUnsentReport() {
  const phone = await createConnectedPhone();
  createCashVisit(phone.runtime, 30_000);
  const report = createHandOver(phone.runtime);
  return { ...phone, report, getReportState: () => getStoredDayReport(phone.runtime, report.id).state };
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

test('a report with no outbox item is sent after a restart', async () => {
  const { device, office, report } = await createUnsentReport();

  await requestSync(await createRuntime(device.adapters), 'startup');

  expect((await office.getDayReport(report.id)).checks).toMatchObject([{ result: 'matched' }]);
});

test('a sent report leaves no outbox item', async () => {
  const { device, runtime } = await createUnsentReport();

  await requestSync(runtime, 'newRecord');

  expect(await listStoredOutboxItems(device)).toEqual([]);
});

describe.each([
  { type: 'dropResponse' },
  { type: 'html' },
  { type: 'status', status: 500 },
  { type: 'status', status: 422 },
])('a report whose request meets %j', (fault) => {
  async function createFailedReport() {
    const phone = await createUnsentReport();
    phone.server.addFault({ ...fault, path: DAY_REPORTS_PATH, count: 1 });
    await requestSync(phone.runtime, 'newRecord');
    return phone;
  }

  test('stays in the outbox', async () => {
    const { device } = await createFailedReport();

    expect(await listStoredOutboxItems(device)).toMatchObject([{ entity: 'dayReport', attempts: 1 }]);
  });

  test('is sent by a retry', async () => {
    const { runtime } = await createFailedReport();

    await requestSync(runtime, 'manual');

    expect(countPendingRecords(runtime)).toBe(0);
  });
});

test('a response with another id does not acknowledge the report', async () => {
  const { device, runtime, getReportState } = await createUnsentReport();
  interceptResponses(device, DAY_REPORTS_PATH, () =>
    Response.json({ id: crypto.randomUUID(), confirmation: null }),
  );

  await requestSync(runtime, 'newRecord');

  expect(getReportState()).toBe('unsent');
});

test('a report whose id the server holds with other content stays in the outbox as a conflict', async () => {
  const { device, runtime, server, report } = await createUnsentReport();
  await (await createCollectorClient(server)).submitDayReport({ ...report, countedCashCents: 1 });

  await requestSync(runtime, 'manual');

  expect(await listStoredOutboxItems(device)).toMatchObject([{ recordId: report.id, lastError: 'conflict' }]);
});

test('a report is sent although its visit fails', async () => {
  const { runtime, server, getReportState } = await createUnsentReport();
  server.addFault({ type: 'status', status: 500, path: '/visits' });

  await requestSync(runtime, 'newRecord');

  expect(getReportState()).toBe('sent');
});

test('a report is not sent as another user', async () => {
  const { runtime, server } = await createUnsentReport();

  await signInTestUser(runtime, SECOND_COLLECTOR_USER);
  await requestSync(runtime, 'signIn');

  expect(server.requests.map(({ path }) => path)).not.toContain(DAY_REPORTS_PATH);
});

test('a report is sent when its user signs in again', async () => {
  const { runtime, getReportState } = await createUnsentReport();
  await signInTestUser(runtime, SECOND_COLLECTOR_USER);
  await requestSync(runtime, 'signIn');

  await signInTestUser(runtime);
  await requestSync(runtime, 'signIn');

  expect(getReportState()).toBe('sent');
});

test("another user's full fetch leaves a sent report sent", async () => {
  const { runtime, getReportState } = await createUnsentReport();
  await requestSync(runtime, 'newRecord');

  await signInTestUser(runtime, SECOND_COLLECTOR_USER);
  await requestSync(runtime, 'manual');

  expect(getReportState()).toBe('sent');
});

test.each([
  ['confirmation', [28_000], 28_000],
  ['corrected confirmation', [28_000, 30_000], 30_000],
])("the phone follows the office's %s", async (_, confirmedAmountsCents, expectedCents) => {
  const { runtime, office, report } = await createUnsentReport();
  await requestSync(runtime, 'newRecord');

  for (const receivedCashCents of confirmedAmountsCents) {
    await office.confirmDayReport(report.id, { receivedCashCents, receivedChequeCents: 0 });
    await requestSync(runtime, 'foreground');
  }

  expect(getStoredDayReport(runtime, report.id)).toMatchObject({
    state: 'confirmed',
    confirmation: { receivedCashCents: expectedCents },
  });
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
