import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted, sessionUnlocked } from './sessionSlice';
import type { RootState } from './types';

export type LockReason = 'start' | 'signIn' | 'idle' | 'manual';

interface LockState {
  /** Null while unlocked. */
  reason: LockReason | null;
  /** Whose screens are mounted, also under the lock. Nobody's are until their first unlock. */
  mountedStaffId: string | null;
  /** In signing mode the lock admits only the active staff member, and never ends their session. */
  isRestricted: boolean;
}

const initialState: LockState = {
  reason: 'start',
  mountedStaffId: null,
  isRestricted: false,
};

/** Never persisted, so a cold start is locked. */
export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appLocked(state, { payload: reason }: PayloadAction<'idle' | 'manual'>) {
      state.reason ??= reason;
    },
    lockReset: () => initialState,
    lockRestrictionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isRestricted = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload: profile }) => {
        const isMounted = state.mountedStaffId === profile.staff_id;
        // An existing PIN is entered once after sign-in, which creates the offline verifier.
        const needsPin = profile.role !== null && profile.has_pin;
        state.reason = needsPin ? 'signIn' : null;
        state.mountedStaffId = isMounted || !needsPin ? profile.staff_id : null;
      })
      .addCase(sessionUnlocked, (state, { payload: staffId }) => {
        state.reason = null;
        state.mountedStaffId = staffId;
      })
      .addCase(sessionEnded, (state, { payload }) =>
        state.mountedStaffId === payload.staffId ? initialState : state,
      ),
});

export const { appLocked, lockReset, lockRestrictionChanged } =
  lockSlice.actions;

export const selectIsLocked = (state: RootState) => state.lock.reason !== null;
export const selectIsLockRestricted = (state: RootState) =>
  state.lock.isRestricted;
