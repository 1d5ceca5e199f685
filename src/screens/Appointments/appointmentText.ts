import { millisecondsInMinute } from 'date-fns/constants';

import { i18n } from '../../i18n';
import type {
  Appointment,
  AppointmentStatus,
  Overlap,
  ScheduleEvent,
} from '../../services/api';
import { type Tone, visitStatusTones } from '../../styles';
import { formatTimeRange, toClinicDate } from '../../utils/clinicTime';
import { formatIsoDate } from '../../utils/dates';
import { formatEventPeriod } from '../../utils/formatEventPeriod';

export type AppointmentPeriod = Pick<Appointment, 'start_at' | 'duration_min'>;

const STATUS_TONES: Record<AppointmentStatus, Tone> = {
  booked: 'neutral',
  arrived: 'success',
  cancelled: 'error',
  no_show: 'error',
};

/** The appointment's status or, once the customer has arrived, the visit's. */
export function describeStatus({
  status,
  visit_status,
}: Pick<Appointment, 'status' | 'visit_status'>): {
  label: string;
  tone: Tone;
} {
  return status === 'arrived' && visit_status
    ? {
        label: i18n.t(`common.visitStatuses.${visit_status}`),
        tone: visitStatusTones[visit_status],
      }
    : {
        label: i18n.t(`appointments.statuses.${status}`),
        tone: STATUS_TONES[status],
      };
}

export function formatAppointmentTimes(
  { start_at, duration_min }: AppointmentPeriod,
  timezone: string,
): string {
  const endMs = Date.parse(start_at) + duration_min * millisecondsInMinute;
  return formatTimeRange(start_at, endMs, timezone);
}

/** Such as "Minji Kim · Wed, 27 Jan, 15:30 – 16:30". */
export function describeAppointment(
  customerName: string,
  period: AppointmentPeriod,
  timezone: string,
): string {
  const date = formatIsoDate(toClinicDate(period.start_at, timezone), 'short');
  return `${customerName} · ${date}, ${formatAppointmentTimes(period, timezone)}`;
}

function formatPeriodInSentence(
  item: Overlap | ScheduleEvent,
  timezone: string,
): string {
  const period = formatEventPeriod(item, timezone);
  return period === i18n.t('common.allDay')
    ? i18n.t('appointments.availability.allDay')
    : period;
}

export function describeConflict(
  event: ScheduleEvent,
  timezone: string,
): string {
  const kind = event.kind === 'director_absence' ? event.kind : 'clinic_event';
  return i18n.t(`appointments.availability.${kind}`, {
    title: event.title,
    period: formatPeriodInSentence(event, timezone),
  });
}

export function describeOverlap(overlap: Overlap, timezone: string): string {
  return i18n.t(`appointments.availability.${overlap.kind}`, {
    title: overlap.title,
    staff_name: overlap.staff_name,
    period: formatPeriodInSentence(overlap, timezone),
  });
}
