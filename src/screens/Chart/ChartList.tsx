import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PagedListFooter } from '../../components/PagedListFooter';
import { QueryFallback } from '../../components/QueryFallback';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { PagedQuery } from '../../services/api/usePagedQuery';
import { spacing } from '../../styles';

/** Lets the cards' shadows show, which a scroll view would clip at its edges. */
export const scrollStyles = StyleSheet.create({
  view: { marginHorizontal: -spacing.xs },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: 2,
    paddingBottom: spacing.lg,
  },
});

interface ChartListProps<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item, index: number): ReactElement;
  /** Also shown while the list loads or fails. */
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A paged list of cards, with its loading, error and empty states. */
export function ChartList<Item extends { id: string | number }>({
  query,
  renderItem,
  header,
  emptyState,
}: ChartListProps<Item>) {
  return (
    <FlatList
      {...usePullToRefresh(query.refetch)}
      data={query.items ?? []}
      keyExtractor={item => String(item.id)}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={query.fetchNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.items ? emptyState : <QueryFallback query={query} />
      }
      ListFooterComponent={query.items && <PagedListFooter query={query} />}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      tabIndex={0}
      style={scrollStyles.view}
      contentContainerStyle={scrollStyles.content}
    />
  );
}
