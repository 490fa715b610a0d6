import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface NoPaymentDialogProps {
  debtCents: number;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function NoPaymentDialog({ debtCents, onConfirm, onDismiss }: NoPaymentDialogProps) {
  const { t } = useTranslation();
  const amount = useFormatter().formatMoney(Math.abs(debtCents));
  return (
    <Dialog
      icon="wallet"
      tone="warning"
      title={t('totalCount.noPayment.title')}
      message={t(`totalCount.noPayment.${debtCents < 0 ? 'credit' : 'debt'}`, { amount })}
      onDismiss={onDismiss}
    >
      <Button label={t('common.leave.stay')} size="medium" onPress={onDismiss} />
      <Button
        label={t('totalCount.noPayment.confirm')}
        size="medium"
        variant="secondary"
        onPress={onConfirm}
      />
    </Dialog>
  );
}
