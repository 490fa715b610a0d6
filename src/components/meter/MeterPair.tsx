import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { METER_NAMES, type MeterName } from '../../domain/meter';
import type { Machine } from '../../domain/types';
import { spacing } from '../../theme';

/** The width of one digit in a meter field, with its part of the group separators. */
const DIGIT_WIDTH = 18;
/** Leaves room for the label and the previous reading above the field. */
const MIN_DIGIT_COUNT = 7;

interface MeterPairProps {
  machine: Machine;
  texts: string[];
  renderField: (meterName: MeterName) => ReactNode;
}

/** In and Out side by side, or stacked when the expected reading would not fit half the width. */
export function MeterPair({ machine, texts, renderField }: MeterPairProps) {
  const { lastIn, lastOut, meterDigits } = machine;
  const expectedDigitCount =
    lastIn === null ? meterDigits : String(Math.max(lastIn, lastOut ?? 0)).length + 1;
  const digitCount = Math.max(MIN_DIGIT_COUNT, expectedDigitCount, ...texts.map(({ length }) => length));
  const flexBasis = Math.min(digitCount, meterDigits) * DIGIT_WIDTH * useWindowDimensions().fontScale;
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
