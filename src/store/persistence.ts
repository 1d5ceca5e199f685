import type { Store, UnknownAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { z } from 'zod';

import { rootReducer } from './rootReducer';
import {
  cacheDiscarded,
  deviceRevoked,
  sessionContactExpired,
  sessionsRestored,
  type SessionState,
} from './sessionSlice';
import type { AppThunk, RootState } from './types';
import { api, schemas } from '../services/api';
import type { StringStorage } from '../services/device/DeviceServices';
import { type Cache, isPastOfflineLifetime } from '../services/storage/cache';
import { parseJson } from '../utils/parseJson';

/** The slices that stay readable offline after a restart. All users of the device share them. */
const CACHED_SLICES: (keyof RootState)[] = [
  'board',
  'clock',
  'recentCustomers',
];
const CACHE_WRITE_INTERVAL_MS = 1_000;
const SESSION_KEY = 'session';

const sessionSchema: z.ZodType<SessionState> = z.object({
  approvedClinicName: z.string().nullable(),
  profilesByStaffId: z.record(z.string(), schemas.GetProfileResponse),
  contactTimesByStaffId: z.record(z.string(), z.number()),
  lastContactAt: z.number().nullable(),
  activeStaffId: z.string().nullable(),
  endReason: z.string().nullable(),
  endedStaffName: z.string().nullable(),
});

/** A slice that is absent from the state restarts from its initial state. */
function reduceWithResets(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && deviceRevoked.match(action)) {
    return rootReducer({ api: state.api, clock: state.clock }, action);
  }
  if (state && cacheDiscarded.match(action)) {
    const retainedState: Partial<RootState> = { ...state };
    CACHED_SLICES.forEach(name => delete retainedState[name]);
    return rootReducer(retainedState, action);
  }
  return rootReducer(state, action);
}

export function createPersistedReducer(cache: Cache) {
  return persistReducer(
    {
      key: 'slices',
      keyPrefix: '',
      whitelist: CACHED_SLICES,
      throttle: CACHE_WRITE_INTERVAL_MS,
      // A timeout would start the app with empty state, which would then overwrite the stored state.
      timeout: 0,
      storage: {
        getItem: async (key: string) =>
          (await cache.readEntry(key, z.string()))?.value,
        setItem: cache.writeEntry,
        removeItem: cache.removeEntry,
      },
    },
    reduceWithResets,
  );
}

/** Discards data that is older than the offline lifetime, in memory and on the device. */
export function discardExpiredData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { cache, imageCache }) => {
    const { contactTimesByStaffId, lastContactAt } = getState().session;
    for (const [staffId, time] of Object.entries(contactTimesByStaffId)) {
      if (isPastOfflineLifetime(time)) {
        dispatch(sessionContactExpired(staffId));
      }
    }
    if (lastContactAt !== null && isPastOfflineLifetime(lastContactAt)) {
      dispatch(cacheDiscarded());
      dispatch(api.util.resetApiState());
      imageCache.clear();
    }
    await cache.removeExpiredEntries();
  };
}

/**
 * Restores the session slice and saves each change. Unlike the cache, it has no expiry or throttle.
 * If the stored value is unreadable, the app starts signed out.
 */
export async function persistSessions(
  store: Store<RootState>,
  storage: StringStorage,
): Promise<void> {
  const json = await storage.getItem(SESSION_KEY);
  const storedSession = parseJson(json, sessionSchema);
  if (storedSession) {
    store.dispatch(sessionsRestored(storedSession));
  }
  let savedSession = store.getState().session;
  store.subscribe(() => {
    const { session } = store.getState();
    if (session !== savedSession) {
      savedSession = session;
      storage.setItem(SESSION_KEY, JSON.stringify(session));
    }
  });
}
