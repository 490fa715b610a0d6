// SQLite decides what is unsent. The outbox adds each unsent record's attempts and last error.
import { listAllUnsentDayReports } from '../../db/repositories/dayReportRepository';
import { listAllClosedVisits, type VisitSyncRow } from '../../db/repositories/visitSyncRepository';
import { parseStoredJson } from '../../domain/json';
import { type OutboxItem, outboxItemSchema, type UnsentRecord } from '../../domain/sync/outboxItem';
import type { SyncState } from '../../store/syncStore';
import type { Runtime } from '../runtime';

const KEY_PREFIX = 'outbox/';
/** A day report is never corrected. */
const DAY_REPORT_PAYLOAD = { revision: 1 };

/** Gives every unsent record an item and drops every other item, for all users. */
export async function reconcileOutbox(runtime: Runtime): Promise<void> {
  const { keyValueStorage, createUuid } = runtime.adapters;
  const storedJsonByKey = await readItems(runtime);

  const outbox: SyncState['outbox'] = {};
  for (const record of listUnsentRecords(runtime)) {
    const key = getOutboxKey(record);
    const storedItem = parseStoredJson(storedJsonByKey.get(key) ?? null, outboxItemSchema);
    // The copy in memory is newer than the stored one after a failed write.
    const knownItem = runtime.syncStore.getState().outbox[key] ?? storedItem;
    outbox[key] = knownItem ?? { id: createUuid(), ...record, attempts: 0, lastError: null, backoff: null };
    if (!storedItem) await writeItem(runtime, outbox[key]);
  }
  runtime.syncStore.setState({ outbox });
  for (const key of storedJsonByKey.keys()) {
    if (!outbox[key]) await keyValueStorage.removeItem(key).catch(runtime.adapters.logError);
  }
}

export async function updateOutboxItem(runtime: Runtime, item: OutboxItem): Promise<void> {
  runtime.syncStore.setState(({ outbox }) => ({ outbox: { ...outbox, [getOutboxKey(item)]: item } }));
  await writeItem(runtime, item);
}

/** Null until the next reconciliation for a revision that has just closed. */
export function findVisitItem(
  outbox: SyncState['outbox'],
  { id, revision }: Pick<VisitSyncRow, 'id' | 'revision'>,
): OutboxItem | null {
  return outbox[getOutboxKey({ entity: 'visit', recordId: id, payload: { revision } })] ?? null;
}

export function findDayReportItem(outbox: SyncState['outbox'], recordId: string): OutboxItem | null {
  return outbox[getOutboxKey({ entity: 'dayReport', recordId, payload: DAY_REPORT_PAYLOAD })] ?? null;
}

export function hasRecordWithoutItem(runtime: Runtime): boolean {
  const { outbox } = runtime.syncStore.getState();
  return listUnsentRecords(runtime).some((record) => !outbox[getOutboxKey(record)]);
}

function listUnsentRecords({ db }: Runtime): UnsentRecord[] {
  const visits = listAllClosedVisits(db).map(({ id, companyId, userId, revision }): UnsentRecord => ({
    entity: 'visit',
    recordId: id,
    companyId,
    userId,
    payload: { revision },
  }));
  const dayReports = listAllUnsentDayReports(db).map(({ id, companyId, userId }): UnsentRecord => ({
    entity: 'dayReport',
    recordId: id,
    companyId,
    userId,
    payload: DAY_REPORT_PAYLOAD,
  }));
  return [...visits, ...dayReports];
}

/** The stored JSON by key. A failure is only logged, because SQLite holds everything that must be sent. */
async function readItems({ adapters }: Runtime): Promise<Map<string, string | null>> {
  try {
    const keys = (await adapters.keyValueStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    return new Map(await adapters.keyValueStorage.multiGet(keys));
  } catch (error) {
    adapters.logError(error);
    return new Map();
  }
}

/** A failure is only logged, so that a phone with full storage still sends from the copy in memory. */
function writeItem({ adapters }: Runtime, item: OutboxItem): Promise<void> {
  return adapters.keyValueStorage.setItem(getOutboxKey(item), JSON.stringify(item)).catch(adapters.logError);
}

function getOutboxKey({ entity, recordId, payload }: Pick<UnsentRecord, 'entity' | 'recordId' | 'payload'>) {
  return `${KEY_PREFIX}${entity}/${recordId}/${payload.revision}`;
}
