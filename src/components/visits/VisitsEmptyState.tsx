import { useTranslation } from 'react-i18next';

import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useRuntime';
import { useRootNavigation } from '../../navigation/types';
import { getRouteSize } from '../../services/venues';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Leads to the first step that is still missing: an account, venues, or a visit. */
export function VisitsEmptyState() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const session = useSession();
  const { venueCount } = useQuery(getRouteSize);

  function getNextStep() {
    if (!session)
      return {
        name: 'guest',
        icon: 'log-in-outline',
        onPress: () => navigation.navigate('Tabs', { screen: 'Sync' }),
      } as const;
    if (venueCount === 0)
      return {
        name: 'noVenues',
        icon: 'sync',
        onPress: () => navigation.navigate('Tabs', { screen: 'Sync' }),
      } as const;
    return {
      name: 'noVisits',
      icon: 'storefront',
      onPress: () => navigation.navigate('Tabs', { screen: 'Venues' }),
    } as const;
  }

  const { name, ...buttonProps } = getNextStep();
  return (
    <EmptyState
      icon="clipboard-outline"
      title={t('visits.empty.title')}
      message={t(`visits.empty.${name}.message`)}
    >
      <Button label={t(`visits.empty.${name}.action`)} size="medium" {...buttonProps} />
    </EmptyState>
  );
}
