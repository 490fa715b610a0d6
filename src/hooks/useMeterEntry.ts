import { useMemo, useState } from 'react';

import { useAction } from './useAction';
import { useDraftForm } from './useDraftForm';
import { useFormatter } from './useFormatter';
import { useLeaveGuard } from './useLeaveGuard';
import { useRuntime } from './useRuntime';
import { checkReadingPlausibility, type Plausibility } from '../domain/plausibility/plausibility';
import type { NextStep, VisitMachine } from '../domain/visit/machines';
import {
  listRolloverCandidates,
  parseMeterValues,
  type RolloverCandidate,
} from '../domain/visit/meterFields';
import { createMeterFormSchema, getMeterFormValues } from '../domain/visit/meterForm';
import type { MeterEntry, MeterValues } from '../domain/visit/types';
import { useRootNavigation } from '../navigation/types';
import { deleteRecord, saveMeterEntry } from '../services/visit/editing';
import type { VisitDetail } from '../services/visit/loading';

/** A save that waits for the confirmation of a rollover or an implausible reading. */
interface PendingSave {
  nextStep: NextStep | null;
  rolloverCandidates: RolloverCandidate[];
  plausibility: Plausibility;
}

export function useMeterEntry({ visit, machines }: VisitDetail, { machine, entry }: VisitMachine) {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const visitId = visit.id;
  const [pendingSave, setPendingSave] = useState<PendingSave | null>(null);
  const { form, hasUnsavedInput, discardDraft } = useDraftForm({
    visitId,
    formKey: `meter/${machine.id}`,
    schema: useMemo(() => createMeterFormSchema(machine), [machine]),
    savedValues: getMeterFormValues(entry, useFormatter().formatAmountInput),
  });
  const leaveGuard = useLeaveGuard(hasUnsavedInput, discardDraft);

  function checkPlausibility(values: MeterValues): Plausibility {
    return checkReadingPlausibility(values, {
      machine,
      otherMachines: machines.filter((item) => item.machine.id !== machine.id),
      // A correction describes the meters as they were when the visit first closed.
      readAt: visit.submission ? new Date(visit.submission.closedAt) : runtime.adapters.getCurrentTime(),
    });
  }

  function openStep(step: NextStep | null): void {
    if (!step) navigation.goBack();
    else if (step.type === 'totalCount') navigation.replace('TotalCount', { visitId });
    else navigation.replace('MeterEntry', { visitId, machineId: step.machineId });
  }

  function requestConfirmation(save: PendingSave): void {
    runtime.adapters.playHaptic('warning');
    setPendingSave(save);
  }

  const submitForm = useAction((nextStep: NextStep | null, isConfirmed: boolean) => {
    function handleValidInput(newEntry: Omit<MeterEntry, 'id'>): void {
      const plausibility = checkPlausibility(newEntry);
      if (!plausibility.isPlausible && !isConfirmed) {
        requestConfirmation({ nextStep, rolloverCandidates: [], plausibility });
        return;
      }
      saveMeterEntry(runtime, visitId, newEntry);
      runtime.adapters.playHaptic('success');
      leaveGuard.bypassGuard(() => openStep(nextStep));
    }

    const values = form.getValues();
    const rolloverCandidates = listRolloverCandidates(machine, values);
    if (rolloverCandidates.length === 0)
      return form.handleSubmit(handleValidInput, () => runtime.adapters.playHaptic('warning'))();

    // A refused submit focuses its field on a timer, and on iOS the keyboard would then cover the dialog.
    const plausibility = checkPlausibility(parseMeterValues(machine, values));
    return requestConfirmation({ nextStep, rolloverCandidates, plausibility });
  }).run;

  /** Also shows the error of a meter that is below its previous reading, and focuses its field. */
  const cancelSave = useAction(() => {
    setPendingSave(null);
    return form.handleSubmit(() => undefined)();
  }).run;

  function confirmSave({ nextStep, rolloverCandidates }: PendingSave): void {
    const meterNames = rolloverCandidates.map(({ meterName }) => meterName);
    form.setValue('rolloverMeters', [...form.getValues('rolloverMeters'), ...meterNames]);
    setPendingSave(null);
    void submitForm(nextStep, true);
  }

  function addReset(): void {
    setPendingSave(null);
    form.setValue('rolloverMeters', []);
    form.setValue('hasReset', true, { shouldDirty: true });
  }

  const deleteEntry = useAction((entryId: string) => {
    deleteRecord(runtime, visitId, 'meterEntries', entryId);
    leaveGuard.bypassGuard(navigation.goBack);
  }).run;

  return {
    form,
    leaveGuard,
    checkPlausibility,
    saveEntry: (nextStep: NextStep | null) => submitForm(nextStep, false),
    pendingSave,
    confirmSave,
    cancelSave,
    addReset,
    addCashCount: () => form.setValue('hasCashCount', true, { shouldDirty: true }),
    deleteEntry,
  };
}
