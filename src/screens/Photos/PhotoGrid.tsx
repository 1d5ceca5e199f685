import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatPhotoDate, type PhotoItem } from './photoItems';
import { PhotoRow } from './PhotoTile';
import { PagedListFooter } from '../../components/PagedListFooter';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../components/useHasLargeText';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { Photo } from '../../services/api';
import type { PagedQuery } from '../../services/api/usePagedQuery';
import { useClinicToday } from '../../store/hooks';
import { spacing, useScaledWidth } from '../../styles';
import type { IsoDate } from '../../utils/dates';

const MIN_COLUMN_COUNT = 3;
const MIN_LARGE_TEXT_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 130;

interface GridRow {
  key: string;
  date: IsoDate;
  isFirstOfDate: boolean;
  items: PhotoItem[];
}

function groupIntoRows(items: PhotoItem[], columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  for (const item of items) {
    const lastRow = rows[rows.length - 1];
    const isFirstOfDate = lastRow?.date !== item.taken_on;
    if (lastRow && !isFirstOfDate && lastRow.items.length < columnCount) {
      lastRow.items.push(item);
    } else {
      rows.push({
        key: item.id,
        date: item.taken_on,
        isFirstOfDate,
        items: [item],
      });
    }
  }
  return rows;
}

interface PhotoGridProps {
  items: PhotoItem[];
  query: PagedQuery<Photo>;
  selectedIds: string[];
  isSelecting: boolean;
  /** Scrolls with the photos. */
  header?: ReactElement;
  emptyState: ReactElement;
  onPress(item: PhotoItem): void;
}

/** Mounts only the rows within one screen of the viewport, so only their thumbnails load. */
export function PhotoGrid({
  items,
  query,
  header,
  emptyState,
  ...rowProps
}: PhotoGridProps) {
  const today = useClinicToday();
  const refreshProps = usePullToRefresh(query.refetch);
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(
    useHasLargeText() ? MIN_LARGE_TEXT_COLUMN_COUNT : MIN_COLUMN_COUNT,
    Math.floor(width / useScaledWidth(MIN_COLUMN_WIDTH)),
  );
  const rows = useMemo(
    () => groupIntoRows(items, columnCount),
    [items, columnCount],
  );

  return (
    <FlatList
      {...refreshProps}
      data={rows}
      initialNumToRender={4}
      windowSize={3}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onEndReached={query.fetchNextPage}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={query.items && <PagedListFooter query={query} />}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.isFirstOfDate && (
            <Text variant="cardTitle" role="heading">
              {formatPhotoDate(row.date, today)}
            </Text>
          )}
          <PhotoRow
            {...rowProps}
            hasCaption
            items={row.items}
            columnCount={columnCount}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { paddingBottom: spacing.md },
  row: { gap: spacing.sm, paddingBottom: spacing.lg },
});
