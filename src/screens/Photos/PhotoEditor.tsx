import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { PhotoFields, validatePhotoForm } from './PhotoFields';
import { formatPhotoDate, moveToDate } from './photoItems';
import type { FormattedFields } from '../../components/ConflictNotice';
import { DateField } from '../../components/DateField';
import { EditorSheet } from '../../components/EditorSheet';
import {
  type Photo,
  type PhotoDetails,
  useLazyGetPhotoQuery,
  useUpdatePhotoMutation,
} from '../../services/api';
import { useSaveRecord } from '../../services/api/useSaveRecord';
import {
  useAppDispatch,
  useClinicTimezone,
  useClinicToday,
} from '../../store/hooks';
import { uploadRemoved } from '../../store/uploadsSlice';
import { toClinicDate } from '../../utils/clinicTime';

function toFormValues({
  kind,
  body_area,
  note,
  taken_at,
}: Photo): PhotoDetails {
  return { kind, body_area, note, taken_at };
}

export function PhotoEditor({
  photo,
  onClose,
}: {
  photo: Photo;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timezone = useClinicTimezone();
  const today = useClinicToday();
  const [updatePhoto] = useUpdatePhotoMutation();
  const [getPhoto] = useLazyGetPhotoQuery();
  const { saveRecord, reloadRecord, error } = useSaveRecord({
    record: photo,
    toFormValues,
    updateRecord: (id, updatedAt, photoDetails) =>
      updatePhoto({
        id,
        'If-Unmodified-Since': updatedAt,
        photoDetails,
      }).unwrap(),
    fetchRecord: id => getPhoto({ id }).unwrap(),
  });
  const form = useFormik({
    initialValues: toFormValues(photo),
    validate: validatePhotoForm,
    async onSubmit(values) {
      if (await saveRecord(values)) {
        // A finished upload's copy of the record is now out of date.
        dispatch(uploadRemoved(photo.id));
        onClose();
      }
    },
  });

  function formatFields(values: PhotoDetails): FormattedFields<PhotoDetails> {
    return {
      kind: {
        label: t('photos.fields.kind'),
        text: t(`photos.kinds.${values.kind}`),
      },
      body_area: { label: t('photos.fields.bodyArea'), text: values.body_area },
      note: { label: t('photos.fields.note'), text: values.note },
      taken_at: {
        label: t('photos.fields.date'),
        text: formatPhotoDate(toClinicDate(values.taken_at, timezone), today),
      },
    };
  }

  return (
    <EditorSheet
      title={t('photos.viewer.edit')}
      form={form}
      formatFields={formatFields}
      error={error}
      onReload={() => reloadRecord(form)}
      onClose={onClose}
    >
      <DateField
        label={t('photos.fields.date')}
        value={toClinicDate(form.values.taken_at, timezone)}
        maxDate={today}
        onChange={date =>
          form.setFieldValue(
            'taken_at',
            moveToDate(form.values.taken_at, date, timezone),
          )
        }
      />
      <PhotoFields form={form} />
    </EditorSheet>
  );
}
