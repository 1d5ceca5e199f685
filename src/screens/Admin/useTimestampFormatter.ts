import { useTranslation } from 'react-i18next';

import { useClinicTimezone, useClinicToday } from '../../store/hooks';
import { toClinicDate, toClinicTime } from '../../utils/clinicTime';
import { formatIsoDate } from '../../utils/dates';

/** Returns a function that gives "today, 10:36" or "4 Jan 2027, 10:36" in the clinic's time zone. */
export function useTimestampFormatter(): (instant: string) => string {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const today = useClinicToday();
  return instant => {
    const date = toClinicDate(instant, timezone);
    const day =
      date === today ? t('admin.today') : formatIsoDate(date, 'withYear');
    return `${day}, ${toClinicTime(instant, timezone)}`;
  };
}
