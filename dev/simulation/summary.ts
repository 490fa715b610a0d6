import { millisecondsInHour } from 'date-fns/constants';

import type { SimulationContext } from './context';

const STORED_COUNTS_QUERY = `
  SELECT 'visits ' || state AS name, count(*) FROM visits GROUP BY state
  UNION ALL SELECT 'revisions after the first', count(*) FROM visit_revisions WHERE revision > 1
  UNION ALL SELECT 'revisions after a void', count(*) FROM failed_submissions
  UNION ALL SELECT 'service stops', count(*) FROM visits WHERE kind = 'service'
  UNION ALL SELECT 'day reports', count(*) FROM day_reports
  UNION ALL SELECT 'day report entries', count(*) FROM day_report_entries
  UNION ALL SELECT 'readings', count(*) FROM readings
  UNION ALL SELECT 'photos', count(*) FROM photos
  UNION ALL SELECT 'payments ' || direction, count(*) FROM payments GROUP BY direction
  UNION ALL SELECT 'cash_ops ' || type, count(*) FROM cash_ops GROUP BY type
  UNION ALL SELECT 'breakdowns ' || status, count(*) FROM breakdowns GROUP BY status
  UNION ALL SELECT 'movements ' || action, count(*) FROM movements GROUP BY action
  UNION ALL SELECT 'flags ' || code, count(*) FROM flags GROUP BY code
  ORDER BY name`;

const LEDGER_HASH_QUERY = `
  SELECT md5(string_agg(concat_ws(' ', venue_id, visit_id, amount_cents, extract(epoch FROM posted_at)), ',' ORDER BY id)) AS hash
  FROM ledger_entries`;

export async function formatSummary({ clock, faults, model, server }: SimulationContext): Promise<string> {
  const storedCounts = await server.queryRows<{ name: string; count: string }>(STORED_COUNTS_QUERY);
  const [ledger] = await server.queryRows<{ hash: string }>(LEDGER_HASH_QUERY);
  return [
    formatCounts('Faults', [...faults.counts]),
    formatCounts('Actions', [...model.actionCounts].sort()),
    formatCounts(
      'On the server',
      storedCounts.map(({ name, count }) => [name, Number(count)]),
    ),
    `requests=${server.requestCount} virtualHours=${Math.round(clock.getElapsedMs() / millisecondsInHour)} ledgerHash=${ledger?.hash}`,
  ].join('\n\n');
}

function formatCounts(title: string, counts: [string, number][]): string {
  return [title, ...counts.map(([name, count]) => `  ${name.padEnd(32)}${String(count).padStart(7)}`)].join(
    '\n',
  );
}
