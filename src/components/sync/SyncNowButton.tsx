import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Button } from '../ui/Button';

export function SyncNowButton({ size }: { size?: 'large' | 'medium' }) {
  const { t } = useTranslation();
  const { isSyncing, startManualSync } = useSyncStatus();
  return (
    <Button label={t('sync.syncNow')} icon="sync" size={size} isBusy={isSyncing} onPress={startManualSync} />
  );
}
