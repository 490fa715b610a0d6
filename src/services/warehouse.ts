// SQL searches the warehouse, which can hold thousands of machines. Those that an unsent visit moves
// are located here, with their overlays.
import { listCurrentMachines } from './currentMasterData';
import { requireSession, type Runtime } from './runtime';
import {
  hasWarehouseMachine,
  searchWarehouseMachineIds,
  type WarehouseOverrides,
} from '../db/repositories/machineRepository';
import { listMovedMachineIds } from '../db/repositories/overlayRepository';
import { getMachineLocation } from '../domain/machine';
import type { MachineSource } from '../domain/machineSource';

/** The source is valid until the next commit. */
export function createWarehouseSource(runtime: Runtime, visitOverrides: WarehouseOverrides): MachineSource {
  const overrides = addUnsentMovements(runtime, visitOverrides);
  return {
    location: 'warehouse',
    findMachine(machineId) {
      if (machineId === null || !hasWarehouseMachine(runtime.db, overrides, machineId)) return null;
      return listCurrentMachines(runtime, [machineId])[0] ?? null;
    },
    searchMachines: (query, limit) =>
      listCurrentMachines(runtime, searchWarehouseMachineIds(runtime.db, overrides, query, limit)),
  };
}

function addUnsentMovements(
  runtime: Runtime,
  { includedIds, excludedIds }: WarehouseOverrides,
): WarehouseOverrides {
  const movedIds = listMovedMachineIds(runtime.db, requireSession(runtime).company.id);
  const returnedIds = listCurrentMachines(runtime, movedIds)
    .filter((machine) => machine.status !== 'removed' && getMachineLocation(machine) === null)
    .map(({ id }) => id);
  return {
    includedIds: [...includedIds, ...returnedIds.filter((id) => !excludedIds.includes(id))],
    excludedIds: [...excludedIds, ...movedIds],
  };
}
