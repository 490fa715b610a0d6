import { ProblemError } from './problem';
import type { Company, Machine, Schemas, User, Venue, VisitSubmission } from '../../src/domain/types';

export interface StoredVisit extends Pick<
  Schemas['VisitStatus'],
  'state' | 'rejectReason' | 'keepCashEntries'
> {
  submission: VisitSubmission;
  effectiveAt: string;
  receivedAt: string;
  updatedAt: string;
}

interface StoredMovement extends Pick<Schemas['MovementStatus'], 'id' | 'state'> {
  visitId: string;
  userId: string;
  machineId: string;
  destinationVenueId: string | null;
  updatedAt: string;
}

interface StoredDayReport extends Pick<Schemas['DayReportDetail'], 'confirmation' | 'receivedAt'> {
  submission: Schemas['DayReport'];
  updatedAt: string;
}

/** The fake's database. Rows are replaced, never mutated, so that a backup can share them. */
export interface ServerState {
  company: Company;
  accounts: Map<string, { user: User; password: string }>;
  userIdsByToken: Map<string, string>;
  deviceIds: string[];
  venues: Map<string, Venue>;
  machines: Map<string, Machine>;
  openingMeters: Map<string, Pick<Machine, 'lastIn' | 'lastOut'>>;
  visits: Map<string, StoredVisit>;
  movements: Map<string, StoredMovement>;
  dayReports: Map<string, StoredDayReport>;
  photos: Map<string, { userId: string; content: ArrayBuffer }>;
  lastTimestampMs: number;
}

const EMPTY_COMPANY = { name: '', address: '', taxId: '', currency: 'EUR', timeZone: 'Europe/Rome' };

/** Returns an empty state, or a copy of `source`. */
export function createServerState(source?: ServerState): ServerState {
  return {
    company: source?.company ?? { id: crypto.randomUUID(), ...EMPTY_COMPANY },
    accounts: new Map(source?.accounts),
    userIdsByToken: new Map(source?.userIdsByToken),
    deviceIds: [...(source?.deviceIds ?? [])],
    venues: new Map(source?.venues),
    machines: new Map(source?.machines),
    openingMeters: new Map(source?.openingMeters),
    visits: new Map(source?.visits),
    movements: new Map(source?.movements),
    dayReports: new Map(source?.dayReports),
    photos: new Map(source?.photos),
    lastTimestampMs: source?.lastTimestampMs ?? 0,
  };
}

/** Strictly increasing, so that a cursor separates the writes of one millisecond. */
export function createTimestamp(state: ServerState): string {
  state.lastTimestampMs = Math.max(Date.now(), state.lastTimestampMs + 1);
  return new Date(state.lastTimestampMs).toISOString();
}

export function getRow<Row>(table: Map<string, Row>, id: string): Row {
  const row = table.get(id);
  if (!row) throw new ProblemError('not_found', `id=${id} does not exist`);
  return row;
}

export function listRowsSince<Row extends { updatedAt: string }>(
  table: Map<string, Row>,
  since: string | null,
): Row[] {
  return [...table.values()].filter(({ updatedAt }) => !since || Date.parse(updatedAt) >= Date.parse(since));
}
