import {
  addDays,
  addMonths,
  eachWeekOfInterval,
  endOfMonth,
  parseISO,
  startOfMonth,
} from 'date-fns';

import { type IsoDate, toIsoDate } from './dates';

const DAYS_PER_WEEK = 7;

/** Returns the first day of the month that is `monthOffset` months from the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  return toIsoDate(addMonths(startOfMonth(parseISO(date)), monthOffset));
}

/** Returns the Monday-to-Sunday weeks that cover the month of `date`. */
export function listMonthWeeks(date: IsoDate): IsoDate[][] {
  const day = parseISO(date);
  return eachWeekOfInterval(
    { start: startOfMonth(day), end: endOfMonth(day) },
    { weekStartsOn: 1 },
  ).map(monday =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      toIsoDate(addDays(monday, dayIndex)),
    ),
  );
}

export function isInMonth(date: IsoDate, monthStart: IsoDate): boolean {
  return getMonthStart(date) === monthStart;
}
