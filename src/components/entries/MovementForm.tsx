import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntryFormFrame } from './EntryFormFrame';
import { MovementRow } from './EntryRows';
import { FormVenueField } from './FormVenueField';
import type { Movement } from '../../domain/types';
import { createMovementFormSchema, MOVEMENT_ACTIONS } from '../../domain/visit/movementForm';
import { type EntryFormProps, useEntryForm } from '../../hooks/useEntryForm';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useRootNavigation } from '../../navigation/types';
import { createMovementSources, isMachineUnread } from '../../services/visit/movements';
import { FormMachineField } from '../machines/FormMachineField';
import { Banner } from '../ui/Banner';
import { CardList } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { FormChipField } from '../ui/FormFields';
import { Hint } from '../ui/Hint';

export function MovementForm(props: EntryFormProps) {
  const { t } = useTranslation();
  const { control, actions, sources, record } = useMovementForm(props);
  const [action, machineId] = useWatch({ control, name: ['action', 'machineId'] });
  const installedMachine = props.detail.machines.find(
    ({ movement }) => movement?.action === 'install' && movement.id === props.recordId,
  )?.machine;
  const withdrawalWarning =
    installedMachine && t('entries.movement.withdrawal', { code: installedMachine.code });
  const isInstallReplaced = installedMachine && (action !== 'install' || machineId !== installedMachine.id);

  // The office can decide a movement of a visit that it then rejects. The server ignores later edits to it.
  if (record?.state && record.state !== 'pending') {
    const { state } = record;
    const machine = props.detail.visit.snapshot.machines.find(({ id }) => id === record.machineId);
    return (
      <EntryFormFrame
        {...props}
        actions={actions}
        deleteConsequence={withdrawalWarning}
        canSave={false}
        canDelete={state === 'cancelled'}
      >
        <CardList>
          <MovementRow record={record} machineCode={machine?.code} />
        </CardList>
        <EmptyState
          icon="lock-closed"
          title={t(`entries.movement.${state}.title`)}
          message={t(`entries.movement.${state}.message`)}
        />
      </EntryFormFrame>
    );
  }
  return (
    <EntryFormFrame {...props} actions={actions} deleteConsequence={withdrawalWarning}>
      <FormChipField
        control={control}
        name="action"
        label={t('entries.movement.actionLabel')}
        options={MOVEMENT_ACTIONS.map((value) => ({ value, label: t(`entries.movement.action.${value}`) }))}
      />
      <FormMachineField control={control} name="machineId" source={sources[action]} />
      {action === 'transfer' && (
        <FormVenueField
          control={control}
          name="targetVenueId"
          label={t('entries.movement.target')}
          excludedVenueId={props.detail.visit.venueId}
        />
      )}
      {isInstallReplaced && <Banner tone="warning" icon="warning" message={withdrawalWarning} />}
      <Hint text={t(`entries.movement.hint.${action}`)} />
    </EntryFormFrame>
  );
}

function useMovementForm(props: EntryFormProps) {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const { detail, recordId } = props;
  const { visit } = detail;
  const record = visit.records.movements.find(({ id }) => id === recordId);
  const sources = useQuery(
    createMovementSources,
    useMemo(() => ({ detail, editedRecordId: recordId }), [detail, recordId]),
  );

  function navigateAfterSave({ machineId }: Movement): void {
    if (isMachineUnread(runtime, visit.id, machineId))
      navigation.replace('MeterEntry', { visitId: visit.id, machineId });
    else navigation.goBack();
  }

  const entryForm = useEntryForm(props, {
    recordType: 'movements',
    schema: createMovementFormSchema(sources),
    savedValues: {
      action: record?.action ?? 'install',
      machineId: record?.machineId ?? null,
      targetVenueId: record?.targetVenueId ?? null,
    },
    navigateAfterSave,
  });
  return { ...entryForm, sources, record };
}
