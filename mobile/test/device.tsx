import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import { createFakeAddressBook } from './fakes/addressBook';
import { createFakeCamera } from './fakes/camera';
import { createFakeFilePicker, createFakeFileStore } from './fakes/files';
import { createFakePermission } from './fakes/permission';
import {
  createFakeBackgroundTask,
  createFakeDeviceLock,
  createFakeHomeWidget,
} from './fakes/system';
import { startFaultProxy } from './network';
import { createTestRecordStore } from './recordStore';
import { serverClock } from './server';
import { createBufferedEmitter } from '../../dev/mobile/fakes/createBufferedEmitter';
import { createFakeBilling } from '../../dev/mobile/fakes/createFakeBilling';
import { createFakeIdentityProviders } from '../../dev/mobile/fakes/createFakeIdentityProviders';
import { createFakePushService } from '../../dev/mobile/fakes/createFakePushService';
import { createPlainSessionStorage } from '../../dev/mobile/fakes/createPlainSessionStorage';

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function TextDatePicker({ isVisible, onSelect, onClose }) {
  function selectDate(date) {
    onClose();
    onSelect(date);
  }

  return isVisible && <TextInput aria-label="Date picker" onChangeText={selectDate} />;
}

/** Creates fake device services, with `lender.session` stored if `lender` is given. */
export async function createDevice(
  lender?,
  { deviceRegion: regionOverrides, ...serviceOverrides } = {},
) {
  const network = await startFaultProxy();
  const stateStorage = createMemoryStorage();
  const links = createBufferedEmitter();
  const deviceRegion = {
    languageTag: 'en-US',
    regionCode: 'US',
    currencyCode: 'EUR',
    timeZone: 'Europe/Berlin',
    ...regionOverrides,
  };
  const services = {
    apiUrl: network.url,
    appVersion: '1.2.3',
    clock: serverClock,
    deviceRegion,
    sessionStorage: createPlainSessionStorage(createMemoryStorage()),
    stateStorage,
    recordStore: createTestRecordStore(),
    networkMonitor: network.monitor,
    DatePicker: TextDatePicker,
    identityProviders: createFakeIdentityProviders(randomUUID()),
    filePicker: createFakeFilePicker(),
    camera: createFakeCamera(),
    pdfPrinter: {
      printToFile: jest.fn(async (_html, baseName) => ({ fileName: `${baseName}.pdf` })),
    },
    fileStore: createFakeFileStore(),
    sharing: {
      copyText: jest.fn().mockResolvedValue(),
      shareText: jest.fn().mockResolvedValue(true),
      openFile: jest.fn().mockResolvedValue(),
      shareFile: jest.fn().mockResolvedValue(),
    },
    addressBook: createFakeAddressBook(),
    pushService: createFakePushService(
      { apiUrl: network.url, stateStorage, deviceRegion },
      createFakePermission({ status: 'granted' }),
    ),
    homeWidget: createFakeHomeWidget(),
    backgroundTask: createFakeBackgroundTask(),
    subscribeToLinks: links.subscribe,
    deviceLock: createFakeDeviceLock(),
    hideSplashScreen: jest.fn(),
    setSystemThemeMode: jest.fn(),
    generateUuid: randomUUID,
    createBilling: createFakeBilling,
    ...serviceOverrides,
  };

  if (lender) {
    await services.sessionStorage.writeSession(lender.session);
  }
  return { network, services, openLink: links.emit };
}
