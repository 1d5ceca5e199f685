import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoFields, validatePhotoForm } from './PhotoFields';
import { moveToDate } from './photoItems';
import { useAppActivation } from './useAppActivation';
import { DateField } from '../../components/DateField';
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
import {
  useAppDispatch,
  useAppSelector,
  useClinicTimezone,
  useClinicToday,
} from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import { colors } from '../../styles';
import type { IsoDate } from '../../utils/dates';

type LibraryFormValues = PhotoBatch['details'] & { date: IsoDate };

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
  const today = useClinicToday();
  const timezone = useClinicTimezone();
  const currentMinute = useAppSelector(state => state.clock.currentMinute);
  const [isDenied, setIsDenied] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  useAppActivation(() => setIsDenied(false));

  async function importPhotos({ date, ...details }: LibraryFormValues) {
    if (await isDiskFull(device.files)) {
      setFailureMessage(t('photos.failures.disk_full'));
      return;
    }
    const pickedImages = await device.images.pickImages(MAX_PHOTOS_PER_BATCH);
    setIsDenied(pickedImages === 'denied');
    if (pickedImages === 'denied' || pickedImages.length === 0) {
      return;
    }
    setIsSaving(true);
    const defaultTakenAt =
      date === today ? undefined : moveToDate(currentMinute, date, timezone);
    const {
      queuedIds,
      failures: [failure],
    } = await dispatch(
      enqueuePhotos(pickedImages, { ...batch, details, defaultTakenAt }),
    );
    if (failure) {
      const reason = t(`photos.failures.${failure}`);
      setFailureMessage(
        t('photos.import.partial', {
          queuedCount: queuedIds.length,
          totalCount: pickedImages.length,
          reason,
        }),
      );
    } else {
      dispatch(
        showToast({
          message: t('photos.added', {
            count: queuedIds.length,
            name: batch.customerName,
          }),
        }),
      );
      onClose();
    }
  }

  const form = useFormik<LibraryFormValues>({
    initialValues: { ...batch.details, date: today },
    validate: validatePhotoForm,
    onSubmit(values) {
      setFailureMessage(undefined);
      return importPhotos(values)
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
      <DateField
        label={t('photos.fields.date')}
        hint={t('photos.import.dateHint')}
        value={form.values.date}
        maxDate={today}
        onChange={date => form.setFieldValue('date', date)}
      />
      <PhotoFields form={form} />
    </Sheet>
  );
}
