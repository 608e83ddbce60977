/**
 * `denied`: refused, and the system prompt can be shown again.
 * `blocked`: refused, and only the system settings can grant it.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
