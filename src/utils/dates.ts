import { addDays, format, parseISO } from 'date-fns';

/** A calendar date as `yyyy-MM-dd`. It has no time zone. */
export type IsoDate = string;

const DATE_PATTERNS = {
  /** Tuesday, 12 January */
  long: 'EEEE, d MMMM',
  /** Tue, 12 Jan */
  short: 'EEE, d MMM',
  /** 12 Jan 2027 */
  withYear: 'd MMM yyyy',
  /** January 2027 */
  month: 'MMMM yyyy',
  /** Tue */
  weekday: 'EEE',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatIsoDate(date: IsoDate, style: DateStyle): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

export function toIsoDate(date: Date): IsoDate {
  return format(date, 'yyyy-MM-dd');
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}
