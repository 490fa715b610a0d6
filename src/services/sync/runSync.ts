import { getSyncBlocker, subscribeToSyncConditions } from './blocker';
import { sendDayReports } from './dayReports';
import { fetchMasterData } from './fetchMasterData';
import { fetchVisitChanges } from './fetchVisitChanges';
import { reconcileOutbox } from './outbox';
import { finishRun, recordOutcome } from './runOutcome';
import { sendPhotos } from './sendPhotos';
import { sendVisits } from './sendVisits';
import { attemptStep, classifyError, type SyncRun } from './syncRun';
import { archiveOldVisits } from './unlistedVisits';
import { createApiClient } from '../../api/client';
import { hasProblemStatus } from '../../api/errors';
import type { SyncTrigger } from '../../store/syncStore';
import { deleteSession, isRevocationCode, suspendSession } from '../auth/session';
import type { Runtime } from '../runtime';

const BACKOFF_SKIPPING_TRIGGERS: SyncTrigger[] = ['signIn', 'network', 'manual', 'background'];

/** One run. It never rejects. Call it through requestSync, which keeps runs from overlapping. */
export async function runSync(runtime: Runtime, triggers: SyncTrigger[]): Promise<void> {
  try {
    runtime.syncStore.setState({ networkType: await runtime.adapters.network.getNetworkType() });
    await reconcileOutbox(runtime);
    await syncSession(runtime, triggers);
    await reconcileOutbox(runtime);
  } catch (error) {
    recordOutcome(runtime, classifyError(runtime, error), []);
  }
}

async function syncSession(runtime: Runtime, triggers: SyncTrigger[]): Promise<void> {
  const { session, token } = runtime.authStore.getState();
  if (!session || !token || getSyncBlocker(runtime)) return;

  const controller = new AbortController();
  const { signal } = controller;
  const unsubscribe = subscribeToSyncConditions(runtime, () => {
    if (runtime.authStore.getState().token !== token || getSyncBlocker(runtime)) controller.abort();
  });
  const run: SyncRun = {
    runtime,
    session,
    api: createApiClient(runtime.adapters, { apiUrl: session.apiUrl, token, signal }),
    signal,
    skipsBackoff: triggers.some((trigger) => BACKOFF_SKIPPING_TRIGGERS.includes(trigger)),
    deferredItems: new Map(),
    errorCodes: [],
  };

  try {
    await runSteps(run, triggers.includes('manual'));
    finishRun(run);
  } catch (error) {
    if (signal.aborted) return;
    if (!hasProblemStatus(error, 401)) throw error;
    if (isRevocationCode(error.code)) await deleteSession(runtime, error.code);
    else await suspendSession(runtime, 'token_invalid');
  } finally {
    unsubscribe();
  }
}

async function runSteps(run: SyncRun, isManual: boolean): Promise<void> {
  await sendVisits(run);
  const oldVisitIds = await attemptStep(run, () => fetchVisitChanges(run, isManual));

  // The changes can show that the server has lost visits. Master data must include them again.
  await reconcileOutbox(run.runtime);
  await sendVisits(run);
  await sendDayReports(run);

  await attemptStep(run, () => fetchMasterData(run));
  await sendPhotos(run);
  await attemptStep(run, () => archiveOldVisits(run, oldVisitIds ?? []));
}
