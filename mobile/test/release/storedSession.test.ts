import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';

import serverValues from './fixtures/serverValues.json';
import storedState from './fixtures/storedState.json';
import { secureSessionStorage } from '../../src/native/secureSessionStorage';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads the session that the release stored in the keychain', async () => {
  await AsyncStorage.multiSet(Object.entries(storedState.asyncStorage));
  getItemAsync.mockImplementation(async (key) => storedState.secureStore[key] ?? null);

  expect(await secureSessionStorage.readSession()).toMatchObject({
    token: serverValues.sessionToken,
    user: { id: serverValues.userId },
  });
});
