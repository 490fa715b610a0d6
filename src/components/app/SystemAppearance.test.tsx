import { render } from '@testing-library/react-native';

import { createOfflinePhone } from '../../../dev/testing/phone';
import { flushUpdates, renderApp } from '../../../dev/testing/screens';
import { App } from '../../App';
import { updateSettings } from '../../services/settings';
import { createRuntimeLoader } from '../../services/startup';

test('the splash screen stays until the storage is open', async () => {
  const { device } = await createOfflinePhone();
  const hideSplashScreen = jest.spyOn(device.adapters.systemUi, 'hideSplashScreen');

  render(<App adapters={device.adapters} loadRuntime={createRuntimeLoader(device.adapters)} />);
  expect(hideSplashScreen).not.toHaveBeenCalled();
  await flushUpdates();

  expect(hideSplashScreen).toHaveBeenCalled();
});

test('the splash screen does not cover a failed start', async () => {
  const { device } = await createOfflinePhone();
  const hideSplashScreen = jest.spyOn(device.adapters.systemUi, 'hideSplashScreen');
  device.adapters.logError = jest.fn();
  device.adapters.openDatabase = () => {
    throw new Error('disk I/O error');
  };

  await renderApp(device);

  expect(hideSplashScreen).toHaveBeenCalled();
});

test("the system's surfaces follow the stored theme", async () => {
  const { device, runtime } = await createOfflinePhone();
  const setColorScheme = jest.spyOn(device.adapters.systemUi, 'setColorScheme');
  const setBackgroundColor = jest.spyOn(device.adapters.systemUi, 'setBackgroundColor');
  await updateSettings(runtime, { themeMode: 'light' });

  await renderApp(device);

  expect(setColorScheme).toHaveBeenLastCalledWith('light');
  expect(setBackgroundColor).toHaveBeenLastCalledWith('#f3f5f8');
});
