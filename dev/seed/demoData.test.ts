import { loadDemoData } from './demoData';
import type { Schemas } from '../../src/domain/types';
import type { OfficeClient } from '../api-client/officeClient';
import type { RunningServer } from '../api-client/types';
import { FakeServer } from '../fake-server/fakeServer';
import { SERVER_START_TIMEOUT_MS, startTestServer } from '../go-server/goServer';

let server: RunningServer | undefined;
let office: OfficeClient;
let master: Schemas['MasterData'];

beforeAll(async () => {
  server = await startTestServer();
  office = await loadDemoData(server);
  master = await office.getMasterData();
}, SERVER_START_TIMEOUT_MS);

afterAll(() => server?.stop());

function getVenueByName(name: string) {
  const venue = master.venues.find((candidate) => candidate.name === name);
  return { ...venue, machines: master.machines.filter(({ venueId }) => venueId === venue?.id) };
}

function indexBalancesAndMeters({ venues, machines }: Schemas['MasterData']) {
  return Object.fromEntries([
    ...venues.map(({ id, residualDebtCents, lastVisitId }) => [id, { residualDebtCents, lastVisitId }]),
    ...machines.map(({ id, lastIn, lastOut, status }) => [id, { lastIn, lastOut, status }]),
  ]);
}

test('has 25 venues and 100 machines', () => {
  expect([master.venues.length, master.machines.length]).toEqual([25, 100]);
});

test('has eight collections at each of 23 venues and one service stop', async () => {
  const { visits } = await office.listVisits({ limit: 200 });

  expect(visits).toHaveLength(8 * 23 + 1);
});

test('no visit is flagged', async () => {
  const { visits } = await office.listVisits({ limit: 200 });

  expect(visits.flatMap(({ flags }) => flags)).toEqual([]);
});

test('Bar Centrale has one slot at in 1000 and out 400, 20% tax, a 50% share and no debt', () => {
  expect(getVenueByName('Bar Centrale')).toMatchObject({
    taxRatePct: 20,
    managerSharePct: 50,
    residualDebtCents: 0,
    machines: [{ kind: 'slot', lastIn: 1000, lastOut: 400, meterMultiplier: 1 }],
  });
});

test('Bar Italia pays 24.8% of the amount played to the operator', () => {
  expect(getVenueByName('Bar Italia')).toMatchObject({
    taxRatePct: 24.8,
    taxBasis: 'grossIn',
    taxRemitter: 'operator',
    residualDebtCents: 0,
  });
});

test("Sala Aurora's VLTs have their own terms", () => {
  expect(getVenueByName('Sala Aurora').machines).toContainEqual(
    expect.objectContaining({ kind: 'vlt', taxRatePct: 8.6, managerSharePct: 45 }),
  );
});

test('every change machine has 0% tax and a 0% share', () => {
  const percentages = master.machines
    .filter(({ kind }) => kind === 'changeMachine')
    .flatMap(({ taxRatePct, managerSharePct }) => [taxRatePct, managerSharePct]);

  expect(new Set(percentages)).toEqual(new Set([0]));
});

test('Osteria Vecchia was never visited and has a machine with no reading', () => {
  expect(getVenueByName('Osteria Vecchia')).toMatchObject({
    lastVisitAt: null,
    machines: [{ lastIn: null }],
  });
});

test('Tabacchi Stazione is in credit', () => {
  expect(getVenueByName('Tabacchi Stazione').residualDebtCents).toBeLessThan(0);
});

test('two breakdowns are open', () => {
  expect(master.machines.flatMap(({ openBreakdowns }) => openBreakdowns)).toHaveLength(2);
});

test('two movements are pending', () => {
  expect(master.machines.flatMap(({ pendingMovements }) => pendingMovements)).toHaveLength(2);
});

test('a second load, into the fake server, gives the same debts and meters', async () => {
  const fakeOffice = await loadDemoData(new FakeServer());

  expect(indexBalancesAndMeters(await fakeOffice.getMasterData())).toEqual(indexBalancesAndMeters(master));
});

test('two hand-overs await the office, and one of them is 20.00 short', async () => {
  const { dayReports } = await office.listDayReports({ state: 'unconfirmed' });

  const differences = dayReports.map((report) => report.countedCashCents - report.officeCashInHandCents);

  expect(differences.sort((a, b) => a - b)).toEqual([-2_000, 0]);
});
