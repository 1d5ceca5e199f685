import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { rootReducer } from './rootReducer';
import type { RootState } from './types';
import { api } from '../services/api';
import type { AppServices } from '../services/AppServices';

/** The only slices that are written to the device. */
const PERSISTED_SLICES: (keyof RootState)[] = ['session'];

function configureAppStore(services: AppServices) {
  return configureStore({
    // A timeout would start the app with empty state, which would then overwrite the stored state.
    reducer: persistReducer(
      {
        key: 'root',
        storage: services.encryptedStorage,
        whitelist: PERSISTED_SLICES,
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof configureAppStore>;

/** Resolves once the persisted slices are restored. */
export function createStore(services: AppServices): Promise<AppStore> {
  const store = configureAppStore(services);
  return new Promise(resolve =>
    persistStore(store, null, () => resolve(store)),
  );
}
