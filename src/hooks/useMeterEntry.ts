import { useMemo, useState } from 'react';

import { useAction } from './useAction';
import { useDraftForm } from './useDraftForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useRuntime } from './useRuntime';
import type { VisitMachine } from '../domain/visit/machines';
import {
  createMeterFormSchema,
  getMeterFormValues,
  listRolloverCandidates,
  type RolloverCandidate,
} from '../domain/visit/meterForm';
import type { MeterEntry } from '../domain/visit/types';
import { useRootNavigation } from '../navigation/types';
import { deleteRecord, saveMeterEntry } from '../services/visit/editing';

export function useMeterEntry(visitId: string, { machine, entry }: VisitMachine) {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const [rolloverCandidates, setRolloverCandidates] = useState<RolloverCandidate[]>([]);
  const { form, hasUnsavedInput, discardDraft } = useDraftForm({
    visitId,
    formKey: `meter/${machine.id}`,
    schema: useMemo(() => createMeterFormSchema(machine), [machine]),
    savedValues: getMeterFormValues(entry),
  });
  const leaveGuard = useLeaveGuard(hasUnsavedInput, discardDraft);

  function storeEntry(newEntry: Omit<MeterEntry, 'id'>): void {
    saveMeterEntry(runtime, visitId, newEntry);
    runtime.adapters.playHaptic('success');
    leaveGuard.leaveWithoutAsking(navigation.goBack);
  }

  function handleInvalidInput(): void {
    runtime.adapters.playHaptic('warning');
    setRolloverCandidates(listRolloverCandidates(machine, form.getValues()));
  }

  const saveEntry = useAction(() => form.handleSubmit(storeEntry, handleInvalidInput)()).run;

  function confirmRollover(): void {
    form.setValue(
      'rolloverMeters',
      rolloverCandidates.map(({ meterName }) => meterName),
    );
    setRolloverCandidates([]);
    void saveEntry();
  }

  const deleteEntry = useAction((entryId: string) => {
    deleteRecord(runtime, visitId, 'meterEntries', entryId);
    leaveGuard.leaveWithoutAsking(navigation.goBack);
  }).run;

  return {
    form,
    leaveGuard,
    saveEntry,
    deleteEntry,
    rolloverCandidates,
    confirmRollover,
    declineRollover: () => setRolloverCandidates([]),
  };
}
