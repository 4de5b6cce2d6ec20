import { Mutex } from 'async-mutex';
import { proxy } from 'valtio/vanilla';

import { formatTime } from '../../domain/formatting';
import { createSnoozeReminder, TEST_REMINDER } from '../../domain/reminders/createReminder';
import { planReminders } from '../../domain/reminders/planReminders';
import { getReminderStatus, type ReminderStatus } from '../../domain/reminders/reminderStatus';
import {
  findSnoozeProblem,
  SNOOZE_MINUTES,
  SNOOZE_PROBLEM_MESSAGES,
} from '../../domain/reminders/snooze';
import type { PermissionStatus } from '../../services/permission';
import type { ClockStore } from '../clockStore';
import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../storeContext';
import { applyReminderPlan } from './applyReminderPlan';

/** The actions never reject: a failure shows an error toast. */
export interface ReminderStore {
  /** `permission` is null until the first query returns. */
  readonly state: { readonly permission: PermissionStatus | null };
  /** Shows the OS prompt if it can be shown. */
  requestPermission: () => Promise<void>;
  /** Turning reminders on also requests the permission. */
  setEnabled: (areRemindersEnabled: boolean) => void;
  snooze: (slotMinute: number | null) => Promise<void>;
  sendTestReminder: () => Promise<void>;
  /** Resolves when all scheduling that was requested before the call is done. */
  waitUntilIdle: () => Promise<void>;
}

export function createReminderStore(
  context: StoreContext,
  clockStore: ClockStore,
  { state: settingsState, updateSettings }: SettingsStore,
): ReminderStore {
  const { toasts } = context;
  const { notifications, clock, system } = context.services;
  const state = proxy<{ permission: PermissionStatus | null }>({ permission: null });
  const mutex = new Mutex();
  // Null at a cold start: Android lists requests whose alarms may no longer exist.
  let issuedWithSound: boolean | null = null;
  let isDisposed = false;

  function enqueueTask(errorMessage: string, task: () => Promise<void>): Promise<void> {
    return mutex
      .runExclusive(() => (isDisposed ? undefined : task()))
      .catch((error: unknown) => toasts.showError(errorMessage, error));
  }

  function getStatus(): ReminderStatus {
    const { isOnboarded, settings, history } = settingsState;
    if (!isOnboarded) return 'off';
    const isPermitted = state.permission === 'granted';
    const now = clock.getLocalNow();
    return getReminderStatus({ settings, daysOff: history.daysOff, isPermitted, now });
  }

  function syncReminders(): Promise<void> {
    return enqueueTask("Couldn't update your reminders. Reopen the app to try again.", async () => {
      state.permission = await notifications.getPermission();
      const { schedule, history, settings } = settingsState;
      const { pausedUntil, isSoundOn } = settings;
      const input = { schedule, daysOff: history.daysOff, pausedUntil, now: clock.getLocalNow() };
      const status = getStatus();
      const plan = status === 'off' || status === 'not_permitted' ? [] : planReminders(input);
      const reissuesAll = issuedWithSound !== isSoundOn;
      issuedWithSound = null;
      await applyReminderPlan(notifications, plan, {
        isSoundOn,
        reissuesAll,
        keepsSnooze: status === 'active',
      });
      issuedWithSound = isSoundOn;
    });
  }

  async function requestPermission(): Promise<void> {
    await enqueueTask("Couldn't ask for notifications. Please try again.", async () => {
      state.permission = await notifications.requestPermission();
    });
    await syncReminders();
  }

  async function scheduleSnooze(slotMinute: number | null): Promise<void> {
    const nowMinute = clock.getLocalNow().minute;
    const problem =
      getStatus() === 'active' ? findSnoozeProblem(settingsState.schedule, nowMinute) : 'muted';
    if (problem) {
      toasts.showError(SNOOZE_PROBLEM_MESSAGES[problem]);
      return;
    }
    await notifications.schedule(
      createSnoozeReminder(slotMinute),
      settingsState.settings.isSoundOn,
    );
    const time = formatTime(nowMinute + SNOOZE_MINUTES, system.getPreferences().uses24HourClock);
    toasts.showSuccess(`Snoozed until ${time}`);
  }

  async function scheduleTestReminder(): Promise<void> {
    state.permission = await notifications.requestPermission();
    if (state.permission !== 'granted') {
      toasts.showError("Notifications are off. Allow them in your phone's settings.");
      return;
    }
    await notifications.schedule(TEST_REMINDER, settingsState.settings.isSoundOn);
  }

  notifications.setForegroundFilter(() => !context.doNotDisturb.isHeld());
  context.subscribeToCommits(['settings', 'schedule'], () => void syncReminders());
  context.onForeground(() => void syncReminders());
  clockStore.subscribeToTicks((isNewDate) => {
    if (isNewDate) void syncReminders();
  });
  context.onDispose(() => (isDisposed = true));
  void syncReminders();
  // Finishes a Delete all data that a kill interrupted.
  if (!settingsState.settings.areRemindersEnabled) {
    notifications.dismissDelivered().catch(system.logError);
  }

  return {
    state,
    requestPermission,
    setEnabled(areRemindersEnabled) {
      if (updateSettings({ areRemindersEnabled }) && areRemindersEnabled) void requestPermission();
    },
    snooze: (slotMinute) =>
      enqueueTask("Couldn't snooze this reminder.", () => scheduleSnooze(slotMinute)),
    async sendTestReminder() {
      await enqueueTask("Couldn't send a test reminder. Please try again.", scheduleTestReminder);
      await syncReminders();
    },
    waitUntilIdle: () => mutex.runExclusive(() => undefined),
  };
}
