import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { Tone } from '../../theme';

interface StatProps {
  label: string;
  value: string;
  tone?: Tone;
  align?: 'center' | 'right';
  size?: 'heading' | 'figure';
}

export function Stat({ label, value, tone, align, size = 'heading' }: StatProps) {
  return (
    <View
      accessible
      aria-label={`${label} ${value}`}
      style={[styles.stat, align === 'right' && styles.rightAligned]}
    >
      <AppText variant="section" tone="secondary" align={align}>
        {label}
      </AppText>
      <AppText variant={size} tone={tone} align={align}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1, paddingVertical: 2 },
  rightAligned: { marginLeft: 'auto' },
});
