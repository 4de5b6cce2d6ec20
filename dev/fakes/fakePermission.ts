import type { PermissionService, PermissionStatus } from '../../src/services/permission';

export interface FakePermission extends PermissionService {
  /** Changes the status, as the user does in the system settings. */
  setPermission: (status: PermissionStatus) => void;
  /** Sets what the user answers when the OS prompt is shown. */
  setPromptAnswer: (status: PermissionStatus) => void;
  isGranted: () => boolean;
  isDenied: () => boolean;
}

export function createFakePermission(): FakePermission {
  let status: PermissionStatus = 'requestable';
  let promptAnswer: PermissionStatus = 'granted';
  return {
    getPermission: () => Promise.resolve(status),
    requestPermission() {
      if (status === 'requestable') status = promptAnswer;
      return Promise.resolve(status);
    },
    setPermission: (newStatus) => void (status = newStatus),
    setPromptAnswer: (answer) => void (promptAnswer = answer),
    isGranted: () => status === 'granted',
    isDenied: () => status === 'denied',
  };
}
