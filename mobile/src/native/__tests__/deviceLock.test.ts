import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import { describePlatform } from '../../../test/describePlatform';
import { deviceLock } from '../deviceLock';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => {
  allowScreenCaptureAsync.mockReset().mockResolvedValue();
  preventScreenCaptureAsync.mockReset().mockResolvedValue();
});

it.each([
  [0, false, 'unavailable'],
  [1, false, 'refused'],
  [1, true, 'confirmed'],
])('with security level %i and success %s is %s', async (securityLevel, success, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(securityLevel);
  authenticateAsync.mockResolvedValue({ success });

  expect(await deviceLock.authenticateUser('Unlock')).toBe(expected);
});

describePlatform('android', () => {
  it('prevents screen capture to hide the thumbnail', () => {
    deviceLock.hideAppThumbnail();

    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  });

  it('releases the same key to restore the thumbnail', () => {
    const restoreThumbnail = deviceLock.hideAppThumbnail();
    const [key] = preventScreenCaptureAsync.mock.lastCall;

    restoreThumbnail();

    expect(allowScreenCaptureAsync).toHaveBeenCalledWith(key);
  });

  it('uses a new key for each call', () => {
    deviceLock.hideAppThumbnail();
    deviceLock.hideAppThumbnail();

    const [[firstKey], [secondKey]] = preventScreenCaptureAsync.mock.calls;
    expect(secondKey).not.toBe(firstKey);
  });
});

describePlatform('ios', () => {
  it('does not prevent screen capture', () => {
    deviceLock.hideAppThumbnail();

    expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
  });
});
