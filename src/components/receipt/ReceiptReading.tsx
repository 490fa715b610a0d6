import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../domain/text';
import type { Reading } from '../../domain/types';
import type { VisitSnapshot } from '../../domain/visit/types';
import { useFormatContext } from '../../hooks/useFormatContext';
import { formatReading } from '../../services/receipt/readingRows';
import { spacing } from '../../theme';
import { MachineTile } from '../machines/MachineTile';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';

export function ReceiptReading({ reading, snapshot }: { reading: Reading; snapshot: VisitSnapshot }) {
  const context = useFormatContext(snapshot);
  const { code, description, meters, net, remark } = formatReading(context, reading);
  const caption = joinCaption(remark, reading.note);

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
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2, paddingHorizontal: 14, paddingBottom: spacing.md },
  meter: { alignItems: 'flex-start' },
  values: { flex: 1 },
});
