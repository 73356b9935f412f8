import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Permission, PermissionStatus } from '../../../mobile/src/shared/services/Permission';

/** Grants at the first request, unless the storage key `permission:<name>` is `blocked`. */
export function createStoredPermission(name: string): Permission {
  const key = `permission:${name}`;

  async function getStatus(): Promise<PermissionStatus> {
    return ((await AsyncStorage.getItem(key)) ?? 'undetermined') as PermissionStatus;
  }

  return {
    getStatus,
    async request() {
      if ((await getStatus()) !== 'blocked') {
        await AsyncStorage.setItem(key, 'granted');
      }
      return getStatus();
    },
  };
}
