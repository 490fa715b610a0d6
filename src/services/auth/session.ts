// Every change of session. None of them touches a visit or an outbox item.
import { deleteSyncCursors, getMetadata, setMetadata } from '../../db/repositories/metadataRepository';
import { saveReceiptSeries } from '../../db/repositories/receiptCounterRepository';
import type { Schemas, Session } from '../../domain/types';
import { type RevocationCode, SIGNED_OUT_STATE, type SignInReason } from '../../store/authStore';
import { findSession, runTransaction, type Runtime } from '../runtime';
import {
  deleteCachedSession,
  deleteToken,
  loadCachedSession,
  loadToken,
  saveCachedSession,
  saveToken,
} from './sessionStorage';
import { replaceMasterRows } from '../sync/masterRows';

export async function startSession(
  runtime: Runtime,
  apiUrl: string,
  { company, user, token, receiptSeries }: Schemas['LoginResult'],
): Promise<void> {
  const { adapters, db } = runtime;
  const session: Session = { apiUrl, company, user };

  runtime.authStore.setState({ token: null }); // Cancels a run that could still store the last user's cursor.
  runTransaction(runtime, () => {
    saveReceiptSeries(db, company.id, receiptSeries);
    deleteSyncCursors(db);
    if (getMetadata(db, 'company')?.id === company.id) setMetadata(db, 'company', company);
  });
  await saveToken(adapters, session, token);
  await saveCachedSession(adapters, { session, isOffline: false });
  activateSession(runtime, session, token);
}

export async function restoreSession(runtime: Runtime): Promise<void> {
  const cached = await loadCachedSession(runtime.adapters);
  if (!cached) return;

  const token = await loadToken(runtime.adapters, cached.session);
  if (token || cached.isOffline) activateSession(runtime, cached.session, token);
  else runtime.authStore.setState({ cachedSession: cached.session });
}

/** Opens the last user's session without a token: entry works and nothing is sent. */
export async function continueOffline(runtime: Runtime): Promise<void> {
  const session = runtime.authStore.getState().cachedSession;
  if (!session) throw new Error('authStore.cachedSession is null');
  await saveCachedSession(runtime.adapters, { session, isOffline: true });
  activateSession(runtime, session, null);
}

export function continueAsGuest(runtime: Runtime): void {
  runtime.authStore.setState({ ...SIGNED_OUT_STATE, guestMode: true });
}

/** Returns to Sign-in and keeps the cached session. */
export function returnToSignIn(runtime: Runtime, signInReason: SignInReason | null): void {
  deactivateSession(runtime, findSession(runtime), signInReason);
}

/** Deletes the token and keeps the cached session. */
export async function suspendSession(runtime: Runtime, signInReason: SignInReason | null): Promise<void> {
  const session = findSession(runtime);
  returnToSignIn(runtime, signInReason);
  await Promise.all([
    deleteToken(runtime.adapters),
    session && saveCachedSession(runtime.adapters, { session, isOffline: false }),
  ]);
}

/** Deletes the token and the cached session. */
export async function deleteSession(runtime: Runtime, signInReason: RevocationCode | null): Promise<void> {
  deactivateSession(runtime, null, signInReason);
  await Promise.all([deleteCachedSession(runtime.adapters), deleteToken(runtime.adapters)]);
}

export function isRevocationCode(code: Schemas['ProblemCode']): code is RevocationCode {
  return code === 'device_revoked' || code === 'user_deactivated';
}

/** Master data holds one company's rows, and the company's current fields. */
function activateSession(runtime: Runtime, session: Session, token: string | null): void {
  const { db } = runtime;
  const company = runTransaction(runtime, () => {
    const storedCompany = getMetadata(db, 'company');
    if (storedCompany?.id === session.company.id) return storedCompany;
    replaceMasterRows(db, { venues: [], machines: [] });
    deleteSyncCursors(db);
    setMetadata(db, 'company', session.company);
    return session.company;
  });
  resetSyncStatus(runtime, getMetadata(db, `lastSyncAt/${session.user.id}`));
  runtime.authStore.setState({ ...SIGNED_OUT_STATE, session: { ...session, company }, token });
}

function deactivateSession(
  runtime: Runtime,
  cachedSession: Session | null,
  signInReason: SignInReason | null,
): void {
  resetSyncStatus(runtime, null);
  runtime.authStore.setState({ ...SIGNED_OUT_STATE, cachedSession, signInReason });
}

function resetSyncStatus({ syncStore }: Runtime, lastSyncAt: string | null): void {
  syncStore.setState({ lastSyncAt, lastError: null, failedRunCount: 0, retryDelayMs: null });
}
