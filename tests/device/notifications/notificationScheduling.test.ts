import * as Notifications from 'expo-notifications';

import { createNotificationService } from '../../../src/device/notifications/notificationService';
import {
  createSlotReminder,
  createSnoozeReminder,
  TEST_REMINDER,
} from '../../../src/domain/reminders/createReminder';
import { setPlatform } from '../../support/device/setPlatform';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const MONDAY_REMINDER = createSlotReminder({ kind: 'weekly', weekday: 1, minute: 590 }, false);

beforeEach(() => jest.resetAllMocks());

/** Returns the request that the phone receives. */
async function scheduleReminder(reminder, isSoundOn = true) {
  await createNotificationService().schedule(reminder, isSoundOn);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

async function scheduleTrigger(trigger) {
  return (await scheduleReminder(createSlotReminder(trigger, false))).trigger;
}

describe('triggers', () => {
  it.each([
    ['Monday', 1, 2],
    ['Saturday', 6, 7],
    ['Sunday', 7, 1],
  ])('sends %s, ISO weekday %i, as weekday %i', async (_name, isoWeekday, weekday) => {
    const trigger = await scheduleTrigger({ kind: 'weekly', weekday: isoWeekday, minute: 590 });

    expect(trigger).toEqual({
      type: 'weekly',
      weekday,
      hour: 9,
      minute: 50,
      channelId: 'reminders',
    });
  });

  it('sends a daily reminder as an hour and a minute', async () => {
    const trigger = await scheduleTrigger({ kind: 'daily', minute: 1040 });

    expect(trigger).toEqual({ type: 'daily', hour: 17, minute: 20, channelId: 'reminders' });
  });

  it('sends a one-time reminder to iOS as calendar components, with January as month 1', async () => {
    const trigger = await scheduleTrigger({ kind: 'once', date: '2027-01-31', minute: 590 });

    expect(trigger).toEqual({
      type: 'calendar',
      year: 2027,
      month: 1,
      day: 31,
      hour: 9,
      minute: 50,
    });
  });

  it('sends a one-time reminder to Android as its local instant, on a day of clock change too', async () => {
    setPlatform('android');

    const trigger = await scheduleTrigger({ kind: 'once', date: '2027-03-14', minute: 590 });

    const date = new Date('2027-03-14T09:50-07:00');
    expect(trigger).toEqual({ type: 'date', date, channelId: 'reminders' });
  });

  it('sends a snooze as an interval of 600 seconds', async () => {
    const { trigger } = await scheduleReminder(createSnoozeReminder(590));

    expect(trigger).toEqual({ type: 'timeInterval', seconds: 600, channelId: 'reminders' });
  });

  it('sends an immediate reminder as a channel without a time', async () => {
    expect((await scheduleReminder(TEST_REMINDER)).trigger).toEqual({ channelId: 'reminders' });
  });
});

describe('content', () => {
  it("sends the reminder's identifier, text, slot and category", async () => {
    expect(await scheduleReminder(MONDAY_REMINDER)).toMatchObject({
      identifier: MONDAY_REMINDER.id,
      content: {
        title: MONDAY_REMINDER.title,
        body: MONDAY_REMINDER.body,
        data: { slotMinute: 590 },
        categoryIdentifier: 'reminder',
        sound: true,
      },
    });
  });

  it('omits a null slot from the data', async () => {
    expect((await scheduleReminder(TEST_REMINDER)).content.data).toStrictEqual({});
  });

  it('vibrates on the silent channel when sound is off', async () => {
    expect(await scheduleReminder(MONDAY_REMINDER, false)).toMatchObject({
      content: { sound: false, vibrate: [0, 200, 120, 200] },
      trigger: { channelId: 'silent-reminders' },
    });
  });
});

describe('registration', () => {
  it('registers Start and Snooze actions that open the app', async () => {
    await scheduleReminder(MONDAY_REMINDER);

    const options = { opensAppToForeground: true };
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
      { identifier: 'start', buttonTitle: 'Start', options },
      { identifier: 'snooze', buttonTitle: 'Snooze 10 min', options },
    ]);
  });

  it('creates a default-sound and a silent channel of high importance on Android', async () => {
    setPlatform('android');

    await scheduleReminder(MONDAY_REMINDER);

    const { HIGH } = Notifications.AndroidImportance;
    const { calls } = Notifications.setNotificationChannelAsync.mock;
    expect(calls.map(([id, { importance, sound }]) => [id, importance, sound])).toEqual([
      ['reminders', HIGH, undefined],
      ['silent-reminders', HIGH, null],
    ]);
  });

  it('creates the Android channels before the permission prompt', async () => {
    setPlatform('android');
    let channelCount;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
      return { status: 'granted' };
    });

    await createNotificationService().requestPermission();

    expect(channelCount).toBe(2);
  });

  it('registers once for concurrent requests', async () => {
    const service = createNotificationService();

    await Promise.all([
      service.schedule(MONDAY_REMINDER, true),
      service.schedule(TEST_REMINDER, true),
    ]);

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledTimes(1);
  });

  it('schedules only after a failed registration has been repeated', async () => {
    const service = createNotificationService();
    Notifications.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Unavailable'));

    await expect(service.schedule(MONDAY_REMINDER, true)).rejects.toThrow('Unavailable');
    await service.schedule(MONDAY_REMINDER, true);

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledTimes(2);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });
});

it('lists the identifiers of pending requests', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'snooze' }]);

  expect(await createNotificationService().listPendingIds()).toEqual(['snooze']);
});

it('cancels a request by its identifier', async () => {
  await createNotificationService().cancel('snooze');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('snooze');
});

it.each([true, false])(
  'presents in the foreground as the filter decides: %s',
  async (isPresented) => {
    createNotificationService().setForegroundFilter(() => isPresented);

    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toEqual({
      shouldShowBanner: isPresented,
      shouldShowList: isPresented,
      shouldPlaySound: isPresented,
      shouldSetBadge: false,
    });
  },
);
