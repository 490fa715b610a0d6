import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Session } from '../domain/types';
import type { Runtime } from '../services/runtime';
import type { AuthState } from '../store/authStore';
import type { Settings } from '../store/settingsStore';
import type { SyncState } from '../store/syncStore';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useAuthState<Value>(selector: (state: AuthState) => Value): Value {
  return useStore(useRuntime().authStore, selector);
}

export function useSession(): Session | null {
  return useAuthState((state) => state.session);
}

export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useRuntime().syncStore, selector);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settingsStore, (settings) => settings[key]);
}
