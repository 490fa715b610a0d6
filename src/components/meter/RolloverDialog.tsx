import { Trans, useTranslation } from 'react-i18next';

import type { RolloverCandidate } from '../../domain/visit/meterForm';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface RolloverDialogProps {
  candidates: RolloverCandidate[];
  onConfirm: () => void;
  onDecline: () => void;
}

export function RolloverDialog({ candidates, onConfirm, onDecline }: RolloverDialogProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  if (candidates.length === 0) return null;

  return (
    <Dialog icon="refresh" tone="warning" title={t('meter.rollover.title')} onDismiss={onDecline}>
      {candidates.map(({ meterName, current, previous, grossCents }) => (
        <AppText key={meterName} tone="secondary" align="center">
          <Trans
            i18nKey={`meter.rollover.${meterName}`}
            values={{
              current: formatNumber(current),
              previous: formatNumber(previous),
              amount: formatMoney(grossCents),
            }}
            components={{
              value: <AppText variant="label" />,
              amount: <AppText variant="label" tone="warning" />,
            }}
          />
        </AppText>
      ))}
      <Button label={t('meter.rollover.decline')} size="medium" onPress={onDecline} />
      <Button label={t('meter.rollover.confirm')} size="medium" variant="secondary" onPress={onConfirm} />
    </Dialog>
  );
}
