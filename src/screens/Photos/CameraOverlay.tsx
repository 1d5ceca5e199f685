import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AlignmentOverlay } from './AlignmentOverlay';
import { CameraProblemView } from './CameraProblemView';
import { CaptureDetailsSheet } from './CaptureDetailsSheet';
import { FullScreenOverlay } from './FullScreenOverlay';
import {
  BodyAreaPills,
  KindControl,
  type PhotoFormValues,
} from './PhotoFields';
import { formatBodyArea } from './photoItems';
import { ShutterBar } from './ShutterBar';
import { useCamera } from './useCamera';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppServices } from '../../services/AppServices';
import {
  MAX_PHOTOS_PER_BATCH,
  type PhotoBatch,
} from '../../services/uploads/enqueuePhotos';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import { colors, radius, spacing, useLayout } from '../../styles';

interface CameraOverlayProps {
  batch: PhotoBatch;
  onChangeValues(changes: Partial<PhotoFormValues>): void;
  onOpenLibrary(): void;
  onClose(): void;
}

export function CameraOverlay({
  batch,
  onChangeValues,
  onOpenLibrary,
  onClose,
}: CameraOverlayProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isCompact } = useLayout();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const { CameraView } = useAppServices().device.images;
  const camera = useCamera(batch);
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const { customerName, details } = batch;
  const savedCount = camera.capturedIds.length;
  const isAtLimit = savedCount >= MAX_PHOTOS_PER_BATCH;
  const summary = [
    t(`photos.kinds.${details.kind}`),
    formatBodyArea(details.body_area),
    details.note,
  ];

  function closeCamera() {
    // Closing during a save would hide its failure.
    if (camera.isSaving) {
      return;
    }
    if (savedCount > 0) {
      dispatch(
        showToast({
          message: t('photos.added', { count: savedCount, name: customerName }),
        }),
      );
    }
    onClose();
  }

  return (
    <>
      <FullScreenOverlay
        label={t('photos.capture.title', { name: customerName })}
        title={customerName}
        subtitle={summary.filter(Boolean).join(' · ')}
        onClose={closeCamera}
        actions={
          <>
            <Button
              variant="onBand"
              icon="pencil-outline"
              iconOnly={isCompact}
              label={t('photos.capture.editDetails')}
              onPress={() => setIsEditingDetails(true)}
            />
            <Button
              variant="onBand"
              icon="image-multiple-outline"
              iconOnly={isCompact}
              label={t('photos.library')}
              onPress={() => camera.isSaving || onOpenLibrary()}
            />
          </>
        }
      >
        {camera.problem ? (
          <CameraProblemView
            problem={camera.problem}
            onRetry={camera.restartCamera}
            onOpenLibrary={onOpenLibrary}
          />
        ) : (
          <View style={[styles.body, isLandscape && styles.row]}>
            <View style={styles.body}>
              <View style={styles.preview}>
                {camera.isActive && <CameraView {...camera.viewProps} />}
                {details.body_area.trim() !== '' && (
                  <AlignmentOverlay
                    customerId={details.customer_id}
                    bodyArea={details.body_area}
                    excludedIds={camera.capturedIds}
                  />
                )}
              </View>
              {camera.captureFailure && (
                <Notice
                  message={t(`photos.failures.${camera.captureFailure}`)}
                />
              )}
              {isAtLimit && (
                <Notice
                  tone="info"
                  icon="information-outline"
                  message={t('photos.capture.limitReached', {
                    maximum: MAX_PHOTOS_PER_BATCH,
                  })}
                />
              )}
              <View style={[styles.controls, !isCompact && styles.row]}>
                <KindControl
                  value={details.kind}
                  onChange={kind => onChangeValues({ kind })}
                />
                <ScrollView
                  horizontal
                  showsHorizontalScrollIndicator={false}
                  contentContainerStyle={styles.pills}
                >
                  <BodyAreaPills
                    value={details.body_area}
                    onChange={bodyArea =>
                      onChangeValues({ body_area: bodyArea })
                    }
                  />
                </ScrollView>
              </View>
            </View>
            <ShutterBar
              isVertical={isLandscape}
              capturedIds={camera.capturedIds}
              isDisabled={!camera.isReady || isAtLimit}
              isSaving={camera.isSaving}
              onCapture={camera.capturePhoto}
              onDone={closeCamera}
            />
          </View>
        )}
      </FullScreenOverlay>
      {isEditingDetails && (
        <CaptureDetailsSheet
          values={details}
          onChange={onChangeValues}
          onClose={() => setIsEditingDetails(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, minWidth: 0, gap: spacing.md },
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.photoBackground,
  },
  controls: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.lg },
  pills: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
});
