import { millisecondsInSecond } from 'date-fns/constants';

import type { Unsubscribe } from '../../services/unsubscribe';
import type { StoreContext } from '../storeContext';
import { createTimer } from '../timer';

/** Counts whole seconds down to zero, and keeps the screen awake meanwhile. */
export interface Countdown {
  /** With `durationSec` 0 it calls `onEnd` at once. */
  start: (durationSec: number, onEnd: () => void) => void;
  cancel: () => void;
}

/** `onChange` receives each remaining second above zero, then null. */
export function createCountdown(
  context: StoreContext,
  onChange: (remainingSec: number | null) => void,
): Countdown {
  const timer = createTimer(context);
  let releaseScreen: Unsubscribe | null = null;

  function cancel(): void {
    timer.cancel();
    releaseScreen?.();
    releaseScreen = null;
    onChange(null);
  }

  function countFrom(remainingSec: number, onEnd: () => void): void {
    if (remainingSec === 0) {
      cancel();
      onEnd();
      return;
    }
    releaseScreen ??= context.services.system.keepScreenAwake();
    onChange(remainingSec);
    timer.start(() => countFrom(remainingSec - 1, onEnd), millisecondsInSecond);
  }

  context.onDispose(cancel);
  return { start: countFrom, cancel };
}
