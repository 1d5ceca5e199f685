import {
  configureStore,
  createListenerMiddleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { type Persistor, persistStore } from 'redux-persist';

import { clockUpdated } from './clockSlice';
import {
  createPersistedReducer,
  discardExpiredData,
  persistSessions,
} from './persistence';
import {
  cacheDiscarded,
  selectHasSessions,
  sessionContacted,
} from './sessionSlice';
import type { RootState } from './types';
import { api } from '../services/api';
import type { AppServices } from '../services/AppServices';
import { eraseCredentials } from '../services/storage/eraseDeviceData';
import { streamEventReceived } from '../services/stream/eventStream';

function createOfflineLifetimeMiddleware() {
  const listeners = createListenerMiddleware<
    RootState,
    ThunkDispatch<RootState, AppServices, UnknownAction>
  >();
  // An open stream keeps the data current without any request, so its events count as contact.
  listeners.startListening({
    actionCreator: streamEventReceived,
    effect(_action, { dispatch, getState }) {
      const staffId = getState().session.activeStaffId;
      if (staffId !== null) {
        dispatch(sessionContacted({ staffId, deviceTime: Date.now() }));
      }
    },
  });
  // A tablet on a counter can stay in the foreground for longer than the offline lifetime.
  listeners.startListening({
    actionCreator: clockUpdated,
    async effect(_action, { dispatch, getState }) {
      if (getState().connection.isOffline) {
        await dispatch(discardExpiredData());
      }
    },
  });
  return listeners.middleware;
}

function configureAppStore(services: AppServices) {
  return configureStore({
    reducer: createPersistedReducer(services.cache),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createOfflineLifetimeMiddleware()),
  });
}

export type AppStore = ReturnType<typeof configureAppStore>;

/**
 * Resolves once the session and the unexpired cache are restored. The store follows AppState until
 * `signal` aborts.
 */
export async function createStore(
  services: AppServices,
  signal?: AbortSignal,
): Promise<AppStore> {
  const store = configureAppStore(services);
  await persistSessions(store, services.encryptedStorage);
  if (!selectHasSessions(store.getState())) {
    await services.cache.eraseEntries();
    await eraseCredentials(services.device.keychain);
  }
  const persistor = await new Promise<Persistor>(resolve => {
    const restoringPersistor = persistStore(store, null, () =>
      resolve(restoringPersistor),
    );
  });
  // The app may have stopped between discarding the cache and the throttled write.
  if (store.getState().session.lastContactAt === null) {
    store.dispatch(cacheDiscarded());
  }
  await store.dispatch(discardExpiredData());
  const { offsetMs } = store.getState().clock;
  store.dispatch(clockUpdated({ deviceTime: Date.now(), offsetMs }));

  if (!signal?.aborted) {
    const subscription = AppState.addEventListener('change', status =>
      status === 'active'
        ? store.dispatch(discardExpiredData())
        : persistor.flush(),
    );
    signal?.addEventListener('abort', () => subscription.remove());
  }
  return store;
}
