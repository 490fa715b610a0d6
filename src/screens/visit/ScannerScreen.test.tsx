import { act, screen } from '@testing-library/react-native';

import { buildMachine, buildVenue } from '../../../dev/testing/builders';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { flushUpdates, pressButton, renderVisitScreen } from '../../../dev/testing/screens';

async function renderScanner({ cameraAllowed = true } = {}) {
  const { device } = await createOfflinePhone({
    venues: [buildVenue(), buildVenue({ id: 'V002', name: 'Bar Luna' })],
    machines: [buildMachine(), buildMachine({ id: 'M002', code: 'SL-002', serial: '', venueId: 'V002' })],
  });
  device.conditions.setState({ cameraAllowed });
  await renderVisitScreen(device);
  await pressButton('Scan a machine');
  return device;
}

async function scanBarcodes(device, ...texts) {
  await act(async () => texts.forEach(device.scanBarcode));
  await flushUpdates();
}

test('a label that is reported twice opens one Meter entry, above the visit', async () => {
  const device = await renderScanner();

  await scanBarcodes(device, 'tallyroute:machine:M001', 'tallyroute:machine:M001');

  expect(screen.getByRole('heading', { name: 'SL-001' })).toBeVisible();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Close visit' })).toBeVisible();
});

test.each([
  ['tallyroute:machine:M002', 'SL-002 belongs to Bar Luna'],
  ['8001234567890', 'No machine has this code'],
])('scanning %j shows %j', async (text, expectedMessage) => {
  const device = await renderScanner();

  await scanBarcodes(device, text);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('a denied camera leads to the settings', async () => {
  await renderScanner({ cameraAllowed: false });

  expect(screen.getByRole('heading', { name: 'Scanning needs the camera' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Allow camera in settings' })).toBeVisible();
});

test('scanning starts on the return from the settings', async () => {
  const device = await renderScanner({ cameraAllowed: false });
  device.conditions.setState({ isInForeground: false, cameraAllowed: true });
  await act(async () => device.conditions.setState({ isInForeground: true }));
  await flushUpdates();

  await scanBarcodes(device, 'SL-001');

  expect(screen.getByRole('heading', { name: 'SL-001' })).toBeVisible();
});
