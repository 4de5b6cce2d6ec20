import { nanoid } from 'nanoid/non-secure';

import {
  DEFAULT_SYSTEM_PREFERENCES,
  type SystemPreferences,
} from '../../src/domain/systemPreferences';
import type { AppVisibility, SystemService } from '../../src/services/systemService';
import type { Unsubscribe } from '../../src/services/unsubscribe';
import { createSharedCondition } from '../../src/stores/sharedCondition';
import type { FakeClock } from './fakeClock';
import { createListeners } from './listeners';

export interface FakeSystem extends SystemService {
  getVisibility: () => AppVisibility;
  setVisibility: (visibility: AppVisibility) => void;
  /** Moves the app to the background, runs `task` there, and returns to the foreground. */
  runInBackground: (task?: () => void) => void;
  setPreferences: (changes: Partial<SystemPreferences>) => void;
  /** Starts a new process in the foreground and in the clock's current time zone. */
  startProcess: () => void;
  subscribeToReloads: (listener: () => void) => Unsubscribe;
  isScreenKeptAwake: () => boolean;
  getOpenSettingsCount: () => number;
  readonly loggedErrors: unknown[];
}

export function createFakeSystem(clock: FakeClock, clearCaches: () => void): FakeSystem {
  const visibilityListeners = createListeners<AppVisibility>();
  const preferenceListeners = createListeners();
  const reloadListeners = createListeners();
  const keepAwake = createSharedCondition();
  const loggedErrors: unknown[] = [];
  let visibility: AppVisibility = 'foreground';
  let preferences = DEFAULT_SYSTEM_PREFERENCES;
  let launchTimeZone = clock.getTimeZone();
  let openSettingsCount = 0;

  function setVisibility(newVisibility: AppVisibility): void {
    if (newVisibility === visibility) return;
    visibility = newVisibility;
    visibilityListeners.emit(visibility);
  }

  return {
    getVisibility: () => visibility,
    setVisibility,
    runInBackground(task) {
      setVisibility('background');
      task?.();
      setVisibility('foreground');
    },
    subscribeToVisibility: visibilityListeners.subscribe,
    getPreferences: () => preferences,
    setPreferences(changes) {
      preferences = { ...preferences, ...changes };
      preferenceListeners.emit();
    },
    subscribeToPreferences: preferenceListeners.subscribe,
    startProcess() {
      visibility = 'foreground';
      launchTimeZone = clock.getTimeZone();
    },
    hasTimeZoneChanged: () => clock.getTimeZone() !== launchTimeZone,
    reloadApp: reloadListeners.emit,
    subscribeToReloads: reloadListeners.subscribe,
    openSettings: () => void (openSettingsCount += 1),
    getOpenSettingsCount: () => openSettingsCount,
    keepScreenAwake: () => keepAwake.hold(),
    isScreenKeptAwake: keepAwake.isHeld,
    hideSplashScreen: () => undefined,
    clearCaches,
    createId: nanoid,
    logError: (error) => void loggedErrors.push(error),
    loggedErrors,
  };
}
