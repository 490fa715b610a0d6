// A day is a calendar day in the phone's time zone.
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import type { Schemas, Venue } from './types';

export type RecentNet = Schemas['RecentNet'];

export const RECENT_NET_COUNT = 10;

export const VENUE_FILTERS = ['all', 'due', 'debt', 'breakdowns'] as const;
export type VenueFilter = (typeof VENUE_FILTERS)[number];

/** Counts from the last collection, because `lastVisitAt` can be a service stop. 0 when there is none. */
export function getDueTimeMs({ recentNets, visitIntervalDays }: Venue): number {
  const lastCollection = recentNets.at(-1);
  return lastCollection ? addDays(lastCollection.closedAt, visitIntervalDays).getTime() : 0;
}

export function isVenueDue(venue: Venue, today: Date): boolean {
  return venue.active && getDueTimeMs(venue) <= endOfDay(today).getTime();
}

/** Oldest first. A correction replaces its visit's net and keeps the server's time. */
export function mergeRecentNets(serverNets: RecentNet[], unsentNets: RecentNet[]): RecentNet[] {
  const netsByVisitId = new Map(serverNets.map((net) => [net.visitId, net]));
  for (const net of unsentNets) {
    netsByVisitId.set(net.visitId, { ...(netsByVisitId.get(net.visitId) ?? net), netCents: net.netCents });
  }
  return [...netsByVisitId.values()]
    .sort((first, second) => Date.parse(first.closedAt) - Date.parse(second.closedAt))
    .slice(-RECENT_NET_COUNT);
}
