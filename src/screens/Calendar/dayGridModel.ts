import { getISODay, parseISO } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';

import { listBookableStaff } from './bookableStaff';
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

/** Returns the part of the period that lies on `date`. `end` is 0 if the period ends before it. */
function toMinuteRange(
  { start_at, end_at }: { start_at: string; end_at: string },
  date: IsoDate,
  timezone: string,
): MinuteRange {
  const start = toMinuteOfDate(start_at, date, timezone);
  // When daylight saving ends, the wall clock can read earlier at the end than at the start.
  return {
    start,
    end: Math.max(start, toMinuteOfDate(end_at, date, timezone)),
  };
}

/** `schedule.appointments` may include the previous date's, which are drawn if they pass midnight. */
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
    .map(appointment => ({
      appointment,
      ...toMinuteRange(appointment, date, timezone),
    }))
    .filter(({ end }) => end > 0);
  const wholeEvents = schedule.events.map(event => ({
    event,
    ...toMinuteRange(event, date, timezone),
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
  const bookableIds = listBookableStaff(schedule.staff).map(({ id }) => id);
  const columns = [...namesByStaffId]
    .map(([staffId, staffName]) => ({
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
    }))
    .filter(
      ({ staffId, blocks }) =>
        blocks.length > 0 || bookableIds.includes(staffId),
    );
  const bands = events.filter(({ event }) => event.kind !== 'personal');
  return { hours, openRanges, bands, columns };
}
