import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { confirmVisit } from './closing';
import type { CollectorContext } from './collectorContext';
import { addRecord, capturePhoto, editRecord } from './entries';
import { handOverCash } from './handOver';
import { enterReading } from './readings';
import { listVisitsByState } from '../../../src/db/repositories/visitRepository';
import { listUnreadMachines } from '../../../src/domain/visit/machines';
import { isEditable } from '../../../src/domain/visit/records';
import { continueOffline } from '../../../src/services/auth/session';
import { signIn, switchUser } from '../../../src/services/auth/signIn';
import { findCurrentVenue } from '../../../src/services/currentMasterData';
import { findSession } from '../../../src/services/runtime';
import { requestSync } from '../../../src/services/sync/scheduler';
import { findVisitDetail } from '../../../src/services/visit/loading';
import { discardVisit, startVisit } from '../../../src/services/visit/opening';

const MAX_STEPS_PER_VISIT = 100;

/** Uses the app through the services that its screens call. It ends only when the app is killed. */
export async function runCollector(context: CollectorContext): Promise<never> {
  const { faults, phone, random, runtime } = context;
  for (;;) {
    await ensureSession(context);
    const visitId = selectVisit(context);
    if (visitId) {
      phone.scheduleDeviceFaults(runtime.deviceId);
      await completeVisit(context, visitId);
    }
    if (!faults.isEnabled || random.getBoolean(0.2)) handOverCash(context);
    if (faults.isEnabled && random.getBoolean(0.015)) {
      phone.swapUsers(); // The visit that has just closed is still unsent.
      continue;
    }
    await waitRandomTime(context, 5 * millisecondsInMinute);
    if (faults.isEnabled && random.getBoolean(0.005)) void requestSync(runtime, 'manual');
    if (faults.isEnabled && random.getBoolean(0.1)) phone.returnToForeground();
  }
}

/** Signs in as the user who holds the phone. If that fails, the last user continues offline. */
async function ensureSession({ model, phone, runtime }: CollectorContext): Promise<void> {
  const { username, password } = phone.users[0];
  const { session, token } = runtime.authStore.getState();
  if (session && session.user.username !== username) await switchUser(runtime);
  else if (token) return;

  const failure = await signIn(runtime, { apiUrl: runtime.adapters.defaultApiUrl, username, password });
  if (failure && runtime.authStore.getState().cachedSession) {
    await continueOffline(runtime);
    model.countAction('continuedOffline');
  }
}

/** A rejected visit, an open one, or a new one at any venue, where another phone can be too. */
function selectVisit({ model, random, route, runtime, visitCount }: CollectorContext): string | null {
  const session = findSession(runtime);
  if (!session) return null;
  const [unfinishedVisit] = (['rejected', 'open'] as const).flatMap((state) =>
    listVisitsByState(runtime.db, session, state),
  );
  if (unfinishedVisit) return unfinishedVisit.id;
  if (model.visits.size >= visitCount) return null;

  const venueId = (random.getBoolean(0.1) && model.lastStartedVenueId) || random.selectItem(route.venues).id;
  if (!findCurrentVenue(runtime, venueId)?.active) return null;
  model.lastStartedVenueId = venueId;
  const kind = random.getBoolean(0.15) ? 'service' : 'collection';
  const visitId = startVisit(runtime, venueId, kind);
  model.visitKinds.set(visitId, kind);
  return visitId;
}

/** Sync runs between the steps, so each one starts from what the screen shows then. */
async function completeVisit(context: CollectorContext, visitId: string): Promise<void> {
  const { model, random, runtime, visitCount } = context;
  for (let stepCount = 0; stepCount < MAX_STEPS_PER_VISIT; stepCount++) {
    const photoId = random.getBoolean(0.2) ? await capturePhoto(context) : null;
    await waitRandomTime(context, 40 * millisecondsInSecond);
    const detail = findVisitDetail(runtime, visitId);
    if (!detail || !isEditable(detail.visit)) return;

    const isOpen = detail.visit.state === 'open';
    const [unreadMachine] = listUnreadMachines(detail.machines);
    if (isOpen && (model.visits.size >= visitCount || random.getBoolean(0.003))) {
      discardVisit(runtime, visitId);
      return model.countAction('visitDiscarded');
    }
    if (unreadMachine) enterReading(context, { ...detail, photoId }, unreadMachine.machine);
    else if (random.getBoolean(isOpen ? 0.05 : 0.5)) editRecord(context, { ...detail, photoId });
    else if (random.getBoolean(0.45)) addRecord(context, { ...detail, photoId });
    else return confirmVisit(context, detail);
  }
  throw new Error(`visitId=${visitId} cannot close after stepCount=${MAX_STEPS_PER_VISIT}`);
}

/** Never resolves once the app is killed. */
function waitRandomTime({ random, runtime }: CollectorContext, maxDelayMs: number): Promise<void> {
  return new Promise((resolve) => runtime.adapters.startTimer(resolve, random.getInteger(1, maxDelayMs)));
}
