import { fireEvent, screen } from '@testing-library/react-native';

import { buildMachine, buildVenue } from '../../../dev/testing/builders';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { openTab, pressButton, renderApp } from '../../../dev/testing/screens';
import { closeTestVisit, saveTestReading } from '../../../dev/testing/visits';
import { saveRecord } from '../../services/visit/editing';
import { startVisit } from '../../services/visit/opening';

/** The venue owes 120.00 and has one unread machine. */
async function renderServiceStopTotalCount() {
  const { device } = await createOfflinePhone({ venues: [buildVenue({ residualDebtCents: 12000 })] });
  await renderApp(device);
  await openTab('Venues');
  await pressButton(/^Bar Centrale/);
  await pressButton('Service stop');
  await pressButton('Close visit');
  return device;
}

/** Removes SL-001 and leaves SL-002. */
async function createServiceStopWithRemoval() {
  const phone = await createOfflinePhone({
    machines: [buildMachine(), buildMachine({ id: 'M002', code: 'SL-002' })],
  });
  const visitId = startVisit(phone.runtime, 'V001', 'service');
  saveRecord(phone.runtime, visitId, 'movements', { id: 'removal', machineId: 'M001', action: 'remove' });
  return { ...phone, visitId };
}

test('takes a payment on account with no reading', async () => {
  await renderServiceStopTotalCount();

  await pressButton(/^Take €120.00 in cash/);
  await pressButton('Confirm');

  expect(screen.getByRole('heading', { name: 'Service stop closed' })).toBeVisible();
  expect(screen.getByLabelText('Collected €120.00')).toBeVisible();
  expect(screen.queryByText('Total net')).toBeNull();
});

test('Total count leaves out the profit sharing and the empty lines', async () => {
  await renderServiceStopTotalCount();

  expect(screen.getByLabelText('Previous debt +€120.00')).toBeVisible();
  expect(screen.queryAllByText(/Gross|Total net|Tax|share|Loans|Discount/)).toEqual([]);
});

test('closes without asking for the old debt', async () => {
  await renderServiceStopTotalCount();

  await pressButton('Confirm');

  expect(screen.getByRole('heading', { name: 'Service stop closed' })).toBeVisible();
});

test('needs a reading only for the machine that it moves', async () => {
  const { device } = await createServiceStopWithRemoval();
  await renderApp(device);
  await pressButton(/^Resume Bar Centrale, Service stop/);

  await pressButton('Close visit');

  expect(screen.getByRole('heading', { name: '1 machine still to read' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Read SL-001' })).toBeVisible();
});

test('settles the closing reading of a machine that it removes', async () => {
  const { device, runtime, visitId } = await createServiceStopWithRemoval();
  saveTestReading(runtime, visitId, { in: 2500, out: 900 });
  await renderApp(device);
  await pressButton(/^Resume Bar Centrale/);

  await pressButton('Close visit');

  expect(screen.getByLabelText('Total net €1,000.00')).toBeVisible();
});

test('the Visits tab names a closed service stop', async () => {
  const { device, runtime } = await createOfflinePhone();
  closeTestVisit(runtime, startVisit(runtime, 'V001', 'service'));

  await renderApp(device);

  expect(screen.getByRole('button', { name: /^Bar Centrale, .* · Service stop/ })).toBeVisible();
});

test.each([
  { delayMs: 150, expectedHeading: 'Total count' },
  { delayMs: 600, expectedHeading: 'Service stop closed' },
])(
  'Confirm tapped $delayMs ms after Close visit shows $expectedHeading',
  async ({ delayMs, expectedHeading }) => {
    const { adapters } = await renderServiceStopTotalCount();
    const startTimeMs = adapters.getCurrentTime().getTime();
    adapters.getCurrentTime = () => new Date(startTimeMs);
    fireEvent(screen.getByRole('heading', { name: 'Total count' }), 'willAppear');

    adapters.getCurrentTime = () => new Date(startTimeMs + delayMs);
    await pressButton('Confirm');

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  },
);
