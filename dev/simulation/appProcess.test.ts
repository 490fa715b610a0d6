import { AppKilledError, AppProcess } from './appProcess';
import type { FaultName } from './faults';
import { createRuntime } from '../../src/services/startup';
import { SAMPLE_PICTURE_URI } from '../fakes/samplePicture';
import { createOfflinePhone } from '../testing/phone';
import { closeTestVisit, createOpenVisit, getStoredVisit } from '../testing/visits';

async function launchApp() {
  const phone = await createOfflinePhone();
  const faultNames = new Set<FaultName>();
  const app = new AppProcess(
    phone.device.adapters,
    { injectFault: (name) => faultNames.has(name) },
    jest.fn(),
  );
  return { phone, app, faultNames };
}

test('a kill before the commit rolls the whole transaction back', async () => {
  const { phone, app, faultNames } = await launchApp();
  const runtime = await createRuntime(app.adapters);
  const visitId = createOpenVisit(runtime);

  faultNames.add('appKilledAtSqliteCommit');

  expect(() => closeTestVisit(runtime, visitId)).toThrow(AppKilledError);
  expect(getStoredVisit(phone.runtime, visitId).state).toBe('open');
});

test.each([
  ['runSync', (adapters) => adapters.openDatabase().runSync('DELETE FROM venues', [])],
  ['execSync', (adapters) => adapters.openDatabase().execSync('DELETE FROM venues')],
  ['keyValueStorage.setItem', (adapters) => adapters.keyValueStorage.setItem('session', '')],
  ['keyValueStorage.removeItem', (adapters) => adapters.keyValueStorage.removeItem('session')],
  ['secureStorage.setItem', (adapters) => adapters.secureStorage.setItem('token', '')],
  ['secureStorage.removeItem', (adapters) => adapters.secureStorage.removeItem('token')],
  ['importPicture', (adapters) => adapters.photoFiles.importPicture('photo', SAMPLE_PICTURE_URI)],
  ['deletePhoto', (adapters) => adapters.photoFiles.deletePhoto('photo')],
  ['fetch', (adapters) => adapters.fetch('/master')],
])('a killed app cannot call %s', async (_, callAdapter) => {
  const { app } = await launchApp();

  app.kill();

  await expect(async () => callAdapter(app.adapters)).rejects.toThrow(AppKilledError);
});

test("a killed app's timer does not fire", async () => {
  const { phone, app } = await launchApp();
  const callback = jest.fn();
  app.adapters.startTimer(callback, 0);

  app.kill();
  await new Promise<void>((resolve) => phone.device.adapters.startTimer(resolve, 0));

  expect(callback).not.toHaveBeenCalled();
});
