import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isStoredPhoto } from './photoItems';
import { PhotoRow } from './PhotoTile';
import { usePhotoItems } from './usePhotoItems';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import { useGetPhotoFilterOptionsQuery } from '../../services/api';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles';

const PHOTO_COUNT = 3;

interface LatestPhotosProps {
  customerId: string;
  onViewPhoto(photoId: string): void;
  onAddPhotos(): void;
  onSeeAll(): void;
}

export function LatestPhotos({
  customerId,
  onViewPhoto,
  onAddPhotos,
  onSeeAll,
}: LatestPhotosProps) {
  const { t } = useTranslation();
  const { items, query } = usePhotoItems(customerId);
  const { currentData: summary } = useGetPhotoFilterOptionsQuery({
    id: customerId,
  });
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
              summary && items.length > PHOTO_COUNT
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
          onPress={item => onViewPhoto(item.id)}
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
            onPress={onAddPhotos}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingTop: spacing.xs },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  seeAll: { marginRight: -spacing.lg },
  empty: { gap: spacing.md },
});
