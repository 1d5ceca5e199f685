import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { IsoDate } from './dates';

/** An RFC 3339 string or epoch milliseconds. */
export type Instant = string | number;

/** A wall-clock time as `HH:mm`. */
export type ClockTime = string;

function getOffsetMs(epochMs: number, timezone: string): number {
  return tzOffset(timezone, new Date(epochMs)) * millisecondsInMinute;
}

/** Returns `yyyy-MM-ddTHH:mm` on the clinic's wall clock. It costs one Intl call, so memoize in lists. */
function toWallClock(instant: Instant, timezone: string): string {
  const epochMs = new Date(instant).getTime();
  return new Date(epochMs + getOffsetMs(epochMs, timezone))
    .toISOString()
    .slice(0, 16);
}

export function toClinicDate(instant: Instant, timezone: string): IsoDate {
  return toWallClock(instant, timezone).slice(0, 10);
}

export function toClinicTime(instant: Instant, timezone: string): ClockTime {
  return toWallClock(instant, timezone).slice(11);
}

export function formatTimeRange(
  start: Instant,
  end: Instant,
  timezone: string,
): string {
  return `${toClinicTime(start, timezone)} – ${toClinicTime(end, timezone)}`;
}

/**
 * Returns the RFC 3339 instant at which the clinic's clock shows `date` and `time`: the first one
 * if daylight saving repeats that time, and null if it skips it.
 */
export function toInstant(
  date: IsoDate,
  time: ClockTime,
  timezone: string,
): string | null {
  const wallClock = `${date}T${time}`;
  const wallClockMs = Date.parse(`${wallClock}:00Z`);
  const epochMs = [-millisecondsInDay, millisecondsInDay]
    .map(shiftMs => wallClockMs - getOffsetMs(wallClockMs + shiftMs, timezone))
    .find(candidate => toWallClock(candidate, timezone) === wallClock);
  return epochMs === undefined ? null : new Date(epochMs).toISOString();
}
