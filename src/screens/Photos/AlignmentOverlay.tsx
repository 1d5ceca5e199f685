import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImageLayer } from './PhotoImage';
import { formatPhotoDate, type PhotoItem } from './photoItems';
import { SliderArea } from './SliderArea';
import { usePhotoImage } from './usePhotoImage';
import { usePhotoItems } from './usePhotoItems';
import { Text } from '../../components/Text';
import { useClinicToday } from '../../store/hooks';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../styles';

const INITIAL_OPACITY_PERCENT = 35;
const THUMB_SIZE = 22;

function TranslucentPhoto({ item }: { item: PhotoItem }) {
  const { t } = useTranslation();
  const today = useClinicToday();
  const [percent, setPercent] = useState(INITIAL_OPACITY_PERCENT);
  const { uri } = usePhotoImage(item.id, 'image');
  if (!uri) {
    return null;
  }
  return (
    <>
      <View style={styles.photo}>
        <ImageLayer uri={uri} resizeMode="contain" opacity={percent / 100} />
      </View>
      <View style={styles.control}>
        <Text
          variant="captionStrong"
          color={colors.onPrimary}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {t('photos.capture.overlay', {
            date: formatPhotoDate(item.taken_on, today),
          })}
        </Text>
        <SliderArea
          label={t('photos.capture.overlayOpacity')}
          percent={percent}
          onChange={setPercent}
          style={styles.slider}
        >
          <View style={styles.track} />
          <View style={[styles.thumb, { left: `${percent}%` }]} />
        </SliderArea>
      </View>
    </>
  );
}

interface AlignmentOverlayProps {
  customerId: string;
  bodyArea: string;
  /** The photos just taken, which are not a reference for lining up. */
  excludedIds: string[];
}

/** Lays the previous photo of `bodyArea`, if there is one, over the camera's preview. */
export function AlignmentOverlay({
  customerId,
  bodyArea,
  excludedIds,
}: AlignmentOverlayProps) {
  const { items } = usePhotoItems(customerId, { bodyArea });
  const previousItem = items.find(({ id }) => !excludedIds.includes(id));
  return (
    previousItem && (
      <TranslucentPhoto key={previousItem.id} item={previousItem} />
    )
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  control: {
    maxWidth: '94%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    marginBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxl,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  label: { flexShrink: 1 },
  slider: { width: 140, height: MIN_TOUCH_SIZE },
  track: {
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.onDarkAccent,
  },
});
