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
    // iOS reports the `inactive` state before its snapshot, which therefore shows the lock's cover.
    if (Platform.OS !== 'android') {
      return () => undefined;
    }
    // The library ignores a key that is in use, but a recreated activity needs FLAG_SECURE again.
    const key = randomUUID();
    // Both calls reject only when there is no activity, and hence no window to change.
    preventScreenCaptureAsync(key).catch(() => undefined);
    return () => {
      allowScreenCaptureAsync(key).catch(() => undefined);
    };
  },
};
