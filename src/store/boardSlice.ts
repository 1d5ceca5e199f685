import {
  createSlice,
  current,
  isDraft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import {
  api,
  type Board,
  type Room,
  type ScheduleEvent,
  type Visit,
} from '../services/api';
import { streamEventReceived } from '../services/stream/eventStream';
import type { IsoDate } from '../utils/dates';

interface BoardDay {
  /** Null until the date has loaded. */
  events: ScheduleEvent[] | null;
  /** The visits that changed after the date's latest request started, which its response may predate. */
  changedVisitIds: Record<string, true>;
}

interface BoardState {
  /** The clinic's date at the latest response. */
  today: IsoDate | null;
  /** Holds `today` and the date that is open. */
  days: Partial<Record<IsoDate, BoardDay>>;
  visitsById: Record<string, Visit>;
  rooms: Room[];
}

const initialState: BoardState = {
  today: null,
  days: {},
  visitsById: {},
  rooms: [],
};

export function isInBuilding({ status }: Pick<Visit, 'status'>): boolean {
  return status === 'waiting' || status === 'in_progress';
}

/** Today's board also shows whoever has been in the building since an earlier date. */
export function isOnBoard(
  visit: Visit,
  date: IsoDate,
  today: IsoDate,
): boolean {
  return (
    visit.date === date ||
    (date === today && visit.date < date && isInBuilding(visit))
  );
}

function isRetained(state: BoardState, visit: Visit): boolean {
  return visit.date in state.days || isInBuilding(visit);
}

/** Returns `stored` itself if the content is equal, so that its card does not render again. */
function reuseIfEqual<Value>(stored: unknown, received: Value): Value {
  return copyWithStructuralSharing(
    isDraft(stored) ? current(stored) : stored,
    received,
  );
}

function markChanged(state: BoardState, visitId: string): void {
  for (const day of Object.values(state.days)) {
    if (day) {
      day.changedVisitIds[visitId] = true;
    }
  }
}

function removeVisit(state: BoardState, visitId: string): void {
  markChanged(state, visitId);
  delete state.visitsById[visitId];
}

function storeVisit(state: BoardState, visit: Visit): void {
  const stored = state.visitsById[visit.id];
  // An equal version may still be newer: transactions do not commit in updated_at order.
  if (stored && stored.version > visit.version) {
    return;
  }
  if (isRetained(state, visit)) {
    markChanged(state, visit.id);
    state.visitsById[visit.id] = reuseIfEqual(stored, visit);
  } else {
    removeVisit(state, visit.id);
  }
}

function startRequest(state: BoardState, date: IsoDate): void {
  for (const otherDate of Object.keys(state.days)) {
    if (otherDate !== date && otherDate !== state.today) {
      delete state.days[otherDate];
    }
  }
  state.days[date] = { events: null, ...state.days[date], changedVisitIds: {} };
  for (const visit of Object.values(state.visitsById)) {
    if (!isRetained(state, visit)) {
      delete state.visitsById[visit.id];
    }
  }
}

function storeBoard(state: BoardState, date: IsoDate, board: Board): void {
  const day = (state.days[date] ??= { events: null, changedVisitIds: {} });
  const receivedIds = new Set(board.visits.map(visit => visit.id));
  for (const visit of Object.values(state.visitsById)) {
    if (
      !receivedIds.has(visit.id) &&
      !day.changedVisitIds[visit.id] &&
      isOnBoard(visit, date, board.today)
    ) {
      delete state.visitsById[visit.id];
    }
  }
  for (const visit of board.visits) {
    const stored = state.visitsById[visit.id];
    const isCurrent = day.changedVisitIds[visit.id]
      ? stored && visit.version > stored.version
      : !stored || visit.version >= stored.version;
    if (isCurrent) {
      state.visitsById[visit.id] = reuseIfEqual(stored, visit);
    }
  }
  state.today = board.today;
  state.rooms = reuseIfEqual(state.rooms, board.rooms);
  day.events = reuseIfEqual(day.events, board.events);
}

/** What the server has confirmed. It is persisted, so that the board can be read offline. */
export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    visitCreated: (state, { payload: visit }: PayloadAction<Visit>) =>
      storeVisit(state, visit),
    /** Ignored for an absent visit, because the stream may have reported its removal meanwhile. */
    visitReceived(state, { payload: visit }: PayloadAction<Visit>) {
      if (visit.id in state.visitsById) {
        storeVisit(state, visit);
      }
    },
    visitRemoved: (state, { payload: visitId }: PayloadAction<string>) =>
      removeVisit(state, visitId),
  },
  extraReducers: builder =>
    builder
      .addCase(streamEventReceived, (state, { payload: event }) => {
        if (event.type === 'visit.updated' && event.visit) {
          storeVisit(state, event.visit);
        } else if (event.type === 'visit.removed' && event.id) {
          removeVisit(state, event.id);
        }
      })
      .addMatcher(api.endpoints.getBoard.matchPending, (state, { meta }) =>
        startRequest(state, meta.arg.originalArgs.date),
      )
      .addMatcher(
        api.endpoints.getBoard.matchFulfilled,
        (state, { meta, payload }) =>
          storeBoard(state, meta.arg.originalArgs.date, payload),
      ),
});

export const { visitCreated, visitReceived, visitRemoved } = boardSlice.actions;
