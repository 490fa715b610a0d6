import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaymentLine } from './PaymentLine';
import { SuggestedPaymentButton } from './SuggestedPaymentButton';
import type { Totals } from '../../domain/types';
import type { ClosingForm, PaymentLines } from '../../hooks/usePaymentLines';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

interface PaymentsSectionProps {
  form: ClosingForm;
  paymentLines: PaymentLines;
  totals: Totals;
}

export function PaymentsSection({ form, paymentLines, totals }: PaymentsSectionProps) {
  const { t } = useTranslation();
  const { fields, expandedPaymentId, expandPayment, addEmptyPayment, addSuggestedPayment, removePayment } =
    paymentLines;

  return (
    <>
      <View style={styles.header}>
        <SectionHeader title={t('statement.payments')}>
          <Button
            label={t('totalCount.payment.add')}
            icon="add"
            size="medium"
            variant="link"
            onPress={addEmptyPayment}
          />
        </SectionHeader>
      </View>
      {fields.map((field, index) => (
        <PaymentLine
          key={field.id}
          form={form}
          index={index}
          isExpanded={field.paymentId === expandedPaymentId}
          canPayVenue={totals.amountDueCents < 0}
          onExpand={() => expandPayment(field.paymentId)}
          onRemove={() => removePayment(index)}
        />
      ))}
      {fields.length > 0 ? (
        <SuggestedPaymentButton totals={totals} onPress={addSuggestedPayment} />
      ) : (
        <CardList>
          <ListRow
            title={t('totalCount.payment.none')}
            subtitle={t('totalCount.payment.noneHint')}
            leading={<IconTile icon="wallet" tone="secondary" />}
          />
        </CardList>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm },
});
