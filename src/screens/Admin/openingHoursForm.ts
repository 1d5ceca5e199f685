import { i18n } from '../../i18n';
import type { OpeningInterval } from '../../services/api';
import { parseTimeInput } from '../../utils/parseTimeInput';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export type IsoWeekday = (typeof ISO_WEEKDAYS)[number];

/** Times as typed. */
export type Period = Omit<OpeningInterval, 'iso_weekday'>;

/** The periods apply to each of the weekdays. No periods means closed. */
export interface OpeningHoursValues {
  weekdays: IsoWeekday[];
  periods: Period[];
}

export const DEFAULT_PERIOD: Period = { opens_at: '09:00', closes_at: '18:00' };

const END_OF_DAY = '24:00';

export function listPeriods(
  week: OpeningInterval[],
  weekday: IsoWeekday,
): Period[] {
  return week
    .filter(interval => interval.iso_weekday === weekday)
    .map(({ opens_at, closes_at }) => ({ opens_at, closes_at }));
}

/** An unreadable time becomes an empty string. A closing time of midnight ends the day. */
function parsePeriod(period: Period): Period {
  const closesAt =
    period.closes_at.trim() === END_OF_DAY
      ? END_OF_DAY
      : parseTimeInput(period.closes_at);
  return {
    opens_at: parseTimeInput(period.opens_at) ?? '',
    closes_at: closesAt === '00:00' ? END_OF_DAY : (closesAt ?? ''),
  };
}

function validatePeriod(period: Period): Partial<Period> {
  const { opens_at, closes_at } = parsePeriod(period);
  if (opens_at === '') {
    return { opens_at: i18n.t('common.validation.time') };
  }
  if (closes_at === '') {
    return { closes_at: i18n.t('common.validation.time') };
  }
  return closes_at > opens_at
    ? {}
    : { closes_at: i18n.t('admin.errors.invalid_interval') };
}

export function validateOpeningHours({
  weekdays,
  periods,
}: OpeningHoursValues) {
  const periodErrors = periods.map(validatePeriod);
  const hasPeriodError = periodErrors.some(
    errors => errors.opens_at ?? errors.closes_at,
  );
  return {
    ...(weekdays.length === 0 && {
      weekdays: i18n.t('admin.openingHours.daysRequired'),
    }),
    ...(hasPeriodError && { periods: periodErrors }),
  };
}

/** Returns `week` with the chosen weekdays replaced by the form's valid periods. */
export function applyOpeningHours(
  week: OpeningInterval[],
  { weekdays, periods }: OpeningHoursValues,
): OpeningInterval[] {
  return [
    ...week.filter(
      interval => !weekdays.some(weekday => weekday === interval.iso_weekday),
    ),
    ...weekdays.flatMap(iso_weekday =>
      periods.map(period => ({ iso_weekday, ...parsePeriod(period) })),
    ),
  ];
}
