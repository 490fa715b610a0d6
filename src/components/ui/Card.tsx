import { Children, type PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors, useStyles } from '../../hooks/useTheme';
import { type Colors, getTintedSurface, radius, spacing, type Tone } from '../../theme';

export function Card({
  tone,
  style,
  children,
}: PropsWithChildren<{ tone?: Tone; style?: StyleProp<ViewStyle> }>) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.surface, styles.card, tone && getTintedSurface(colors[tone]), style]}>
      {children}
    </View>
  );
}

/** A card whose children are rows with dividers between them. */
export function CardList({ children }: PropsWithChildren) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment index={index} rowCount={rows.length}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

/** One row's part of a card, so that the rows of a virtualized list look like a CardList. */
export function CardSegment({
  index,
  rowCount,
  children,
}: PropsWithChildren<{ index: number; rowCount: number }>) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[
        styles.surface,
        index === 0 ? styles.firstSegment : styles.laterSegment,
        index === rowCount - 1 && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles(createStyles).divider} />;
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    surface: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
    card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.sm },
    firstSegment: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    laterSegment: { borderTopWidth: 0 },
    lastSegment: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
    divider: { height: 1, backgroundColor: colors.border },
  });
