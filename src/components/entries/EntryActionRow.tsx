import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ICONS_BY_ENTRY_KIND } from './entryIcons';
import { ENTRY_KINDS, type EntryKind } from '../../domain/visit/records';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

/** One button for each entry form. The row wraps when large text makes it too wide. */
export function EntryActionRow({ onSelect }: { onSelect: (entryKind: EntryKind) => void }) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  return (
    <View style={styles.row}>
      {ENTRY_KINDS.map((entryKind) => {
        const label = t(`entries.kind.${entryKind}`);
        return (
          <Touchable
            key={entryKind}
            label={label}
            onPress={() => onSelect(entryKind)}
            style={[styles.action, isCompact && styles.compactAction]}
          >
            <IconTile icon={ICONS_BY_ENTRY_KIND[entryKind]} size={isCompact ? 'regular' : 'button'} />
            <AppText variant="badge" align="center">
              {label.replace('/', ' /\n')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
    columnGap: 2,
    marginHorizontal: -spacing.xs,
  },
  action: { minWidth: '18.5%', alignItems: 'center', gap: spacing.xs },
  compactAction: { flexGrow: 1, minWidth: '16.5%' },
});
