import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EarlierBreakdownField } from './EarlierBreakdownField';
import { EntryFormFrame } from './EntryFormFrame';
import { findOnlyMachineId } from '../../domain/machine';
import { createVenueMachineSource } from '../../domain/machineSource';
import {
  BREAKDOWN_STATUSES,
  createBreakdownFormSchema,
  findFixedBreakdown,
  listEarlierBreakdowns,
} from '../../domain/visit/breakdownForm';
import { type EntryFormProps, useEntryForm } from '../../hooks/useEntryForm';
import { FormMachineField } from '../machines/FormMachineField';
import { FormChipField, FormNoteField, FormSwitchField } from '../ui/FormFields';
import { Hint } from '../ui/Hint';

export function BreakdownForm(props: EntryFormProps) {
  const { t } = useTranslation();
  const { visit } = props.detail;
  const machines = props.detail.machines.map(({ machine }) => machine);
  const record = visit.records.breakdowns.find(({ id }) => id === props.recordId);
  const earlierBreakdowns = listEarlierBreakdowns(visit, props.recordId);
  const preselected = earlierBreakdowns.find(({ id }) => id === props.fixedBreakdownId);
  const { control, actions } = useEntryForm(props, {
    recordType: 'breakdowns',
    schema: createBreakdownFormSchema(machines, earlierBreakdowns),
    savedValues: {
      machineId: (record ?? preselected)?.machineId ?? findOnlyMachineId(machines),
      fixedBreakdownId: record?.fixedBreakdownId ?? preselected?.id ?? null,
      description: record?.description ?? '',
      status: record?.status ?? 'open',
      outOfService: record?.outOfService ?? false,
    },
  });
  const [machineId, fixedBreakdownId, status] = useWatch({
    control,
    name: ['machineId', 'fixedBreakdownId', 'status'],
  });
  const machineBreakdowns = earlierBreakdowns.filter((breakdown) => breakdown.machineId === machineId);
  const fixedBreakdown = findFixedBreakdown(earlierBreakdowns, { machineId, fixedBreakdownId });
  const outageCount = machineBreakdowns.filter(({ outOfService }) => outOfService).length;

  return (
    <EntryFormFrame {...props} actions={actions}>
      <FormMachineField control={control} name="machineId" source={createVenueMachineSource(machines)} />
      {machineBreakdowns.length > 0 && (
        <EarlierBreakdownField control={control} breakdowns={machineBreakdowns} />
      )}
      <FormNoteField
        control={control}
        name="description"
        label={t(fixedBreakdown ? 'entries.breakdown.repairNote' : 'entries.breakdown.description')}
        placeholder={fixedBreakdown ? undefined : t('entries.breakdown.descriptionExample')}
      />
      {!fixedBreakdown && (
        <FormChipField
          control={control}
          name="status"
          label={t('entries.breakdown.statusLabel')}
          options={BREAKDOWN_STATUSES.map((value) => ({
            value,
            label: t(`entries.breakdown.status.${value}`),
          }))}
        />
      )}
      {!fixedBreakdown && status === 'open' && (
        <FormSwitchField
          control={control}
          name="outOfService"
          label={t('machine.status.outOfService')}
          description={t('entries.breakdown.outOfServiceHint')}
        />
      )}
      {fixedBreakdown?.outOfService && outageCount === 1 && (
        <Hint text={t('entries.breakdown.returnsToService')} />
      )}
    </EntryFormFrame>
  );
}
