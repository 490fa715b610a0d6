import { useTranslation } from 'react-i18next';

import { PlausibilityWarnings, type PlausibilityWarningsProps } from './PlausibilityWarnings';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export interface PlausibilityDialogProps extends PlausibilityWarningsProps {
  onConfirm: () => void;
  onDecline: () => void;
}

export function PlausibilityDialog({ onConfirm, onDecline, ...warningProps }: PlausibilityDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog icon="warning" tone="warning" title={t('plausibility.title')} onDismiss={onDecline}>
      <PlausibilityWarnings {...warningProps} />
      <Button label={t('plausibility.decline')} size="medium" onPress={onDecline} />
      <Button label={t('plausibility.confirm')} size="medium" variant="secondary" onPress={onConfirm} />
    </Dialog>
  );
}
