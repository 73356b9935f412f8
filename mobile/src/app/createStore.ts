import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
  type TypedStartListening,
} from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import { createRetryingStorage } from './createRetryingStorage';
import { eraseStoredRecords, persistSlice, readStoredState } from './storedState';
import { baseApi } from '../shared/api/baseApi';
import type { SendRequest } from '../shared/api/requestResult';
import { cacheReducer } from '../shared/offline/cache/cacheReducer';
import { writeQueueSlice } from '../shared/offline/queue/writeQueueSlice';
import { storageWriteSettled, syncStatusSlice } from '../shared/offline/sync/syncStatusSlice';
import { preferencesSlice } from '../shared/preferences/preferencesSlice';
import type { AppServices } from '../shared/services/AppServices';
import { sessionSlice, signedIn, signedOut } from '../shared/session/sessionSlice';
import type { AppDispatch, RootState } from '../shared/store/rootState';
import type { ThunkDependencies } from '../shared/store/Thunk';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type StartListening = TypedStartListening<RootState, AppDispatch>;

interface PersistedStore {
  store: AppStore;
  /** Writes the current state, and prevents all later writes of the state and the records. */
  stopStorage: () => Promise<unknown>;
  startListening: StartListening;
}

/**
 * Resolves with the rehydrated store. Rejects before any storage write if `readStoredState` fails.
 */
export async function createStore(
  services: AppServices,
  sendRequest: SendRequest,
): Promise<PersistedStore> {
  const { stateStorage, sessionStorage } = services;
  const storedState = await readStoredState(services);
  let isStorageStopped = false;

  async function reportStorageWrite(key: string, storageWrite: Promise<void>): Promise<void> {
    const [{ status }] = await Promise.allSettled([storageWrite]);
    store.dispatch(storageWriteSettled({ key, hasFailed: status === 'rejected' }));
  }

  const storage = createRetryingStorage(stateStorage, (result) =>
    store.dispatch(storageWriteSettled(result)),
  );
  const thunkDependencies: ThunkDependencies = {
    services,
    sendRequest,
    flushStorage: () => persistor.flush().then(() => storage.retryFailedWrites()),
    isStorageStopped: () => isStorageStopped,
  };
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  const store: AppStore = configureStore({
    reducer: combineReducers({
      session: sessionSlice.reducer,
      preferences: persistSlice('preferences', preferencesSlice.reducer, { storedState, storage }),
      cache: persistSlice('cache', cacheReducer, { storedState, storage }),
      writeQueue: persistSlice('writeQueue', writeQueueSlice.reducer, { storedState, storage }),
      syncStatus: syncStatusSlice.reducer,
      api: baseApi.reducer,
    }),
    preloadedState: { session: storedState.session },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkDependencies },
        // Both checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(middleware, baseApi.middleware),
    // The default `autoBatch` type uses requestAnimationFrame, which is paused in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  startListening({
    actionCreator: signedIn,
    effect: (action) => reportStorageWrite('session', sessionStorage.writeSession(action.payload)),
  });
  startListening({
    actionCreator: signedOut,
    effect: async () => {
      store.dispatch(baseApi.util.resetApiState());
      await Promise.all([
        reportStorageWrite('session', sessionStorage.deleteSession()),
        reportStorageWrite('records', eraseStoredRecords(services)),
      ]);
    },
  });

  const persistor = await new Promise<Persistor>((resolve) => {
    const createdPersistor = persistStore(store, null, () => resolve(createdPersistor));
  });

  function stopStorage(): Promise<unknown> {
    const flush = persistor.flush();
    persistor.pause();
    isStorageStopped = true;
    return flush;
  }

  return { store, stopStorage, startListening };
}
