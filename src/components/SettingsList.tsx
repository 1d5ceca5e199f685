import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { QueryFallback } from './QueryFallback';
import { usePullToRefresh } from './usePullToRefresh';
import { spacing } from '../styles';

interface SettingsListProps<Item> {
  query: { error?: unknown; refetch(): PromiseLike<unknown> };
  /** Undefined until the query has loaded. */
  items: readonly Item[] | undefined;
  renderItem(item: Item, index: number): ReactElement;
  header: ReactNode;
  emptyState?: ReactElement;
  footer?: ReactElement;
  onEndReached?(): void;
}

/** A settings section's scrolling content, with its loading, error and empty states. */
export function SettingsList<Item extends { id: string | number }>({
  query,
  items,
  renderItem,
  header,
  emptyState,
  footer,
  onEndReached,
}: SettingsListProps<Item>) {
  return (
    <FlatList
      {...usePullToRefresh(query.refetch)}
      data={items}
      keyExtractor={item => String(item.id)}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={<View>{header}</View>}
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={items && footer}
      onEndReached={onEndReached}
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The horizontal padding leaves room for the cards' shadows.
  content: { flexGrow: 1, paddingHorizontal: 2, paddingBottom: spacing.lg },
});
