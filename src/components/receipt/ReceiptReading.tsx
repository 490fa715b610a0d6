import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reading } from '../../domain/types';
import type { VisitSnapshot } from '../../domain/visit/types';
import { useFormatContext } from '../../hooks/useFormatContext';
import { formatReading } from '../../services/receipt/readingRows';
import { spacing } from '../../theme';
import { MachineTile } from '../machines/MachineTile';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';

interface ReceiptReadingProps {
  reading: Reading;
  snapshot: VisitSnapshot;
}

export function ReceiptReading({ reading, snapshot, children }: PropsWithChildren<ReceiptReadingProps>) {
  const context = useFormatContext(snapshot);
  const { code, description, meters, net, remarks } = formatReading(context, reading);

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
        {remarks.length > 0 && (
          <AppText variant="caption" tone="secondary">
            {remarks.join('\n')}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2, paddingHorizontal: 14, paddingBottom: spacing.md },
  meter: { alignItems: 'flex-start' },
  values: { flex: 1 },
});
