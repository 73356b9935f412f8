import AsyncStorage from '@react-native-async-storage/async-storage';

import { browserAddressBook } from './browserAddressBook';
import { browserCamera } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker } from './browserFilePicker';
import { browserFileStore } from './browserFileStore';
import { browserSharing } from './browserSharing';
import { version } from '../../../mobile/package.json';
import { createServerBilling } from '../../../mobile/src/native/createServerBilling';
import { readDeviceRegion } from '../../../mobile/src/native/readDeviceRegion';
import type { AppServices, NetworkMonitor } from '../../../mobile/src/shared/services/AppServices';
import { createPlainSessionStorage } from '../fakes/createPlainSessionStorage';

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), { signal: controller.signal });
    addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};

/** Stand-ins for the phone's services, for the browser preview. */
export function createBrowserServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    appVersion: version,
    clock: { getNow: () => new Date() },
    deviceRegion: readDeviceRegion(),
    sessionStorage: createPlainSessionStorage(AsyncStorage),
    stateStorage: AsyncStorage,
    networkMonitor,
    DatePicker: BrowserDatePicker,
    identityProviders: {},
    filePicker: browserFilePicker,
    camera: browserCamera,
    fileStore: browserFileStore,
    sharing: browserSharing,
    addressBook: browserAddressBook,
    generateUuid: () => crypto.randomUUID(),
    createBilling: createServerBilling,
  };
}
