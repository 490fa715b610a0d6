import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useRootNavigation } from '../../navigation/types';
import type { VenueDetail } from '../../services/venues';
import { startVisit } from '../../services/visit/opening';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function VenueActions({ detail: { venue, openVisit, rejectedVisit } }: { detail: VenueDetail }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const openOrStartVisit = useAction(() =>
    navigation.navigate('Visit', { visitId: startVisit(runtime, venue.id) }),
  ).run;

  return (
    <>
      {rejectedVisit && (
        <Button
          label={t('venues.detail.fixRejectedVisit')}
          icon="create"
          onPress={() => navigation.navigate('Visit', { visitId: rejectedVisit.id })}
        />
      )}
      {venue.active || openVisit ? (
        <Button
          label={t(openVisit ? 'venues.detail.resumeVisit' : 'venues.detail.startVisit')}
          icon="play"
          variant={rejectedVisit ? 'secondary' : 'primary'}
          onPress={openOrStartVisit}
        />
      ) : (
        <Banner tone="warning" icon="ban" message={t('errors.venue_unavailable')} />
      )}
    </>
  );
}
