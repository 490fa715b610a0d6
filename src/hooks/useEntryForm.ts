import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAction } from './useAction';
import { useDraftForm } from './useDraftForm';
import { type LeaveGuard, useLeaveGuard } from './useLeaveGuard';
import { useRuntime } from './useRuntime';
import type { FormSchema } from '../domain/fieldSchemas';
import type { EntryKind, EntryRecordType, RecordOf } from '../domain/visit/records';
import { useRootNavigation } from '../navigation/types';
import { deleteRecord, saveRecord } from '../services/visit/editing';
import type { VisitDetail } from '../services/visit/loading';

export interface EntryFormProps {
  detail: VisitDetail;
  entryKind: EntryKind;
  /** The record to edit. Undefined for a new entry. */
  recordId?: string;
  /** The earlier breakdown that a new entry marks fixed. */
  fixedBreakdownId?: string;
}

export interface EntryActions {
  leaveGuard: LeaveGuard;
  saveEntry: () => void;
  deleteEntry: () => void;
}

interface EntryFormOptions<Type extends EntryRecordType, Values extends FieldValues> {
  recordType: Type;
  schema: FormSchema<Omit<RecordOf<Type>, 'id'>, Values>;
  savedValues: NoInfer<Values>;
  /** Defaults to going back. */
  navigateAfterSave?: (record: RecordOf<Type>) => void;
}

/** The draft, the leave guard, saving and deleting for a refill, loan, expense, breakdown or movement. */
export function useEntryForm<Type extends EntryRecordType, Values extends FieldValues>(
  { detail, entryKind, recordId, fixedBreakdownId }: EntryFormProps,
  { recordType, schema, savedValues, navigateAfterSave }: EntryFormOptions<Type, Values>,
) {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const visitId = detail.visit.id;
  const [id] = useState(() => recordId ?? runtime.adapters.createUuid());
  const formKey = `${entryKind}/${recordId ?? fixedBreakdownId ?? 'new'}`;
  const { form, hasUnsavedInput, discardDraft } = useDraftForm({ visitId, formKey, schema, savedValues });
  const leaveGuard = useLeaveGuard(hasUnsavedInput, discardDraft);

  // One field's value can decide whether another is required, and the form revalidates only the changed one.
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (isSubmitted) return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  function storeRecord(input: Omit<RecordOf<Type>, 'id'>): void {
    const record = { ...input, id } as RecordOf<Type>;
    saveRecord(runtime, visitId, recordType, record);
    runtime.adapters.playHaptic('success');
    leaveGuard.bypassGuard(() => (navigateAfterSave ? navigateAfterSave(record) : navigation.goBack()));
  }

  const actions: EntryActions = {
    leaveGuard,
    saveEntry: useAction(() => form.handleSubmit(storeRecord, () => runtime.adapters.playHaptic('warning'))())
      .run,
    deleteEntry: useAction(() => {
      deleteRecord(runtime, visitId, recordType, id);
      leaveGuard.bypassGuard(navigation.goBack);
    }).run,
  };
  return { control: form.control, setValue: form.setValue, actions };
}
