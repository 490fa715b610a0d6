import { COLLECTOR_USER, SECOND_COLLECTOR_USER } from './users';
import type { Schemas } from '../../src/domain/types';
import {
  createOfficeClient,
  type MachineRow,
  type OfficeClient,
  type VenueRow,
} from '../api-client/officeClient';
import type { ServerConnection } from '../api-client/types';

export const COMPANY: Schemas['CompanyInput'] = {
  name: 'Romagna Giochi S.r.l.',
  address: 'Via Emilia 120, 47122 Forlì',
  taxId: 'IT01234567890',
  currency: 'EUR',
  timeZone: 'Europe/Rome',
};

export interface OfficeRows {
  venues: VenueRow[];
  machines: MachineRow[];
}

/** Loads the company, both collectors and the given rows into a server that has only its office user. */
export async function loadOfficeData(
  server: ServerConnection,
  { venues, machines }: OfficeRows,
): Promise<OfficeClient> {
  const office = await createOfficeClient(server);
  await office.putCompany(COMPANY);
  await office.createUser(COLLECTOR_USER);
  await office.createUser(SECOND_COLLECTOR_USER);
  for (const venue of venues) await office.putVenue(venue);
  for (const machine of machines) await office.putMachine(machine);
  return office;
}
