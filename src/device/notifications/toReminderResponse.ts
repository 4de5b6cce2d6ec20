import { fromUnixTime } from 'date-fns/fromUnixTime';
import type { NotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';

import { toLocalDate } from '../../domain/calendar';
import type { ReminderResponse } from '../../services/notificationService';
import { SNOOZE_ACTION_ID } from './reminderTypes';

export function toReminderResponse({
  actionIdentifier,
  notification: { date, request },
}: NotificationResponse): ReminderResponse {
  const slotMinute = request.content.data?.slotMinute;
  return {
    action: actionIdentifier === SNOOZE_ACTION_ID ? 'snooze' : 'start',
    slotMinute: typeof slotMinute === 'number' ? slotMinute : null,
    // `date` is in seconds on iOS and in milliseconds on Android.
    deliveredDate: toLocalDate(Platform.OS === 'ios' ? fromUnixTime(date) : new Date(date)),
  };
}
