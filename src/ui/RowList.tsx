import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCell } from './RowGroup';
import { SPACING } from './theme';

interface RowListProps<Item> {
  items: Item[];
  getKey: (item: Item, index: number) => string;
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  emptyContent?: ReactElement | null;
  onEndReached?: () => void;
}

/** A virtualized card of rows. It scrolls, so its Screen must not. */
export function RowList<Item>({ items, getKey, renderRow, header, emptyContent, onEndReached }: RowListProps<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <RowCell rowIndex={index} rowCount={items.length}>
          {renderRow(item)}
        </RowCell>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyContent}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
