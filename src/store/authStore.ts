import { createStore } from 'zustand/vanilla';

import type { Session } from '../domain/types';

export interface AuthState {
  /** Null on Sign-in and in guest mode. */
  session: Session | null;
  guestMode: boolean;
}

export function createAuthStore() {
  return createStore<AuthState>(() => ({ session: null, guestMode: false }));
}
