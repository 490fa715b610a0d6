import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRuntime } from './useRuntime';
import { type Backoff, getRemainingDelayMs } from '../domain/sync/backoff';

const TICK_INTERVAL_MS = 1000;

/** The whole seconds until `backoff` ends. */
export function useRetryCountdown(backoff: Backoff | null): number {
  const { adapters } = useRuntime();
  const [, setTickCount] = useState(0);
  const remainingSeconds = Math.ceil(getRemainingDelayMs(backoff, adapters.getCurrentTime()) / 1000);
  const isCounting = useIsFocused() && remainingSeconds > 0;

  useEffect(() => {
    if (!isCounting) return;
    const timer = setInterval(() => setTickCount((count) => count + 1), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isCounting]);
  return remainingSeconds;
}
