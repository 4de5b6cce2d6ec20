import type { SystemPreferences } from '../domain/systemPreferences';
import type { Unsubscribe } from './unsubscribe';

/** The iOS `inactive` state is not reported: a pulled-down Control Center is not a background. */
export type AppVisibility = 'foreground' | 'background';

export interface SystemService {
  subscribeToVisibility: (listener: (visibility: AppVisibility) => void) => Unsubscribe;
  /** Returns the same object until a preference changes. */
  getPreferences: () => SystemPreferences;
  subscribeToPreferences: (listener: () => void) => Unsubscribe;
  /** Hermes caches the time zone, so after a change `Clock` is wrong until `reloadApp`. */
  hasTimeZoneChanged: () => boolean;
  reloadApp: () => void;
  /** Opens this app's page in the system settings. */
  openSettings: () => void;
  /** Keeps the screen on until the returned function is called. Holds are independent. */
  keepScreenAwake: () => Unsubscribe;
  hideSplashScreen: () => void;
  /** Deletes every temporary file: camera output, shared files and picked files. */
  clearCaches: () => void;
  createId: () => string;
  /** Records a handled error in the device log. */
  logError: (error: unknown) => void;
}
