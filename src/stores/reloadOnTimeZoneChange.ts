import type { ClockStore } from './clockStore';
import type { StoreContext } from './storeContext';
import { createTimer } from './timer';

/** Lets a reminder tap that foregrounds the app start its session before the check runs. */
const CHECK_DELAY_MS = 1000;

/** Hermes caches the time zone until the app reloads. The new launch also reissues the reminders. */
export function reloadOnTimeZoneChange(context: StoreContext, clockStore: ClockStore): void {
  const { system } = context.services;
  const timer = createTimer(context);

  function reloadIfSafe(): void {
    if (!context.unsavedWork.isHeld()) system.reloadApp();
  }

  clockStore.subscribeToTicks(() => {
    if (system.hasTimeZoneChanged()) timer.start(reloadIfSafe, CHECK_DELAY_MS);
  });
}
