import { createOfflinePhone, type MasterRows } from './phone';
import { pressButton, renderVisitScreen, selectOption } from './screens';
import { closeTestVisit, getStoredVisit } from './visits';
import type { VisitSubmission } from '../../src/domain/types';
import type { Runtime } from '../../src/services/runtime';
import { startVisit } from '../../src/services/visit/opening';

/** Starts a visit at V001 and presses one of its entry buttons. */
export async function renderEntryForm(buttonName: string, masterRows?: MasterRows) {
  const phone = await createOfflinePhone(masterRows);
  const visitId = startVisit(phone.runtime, 'V001');
  await renderVisitScreen(phone.device);
  await pressButton(buttonName);
  return { ...phone, visitId };
}

export async function selectMachine(code: string): Promise<void> {
  await pressButton(/^Machine.*:/);
  await selectOption(new RegExp(`^${code}`));
}

export function closeAndGetSubmission(runtime: Runtime, visitId: string): VisitSubmission | null {
  closeTestVisit(runtime, visitId);
  return getStoredVisit(runtime, visitId).submission;
}
