import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { deviceLock } from '../deviceLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  [0, false, 'unavailable'],
  [1, false, 'refused'],
  [1, true, 'confirmed'],
])('with security level %i and success %s is %s', async (securityLevel, success, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(securityLevel);
  authenticateAsync.mockResolvedValue({ success });

  expect(await deviceLock.authenticateUser('Unlock')).toBe(expected);
});
