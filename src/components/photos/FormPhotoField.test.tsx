import { act, screen } from '@testing-library/react-native';

import { createFakeViewfinder } from '../../../dev/fakes/camera';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { createTestPhoto } from '../../../dev/testing/photos';
import {
  enterReadings,
  pressButton,
  renderApp,
  renderVisitScreen,
  toggleSwitch,
} from '../../../dev/testing/screens';
import { createOpenVisit, getStoredVisit } from '../../../dev/testing/visits';

let device;
let runtime;

beforeEach(async () => {
  ({ device, runtime } = await createOfflinePhone());
});

async function renderMeterEntry() {
  await renderVisitScreen(device);
  await pressButton(/^SL-001/);
}

async function renderCamera() {
  await renderMeterEntry();
  await pressButton('Meter photo');
}

/** Installs a viewfinder that reports nothing by itself, and returns a getter of its latest props. */
function installManualViewfinder() {
  const Viewfinder = jest.fn(() => null);
  device.adapters.camera.Viewfinder = Viewfinder;
  return () => Viewfinder.mock.lastCall[0];
}

function getSavedPhotoId(visitId) {
  return getStoredVisit(runtime, visitId).records.meterEntries[0].photoId;
}

describe('a meter photo', () => {
  test('puts a camera mark on the machine row', async () => {
    createOpenVisit(runtime);
    await renderCamera();

    await pressButton('Take photo');
    await pressButton('Use photo');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^SL-001.*Photo attached/ })).toBeVisible();
  });

  test('opens in the viewer', async () => {
    createOpenVisit(runtime, { photoId: await createTestPhoto(runtime) });
    await renderMeterEntry();

    await pressButton('View photo: SL-001');

    expect(screen.getByText('Pinch or double-tap to zoom')).toBeVisible();
  });

  test('can be removed', async () => {
    const visitId = createOpenVisit(runtime, { photoId: await createTestPhoto(runtime) });
    await renderMeterEntry();

    await pressButton('Remove photo');
    await pressButton('Save');

    expect(getSavedPhotoId(visitId)).toBeNull();
  });

  test('says that its file is missing', async () => {
    createOpenVisit(runtime, { photoId: 'deleted-photo' });

    await renderMeterEntry();

    expect(screen.getByText('Photo not on this phone')).toBeVisible();
  });

  test('survives, with the readings, the app being killed with the camera open', async () => {
    await renderCamera();
    await pressButton('Take photo');
    await pressButton('Use photo');
    await enterReadings('1500', '600');
    await pressButton('Retake photo');

    screen.unmount();
    await renderMeterEntry();

    expect(screen.getByLabelText('In')).toHaveDisplayValue('1,500');
    expect(screen.getByLabelText('Out')).toHaveDisplayValue('600');
    expect(screen.getByRole('button', { name: 'View photo: SL-001' })).toBeVisible();
  });

  test('that was never used is deleted at a later launch', async () => {
    await createTestPhoto(runtime);
    device.conditions.setState({ clockOffsetMs: 2 * 86_400_000 });

    await renderApp(device);

    expect(device.adapters.photoFiles.listPhotoIds()).toEqual([]);
  });
});

describe('the camera', () => {
  test('enables the shutter once it is ready', async () => {
    const getViewfinderProps = installManualViewfinder();
    await renderCamera();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();

    act(() => getViewfinderProps().onReady());

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('turns the torch on', async () => {
    const getViewfinderProps = installManualViewfinder();
    await renderCamera();

    await toggleSwitch('Torch');

    expect(getViewfinderProps().isTorchOn).toBe(true);
  });

  test('uses the second picture after a retake', async () => {
    const visitId = createOpenVisit(runtime);
    await renderCamera();
    await pressButton('Take photo');

    await pressButton('Retake');
    await pressButton('Take photo');
    await pressButton('Use photo');
    await pressButton('Save');

    expect(getSavedPhotoId(visitId)).toBe(device.adapters.photoFiles.listPhotoIds()[1]);
  });

  test('reports a failed capture', async () => {
    device.adapters.logError = jest.fn();
    device.adapters.camera.Viewfinder = createFakeViewfinder(() =>
      Promise.reject(new Error('capture failed')),
    );
    await renderCamera();

    await pressButton('Take photo');

    expect(screen.getByRole('alert', { name: /^The photo was not saved/ })).toBeVisible();
  });

  test('starts again after it failed to start', async () => {
    device.adapters.logError = jest.fn();
    const getViewfinderProps = installManualViewfinder();
    await renderCamera();
    await act(async () => getViewfinderProps().onError(new Error('camera in use')));

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeVisible();
  });
});

describe('with the camera permission denied', () => {
  beforeEach(async () => {
    device.conditions.setState({ cameraAllowed: false });
    await renderCamera();
  });

  test("the guidance opens the phone's settings", async () => {
    const openSettings = jest.spyOn(device.adapters.camera, 'openSettings');

    await pressButton(/^Allow camera in settings/);

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('the photo button returns after the permission is granted in settings', async () => {
    await act(async () => {
      device.conditions.setState({ isInForeground: false, cameraAllowed: true });
      device.conditions.setState({ isInForeground: true });
    });

    expect(screen.getByRole('button', { name: 'Meter photo' })).toBeVisible();
  });
});
