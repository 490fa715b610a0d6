import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VisitKind } from '../../domain/types';
import { useAction } from '../../hooks/useAction';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useRuntime } from '../../hooks/useRuntime';
import { useRootNavigation } from '../../navigation/types';
import type { VenueDetail } from '../../services/venues';
import { startVisit } from '../../services/visit/opening';
import { spacing } from '../../theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

export function VenueActions({ detail }: { detail: VenueDetail }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { rejectedVisit } = detail;

  return (
    <>
      {rejectedVisit && (
        <Button
          label={t('venues.detail.fixRejectedVisit')}
          icon="create"
          onPress={() => navigation.navigate('Visit', { visitId: rejectedVisit.id })}
        />
      )}
      <StartButtons detail={detail} />
    </>
  );
}

function StartButtons({ detail: { venue, openVisit, rejectedVisit } }: { detail: VenueDetail }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const isCompact = useCompactLayout();
  const openOrStartVisit = useAction((kind: VisitKind) =>
    navigation.navigate('Visit', { visitId: startVisit(runtime, venue.id, kind) }),
  ).run;
  const variant = rejectedVisit ? 'secondary' : 'primary';

  if (openVisit) {
    return (
      <Button
        label={t(openVisit.kind === 'service' ? 'serviceStop.resume' : 'venues.detail.resumeVisit')}
        icon="play"
        variant={variant}
        onPress={() => openOrStartVisit(openVisit.kind)}
      />
    );
  }
  if (!venue.active) return <Banner tone="warning" icon="ban" message={t('errors.venue_unavailable')} />;

  return (
    <Row spread style={styles.row}>
      <Button
        label={t('serviceStop.start')}
        icon={isCompact ? undefined : 'construct'}
        variant="secondary"
        onPress={() => openOrStartVisit('service')}
        style={styles.serviceButton}
      />
      <Button
        label={t('venues.detail.startVisit')}
        icon="play"
        variant={variant}
        onPress={() => openOrStartVisit('collection')}
        style={styles.visitButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, rowGap: spacing.sm },
  serviceButton: { flexGrow: 1 },
  visitButton: { flexGrow: 8 },
});
