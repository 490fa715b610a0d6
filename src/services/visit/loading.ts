import { listMachinesByIds } from '../../db/repositories/machineRepository';
import { findVenue } from '../../db/repositories/venueRepository';
import { findVisit } from '../../db/repositories/visitRepository';
import {
  calculateProgress,
  listVisitMachines,
  type VisitMachine,
  type VisitProgress,
} from '../../domain/visit/machines';
import {
  applyCurrentTerms,
  createSnapshot,
  diffSnapshots,
  excludeMachines,
  mergeMachines,
  rebaseSnapshot,
  type SnapshotChange,
} from '../../domain/visit/snapshot';
import type { Visit, VisitSnapshot } from '../../domain/visit/types';
import { findCurrentVenue, listCurrentMachines, listVenueMachines } from '../currentMasterData';
import { findSession, requireSession, type Runtime } from '../runtime';

export interface VisitDetail {
  /** Its `snapshot` is the effective one. */
  visit: Visit;
  machines: VisitMachine[];
  progress: VisitProgress;
  /** What has changed under the visit since the collector last dismissed the notice. */
  appliedChanges: SnapshotChange[];
  /** For a rejected visit, what `adoptCurrentTerms` would change. */
  availableChanges: SnapshotChange[];
}

export function findVisitDetail(runtime: Runtime, visitId: string): VisitDetail | null {
  const storedVisit = findSession(runtime) && findVisit(runtime.db, visitId);
  return storedVisit && buildVisitDetail(runtime, storedVisit);
}

export function buildVisitDetail(runtime: Runtime, storedVisit: Visit): VisitDetail {
  const visit = { ...storedVisit, snapshot: getEffectiveSnapshot(runtime, storedVisit) };
  const machines = listVisitMachines(visit);
  return {
    visit,
    machines,
    progress: calculateProgress(machines),
    appliedChanges: diffSnapshots(storedVisit.snapshot, visit.snapshot),
    availableChanges:
      visit.state === 'rejected'
        ? diffSnapshots(visit.snapshot, getSnapshotWithCurrentTerms(runtime, visit))
        : [],
  };
}

/**
 * An open visit follows current master data. A rejected visit keeps its snapshot, except for the
 * rejection's previous readings. Any other visit keeps its snapshot whole.
 */
export function getEffectiveSnapshot(runtime: Runtime, visit: Visit): VisitSnapshot {
  if (visit.state === 'open') return getCurrentSnapshot(runtime, visit);
  if (visit.state !== 'rejected' || !visit.rejection) return visit.snapshot;

  const { previousReadings } = visit.rejection;
  const masterMachines = listMachinesByIds(
    runtime.db,
    previousReadings.map(({ machineId }) => machineId),
  );
  return rebaseSnapshot(visit.snapshot, previousReadings, masterMachines);
}

export function getSnapshotWithCurrentTerms({ db }: Runtime, { venueId, snapshot }: Visit): VisitSnapshot {
  const venue = findVenue(db, venueId);
  if (!venue) return snapshot;
  const machineIds = snapshot.machines.map(({ id }) => id);
  return applyCurrentTerms(snapshot, venue, listMachinesByIds(db, machineIds));
}

// The stored snapshot supplies a venue or a machine that master data no longer has.
function getCurrentSnapshot(runtime: Runtime, { venueId, snapshot }: Visit): VisitSnapshot {
  const venue = findCurrentVenue(runtime, venueId);
  if (!venue) return snapshot;

  const venueMachines = listVenueMachines(runtime, venueId);
  const otherMachineIds = excludeMachines(snapshot.machines, venueMachines).map(({ id }) => id);
  const currentMachines = [...listCurrentMachines(runtime, otherMachineIds), ...venueMachines];
  const removedMachines = snapshot.machines.map((machine) => ({ ...machine, status: 'removed' as const }));
  return createSnapshot(requireSession(runtime), venue, mergeMachines(removedMachines, currentMachines));
}
