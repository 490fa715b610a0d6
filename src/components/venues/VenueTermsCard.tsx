import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DebtStat } from './DebtStat';
import type { Venue } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Stat } from '../ui/Stat';

export function VenueTermsCard({ venue, debtCents }: { venue: Venue; debtCents: number }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const hasDefaultTax = venue.taxBasis === 'net' && venue.taxRemitter === 'venue';

  return (
    <Card>
      <Row>
        <IconTile icon="person" />
        <View style={styles.manager}>
          <AppText variant="row">{venue.managerName || t('venues.detail.noManager')}</AppText>
          <AppText variant="caption" tone="secondary">
            {t('venues.detail.manager')}
          </AppText>
        </View>
      </Row>
      <Divider />
      <Row spread style={styles.terms}>
        <Stat label={t('venues.detail.share')} value={formatPercent(venue.managerSharePct)} />
        <Stat label={t('venues.detail.tax')} value={formatPercent(venue.taxRatePct)} />
        <DebtStat debtCents={debtCents} />
      </Row>
      {!hasDefaultTax && (
        <AppText variant="caption" tone="secondary">
          {`${t('venues.detail.tax')} ${t(`visit.taxBasis.${venue.taxBasis}`)}, ${t(`visit.taxRemitter.${venue.taxRemitter}`)}`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  manager: { flex: 1 },
  terms: { rowGap: spacing.sm },
});
