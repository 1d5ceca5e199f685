import type { FormikErrors } from 'formik';

import type { FormattedFields } from '../../components/ConflictNotice';
import type { Option } from '../../components/OptionsDialog';
import { i18n } from '../../i18n';
import {
  type Appointment,
  type CustomerSummary,
  schemas,
} from '../../services/api';
import {
  type ClockTime,
  toClinicDate,
  toClinicTime,
} from '../../utils/clinicTime';
import { formatIsoDate, type IsoDate } from '../../utils/dates';
import { validateTimeInput } from '../../utils/timeInput';
import { validateWithSchema } from '../../utils/validation';

const DEFAULT_DURATION_MIN = 30;

const bodySchema = schemas.UpdateAppointmentBody;
const textSchema = bodySchema.pick({ procedure_type: true, memo: true });

/** What a new appointment starts with. */
export interface AppointmentPrefill {
  customer?: CustomerSummary;
  date?: IsoDate;
  time?: ClockTime;
  staffId?: string | null;
  procedureType?: string;
  durationMin?: number;
  memo?: string;
}

export interface AppointmentValues {
  customer: CustomerSummary | null;
  procedure_type: string;
  /** Empty until chosen. */
  staff_id: string;
  date: IsoDate;
  /** As typed. */
  time: string;
  /** As typed, in minutes. */
  duration: string;
  memo: string;
}

/** Drops the other fields of a full record, so that the form's values compare equal to a saved appointment's. */
export function toCustomerSummary({
  id,
  chart_no,
  name,
  birth_date,
  phone,
}: CustomerSummary): CustomerSummary {
  return { id, chart_no, name, birth_date, phone };
}

export function buildInitialValues(
  prefill: AppointmentPrefill,
  today: IsoDate,
): AppointmentValues {
  return {
    customer: prefill.customer ? toCustomerSummary(prefill.customer) : null,
    procedure_type: prefill.procedureType ?? '',
    staff_id: prefill.staffId ?? '',
    date: prefill.date ?? today,
    time: prefill.time ?? '',
    duration: String(prefill.durationMin ?? DEFAULT_DURATION_MIN),
    memo: prefill.memo ?? '',
  };
}

/** Copies everything but the date and time. */
export function buildRebookingPrefill(
  appointment: Appointment,
): AppointmentPrefill {
  return {
    customer: appointment.customer,
    staffId: appointment.staff_id,
    procedureType: appointment.procedure_type,
    durationMin: appointment.duration_min,
    memo: appointment.memo,
  };
}

export function toAppointmentValues(
  appointment: Appointment,
  timezone: string,
): AppointmentValues {
  return buildInitialValues(
    {
      ...buildRebookingPrefill(appointment),
      time: toClinicTime(appointment.start_at, timezone),
    },
    toClinicDate(appointment.start_at, timezone),
  );
}

export function formatAppointmentFields(
  values: AppointmentValues,
  staffOptions: Option<string>[],
): FormattedFields<AppointmentValues> {
  const { t } = i18n;
  const staff = staffOptions.find(option => option.value === values.staff_id);
  return {
    customer: {
      label: t('appointments.customer'),
      text: values.customer?.name ?? '',
    },
    procedure_type: {
      label: t('appointments.procedure'),
      text: values.procedure_type,
    },
    staff_id: { label: t('appointments.staff'), text: staff?.label ?? '' },
    date: {
      label: t('appointments.date'),
      text: formatIsoDate(values.date, 'short'),
    },
    time: { label: t('appointments.startTime'), text: values.time },
    duration: {
      label: t('appointments.durationWithUnit'),
      text: values.duration,
    },
    memo: { label: t('appointments.memo'), text: values.memo },
  };
}

/** Returns the typed duration in minutes, or null if the API would refuse it. */
export function parseDuration(input: string): number | null {
  const digits = /^\s*(\d+)\s*(?:m|mins?|minutes)?\s*$/i.exec(
    input.normalize('NFKC'),
  )?.[1];
  return bodySchema.shape.duration_min.safeParse(Number(digits)).data ?? null;
}

export function validateAppointment(
  values: AppointmentValues,
  timezone: string,
): FormikErrors<AppointmentValues> {
  const errors: FormikErrors<AppointmentValues> = validateWithSchema(
    textSchema,
    values,
  );
  const timeError = validateTimeInput(values.date, values.time, timezone);
  if (timeError) {
    errors.time = timeError;
  }
  if (values.procedure_type.trim() === '') {
    errors.procedure_type = i18n.t('appointments.validation.procedure');
  }
  if (values.staff_id === '') {
    errors.staff_id = i18n.t('appointments.validation.staff');
  }
  if (parseDuration(values.duration) === null) {
    errors.duration = i18n.t('appointments.validation.duration');
  }
  return errors;
}
