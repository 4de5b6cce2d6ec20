import { type PermissionResponse, PermissionStatus as NativeStatus } from 'expo';

import type { PermissionStatus } from '../services/permission';

/**
 * Android 13 and later report `denied` before the first prompt, so `canAskAgain` decides. They also
 * report `denied` with `granted` set when notifications are switched off, and no prompt fixes that.
 */
export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.status === NativeStatus.GRANTED) return 'granted';
  return response.canAskAgain && !response.granted ? 'requestable' : 'denied';
}
