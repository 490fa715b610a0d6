import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useColors, useStyles } from '../../hooks/useTheme';
import { type Colors, getTintedSurface, radius, sizes, spacing } from '../../theme';

const TONES_BY_VARIANT = {
  primary: 'onPrimary',
  secondary: 'text',
  inverse: 'text',
  success: 'success',
  danger: 'danger',
  link: 'primary',
  dangerLink: 'danger',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES_BY_VARIANT;
  size?: 'large' | 'medium';
  icon?: IconName;
  isBusy?: boolean;
  /** For layout only. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const tone = TONES_BY_VARIANT[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isBusy ? <ActivityIndicator color={colors[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <AppText variant={size === 'large' ? 'row' : 'lineStrong'} tone={tone} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    large: { minHeight: sizes.mainButton, borderRadius: radius.card },
    medium: { minHeight: sizes.touchTarget, borderRadius: radius.field },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.field, borderColor: colors.border, borderWidth: 1 },
    inverse: { backgroundColor: colors.onPrimary },
    success: { ...getTintedSurface(colors.success), borderWidth: 1 },
    danger: { ...getTintedSurface(colors.danger), borderWidth: 1 },
    link: { paddingHorizontal: 0 },
    dangerLink: { paddingHorizontal: 0 },
  });
