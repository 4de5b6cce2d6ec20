import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';

import type { AppVisibility, SystemService } from '../../services/systemService';
import type { Unsubscribe } from '../../services/unsubscribe';
import { clearCaches } from '../files/caches';
import { logError } from '../logError';
import { createPreferenceSource } from './preferenceSource';

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

function subscribeToVisibility(listener: (visibility: AppVisibility) => void): Unsubscribe {
  let wasInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== (wasInBackground ? 'active' : 'background')) return;
    wasInBackground = !wasInBackground;
    listener(wasInBackground ? 'background' : 'foreground');
  });
  return () => subscription.remove();
}

function keepScreenAwake(): Unsubscribe {
  // The screen stays on while any tag is active.
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(logError);
  return () => void deactivateKeepAwake(tag).catch(logError);
}

/** Call it before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createSystemService(): SystemService {
  SplashScreen.preventAutoHideAsync().catch(logError);
  const launchTimeZone = getTimeZone();

  return {
    ...createPreferenceSource(),
    subscribeToVisibility,
    hasTimeZoneChanged: () => getTimeZone() !== launchTimeZone,
    reloadApp: () => void reloadAppAsync().catch(logError),
    openSettings: () => void Linking.openSettings().catch(logError),
    keepScreenAwake,
    hideSplashScreen: () => SplashScreen.hide(),
    clearCaches,
    createId: () => randomUUID(),
    logError,
  };
}
