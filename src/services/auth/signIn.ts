import { createApiClient } from '../../api/client';
import { ConnectionError, type ConnectionErrorCode, ProblemError } from '../../api/errors';
import { createSignInSchema, type SignInValues } from '../../domain/signInForm';
import type { RevocationCode } from '../../store/authStore';
import type { Runtime } from '../runtime';
import { updateSettings } from '../settings';
import { deleteSession, isRevocationCode, startSession, suspendSession } from './session';

export type SignInFailure =
  | ConnectionErrorCode
  | RevocationCode
  | 'invalid_credentials'
  | 'rate_limited'
  | 'office_role'
  | 'wrong_address'
  | 'server_error';

/** Returns null on success. It does not wait for master data, which the sync scheduler then fetches. */
export async function signIn(runtime: Runtime, values: SignInValues): Promise<SignInFailure | null> {
  const { adapters, deviceId } = runtime;
  const { apiUrl, username, password } = createSignInSchema(adapters.allowsHttp).parse(values);
  try {
    const login = await createApiClient(adapters, { apiUrl }).logIn({ username, password, deviceId });
    if (login.user.role !== 'collector') {
      revokeToken(runtime, apiUrl, login.token);
      return 'office_role';
    }
    await updateSettings(runtime, { customApiUrl: apiUrl === adapters.defaultApiUrl ? null : apiUrl });
    await startSession(runtime, apiUrl, login);
    return null;
  } catch (error) {
    if (error instanceof ConnectionError) return error.code;
    if (error instanceof ProblemError) return handleLoginProblem(runtime, error, { apiUrl, username });
    throw error;
  }
}

/** Keeps the cached session, so that its user can continue offline. */
export async function switchUser(runtime: Runtime): Promise<void> {
  revokeCurrentToken(runtime);
  await suspendSession(runtime, null);
}

export async function signOut(runtime: Runtime): Promise<void> {
  revokeCurrentToken(runtime);
  await deleteSession(runtime, null);
}

/** The address that Sign-in offers. */
export function getLastApiUrl({ adapters, settingsStore }: Runtime): string {
  return settingsStore.getState().customApiUrl ?? adapters.defaultApiUrl;
}

async function handleLoginProblem(
  runtime: Runtime,
  { code }: ProblemError,
  { apiUrl, username }: Omit<SignInValues, 'password'>,
): Promise<SignInFailure> {
  if (code === 'invalid_credentials' || code === 'rate_limited') return code;
  if (!isRevocationCode(code)) return code === 'not_found' ? 'wrong_address' : 'server_error';

  const { cachedSession } = runtime.authStore.getState();
  const isCachedUser = cachedSession?.user.username.toLowerCase() === username.toLowerCase();
  if (cachedSession?.apiUrl === apiUrl && (code === 'device_revoked' || isCachedUser)) {
    await deleteSession(runtime, null);
  }
  return code;
}

function revokeCurrentToken(runtime: Runtime): void {
  const { session, token } = runtime.authStore.getState();
  if (session && token) revokeToken(runtime, session.apiUrl, token);
}

/** Does not wait for the server. A token that it fails to revoke has left the phone, and expires by itself. */
function revokeToken({ adapters }: Runtime, apiUrl: string, token: string): void {
  createApiClient(adapters, { apiUrl, token })
    .logOut()
    .catch((error: unknown) => {
      if (!(error instanceof ConnectionError || error instanceof ProblemError)) adapters.logError(error);
    });
}
