import { isDeepStrictEqual } from 'node:util';

import { ProblemError } from './problem';
import { createTimestamp, getRow, listRowsSince, type ServerState } from './state';
import {
  calculateCashFlows,
  calculateNetCashCents,
  type CashFlows,
  NO_CASH_FLOWS,
  subtractCashFlows,
  sumCashFlows,
} from '../../src/domain/dayReport/cashFlows';
import {
  calculateDayReportFigures,
  type DayReportEntry,
  type DayReportSubmission,
} from '../../src/domain/dayReport/dayReport';
import type { Schemas, User } from '../../src/domain/types';

export function submitDayReport(state: ServerState, user: User, submission: DayReportSubmission): Response {
  const { id } = submission;
  const stored = state.dayReports.get(id);
  if (submission.userId !== user.id || (stored && stored.submission.userId !== user.id)) {
    throw new ProblemError('forbidden', `day report ${id} belongs to another collector`);
  }
  validateFigures(submission);
  if (stored && !isDeepStrictEqual(submission, stored.submission)) {
    throw new ProblemError('already_exists', `day report ${id} is already stored with different content`);
  }
  if (stored) return Response.json({ id, confirmation: stored.confirmation });

  const receivedAt = createTimestamp(state);
  state.dayReports.set(id, { submission, confirmation: null, receivedAt, updatedAt: receivedAt });
  return Response.json({ id, confirmation: null }, { status: 201 });
}

export function listDayReportStatuses(
  state: ServerState,
  user: User,
  since: string | null,
): Schemas['DayReportStatus'][] {
  return listRowsSince(state.dayReports, since)
    .filter(({ submission }) => submission.userId === user.id)
    .map(({ submission, confirmation }) => ({ id: submission.id, confirmation }));
}

export function getDayReportDetail(state: ServerState, id: string): Schemas['DayReportDetail'] {
  const { submission, confirmation, receivedAt } = getRow(state.dayReports, id);
  const checks = submission.entries.map((entry) => checkEntry(state, submission, entry));
  const officeTotals = sumCashFlows(checks.map(({ officeFlows }) => officeFlows));
  return {
    ...submission,
    userDisplayName: getRow(state.accounts, submission.userId).user.displayName,
    receivedAt,
    confirmation,
    checks,
    officeTotals,
    officeCashInHandCents: submission.openingFloatCents + calculateNetCashCents(officeTotals),
  };
}

export function confirmDayReport(
  state: ServerState,
  user: User,
  id: string,
  input: Schemas['ConfirmationInput'],
): Schemas['DayReportDetail'] {
  const updatedAt = createTimestamp(state);
  const confirmation = { note: '', ...input, confirmedAt: updatedAt, confirmedByName: user.displayName };
  state.dayReports.set(id, { ...getRow(state.dayReports, id), confirmation, updatedAt });
  return getDayReportDetail(state, id);
}

function validateFigures({ entries, openingFloatCents, totals, cashInHandCents }: DayReportSubmission): void {
  const expected = calculateDayReportFigures(entries, openingFloatCents);
  if (!areFlowsEqual(totals, expected.totals)) {
    throw new ProblemError('totals_mismatch', 'totals differs from the sum of the entries', 'totals');
  }
  if (cashInHandCents !== expected.cashInHandCents) {
    const detail = `cashInHandCents=${cashInHandCents} differs from the calculated value ${expected.cashInHandCents}`;
    throw new ProblemError('totals_mismatch', detail, 'cashInHandCents');
  }
}

function checkEntry(
  state: ServerState,
  { id, userId }: DayReportSubmission,
  { visitId, flows }: DayReportEntry,
): Schemas['EntryCheck'] {
  const visit = state.visits.get(visitId);
  if (visit?.submission.userId !== userId) return { visitId, result: 'missing', officeFlows: NO_CASH_FLOWS };

  const otherReportsFlows = [...state.dayReports.values()]
    .flatMap(({ submission }) =>
      submission.id !== id && submission.userId === userId ? submission.entries : [],
    )
    .flatMap((entry) => (entry.visitId === visitId ? entry.flows : []));
  const hasCashEntries = visit.state !== 'voided' || visit.keepCashEntries;
  const officeFlows = subtractCashFlows(
    hasCashEntries ? calculateCashFlows(visit.submission) : NO_CASH_FLOWS,
    sumCashFlows(otherReportsFlows),
  );
  return { visitId, result: areFlowsEqual(flows, officeFlows) ? 'matched' : 'different', officeFlows };
}

function areFlowsEqual(first: CashFlows, second: CashFlows): boolean {
  return Object.values(subtractCashFlows(first, second)).every((cents) => cents === 0);
}
