import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SuggestedPaymentButton } from './SuggestedPaymentButton';
import type { Statement } from '../../domain/statement';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import { BalanceStats } from '../statement/BalanceStats';
import { Button } from '../ui/Button';
import { InlineAlert } from '../ui/InlineAlert';
import { Row } from '../ui/Row';
import { Stat } from '../ui/Stat';

interface ConfirmBarProps {
  statement: Statement;
  wasSignatureCleared: boolean;
  onAddSuggestedPayment: () => void;
  onConfirm: () => void;
}

/** Above Confirm it offers the suggested payment, then shows what Confirm will record. */
export function ConfirmBar({
  statement: { totals, balance },
  wasSignatureCleared,
  onAddSuggestedPayment,
  onConfirm,
}: ConfirmBarProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasPayments = balance.items.some(({ type }) => type === 'payment');

  return (
    <>
      {wasSignatureCleared && <InlineAlert tone="warning" message={t('signature.notice.cleared')} />}
      {!isKeyboardVisible && !hasPayments && (
        <SuggestedPaymentButton totals={totals} onPress={onAddSuggestedPayment} />
      )}
      {!isKeyboardVisible && hasPayments && (
        <BalanceStats paidCents={totals.paidCents} debtCents={balance.total.cents} />
      )}
      <Row spread style={styles.row}>
        <Stat
          label={t(totals.amountDueCents < 0 ? 'totalCount.dueToVenue' : 'statement.line.amountDue')}
          value={formatMoney(Math.abs(totals.amountDueCents))}
          tone={totals.amountDueCents < 0 ? 'accent' : 'text'}
          size="figure"
        />
        <Button
          label={t('totalCount.confirm')}
          icon="lock-closed"
          onPress={onConfirm}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.xl, rowGap: spacing.xs },
  button: { flexGrow: 1 },
});
