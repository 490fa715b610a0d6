import { RuleError } from '../errors';
import { MAX_RECORDS_PER_TYPE } from '../limits';
import type { CashOp, Movement } from '../types';
import type { Visit, VisitRecords } from './types';

export type RecordType = keyof VisitRecords;
export type RecordOf<Type extends RecordType> = VisitRecords[Type][number];
export type EntryRecordType = Exclude<RecordType, 'meterEntries'>;

/** One for each entry form. */
export const ENTRY_KINDS = ['refill', 'loan', 'expense', 'breakdown', 'movement'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const EMPTY_RECORDS: VisitRecords = { meterEntries: [], cashOps: [], breakdowns: [], movements: [] };

const MOVEMENT_FIELDS = ['machineId', 'action', 'targetVenueId'] as const;

export function isEditable(visit: Visit): boolean {
  return visit.state === 'open' || visit.state === 'rejected';
}

export function getCashOpEntryKind({ type }: CashOp): EntryKind {
  return type === 'advance' ? 'refill' : type;
}

/** Replaces the record that has the same id, or appends `record`. */
export function upsertRecord<Type extends RecordType>(
  records: VisitRecords,
  type: Type,
  record: RecordOf<Type>,
): VisitRecords {
  const list: RecordOf<Type>[] = records[type];
  if (list.some(({ id }) => id === record.id)) {
    return { ...records, [type]: list.map((existing) => (existing.id === record.id ? record : existing)) };
  }
  assertRecordCount(type, list.length + 1);
  return { ...records, [type]: [...list, record] };
}

export function removeRecord(records: VisitRecords, type: RecordType, recordId: string): VisitRecords {
  return { ...records, [type]: records[type].filter(({ id }) => id !== recordId) };
}

export function removeMachineRecords(records: VisitRecords, machineIds: string[]): VisitRecords {
  const isRetained = ({ machineId }: { machineId?: string | null }) =>
    !machineId || !machineIds.includes(machineId);
  return {
    meterEntries: records.meterEntries.filter(isRetained),
    cashOps: records.cashOps.map((cashOp) => (isRetained(cashOp) ? cashOp : { ...cashOp, machineId: null })),
    breakdowns: records.breakdowns.filter(isRetained),
    movements: records.movements.filter(isRetained),
  };
}

export function listInstalledMachineIds(records: Pick<VisitRecords, 'movements'>): string[] {
  return records.movements.filter(({ action }) => action === 'install').map(({ machineId }) => machineId);
}

/**
 * Gives a new id to each movement that differs from the last submission's. The office can have
 * decided the submitted one, and the server ignores changes to a decided movement.
 */
export function reassignChangedMovementIds(
  { records, submission }: Visit,
  createUuid: () => string,
): VisitRecords {
  const movements = records.movements.map((movement): Movement => {
    const submitted = submission?.movements.find(({ id }) => id === movement.id);
    const isChanged = submitted && MOVEMENT_FIELDS.some((field) => submitted[field] !== movement[field]);
    return isChanged ? { ...movement, id: createUuid(), state: 'pending' } : movement;
  });
  return { ...records, movements };
}

export function assertOneMovementPerMachine({ movements }: VisitRecords): void {
  const machineIds = movements.map(({ machineId }) => machineId);
  const repeatedId = machineIds.find((machineId, index) => machineIds.indexOf(machineId) !== index);
  if (repeatedId !== undefined) {
    throw new RuleError('machine_already_moved', `machineId=${repeatedId} has more than one movement`);
  }
}

export function assertRecordCount(listName: string, recordCount: number): void {
  if (recordCount > MAX_RECORDS_PER_TYPE) {
    throw new RuleError(
      'record_limit_exceeded',
      `${listName}.length=${recordCount} exceeds ${MAX_RECORDS_PER_TYPE}`,
    );
  }
}
