import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useTheme';
import { type Colors, radius } from '../../theme';

export function ProgressBar({ label, value, maximum }: { label: string; value: number; maximum: number }) {
  const styles = useStyles(createStyles);
  if (maximum === 0) return null;
  const percent = (100 * value) / maximum;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    track: { height: 4, borderRadius: radius.round, backgroundColor: colors.border },
    fill: { height: 4, borderRadius: radius.round, backgroundColor: colors.success },
  });
