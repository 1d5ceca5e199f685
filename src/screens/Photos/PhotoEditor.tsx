import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { PhotoFields, validatePhotoForm } from './PhotoFields';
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
import { toClinicDate, toClinicTime, toInstant } from '../../utils/clinicTime';
import type { IsoDate } from '../../utils/dates';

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
    createRecord: () =>
      Promise.reject(new Error('Only uploadPhoto creates a photo')),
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

  function changeDate(date: IsoDate) {
    const time = toClinicTime(form.values.taken_at, timezone);
    // Daylight saving skips some times on some dates, but never noon.
    form.setFieldValue(
      'taken_at',
      toInstant(date, time, timezone) ?? toInstant(date, '12:00', timezone),
    );
  }

  return (
    <EditorSheet
      title={t('photos.viewer.edit')}
      form={form}
      error={error}
      onReload={() => reloadRecord(form)}
      onClose={onClose}
    >
      <DateField
        label={t('photos.fields.date')}
        value={toClinicDate(form.values.taken_at, timezone)}
        maxDate={today}
        onChange={changeDate}
      />
      <PhotoFields form={form} />
    </EditorSheet>
  );
}
