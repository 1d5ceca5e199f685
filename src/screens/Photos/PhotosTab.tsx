import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddPhotosFlow, type PhotoSource } from './AddPhotosFlow';
import { ComparisonOverlay, ComparisonPanel } from './Comparison';
import { PhotoFilters } from './PhotoFilters';
import { PhotoGrid } from './PhotoGrid';
import type { PhotoCustomer, PhotoFilter, PhotoItem } from './photoItems';
import { PhotoToolbar } from './PhotoToolbar';
import { PhotoViewer } from './PhotoViewer';
import { useComparison } from './useComparison';
import { usePhotoItems } from './usePhotoItems';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { StateView } from '../../components/StateView';
import { useIsCondensed } from '../../components/useIsCondensed';
import { getErrorMessage } from '../../services/api';
import { useIsOffline } from '../../store/hooks';
import { spacing, useLayout } from '../../styles';

export function PhotosTab({ customer }: { customer: PhotoCustomer }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isOffline = useIsOffline();
  const isCondensed = useIsCondensed();
  const [filter, setFilter] = useState<PhotoFilter>({});
  const [source, setSource] = useState<PhotoSource>();
  const [viewedItem, setViewedItem] = useState<PhotoItem>();
  const [isComparisonExpanded, setIsComparisonExpanded] = useState(false);
  const { items, query } = usePhotoItems(customer.id, filter);
  const showChosenPair = useCallback(
    () => setIsComparisonExpanded(!isWide),
    [isWide],
  );
  const comparison = useComparison(items, showChosenPair);
  const { pair, selection } = comparison;
  const panelPair = isWide ? pair : undefined;

  function renderEmptyState() {
    if (!query.items) {
      return <QueryFallback query={query} />;
    }
    return Object.values(filter).some(Boolean) ? (
      <StateView
        icon="image-search-outline"
        title={t('photos.empty.filteredTitle')}
        message={t('photos.empty.filteredMessage')}
        action={{
          label: t('photos.empty.filteredAction'),
          onPress: () => setFilter({}),
        }}
      />
    ) : (
      <StateView
        icon="image-multiple-outline"
        title={t('photos.empty.title')}
        message={t('photos.empty.message')}
        action={{
          label: t('photos.empty.action'),
          icon: 'camera-outline',
          onPress: () => setSource('camera'),
        }}
      />
    );
  }

  const controls = (
    <View style={styles.controls}>
      <PhotoToolbar
        filters={
          <PhotoFilters
            customerId={customer.id}
            filter={filter}
            onChange={setFilter}
          />
        }
        onCompare={items.length > 1 ? comparison.startSelecting : undefined}
        onAdd={setSource}
      />
      {selection && (
        <Notice
          tone="primary"
          icon="compare"
          message={t(
            selection.length === 0
              ? 'photos.compare.chooseFirst'
              : 'photos.compare.chooseSecond',
          )}
          action={{
            label: t('common.cancel'),
            onPress: comparison.stopSelecting,
          }}
        />
      )}
      {isOffline && Boolean(query.items?.length) && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t('photos.offline')}
        />
      )}
      {!query.items && query.error !== undefined && items.length > 0 && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={t('photos.storedUnavailable', {
            reason: getErrorMessage(query.error),
          })}
          action={{ label: t('common.tryAgain'), onPress: query.refetch }}
        />
      )}
    </View>
  );

  return (
    <View style={[styles.tab, !isCondensed && styles.bottomMargin]}>
      {!isCondensed && controls}
      <View style={styles.panes}>
        <Card style={styles.gridCard}>
          <PhotoGrid
            items={items}
            query={query}
            selectedIds={(selection ?? panelPair ?? []).map(item => item.id)}
            isSelecting={selection !== undefined}
            header={isCondensed ? controls : undefined}
            emptyState={renderEmptyState()}
            onPress={selection ? comparison.toggleItem : setViewedItem}
          />
        </Card>
        {panelPair && (
          <ComparisonPanel
            pair={panelPair}
            onExpand={() => setIsComparisonExpanded(true)}
          />
        )}
      </View>
      {pair && isComparisonExpanded && (
        <ComparisonOverlay
          pair={pair}
          onClose={() => setIsComparisonExpanded(false)}
        />
      )}
      {viewedItem && (
        <PhotoViewer
          items={items}
          initialPhotoId={viewedItem.id}
          query={query}
          onDeleted={comparison.removeItem}
          onClose={() => setViewedItem(undefined)}
        />
      )}
      {source && (
        <AddPhotosFlow
          customer={customer}
          initialSource={source}
          initialKind={filter.kind}
          initialBodyArea={filter.bodyArea}
          onClose={() => setSource(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: spacing.md },
  bottomMargin: { paddingBottom: spacing.lg },
  controls: { gap: spacing.md },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  gridCard: { flex: 1.2, padding: 0, overflow: 'hidden' },
});
