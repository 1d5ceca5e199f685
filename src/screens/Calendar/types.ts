import type { ClockTime } from '../../utils/clinicTime';
import type { IsoDate } from '../../utils/dates';

export type CalendarView = 'month' | 'day';

export interface Slot {
  date: IsoDate;
  time?: ClockTime;
  staffId: string | null;
}

/** The two ways to open the editor. Both are stable, so rows that take them stay memoized. */
export interface EditorActions {
  openAppointment(appointmentId: string): void;
  bookSlot(slot: Slot): void;
}
