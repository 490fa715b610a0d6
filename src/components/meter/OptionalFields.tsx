import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CountedCashCard } from './CountedCashCard';
import type { MeterForm } from './MeterField';
import type { CashOp, Machine } from '../../domain/types';
import { FormPhotoField } from '../photos/FormPhotoField';
import { Button } from '../ui/Button';
import { FormNoteField } from '../ui/FormFields';

interface OptionalFieldsProps {
  form: MeterForm;
  machine: Machine;
  cashOps: CashOp[];
  onAddCashCount: () => void;
  onAddReset: () => void;
}

export function OptionalFields({ form, machine, cashOps, onAddCashCount, onAddReset }: OptionalFieldsProps) {
  const { t } = useTranslation();
  const [hasCashCount, hasReset] = useWatch({ control: form.control, name: ['hasCashCount', 'hasReset'] });
  return (
    <>
      {hasCashCount && <CountedCashCard form={form} machine={machine} cashOps={cashOps} />}
      <FormPhotoField
        control={form.control}
        name="photoId"
        label={t('meter.photo')}
        caption={machine.code}
        adjacentActions={
          hasCashCount ? [] : [{ label: t('meter.cash.add'), icon: 'calculator', onPress: onAddCashCount }]
        }
      />
      <FormNoteField control={form.control} name="note" label={t('common.noteOptional')} />
      {!hasReset && machine.lastIn !== null && (
        <Button
          label={t('meter.reset.add')}
          icon="hardware-chip-outline"
          size="medium"
          variant="link"
          onPress={onAddReset}
        />
      )}
    </>
  );
}
