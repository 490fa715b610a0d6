import { findVenue } from '../../db/repositories/venueRepository';
import { listVisitsByState } from '../../db/repositories/visitRepository';
import type { Machine, Venue } from '../../domain/types';
import { listUnreadMachines, listVisitMachines } from '../../domain/visit/machines';
import type { MovableMachines } from '../../domain/visit/movementForm';
import { listInstalledMachineIds } from '../../domain/visit/records';
import { mergeMachines } from '../../domain/visit/snapshot';
import type { Visit } from '../../domain/visit/types';
import { listCurrentMachines, listWarehouseMachines } from '../currentMasterData';
import { requireSession, type Runtime } from '../runtime';
import { findVisitDetail } from './loading';

interface MovableMachinesQuery {
  /** With its effective snapshot. */
  visit: Visit;
  /** This movement's own machine stays available. */
  editedRecordId?: string;
}

/** Omits each machine that another movement of the visit moves. */
export function listMovableMachines(
  runtime: Runtime,
  { visit, editedRecordId }: MovableMachinesQuery,
): MovableMachines {
  const movedIds = new Set(
    visit.records.movements.filter(({ id }) => id !== editedRecordId).map(({ machineId }) => machineId),
  );
  const isUnmoved = ({ id }: Machine) => !movedIds.has(id);
  const venueMachines = listVisitMachines(visit)
    .filter(({ placement, movement }) => (movement ? movement.action !== 'install' : placement === 'present'))
    .map(({ machine }) => machine)
    .filter(isUnmoved);

  return {
    install: listInstallableMachines(runtime, visit).filter(isUnmoved),
    remove: venueMachines,
    transfer: venueMachines,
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

function listInstallableMachines(runtime: Runtime, { records, submission }: Visit): Machine[] {
  const openVisits = listVisitsByState(runtime.db, requireSession(runtime), 'open');
  const unavailableIds = new Set([
    ...openVisits.flatMap((openVisit) => listInstalledMachineIds(openVisit.records)),
    // An install would turn the machine's reading into a baseline, and its takings would not count.
    ...records.meterEntries.map(({ machineId }) => machineId),
  ]);
  // The machines that a rejected revision installed have already left the warehouse in master data.
  const ownInstalledIds = [
    ...listInstalledMachineIds(records),
    ...(submission ? listInstalledMachineIds(submission) : []),
  ];

  return mergeMachines(
    listCurrentMachines(runtime, ownInstalledIds),
    listWarehouseMachines(runtime).filter(({ id }) => !unavailableIds.has(id)),
  );
}
