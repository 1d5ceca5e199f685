import { getISODay, parseISO } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';

import {
  assignLanes,
  getCoveringHours,
  type LanePosition,
  type MinuteRange,
  toMinutes,
} from './dayLayout';
import type { DaySchedule } from './useDaySchedule';
import type {
  Appointment,
  OpeningInterval,
  ScheduleEvent,
} from '../../services/api';
import { toClinicDate, toClinicTime } from '../../utils/clinicTime';
import type { IsoDate } from '../../utils/dates';

/** Shown on every day, even a closed one. */
const MIN_VISIBLE_HOURS = {
  start: toMinutes('08:00'),
  end: toMinutes('19:00'),
};

type EventRange = MinuteRange & { event: ScheduleEvent };
type AppointmentRange = MinuteRange & { appointment: Appointment };
export type GridBlock = (EventRange | AppointmentRange) & LanePosition;

export interface GridColumn {
  staffId: string;
  staffName: string;
  /** False for a former staff member, who has a column only while they have appointments. */
  isActive: boolean;
  blocks: GridBlock[];
}

export interface DayGridModel {
  hours: MinuteRange;
  openRanges: MinuteRange[];
  /** Clinic events and director absences, which span all columns. */
  bands: EventRange[];
  columns: GridColumn[];
}

/** Returns the minute of `date` that `instant` falls on, or the day's edge for another date. */
function toMinuteOfDate(instant: string, date: IsoDate, timezone: string) {
  const instantDate = toClinicDate(instant, timezone);
  if (instantDate === date) {
    return toMinutes(toClinicTime(instant, timezone));
  }
  return instantDate < date ? 0 : minutesInDay;
}

export function buildDayGridModel(
  schedule: DaySchedule,
  openingHours: OpeningInterval[],
  date: IsoDate,
  timezone: string,
): DayGridModel {
  const openRanges = openingHours
    .filter(interval => interval.iso_weekday === getISODay(parseISO(date)))
    .map(({ opens_at, closes_at }) => ({
      start: toMinutes(opens_at),
      end: toMinutes(closes_at),
    }));
  const appointments = schedule.appointments
    .filter(appointment => appointment.status !== 'cancelled')
    .map(appointment => {
      const start = toMinutes(toClinicTime(appointment.start_at, timezone));
      const end = Math.min(start + appointment.duration_min, minutesInDay);
      return { appointment, start, end };
    });
  const wholeEvents = schedule.events.map(event => ({
    event,
    start: toMinuteOfDate(event.start_at, date, timezone),
    end: toMinuteOfDate(event.end_at, date, timezone),
  }));
  const hours = getCoveringHours([
    MIN_VISIBLE_HOURS,
    ...openRanges,
    ...appointments,
    ...wholeEvents.filter(({ start, end }) => end - start < minutesInDay),
  ]);
  const events = wholeEvents.map(({ event, start, end }) => ({
    event,
    start: Math.max(start, hours.start),
    end: Math.min(end, hours.end),
  }));

  const namesByStaffId = new Map([
    ...schedule.staff.map(
      ({ id, display_name }) => [id, display_name] as const,
    ),
    ...appointments.map(
      ({ appointment }) =>
        [appointment.staff_id, appointment.staff_name] as const,
    ),
  ]);
  const columns = [...namesByStaffId].map(([staffId, staffName]) => ({
    staffId,
    staffName,
    isActive: schedule.staff.some(member => member.id === staffId),
    blocks: assignLanes<EventRange | AppointmentRange>([
      ...appointments.filter(
        ({ appointment }) => appointment.staff_id === staffId,
      ),
      ...events.filter(
        ({ event }) =>
          event.kind === 'personal' && event.owner_staff_id === staffId,
      ),
    ]),
  }));
  const bands = events.filter(({ event }) => event.kind !== 'personal');
  return { hours, openRanges, bands, columns };
}
