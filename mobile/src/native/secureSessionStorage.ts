import type { Session } from '@dueleaf/domain';
import * as SecureStore from 'expo-secure-store';

import type { SessionStorage } from '../shared/services/AppServices';

const SESSION_KEY = 'session';

/** Readable by background tasks while the phone is locked, and never restored to another phone. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureSessionStorage: SessionStorage = {
  async readSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return json ? (JSON.parse(json) as Session) : null;
  },
  writeSession: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
