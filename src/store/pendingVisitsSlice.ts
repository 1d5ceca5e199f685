import {
  createSelector,
  createSlice,
  type PayloadAction,
  weakMapMemoize,
} from '@reduxjs/toolkit';

import type { RootState } from './types';
import type { Visit } from '../services/api';

/** The optimistic changes, by visit ID, that the server has not yet answered. Never persisted. */
const initialState: Partial<Record<string, Partial<Visit>>> = {};

export const pendingVisitsSlice = createSlice({
  name: 'pendingVisits',
  initialState,
  reducers: {
    visitChangeStarted(
      state,
      { payload }: PayloadAction<{ visitId: string; changes: Partial<Visit> }>,
    ) {
      state[payload.visitId] = payload.changes;
    },
    visitChangeSettled(state, { payload: visitId }: PayloadAction<string>) {
      delete state[visitId];
    },
  },
});

export const { visitChangeStarted, visitChangeSettled } =
  pendingVisitsSlice.actions;

const applyChanges = weakMapMemoize(
  (visit: Visit, changes: Partial<Visit>): Visit => ({ ...visit, ...changes }),
);

/** Every stored visit as the user should see it. An unchanged visit keeps its identity. */
export const selectVisits = createSelector(
  [
    (state: RootState) => state.board.visitsById,
    (state: RootState) => state.pendingVisits,
  ],
  (visitsById, changesById) =>
    Object.values(visitsById).map(visit => {
      const changes = changesById[visit.id];
      return changes ? applyChanges(visit, changes) : visit;
    }),
);
