// A day is a calendar day in the phone's time zone.
import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';

import { buildVisitDetail, type VisitDetail } from './loading';
import {
  type HistoryItem,
  type HistoryTotals,
  listHistoryItems,
  sumHistoryTotals,
  type TimeRange,
} from '../../db/repositories/visitHistoryRepository';
import { countVisitsByState, listVisitsByState } from '../../db/repositories/visitRepository';
import { findSession, type Runtime } from '../runtime';

export type { HistoryItem, HistoryTotals };

interface HistoryQuery {
  /** Null lists every day. */
  day: Date | null;
  limit: number;
}

export interface HistoryDay {
  day: Date;
  items: HistoryItem[];
}

/** Open visits, then rejected ones. */
export function listEditableVisits(runtime: Runtime): VisitDetail[] {
  const session = findSession(runtime);
  if (!session) return [];
  return [
    ...listVisitsByState(runtime.db, session, 'open'),
    ...listVisitsByState(runtime.db, session, 'rejected'),
  ].map((visit) => buildVisitDetail(runtime, visit));
}

export function countRejectedVisits(runtime: Runtime): number {
  const session = findSession(runtime);
  return session ? countVisitsByState(runtime.db, session, 'rejected') : 0;
}

export function listHistoryDays(runtime: Runtime, { day, limit }: HistoryQuery): HistoryDay[] {
  const session = findSession(runtime);
  if (!session) return [];

  const days: HistoryDay[] = [];
  for (const item of listHistoryItems(runtime.db, session, day && getDayRange(day), limit)) {
    const lastDay = days.at(-1);
    if (lastDay && isSameDay(lastDay.day, item.closedAt)) lastDay.items.push(item);
    else days.push({ day: startOfDay(item.closedAt), items: [item] });
  }
  return days;
}

/** Null in guest mode. */
export function findDayTotals(runtime: Runtime, day: Date): HistoryTotals | null {
  const session = findSession(runtime);
  return session && sumHistoryTotals(runtime.db, session, getDayRange(day));
}

function getDayRange(day: Date): TimeRange {
  return { start: startOfDay(day).toISOString(), end: startOfDay(addDays(day, 1)).toISOString() };
}
