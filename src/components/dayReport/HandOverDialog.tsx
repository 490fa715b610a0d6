import { useTranslation } from 'react-i18next';

import { describeDifference } from './describeDayReport';
import { useFormatter } from '../../hooks/useFormatter';
import type { HandOverRequest } from '../../services/dayReport/handOver';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface HandOverDialogProps {
  request: HandOverRequest;
  chequeCents: number;
  onConfirm: (request: HandOverRequest) => void;
  onDismiss: () => void;
}

export function HandOverDialog({ request, chequeCents, onConfirm, onDismiss }: HandOverDialogProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const differenceCents = request.countedCashCents - request.expectedCashInHandCents;
  const { label, tone } = describeDifference(t, formatter, differenceCents);
  return (
    <Dialog
      icon="wallet"
      title={t('dayReport.confirm.title', { amount: formatter.formatMoney(request.countedCashCents) })}
      message={t('dayReport.confirm.message')}
      onDismiss={onDismiss}
    >
      <Banner
        tone={tone}
        icon={differenceCents === 0 ? 'checkmark-circle' : 'alert-circle'}
        message={label}
      />
      {chequeCents > 0 && (
        <Banner
          tone="primary"
          icon="document-text"
          message={t('dayReport.confirm.cheques', { amount: formatter.formatMoney(chequeCents) })}
        />
      )}
      <Button label={t('dayReport.confirm.action')} size="medium" onPress={() => onConfirm(request)} />
      <Button label={t('common.cancel')} size="medium" variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}
