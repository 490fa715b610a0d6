import { buildMachine, buildVenue } from './builders';
import type { MasterRows } from './phone';
import { FakeServer } from '../fake-server/fakeServer';
import { loadOfficeData } from '../seed/officeData';

/**
 * An in-process server with the users of dev/seed/users.ts, and by default V001 and M001.
 * The server derives debts, last visits, breakdowns and movements from visits, and ignores them in the rows.
 */
export async function createFakeOffice({
  venues = [buildVenue()],
  machines = [buildMachine()],
}: MasterRows = {}) {
  const server = new FakeServer();
  return { server, office: await loadOfficeData(server, { venues, machines }) };
}
