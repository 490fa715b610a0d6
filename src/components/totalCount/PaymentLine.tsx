import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaymentEditor } from './PaymentEditor';
import { parseAmountCents } from '../../domain/money';
import { useFormatter } from '../../hooks/useFormatter';
import type { ClosingForm } from '../../hooks/usePaymentLines';
import { spacing } from '../../theme';
import { CardList } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const ICONS_BY_METHOD = {
  cash: 'cash',
  cheque: 'document-text',
  transfer: 'business',
  repayment: 'arrow-undo',
} as const;

interface PaymentLineProps {
  form: ClosingForm;
  index: number;
  isExpanded: boolean;
  canPayVenue: boolean;
  onExpand: () => void;
  onRemove: () => void;
}

/** A line with an invalid amount stays expanded, so that its error is visible. */
export function PaymentLine({ form, index, isExpanded, canPayVenue, onExpand, onRemove }: PaymentLineProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const payment = useWatch({ control: form.control, name: 'payments' })[index];
  if (!payment) return null;

  const { method, direction, reference } = payment;
  const parsedAmount = parseAmountCents(payment.amount);
  const removeButton = (
    <IconButton
      icon="trash-outline"
      label={t('totalCount.payment.remove', { position: index + 1 })}
      onPress={onRemove}
    />
  );
  if (isExpanded || !parsedAmount.ok) {
    return (
      <PaymentEditor
        form={form}
        index={index}
        payment={payment}
        canPayVenue={canPayVenue}
        removeButton={removeButton}
        onFocus={onExpand}
      />
    );
  }

  const amount = formatMoney(parsedAmount.cents);
  return (
    <CardList>
      <View style={styles.line}>
        <View style={styles.summary}>
          <ListRow
            title={t(`statement.method.${method}`)}
            subtitle={`${t(`statement.direction.${direction}`)}\n${reference}`.trim()}
            leading={
              <IconTile
                icon={ICONS_BY_METHOD[method]}
                tone={direction === 'toVenue' ? 'accent' : 'success'}
              />
            }
            value={{ text: amount }}
            onPress={onExpand}
          />
        </View>
        {removeButton}
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, marginRight: -spacing.md },
});
