import { useMemo } from 'react';

import { type BoardFilter, filterVisits, findNamesakeIds } from './boardView';
import { summarizeWaits } from './waitTimes';
import { useGetBoardQuery } from '../../services/api';
import { isOnBoard } from '../../store/boardSlice';
import {
  useAppSelector,
  useClinicToday,
  useIsOffline,
} from '../../store/hooks';
import { selectVisits } from '../../store/pendingVisitsSlice';
import type { IsoDate } from '../../utils/dates';

export type BoardData = ReturnType<typeof useBoard>;

/** Loads and filters the board of `selectedDate`. Null follows the clinic's date across midnight. */
export function useBoard(selectedDate: IsoDate | null, filter: BoardFilter) {
  const today = useClinicToday();
  const isOffline = useIsOffline();
  const requestedDate = selectedDate ?? today;
  // The response goes to the board slice, which merges it with the stream's events.
  const query = useGetBoardQuery(
    { date: requestedDate },
    {
      refetchOnMountOrArgChange: true,
      selectFromResult: ({ error }) => ({ error }),
    },
  );
  // Offline after midnight, the last loaded board stays readable under its own date.
  const date = useAppSelector(({ board }) =>
    isOffline && selectedDate === null && !board.days[today]?.events
      ? (board.today ?? today)
      : requestedDate,
  );
  const events = useAppSelector(
    state => state.board.days[date]?.events ?? null,
  );
  const storedVisits = useAppSelector(selectVisits);

  const dateData = useMemo(() => {
    const allVisits = storedVisits.filter(visit =>
      isOnBoard(visit, date, today),
    );
    return {
      allVisits,
      namesakeIds: findNamesakeIds(allVisits),
      waitSummary: summarizeWaits(
        allVisits.filter(visit => visit.date === date),
      ),
    };
  }, [storedVisits, date, today]);
  const visits = useMemo(
    () => filterVisits(dateData.allVisits, filter),
    [dateData, filter],
  );

  return {
    ...dateData,
    visits,
    date,
    isToday: date === today,
    isLoaded: events !== null,
    events: events ?? [],
    query,
  };
}
