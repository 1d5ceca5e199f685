import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';

import type { AppThunk, RootState } from './types';
import type {
  Profile,
  SignInResult,
} from '../services/api/generated/endpoints';
import { deletePinRecord } from '../services/storage/pinRecords';

/** Times are epoch milliseconds on the device's clock. */
export interface SessionState {
  /** The clinic that approved this device; null while the device gate applies. */
  approvedClinicName: string | null;
  /** Everyone who is signed in on this device. Their tokens are in the keychain. */
  profilesByStaffId: Record<string, Profile>;
  /** When the server last accepted each session. It limits unlocking offline. */
  contactTimesByStaffId: Record<string, number>;
  /** The latest contact of any session, which is the age of the cached data. */
  lastContactAt: number | null;
  activeStaffId: string | null;
  /** The error code that ended the last session, if the user did not sign out. */
  endReason: string | null;
  endedStaffName: string | null;
}

const initialState: SessionState = {
  approvedClinicName: null,
  profilesByStaffId: {},
  contactTimesByStaffId: {},
  lastContactAt: null,
  activeStaffId: null,
  endReason: null,
  endedStaffName: null,
};

const toEpochMinute = (epochMs: number) =>
  Math.floor(epochMs / millisecondsInMinute);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionsRestored: (_state, { payload }: PayloadAction<SessionState>) =>
      payload,
    deviceApproved(state, { payload: clinicName }: PayloadAction<string>) {
      state.approvedClinicName = clinicName;
    },
    deviceApprovalLost: () => initialState,
    /** Also resets every slice that holds clinic data; see persistence.ts. */
    deviceRevoked: () => initialState,
    sessionStarted(state, { payload: profile }: PayloadAction<Profile>) {
      state.profilesByStaffId[profile.staff_id] = profile;
      state.activeStaffId = profile.staff_id;
      state.endReason = null;
    },
    sessionUnlocked(state, { payload: staffId }: PayloadAction<string>) {
      state.activeStaffId = staffId;
      state.endReason = null;
    },
    sessionContacted(
      state,
      {
        payload: { staffId, deviceTime },
      }: PayloadAction<{ staffId: string; deviceTime: number }>,
    ) {
      // One change a minute, because each change of this slice is written to the device.
      const previousMinute = toEpochMinute(
        state.contactTimesByStaffId[staffId] ?? 0,
      );
      if (
        staffId in state.profilesByStaffId &&
        toEpochMinute(deviceTime) !== previousMinute
      ) {
        state.contactTimesByStaffId[staffId] = deviceTime;
        state.lastContactAt = deviceTime;
      }
    },
    /** Without its contact time, a session cannot regain offline unlocking by a clock change. */
    sessionContactExpired(state, { payload: staffId }: PayloadAction<string>) {
      delete state.contactTimesByStaffId[staffId];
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
      const profile = state.profilesByStaffId[payload.staffId];
      if (profile) {
        state.endReason = payload.reason;
        state.endedStaffName = profile.display_name;
      }
      delete state.profilesByStaffId[payload.staffId];
      delete state.contactTimesByStaffId[payload.staffId];
      if (state.activeStaffId === payload.staffId) {
        state.activeStaffId = null;
      }
    },
    /** Also resets the cached slices; see persistence.ts. */
    cacheDiscarded(state) {
      state.lastContactAt = null;
    },
  },
});

export const {
  sessionsRestored,
  deviceApproved,
  deviceRevoked,
  sessionStarted,
  sessionUnlocked,
  sessionContacted,
  sessionContactExpired,
  profileReceived,
  sessionEnded,
  cacheDiscarded,
} = sessionSlice.actions;

export function selectActiveProfile({
  session,
}: RootState): Profile | undefined {
  return session.activeStaffId === null
    ? undefined
    : session.profilesByStaffId[session.activeStaffId];
}

export function selectHasSessions({ session }: RootState): boolean {
  return Object.keys(session.profilesByStaffId).length > 0;
}

export function startSession(result: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { cache, device, tokenStore }) => {
    const staffId = result.profile.staff_id;
    await tokenStore.saveTokens(staffId, {
      accessToken: result.access_token,
      refreshToken: result.refresh_token,
    });
    await deletePinRecord(device.keychain, staffId);
    cache.enableWrites();
    dispatch(sessionStarted(result.profile));
  };
}

/** Ends a session on the device. The last one takes the cache with it. */
export function endSession(
  staffId: string,
  reason: string | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { cache, device, tokenStore }) => {
    dispatch(sessionEnded({ staffId, reason }));
    const removals = [
      tokenStore.deleteTokens(staffId),
      deletePinRecord(device.keychain, staffId),
    ];
    if (!selectHasSessions(getState())) {
      dispatch(cacheDiscarded());
      removals.push(cache.eraseEntries());
    }
    await Promise.all(removals);
  };
}

/** Ends every session and returns to the device gate. Drafts and unsent uploads stay. */
export function returnToDeviceGate(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const staffIds = Object.keys(getState().session.profilesByStaffId);
    const removals = staffIds.map(staffId =>
      dispatch(endSession(staffId, null)),
    );
    dispatch(sessionSlice.actions.deviceApprovalLost());
    await Promise.all(removals);
  };
}

export function eraseRevokedDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { eraseDeviceData }) => {
    const sessionRemoval = dispatch(returnToDeviceGate());
    dispatch(deviceRevoked());
    await Promise.all([sessionRemoval, eraseDeviceData()]);
  };
}
