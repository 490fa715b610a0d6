import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardFlatList } from './CardFlatList';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FullScreenModal } from './FullScreenModal';
import { ModalScreen } from './Screen';
import { SearchField, type SearchFieldProps } from './SearchField';
import { spacing } from '../../theme';

interface PickerModalProps<Item> {
  title: string;
  search: SearchFieldProps;
  /** False shows `emptyState` in place of the search and the list. */
  hasOptions: boolean;
  emptyState: EmptyStateProps;
  /** The options that match the search. */
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  onEndReached?: () => void;
  onClose: () => void;
}

/** A virtualized list of options under a search field. */
export function PickerModal<Item extends { id: string }>({
  title,
  search,
  hasOptions,
  emptyState,
  onClose,
  ...listProps
}: PickerModalProps<Item>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const noResultsState: EmptyStateProps = {
    icon: 'search',
    title: t('common.noResults.title'),
    message: t('common.noResults.message', { query: search.value.trim() }),
  };

  return (
    <FullScreenModal onClose={onClose}>
      <ModalScreen title={title} onClose={onClose}>
        {hasOptions && (
          <View style={styles.search}>
            <SearchField {...search} />
          </View>
        )}
        <View style={[styles.list, { marginBottom: insets.bottom }]}>
          <CardFlatList
            getKey={({ id }) => id}
            ListEmptyComponent={<EmptyState {...(hasOptions ? noResultsState : emptyState)} />}
            {...listProps}
          />
        </View>
      </ModalScreen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  list: { flex: 1 },
});
