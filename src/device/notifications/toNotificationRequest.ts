import { minutesInHour } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import {
  type NotificationRequestInput,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes as TriggerType,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalDateTime } from '../../domain/calendar';
import type { Reminder, ReminderTrigger } from '../../domain/reminders/reminder';
import {
  CATEGORY_ID,
  SILENT_CHANNEL_ID,
  SOUND_CHANNEL_ID,
  VIBRATION_PATTERN_MS,
} from './reminderTypes';

function toTimeOfDay(minuteOfDay: number): { hour: number; minute: number } {
  return { hour: Math.floor(minuteOfDay / minutesInHour), minute: minuteOfDay % minutesInHour };
}

/** iOS turns a DATE trigger into an interval that ignores clock changes; Android lacks CALENDAR. */
function toOneTimeTrigger(time: LocalDateTime, channelId: string): NotificationTriggerInput {
  const { hour, minute } = toTimeOfDay(time.minute);
  const midnight = parseISO(time.date);
  if (Platform.OS === 'android') {
    return {
      type: TriggerType.DATE,
      date: set(midnight, { hours: hour, minutes: minute }),
      channelId,
    };
  }
  return {
    type: TriggerType.CALENDAR,
    year: midnight.getFullYear(),
    month: midnight.getMonth() + 1,
    day: midnight.getDate(),
    hour,
    minute,
  };
}

function toNotificationTrigger(
  trigger: ReminderTrigger,
  channelId: string,
): NotificationTriggerInput {
  switch (trigger.kind) {
    case 'daily':
      return { type: TriggerType.DAILY, ...toTimeOfDay(trigger.minute), channelId };
    case 'weekly':
      return {
        type: TriggerType.WEEKLY,
        // expo-notifications counts from 1 for Sunday.
        weekday: (trigger.weekday % 7) + 1,
        ...toTimeOfDay(trigger.minute),
        channelId,
      };
    case 'once':
      return toOneTimeTrigger(trigger, channelId);
    case 'delay':
      return { type: TriggerType.TIME_INTERVAL, seconds: trigger.delaySec, channelId };
    case 'immediate':
      // A null trigger would use Android's fallback channel.
      return { channelId };
  }
}

export function toNotificationRequest(
  { id, trigger, title, body, slotMinute }: Reminder,
  isSoundOn: boolean,
): NotificationRequestInput {
  return {
    identifier: id,
    content: {
      title,
      body,
      // iOS stores `data` as a property list, which has no null.
      data: slotMinute === null ? {} : { slotMinute },
      categoryIdentifier: CATEGORY_ID,
      sound: isSoundOn,
      // Android shows no banner for a notification that has neither sound nor vibration.
      vibrate: VIBRATION_PATTERN_MS,
    },
    trigger: toNotificationTrigger(trigger, isSoundOn ? SOUND_CHANNEL_ID : SILENT_CHANNEL_ID),
  };
}
