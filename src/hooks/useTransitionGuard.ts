import { useEffect, useRef } from 'react';

import { useRuntime } from './useRuntime';
import { useRootNavigation } from '../navigation/types';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns a function that is true just after the screen starts to appear. Android delivers touches
 * during the transition, so the second tap of a double tap reaches the new screen's button.
 */
export function useTransitionGuard(): () => boolean {
  const { adapters } = useRuntime();
  const navigation = useRootNavigation();
  const startTimeMsRef = useRef(-Infinity);

  useEffect(
    () =>
      navigation.addListener('transitionStart', () => {
        startTimeMsRef.current = adapters.getCurrentTime().getTime();
      }),
    [adapters, navigation],
  );

  return () =>
    Math.abs(adapters.getCurrentTime().getTime() - startTimeMsRef.current) < DOUBLE_TAP_INTERVAL_MS;
}
