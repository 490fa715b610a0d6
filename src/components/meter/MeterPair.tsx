import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { METER_NAMES, type MeterName } from '../../domain/meter';
import { spacing } from '../../theme';

/** The width of one digit in a meter field, with its part of the group separators. */
const DIGIT_WIDTH = 18;

interface MeterPairProps {
  meterDigits: number;
  renderField: (meterName: MeterName) => ReactNode;
}

/** In and Out side by side, or stacked when a full meter would not fit half the width. */
export function MeterPair({ meterDigits, renderField }: MeterPairProps) {
  const flexBasis = meterDigits * DIGIT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {METER_NAMES.map((meterName) => (
        <View key={meterName} style={[styles.column, { flexBasis }]}>
          {renderField(meterName)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
