import { type FormikProps, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AppointmentPeriod, describeOverlap } from './appointmentText';
import {
  type AppointmentPrefill,
  type AppointmentValues,
  buildInitialValues,
  parseDuration,
  toAppointmentValues,
  validateAppointment,
} from './formValues';
import {
  type ApiError,
  type Appointment,
  type AppointmentDetails,
  type Overlap,
  type SavedAppointment,
  useCreateAppointmentMutation,
  useLazyGetAppointmentQuery,
  useUpdateAppointmentMutation,
} from '../../services/api';
import { useSaveRecord } from '../../services/api/useSaveRecord';
import {
  useAppDispatch,
  useClinicTimezone,
  useClinicToday,
} from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import { toClinicDate, toClinicTime } from '../../utils/clinicTime';
import { formatIsoDate } from '../../utils/dates';
import { resolveTimeInput } from '../../utils/timeInput';

type AppointmentRecord = Appointment & { overlaps?: Overlap[] };

interface AppointmentFormOptions {
  appointment: Appointment | undefined;
  prefill: AppointmentPrefill;
  onSaved(): void;
}

interface AppointmentFormState {
  form: FormikProps<AppointmentValues>;
  /** Null while the start time or the duration is invalid. */
  period: AppointmentPeriod | null;
  error: ApiError | undefined;
  clearError(): void;
  reloadAppointment(): void;
  selectSlot(startAt: string): void;
  /** Saves with `override_conflict`, which applies until the period changes. */
  overrideConflict(): void;
}

function toRecord({
  appointment,
  overlaps,
}: SavedAppointment): AppointmentRecord {
  return { ...appointment, overlaps };
}

export function useAppointmentForm({
  appointment,
  prefill,
  onSaved,
}: AppointmentFormOptions): AppointmentFormState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timezone = useClinicTimezone();
  const today = useClinicToday();
  const [createAppointment] = useCreateAppointmentMutation();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const [fetchAppointment] = useLazyGetAppointmentQuery();
  const [selectedSlot, setSelectedSlot] = useState<string>();
  const overriddenPeriod = useRef<AppointmentPeriod | null>(null);

  function getPeriod(values: AppointmentValues): AppointmentPeriod | null {
    const start_at = resolveTimeInput(values.date, values.time, timezone, [
      selectedSlot,
      appointment?.start_at,
    ]);
    const duration_min = parseDuration(values.duration);
    return start_at && duration_min ? { start_at, duration_min } : null;
  }

  function buildBody(values: AppointmentValues): AppointmentDetails {
    const period = getPeriod(values);
    if (!period || !values.customer) {
      throw new Error('buildBody requires validated values');
    }
    return {
      ...period,
      customer_id: values.customer.id,
      staff_id: values.staff_id,
      procedure_type: values.procedure_type,
      memo: values.memo,
      override_conflict:
        period.start_at === overriddenPeriod.current?.start_at &&
        period.duration_min === overriddenPeriod.current.duration_min,
    };
  }

  const { saveRecord, reloadRecord, error, clearError } = useSaveRecord<
    AppointmentRecord,
    AppointmentValues
  >({
    record: appointment,
    toFormValues: record => toAppointmentValues(record, timezone),
    createRecord: (id, values) =>
      createAppointment({ newAppointment: { id, ...buildBody(values) } })
        .unwrap()
        .then(toRecord),
    updateRecord: (id, updatedAt, values) =>
      updateAppointment({
        id,
        'If-Unmodified-Since': updatedAt,
        appointmentDetails: buildBody(values),
      })
        .unwrap()
        .then(toRecord),
    fetchRecord: id => fetchAppointment({ id }).unwrap(),
  });

  function showConfirmation({
    customer,
    start_at,
    overlaps = [],
  }: AppointmentRecord) {
    const confirmation = t(
      appointment ? 'appointments.changed' : 'appointments.booked',
      {
        name: customer.name,
        date: formatIsoDate(toClinicDate(start_at, timezone), 'short'),
        time: toClinicTime(start_at, timezone),
      },
    );
    // Another tablet may have booked the same time since the form checked it.
    const [overlap] = overlaps;
    const message = overlap
      ? `${confirmation} ${describeOverlap(overlap, timezone)}.`
      : confirmation;
    dispatch(showToast({ message }));
  }

  const form = useFormik<AppointmentValues>({
    initialValues: appointment
      ? toAppointmentValues(appointment, timezone)
      : buildInitialValues(prefill, today),
    validate: values => validateAppointment(values, timezone),
    async onSubmit(values) {
      // The stored spellings let saveRecord recognize an update whose response was lost.
      const { start_at, duration_min } = buildBody(values);
      const saved = await saveRecord({
        ...values,
        time: toClinicTime(start_at, timezone),
        duration: String(duration_min),
      });
      if (saved) {
        showConfirmation(saved);
        onSaved();
      }
    },
  });

  const period = getPeriod(form.values);
  return {
    form,
    period,
    error,
    clearError,
    reloadAppointment: () => reloadRecord(form),
    selectSlot(startAt) {
      setSelectedSlot(startAt);
      form.setValues({
        ...form.values,
        date: toClinicDate(startAt, timezone),
        time: toClinicTime(startAt, timezone),
      });
    },
    overrideConflict() {
      overriddenPeriod.current = period;
      form.submitForm();
    },
  };
}
