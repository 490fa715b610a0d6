import type { Schemas } from '../../src/domain/types';

const TEST_PASSWORD = 'tallyroute';

export const OFFICE_USER = buildUser('office', 'Elena Fabbri', 'office');
export const COLLECTOR_USER = buildUser('l.conti', 'Luca Conti', 'collector');
export const SECOND_COLLECTOR_USER = buildUser('s.ricci', 'Sara Ricci', 'collector');

function buildUser(username: string, displayName: string, role: Schemas['Role']): Schemas['UserInput'] {
  return { username, displayName, role, password: TEST_PASSWORD };
}
