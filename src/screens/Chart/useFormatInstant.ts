import { useTranslation } from 'react-i18next';

import { useClinicTimezone, useClinicToday } from '../../store/hooks';
import {
  type Instant,
  toClinicDate,
  toClinicTime,
} from '../../utils/clinicTime';
import { type DateStyle, formatIsoDate } from '../../utils/dates';

/** Returns a formatter for "Today, 10:36" and "15 Dec 2026, 14:10". Another year is always shown. */
export function useFormatInstant(): (
  instant: Instant,
  style?: DateStyle,
) => string {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const today = useClinicToday();
  return (instant, style = 'withYear') => {
    const date = toClinicDate(instant, timezone);
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return t('chart.dateTime', {
      date:
        date === today
          ? t('common.today')
          : formatIsoDate(date, isThisYear ? style : 'withYear'),
      time: toClinicTime(instant, timezone),
    });
  };
}
