import type { Database } from '../../adapters/types';
import { normalizeSearchText, splitSearchTerms } from '../../domain/text';
import type { Venue } from '../../domain/types';
import { getDueTimeMs } from '../../domain/venue';
import { selectCount, selectDocument, selectDocuments } from '../database';
import { upsertMasterRows } from './masterRowRepository';

interface VenueSearch {
  query: string;
  /** Venues to match even when they are inactive. */
  includedIds: string[];
  /** Null matches any venue. */
  filteredIds: string[] | null;
  limit: number;
}

export function upsertVenues(db: Database, venues: Venue[]): number {
  return upsertMasterRows(db, 'venues', venues, {
    search_text: ({ name, town }) => normalizeSearchText(`${name} ${town}`),
    active: ({ active }) => Number(active),
    due_at: getDueTimeMs,
    debt_cents: ({ residualDebtCents }) => residualDebtCents,
  });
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
