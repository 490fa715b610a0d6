import { addMinutes } from 'date-fns/addMinutes';

import { deriveUuid } from './random';
import { COLLECTOR_USER } from './users';
import {
  calculateCashFlows,
  calculateNetCashCents,
  sumCashFlows,
} from '../../src/domain/dayReport/cashFlows';
import type { DayReportSubmission } from '../../src/domain/dayReport/dayReport';
import type { VisitSubmission } from '../../src/domain/types';
import type { CollectorClient } from '../api-client/collectorClient';
import type { OfficeClient } from '../api-client/officeClient';
import { buildTestDayReport } from '../testing/submissions';

const FLOAT_STEP_CENTS = 20_000;
const SHORTAGE_CENTS = 2_000;

/** One hand-over for each day of `visits`. The last is unconfirmed, and COLLECTOR_USER's last is short. */
export async function submitDayReports(
  collector: CollectorClient,
  office: OfficeClient,
  visits: VisitSubmission[],
): Promise<void> {
  const { user } = collector.login;
  const days = [...new Set(visits.map(getUtcDay))];
  const reports = days.map((day) =>
    buildDemoDayReport(
      user.id,
      visits.filter((visit) => getUtcDay(visit) === day),
    ),
  );
  const lastReport = reports.pop()!;

  for (const report of reports) {
    await collector.submitDayReport(report);
    await office.confirmDayReport(report.id, {
      receivedCashCents: report.countedCashCents,
      receivedChequeCents: report.totals.chequeCents,
    });
  }
  const shortage = {
    countedCashCents: lastReport.cashInHandCents - SHORTAGE_CENTS,
    note: 'Counted twice. One bag of coins may be short.',
  };
  await collector.submitDayReport({
    ...lastReport,
    ...(user.username === COLLECTOR_USER.username && shortage),
  });
}

/** The float covers a day on which more cash is paid out than collected. */
function buildDemoDayReport(userId: string, visits: VisitSubmission[]): DayReportSubmission {
  const lastVisit = visits.at(-1)!;
  const deficitCents = Math.max(-calculateNetCashCents(sumCashFlows(visits.map(calculateCashFlows))), 0);
  return {
    ...buildTestDayReport(
      userId,
      visits,
      FLOAT_STEP_CENTS * (1 + Math.ceil(deficitCents / FLOAT_STEP_CENTS)),
    ),
    id: deriveUuid(`${lastVisit.id}/dayReport`),
    handedOverAt: addMinutes(lastVisit.closedAt, 90).toISOString(),
  };
}

function getUtcDay({ closedAt }: VisitSubmission): string {
  return closedAt.slice(0, 'YYYY-MM-DD'.length);
}
