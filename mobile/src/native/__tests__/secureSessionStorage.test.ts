import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureSessionStorage } from '../secureSessionStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  deleteItemAsync: jest.fn(),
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

it('reads no session after a deletion that the keystore rejects', async () => {
  await secureSessionStorage.writeSession({ token: 'secret' });
  getItemAsync.mockRejectedValue(new Error('Injected'));
  deleteItemAsync.mockRejectedValueOnce(new Error('Injected'));

  await expect(secureSessionStorage.deleteSession()).rejects.toThrow('Injected');

  expect(await secureSessionStorage.readSession()).toBeNull();
});
