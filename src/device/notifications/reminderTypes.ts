import {
  AndroidImportance,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { SNOOZE_MINUTES } from '../../domain/reminders/snooze';

export const CATEGORY_ID = 'reminder';
export const SNOOZE_ACTION_ID = 'snooze';

// An Android channel's sound cannot change after its creation, so each sound setting has its own.
export const SOUND_CHANNEL_ID = 'reminders';
export const SILENT_CHANNEL_ID = 'silent-reminders';

export const VIBRATION_PATTERN_MS = [0, 200, 120, 200];

/** Registers the action buttons and, on Android, the channels. Repeating it changes nothing. */
export async function registerReminderTypes(): Promise<void> {
  // iOS runs no JavaScript for a background action of a killed app, so both actions open the app.
  const options = { opensAppToForeground: true };
  await setNotificationCategoryAsync(CATEGORY_ID, [
    { identifier: 'start', buttonTitle: 'Start', options },
    { identifier: SNOOZE_ACTION_ID, buttonTitle: `Snooze ${SNOOZE_MINUTES} min`, options },
  ]);
  if (Platform.OS !== 'android') return;

  const channel = {
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
    showBadge: false,
  };
  // An absent `sound` selects the phone's default sound; null selects none.
  await setNotificationChannelAsync(SOUND_CHANNEL_ID, { ...channel, name: 'Reminders' });
  await setNotificationChannelAsync(SILENT_CHANNEL_ID, {
    ...channel,
    name: 'Reminders without sound',
    sound: null,
  });
}
