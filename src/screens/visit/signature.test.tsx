import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { buildVenue } from '../../../dev/testing/builders';
import { createConnectedPhone } from '../../../dev/testing/connectedPhone';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { enterText, flushUpdates, openTotalCount, pressButton } from '../../../dev/testing/screens';
import {
  closeTestVisit,
  createOpenVisit,
  getStoredVisit,
  markVisitRejected,
  saveTestReading,
} from '../../../dev/testing/visits';

const CLEARED_NOTICE = 'A figure changed, so the signature was cleared.';

/** 400.00 is due and paid in cash. */
async function renderSignaturePad() {
  const phone = await createConnectedPhone();
  phone.device.conditions.setState({ networkType: 'none' });
  const visitId = createOpenVisit(phone.runtime);
  await openTotalCount(phone.device);
  await pressButton(/^Take €400.00 in cash/);
  await pressButton('Manager’s signature, Optional');
  return { ...phone, visitId, getSubmission: () => getStoredVisit(phone.runtime, visitId).submission };
}

async function renderSignedTotalCount() {
  const phone = await renderSignaturePad();
  drawStroke(240, 120);
  await pressButton('Save');
  return phone;
}

/** Draws from the pad's top left corner to `x` and `y`. The pad is 480 points wide. */
function drawStroke(x, y) {
  const { props } = screen.getByRole('img', { name: 'Signature pad' });
  act(() => {
    props.onResponderGrant({
      nativeEvent: { identifier: 1, pageX: 30, pageY: 500, locationX: 0, locationY: 0 },
    });
    props.onResponderMove({ nativeEvent: { touches: [{ identifier: 1, pageX: 30 + x, pageY: 500 + y }] } });
  });
}

async function syncManagerShare({ device, office }, managerSharePct) {
  await act(() => office.putVenue(buildVenue({ managerSharePct })));
  act(() => device.conditions.setState({ networkType: 'wifi' }));
  await screen.findAllByText(`Venue share ${managerSharePct}%`);
  await flushUpdates();
}

test('a signature is stored in view box units', async () => {
  const { getSubmission } = await renderSignedTotalCount();

  await pressButton('Confirm');

  expect(getSubmission().signatureSvgPath).toBe('M0 0L0 0L300 150');
});

test('the receipt shows the signature', async () => {
  await renderSignedTotalCount();

  await pressButton('Confirm');

  expect(screen.getByRole('img', { name: 'Signed by the manager' })).toBeVisible();
});

test('Clear lets the manager sign again', async () => {
  const { getSubmission } = await renderSignedTotalCount();
  await pressButton('Manager’s signature, Signed');

  await pressButton('Clear');
  drawStroke(80, 40);
  await pressButton('Save');
  await pressButton('Confirm');

  expect(getSubmission().signatureSvgPath).toBe('M0 0L0 0L100 50');
});

test('saving an empty pad deletes the signature', async () => {
  await renderSignedTotalCount();
  await pressButton('Manager’s signature, Signed');

  await pressButton('Clear');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Manager’s signature, Optional' })).toBeVisible();
});

test("Android's back gesture does not discard a stroke", async () => {
  await renderSignaturePad();
  drawStroke(240, 120);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.getByText('Save or clear the signature before going back.')).toBeVisible();
});

test('the close button does not discard a stroke', async () => {
  await renderSignaturePad();
  drawStroke(240, 120);

  await pressButton('Close');

  expect(screen.getByText('Save or clear the signature before going back.')).toBeVisible();
});

test("the manager sees a reading without the collector's note and counted cash", async () => {
  const { device, runtime } = await createOfflinePhone();
  createOpenVisit(runtime, { note: 'Lock looks forced', countedCashCents: 90000 });
  await openTotalCount(device);

  await pressButton('Manager’s signature, Optional');

  expect(screen.getByLabelText('In from 1,000 to 2,500')).toBeVisible();
  expect(screen.queryAllByText(/Lock looks forced|€900.00/)).toEqual([]);
});

test('a signature survives a restart', async () => {
  const { device } = await renderSignedTotalCount();

  screen.unmount();
  await openTotalCount(device);

  expect(screen.getByRole('button', { name: 'Manager’s signature, Signed' })).toBeVisible();
});

test('a discount clears the signature', async () => {
  await renderSignedTotalCount();

  await enterText('Discount or rebate', '5');

  expect(screen.getByText(CLEARED_NOTICE)).toBeVisible();
});

test('undoing a change does not restore the signature', async () => {
  const { getSubmission } = await renderSignedTotalCount();
  await enterText('Discount or rebate', '5');

  await enterText('Discount or rebate', '');
  await pressButton('Confirm');

  expect(getSubmission().signatureSvgPath).toBeUndefined();
});

test('a reading changed after going back clears the signature', async () => {
  const { runtime, visitId } = await renderSignedTotalCount();
  await pressButton('Back');

  act(() => saveTestReading(runtime, visitId, { in: 2600, out: 1000 }));
  await pressButton('Close visit');

  expect(screen.getByText(CLEARED_NOTICE)).toBeVisible();
});

test('terms changed by a sync clear the signature', async () => {
  const phone = await renderSignedTotalCount();

  await syncManagerShare(phone, 60);

  expect(screen.getByText(CLEARED_NOTICE)).toBeVisible();
});

test('terms changed during signing clear the pad', async () => {
  const phone = await renderSignaturePad();
  drawStroke(240, 120);

  await syncManagerShare(phone, 60);

  expect(screen.getByText(CLEARED_NOTICE)).toBeVisible();
  expect(screen.getByText('Sign here to accept these figures')).toBeVisible();
});

test('a correction starts unsigned', async () => {
  const { device, runtime } = await createOfflinePhone();
  const visitId = createOpenVisit(runtime);
  closeTestVisit(runtime, visitId, { signatureSvgPath: 'M1 1L9 9' });
  markVisitRejected(runtime, visitId);

  await openTotalCount(device);

  expect(screen.getByRole('button', { name: 'Manager’s signature, Optional' })).toBeVisible();
});
