import { screen } from '@testing-library/react-native';

import { SECOND_COLLECTOR_USER } from '../../../dev/seed/users';
import { createConnectedPhone, signInTestUser } from '../../../dev/testing/connectedPhone';
import { createHandOver } from '../../../dev/testing/dayReports';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { openTab, pressButton, renderApp } from '../../../dev/testing/screens';
import { createCashVisit } from '../../../dev/testing/visits';
import { requestSync } from '../../services/sync/scheduler';

describe('a report that the office confirmed', () => {
  beforeEach(async () => {
    const { device, runtime, office } = await createConnectedPhone();
    createCashVisit(runtime, 30_000);
    const { id } = createHandOver(runtime);
    await requestSync(runtime, 'newRecord');
    await office.confirmDayReport(id, { receivedCashCents: 29_500, receivedChequeCents: 0 });
    await requestSync(runtime, 'foreground');
    device.conditions.setState({ networkType: 'none' });
    await renderApp(device);
    await pressButton('Day report');
    await pressButton('Past hand-overs');
    await pressButton(/^€300\.00.*Confirmed$/s);
  });

  test("shows the office's count", () => {
    expect(screen.getByLabelText('Cash received €295.00')).toBeVisible();
    expect(screen.getByLabelText('Difference €5.00 short')).toBeVisible();
  });

  test('is read-only', () => {
    expect(screen.queryByLabelText('Counted cash')).toBeNull();
  });
});

test('a report that the server refused says why', async () => {
  const { device, runtime, server } = await createConnectedPhone();
  server.addFault({ type: 'status', status: 409, path: '/day-reports' });
  createHandOver(runtime);
  await requestSync(runtime, 'newRecord');
  await renderApp(device);
  await openTab('Sync');

  await pressButton(/^Day report, The office/);

  expect(
    screen.getByText('The office has another version of this report. Call them to compare the figures.'),
  ).toBeVisible();
});

describe('an unsent report', () => {
  async function renderUnsentReport(): Promise<void> {
    const { device, runtime } = await createOfflinePhone();
    createHandOver(runtime, { openingFloatCents: 5_000 });
    await renderApp(device);
  }

  test('is pending on the Sync tab', async () => {
    await renderUnsentReport();

    await openTab('Sync');

    expect(screen.getByRole('heading', { name: '1 pending' })).toBeVisible();
  });

  test('opens from the Sync tab', async () => {
    await renderUnsentReport();
    await openTab('Sync');

    await pressButton(/^Day report, Handed over €50\.00/);

    expect(screen.getByRole('heading', { name: 'Handed over €50.00' })).toBeVisible();
  });

  test('is in the sign-out warning', async () => {
    await renderUnsentReport();
    await openTab('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 day report is still unsent/)).toBeVisible();
  });

  test('of another user is mentioned on the Sync tab', async () => {
    const { device, runtime } = await createConnectedPhone();
    createHandOver(runtime);
    await signInTestUser(runtime, SECOND_COLLECTOR_USER);
    device.conditions.setState({ networkType: 'none' });
    await renderApp(device);

    await openTab('Sync');

    expect(screen.getByText(/^Luca Conti has an unsent day report/)).toBeVisible();
  });
});
