import { type ClockStore, createClockStore } from './clockStore';
import { deleteOrphanFiles } from './deleteOrphanFiles';
import { createProgressStore, type ProgressStore } from './progressStore';
import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';
import { handleReminderResponses } from './reminders/handleReminderResponses';
import { createReminderStore, type ReminderStore } from './reminders/reminderStore';
import { createSessionStore, type SessionStore } from './session/sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import type { StoreContext } from './storeContext';
import { createTimer } from './timer';

export interface Stores extends Pick<StoreContext, 'toasts' | 'doNotDisturb' | 'unsavedWork'> {
  readonly clock: ClockStore;
  readonly settings: SettingsStore;
  readonly progress: ProgressStore;
  readonly session: SessionStore;
  readonly reminders: ReminderStore;
}

/** Listing years of photos is slow, so it waits until the first screen has its data. */
function scheduleOrphanCleanup(context: StoreContext): void {
  createTimer(context).start(() => {
    try {
      deleteOrphanFiles(context);
    } catch (error) {
      // The user started no action that could be retried, and the next launch tries again.
      context.services.system.logError(error);
    }
  }, 0);
}

export function createStores(context: StoreContext): Stores {
  const { toasts, doNotDisturb, unsavedWork } = context;
  const clock = createClockStore(context);
  const settings = createSettingsStore(context);
  const session = createSessionStore(context, settings);
  const progress = createProgressStore(context, clock, settings);
  const reminders = createReminderStore(context, clock, settings);

  handleReminderResponses(context, session, reminders);
  reloadOnTimeZoneChange(context, clock);
  scheduleOrphanCleanup(context);

  return {
    toasts,
    doNotDisturb,
    unsavedWork,
    clock,
    settings,
    session,
    progress,
    reminders,
  };
}
