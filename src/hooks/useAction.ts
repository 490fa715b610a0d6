import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useShowError } from './useShowError';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

/**
 * Wraps what a control does. A failure is shown to the user. A second tap is ignored while the
 * first is running, and after the first has navigated away.
 */
export function useAction<Args extends unknown[]>(callback: (...args: Args) => unknown): Action<Args> {
  const navigation = useNavigation();
  const showError = useShowError();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current || !navigation.isFocused()) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await callback(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
