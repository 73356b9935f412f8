import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceLock } from '../shared/services/DeviceLock';

export const deviceLock: DeviceLock = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'unavailable';
    }
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'confirmed' : 'refused';
  },
};
