import type { LocalDateTime } from '../../src/domain/calendar';
import { PENDING_REQUEST_LIMIT, type Reminder } from '../../src/domain/reminders/reminder';
import type { CancelTimeout } from '../../src/services/clock';
import type { NotificationService, ReminderResponse } from '../../src/services/notificationService';
import type { FakeClock } from './fakeClock';
import { createFakePermission, type FakePermission } from './fakePermission';
import type { FakeSystem } from './fakeSystem';
import { createListeners } from './listeners';
import { computeTriggerDelayMs } from './triggerDelay';

interface PendingReminder extends Reminder {
  readonly isSoundOn: boolean;
}

interface DeliveredReminder extends PendingReminder {
  readonly deliveredAt: LocalDateTime;
}

/** Behaves as the OS does: fires on the clock, with or without the app, and keeps 64 requests. */
export interface FakeNotifications extends NotificationService, FakePermission {
  listPending: () => PendingReminder[];
  /** The reminders that are in the notification center, oldest first. */
  listDelivered: () => DeliveredReminder[];
  /** Taps `reminder`, by default the newest. If the app is not running, its next launch gets the tap. */
  respond: (action: ReminderResponse['action'], reminder?: DeliveredReminder) => void;
}

export function createFakeNotifications(clock: FakeClock, system: FakeSystem): FakeNotifications {
  const permission = createFakePermission();
  const pending = new Map<string, { reminder: PendingReminder; cancelTimeout: CancelTimeout }>();
  const responseListeners = createListeners<ReminderResponse>();
  let delivered: DeliveredReminder[] = [];
  let launchResponse: ReminderResponse | null = null;
  let shouldPresent = (): boolean => false;

  const isAppRunning = (): boolean => responseListeners.getCount() > 0;

  function removeRequest(id: string): void {
    pending.get(id)?.cancelTimeout();
    pending.delete(id);
  }

  function deliverReminder(reminder: PendingReminder): void {
    const isFiltered =
      isAppRunning() && system.getVisibility() === 'foreground' && !shouldPresent();
    if (permission.isGranted() && !isFiltered) {
      delivered.push({ ...reminder, deliveredAt: clock.getLocalNow() });
    }
  }

  function addRequest(reminder: PendingReminder): void {
    removeRequest(reminder.id);
    const delayMs = computeTriggerDelayMs(reminder.trigger, clock);
    if (delayMs < 0 || pending.size >= PENDING_REQUEST_LIMIT) return;
    const cancelTimeout = clock.startTimeout(() => {
      deliverReminder(reminder);
      const isRepeating = ['daily', 'weekly'].includes(reminder.trigger.kind);
      if (isRepeating) addRequest(reminder);
      else removeRequest(reminder.id);
    }, delayMs);
    pending.set(reminder.id, { reminder, cancelTimeout });
  }

  const listPending = (): PendingReminder[] =>
    [...pending.values()].map(({ reminder }) => reminder);

  clock.subscribeToJumps(() =>
    listPending()
      .filter(({ trigger }) => trigger.kind !== 'delay')
      .forEach(addRequest),
  );

  return {
    ...permission,
    listPending,
    listDelivered: () => [...delivered],
    listPendingIds: () => Promise.resolve([...pending.keys()]),
    schedule(reminder, isSoundOn) {
      if (reminder.trigger.kind === 'immediate') deliverReminder({ ...reminder, isSoundOn });
      else addRequest({ ...reminder, isSoundOn });
      return Promise.resolve();
    },
    cancel(id) {
      removeRequest(id);
      return Promise.resolve();
    },
    dismissDelivered() {
      delivered = [];
      return Promise.resolve();
    },
    setForegroundFilter: (filter) => void (shouldPresent = filter),
    subscribeToResponses(listener) {
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return responseListeners.subscribe(listener);
    },
    respond(action, reminder = delivered.at(-1)) {
      if (!reminder) throw new Error('No reminder has been delivered');
      delivered = delivered.filter((other) => other !== reminder);
      const { slotMinute, deliveredAt } = reminder;
      const response = { action, slotMinute, deliveredDate: deliveredAt.date };
      system.setVisibility('foreground');
      if (isAppRunning()) responseListeners.emit(response);
      else launchResponse = response;
    },
  };
}
