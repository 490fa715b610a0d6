import type { Database } from '../../adapters/types';
import { normalizeSearchText, splitSearchTerms } from '../../domain/text';
import type { Venue } from '../../domain/types';
import { getDueTimeMs } from '../../domain/venue';
import { selectCount, selectDocument, selectDocuments, WITH_INPUT_ROWS } from '../database';

export interface VenueSearch {
  query: string;
  /** Venues to match even when they are inactive. */
  includedIds: string[];
  /** Null matches any venue. */
  filteredIds: string[] | null;
  limit: number;
}

/** Returns the number of venues that changed. A stored venue is kept only if its `updatedAt` is later. */
export function upsertVenues(db: Database, venues: Venue[]): number {
  const rows = venues.map((venue) => [
    venue.id,
    normalizeSearchText(`${venue.name} ${venue.town}`),
    venue.active,
    getDueTimeMs(venue),
    venue.residualDebtCents,
    Date.parse(venue.updatedAt),
    venue,
  ]);
  return db.runSync(
    `${WITH_INPUT_ROWS}
     INSERT INTO venues (id, search_text, active, due_at, debt_cents, updated_at, data)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM input WHERE true
     ON CONFLICT (id) DO UPDATE
     SET search_text = excluded.search_text, active = excluded.active, due_at = excluded.due_at,
         debt_cents = excluded.debt_cents, updated_at = excluded.updated_at, data = excluded.data
     WHERE excluded.updated_at >= updated_at AND excluded.data <> data`,
    [JSON.stringify(rows)],
  ).changes;
}

export function findVenue(db: Database, venueId: string): Venue | null {
  return selectDocument(db, 'SELECT data FROM venues WHERE id = ?', [venueId]);
}

/** Lists the active venues whose name or town contains every word of the query, by name. */
export function searchVenues(db: Database, { query, includedIds, filteredIds, limit }: VenueSearch): Venue[] {
  const terms = splitSearchTerms(query);
  return selectDocuments(
    db,
    `SELECT data FROM venues
     WHERE (active OR id IN (SELECT value FROM json_each(?1)))
       AND (?2 IS NULL OR id IN (SELECT value FROM json_each(?2)))
       ${'AND instr(search_text, ?) '.repeat(terms.length)}
     ORDER BY search_text LIMIT ?`,
    [JSON.stringify(includedIds), filteredIds && JSON.stringify(filteredIds), ...terms, limit],
  );
}

export function countActiveVenues(db: Database): number {
  return selectCount(db, 'SELECT count(*) AS row_count FROM venues WHERE active', []);
}
