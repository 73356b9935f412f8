import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createEmitter } from './createEmitter';
import type { Permission, PermissionStatus } from './Permission';

const permissionChanges = createEmitter<void>();

/**
 * Returns the status, which is undefined until it has been read, and the function that requests
 * the permission. The status follows other components' requests and the system settings.
 */
export function usePermission(
  permission: Permission,
): [PermissionStatus | undefined, () => Promise<PermissionStatus>] {
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    function readStatus(): void {
      void permission.getStatus().then(setStatus);
    }

    readStatus();
    const unsubscribe = permissionChanges.subscribe(readStatus);
    const appStateSubscription = AppState.addEventListener('change', readStatus);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [permission]);

  async function requestPermission(): Promise<PermissionStatus> {
    const nextStatus = await permission.request();
    permissionChanges.emit();
    return nextStatus;
  }

  return [status, requestPermission];
}
