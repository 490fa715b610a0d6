import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useStyles } from '../../hooks/useTheme';
import { type Colors, getTint, radius, sizes, spacing } from '../../theme';

export interface ChipGroupProps<Value extends string> {
  /** For screen readers. Field shows a visible label. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="label" tone={isSelected ? 'primary' : 'secondary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
    target: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      maxWidth: '100%',
      justifyContent: 'center',
    },
    chip: {
      alignItems: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.round,
      borderWidth: 1,
      borderColor: colors.border,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: getTint(colors.primary) },
  });
