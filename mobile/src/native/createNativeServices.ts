import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createServerBilling } from './createServerBilling';
import { networkMonitor } from './networkMonitor';
import { readDeviceRegion } from './readDeviceRegion';
import { secureSessionStorage } from './secureSessionStorage';
import { SystemDatePicker } from './SystemDatePicker';
import type { AppServices } from '../shared/services/AppServices';

export function createNativeServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    clock: { getNow: () => new Date() },
    deviceRegion: readDeviceRegion(),
    sessionStorage: secureSessionStorage,
    stateStorage: AsyncStorage,
    networkMonitor,
    DatePicker: SystemDatePicker,
    generateUuid: randomUUID,
    createBilling: createServerBilling,
  };
}
