import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { spacing } from '../../theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** At the end of the row, or under the subtitle when the row has no room. */
  badge?: BadgeProps | null;
  /** What `trailing` says, for screen readers. */
  stateLabel?: string;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  badge,
  stateLabel,
  hasChevron,
  onPress,
}: ListRowProps) {
  const isBadgeBelow = useCompactLayout() || Boolean(trailing);
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="row">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {badge && isBadgeBelow && <Badge {...badge} />}
      </View>
      {badge && !isBadgeBelow && <Badge {...badge} />}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, badge?.label, stateLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 62,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
