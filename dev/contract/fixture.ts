import type { Reading, VisitSubmission } from '../../src/domain/types';
import { createCollectorClient } from '../api-client/collectorClient';
import type { RunningServer } from '../api-client/types';
import { FakeServer } from '../fake-server/fakeServer';
import { serveFakeServer } from '../fake-server/httpServer';
import { SERVER_START_TIMEOUT_MS, startTestServer } from '../go-server/goServer';
import { loadOfficeData } from '../seed/officeData';
import { SECOND_COLLECTOR_USER } from '../seed/users';
import { buildMachine, buildVenue } from '../testing/builders';
import { buildTestReading, buildTestSubmission } from '../testing/submissions';

const SERVERS = [
  { name: 'fake server', startServer: () => serveFakeServer(new FakeServer()) },
  { name: 'Go server', startServer: () => startTestServer() },
];

type Clients = Awaited<ReturnType<typeof createClients>>;

/** Defines the same tests for the fake server and the Go server. A file's tests share a server and its users. */
export function describeBothServers(
  defineTests: (createFixture: () => ReturnType<typeof createVenueFixture>) => void,
): void {
  describe.each(SERVERS)('$name', ({ startServer }) => {
    let server: RunningServer | undefined;
    let clients: Clients;
    beforeAll(async () => {
      server = await startServer();
      clients = await createClients(server);
    }, SERVER_START_TIMEOUT_MS);
    afterAll(() => server?.stop());

    defineTests(() => createVenueFixture(clients));
  });
}

async function createClients(server: RunningServer) {
  return {
    server,
    office: await loadOfficeData(server, { venues: [], machines: [] }),
    collector: await createCollectorClient(server),
    otherCollector: await createCollectorClient(server, SECOND_COLLECTOR_USER),
  };
}

/** Gives one test its own venue and slot, with the values of `buildVenue` and `buildMachine`. */
async function createVenueFixture(clients: Clients) {
  const venueId = crypto.randomUUID();
  const machineId = crypto.randomUUID();
  await clients.office.putVenue(buildVenue({ id: venueId }));
  await clients.office.putMachine(buildMachine({ id: machineId, venueId }));

  const buildVisit = (overrides: Partial<VisitSubmission> = {}, reading: Partial<Reading> = {}) =>
    buildTestSubmission({
      userId: clients.collector.login.user.id,
      venueId,
      readings: [buildTestReading({ machineId, ...reading })],
      ...overrides,
    });

  async function storeVisit(overrides?: Partial<VisitSubmission>, reading?: Partial<Reading>) {
    const visit = buildVisit(overrides, reading);
    await clients.collector.submitVisit(visit);
    return visit;
  }

  return { ...clients, venueId, machineId, buildVisit, storeVisit };
}
