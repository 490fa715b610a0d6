import type { Database } from '../../adapters/types';
import { getMachineLocation } from '../../domain/machine';
import { getMachineSearchText } from '../../domain/machineSource';
import { splitSearchTerms } from '../../domain/text';
import type { Machine } from '../../domain/types';
import { selectCount, selectDocuments, selectIds } from '../database';
import { upsertMasterRows } from './masterRowRepository';

/** Overrides master data for some machines. `includedIds` takes precedence. */
export interface WarehouseOverrides {
  includedIds: string[];
  excludedIds: string[];
}

const MACHINE_ORDER = "CASE kind WHEN 'slot' THEN 0 WHEN 'vlt' THEN 1 ELSE 2 END, length(code), code";

/** Its parameters are those of getOverrideParams. */
const IS_IN_WAREHOUSE = `(id IN (SELECT value FROM json_each(?))
  OR (location_id IS NULL AND status <> 'removed' AND id NOT IN (SELECT value FROM json_each(?))))`;

export function upsertMachines(db: Database, machines: Machine[]): number {
  return upsertMasterRows(db, 'machines', machines, {
    venue_id: ({ venueId }) => venueId,
    location_id: getMachineLocation,
    status: ({ status }) => status,
    kind: ({ kind }) => kind,
    code: ({ code }) => code,
    serial: ({ serial }) => serial,
    search_text: getMachineSearchText,
  });
}

/** Slots first, then VLTs, then change machines, each by code. Unknown ids are skipped. */
export function listMachinesByIds(db: Database, machineIds: string[]): Machine[] {
  return selectDocuments(
    db,
    `SELECT data FROM machines WHERE id IN (SELECT value FROM json_each(?)) ORDER BY ${MACHINE_ORDER}`,
    [JSON.stringify(machineIds)],
  );
}

/** The unremoved machines assigned to the venue or on their way to it. */
export function listMachineIdsByVenue(db: Database, venueId: string): string[] {
  return selectIds(
    db,
    "SELECT id FROM machines WHERE (venue_id = ?1 OR location_id = ?1) AND status <> 'removed'",
    [venueId],
  );
}

/** The first `limit` machines whose search text contains every word of `query`. */
export function searchWarehouseMachineIds(
  db: Database,
  overrides: WarehouseOverrides,
  query: string,
  limit: number,
): string[] {
  const terms = splitSearchTerms(query);
  return selectIds(
    db,
    `SELECT id FROM machines WHERE ${IS_IN_WAREHOUSE} ${'AND instr(search_text, ?) '.repeat(terms.length)}
     ORDER BY ${MACHINE_ORDER} LIMIT ?`,
    [...getOverrideParams(overrides), ...terms, limit],
  );
}

export function hasWarehouseMachine(db: Database, overrides: WarehouseOverrides, machineId: string): boolean {
  const source = `SELECT count(*) AS row_count FROM machines WHERE id = ? AND ${IS_IN_WAREHOUSE}`;
  return selectCount(db, source, [machineId, ...getOverrideParams(overrides)]) > 0;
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

function getOverrideParams({ includedIds, excludedIds }: WarehouseOverrides): string[] {
  return [JSON.stringify(includedIds), JSON.stringify(excludedIds)];
}
