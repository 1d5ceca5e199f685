import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import {
  PhotoFields,
  type PhotoFormValues,
  validatePhotoForm,
} from './PhotoFields';
import { Sheet } from '../../components/Sheet';

interface CaptureDetailsSheetProps {
  values: PhotoFormValues;
  onChange(values: PhotoFormValues): void;
  onClose(): void;
}

/** Edits the details that the camera's next photos take. */
export function CaptureDetailsSheet({
  values: { kind, body_area, note },
  onChange,
  onClose,
}: CaptureDetailsSheetProps) {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { kind, body_area, note },
    validate: validatePhotoForm,
    onSubmit(values) {
      onChange(values);
      onClose();
    },
  });
  return (
    <Sheet
      title={t('photos.capture.details')}
      isDirty={form.dirty}
      onClose={onClose}
      action={{ label: t('photos.capture.apply'), onPress: form.submitForm }}
    >
      <PhotoFields form={form} />
    </Sheet>
  );
}
