import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntryFormFrame } from './EntryFormFrame';
import { createVenueMachineSource } from '../../domain/machineSource';
import {
  createRefillFormSchema,
  findDefaultRefillMachineId,
  FUNDING_SOURCES,
  listRefillMachines,
  REFILL_TYPES,
} from '../../domain/visit/cashOpForms';
import { type EntryFormProps, useEntryForm } from '../../hooks/useEntryForm';
import { useFormatter } from '../../hooks/useFormatter';
import { FormMachineField } from '../machines/FormMachineField';
import { FormAmountField, FormChipField } from '../ui/FormFields';
import { Hint } from '../ui/Hint';

export function RefillForm(props: EntryFormProps) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatter();
  const record = props.detail.visit.records.cashOps.find(({ id }) => id === props.recordId);
  const machines = listRefillMachines(props.detail.machines.map(({ machine }) => machine));
  const defaultMachineId = findDefaultRefillMachineId(machines);
  const { control, setValue, actions } = useEntryForm(props, {
    recordType: 'cashOps',
    schema: createRefillFormSchema(machines),
    savedValues: {
      type: record?.type === 'advance' ? 'advance' : 'refill',
      machineId: record ? (record.machineId ?? null) : defaultMachineId,
      amount: record ? formatAmountInput(record.amountCents) : '',
      fundingSource: record?.fundingSource ?? 'venue',
    },
  });
  const [type, machineId, fundingSource] = useWatch({
    control,
    name: ['type', 'machineId', 'fundingSource'],
  });
  const isAdvance = type === 'advance';

  /** Only a refill has a default machine. */
  function updateDefaultMachine(selectedType: string): void {
    if (selectedType === type || (machineId !== null && machineId !== defaultMachineId)) return;
    setValue('machineId', selectedType === 'refill' ? defaultMachineId : null, { shouldDirty: true });
  }

  return (
    <EntryFormFrame {...props} actions={actions}>
      <FormChipField
        control={control}
        name="type"
        label={t('entries.refill.type')}
        options={REFILL_TYPES.map((value) => ({ value, label: t(`entries.cashOp.${value}`) }))}
        onSelect={updateDefaultMachine}
      />
      <FormMachineField
        control={control}
        name="machineId"
        source={createVenueMachineSource(machines)}
        isOptional={isAdvance}
      />
      <FormAmountField control={control} name="amount" label={t('entries.amount')} size="large" />
      {!isAdvance && (
        <FormChipField
          control={control}
          name="fundingSource"
          label={t('entries.refill.fundingQuestion')}
          options={FUNDING_SOURCES.map((value) => ({ value, label: t(`entries.refill.funding.${value}`) }))}
        />
      )}
      <Hint text={t(`entries.refill.hint.${isAdvance ? 'advance' : fundingSource}`)} />
    </EntryFormFrame>
  );
}
