import { getCalendars } from 'expo-localization';
import { AccessibilityInfo, AppState, Dimensions, PixelRatio } from 'react-native';

import { DEFAULT_SYSTEM_PREFERENCES } from '../../domain/systemPreferences';
import type { SystemService } from '../../services/systemService';
import { logError } from '../logError';

type PreferenceSource = Pick<SystemService, 'getPreferences' | 'subscribeToPreferences'>;

export function createPreferenceSource(): PreferenceSource {
  let preferences = DEFAULT_SYSTEM_PREFERENCES;
  // The phone reports this one only asynchronously.
  let { isReduceMotionEnabled } = preferences;

  return {
    getPreferences() {
      const fontScale = PixelRatio.getFontScale();
      const uses24HourClock = getCalendars()[0].uses24hourClock ?? preferences.uses24HourClock;
      if (
        fontScale !== preferences.fontScale ||
        uses24HourClock !== preferences.uses24HourClock ||
        isReduceMotionEnabled !== preferences.isReduceMotionEnabled
      ) {
        preferences = { fontScale, uses24HourClock, isReduceMotionEnabled };
      }
      return preferences;
    },

    subscribeToPreferences(listener) {
      function setReduceMotion(isEnabled: boolean): void {
        isReduceMotionEnabled = isEnabled;
        listener();
      }

      AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion).catch(logError);
      const subscriptions = [
        AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion),
        // A new text size arrives as a change of dimensions.
        Dimensions.addEventListener('change', listener),
        // The 12- or 24-hour setting is changed in another app, so it is read again on return.
        AppState.addEventListener('change', listener),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
