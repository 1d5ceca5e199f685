import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoFields, validatePhotoForm } from './PhotoFields';
import { useAppActivation } from './useAppActivation';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppServices } from '../../services/AppServices';
import {
  enqueuePhotos,
  isDiskFull,
  MAX_PHOTOS_PER_BATCH,
  type PhotoBatch,
} from '../../services/uploads/enqueuePhotos';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import { colors } from '../../styles';

/** Takes the details before opening the picker, so that each picked image is encrypted at once. */
export function LibrarySheet({
  batch,
  onClose,
}: {
  batch: PhotoBatch;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useAppServices();
  const [isDenied, setIsDenied] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  useAppActivation(() => setIsDenied(false));

  async function importPhotos(details: PhotoBatch['details']) {
    if (await isDiskFull(device.files)) {
      setFailureMessage(t('photos.failures.disk_full'));
      return;
    }
    const uris = await device.images.pickImages(MAX_PHOTOS_PER_BATCH);
    setIsDenied(uris === 'denied');
    if (uris === 'denied' || uris.length === 0) {
      return;
    }
    setIsSaving(true);
    const {
      queuedIds,
      failures: [failure],
    } = await dispatch(enqueuePhotos(uris, { ...batch, details }));
    if (failure) {
      const reason = t(`photos.failures.${failure}`);
      setFailureMessage(
        t('photos.import.partial', {
          queuedCount: queuedIds.length,
          totalCount: uris.length,
          reason,
        }),
      );
    } else {
      dispatch(
        showToast({
          message: t('photos.import.added', {
            count: queuedIds.length,
            name: batch.customerName,
          }),
        }),
      );
      onClose();
    }
  }

  const form = useFormik({
    initialValues: batch.details,
    validate: validatePhotoForm,
    onSubmit(details) {
      setFailureMessage(undefined);
      return importPhotos(details)
        .catch(() => setFailureMessage(t('photos.failures.picker_failed')))
        .finally(() => setIsSaving(false));
    },
  });

  return (
    <Sheet
      title={t('photos.import.title')}
      isDirty={form.dirty && !isSaving}
      // Closing during a save would hide its failure.
      onClose={() => isSaving || onClose()}
      action={{
        label: t('photos.import.choose'),
        onPress: form.submitForm,
        loading: form.isSubmitting,
      }}
      notice={
        <>
          {isDenied && (
            <Notice
              tone="warning"
              icon="image-off-outline"
              message={t('photos.failures.denied')}
              action={{
                label: t('photos.openSettings'),
                onPress: device.openSettings,
              }}
            />
          )}
          {failureMessage !== undefined && <Notice message={failureMessage} />}
        </>
      }
    >
      <Text color={colors.textSecondary}>
        {t('photos.import.message', {
          name: batch.customerName,
          maximum: MAX_PHOTOS_PER_BATCH,
        })}
      </Text>
      <PhotoFields form={form} />
    </Sheet>
  );
}
