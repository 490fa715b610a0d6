import { createStore } from 'zustand/vanilla';

import type { Session } from '../domain/types';

export type RevocationCode = 'device_revoked' | 'user_deactivated';
export type SignInReason = RevocationCode | 'token_invalid' | 'sync_requested';

export interface AuthState {
  /** Null on Sign-in and in guest mode. */
  session: Session | null;
  /** The token of `session`. Null while its user continues offline. */
  token: string | null;
  guestMode: boolean;
  /** On Sign-in, the session of the last user, who can continue offline. */
  cachedSession: Session | null;
  /** Why the app returned to Sign-in. */
  signInReason: SignInReason | null;
}

export const SIGNED_OUT_STATE: AuthState = {
  session: null,
  token: null,
  guestMode: false,
  cachedSession: null,
  signInReason: null,
};

export function createAuthStore() {
  return createStore<AuthState>(() => SIGNED_OUT_STATE);
}
