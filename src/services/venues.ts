import { applyVenueOverlay, findCurrentVenue, listVenueMachines } from './currentMasterData';
import { findSession, type Runtime } from './runtime';
import { calculateDebtCents, listFilteredVenueIds } from './venueFilters';
import { countInstalledMachines } from '../db/repositories/machineRepository';
import { listVenueIdsWithUnsentVisits } from '../db/repositories/routeRepository';
import { countActiveVenues, searchVenues } from '../db/repositories/venueRepository';
import { listVisitsByState } from '../db/repositories/visitRepository';
import type { Machine, Venue } from '../domain/types';
import { isVenueDue, type VenueFilter } from '../domain/venue';
import type { Visit } from '../domain/visit/types';

export interface VenueListQuery {
  query: string;
  filter: VenueFilter;
  today: Date;
  limit: number;
}

export interface VenueListItem {
  venue: Venue;
  isDue: boolean;
  debtCents: number;
  hasOpenVisit: boolean;
  hasRejectedVisit: boolean;
}

export interface VenueDetail {
  venue: Venue;
  machines: Machine[];
  /** The residual debt with the loans of the open visit. */
  debtCents: number;
  openVisit: Visit | null;
  rejectedVisit: Visit | null;
}

/** An inactive venue stays listed while it has an open or a rejected visit. */
export function listVenues(
  runtime: Runtime,
  { query, filter, today, limit }: VenueListQuery,
): VenueListItem[] {
  const session = findSession(runtime);
  if (!session) return [];

  const openVisits = listVisitsByState(runtime.db, session, 'open');
  const openVenueIds = openVisits.map(({ venueId }) => venueId);
  const rejectedVenueIds = listVisitsByState(runtime.db, session, 'rejected').map(({ venueId }) => venueId);
  const unsentVenueIds = listVenueIdsWithUnsentVisits(runtime.db, session.company.id);
  const includedIds = [...openVenueIds, ...rejectedVenueIds];
  const filteredIds = listFilteredVenueIds(runtime, filter, { today, openVisits, unsentVenueIds });

  return searchVenues(runtime.db, { query, includedIds, filteredIds, limit })
    .map((venue) => (unsentVenueIds.includes(venue.id) ? applyVenueOverlay(runtime, venue) : venue))
    .map((venue) => ({
      venue,
      isDue: isVenueDue(venue, today),
      debtCents: calculateDebtCents(venue, openVisits),
      hasOpenVisit: openVenueIds.includes(venue.id),
      hasRejectedVisit: rejectedVenueIds.includes(venue.id),
    }));
}

export function getRouteSize(runtime: Runtime): { venueCount: number; machineCount: number } {
  if (!findSession(runtime)) return { venueCount: 0, machineCount: 0 };
  return { venueCount: countActiveVenues(runtime.db), machineCount: countInstalledMachines(runtime.db) };
}

export function findVenueDetail(runtime: Runtime, venueId: string): VenueDetail | null {
  const session = findSession(runtime);
  const venue = session && findCurrentVenue(runtime, venueId);
  if (!session || !venue) return null;

  const isAtVenue = (visit: Visit) => visit.venueId === venueId;
  const openVisits = listVisitsByState(runtime.db, session, 'open');
  return {
    venue,
    machines: listVenueMachines(runtime, venueId),
    debtCents: calculateDebtCents(venue, openVisits),
    openVisit: openVisits.find(isAtVenue) ?? null,
    rejectedVisit: listVisitsByState(runtime.db, session, 'rejected').find(isAtVenue) ?? null,
  };
}
