import { differenceInYears, parseISO } from 'date-fns';

import type { IsoDate } from '../../utils/dates';

export function getAge(birthDate: IsoDate, today: IsoDate): number {
  return differenceInYears(parseISO(today), parseISO(birthDate));
}

/** Joins the parts that are present into one line of facts. */
export function joinFacts(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
