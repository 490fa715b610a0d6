import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';

import { deriveInteger } from './random';
import { ROUTE_VENUES, type RouteVenue, type VisitEvents } from './route';
import { COLLECTOR_USER, SECOND_COLLECTOR_USER } from './users';
import type { VisitKind } from '../../src/domain/types';

const WEEK_COUNT = 8;
const FIRST_VISIT_UTC_MINUTES = 7 * 60 + 30;
const MINUTES_BETWEEN_VISITS = 110;
const FIRST_COLLECTOR_TOWNS = ['Forlì', 'Faenza', 'Imola', 'Lugo', 'Ravenna'];

export interface ScheduledVisit {
  /** The prefix of the keys that derive this visit's ids and amounts. */
  key: string;
  kind: VisitKind;
  routeVenue: RouteVenue;
  username: string;
  startedAt: Date;
  events: VisitEvents;
}

/** Weekly visits in working hours, oldest first. The last ones are on the day before `currentTime`. */
export function scheduleVisits(currentTime: Date): ScheduledVisit[] {
  const midnightMs = new Date(currentTime).setUTCHours(0, 0, 0, 0);
  const visits = ROUTE_VENUES.flatMap((routeVenue) => {
    const { id, daysSinceLastVisit, events } = routeVenue;
    if (daysSinceLastVisit === undefined) return [];
    const username = getCollectorUsername(routeVenue);
    const indexInDay = ROUTE_VENUES.filter(
      (other) => getCollectorUsername(other) === username && isSameWeekday(other, daysSinceLastVisit),
    ).indexOf(routeVenue);

    const collections = Array.from({ length: WEEK_COUNT }, (_, weekIndex): ScheduledVisit => {
      const week = weekIndex + 1;
      const key = `${id}/${week}`;
      const daysAgo = daysSinceLastVisit + 7 * (WEEK_COUNT - week);
      const minuteOfDay =
        FIRST_VISIT_UTC_MINUTES + indexInDay * MINUTES_BETWEEN_VISITS + deriveInteger(`${key}/delay`, 0, 40);
      const startedAt = addMinutes(midnightMs, minuteOfDay - daysAgo * minutesInDay);
      return { key, kind: 'collection', routeVenue, username, startedAt, events: events?.[week] ?? {} };
    });
    return [...collections, ...collections.slice(-1).flatMap(scheduleServiceStop)];
  });
  return visits.sort((a, b) => a.startedAt.getTime() - b.startedAt.getTime());
}

function scheduleServiceStop(lastCollection: ScheduledVisit): ScheduledVisit[] {
  const { id, serviceStop } = lastCollection.routeVenue;
  if (!serviceStop) return [];
  const startedAt = addMinutes(lastCollection.startedAt, serviceStop.daysAfterCollection * minutesInDay);
  return [
    { ...lastCollection, key: `${id}/service`, kind: 'service', startedAt, events: serviceStop.events },
  ];
}

function getCollectorUsername({ town }: RouteVenue): string {
  return (FIRST_COLLECTOR_TOWNS.includes(town) ? COLLECTOR_USER : SECOND_COLLECTOR_USER).username;
}

function isSameWeekday({ daysSinceLastVisit }: RouteVenue, daysAgo: number): boolean {
  return daysSinceLastVisit !== undefined && daysSinceLastVisit % 7 === daysAgo % 7;
}
