import type { Database } from '../../adapters/types';
import { getMachineLocation } from '../../domain/machine';
import type { Machine } from '../../domain/types';
import { selectCount, selectDocuments, selectIds, WITH_INPUT_ROWS } from '../database';

/** Returns the number of machines that changed. A stored machine is kept only if its `updatedAt` is later. */
export function upsertMachines(db: Database, machines: Machine[]): number {
  const rows = machines.map((machine) => [
    machine.id,
    machine.venueId,
    getMachineLocation(machine),
    machine.status,
    machine.code,
    machine.serial,
    Date.parse(machine.updatedAt),
    machine,
  ]);
  return db.runSync(
    `${WITH_INPUT_ROWS}
     INSERT INTO machines (id, venue_id, location_id, status, code, serial, updated_at, data)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
     FROM input WHERE true
     ON CONFLICT (id) DO UPDATE
     SET venue_id = excluded.venue_id, location_id = excluded.location_id, status = excluded.status,
         code = excluded.code, serial = excluded.serial, updated_at = excluded.updated_at, data = excluded.data
     WHERE excluded.updated_at >= updated_at AND excluded.data <> data`,
    [JSON.stringify(rows)],
  ).changes;
}

/** Slots first, then VLTs, then change machines, each by code. Unknown ids are skipped. */
export function listMachinesByIds(db: Database, machineIds: string[]): Machine[] {
  return selectDocuments(
    db,
    `SELECT data FROM machines WHERE id IN (SELECT value FROM json_each(?))
     ORDER BY CASE data ->> 'kind' WHEN 'slot' THEN 0 WHEN 'vlt' THEN 1 ELSE 2 END,
              length(code), code`,
    [JSON.stringify(machineIds)],
  );
}

/** The unremoved machines assigned to the venue or on their way to it. A null `venueId` is the warehouse. */
export function listMachineIdsByVenue(db: Database, venueId: string | null): string[] {
  return selectIds(
    db,
    "SELECT id FROM machines WHERE (venue_id IS ?1 OR location_id IS ?1) AND status <> 'removed'",
    [venueId],
  );
}

/** Ignores the case of ASCII letters. */
export function listMachineIdsByCodeOrSerial(db: Database, text: string): string[] {
  return selectIds(db, 'SELECT id FROM machines WHERE code = ?1 OR serial = ?1', [text]);
}

/** Subtracts the machines at inactive venues, which is faster than one lookup for each active venue. */
export function countInstalledMachines(db: Database): number {
  return selectCount(
    db,
    `WITH unremoved AS NOT MATERIALIZED (SELECT location_id FROM machines WHERE status <> 'removed')
     SELECT (SELECT count(*) FROM unremoved WHERE location_id IS NOT NULL)
          - (SELECT count(*) FROM unremoved WHERE location_id IN (SELECT id FROM venues WHERE NOT active))
       AS row_count`,
    [],
  );
}
