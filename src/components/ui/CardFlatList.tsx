import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { CardSegment } from './Card';
import { SCREEN_CONTENT_STYLE } from './ScreenBody';
import { spacing } from '../../theme';

interface CardFlatListProps<Item> extends Pick<
  FlatListProps<Item>,
  'onEndReached' | 'refreshControl' | 'renderScrollComponent' | 'ListEmptyComponent'
> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A screen's scrolling content around a virtualized list, whose rows form one card. */
export function CardFlatList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  ...listProps
}: CardFlatListProps<Item>) {
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={items.length}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      initialNumToRender={14}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { gap: spacing.md, marginTop: spacing.md },
});
