import { type PermissionResponse, PermissionStatus as ExpoStatus } from 'expo';

import type { Permission, PermissionStatus } from '../shared/services/Permission';

function convertToPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === ExpoStatus.GRANTED) {
    return 'granted';
  }
  if (status === ExpoStatus.UNDETERMINED) {
    return 'undetermined';
  }
  return canAskAgain ? 'denied' : 'blocked';
}

/** Adapts the pair of permission functions that an Expo module exports. */
export function createPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): Permission {
  return {
    getStatus: async () => convertToPermissionStatus(await getPermission()),
    request: async () => convertToPermissionStatus(await requestPermission()),
  };
}
