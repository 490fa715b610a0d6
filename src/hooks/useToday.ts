import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from './useRuntime';

const POLL_INTERVAL_MS = 60_000;

/** The start of the current day. It changes at midnight, also when the app was in the background. */
export function useToday(): Date {
  const { adapters } = useRuntime();
  const startTimeMs = useSyncExternalStore(subscribeToClock, () =>
    startOfDay(adapters.getCurrentTime()).getTime(),
  );
  return useMemo(() => new Date(startTimeMs), [startTimeMs]);
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
