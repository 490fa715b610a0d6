// Call these in a transaction. Each returns whether a stored row changed.
import type { Database } from '../../adapters/types';
import { upsertMachines } from '../../db/repositories/machineRepository';
import { countOlderRows, deleteUnmatchedRows } from '../../db/repositories/masterRowRepository';
import { deleteSyncCursors } from '../../db/repositories/metadataRepository';
import { upsertVenues } from '../../db/repositories/venueRepository';
import type { Schemas } from '../../domain/types';

type MasterRows = Pick<Schemas['MasterData'], 'venues' | 'machines'>;

/** A row older than the stored one means that the server was restored, so the cursors are no longer valid. */
export function mergeMasterRows(db: Database, { venues, machines }: MasterRows): boolean {
  if (countOlderRows(db, 'venues', venues) + countOlderRows(db, 'machines', machines) > 0)
    deleteSyncCursors(db);
  return upsertVenues(db, venues) + upsertMachines(db, machines) > 0;
}

/** Leaves exactly these rows, whatever their `updatedAt`. */
export function replaceMasterRows(db: Database, { venues, machines }: MasterRows): boolean {
  const deletedCount =
    deleteUnmatchedRows(db, 'venues', venues) + deleteUnmatchedRows(db, 'machines', machines);
  return deletedCount + upsertVenues(db, venues) + upsertMachines(db, machines) > 0;
}
