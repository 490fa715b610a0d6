import { screen } from '@testing-library/react-native';

import { createOfflinePhone } from '../../../dev/testing/phone';
import { createTestPhoto } from '../../../dev/testing/photos';
import { flushUpdates, pressButton, renderApp } from '../../../dev/testing/screens';
import {
  closeTestVisit,
  createCashVisitAt,
  createClosedVisit,
  createOpenVisit,
  markVisitRejected,
  markVisitVoided,
  storeServerState,
} from '../../../dev/testing/visits';
import { saveRecord } from '../../services/visit/editing';

async function openReceipt(device) {
  await renderApp(device);
  await pressButton(/^Bar Centrale/);
}

async function renderPaidReceipt() {
  const phone = await createOfflinePhone();
  createCashVisitAt(phone, '2027-01-12T10:42', 30000);
  await openReceipt(phone.device);
  return phone;
}

test('shows the number, the payment and the readings of a past visit', async () => {
  await renderPaidReceipt();

  expect(screen.getByText('Bar Centrale · 12 Jan 2027, 10:42')).toBeVisible();
  expect(screen.getByText('Receipt 07-000001')).toBeVisible();
  expect(screen.getByLabelText('Collected €300.00')).toBeVisible();
  expect(screen.getByLabelText('In from 1,000 to 2,500')).toBeVisible();
});

test('lists the expenses, breakdowns and movements, with no way to edit them', async () => {
  const { device, runtime } = await createOfflinePhone();
  const visitId = createOpenVisit(runtime);
  saveRecord(runtime, visitId, 'cashOps', { id: 'E1', type: 'expense', category: 'fuel', amountCents: 1850 });
  saveRecord(runtime, visitId, 'breakdowns', {
    id: 'B1',
    machineId: 'M001',
    description: 'Jammed',
    status: 'open',
  });
  saveRecord(runtime, visitId, 'movements', { id: 'T1', machineId: 'M001', action: 'remove' });
  closeTestVisit(runtime, visitId);

  await openReceipt(device);

  expect(screen.getByText('€18.50')).toBeVisible();
  expect(screen.getByText('SL-001 · Jammed')).toBeVisible();
  expect(screen.getByText('SL-001 · to the warehouse')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Expense|Breakdown|Removal/ })).toBeNull();
});

test('a photo opens in the viewer', async () => {
  const { device, runtime } = await createOfflinePhone();
  createClosedVisit(runtime, { photoId: await createTestPhoto(runtime) });
  await openReceipt(device);

  await pressButton('View photo: SL-001');

  expect(screen.getByRole('heading', { name: 'SL-001' })).toBeVisible();
});

test('names a photo that was reported lost', async () => {
  const { device, runtime } = await createOfflinePhone();
  const visitId = createClosedVisit(runtime, { photoId: 'lost-photo' });
  storeServerState(runtime, visitId, { state: 'synced', lostPhotoIds: ['lost-photo'] });

  await openReceipt(device);

  expect(screen.getByText('This photo could not be sent to the office: SL-001')).toBeVisible();
});

test('a voided visit shows the reason', async () => {
  const { device, runtime } = await createOfflinePhone();
  markVisitVoided(runtime, createClosedVisit(runtime), { reason: 'Wrong venue' });

  await openReceipt(device);

  expect(screen.getByRole('heading', { name: 'Visit voided' })).toBeVisible();
  expect(screen.getByText(/^Wrong venue/)).toBeVisible();
});

test('a visit that was rejected meanwhile leads to editing', async () => {
  const { device, runtime } = await createOfflinePhone();
  const visitId = createClosedVisit(runtime);
  await renderApp(device);
  markVisitRejected(runtime, visitId);
  await pressButton(/^Bar Centrale.*To send$/);

  await pressButton('Fix rejected visit');

  expect(screen.getByRole('button', { name: 'Close visit' })).toBeVisible();
});

test.each([
  ['Share as text', 'text'],
  ['Share as PDF', 'html'],
])('%s passes the receipt to the share sheet', async (buttonName, contentField) => {
  const { device } = await renderPaidReceipt();

  await pressButton('Share');
  await pressButton(buttonName);

  expect(device.sharedItems).toMatchObject([
    { title: 'Receipt 07-000001', [contentField]: expect.stringContaining('Romagna Giochi S.r.l.') },
  ]);
});

test('a failure to create the PDF is reported', async () => {
  const { device } = await renderPaidReceipt();
  device.adapters.logError = jest.fn();
  device.adapters.printing.printToPdf = () => Promise.reject(new Error('ENOSPC'));

  await pressButton('Share');
  await pressButton('Share as PDF');

  expect(screen.getByText(/nothing was lost/)).toBeVisible();
});

test('Cancel while the PDF is rendered opens no share sheet', async () => {
  const { device } = await renderPaidReceipt();
  const { printToPdf } = device.adapters.printing;
  let finishRendering;
  device.adapters.printing.printToPdf = (request) =>
    new Promise((resolve) => {
      finishRendering = () => resolve(printToPdf(request));
    });
  await pressButton('Share');
  await pressButton('Share as PDF');

  await pressButton('Cancel');
  finishRendering();
  await flushUpdates();

  expect(device.sharedItems).toEqual([]);
});

test('sharing works again after a share sheet that never reports its result', async () => {
  const { device } = await renderPaidReceipt();
  device.adapters.sharing.shareText = () => new Promise(() => undefined);
  await pressButton('Share');
  await pressButton('Share as text');
  await pressButton('Cancel');

  await pressButton('Share');
  await pressButton('Share as PDF');

  expect(device.sharedItems).toHaveLength(1);
});
