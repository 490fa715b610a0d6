import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

interface RowProps {
  /** Pushes the children to both ends, and wraps those that do not fit. */
  spread?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Row({ spread = false, style, children }: PropsWithChildren<RowProps>) {
  return <View style={[styles.row, spread && styles.spread, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
