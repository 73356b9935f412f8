import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import { startNetwork } from './network';
import { serverClock } from './server';
import { createFakeBilling } from '../../dev/mobile/fakes/createFakeBilling';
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

/** Returns the services of a phone on which `lender`, if given, is signed in. */
export async function createDevice(lender?, serviceOverrides = {}) {
  const network = await startNetwork();
  const services = {
    apiUrl: network.url,
    clock: serverClock,
    deviceRegion: { regionCode: 'US', currencyCode: 'EUR', timeZone: 'Europe/Berlin' },
    sessionStorage: createPlainSessionStorage(createMemoryStorage()),
    stateStorage: createMemoryStorage(),
    networkMonitor: network.monitor,
    DatePicker: TextDatePicker,
    generateUuid: randomUUID,
    createBilling: createFakeBilling,
    ...serviceOverrides,
  };

  if (lender) {
    await services.sessionStorage.writeSession(lender.session);
  }
  return { network, services };
}
