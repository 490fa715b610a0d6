import { useTranslation } from 'react-i18next';

import { EntryFormFrame } from './EntryFormFrame';
import { EXPENSE_CATEGORIES, expenseFormSchema, getExpenseCategory } from '../../domain/visit/cashOpForms';
import { type EntryFormProps, useEntryForm } from '../../hooks/useEntryForm';
import { useFormatter } from '../../hooks/useFormatter';
import { FormPhotoField } from '../photos/FormPhotoField';
import { FormAmountField, FormChipField, FormNoteField } from '../ui/FormFields';
import { Hint } from '../ui/Hint';

export function ExpenseForm(props: EntryFormProps) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatter();
  const record = props.detail.visit.records.cashOps.find(({ id }) => id === props.recordId);
  const { control, actions } = useEntryForm(props, {
    recordType: 'cashOps',
    schema: expenseFormSchema,
    savedValues: {
      category: record ? getExpenseCategory(record) : 'fuel',
      amount: record ? formatAmountInput(record.amountCents) : '',
      note: record?.note ?? '',
      photoId: record?.photoId ?? null,
    },
  });

  return (
    <EntryFormFrame {...props} actions={actions}>
      <FormChipField
        control={control}
        name="category"
        label={t('entries.expense.categoryLabel')}
        options={EXPENSE_CATEGORIES.map((value) => ({
          value,
          label: t(`entries.expense.category.${value}`),
        }))}
      />
      <FormAmountField
        control={control}
        name="amount"
        label={t('entries.amount')}
        size="large"
        autoFocus={!record}
      />
      <FormNoteField control={control} name="note" label={t('common.noteOptional')} />
      <FormPhotoField
        control={control}
        name="photoId"
        label={t('entries.expense.photo')}
        caption={t('entries.kind.expense')}
      />
      <Hint text={t('entries.expense.hint')} />
    </EntryFormFrame>
  );
}
