import { randomUUID } from 'expo-crypto';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from '../shared/services/DeviceLock';

export const deviceLock: DeviceLock = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'unavailable';
    }
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'confirmed' : 'refused';
  },

  hideAppThumbnail() {
    // iOS reports the `inactive` state before it captures the thumbnail, so `LockScreen` is already
    // rendered.
    if (Platform.OS !== 'android') {
      return () => undefined;
    }
    // `preventScreenCaptureAsync` ignores a repeated key, but a recreated Android activity needs
    // FLAG_SECURE set again.
    const key = randomUUID();
    // Both screen capture calls reject only if no Android activity exists, which is harmless.
    preventScreenCaptureAsync(key).catch(() => undefined);
    return () => {
      allowScreenCaptureAsync(key).catch(() => undefined);
    };
  },
};
