import { requestSync, trackNetworkType } from './scheduler';
import type { Adapters } from '../../adapters/types';
import type { Runtime } from '../runtime';
import type { RuntimeLoader } from '../startup';

export function registerBackgroundSync(adapters: Adapters, loadRuntime: RuntimeLoader): void {
  async function runTask(): Promise<boolean> {
    try {
      return await runBackgroundSync(await loadRuntime());
    } catch (error) {
      adapters.logError(error);
      return false;
    }
  }
  adapters.registerBackgroundTask(runTask).catch(adapters.logError);
}

/** Resolves to false when the run needs a retry. */
async function runBackgroundSync(runtime: Runtime): Promise<boolean> {
  // A headless launch has no scheduler, and a change from WiFi to mobile data must still cancel the run.
  const unsubscribe = trackNetworkType(runtime);
  await requestSync(runtime, 'background');
  unsubscribe();
  return runtime.syncStore.getState().retryDelayMs === null;
}
