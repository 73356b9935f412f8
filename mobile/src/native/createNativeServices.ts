import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { addressBook } from './addressBook';
import { createServerBilling } from './createServerBilling';
import { camera } from './files/camera';
import { filePicker } from './files/filePicker';
import { fileStore } from './files/fileStore';
import { createIdentityProviders } from './identity/createIdentityProviders';
import { networkMonitor } from './networkMonitor';
import { readDeviceRegion } from './readDeviceRegion';
import { secureSessionStorage } from './secureSessionStorage';
import { sharing } from './sharing';
import { SystemDatePicker } from './SystemDatePicker';
import { version } from '../../package.json';
import type { AppServices } from '../shared/services/AppServices';

export function createNativeServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    appVersion: version,
    clock: { getNow: () => new Date() },
    deviceRegion: readDeviceRegion(),
    sessionStorage: secureSessionStorage,
    stateStorage: AsyncStorage,
    networkMonitor,
    DatePicker: SystemDatePicker,
    identityProviders: createIdentityProviders(),
    filePicker,
    camera,
    fileStore,
    sharing,
    addressBook,
    generateUuid: randomUUID,
    createBilling: createServerBilling,
  };
}
