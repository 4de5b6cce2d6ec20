import { SNOOZE_REMINDER_ID } from '../../domain/reminders/createReminder';
import type { Reminder } from '../../domain/reminders/reminder';
import type { NotificationService } from '../../services/notificationService';

interface ApplyOptions {
  readonly isSoundOn: boolean;
  /** Schedules requests again even if they are listed as pending. */
  readonly reissuesAll: boolean;
  readonly keepsSnooze: boolean;
}

/** Makes the pending requests equal `plan`. */
export async function applyReminderPlan(
  notifications: NotificationService,
  plan: readonly Reminder[],
  { isSoundOn, reissuesAll, keepsSnooze }: ApplyOptions,
): Promise<void> {
  const pendingIds = await notifications.listPendingIds();
  const retainedIds = new Set(plan.map(({ id }) => id));
  if (keepsSnooze) retainedIds.add(SNOOZE_REMINDER_ID);
  const obsoleteIds = pendingIds.filter((id) => !retainedIds.has(id));

  for (const reminder of plan) {
    const isPending = pendingIds.includes(reminder.id);
    // Swapping one for one stays within the iOS limit, and a kill midway still leaves reminders.
    const replacedId = isPending ? undefined : obsoleteIds.pop();
    if (replacedId !== undefined) await notifications.cancel(replacedId);
    if (!isPending || reissuesAll) await notifications.schedule(reminder, isSoundOn);
  }
  for (const id of obsoleteIds) await notifications.cancel(id);
}
