import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddPhotosFlow } from './AddPhotosFlow';
import {
  isStoredPhoto,
  type PhotoCustomer,
  type PhotoItem,
} from './photoItems';
import { PhotoRow } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoItems } from './usePhotoItems';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import { useGetPhotoFilterOptionsQuery } from '../../services/api';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles';

const PHOTO_COUNT = 3;

export function LatestPhotos({
  customer,
  onSeeAll,
}: {
  customer: PhotoCustomer;
  onSeeAll(): void;
}) {
  const { t } = useTranslation();
  const { items, query } = usePhotoItems(customer.id);
  const { currentData: summary } = useGetPhotoFilterOptionsQuery({
    id: customer.id,
  });
  const [viewedItem, setViewedItem] = useState<PhotoItem>();
  const [isAdding, setIsAdding] = useState(false);
  const queuedCount = items.filter(item => !isStoredPhoto(item)).length;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="cardTitle" role="heading" style={styles.title}>
          {t('photos.latest.title')}
        </Text>
        {items.length > 0 && (
          <Button
            variant="text"
            label={
              summary
                ? t('photos.latest.seeAll', {
                    count: summary.photo_count + queuedCount,
                  })
                : t('photos.latest.seeAllUncounted')
            }
            onPress={onSeeAll}
            style={styles.seeAll}
          />
        )}
      </View>
      {items.length > 0 && (
        <PhotoRow
          items={items.slice(0, PHOTO_COUNT)}
          columnCount={PHOTO_COUNT}
          onPress={setViewedItem}
        />
      )}
      {items.length === 0 && !query.items && <QueryFallback query={query} />}
      {items.length === 0 && query.items && (
        <View style={styles.empty}>
          <Text color={colors.textSecondary}>{t('photos.empty.title')}</Text>
          <Button
            variant="tonal"
            icon="camera-outline"
            label={t('photos.empty.action')}
            onPress={() => setIsAdding(true)}
          />
        </View>
      )}
      {viewedItem && (
        <PhotoViewer
          items={items}
          initialItem={viewedItem}
          onEndReached={query.fetchNextPage}
          onClose={() => setViewedItem(undefined)}
        />
      )}
      {isAdding && (
        <AddPhotosFlow customer={customer} onClose={() => setIsAdding(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  seeAll: { marginRight: -spacing.lg },
  empty: { gap: spacing.md },
});
