/** `requestable`: not granted, and the OS will show its prompt. `denied`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface PermissionService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}
