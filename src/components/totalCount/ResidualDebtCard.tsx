import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Statement } from '../../domain/statement';
import { DEBT_TYPES, type DebtFormValues } from '../../domain/visit/closingForm';
import type { VisitSnapshot } from '../../domain/visit/types';
import { useFormatContext } from '../../hooks/useFormatContext';
import type { ClosingForm } from '../../hooks/usePaymentLines';
import { useColors } from '../../hooks/useTheme';
import { formatLine } from '../../services/receipt/statementRows';
import { StatementRows } from '../statement/StatementRows';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { FormAmountField, FormNoteField } from '../ui/FormFields';
import { IconButton } from '../ui/IconButton';
import { getDebtTone } from '../venues/DebtStat';

interface ResidualDebtCardProps {
  form: ClosingForm;
  statement: Statement;
  snapshot: VisitSnapshot;
}

export function ResidualDebtCard({ form, statement, snapshot }: ResidualDebtCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const context = useFormatContext(snapshot);
  const { formatAmountInput, formatSignedMoney } = context.formatter;
  const { paidCents, debtAdjustmentCents } = statement.totals;
  const debtCents = statement.balance.total.cents;

  const editedDebt = useWatch({ control: form.control, name: 'editedDebt' });
  const debt: DebtFormValues = editedDebt ?? {
    amount: formatAmountInput(Math.abs(debtCents)),
    type: debtCents < 0 ? 'credit' : 'debt',
  };

  function setEditedDebt(value: DebtFormValues | null): void {
    form.setValue('editedDebt', value, { shouldValidate: form.formState.isSubmitted });
  }

  function resetDebt(): void {
    form.setValue('previousAdjustmentCents', 0);
    setEditedDebt(null);
  }

  return (
    <Card>
      <StatementRows
        rows={[
          formatLine(context, statement.due.total),
          {
            label: t(paidCents < 0 ? 'statement.paidToVenue' : 'statement.paid'),
            amount: formatSignedMoney(-paidCents),
          },
        ]}
      />
      {debtAdjustmentCents !== 0 && (
        <StatementRows
          rows={[
            { label: t('statement.line.debtAdjustment'), amount: formatSignedMoney(debtAdjustmentCents) },
          ]}
        />
      )}
      <Divider />
      <FormAmountField
        control={form.control}
        name="editedDebt"
        label={t(`totalCount.debt.label.${debt.type}`)}
        value={debt.amount}
        onChangeText={(amount) => setEditedDebt({ ...debt, amount })}
        selectTextOnFocus
        style={{ color: colors[getDebtTone(debtCents)] }}
        trailing={
          <IconButton
            icon="pencil"
            iconSize={18}
            label={t('totalCount.debt.edit')}
            onPress={() => form.setFocus('editedDebt')}
          />
        }
      />
      {editedDebt && (
        <ChipGroup
          label={t('totalCount.debt.type')}
          options={DEBT_TYPES.map((value) => ({ value, label: t(`totalCount.debt.types.${value}`) }))}
          value={debt.type}
          onChange={(type) => setEditedDebt({ ...debt, type })}
        />
      )}
      {debtAdjustmentCents !== 0 && (
        <FormNoteField
          control={form.control}
          name="adjustmentReason"
          label={t('totalCount.debt.reason')}
          placeholder={t('totalCount.debt.reasonHint')}
        />
      )}
      {editedDebt || debtAdjustmentCents !== 0 ? (
        <Button
          label={t('totalCount.debt.reset')}
          icon="refresh"
          size="medium"
          variant="link"
          onPress={resetDebt}
        />
      ) : (
        <AppText variant="caption" tone="secondary">
          {t('totalCount.debt.carried')}
        </AppText>
      )}
    </Card>
  );
}
