// The queries behind the Venues filters and the recent nets. The filters read indexes, not documents.
import type { Database } from '../../adapters/types';
import type { RecentNet } from '../../domain/venue';
import { selectIds } from '../database';

const UNSENT_VISITS = `visits INDEXED BY visits_unacknowledged
  WHERE company_id = ? AND revision IS NOT acknowledged_revision`;

export function listDueVenueIds(db: Database, maxDueTimeMs: number): string[] {
  return selectIds(db, 'SELECT id FROM venues WHERE active AND due_at <= ?', [maxDueTimeMs]);
}

export function listVenueIdsWithDebt(db: Database): string[] {
  return selectIds(db, 'SELECT id FROM venues WHERE debt_cents > 0', []);
}

export function listVenueIdsWithUnsentVisits(db: Database, companyId: string): string[] {
  return selectIds(db, `SELECT DISTINCT venue_id AS id FROM ${UNSENT_VISITS}`, [companyId]);
}

/** The locations of the machines with an open breakdown in master data. A venue's id can repeat. */
export function listStoredBreakdownVenueIds(db: Database, excludedMachineIds: string[]): string[] {
  return selectIds(
    db,
    `SELECT location_id AS id FROM machines INDEXED BY machines_with_breakdowns
     WHERE json_array_length(data, '$.openBreakdowns') > 0 AND status <> 'removed' AND location_id IS NOT NULL
       AND machines.id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(excludedMachineIds)],
  );
}

/** The nets of the venue's collections, by any user, whose latest revision the server lacks. */
export function listUnsentNets(db: Database, companyId: string, venueId: string): RecentNet[] {
  return db.getAllSync(
    `SELECT id AS visitId, closed_at AS closedAt, data ->> '$.submission.totals.totalNetCents' AS netCents
     FROM ${UNSENT_VISITS} AND venue_id = ? AND state <> 'voided' AND kind = 'collection'
     ORDER BY receipt_sequence`,
    [companyId, venueId],
  );
}
