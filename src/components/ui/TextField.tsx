import { type ReactNode, type Ref, useContext, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE } from './AppText';
import { Field } from './Field';
import { ColorSchemeContext, useColors, useStyles } from '../../hooks/useTheme';
import { type Colors, radius, sizes, spacing } from '../../theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  style,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <View style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.primary}
          // Android selects the text again at the next layout, so the second digit would replace the first.
          selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'android'}
          style={[styles.input, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

export const createFieldBoxStyles = (colors: Colors) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.field,
    },
    focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  });

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    ...createFieldBoxStyles(colors),
    leading: { marginLeft: 14, marginRight: -spacing.xs },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: spacing.md,
      fontSize: 16,
      color: colors.text,
    },
  });
