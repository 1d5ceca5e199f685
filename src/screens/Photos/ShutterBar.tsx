import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Thumbnail } from './PhotoImage';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_PHOTOS_PER_BATCH } from '../../services/uploads/enqueuePhotos';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../styles';

const SHUTTER_SIZE = 76;

interface ShutterBarProps {
  capturedIds: string[];
  isVertical: boolean;
  isDisabled: boolean;
  isSaving: boolean;
  onCapture(): void;
  onDone(): void;
}

export function ShutterBar({
  capturedIds,
  isVertical,
  isDisabled,
  isSaving,
  onCapture,
  onDone,
}: ShutterBarProps) {
  const { t } = useTranslation();
  const lastId = capturedIds[capturedIds.length - 1];
  const direction = isVertical ? styles.column : styles.row;
  return (
    <View style={[styles.bar, direction]}>
      <View style={[styles.side, direction]}>
        {lastId && (
          <View style={styles.thumbnail}>
            <Thumbnail key={lastId} photoId={lastId} />
          </View>
        )}
        <Text
          variant="caption"
          color={colors.onDarkSecondary}
          aria-live="polite"
          style={styles.count}
        >
          {t('photos.capture.count', {
            count: capturedIds.length,
            maximum: MAX_PHOTOS_PER_BATCH,
          })}
        </Text>
      </View>
      <Touchable
        aria-label={t('photos.capture.shutter')}
        disabled={isDisabled || isSaving}
        onPress={onCapture}
        style={[styles.shutter, isDisabled && styles.disabled]}
      >
        <View style={styles.shutterCenter}>
          {isSaving && <ActivityIndicator aria-hidden color={colors.primary} />}
        </View>
      </Touchable>
      <View style={[styles.side, direction, styles.end]}>
        <Button
          variant="tonal"
          icon="check"
          label={t('photos.capture.done')}
          disabled={isSaving}
          onPress={onDone}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flexDirection: 'column' },
  bar: { alignItems: 'center', gap: spacing.md },
  side: { flex: 1, alignItems: 'center', gap: spacing.sm },
  end: { justifyContent: 'flex-end' },
  count: { flexShrink: 1 },
  thumbnail: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.pill,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.4 },
});
