import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_REFERENCE_LENGTH } from '../../domain/limits';
import {
  PAYMENT_DIRECTIONS,
  PAYMENT_METHODS_BY_DIRECTION,
  type PaymentFormValues,
} from '../../domain/visit/closingForm';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import type { ClosingForm } from '../../hooks/usePaymentLines';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { FormAmountField, FormTextField } from '../ui/FormFields';
import { Row } from '../ui/Row';

interface PaymentEditorProps {
  form: ClosingForm;
  index: number;
  payment: PaymentFormValues;
  canPayVenue: boolean;
  removeButton: ReactNode;
  onFocus: () => void;
}

export function PaymentEditor({
  form,
  index,
  payment,
  canPayVenue,
  removeButton,
  onFocus,
}: PaymentEditorProps) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const hasDirectionField = canPayVenue || payment.direction === 'toVenue';

  function changeDirection(direction: PaymentFormValues['direction']): void {
    form.setValue(`payments.${index}.direction`, direction);
    const isMethodAllowed = PAYMENT_METHODS_BY_DIRECTION[direction].some(
      (method) => method === payment.method,
    );
    if (!isMethodAllowed) form.setValue(`payments.${index}.method`, 'cash');
  }

  return (
    <Card style={styles.card}>
      <Row spread style={styles.header}>
        <AppText variant="row">{t('totalCount.payment.title', { position: index + 1 })}</AppText>
        {removeButton}
      </Row>
      {hasDirectionField && (
        <Field label={t('totalCount.payment.direction')}>
          <ChipGroup
            label={t('totalCount.payment.direction')}
            options={PAYMENT_DIRECTIONS.map((value) => ({ value, label: t(`statement.direction.${value}`) }))}
            value={payment.direction}
            onChange={changeDirection}
          />
        </Field>
      )}
      <Field label={hasDirectionField ? t('totalCount.payment.method') : undefined}>
        <ChipGroup
          label={t('totalCount.payment.method')}
          options={PAYMENT_METHODS_BY_DIRECTION[payment.direction].map((value) => ({
            value,
            label: t(`totalCount.payment.methods.${value}`),
          }))}
          value={payment.method}
          onChange={(method) => form.setValue(`payments.${index}.method`, method)}
        />
      </Field>
      <View style={[styles.fields, !isCompact && styles.row]}>
        <View style={!isCompact && styles.column}>
          <FormAmountField
            control={form.control}
            name={`payments.${index}.amount`}
            label={t('totalCount.payment.amount')}
            onFocus={onFocus}
          />
        </View>
        <View style={!isCompact && styles.column}>
          <FormTextField
            control={form.control}
            name={`payments.${index}.reference`}
            label={t('totalCount.payment.reference')}
            placeholder={t('totalCount.payment.optional')}
            maxLength={MAX_REFERENCE_LENGTH}
            autoCorrect={false}
            enterKeyHint="done"
            onFocus={onFocus}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
