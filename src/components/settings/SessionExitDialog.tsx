import { useTranslation } from 'react-i18next';

import type { SessionExit } from '../../hooks/useSettings';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

const APPEARANCES = {
  switchUser: { icon: 'people', tone: 'primary' },
  signOut: { icon: 'log-out', tone: 'danger' },
} as const;

interface SessionExitDialogProps {
  exit: SessionExit;
  pendingVisitCount: number;
  pendingDayReportCount: number;
  unfinishedCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function SessionExitDialog({
  exit,
  pendingVisitCount,
  pendingDayReportCount,
  unfinishedCount,
  onConfirm,
  onCancel,
}: SessionExitDialogProps) {
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCES[exit];
  return (
    <Dialog
      icon={icon}
      tone={tone}
      title={t(`settings.${exit}.question`)}
      message={t(`settings.${exit}.consequence`)}
      onDismiss={onCancel}
    >
      {pendingVisitCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          message={t('settings.unsentVisits', { count: pendingVisitCount })}
        />
      )}
      {pendingDayReportCount > 0 && (
        <Banner
          tone="warning"
          icon="wallet"
          message={t('dayReport.sync.unsent', { count: pendingDayReportCount })}
        />
      )}
      {unfinishedCount > 0 && (
        <Banner
          tone="warning"
          icon="create"
          message={t('settings.unfinishedVisits', { count: unfinishedCount })}
        />
      )}
      <Button label={t(`settings.${exit}.confirm`)} size="medium" variant={tone} onPress={onConfirm} />
      <Button label={t('common.cancel')} size="medium" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
