import { StyleSheet, View } from 'react-native';

import { calculateCashVarianceCents } from '../../domain/cashVariance';
import { calculateLine } from '../../domain/settlement';
import type { CashOp, Reading } from '../../domain/types';
import type { VisitSnapshot } from '../../domain/visit/types';
import { useFormatContext } from '../../hooks/useFormatContext';
import { formatReading } from '../../services/receipt/readingRows';
import { spacing } from '../../theme';
import { getVarianceBadge } from '../cash/getVarianceBadge';
import { MachineTile } from '../machines/MachineTile';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';

interface ReceiptReadingProps {
  reading: Reading;
  cashOps: CashOp[];
  snapshot: VisitSnapshot;
}

export function ReceiptReading({ reading, cashOps, snapshot }: ReceiptReadingProps) {
  const context = useFormatContext(snapshot);
  const { code, description, meters, net, remarks } = formatReading(context, reading);
  const caption = [...remarks, reading.note].filter(Boolean).join('\n');
  const { formatMoney } = context.formatter;
  const varianceCents = calculateCashVarianceCents(reading, calculateLine(reading).netCents, cashOps);
  const varianceBadge = getVarianceBadge(context.t, formatMoney, varianceCents);

  return (
    <>
      <ListRow
        title={code}
        subtitle={description}
        leading={<MachineTile kind={reading.machineKind} />}
        value={{ text: net }}
      />
      <View style={styles.details}>
        {meters.map(({ name, previous, current }) => (
          <View
            key={name}
            accessible
            aria-label={context.t('receipt.readings.change', { name, previous, current })}
          >
            <Row style={styles.meter}>
              <AppText tone="secondary">{name}</AppText>
              <AppText tone="secondary" align="right" style={styles.values}>
                {previous} → <AppText>{current}</AppText>
              </AppText>
            </Row>
          </View>
        ))}
        {caption !== '' && (
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        )}
        {varianceBadge && (
          <Row spread style={styles.cash}>
            <AppText tone="secondary">
              {context.t('meter.cash.title')} <AppText>{formatMoney(reading.countedCashCents ?? 0)}</AppText>
            </AppText>
            <Badge {...varianceBadge} />
          </Row>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2, paddingHorizontal: 14, paddingBottom: spacing.md },
  meter: { alignItems: 'flex-start' },
  values: { flex: 1 },
  cash: { marginTop: spacing.xs, rowGap: spacing.xs },
});
