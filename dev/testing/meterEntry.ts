import { subHours } from 'date-fns/subHours';

import { buildMachine } from './builders';
import { createOfflinePhone } from './phone';
import { pressButton, renderVisitScreen } from './screens';
import type { Machine } from '../../src/domain/types';

/** Machine overrides: last read seven days ago, and usually 200.00 played a day at a payout of 70%. */
export function buildWeeklyHistory(lastIn: number, lastOut: number): Partial<Machine> {
  const lastReadAt = subHours(new Date(), 7 * 24).toISOString();
  return { lastIn, lastOut, lastReadAt, medianDailyInCents: 20_000, medianPayoutPct: 70 };
}

/** Launches the app on the Meter entry of SL-001, by default last read at in 1000 and out 400. */
export async function renderMeterEntry(
  machineOverrides: Partial<Machine> = {},
  otherMachines: Machine[] = [],
) {
  const phone = await createOfflinePhone({ machines: [buildMachine(machineOverrides), ...otherMachines] });
  await renderVisitScreen(phone.device);
  await pressButton(/^SL-001/);
  return phone;
}
