import { isAnyOf } from '@reduxjs/toolkit';
import type { AxiosRequestConfig } from 'axios';
import type { i18n } from 'i18next';

import { type AppStore, createStore } from './createStore';
import { startLanguageSync } from './startLanguageSync';
import { startSyncAlerts } from './startSyncAlerts';
import { startUploads } from './startUploads';
import { baseApi } from '../shared/api/baseApi';
import { createHttpClient } from '../shared/api/createHttpClient';
import { sendApiRequest } from '../shared/api/sendApiRequest';
import { getLanguage } from '../shared/i18n/getLanguage';
import { writeDiscarded, writeEnqueued } from '../shared/offline/queue/writeQueueSlice';
import { createSyncEngine } from '../shared/offline/sync/createSyncEngine';
import { preferencesChanged } from '../shared/preferences/preferencesSlice';
import type { AppServices } from '../shared/services/AppServices';
import type { RuntimeServices } from '../shared/services/useServices';
import { signedIn } from '../shared/session/sessionSlice';

export interface Runtime {
  store: AppStore;
  services: RuntimeServices;
  stop(): Promise<void>;
}

/** Creates the store, the sync engine and their listeners, and starts the first synchronization. */
export async function startRuntime(services: AppServices, translator: i18n): Promise<Runtime> {
  const { store, stopStorage, startListening } = await createStore(
    services,
    createHttpClient(services.apiUrl),
  );
  const syncEngine = createSyncEngine(store, services.networkMonitor);
  const billing = services.createBilling(<Data>(request: AxiosRequestConfig) =>
    store.dispatch(sendApiRequest<Data>(request)),
  );
  const runtimeServices = { ...services, syncEngine, billing };

  function applyLanguage(): void {
    const language = getLanguage(store.getState().preferences, services.deviceRegion);
    if (language !== translator.language) {
      void translator.changeLanguage(language);
    }
  }

  applyLanguage();
  startListening({ actionCreator: preferencesChanged, effect: applyLanguage });
  startLanguageSync(startListening, services.deviceRegion);
  startUploads(store, startListening, runtimeServices);
  startSyncAlerts(startListening, syncEngine, translator.t);
  startListening({
    matcher: isAnyOf(signedIn, writeEnqueued, writeDiscarded),
    effect: () => syncEngine.synchronize(),
  });
  void syncEngine.synchronize();

  return {
    store,
    services: runtimeServices,
    async stop() {
      // Android can mount the app again in the same process, with a new runtime on the same
      // storage. `stopStorage` keeps late responses from overwriting that runtime's state.
      await Promise.all([stopStorage(), syncEngine.stop()]);
      store.dispatch(baseApi.util.resetApiState());
    },
  };
}
