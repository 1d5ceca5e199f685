import { i18n } from '../i18n';
import { formatTimeRange, toClinicDate, toClinicTime } from './clinicTime';
import { formatIsoDate } from './dates';

interface Period {
  start_at: string;
  end_at: string;
  all_day: boolean;
}

/** Describes an event's times, with dates only if it spans several days. `end_at` is exclusive. */
export function formatEventPeriod(
  { start_at, end_at, all_day }: Period,
  timezone: string,
): string {
  const firstDate = toClinicDate(start_at, timezone);
  const lastDate = toClinicDate(Date.parse(end_at) - 1, timezone);
  if (firstDate === lastDate) {
    return all_day
      ? i18n.t('common.allDay')
      : formatTimeRange(start_at, end_at, timezone);
  }
  if (all_day) {
    return `${formatIsoDate(firstDate, 'short')} – ${formatIsoDate(lastDate, 'short')}`;
  }
  return [start_at, end_at]
    .map(
      instant =>
        `${formatIsoDate(toClinicDate(instant, timezone), 'short')} ${toClinicTime(instant, timezone)}`,
    )
    .join(' – ');
}
