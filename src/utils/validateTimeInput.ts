import { i18n } from '../i18n';
import { toInstant } from './clinicTime';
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
