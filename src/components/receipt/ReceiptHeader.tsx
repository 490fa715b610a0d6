import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import type { Receipt } from '../../services/receipt/loading';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { getVisitBadge } from '../visits/getVisitBadge';

export function ReceiptHeader({ receipt: { visit, submission } }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { receiptNumber, revision, closedAt } = submission;
  const isVoided = visit.state === 'voided';
  const headingKey = visit.kind === 'service' ? 'serviceStop.closed' : 'receipt.heading';

  return (
    <View style={styles.header}>
      <IconTile icon={isVoided ? 'ban' : 'checkmark'} tone={isVoided ? 'danger' : 'success'} size="large" />
      <View>
        <AppText role="heading" variant="figure" align="center">
          {t(isVoided ? 'receipt.voided.heading' : headingKey)}
        </AppText>
        <AppText tone="secondary" align="center">
          {joinCaption(visit.snapshot.venue.name, formatDate(closedAt, 'dateTime'))}
        </AppText>
      </View>
      <View style={styles.badges}>
        <Badge label={t('receipt.number', { number: receiptNumber })} icon="receipt" tone="primary" />
        {revision > 1 && <Badge label={t('receipt.revision', { revision })} icon="create" tone="accent" />}
        <Badge {...getVisitBadge(t, visit.state)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
