import { DEFAULT_SCHEDULE } from '../../domain/schedule/schedule';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import type { FileCleaner } from '../fileCleaner';
import { getCurrentInstant } from '../getCurrentInstant';
import type { ReminderStore } from '../reminders/reminderStore';
import type { StoreContext } from '../storeContext';

function resetDatabase({ commit, storage, services }: StoreContext): boolean {
  const { clock } = services;
  return commit({
    changes: ['settings', 'schedule', 'sessions', 'checks'],
    errorMessage: "Couldn't delete your data. Please try again.",
    write() {
      storage.deleteAllRows();
      storage.settings.save({
        ...DEFAULT_SETTINGS,
        areRemindersEnabled: false,
        // The original instant would reveal when the deleted history began.
        disclaimerAcceptedAt: getCurrentInstant(clock),
      });
      storage.schedule.addVersion({ ...DEFAULT_SCHEDULE, effectiveFrom: clock.getLocalNow() });
    },
  });
}

/**
 * Returns false after it shows an error; calling it again finishes the deletion. After a kill, the
 * next launch deletes the remaining files and cancels the remaining reminders.
 */
export async function deleteAllData(
  context: StoreContext,
  fileCleaner: FileCleaner,
  reminders: ReminderStore,
): Promise<boolean> {
  const { notifications, system } = context.services;

  async function runStep(step: () => void | Promise<void>): Promise<boolean> {
    try {
      await step();
      return true;
    } catch (error) {
      system.logError(error);
      return false;
    }
  }

  /** The commit makes the reminder store cancel them too, but it does not report a failure. */
  async function cancelPendingReminders(): Promise<void> {
    await reminders.waitUntilIdle();
    for (const id of await notifications.listPendingIds()) await notifications.cancel(id);
  }

  if (!resetDatabase(context)) return false;
  const stepResults = [
    await runStep(context.storage.vacuum),
    fileCleaner.deleteOrphans(),
    await runStep(cancelPendingReminders),
    await runStep(notifications.dismissDelivered),
  ];
  const isComplete = stepResults.every(Boolean);
  if (!isComplete) context.toasts.showError("Couldn't finish deleting. Please try again.");
  return isComplete;
}
