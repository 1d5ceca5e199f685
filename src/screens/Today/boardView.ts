import type { Visit, VisitStatus } from '../../services/api';
import { isNameMatch, splitIntoWords } from '../../utils/names';

export const VISIT_STATUSES: VisitStatus[] = [
  'expected',
  'waiting',
  'in_progress',
  'discharged',
];

export type BoardView = 'status' | 'rooms';

export interface BoardFilter {
  /** Null means all staff. */
  staffId: string | null;
  /** Null while the search field is closed. */
  name: string | null;
}

export const EMPTY_FILTER: BoardFilter = { staffId: null, name: null };

export function filterVisits(visits: Visit[], filter: BoardFilter): Visit[] {
  return visits.filter(
    visit =>
      (filter.staffId === null || visit.staff_id === filter.staffId) &&
      isNameMatch(visit.customer_name, filter.name ?? ''),
  );
}

/** Returns `preferredStatus`, unless only other columns hold any of `visits`. */
export function findNonEmptyStatus(
  visits: Visit[],
  preferredStatus: VisitStatus,
): VisitStatus {
  return (
    [preferredStatus, ...VISIT_STATUSES].find(status =>
      visits.some(visit => visit.status === status),
    ) ?? preferredStatus
  );
}

/** Returns the IDs of the customers who share their name with another customer among `visits`. */
export function findNamesakeIds(visits: Visit[]): Set<string> {
  const idsByName = new Map<string, Set<string>>();
  for (const visit of visits) {
    const name = splitIntoWords(visit.customer_name).join(' ');
    idsByName.set(
      name,
      (idsByName.get(name) ?? new Set<string>()).add(visit.customer_id),
    );
  }
  return new Set(
    [...idsByName.values()].flatMap(ids => (ids.size > 1 ? [...ids] : [])),
  );
}

const STATUS_TIME_FIELDS = {
  expected: 'start_at',
  waiting: 'checked_in_at',
  in_progress: 'started_at',
  discharged: 'discharged_at',
} as const;

/** Returns when the visit entered its status or, for an expected visit, when it is due. */
export function getStatusTime(visit: Visit): string | null {
  return visit[STATUS_TIME_FIELDS[visit.status]];
}

/** Returns the visits with `status`, earliest first, except that the latest discharge comes first. */
export function listByStatus(visits: Visit[], status: VisitStatus): Visit[] {
  const direction = status === 'discharged' ? -1 : 1;
  return visits
    .filter(visit => visit.status === status)
    .map(visit => ({
      visit,
      time: new Date(getStatusTime(visit) ?? 0).getTime(),
    }))
    .sort(
      (left, right) =>
        direction * (left.time - right.time) ||
        (left.visit.id < right.visit.id ? -1 : 1),
    )
    .map(({ visit }) => visit);
}
