import type { LocalDate } from '../domain/calendar';
import type { Reminder } from '../domain/reminders/reminder';
import type { PermissionService } from './permission';
import type { Unsubscribe } from './unsubscribe';

export interface ReminderResponse {
  /** A tap on the notification itself is `start`. */
  readonly action: 'start' | 'snooze';
  readonly slotMinute: number | null;
  readonly deliveredDate: LocalDate;
}

export interface NotificationService extends PermissionService {
  listPendingIds: () => Promise<string[]>;
  /** Replaces a pending request with the same `reminder.id`. */
  schedule: (reminder: Reminder, isSoundOn: boolean) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  dismissDelivered: () => Promise<void>;
  /** `shouldPresent` decides about each reminder that fires while the app is in the foreground. */
  setForegroundFilter: (shouldPresent: () => boolean) => void;
  /** Reports each response exactly once, including the one that launched the app. */
  subscribeToResponses: (listener: (response: ReminderResponse) => void) => Unsubscribe;
}
