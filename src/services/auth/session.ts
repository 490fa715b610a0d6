import { deleteAllMachines } from '../../db/repositories/machineRepository';
import { getMetadata, setMetadata } from '../../db/repositories/metadataRepository';
import { saveReceiptSeries } from '../../db/repositories/receiptCounterRepository';
import { deleteAllVenues } from '../../db/repositories/venueRepository';
import type { Schemas, Session } from '../../domain/types';
import { runTransaction, type Runtime } from '../runtime';

const SESSION_KEY = 'session';
const TOKEN_KEY = 'token';

export async function startSession(
  runtime: Runtime,
  apiUrl: string,
  login: Schemas['LoginResult'],
): Promise<void> {
  const { adapters, db } = runtime;
  const session: Session = { apiUrl, company: login.company, user: login.user };

  runTransaction(runtime, () => {
    saveReceiptSeries(db, session.company.id, login.receiptSeries);
    if (getMetadata(db, 'masterCompanyId') !== session.company.id) {
      deleteAllVenues(db);
      deleteAllMachines(db);
      setMetadata(db, 'masterCompanyId', session.company.id);
    }
  });
  await adapters.keyValueStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await adapters.secureStorage.setItem(TOKEN_KEY, login.token);
  runtime.authStore.setState({ session, guestMode: false });
}

export async function restoreSession({ adapters, authStore }: Runtime): Promise<void> {
  const sessionJson = await adapters.keyValueStorage.getItem(SESSION_KEY);
  if (sessionJson && (await adapters.secureStorage.getItem(TOKEN_KEY))) {
    authStore.setState({ session: JSON.parse(sessionJson) as Session });
  }
}
