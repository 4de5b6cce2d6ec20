import { proxy } from 'valtio/vanilla';

import type { PermissionStatus } from '../../services/permission';
import type { StoreContext } from '../storeContext';

export interface CameraPermissionStore {
  /** `status` is null until the first `refresh` or `request` ends. */
  readonly state: { readonly status: PermissionStatus | null };
  refresh: () => Promise<void>;
  /** Shows the system prompt if the OS still offers it. */
  request: () => Promise<void>;
}

export function createCameraPermissionStore(context: StoreContext): CameraPermissionStore {
  const { camera, system } = context.services;
  const state = proxy<{ status: PermissionStatus | null }>({ status: null });

  async function updateStatus(query: () => Promise<PermissionStatus>): Promise<void> {
    try {
      state.status = await query();
    } catch (error) {
      system.logError(error);
    }
  }

  const refresh = (): Promise<void> => updateStatus(camera.getPermission);

  context.onForeground(() => {
    if (state.status !== null) void refresh();
  });

  return { state, refresh, request: () => updateStatus(camera.requestPermission) };
}
