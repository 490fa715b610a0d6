import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '../../hooks/useTheme';
import { type TextVariant, type Tone, typography } from '../../theme';

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'onPrimary';
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', tone = 'text', align, style, ...textProps }: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, typography[variant], { color: colors[tone], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
