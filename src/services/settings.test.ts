import { updateSettings } from './settings';
import { createOfflinePhone } from '../../dev/testing/phone';

test('a setting that cannot be stored keeps its previous value', async () => {
  const { runtime } = await createOfflinePhone();
  jest.spyOn(runtime.adapters.keyValueStorage, 'setItem').mockRejectedValue(new Error('storage is full'));

  await expect(updateSettings(runtime, { syncOverMobileData: false })).rejects.toThrow('storage is full');

  expect(runtime.settingsStore.getState().syncOverMobileData).toBe(true);
});
