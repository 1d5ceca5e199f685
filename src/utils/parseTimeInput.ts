import type { ClockTime } from './clinicTime';

const TIME_PATTERN =
  /^(\d{1,2})\s*[:.,h]?\s*([0-5]\d)?\s*(?:([ap])\.?\s*m?\.?)?$/;

/** Parses a time as people type it (`930`, `9:30`, `9.30`, `2pm`), or returns null. */
export function parseTimeInput(input: string): ClockTime | null {
  const match = TIME_PATTERN.exec(input.normalize('NFKC').trim().toLowerCase());
  if (!match) {
    return null;
  }
  const [, hourText, minutes = '00', meridiem] = match;
  let hour = Number(hourText);
  if (meridiem) {
    if (hour < 1 || hour > 12) {
      return null;
    }
    hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  }
  return hour > 23 ? null : `${String(hour).padStart(2, '0')}:${minutes}`;
}
