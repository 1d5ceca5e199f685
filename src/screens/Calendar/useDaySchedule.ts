import { useMemo } from 'react';

import {
  type Appointment,
  type ScheduleEvent,
  type StaffMember,
  useListAppointmentsQuery,
  useListScheduleEventsQuery,
  useListStaffQuery,
} from '../../services/api';
import type { IsoDate } from '../../utils/dates';

export interface DaySchedule {
  appointments: Appointment[];
  events: ScheduleEvent[];
  staff: StaffMember[];
}

interface DayScheduleQuery {
  /** Undefined until everything for this date has loaded. */
  schedule: DaySchedule | undefined;
  error?: unknown;
  refetch(): Promise<unknown>;
}

/** Loads a date. With a `staffId`, it keeps that staff member's items and the clinic-wide events. */
export function useDaySchedule(
  date: IsoDate,
  staffId: string | null,
): DayScheduleQuery {
  const appointmentsQuery = useListAppointmentsQuery({ date });
  const eventsQuery = useListScheduleEventsQuery({ from: date, to: date });
  const staffQuery = useListStaffQuery();
  const queries = [appointmentsQuery, eventsQuery, staffQuery];
  const appointments = appointmentsQuery.currentData;
  const events = eventsQuery.currentData;
  const staff = staffQuery.currentData;

  const schedule = useMemo(() => {
    if (!appointments || !events || !staff) {
      return undefined;
    }
    const isShown = (id: string | null) => staffId === null || id === staffId;
    return {
      appointments: appointments.filter(({ staff_id }) => isShown(staff_id)),
      events: events.filter(
        event => event.kind !== 'personal' || isShown(event.owner_staff_id),
      ),
      staff: staff.filter(member => isShown(member.id)),
    };
  }, [appointments, events, staff, staffId]);

  return {
    schedule,
    error: queries.find(query => query.error)?.error,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
