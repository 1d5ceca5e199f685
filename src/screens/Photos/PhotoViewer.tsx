import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DeletePhotoDialog } from './DeletePhotoDialog';
import { FullScreenOverlay } from './FullScreenOverlay';
import { PhotoEditor } from './PhotoEditor';
import { FullSizeImage } from './PhotoImage';
import {
  formatBodyArea,
  formatPhotoDate,
  isStoredPhoto,
  type PhotoItem,
} from './photoItems';
import { UploadControls } from './UploadControls';
import { ZoomableImage } from './ZoomableImage';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { Photo } from '../../services/api';
import type { PagedQuery } from '../../services/api/usePagedQuery';
import { useClinicTimezone, useClinicToday } from '../../store/hooks';
import { colors, spacing } from '../../styles';
import { toClinicTime } from '../../utils/clinicTime';

const PREFETCH_DISTANCE = 5;

interface PhotoViewerProps {
  items: PhotoItem[];
  initialPhotoId: string;
  /** The source of `items`, if it has pages. */
  query?: PagedQuery<Photo>;
  onDeleted?(id: string): void;
  onClose(): void;
}

/** Mounts one full-size photo at a time. It closes when that photo leaves `items`. */
export function PhotoViewer({
  items,
  initialPhotoId,
  query,
  onDeleted,
  onClose,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const today = useClinicToday();
  const timezone = useClinicTimezone();
  const [currentId, setCurrentId] = useState(initialPhotoId);
  const [dialog, setDialog] = useState<'edit' | 'delete'>();
  const index = items.findIndex(({ id }) => id === currentId);
  const item = items[index];

  useEffect(() => {
    if (!item) {
      onClose();
    }
  }, [item, onClose]);

  if (!item) {
    return null;
  }

  function moveBy(step: number) {
    setCurrentId(items[index + step]?.id ?? currentId);
    if (index + PREFETCH_DISTANCE >= items.length) {
      query?.fetchNextPage();
    }
  }

  function finishDeletion() {
    onDeleted?.(currentId);
    onClose();
  }

  const photo = isStoredPhoto(item) ? item : undefined;
  const headerFacts = [
    `${formatPhotoDate(item.taken_on, today)}, ${toClinicTime(item.taken_at, timezone)}`,
    t(`photos.kinds.${item.kind}`),
  ];
  const footerFacts = [
    t(
      query?.hasNextPage
        ? 'photos.viewer.position'
        : 'photos.viewer.positionOfTotal',
      { position: index + 1, total: items.length },
    ),
    photo?.photographer_name &&
      t('photos.viewer.photographer', { name: photo.photographer_name }),
  ];
  return (
    <>
      <FullScreenOverlay
        label={t('photos.viewer.title')}
        title={formatBodyArea(item.body_area)}
        subtitle={headerFacts.join(' · ')}
        onClose={onClose}
        actions={
          photo && (
            <>
              <Button
                variant="onBand"
                icon="pencil-outline"
                iconOnly
                label={t('photos.viewer.edit')}
                onPress={() => setDialog('edit')}
              />
              <Button
                variant="onBand"
                icon="trash-can-outline"
                iconOnly
                label={t('photos.viewer.delete')}
                onPress={() => setDialog('delete')}
              />
            </>
          )
        }
      >
        <ZoomableImage key={item.id} onSwipe={moveBy}>
          <FullSizeImage photoId={item.id} />
        </ZoomableImage>
        {!photo && (
          <Card>
            <UploadControls photoId={item.id} onDiscarded={finishDeletion} />
          </Card>
        )}
        <View style={styles.footer}>
          <Button
            variant="onBand"
            icon="chevron-left"
            iconOnly
            label={t('photos.viewer.previous')}
            disabled={index === 0}
            style={index === 0 && styles.dimmed}
            onPress={() => moveBy(-1)}
          />
          <ScrollView style={styles.caption}>
            {item.note !== '' && (
              <Text color={colors.onPrimary} style={styles.centered}>
                {item.note}
              </Text>
            )}
            <Text
              variant="caption"
              color={colors.onDarkSecondary}
              style={styles.centered}
            >
              {footerFacts.filter(Boolean).join(' · ')}
            </Text>
          </ScrollView>
          <Button
            variant="onBand"
            icon="chevron-right"
            iconOnly
            label={t('photos.viewer.next')}
            disabled={index === items.length - 1}
            style={index === items.length - 1 && styles.dimmed}
            onPress={() => moveBy(1)}
          />
        </View>
      </FullScreenOverlay>
      {photo && dialog === 'edit' && (
        <PhotoEditor photo={photo} onClose={() => setDialog(undefined)} />
      )}
      {photo && dialog === 'delete' && (
        <DeletePhotoDialog
          photo={photo}
          onDeleted={finishDeletion}
          onClose={() => setDialog(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dimmed: { opacity: 0.25 },
  caption: { flex: 1, maxHeight: 120 },
  centered: { textAlign: 'center' },
});
