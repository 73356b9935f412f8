import AsyncStorage from '@react-native-async-storage/async-storage';

import { browserAddressBook } from './browserAddressBook';
import { browserCamera } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker } from './browserFilePicker';
import { browserFileStore } from './browserFileStore';
import { browserPdfPrinter } from './browserPdfPrinter';
import { browserRecordStore } from './browserRecordStore';
import { browserSharing } from './browserSharing';
import { silenceWebOnlyWarnings } from './silenceWebOnlyWarnings';
import { subscribeToHashLinks } from './subscribeToHashLinks';
import { version } from '../../../mobile/package.json';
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

/** The services that the dev entry point does not replace with fakes. */
export type PlatformServices = Omit<
  AppServices,
  'clock' | 'createBilling' | 'identityProviders' | 'pushService'
>;

function asyncNoop(): Promise<void> {
  return Promise.resolve();
}

/** Stand-ins for the phone's services, for the browser preview. */
export function createBrowserServices(apiUrl: string): PlatformServices {
  silenceWebOnlyWarnings();
  return {
    apiUrl,
    appVersion: version,
    deviceRegion: readDeviceRegion(),
    sessionStorage: createPlainSessionStorage(AsyncStorage),
    stateStorage: AsyncStorage,
    recordStore: browserRecordStore,
    networkMonitor,
    DatePicker: BrowserDatePicker,
    filePicker: browserFilePicker,
    camera: browserCamera,
    fileStore: browserFileStore,
    pdfPrinter: browserPdfPrinter,
    sharing: browserSharing,
    addressBook: browserAddressBook,
    homeWidget: { showSnapshot: asyncNoop },
    backgroundTask: { register: asyncNoop, unregister: asyncNoop },
    subscribeToLinks: subscribeToHashLinks,
    deviceLock: {
      authenticateUser: (message) => Promise.resolve(confirm(message) ? 'confirmed' : 'refused'),
      hideAppThumbnail: () => () => undefined,
    },
    hideSplashScreen: () => undefined,
    setSystemThemeMode: () => undefined,
    generateUuid: () => crypto.randomUUID(),
  };
}
