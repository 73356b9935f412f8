import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureSessionStorage } from '../secureSessionStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('ignores the session of an earlier installation', async () => {
  await AsyncStorage.clear();
  getItemAsync.mockResolvedValue('{"token":"secret"}');

  expect(await secureSessionStorage.readSession()).toBeNull();
});

it('stores the session so that a locked phone can read it', async () => {
  await secureSessionStorage.writeSession({ token: 'secret' });

  expect(setItemAsync).toHaveBeenCalledWith('session', '{"token":"secret"}', {
    keychainAccessible: 1,
  });
});

it.each([
  ['{"token":"secret"}', { token: 'secret' }],
  [null, null],
])('reads the stored value %s', async (storedValue, expectedSession) => {
  await secureSessionStorage.writeSession({});
  getItemAsync.mockResolvedValue(storedValue);

  expect(await secureSessionStorage.readSession()).toEqual(expectedSession);
});
