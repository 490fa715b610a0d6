import type { CollectorContext } from './collectorContext';
import { listUnreportedEntries } from '../../../src/services/dayReport/loading';
import { requireSession } from '../../../src/services/runtime';
import { createHandOver } from '../../testing/dayReports';

/** Does nothing when earlier hand-overs cover everything. */
export function handOverCash({ model, phone, random, runtime }: CollectorContext): void {
  if (listUnreportedEntries(runtime).length === 0) return;
  const input = {
    id: random.createUuid(),
    openingFloatCents: random.getInteger(0, 20_000),
    countedCashCents: random.getInteger(0, 500_000),
  };
  createHandOver(runtime, input);
  model.recordHandOver({ ...input, username: requireSession(runtime).user.username }, phone.name);
}
