import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';
import type { Runtime } from '../services/runtime';

/**
 * Returns `query(runtime, parameter)`, evaluated again after each commit.
 * A screen that is not focused keeps its last result until it regains the focus.
 * Memoize a `parameter` that is an object.
 */
export function useQuery<Result>(query: (runtime: Runtime) => Result): Result;
export function useQuery<Result, Parameter>(
  query: (runtime: Runtime, parameter: Parameter) => Result,
  parameter: Parameter,
): Result;
export function useQuery<Result>(
  query: (runtime: Runtime, parameter?: unknown) => Result,
  parameter?: unknown,
): Result {
  const runtime = useRuntime();
  const commitCount = useFocusedCommitCount(runtime);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- commitCount stands for the database's content.
  return useMemo(() => query(runtime, parameter), [query, runtime, parameter, commitCount]);
}

function useFocusedCommitCount({ commitStore }: Runtime): number {
  const isFocused = useIsFocused();
  const [lastCount, setLastCount] = useState(commitStore.getState().commitCount);
  const commitCount = useStore(commitStore, (state) => (isFocused ? state.commitCount : lastCount));
  if (commitCount !== lastCount) setLastCount(commitCount);
  return commitCount;
}
