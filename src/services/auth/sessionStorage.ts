// The session and its token are in two stores that cannot commit together. The token is stored with
// its owner, so that a kill between the two writes cannot pair it with another user or address.
import { z } from 'zod/v3';

import type { Adapters } from '../../adapters/types';
import { parseStoredJson } from '../../domain/json';
import type { Session } from '../../domain/types';

const SESSION_KEY = 'session';
const TOKEN_KEY = 'token';

interface CachedSession {
  session: Session;
  /** True while the user continues offline, so that the app reopens without a token. */
  isOffline: boolean;
}

const recordSchema = z.object({ id: z.string() }).passthrough();
const cachedSessionSchema = z.object({
  session: z.object({ apiUrl: z.string(), company: recordSchema, user: recordSchema }),
  isOffline: z.boolean(),
});
const storedTokenSchema = z.object({ owner: z.string(), token: z.string() });

export async function loadCachedSession({ keyValueStorage }: Adapters): Promise<CachedSession | null> {
  return parseStoredJson(
    await keyValueStorage.getItem(SESSION_KEY),
    cachedSessionSchema,
  ) as CachedSession | null;
}

export function saveCachedSession({ keyValueStorage }: Adapters, cached: CachedSession): Promise<void> {
  return keyValueStorage.setItem(SESSION_KEY, JSON.stringify(cached));
}

export function deleteCachedSession({ keyValueStorage }: Adapters): Promise<void> {
  return keyValueStorage.removeItem(SESSION_KEY);
}

/** Null when secure storage fails, is empty, or holds the token of another session. */
export async function loadToken(
  { secureStorage, logError }: Adapters,
  session: Session,
): Promise<string | null> {
  const storedJson = await secureStorage.getItem(TOKEN_KEY).catch(logError);
  const stored = parseStoredJson(storedJson ?? null, storedTokenSchema);
  return stored?.owner === getTokenOwner(session) ? stored.token : null;
}

/** A failure is only logged: the token in memory still sends visits until the app closes. */
export function saveToken(
  { secureStorage, logError }: Adapters,
  session: Session,
  token: string,
): Promise<void> {
  return secureStorage
    .setItem(TOKEN_KEY, JSON.stringify({ owner: getTokenOwner(session), token }))
    .catch(logError);
}

export function deleteToken({ secureStorage, logError }: Adapters): Promise<void> {
  return secureStorage.removeItem(TOKEN_KEY).catch(logError);
}

function getTokenOwner({ apiUrl, company, user }: Session): string {
  return [apiUrl, company.id, user.id].join(' ');
}
