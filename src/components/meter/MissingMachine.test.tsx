import { act, screen } from '@testing-library/react-native';

import { buildMachine } from '../../../dev/testing/builders';
import { createConnectedPhone } from '../../../dev/testing/connectedPhone';
import { enterText, flushUpdates, pressButton, renderVisitScreen } from '../../../dev/testing/screens';
import { requestSync } from '../../services/sync/scheduler';
import { startVisit } from '../../services/visit/opening';

test('Meter entry leads back to the visit when a sync takes its machine away', async () => {
  const { device, runtime, office } = await createConnectedPhone();
  const addedMachine = buildMachine({ id: 'M002', code: 'SL-002' });
  startVisit(runtime, 'V001');
  await office.putMachine(addedMachine);
  await requestSync(runtime, 'manual');
  device.conditions.setState({ networkType: 'none' });
  await office.putMachine({ ...addedMachine, venueId: null });
  await renderVisitScreen(device);
  await pressButton(/^SL-002/);
  await enterText('In', '1500');

  act(() => device.conditions.setState({ networkType: 'wifi' }));
  await flushUpdates();
  await pressButton('Back to the visit');

  expect(screen.getByRole('button', { name: /^SL-001/ })).toBeVisible();
});
