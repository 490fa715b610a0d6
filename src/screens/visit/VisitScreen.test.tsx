import { act, screen } from '@testing-library/react-native';

import { buildMachine, buildVenue } from '../../../dev/testing/builders';
import { createConnectedPhone } from '../../../dev/testing/connectedPhone';
import { createOfflinePhone, storeMasterRows } from '../../../dev/testing/phone';
import {
  doublePressButton,
  openTab,
  pressButton,
  renderApp,
  renderVisitScreen,
} from '../../../dev/testing/screens';
import { createClosedVisit, createOpenVisit } from '../../../dev/testing/visits';
import { requestSync } from '../../services/sync/scheduler';

test('a double tap on Start visit stores one visit and opens it once', async () => {
  const { device, runtime } = await createOfflinePhone();
  await renderApp(device);
  await openTab('Venues');
  await pressButton(/^Bar Centrale/);

  await doublePressButton('Start visit');

  expect(runtime.db.getAllSync('SELECT state FROM visits', [])).toEqual([{ state: 'open' }]);
  expect(screen.getAllByRole('button', { name: 'Close visit', includeHiddenElements: true })).toHaveLength(1);
});

test('a blocked Close visit leads to the unread machine', async () => {
  const { device, runtime } = await createOfflinePhone({
    machines: [buildMachine(), buildMachine({ id: 'M002', code: 'VL-003' })],
  });
  createOpenVisit(runtime, { machineId: 'M001' });
  await renderVisitScreen(device);

  await pressButton('Close visit');
  await pressButton('Read VL-003');

  expect(screen.getByRole('heading', { name: 'VL-003' })).toBeVisible();
});

test('a machine that the office removed stays on the visit, flagged', async () => {
  const { device, runtime } = await createOfflinePhone();
  createOpenVisit(runtime);
  storeMasterRows(runtime, { machines: [buildMachine({ status: 'removed' })] });

  await renderVisitScreen(device);

  expect(screen.getByRole('button', { name: /^SL-001.*Removed by office/ })).toBeVisible();
});

test.each([
  ['Meter rolled over', { in: 900, rolloverMeters: ['in'] }],
  ['Meter reset', { meterReset: { finalIn: 1200, finalOut: 450, initialIn: 0, initialOut: 0 } }],
])("a machine's row says %j", async (expectedBadge, reading) => {
  const { device, runtime } = await createOfflinePhone();
  createOpenVisit(runtime, reading);

  await renderVisitScreen(device);

  expect(screen.getByText(expectedBadge)).toBeVisible();
});

test('says which term changed under the visit', async () => {
  const { device, runtime } = await createOfflinePhone();
  createOpenVisit(runtime);
  storeMasterRows(runtime, { venues: [buildVenue({ managerSharePct: 60 })] });

  await renderVisitScreen(device);

  expect(screen.getByText('Venue share: 50% → 60%')).toBeVisible();
});

test('discarding the visit returns to a venue with no open visit', async () => {
  const { device } = await createOfflinePhone();
  await renderVisitScreen(device);

  await pressButton('Discard visit');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Start visit' })).toBeVisible();
});

test('a visit to a venue with no machines says what to do', async () => {
  const { device } = await createOfflinePhone({ machines: [] });

  await renderVisitScreen(device);

  expect(screen.getByText(/^Install one with Movement/)).toBeVisible();
});

test('a visit that the office voids during its correction leads to its receipt', async () => {
  const { device, runtime, office } = await createConnectedPhone();
  const visitId = createClosedVisit(runtime);
  await requestSync(runtime, 'manual');
  await office.rejectVisit(visitId, { revision: 1, reason: 'Check the in meter' });
  await renderApp(device);
  await pressButton(/^Bar Centrale was rejected/);

  await office.voidVisit(visitId, { revision: 1, reason: 'Wrong venue', keepCashEntries: false });
  await act(async () => device.conditions.setState({ networkType: 'mobile' }));
  await pressButton('Show receipt');

  expect(screen.getByRole('heading', { name: 'Visit voided' })).toBeVisible();
});
