import { i18n } from '../i18n';
import { toClinicDate, toClinicTime, toInstant } from './clinicTime';
import type { IsoDate } from './dates';
import { parseTimeInput } from './parseTimeInput';

/** Returns the error for a typed time that is unreadable or that daylight saving skips on `date`. */
export function validateTimeInput(
  date: IsoDate,
  input: string,
  timezone: string,
): string | undefined {
  const time = parseTimeInput(input);
  if (time === null) {
    return i18n.t('common.validation.time');
  }
  return toInstant(date, time, timezone) === null
    ? i18n.t('common.validation.skippedTime', { time })
    : undefined;
}

/**
 * Returns the instant of a typed time on `date`, or null if there is none. It prefers a matching
 * entry of `knownInstants`, which may have seconds or lie in the hour that daylight saving repeats.
 */
export function resolveTimeInput(
  date: IsoDate,
  input: string,
  timezone: string,
  knownInstants: (string | undefined)[] = [],
): string | null {
  const time = parseTimeInput(input);
  if (time === null) {
    return null;
  }
  const isMatch = (instant: string | undefined) =>
    instant !== undefined &&
    toClinicDate(instant, timezone) === date &&
    toClinicTime(instant, timezone) === time;
  return knownInstants.find(isMatch) ?? toInstant(date, time, timezone);
}
