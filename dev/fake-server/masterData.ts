import { isDeepStrictEqual } from 'node:util';

import { ProblemError } from './problem';
import { createTimestamp, getRow, listRowsSince, type ServerState, type StoredVisit } from './state';
import { applySubmission } from '../../src/domain/machine';
import { sumBy } from '../../src/domain/money';
import type { Company, Machine, Schemas, Venue, VisitSubmission } from '../../src/domain/types';
import { RECENT_NET_COUNT } from '../../src/domain/venue';

export function getMasterData(state: ServerState, since: string | null): Schemas['MasterData'] {
  return {
    company: state.company,
    venues: listRowsSince(state.venues, since),
    machines: listRowsSince(state.machines, since),
    nextSince: createTimestamp(state),
  };
}

export function putCompany(state: ServerState, input: Schemas['CompanyInput']): Company {
  state.company = { ...input, id: state.company.id };
  return state.company;
}

export function putVenue(state: ServerState, id: string, input: Schemas['VenueInput']): Venue {
  const history = listHistory(state, ({ venueId }) => venueId === id);
  const visits = [...state.visits.values()].filter(({ submission }) => submission.venueId === id);
  const venue: Venue = {
    taxBasis: 'net',
    taxRemitter: 'venue',
    visitIntervalDays: 7,
    ...input,
    id,
    residualDebtCents: sumBy(visits, calculateDebtChangeCents),
    lastVisitId: history.at(-1)?.id ?? null,
    lastVisitAt: history.at(-1)?.closedAt ?? null,
    recentNets: history
      .filter(({ kind }) => kind !== 'service')
      .slice(-RECENT_NET_COUNT)
      .map((visit) => ({
        visitId: visit.id,
        closedAt: visit.closedAt,
        netCents: visit.totals.totalNetCents,
      })),
    updatedAt: createTimestamp(state),
  };
  state.venues.set(id, venue);
  return venue;
}

export function putMachine(state: ServerState, id: string, input: Schemas['MachineInput']): Machine {
  if (input.venueId !== null && !state.venues.has(input.venueId)) {
    throw new ProblemError('validation_failed', `venueId=${input.venueId} does not exist`, 'venueId');
  }
  if (!state.openingMeters.has(id)) {
    state.openingMeters.set(id, { lastIn: input.lastIn ?? null, lastOut: input.lastOut ?? null });
  }
  const machine = { ...replayMachineHistory(state, id, input), status: input.status };
  state.machines.set(id, machine);
  return machine;
}

/** Recalculates the venue and the machines that `submission` refers to. */
export function refreshMasterRows(state: ServerState, submission: VisitSubmission): void {
  putVenue(state, submission.venueId, getRow(state.venues, submission.venueId));
  for (const id of listMachineIds(submission)) {
    const stored = getRow(state.machines, id);
    const replayed = replayMachineHistory(state, id, stored);
    // A status that the office set lasts until the open breakdowns change.
    const keepsStatus =
      stored.status === 'removed' || isDeepStrictEqual(stored.openBreakdowns, replayed.openBreakdowns);
    state.machines.set(id, keepsStatus ? { ...replayed, status: stored.status } : replayed);
  }
}

export function listMachineIds({ readings, cashOps, breakdowns, movements }: VisitSubmission): string[] {
  const records = [...readings, ...cashOps, ...breakdowns, ...movements];
  return [...new Set(records.flatMap(({ machineId }) => machineId ?? []))];
}

export function attachMovementStates(state: ServerState, submission: VisitSubmission): VisitSubmission {
  return {
    ...submission,
    movements: submission.movements.map((movement) => ({
      ...movement,
      state: getRow(state.movements, movement.id).state,
    })),
  };
}

/** Oldest first. Equal times keep their order of arrival. */
export function listStoredVisits(state: ServerState): StoredVisit[] {
  return [...state.visits.values()].sort((a, b) => a.effectiveAt.localeCompare(b.effectiveAt));
}

/** The matching unvoided visits, oldest first, each with its `effectiveAt` as `closedAt`. */
function listHistory(
  state: ServerState,
  predicate: (submission: VisitSubmission) => boolean,
): VisitSubmission[] {
  return listStoredVisits(state)
    .filter((visit) => visit.state !== 'voided' && predicate(visit.submission))
    .map((visit) => ({ ...attachMovementStates(state, visit.submission), closedAt: visit.effectiveAt }));
}

function replayMachineHistory(state: ServerState, id: string, input: Schemas['MachineInput']): Machine {
  const history = listHistory(state, (submission) => listMachineIds(submission).includes(id));
  return history.reduce<Machine>(applySubmission, {
    meterDigits: 8,
    taxRatePct: null,
    managerSharePct: null,
    ...input,
    ...getRow(state.openingMeters, id),
    id,
    status: 'active',
    lastReadAt: null,
    openBreakdowns: [],
    pendingMovements: [],
    medianDailyInCents: null,
    medianPayoutPct: null,
    updatedAt: createTimestamp(state),
  });
}

function calculateDebtChangeCents({ submission, state, keepCashEntries }: StoredVisit): number {
  if (state !== 'voided') return submission.newResidualDebtCents - submission.oldResidualDebtCents;
  const { loansCents, refillsCents, advancesCents, paidCents } = submission.totals;
  return keepCashEntries ? loansCents - refillsCents - advancesCents - paidCents : 0;
}
