import { findVenue } from '../../db/repositories/venueRepository';
import { listVisitsByState } from '../../db/repositories/visitRepository';
import { createVenueMachineSource, type MachineSource } from '../../domain/machineSource';
import type { Venue } from '../../domain/types';
import { listUnreadMachines } from '../../domain/visit/machines';
import type { MovementSources } from '../../domain/visit/movementForm';
import { listInstalledMachineIds } from '../../domain/visit/records';
import type { Visit } from '../../domain/visit/types';
import { requireSession, type Runtime } from '../runtime';
import { createWarehouseSource } from '../warehouse';
import { findVisitDetail, type VisitDetail } from './loading';

interface MovementSourcesQuery {
  detail: VisitDetail;
  /** This movement's own machine stays available. */
  editedRecordId?: string;
}

/** Omits each machine that another movement of the visit moves. */
export function createMovementSources(
  runtime: Runtime,
  { detail, editedRecordId }: MovementSourcesQuery,
): MovementSources {
  const movedIds = detail.visit.records.movements
    .filter(({ id }) => id !== editedRecordId)
    .map(({ machineId }) => machineId);
  const venueSource = createVenueMachineSource(
    detail.machines
      .filter(({ placement, movement }) =>
        movement ? movement.action !== 'install' : placement === 'present',
      )
      .map(({ machine }) => machine)
      .filter(({ id }) => !movedIds.includes(id)),
  );
  return {
    install: createInstallSource(runtime, detail.visit, movedIds),
    remove: venueSource,
    transfer: venueSource,
  };
}

export function findTargetVenue({ db }: Runtime, venueId: string | null): Venue | null {
  return venueId === null ? null : findVenue(db, venueId);
}

/** True while the machine blocks closing the visit. */
export function isMachineUnread(runtime: Runtime, visitId: string, machineId: string): boolean {
  const machines = findVisitDetail(runtime, visitId)?.machines ?? [];
  return listUnreadMachines(machines).some(({ machine }) => machine.id === machineId);
}

function createInstallSource(
  runtime: Runtime,
  { records, submission }: Visit,
  movedIds: string[],
): MachineSource {
  const openVisits = listVisitsByState(runtime.db, requireSession(runtime), 'open');
  // The machines that a rejected revision installed have already left the warehouse in master data.
  const ownInstalledIds = [
    ...listInstalledMachineIds(records),
    ...(submission ? listInstalledMachineIds(submission) : []),
  ];
  return createWarehouseSource(runtime, {
    includedIds: ownInstalledIds.filter((id) => !movedIds.includes(id)),
    excludedIds: [
      ...movedIds,
      ...openVisits.flatMap((openVisit) => listInstalledMachineIds(openVisit.records)),
      // An install would turn the machine's reading into a baseline, and its takings would not count.
      ...records.meterEntries.map(({ machineId }) => machineId),
    ],
  });
}
