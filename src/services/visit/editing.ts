import { findVisit, saveVisit } from '../../db/repositories/visitRepository';
import { RuleError } from '../../domain/errors';
import type { Machine } from '../../domain/types';
import { getPreviousValues } from '../../domain/visit/machines';
import {
  assertOneMovementPerMachine,
  type EntryRecordType,
  isEditable,
  listInstalledMachineIds,
  type RecordOf,
  type RecordType,
  removeMachineRecords,
  removeRecord,
  upsertRecord,
} from '../../domain/visit/records';
import { excludeMachines } from '../../domain/visit/snapshot';
import type { MeterEntry, Visit, VisitRecords } from '../../domain/visit/types';
import { listCurrentMachines } from '../currentMasterData';
import { runTransaction, type Runtime } from '../runtime';
import { getEffectiveSnapshot, getSnapshotWithCurrentTerms } from './loading';

/** Replaces the machine's entry if the visit has one. */
export function saveMeterEntry(runtime: Runtime, visitId: string, entry: Omit<MeterEntry, 'id'>): void {
  updateRecords(runtime, visitId, (records, machines) => {
    const existingEntry = records.meterEntries.find(({ machineId }) => machineId === entry.machineId);
    return upsertRecord(records, 'meterEntries', {
      ...entry,
      id: existingEntry?.id ?? runtime.adapters.createUuid(),
      previousValues: getPreviousValues(machines.find(({ id }) => id === entry.machineId)),
    });
  });
}

/** Replaces the record that has the same id, so a repeated save stores it once. */
export function saveRecord<Type extends EntryRecordType>(
  runtime: Runtime,
  visitId: string,
  type: Type,
  record: RecordOf<Type>,
): void {
  updateRecords(runtime, visitId, (records) => upsertRecord(records, type, record));
}

export function deleteRecord(runtime: Runtime, visitId: string, type: RecordType, recordId: string): void {
  updateRecords(runtime, visitId, (records) => removeRecord(records, type, recordId));
}

/** Clears `VisitDetail.appliedChanges`. */
export function dismissAppliedChanges(runtime: Runtime, visitId: string): void {
  updateEditableVisit(runtime, visitId, (visit) => ({
    ...visit,
    snapshot: getEffectiveSnapshot(runtime, visit),
  }));
}

/** Gives a rejected visit the office's current terms. */
export function adoptCurrentTerms(runtime: Runtime, visitId: string): void {
  updateEditableVisit(runtime, visitId, (visit) => ({
    ...visit,
    snapshot: getSnapshotWithCurrentTerms(runtime, visit),
  }));
}

export function updateEditableVisit(
  runtime: Runtime,
  visitId: string,
  update: (visit: Visit) => Visit,
): void {
  runTransaction(runtime, () => {
    const visit = findVisit(runtime.db, visitId);
    if (!visit || !isEditable(visit)) {
      throw new RuleError('visit_not_editable', `visitId=${visitId} has state=${visit?.state}`);
    }
    saveVisit(runtime.db, update(visit));
  });
}

/**
 * Also keeps the stored snapshot's machines complete, so that every record's machine stays on the
 * visit whatever master data does. A machine whose install is withdrawn leaves with its records.
 */
function updateRecords(
  runtime: Runtime,
  visitId: string,
  update: (records: VisitRecords, effectiveMachines: Machine[]) => VisitRecords,
): void {
  updateEditableVisit(runtime, visitId, (visit) => {
    const { machines: effectiveMachines, optionalMachineIds } = getEffectiveSnapshot(runtime, visit);
    const records = update(visit.records, effectiveMachines);
    assertOneMovementPerMachine(records);
    const installedIds = listInstalledMachineIds(records);
    const withdrawnIds = listInstalledMachineIds(visit.records).filter((id) => !installedIds.includes(id));

    const machines = [
      ...visit.snapshot.machines,
      ...excludeMachines(effectiveMachines, visit.snapshot.machines),
      ...excludeMachines(listCurrentMachines(runtime, installedIds), effectiveMachines),
    ].filter(({ id }) => !withdrawnIds.includes(id));

    return {
      ...visit,
      snapshot: { ...visit.snapshot, machines, optionalMachineIds },
      records: removeMachineRecords(records, withdrawnIds),
    };
  });
}
