import type { FormikErrors } from 'formik';

import type { FormattedFields } from '../../components/ConflictNotice';
import { i18n } from '../../i18n';
import {
  type ScheduleEvent,
  type ScheduleEventDetails,
  type ScheduleEventKind,
  schemas,
} from '../../services/api';
import { toClinicDate, toClinicTime } from '../../utils/clinicTime';
import { formatIsoDate, type IsoDate } from '../../utils/dates';
import { parseTimeInput } from '../../utils/parseTimeInput';
import { resolveTimeInput, validateTimeInput } from '../../utils/timeInput';
import { validateWithSchema } from '../../utils/validation';

/** The server extends an all-day period to whole days. Daylight saving may skip midnight, but not noon. */
const ALL_DAY_TIMES = { start_time: '12:00', end_time: '13:00' };
const NO_TIMES = { start_time: '', end_time: '' };

const titleSchema = schemas.UpdateScheduleEventBody.pick({ title: true });

export interface EventValues {
  kind: ScheduleEventKind;
  title: string;
  all_day: boolean;
  start_date: IsoDate;
  /** As typed. */
  start_time: string;
  /** Inclusive for an all-day event. */
  end_date: IsoDate;
  end_time: string;
}

export function buildNewEventValues(
  kind: ScheduleEventKind,
  date: IsoDate,
): EventValues {
  return {
    kind,
    title: '',
    all_day: false,
    start_date: date,
    end_date: date,
    ...NO_TIMES,
  };
}

export function toEventValues(
  { kind, title, all_day, start_at, end_at }: ScheduleEvent,
  timezone: string,
): EventValues {
  return normalizeEventValues({
    kind,
    title,
    all_day,
    start_date: toClinicDate(start_at, timezone),
    start_time: toClinicTime(start_at, timezone),
    end_date: toClinicDate(all_day ? Date.parse(end_at) - 1 : end_at, timezone),
    end_time: toClinicTime(end_at, timezone),
  });
}

export function formatEventFields(
  values: EventValues,
): FormattedFields<EventValues> {
  const { t } = i18n;
  return {
    kind: {
      label: t('schedule.kind'),
      text: t(`schedule.kinds.${values.kind}`),
    },
    title: { label: t('schedule.title'), text: values.title },
    all_day: {
      label: t('schedule.length'),
      text: t(values.all_day ? 'common.allDay' : 'schedule.timed'),
    },
    start_date: {
      label: t('schedule.startDate'),
      text: formatIsoDate(values.start_date, 'short'),
    },
    start_time: { label: t('schedule.startTime'), text: values.start_time },
    end_date: {
      label: t('schedule.endDate'),
      text: formatIsoDate(values.end_date, 'short'),
    },
    end_time: { label: t('schedule.endTime'), text: values.end_time },
  };
}

/** Returns the values as they read back after a save. */
export function normalizeEventValues(values: EventValues): EventValues {
  if (values.all_day) {
    return { ...values, ...NO_TIMES };
  }
  return {
    ...values,
    start_time: parseTimeInput(values.start_time) ?? values.start_time,
    end_time: parseTimeInput(values.end_time) ?? values.end_time,
  };
}

/** Requires valid times. A time that still matches `storedEvent` keeps its exact instant. */
export function buildEventBody(
  values: EventValues,
  timezone: string,
  storedEvent?: ScheduleEvent,
): ScheduleEventDetails {
  const { start_time, end_time } = values.all_day ? ALL_DAY_TIMES : values;
  const start_at = resolveTimeInput(values.start_date, start_time, timezone, [
    storedEvent?.start_at,
  ]);
  const end_at = resolveTimeInput(values.end_date, end_time, timezone, [
    storedEvent?.end_at,
  ]);
  if (start_at === null || end_at === null) {
    throw new Error('buildEventBody requires a valid start_time and end_time');
  }
  return {
    kind: values.kind,
    title: values.title,
    all_day: values.all_day,
    start_at,
    end_at,
  };
}

export function validateEvent(
  values: EventValues,
  timezone: string,
  storedEvent?: ScheduleEvent,
): FormikErrors<EventValues> {
  const errors: FormikErrors<EventValues> = validateWithSchema(
    titleSchema,
    values,
  );
  const times = values.all_day ? ALL_DAY_TIMES : values;
  const start_time = validateTimeInput(
    values.start_date,
    times.start_time,
    timezone,
  );
  const end_time = validateTimeInput(values.end_date, times.end_time, timezone);
  if (start_time || end_time) {
    return { ...errors, start_time, end_time };
  }
  const { start_at, end_at } = buildEventBody(values, timezone, storedEvent);
  if (Date.parse(end_at) <= Date.parse(start_at)) {
    errors[values.end_date < values.start_date ? 'end_date' : 'end_time'] =
      i18n.t('schedule.endBeforeStart');
  }
  return errors;
}
