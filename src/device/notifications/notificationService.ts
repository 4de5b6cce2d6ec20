import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { NotificationService } from '../../services/notificationService';
import { logError } from '../logError';
import { toPermissionStatus } from '../toPermissionStatus';
import { registerReminderTypes } from './reminderTypes';
import { toNotificationRequest } from './toNotificationRequest';
import { toReminderResponse } from './toReminderResponse';

export function createNotificationService(): NotificationService {
  let registration: Promise<void> | null = null;
  const reportedResponseKeys = new Set<string>();

  /** Registers once; after a failure the next call tries again. */
  function ensureRegistered(): Promise<void> {
    registration ??= registerReminderTypes().catch((error: unknown) => {
      registration = null;
      throw error;
    });
    return registration;
  }

  return {
    getPermission: async () => toPermissionStatus(await getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await ensureRegistered();
      const ios = { allowAlert: true, allowSound: true };
      return toPermissionStatus(await requestPermissionsAsync({ ios }));
    },

    async listPendingIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    async schedule(reminder, isSoundOn) {
      await ensureRegistered();
      await scheduleNotificationAsync(toNotificationRequest(reminder, isSoundOn));
    },

    cancel: (id) => cancelScheduledNotificationAsync(id),
    dismissDelivered: () => dismissAllNotificationsAsync(),

    setForegroundFilter(shouldPresent) {
      setNotificationHandler({
        handleNotification() {
          const isPresented = shouldPresent();
          return Promise.resolve({
            shouldShowBanner: isPresented,
            shouldShowList: isPresented,
            // This only permits the request's own sound. False would also hide Android's banner.
            shouldPlaySound: isPresented,
            shouldSetBadge: false,
          });
        },
      });
    },

    subscribeToResponses(listener) {
      function reportResponse(response: NotificationResponse): void {
        clearLastNotificationResponse();
        // The launch response can arrive both as the last response and as an event. A repeating
        // request keeps its identifier, so the delivery date is part of the key.
        const { date, request } = response.notification;
        const key = `${request.identifier} ${date} ${response.actionIdentifier}`;
        if (reportedResponseKeys.has(key)) return;
        reportedResponseKeys.add(key);
        // On Android an action button leaves its notification in the shade.
        dismissNotificationAsync(request.identifier).catch(logError);
        listener(toReminderResponse(response));
      }

      const subscription = addNotificationResponseReceivedListener(reportResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
