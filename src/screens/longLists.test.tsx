import { screen } from '@testing-library/react-native';

import { buildMachines } from '../../dev/testing/builders';
import { createOfflinePhone } from '../../dev/testing/phone';
import {
  openTab,
  openTotalCount,
  pressButton,
  renderApp,
  renderVisitScreen,
} from '../../dev/testing/screens';
import { closeTestVisit, createCashVisit, saveTestReading } from '../../dev/testing/visits';
import { startVisit } from '../services/visit/opening';

const ROW_COUNT = 40;

async function createPhoneWithReadMachines() {
  const machines = buildMachines(ROW_COUNT);
  const phone = await createOfflinePhone({ machines });
  const visitId = startVisit(phone.runtime, 'V001');
  machines.forEach(({ id }) => saveTestReading(phone.runtime, visitId, { machineId: id }));
  return { ...phone, visitId };
}

async function renderAppWithUnsentVisits() {
  const { device, runtime } = await createOfflinePhone();
  for (let index = 0; index < ROW_COUNT; index++) createCashVisit(runtime, 100);
  await renderApp(device);
}

/** Throws when no row matches. */
function countRenderedRows(text) {
  return screen.getAllByText(text).length;
}

test('Visit renders only its first machines', async () => {
  const { device } = await createOfflinePhone({ machines: buildMachines(ROW_COUNT) });

  await renderVisitScreen(device);

  expect(countRenderedRows(/^SL-\d+$/)).toBeLessThan(ROW_COUNT);
});

test('a blocked Close visit offers only the first unread machines', async () => {
  const { device } = await createOfflinePhone({ machines: buildMachines(ROW_COUNT) });
  await renderVisitScreen(device);

  await pressButton('Close visit');

  expect(countRenderedRows(/^Read SL-\d+$/)).toBe(12);
});

test('Total count renders a long list of nets on request, and only its first rows', async () => {
  const { device } = await createPhoneWithReadMachines();
  await openTotalCount(device);

  await pressButton(`Show the ${ROW_COUNT} machines`);

  expect(countRenderedRows(/^SL-\d+$/)).toBeLessThan(ROW_COUNT);
});

test('Receipt renders only its first readings', async () => {
  const { device, runtime, visitId } = await createPhoneWithReadMachines();
  closeTestVisit(runtime, visitId);
  await renderApp(device);

  await pressButton(/Bar Centrale/);

  expect(countRenderedRows(/^SL-\d+$/)).toBeLessThan(ROW_COUNT);
});

test.each(['Visits', 'Sync'])('the %s tab renders only its first visits', async (tabName) => {
  await renderAppWithUnsentVisits();

  await openTab(tabName);

  expect(countRenderedRows(/Bar Centrale/)).toBeLessThan(ROW_COUNT);
});

test('the day report renders only its first visits', async () => {
  await renderAppWithUnsentVisits();

  await pressButton('Day report');

  expect(countRenderedRows('Bar Centrale')).toBeLessThan(ROW_COUNT);
});
