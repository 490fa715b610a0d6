// SQL filters the venues that have no local work. The others are evaluated here, with their overlays.
import { endOfDay } from 'date-fns/endOfDay';

import { findCurrentVenue, listCurrentMachines } from './currentMasterData';
import { requireSession, type Runtime } from './runtime';
import {
  listMachineIdsWithUnsentBreakdowns,
  listMovedMachineIds,
} from '../db/repositories/overlayRepository';
import {
  listDueVenueIds,
  listStoredBreakdownVenueIds,
  listVenueIdsWithDebt,
} from '../db/repositories/routeRepository';
import { getMachineLocation } from '../domain/machine';
import { sumCashOps } from '../domain/settlement';
import type { Venue } from '../domain/types';
import { isVenueDue, type VenueFilter } from '../domain/venue';
import type { Visit } from '../domain/visit/types';

interface FilterContext {
  today: Date;
  openVisits: Visit[];
  /** The venues that have an unsent visit. */
  unsentVenueIds: string[];
}

/** Null for the filter that matches every venue. */
export function listFilteredVenueIds(
  runtime: Runtime,
  filter: VenueFilter,
  { today, openVisits, unsentVenueIds }: FilterContext,
): string[] | null {
  function applyLocalWork(storedMatchIds: string[], isMatch: (venue: Venue) => boolean): string[] {
    const localIds = new Set([...unsentVenueIds, ...openVisits.map(({ venueId }) => venueId)]);
    const localMatches = [...localIds].flatMap((id) => findCurrentVenue(runtime, id) ?? []).filter(isMatch);
    return [...storedMatchIds.filter((id) => !localIds.has(id)), ...localMatches.map(({ id }) => id)];
  }

  switch (filter) {
    case 'all':
      return null;
    case 'due':
      return applyLocalWork(listDueVenueIds(runtime.db, endOfDay(today).getTime()), (venue) =>
        isVenueDue(venue, today),
      );
    case 'debt':
      return applyLocalWork(
        listVenueIdsWithDebt(runtime.db),
        (venue) => calculateDebtCents(venue, openVisits) > 0,
      );
    case 'breakdowns':
      return listVenueIdsWithBreakdowns(runtime);
  }
}

/** The residual debt with the loans of the venue's open visit. */
export function calculateDebtCents(venue: Venue, openVisits: Visit[]): number {
  const openVisit = openVisits.find(({ venueId }) => venueId === venue.id);
  return venue.residualDebtCents + sumCashOps(openVisit?.records.cashOps ?? [], 'loan');
}

function listVenueIdsWithBreakdowns(runtime: Runtime): string[] {
  const { db } = runtime;
  const companyId = requireSession(runtime).company.id;
  const localMachineIds = [
    ...listMachineIdsWithUnsentBreakdowns(db, companyId),
    ...listMovedMachineIds(db, companyId),
  ];
  const localMatchIds = listCurrentMachines(runtime, localMachineIds)
    .filter(({ status, openBreakdowns }) => status !== 'removed' && openBreakdowns.length > 0)
    .flatMap((machine) => getMachineLocation(machine) ?? []);
  return [...listStoredBreakdownVenueIds(db, localMachineIds), ...localMatchIds];
}
