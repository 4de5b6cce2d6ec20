import type { SessionStore } from '../session/sessionStore';
import type { StoreContext } from '../storeContext';
import type { ReminderStore } from './reminderStore';

/** Call after `session` has recovered an interrupted record: the launching tap is reported at once. */
export function handleReminderResponses(
  context: StoreContext,
  session: SessionStore,
  reminders: ReminderStore,
): void {
  const { notifications, clock } = context.services;
  const unsubscribe = notifications.subscribeToResponses((response) => {
    const isFromToday = response.deliveredDate === clock.getLocalNow().date;
    const slotMinute = isFromToday ? response.slotMinute : null;
    if (response.action === 'snooze') void reminders.snooze(slotMinute);
    else session.start(slotMinute);
  });
  context.onDispose(unsubscribe);
}
