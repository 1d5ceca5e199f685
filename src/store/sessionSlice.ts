import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk, RootState } from './types';
import type {
  Profile,
  SignInResult,
} from '../services/api/generated/endpoints';

interface SessionState {
  /** The clinic that approved this device; null while the device gate applies. */
  approvedClinicName: string | null;
  /** Everyone who is signed in on this device. Their tokens are in the keychain. */
  profilesByStaffId: Record<string, Profile>;
  activeStaffId: string | null;
  /** The API error code that ended the last session, if the user did not sign out. */
  endReason: string | null;
}

const initialState: SessionState = {
  approvedClinicName: null,
  profilesByStaffId: {},
  activeStaffId: null,
  endReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    deviceApproved(state, { payload: clinicName }: PayloadAction<string>) {
      state.approvedClinicName = clinicName;
    },
    deviceRevoked: () => initialState,
    sessionStarted(state, { payload: profile }: PayloadAction<Profile>) {
      state.profilesByStaffId[profile.staff_id] = profile;
      state.activeStaffId = profile.staff_id;
      state.endReason = null;
    },
    profileReceived(state, { payload: profile }: PayloadAction<Profile>) {
      if (profile.staff_id in state.profilesByStaffId) {
        state.profilesByStaffId[profile.staff_id] = profile;
      }
    },
    sessionEnded(
      state,
      { payload }: PayloadAction<{ staffId: string; reason: string | null }>,
    ) {
      delete state.profilesByStaffId[payload.staffId];
      if (state.activeStaffId === payload.staffId) {
        state.activeStaffId = null;
        state.endReason = payload.reason;
      }
    },
  },
});

export const {
  deviceApproved,
  deviceRevoked,
  sessionStarted,
  profileReceived,
  sessionEnded,
} = sessionSlice.actions;

export function selectActiveProfile({
  session,
}: RootState): Profile | undefined {
  return session.activeStaffId === null
    ? undefined
    : session.profilesByStaffId[session.activeStaffId];
}

export function startSession(result: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    await tokenStore.saveTokens(result.profile.staff_id, {
      accessToken: result.access_token,
      refreshToken: result.refresh_token,
    });
    dispatch(sessionStarted(result.profile));
  };
}

export function endSession(
  staffId: string,
  reason: string | null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    dispatch(sessionEnded({ staffId, reason }));
    await tokenStore.deleteTokens(staffId);
  };
}
