import { isSameDay } from 'date-fns/isSameDay';

import { mergeMasterRows, replaceMasterRows } from './masterRows';
import { commitChanges, type SyncRun } from './syncRun';
import { getMetadata, setMetadata, type SyncCursor } from '../../db/repositories/metadataRepository';

/**
 * Replaces master data in full when there is no cursor and on the first run of each day.
 * The changes come first, so that they also arrive on a link that is too slow for the whole.
 */
export async function fetchMasterData(run: SyncRun): Promise<void> {
  const { adapters, db } = run.runtime;
  const cursor = getMetadata(db, 'masterCursor');
  if (cursor) await fetchMasterRows(run, cursor);

  const fullFetchAt = getMetadata(db, 'masterCursor')?.fullFetchAt;
  if (!fullFetchAt || !isSameDay(fullFetchAt, adapters.getCurrentTime())) await fetchMasterRows(run, null);
}

async function fetchMasterRows(run: SyncRun, cursor: SyncCursor | null): Promise<void> {
  const { adapters, authStore, db } = run.runtime;
  const { company, nextSince, ...rows } = await run.api.fetchMasterData(cursor?.nextSince);
  if (company.id !== run.session.company.id) {
    throw new Error(`company.id=${company.id} differs from the session's ${run.session.company.id}`);
  }

  let hasCompanyChanged = false;
  commitChanges(run, () => {
    const fullFetchAt = cursor?.fullFetchAt ?? adapters.getCurrentTime().toISOString();
    setMetadata(db, 'masterCursor', { nextSince, fullFetchAt });
    hasCompanyChanged = setMetadata(db, 'company', company);
    return (cursor ? mergeMasterRows(db, rows) : replaceMasterRows(db, rows)) || hasCompanyChanged;
  });
  if (hasCompanyChanged) authStore.setState({ session: { ...run.session, company } });
}
