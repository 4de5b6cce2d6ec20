import { millisecondsInMinute } from 'date-fns/constants';
import { proxy } from 'valtio/vanilla';

import type { LocalDateTime } from '../domain/calendar';
import type { StoreContext } from './storeContext';
import { createTimer } from './timer';

export interface ClockStore {
  readonly state: { readonly now: LocalDateTime };
  /** `listener` runs at each new minute and on each return to the foreground. */
  subscribeToTicks: (listener: (isNewDate: boolean) => void) => void;
}

export function createClockStore(context: StoreContext): ClockStore {
  const { clock } = context.services;
  const state = proxy({ now: clock.getLocalNow() });
  const listeners: ((isNewDate: boolean) => void)[] = [];
  const timer = createTimer(context);

  function scheduleTick(): void {
    timer.start(handleTick, millisecondsInMinute - (clock.getEpochMs() % millisecondsInMinute));
  }

  function handleTick(): void {
    const previousDate = state.now.date;
    state.now = clock.getLocalNow();
    for (const listener of listeners) listener(state.now.date !== previousDate);
    scheduleTick();
  }

  scheduleTick();
  context.onForeground(handleTick);
  context.onBackground(timer.cancel);

  return { state, subscribeToTicks: (listener) => void listeners.push(listener) };
}
