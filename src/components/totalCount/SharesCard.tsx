import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Totals } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useTheme';
import { type Colors, radius } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stat } from '../ui/Stat';

export function SharesCard({ venueShareLabel, totals }: { venueShareLabel: string; totals: Totals }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const styles = useStyles(createStyles);
  const { venueShareCents, operatorShareCents, taxableNetCents } = totals;

  return (
    <Card>
      <Row spread>
        <Stat label={venueShareLabel} value={formatMoney(venueShareCents)} tone="accent" />
        <Stat
          label={t('statement.line.operatorShare')}
          value={formatMoney(operatorShareCents)}
          tone="primary"
          align="right"
        />
      </Row>
      {taxableNetCents > 0 && (
        <View style={styles.bar}>
          {venueShareCents > 0 && <View style={[styles.venueSegment, { flex: venueShareCents }]} />}
          {operatorShareCents > 0 && <View style={[styles.operatorSegment, { flex: operatorShareCents }]} />}
        </View>
      )}
      {venueShareCents < 0 && (
        <AppText variant="caption" tone="secondary">
          {t('totalCount.sharedLoss')}
        </AppText>
      )}
    </Card>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', height: 8, gap: 3 },
    venueSegment: { borderRadius: radius.round, backgroundColor: colors.accent },
    operatorSegment: { borderRadius: radius.round, backgroundColor: colors.primary },
  });
