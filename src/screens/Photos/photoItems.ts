import {
  differenceInCalendarDays,
  differenceInMonths,
  parseISO,
} from 'date-fns';

import { i18n } from '../../i18n';
import type { Photo, PhotoDetails, PhotoKind } from '../../services/api';
import { type Instant, toClinicTime, toInstant } from '../../utils/clinicTime';
import { formatIsoDate, type IsoDate } from '../../utils/dates';

export interface PhotoCustomer {
  id: string;
  name: string;
}

/** A stored Photo, or the same fields of one that is still in the upload queue. */
export type PhotoItem = PhotoDetails & Pick<Photo, 'id' | 'taken_on'>;

/** The earlier photo comes first. */
export type PhotoPair = [PhotoItem, PhotoItem];

export interface PhotoFilter {
  kind?: PhotoKind;
  date?: IsoDate;
  bodyArea?: string;
}

const MIN_DAYS_IN_WEEKS = 14;
const MIN_DAYS_IN_MONTHS = 120;

export function isStoredPhoto(item: PhotoItem): item is Photo {
  return 'object_key' in item;
}

export function isSameBodyArea(left: string, right: string): boolean {
  const normalizeText = (text: string) =>
    text.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
  return normalizeText(left) === normalizeText(right);
}

/** Applies to queued photos the filter that the server applies to stored ones. */
export function matchesFilter(item: PhotoItem, filter: PhotoFilter): boolean {
  return (
    item.kind === (filter.kind ?? item.kind) &&
    item.taken_on === (filter.date ?? item.taken_on) &&
    isSameBodyArea(item.body_area, filter.bodyArea ?? item.body_area)
  );
}

export function compareNewestFirst(left: PhotoItem, right: PhotoItem): number {
  return Date.parse(right.taken_at) - Date.parse(left.taken_at);
}

export function createPair(left: PhotoItem, right: PhotoItem): PhotoPair {
  return compareNewestFirst(left, right) > 0 ? [left, right] : [right, left];
}

/** Pairs the newest stored photo that has one with the previous date's photo of its body area. */
export function suggestPair(
  itemsNewestFirst: PhotoItem[],
): PhotoPair | undefined {
  const photos = itemsNewestFirst.filter(
    item => isStoredPhoto(item) && item.body_area !== '',
  );
  for (const later of photos) {
    const earlier = photos.find(
      photo =>
        photo.taken_on < later.taken_on &&
        isSameBodyArea(photo.body_area, later.body_area),
    );
    if (earlier) {
      return [earlier, later];
    }
  }
  return undefined;
}

/** Returns the RFC 3339 instant on `date` with the clinic's time of day at `instant`. */
export function moveToDate(
  instant: Instant,
  date: IsoDate,
  timezone: string,
): string {
  // Daylight saving skips some times on some dates, but never noon.
  return (
    toInstant(date, toClinicTime(instant, timezone), timezone) ??
    toInstant(date, '12:00', timezone)!
  );
}

export function formatBodyArea(bodyArea: string): string {
  return bodyArea.trim() || i18n.t('photos.unspecifiedArea');
}

export function formatPhotoDate(date: IsoDate, today: IsoDate): string {
  return date === today
    ? i18n.t('common.today')
    : formatIsoDate(date, 'withYear');
}

export function formatPhotoLabel(item: PhotoItem, today: IsoDate): string {
  return i18n.t('photos.photoLabel', {
    bodyArea: formatBodyArea(item.body_area),
    date: formatPhotoDate(item.taken_on, today),
  });
}

export function formatInterval(
  earlierDate: IsoDate,
  laterDate: IsoDate,
): string {
  const [earlier, later] = [parseISO(earlierDate), parseISO(laterDate)];
  const dayCount = differenceInCalendarDays(later, earlier);
  if (dayCount === 0) {
    return i18n.t('photos.compare.sameDay');
  }
  if (dayCount < MIN_DAYS_IN_WEEKS) {
    return i18n.t('photos.compare.days', { count: dayCount });
  }
  return dayCount < MIN_DAYS_IN_MONTHS
    ? i18n.t('photos.compare.weeks', { count: Math.round(dayCount / 7) })
    : i18n.t('photos.compare.months', {
        count: differenceInMonths(later, earlier),
      });
}
