import { listBookableStaff } from './bookableStaff';
import type { DaySchedule } from './useDaySchedule';
import type {
  Appointment,
  FreeInterval,
  ScheduleEvent,
} from '../../services/api';

export type DayListItem = { key: string; startAt: string } & (
  | { type: 'event'; event: ScheduleEvent }
  | { type: 'appointment'; appointment: Appointment }
  | { type: 'free'; interval: FreeInterval; staffName: string }
);

export function isDischarged(item: DayListItem): boolean {
  return (
    item.type === 'appointment' &&
    item.appointment.visit_status === 'discharged'
  );
}

/** Merges a day's events, appointments and free intervals by start time. */
export function listDayItems(
  { appointments, events, staff }: DaySchedule,
  freeIntervals: FreeInterval[],
): DayListItem[] {
  const items: DayListItem[] = [
    ...events.map(event => ({
      type: 'event' as const,
      key: event.id,
      startAt: event.start_at,
      event,
    })),
    ...appointments.map(appointment => ({
      type: 'appointment' as const,
      key: appointment.id,
      startAt: appointment.start_at,
      appointment,
    })),
    ...listBookableStaff(staff).flatMap(member =>
      freeIntervals
        .filter(interval => interval.staff_id === member.id)
        .map(interval => ({
          type: 'free' as const,
          key: `${member.id} ${interval.start_at}`,
          startAt: interval.start_at,
          interval,
          staffName: member.display_name,
        })),
    ),
  ];
  return items.sort(
    (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
  );
}
