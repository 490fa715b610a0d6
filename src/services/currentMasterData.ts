// Master data as the next visit must see it: the server's rows, with the effects of the visits that
// this phone has closed and the server has not acknowledged. The stored rows are never overwritten.
import { requireSession, type Runtime } from './runtime';
import { listMachineIdsByVenue, listMachinesByIds } from '../db/repositories/machineRepository';
import {
  findVenueOverlay,
  listMachineOverlays,
  listMovedMachineIds,
} from '../db/repositories/overlayRepository';
import { listUnsentNets } from '../db/repositories/routeRepository';
import { findVenue } from '../db/repositories/venueRepository';
import { getMachinePlacement } from '../domain/machine';
import { applyMachineOverlays } from '../domain/machineOverlay';
import type { Machine, Venue } from '../domain/types';
import { mergeRecentNets } from '../domain/venue';

export function findCurrentVenue(runtime: Runtime, venueId: string): Venue | null {
  const venue = findVenue(runtime.db, venueId);
  return venue && applyVenueOverlay(runtime, venue);
}

export function applyVenueOverlay(runtime: Runtime, venue: Venue): Venue {
  const companyId = requireSession(runtime).company.id;
  const recentNets = mergeRecentNets(venue.recentNets, listUnsentNets(runtime.db, companyId, venue.id));
  const submission = findVenueOverlay(runtime.db, companyId, venue.id);
  if (!submission) return { ...venue, recentNets };
  return {
    ...venue,
    recentNets,
    residualDebtCents: submission.newResidualDebtCents,
    lastVisitId: submission.id,
    lastVisitAt: submission.closedAt,
  };
}

export function listCurrentMachines(runtime: Runtime, machineIds: string[]): Machine[] {
  if (machineIds.length === 0) return [];
  const overlays = listMachineOverlays(runtime.db, requireSession(runtime).company.id, machineIds);
  return listMachinesByIds(runtime.db, machineIds).map((machine) => applyMachineOverlays(machine, overlays));
}

/** The machines at the venue, and those that a pending movement has taken away from it. */
export function listVenueMachines(runtime: Runtime, venueId: string): Machine[] {
  const movedIds = listMovedMachineIds(runtime.db, requireSession(runtime).company.id);
  return listCurrentMachines(runtime, [...listMachineIdsByVenue(runtime.db, venueId), ...movedIds]).filter(
    (machine) => getMachinePlacement(machine, venueId) !== 'removedByOffice',
  );
}
