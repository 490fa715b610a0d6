import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntryFormFrame } from './EntryFormFrame';
import { calculateDebtWithLoan, loanFormSchema } from '../../domain/visit/cashOpForms';
import { type EntryFormProps, useEntryForm } from '../../hooks/useEntryForm';
import { useFormatter } from '../../hooks/useFormatter';
import { Card } from '../ui/Card';
import { FormAmountField, FormNoteField } from '../ui/FormFields';
import { Hint } from '../ui/Hint';
import { Stat } from '../ui/Stat';

export function LoanForm(props: EntryFormProps) {
  const { t } = useTranslation();
  const { formatAmountInput, formatMoney } = useFormatter();
  const { visit } = props.detail;
  const record = visit.records.cashOps.find(({ id }) => id === props.recordId);
  const { control, actions } = useEntryForm(props, {
    recordType: 'cashOps',
    schema: loanFormSchema,
    savedValues: { amount: record ? formatAmountInput(record.amountCents) : '', note: record?.note ?? '' },
  });
  const debtCents = calculateDebtWithLoan(visit, props.recordId, useWatch({ control, name: 'amount' }));
  const isCredit = debtCents < 0;

  return (
    <EntryFormFrame {...props} actions={actions}>
      <FormAmountField
        control={control}
        name="amount"
        label={t('entries.amount')}
        size="large"
        autoFocus={!record}
      />
      <FormNoteField control={control} name="note" label={t('common.noteOptional')} />
      <Card>
        <Stat
          label={t(isCredit ? 'entries.loan.creditAfter' : 'entries.loan.debtAfter')}
          value={formatMoney(Math.abs(debtCents))}
          tone={isCredit ? 'accent' : 'warning'}
        />
      </Card>
      <Hint text={t('entries.loan.hint')} />
    </EntryFormFrame>
  );
}
