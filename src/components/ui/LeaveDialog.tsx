import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';

export function LeaveDialog({ guard }: { guard: LeaveGuard }) {
  const { t } = useTranslation();
  if (!guard.isDialogOpen) return null;
  return (
    <Dialog
      icon="create"
      tone="warning"
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      onDismiss={guard.cancelLeave}
    >
      <Button label={t('common.leave.stay')} size="medium" onPress={guard.cancelLeave} />
      <Button label={t('common.leave.discard')} size="medium" variant="danger" onPress={guard.confirmLeave} />
    </Dialog>
  );
}
