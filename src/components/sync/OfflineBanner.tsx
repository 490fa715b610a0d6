import { useTranslation } from 'react-i18next';

import { useSyncState } from '../../hooks/useRuntime';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner } from '../ui/Banner';

/** Says why the phone cannot sync. Renders nothing while it can. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const { blocker, startManualSync } = useSyncStatus();
  const isOffline = useSyncState(({ networkType }) => networkType === 'none');

  if (isOffline) return <Banner tone="warning" icon="cloud-offline" message={t('sync.banner.offline')} />;
  if (blocker === 'waitingForWifi')
    return <Banner tone="warning" icon="wifi" message={t('sync.banner.waitingForWifi')} />;
  if (blocker !== 'signedOut') return null;
  return (
    <Banner
      tone="warning"
      icon="log-in"
      message={t('sync.banner.signedOut')}
      trailingIcon="chevron-forward"
      onPress={startManualSync}
    />
  );
}
