import type { Permission, PermissionStatus } from '../../../mobile/src/shared/services/Permission';

/** Grants at the first request, unless the localStorage key `permission:<name>` is `blocked`. */
export function createBrowserPermission(name: string): Permission {
  const key = `permission:${name}`;

  function getStatus(): Promise<PermissionStatus> {
    return Promise.resolve((localStorage.getItem(key) ?? 'undetermined') as PermissionStatus);
  }

  return {
    getStatus,
    async request() {
      if ((await getStatus()) !== 'blocked') {
        localStorage.setItem(key, 'granted');
      }
      return getStatus();
    },
  };
}
