import { proxy, ref } from 'valtio/vanilla';

import type { StoreServices } from '../services/appServices';

interface Toast {
  readonly kind: 'success' | 'error';
  readonly message: string;
}

export interface ToastStore {
  readonly state: { readonly latest: Toast | null };
  showSuccess: (message: string) => void;
  /** Logs `cause` when there is one. */
  showError: (message: string, cause?: unknown) => void;
}

export function createToastStore({ feedback, system }: StoreServices): ToastStore {
  const state = proxy<{ latest: Toast | null }>({ latest: null });

  function showToast(toast: Toast): void {
    // `ref` compares by identity, so a repeated message is shown again.
    state.latest = ref(toast);
    feedback.announce(toast.message);
  }

  return {
    state,
    showSuccess: (message) => showToast({ kind: 'success', message }),
    showError(message, cause) {
      if (cause !== undefined) system.logError(cause);
      showToast({ kind: 'error', message });
    },
  };
}
