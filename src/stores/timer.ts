import type { CancelTimeout } from '../services/clock';
import type { StoreContext } from './storeContext';

/** At most one pending timeout. Disposing the context cancels it. */
export interface Timer {
  /** Replaces the pending timeout. */
  start: (callback: () => void, delayMs: number) => void;
  cancel: () => void;
}

export function createTimer({ services, onDispose }: StoreContext): Timer {
  let cancelPending: CancelTimeout | undefined;
  const cancel = (): void => cancelPending?.();
  onDispose(cancel);
  return {
    start(callback, delayMs) {
      cancel();
      cancelPending = services.clock.startTimeout(callback, delayMs);
    },
    cancel,
  };
}
