import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { hide } from 'expo-splash-screen';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';

import { addressBook } from './addressBook';
import { backgroundTask } from './backgroundTask';
import { createServerBilling } from './createServerBilling';
import { createSqliteRecordStore } from './createSqliteRecordStore';
import { deviceLock } from './deviceLock';
import { camera } from './files/camera';
import { createPdfPrinter } from './files/createPdfPrinter';
import { filePicker } from './files/filePicker';
import { fileStore } from './files/fileStore';
import { createIdentityProviders } from './identity/createIdentityProviders';
import { networkMonitor } from './networkMonitor';
import { notificationCenter } from './notificationCenter';
import { readDeviceRegion } from './readDeviceRegion';
import { secureSessionStorage } from './secureSessionStorage';
import { sharing } from './sharing';
import { subscribeToLinks } from './subscribeToLinks';
import { SystemDatePicker } from './SystemDatePicker';
import { loadHomeWidget } from './widget/loadHomeWidget';
import { version } from '../../package.json';
import { createPushService } from '../features/notifications/model/createPushService';
import type { AppServices } from '../shared/services/AppServices';

export function createNativeServices(apiUrl: string): AppServices {
  const deviceRegion = readDeviceRegion();

  return {
    apiUrl,
    appVersion: version,
    clock: { getNow: () => new Date() },
    deviceRegion,
    sessionStorage: secureSessionStorage,
    stateStorage: AsyncStorage,
    recordStore: createSqliteRecordStore({ openDatabaseAsync, deleteDatabaseAsync }),
    networkMonitor,
    DatePicker: SystemDatePicker,
    identityProviders: createIdentityProviders(),
    filePicker,
    camera,
    fileStore,
    pdfPrinter: createPdfPrinter(deviceRegion.regionCode),
    sharing,
    addressBook,
    pushService: createPushService(
      { apiUrl, stateStorage: AsyncStorage, deviceRegion },
      notificationCenter,
    ),
    homeWidget: loadHomeWidget(),
    backgroundTask,
    subscribeToLinks,
    deviceLock,
    hideSplashScreen: hide,
    setSystemThemeMode: (mode) =>
      Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
    generateUuid: randomUUID,
    createBilling: createServerBilling,
  };
}
