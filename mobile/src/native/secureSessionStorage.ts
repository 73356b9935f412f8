import type { Session } from '@dueleaf/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SessionStorage } from '../shared/services/AppServices';

const SESSION_KEY = 'session';
/**
 * An uninstall on iOS clears AsyncStorage but not the keychain. `readSession` returns null unless
 * AsyncStorage has this key.
 */
const INSTALL_MARKER_KEY = 'hasStoredSession';

/** Readable by background tasks while the phone is locked, and never restored to another phone. */
const SECURE_STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureSessionStorage: SessionStorage = {
  async readSession() {
    const hasMarker = await AsyncStorage.getItem(INSTALL_MARKER_KEY);
    const json = hasMarker && (await SecureStore.getItemAsync(SESSION_KEY, SECURE_STORE_OPTIONS));
    return json ? (JSON.parse(json) as Session) : null;
  },
  async writeSession(session) {
    await SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), SECURE_STORE_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },
  async deleteSession() {
    // Either deletion ends the session, so each one runs even if the other store fails.
    try {
      await AsyncStorage.removeItem(INSTALL_MARKER_KEY);
    } finally {
      await SecureStore.deleteItemAsync(SESSION_KEY, SECURE_STORE_OPTIONS);
    }
  },
};
