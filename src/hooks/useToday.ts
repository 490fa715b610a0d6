import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

const POLL_INTERVAL_MS = 60_000;

/** The start of the current day. It changes at midnight, also when the app was in the background. */
export function useToday(): Date {
  const { adapters } = useRuntime();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = adapters.subscribeToForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [adapters],
  );
  const startTimeMs = useSyncExternalStore(subscribeToClock, () =>
    startOfDay(adapters.getCurrentTime()).getTime(),
  );
  return useMemo(() => new Date(startTimeMs), [startTimeMs]);
}
