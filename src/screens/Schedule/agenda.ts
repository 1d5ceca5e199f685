import type { ScheduleEvent, ScheduleEventKind } from '../../services/api';
import { toClinicDate } from '../../utils/clinicTime';
import type { IsoDate } from '../../utils/dates';

export const EVENT_KINDS: ScheduleEventKind[] = [
  'clinic_event',
  'director_absence',
  'personal',
];

export interface EventFilter {
  /** Whose personal events to show. Null means everyone's. */
  staffId: string | null;
  /** Null means every kind. */
  kind: ScheduleEventKind | null;
}

/** An event with the inclusive range of clinic dates that it covers. */
export interface DatedEvent {
  event: ScheduleEvent;
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export interface AgendaDay {
  date: IsoDate;
  events: ScheduleEvent[];
}

export function matchesFilter(
  event: ScheduleEvent,
  { staffId, kind }: EventFilter,
): boolean {
  const isStaffMatch =
    event.kind !== 'personal' ||
    staffId === null ||
    event.owner_staff_id === staffId;
  return isStaffMatch && (kind === null || event.kind === kind);
}

export function toDatedEvent(
  event: ScheduleEvent,
  timezone: string,
): DatedEvent {
  return {
    event,
    firstDate: toClinicDate(event.start_at, timezone),
    lastDate: toClinicDate(Date.parse(event.end_at) - 1, timezone),
  };
}

/** Lists each event once, under its first date on or after `fromDate`. `datedEvents` is in start order. */
export function groupByDay(
  datedEvents: DatedEvent[],
  fromDate: IsoDate,
): AgendaDay[] {
  const eventsByDate = new Map<IsoDate, ScheduleEvent[]>();
  for (const { event, firstDate, lastDate } of datedEvents) {
    if (lastDate >= fromDate) {
      const date = firstDate > fromDate ? firstDate : fromDate;
      eventsByDate.set(date, [...(eventsByDate.get(date) ?? []), event]);
    }
  }
  return [...eventsByDate].map(([date, events]) => ({ date, events }));
}
