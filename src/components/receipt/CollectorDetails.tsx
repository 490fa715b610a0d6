import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { calculateCashVarianceCents } from '../../domain/cashVariance';
import { calculateLine } from '../../domain/settlement';
import type { Reading } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import type { Receipt } from '../../services/receipt/loading';
import { spacing } from '../../theme';
import { getVarianceBadge } from '../cash/getVarianceBadge';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';

/** A reading's note and counted cash, which the venue's manager does not see. */
export function CollectorDetails({ reading, receipt }: { reading: Reading; receipt: Receipt }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter(receipt.visit.snapshot.company.currency);
  const { netCents } = calculateLine(reading);
  const varianceCents = calculateCashVarianceCents(reading, netCents, receipt.submission.cashOps);
  const varianceBadge = getVarianceBadge(t, formatMoney, varianceCents);

  return (
    <>
      {reading.note ? (
        <AppText variant="caption" tone="secondary">
          {reading.note}
        </AppText>
      ) : null}
      {varianceBadge && (
        <Row spread style={styles.cash}>
          <AppText tone="secondary">
            {t('meter.cash.title')} <AppText>{formatMoney(reading.countedCashCents ?? 0)}</AppText>
          </AppText>
          <Badge {...varianceBadge} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cash: { marginTop: spacing.xs, rowGap: spacing.xs },
});
