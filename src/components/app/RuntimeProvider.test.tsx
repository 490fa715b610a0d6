import { fireEvent, screen } from '@testing-library/react-native';

import { createOfflinePhone } from '../../../dev/testing/phone';
import { flushUpdates, renderApp } from '../../../dev/testing/screens';
import { createOpenVisit } from '../../../dev/testing/visits';
import { common } from '../../i18n/locales/en';

test('storage that cannot be prepared shows the recovery screen, and a retry finds the open visit', async () => {
  const { device, runtime } = await createOfflinePhone();
  createOpenVisit(runtime);
  device.adapters.logError = jest.fn();
  jest.spyOn(runtime.db, 'execSync').mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
  await renderApp(device);
  expect(screen.getByText(common.recovery.message)).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: common.retry }));
  await flushUpdates();

  expect(await screen.findByText(/Bar Centrale/)).toBeVisible();
});
