import { useTranslation } from 'react-i18next';

import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useRuntime';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useRootNavigation } from '../../navigation/types';
import { getRouteSize } from '../../services/venues';
import { SyncNowButton } from '../sync/SyncNowButton';
import { Button } from '../ui/Button';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';

/** Leads to the first step that is still missing: an account, venues, or a visit. */
export function VisitsEmptyState() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const session = useSession();
  const { venueCount } = useQuery(getRouteSize);
  const { lastError, startManualSync } = useSyncStatus();
  const heading = { icon: 'clipboard-outline', title: t('visits.empty.title') } as const;

  if (!session) {
    return (
      <EmptyState {...heading} message={t('visits.empty.guest')}>
        <Button label={t('signIn.submit')} icon="log-in" size="medium" onPress={startManualSync} />
      </EmptyState>
    );
  }
  if (venueCount === 0) {
    const content: EmptyStateProps = lastError
      ? {
          icon: 'cloud-offline',
          tone: 'warning',
          title: t('sync.runFailed'),
          message: t(`sync.error.${lastError}`),
        }
      : { ...heading, message: t('visits.empty.noVenues') };
    return (
      <EmptyState {...content}>
        <SyncNowButton size="medium" />
      </EmptyState>
    );
  }
  return (
    <EmptyState {...heading} message={t('visits.empty.noVisits')}>
      <Button
        label={t('visits.empty.chooseVenue')}
        icon="storefront"
        size="medium"
        onPress={() => navigation.navigate('Tabs', { screen: 'Venues' })}
      />
    </EmptyState>
  );
}
