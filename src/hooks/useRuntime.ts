import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Session } from '../domain/types';
import type { Runtime } from '../services/runtime';
import type { Settings } from '../store/settingsStore';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useSession(): Session | null {
  return useStore(useRuntime().authStore, (state) => state.session);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settingsStore, (settings) => settings[key]);
}
