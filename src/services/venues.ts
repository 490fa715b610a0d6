import { applyVenueOverlay, findCurrentVenue, listVenueMachines } from './currentMasterData';
import { findSession, type Runtime } from './runtime';
import { countInstalledMachines } from '../db/repositories/machineRepository';
import { countActiveVenues, searchVenues } from '../db/repositories/venueRepository';
import { listVisitsByState } from '../db/repositories/visitRepository';
import { sumCashOps } from '../domain/settlement';
import type { Machine, Venue } from '../domain/types';
import type { Visit } from '../domain/visit/types';

export interface VenueListQuery {
  query: string;
  limit: number;
}

export interface VenueListItem {
  venue: Venue;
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
export function listVenues(runtime: Runtime, { query, limit }: VenueListQuery): VenueListItem[] {
  const session = findSession(runtime);
  if (!session) return [];

  const openVenueIds = listVisitsByState(runtime.db, session, 'open').map(({ venueId }) => venueId);
  const rejectedVenueIds = listVisitsByState(runtime.db, session, 'rejected').map(({ venueId }) => venueId);
  const includedIds = [...openVenueIds, ...rejectedVenueIds];
  return searchVenues(runtime.db, { query, includedIds, limit }).map((venue) => ({
    venue: applyVenueOverlay(runtime, venue),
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
  const openVisit = listVisitsByState(runtime.db, session, 'open').find(isAtVenue) ?? null;
  return {
    venue,
    machines: listVenueMachines(runtime, venueId),
    debtCents: venue.residualDebtCents + sumCashOps(openVisit?.records.cashOps ?? [], 'loan'),
    openVisit,
    rejectedVisit: listVisitsByState(runtime.db, session, 'rejected').find(isAtVenue) ?? null,
  };
}
