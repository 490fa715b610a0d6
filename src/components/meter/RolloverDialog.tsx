import { Trans, useTranslation } from 'react-i18next';

import type { PlausibilityDialogProps } from './PlausibilityDialog';
import { PlausibilityWarnings } from './PlausibilityWarnings';
import type { RolloverCandidate } from '../../domain/visit/meterFields';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export interface RolloverDialogProps extends PlausibilityDialogProps {
  candidates: RolloverCandidate[];
  onReset: () => void;
}

export function RolloverDialog({
  machine,
  plausibility,
  candidates,
  onConfirm,
  onDecline,
  onReset,
}: RolloverDialogProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  // A likely cause says more than the size of a rollover that did not happen.
  const warning = plausibility.likelyCause ? null : plausibility.warning;
  const isRolloverUnlikely =
    warning?.direction === 'high' && candidates.some(({ meterName }) => meterName === warning.meterName);

  return (
    <Dialog icon="refresh" tone="warning" title={t('meter.rollover.title')} onDismiss={onDecline}>
      {candidates.map(({ meterName, current, previous, grossCents }) => (
        <AppText key={meterName} tone="secondary" align="center">
          <Trans
            i18nKey={`meter.rollover.${grossCents === null ? 'impossible' : meterName}`}
            values={{
              name: t(`meter.${meterName}`),
              current: formatNumber(current),
              previous: formatNumber(previous),
              amount: formatMoney(grossCents ?? 0),
            }}
            components={{
              value: <AppText variant="label" />,
              amount: <AppText variant="label" tone="warning" />,
            }}
          />
        </AppText>
      ))}
      <PlausibilityWarnings
        machine={machine}
        plausibility={{ ...plausibility, warning }}
        warningTitle={isRolloverUnlikely ? t('plausibility.unlikelyRollover') : undefined}
      />
      <Button label={t('meter.rollover.decline')} size="medium" onPress={onDecline} />
      {candidates.every(({ grossCents }) => grossCents !== null) && (
        <Button label={t('meter.rollover.confirm')} size="medium" variant="secondary" onPress={onConfirm} />
      )}
      <Button label={t('meter.rollover.reset')} size="medium" variant="secondary" onPress={onReset} />
    </Dialog>
  );
}
