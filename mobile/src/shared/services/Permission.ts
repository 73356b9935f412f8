/** After `blocked`, the system shows no prompt, and only its settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}
