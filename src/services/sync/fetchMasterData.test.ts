import { millisecondsInDay } from 'date-fns/constants';

import { requestSync } from './scheduler';
import { COMPANY } from '../../../dev/seed/officeData';
import { buildVenue } from '../../../dev/testing/builders';
import { createConnectedPhone, signInTestUser } from '../../../dev/testing/connectedPhone';
import { buildCashPayment } from '../../../dev/testing/submissions';
import { interceptResponses } from '../../../dev/testing/sync';
import {
  closeTestVisit,
  createClosedVisit,
  createOpenVisit,
  getStoredVisit,
} from '../../../dev/testing/visits';
import { findCurrentVenue } from '../currentMasterData';
import { findSession } from '../runtime';
import { createRuntime } from '../startup';
import { getRouteSize } from '../venues';

function listFullFetchPaths(server) {
  return server.requests.filter(({ method, since }) => method === 'GET' && !since).map(({ path }) => path);
}

test('a visit closed at 50% keeps its share, and the next one uses the 60% that the office set', async () => {
  const { runtime, office } = await createConnectedPhone();
  const firstId = createClosedVisit(runtime, { in: 2500 });
  await office.putVenue(buildVenue({ managerSharePct: 60 }));

  await requestSync(runtime, 'network');
  const secondId = createClosedVisit(runtime, { in: 3000 });

  expect([firstId, secondId].map((id) => getStoredVisit(runtime, id).submission.managerSharePct)).toEqual([
    50, 60,
  ]);
});

test('an inactive venue with a 0% share is stored', async () => {
  const { runtime, office } = await createConnectedPhone();
  await office.putVenue(buildVenue({ managerSharePct: 0, active: false }));

  await requestSync(runtime, 'foreground');

  expect(findCurrentVenue(runtime, 'V001')).toMatchObject({ managerSharePct: 0, active: false });
});

test('a debt that is paid down to 0 replaces the stored one', async () => {
  const { runtime } = await createConnectedPhone();
  createClosedVisit(runtime);
  await requestSync(runtime, 'newRecord');
  expect(findCurrentVenue(runtime, 'V001').residualDebtCents).toBe(40_000);
  const visitId = createOpenVisit(runtime);
  closeTestVisit(runtime, visitId, { payments: [buildCashPayment(40_000)] });

  await requestSync(runtime, 'newRecord');

  expect(getStoredVisit(runtime, visitId).state).toBe('synced');
  expect(findCurrentVenue(runtime, 'V001').residualDebtCents).toBe(0);
});

test('1,200 changed venues all arrive', async () => {
  const { runtime, office } = await createConnectedPhone({ venues: [], machines: [] });
  await Promise.all(
    Array.from({ length: 1200 }, (_, index) => office.putVenue(buildVenue({ id: `V${index}` }))),
  );

  await requestSync(runtime, 'foreground');

  expect(getRouteSize(runtime).venueCount).toBe(1200);
});

test.each([
  ['the session', ({ runtime }) => runtime],
  ['the session after a restart', ({ device }) => createRuntime(device.adapters)],
])('a company change reaches %s', async (_, getRuntime) => {
  const phone = await createConnectedPhone();
  await phone.office.putCompany({ ...COMPANY, currency: 'CHF' });

  await requestSync(phone.runtime, 'foreground');

  expect(findSession(await getRuntime(phone)).company.currency).toBe('CHF');
});

test('rows that could not be stored are fetched again', async () => {
  const { device, runtime, office } = await createConnectedPhone();
  await office.putVenue(buildVenue({ managerSharePct: 60 }));
  device.adapters.logError = jest.fn();
  runtime.db.execSync(
    "CREATE TRIGGER fail BEFORE UPDATE ON venues BEGIN SELECT raise(ABORT, 'disk full'); END",
  );
  await requestSync(runtime, 'foreground');
  runtime.db.execSync('DROP TRIGGER fail');

  await requestSync(runtime, 'retry');

  expect(findCurrentVenue(runtime, 'V001').managerSharePct).toBe(60);
});

test('a visit that closes during a master fetch commits, and so does the fetch', async () => {
  const { device, runtime, office } = await createConnectedPhone();
  const visitId = createOpenVisit(runtime);
  await office.putVenue(buildVenue({ managerName: 'Anna Bianchi' }));
  interceptResponses(device, '/master', (response) => {
    closeTestVisit(runtime, visitId);
    return response;
  });

  await requestSync(runtime, 'foreground');

  expect(getStoredVisit(runtime, visitId).state).toBe('closed');
  expect(findCurrentVenue(runtime, 'V001').managerName).toBe('Anna Bianchi');
});

test.each([
  { trigger: 'foreground', dayOffset: 0, expectedPaths: [] },
  { trigger: 'manual', dayOffset: 0, expectedPaths: ['/visits/changes'] },
  { trigger: 'foreground', dayOffset: 2, expectedPaths: ['/visits/changes', '/master'] },
  { trigger: 'foreground', dayOffset: -365, expectedPaths: ['/visits/changes', '/master'] },
])(
  'a $trigger run $dayOffset days later fetches $expectedPaths in full, once',
  async ({ trigger, dayOffset, expectedPaths }) => {
    const { device, runtime, server } = await createConnectedPhone();
    device.conditions.setState({ clockOffsetMs: dayOffset * millisecondsInDay });

    await requestSync(runtime, trigger);
    await requestSync(runtime, 'foreground');

    expect(listFullFetchPaths(server)).toEqual(expectedPaths);
  },
);

test('a sign-in causes both full fetches, also when the app is killed before them', async () => {
  const { device, runtime, server } = await createConnectedPhone();
  await signInTestUser(runtime);

  await requestSync(await createRuntime(device.adapters), 'startup');

  expect(listFullFetchPaths(server)).toEqual(['/visits/changes', '/master']);
});

test.each([0, 2])('a sync with nothing new %d days later makes no screen query again', async (dayOffset) => {
  const { device, runtime } = await createConnectedPhone();
  createClosedVisit(runtime);
  await requestSync(runtime, 'newRecord');
  device.conditions.setState({ clockOffsetMs: dayOffset * millisecondsInDay });
  const handleChange = jest.fn();
  runtime.commitStore.subscribe(handleChange);
  runtime.authStore.subscribe(handleChange);

  await requestSync(runtime, 'foreground');

  expect(handleChange).not.toHaveBeenCalled();
});
