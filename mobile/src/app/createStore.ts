import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
  type TypedStartListening,
} from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import { createRetryingStorage } from './createRetryingStorage';
import { persistSlice, readStoredState } from './storedState';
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
  persistor: Persistor;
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

  async function reportSessionWrite(sessionWrite: Promise<void>): Promise<void> {
    const [{ status }] = await Promise.allSettled([sessionWrite]);
    store.dispatch(storageWriteSettled({ key: 'session', hasFailed: status === 'rejected' }));
  }

  const storage = createRetryingStorage(stateStorage, (result) =>
    store.dispatch(storageWriteSettled(result)),
  );
  const thunkDependencies: ThunkDependencies = {
    services,
    sendRequest,
    flushStorage: () => persistor.flush().then(() => storage.retryFailedWrites()),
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
    effect: (action) => reportSessionWrite(sessionStorage.writeSession(action.payload)),
  });
  startListening({
    actionCreator: signedOut,
    effect: () => {
      store.dispatch(baseApi.util.resetApiState());
      return reportSessionWrite(sessionStorage.deleteSession());
    },
  });

  const persistor = await new Promise<Persistor>((resolve) => {
    const createdPersistor = persistStore(store, null, () => resolve(createdPersistor));
  });
  return { store, persistor, startListening };
}
