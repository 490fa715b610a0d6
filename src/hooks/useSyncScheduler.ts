import { useEffect } from 'react';

import { useRuntime } from './useRuntime';
import { startSyncScheduler } from '../services/sync/scheduler';

export function useSyncScheduler(): void {
  const runtime = useRuntime();
  useEffect(() => startSyncScheduler(runtime), [runtime]);
}
