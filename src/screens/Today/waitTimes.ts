import {
  millisecondsInHour,
  millisecondsInMinute,
  minutesInHour,
} from 'date-fns/constants';

import { i18n } from '../../i18n';
import type { Visit } from '../../services/api';
import type { Instant } from '../../utils/clinicTime';

const CHART_HOUR_COUNT = 6;

/** Counts as a wall clock does, ignoring seconds. Never negative. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  const toEpochMinute = (instant: Instant) =>
    Math.floor(new Date(instant).getTime() / millisecondsInMinute);
  return Math.max(0, toEpochMinute(end) - toEpochMinute(start));
}

export function formatMinutes(minuteCount: number): string {
  const hours = Math.floor(minuteCount / minutesInHour);
  const minutes = minuteCount % minutesInHour;
  if (hours === 0) {
    return i18n.t('common.minutes', { count: minutes });
  }
  return minutes === 0
    ? i18n.t('today.hours', { count: hours })
    : i18n.t('today.hoursAndMinutes', { hours, minutes });
}

/** Returns the visit's finished wait, which ends at the start of treatment or else at discharge. */
export function getFinishedWait(
  visit: Visit,
): { minutes: number; endHour: number } | null {
  const end = visit.started_at ?? visit.discharged_at;
  if (!visit.checked_in_at || !end) {
    return null;
  }
  return {
    minutes: countMinutesBetween(visit.checked_in_at, end),
    endHour: Math.floor(Date.parse(end) / millisecondsInHour),
  };
}

export interface WaitSummary {
  averageMinutes: number;
  /** For the six hours up to the latest finished wait; 0 for an hour without one. */
  hourlyAverages: number[];
}

function averageWaits(waits: { minutes: number }[]): number {
  return Math.round(
    waits.reduce((sum, wait) => sum + wait.minutes, 0) /
      Math.max(waits.length, 1),
  );
}

/** Returns null if no wait has finished. */
export function summarizeWaits(visits: Visit[]): WaitSummary | null {
  const waits = visits.flatMap(visit => getFinishedWait(visit) ?? []);
  if (waits.length === 0) {
    return null;
  }
  const firstHour =
    Math.max(...waits.map(wait => wait.endHour)) - CHART_HOUR_COUNT + 1;
  return {
    averageMinutes: averageWaits(waits),
    hourlyAverages: Array.from({ length: CHART_HOUR_COUNT }, (_, index) =>
      averageWaits(waits.filter(wait => wait.endHour === firstHour + index)),
    ),
  };
}
