import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { spacing, type Tone } from '../../theme';

/** A longer value at the end of the row would leave the subtitle too narrow. */
const MAX_TRAILING_VALUE_LENGTH = 11;
/** The characters of a title and a badge that fit one line on a narrow phone. */
const MAX_COMPACT_TITLE_LINE_LENGTH = 20;

export interface ListRowContent {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface ListRowProps extends ListRowContent {
  maxSubtitleLines?: number;
  subtitleIcon?: { name: IconName; label: string };
  /** A figure at the end of the row, or beside the title when the row has no room. */
  value?: { text: string; tone?: Tone };
  trailing?: ReactNode;
  /** At the end of the row, or under the subtitle when the row has no room. */
  badge?: BadgeProps | null;
  /** What `trailing` says, for screen readers. */
  stateLabel?: string;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({ stateLabel, onPress, ...cells }: ListRowProps) {
  const { title, subtitle, subtitleIcon, badge, value, isSelected } = cells;
  if (!onPress) {
    return (
      <View style={styles.row}>
        <ListRowCells {...cells} />
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={[title, subtitle, subtitleIcon?.label, badge?.label, value?.text, stateLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <ListRowCells {...cells} />
    </Touchable>
  );
}

function ListRowCells({
  title,
  subtitle,
  maxSubtitleLines,
  subtitleIcon,
  leading,
  value,
  trailing,
  badge,
  hasChevron,
  isSelected,
}: ListRowProps) {
  const isCompact = useCompactLayout();
  const isBadgeBelow =
    Boolean(trailing || value) ||
    (isCompact && title.length + (badge?.label.length ?? 0) > MAX_COMPACT_TITLE_LINE_LENGTH);
  const isValueBesideTitle = isCompact || (value?.text.length ?? 0) > MAX_TRAILING_VALUE_LENGTH;
  const valueText = value && (
    <AppText variant="lineStrong" tone={value.tone} align="right">
      {value.text}
    </AppText>
  );

  return (
    <>
      {leading}
      <View style={styles.text}>
        <Row spread style={styles.titleLine}>
          <AppText variant="row">{title}</AppText>
          {isValueBesideTitle && valueText}
          {badge && !isBadgeBelow && isCompact && <Badge {...badge} />}
        </Row>
        {subtitle ? (
          <Row style={styles.subtitleLine}>
            <AppText variant="caption" tone="secondary" numberOfLines={maxSubtitleLines}>
              {subtitle}
            </AppText>
            {subtitleIcon && <Icon name={subtitleIcon.name} size={14} />}
          </Row>
        ) : null}
        {badge && isBadgeBelow && <Badge {...badge} />}
      </View>
      {badge && !isBadgeBelow && !isCompact && <Badge {...badge} />}
      {!isValueBesideTitle && valueText}
      {trailing}
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          tone={isSelected ? 'primary' : 'secondary'}
          size={24}
        />
      )}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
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
  titleLine: { alignSelf: 'stretch', columnGap: spacing.sm },
  subtitleLine: { alignSelf: 'stretch', columnGap: spacing.xs },
});
