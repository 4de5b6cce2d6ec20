import { type ClockStore, createClockStore } from './clockStore';
import { createDataStore, type DataStore } from './data/dataStore';
import { createFileCleaner } from './fileCleaner';
import { createHistoryStore, type HistoryStore } from './history/historyStore';
import { createOnboardingStore, type OnboardingStore } from './onboardingStore';
import {
  type CameraPermissionStore,
  createCameraPermissionStore,
} from './posture/cameraPermissionStore';
import { type CaptureStore, createCaptureStore } from './posture/captureStore';
import { type CheckDetailStore, createCheckDetailStore } from './posture/checkDetailStore';
import { type CheckStore, createCheckStore } from './posture/checkStore';
import { createGradingStore, type GradingStore } from './posture/gradingStore';
import { createProgressStore, type ProgressStore } from './progressStore';
import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';
import { handleReminderResponses } from './reminders/handleReminderResponses';
import { createReminderStore, type ReminderStore } from './reminders/reminderStore';
import { createSessionStore, type SessionStore } from './session/sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import type { StoreContext } from './storeContext';
import { createTimer } from './timer';
import { createWeeklyCardStore, type WeeklyCardStore } from './weeklyCardStore';

export interface Stores extends Pick<
  StoreContext,
  'toasts' | 'doNotDisturb' | 'unsavedInput' | 'unsavedWork'
> {
  readonly clock: ClockStore;
  readonly settings: SettingsStore;
  readonly progress: ProgressStore;
  readonly session: SessionStore;
  readonly reminders: ReminderStore;
  readonly weeklyCard: WeeklyCardStore;
  readonly data: DataStore;
  readonly onboarding: OnboardingStore;
  readonly checks: CheckStore;
  readonly checkDetail: CheckDetailStore;
  readonly grading: GradingStore;
  readonly capture: CaptureStore;
  readonly cameraPermission: CameraPermissionStore;
  readonly history: HistoryStore;
}

export function createStores(context: StoreContext): Stores {
  const { toasts, doNotDisturb, unsavedInput, unsavedWork } = context;
  const fileCleaner = createFileCleaner(context);
  const clock = createClockStore(context);
  const settings = createSettingsStore(context);
  const progress = createProgressStore(context, clock, settings);
  const session = createSessionStore(context, settings);
  const reminders = createReminderStore(context, clock, settings);
  const weeklyCard = createWeeklyCardStore(context, clock, progress);
  const data = createDataStore(context, fileCleaner, reminders);
  const onboarding = createOnboardingStore(context, settings, reminders);
  const checks = createCheckStore(context, fileCleaner);
  const checkDetail = createCheckDetailStore(context, checks);
  const grading = createGradingStore(context, fileCleaner);
  const capture = createCaptureStore(context, fileCleaner, settings, grading);
  const cameraPermission = createCameraPermissionStore(context);
  const history = createHistoryStore(context, clock, progress, checks);

  handleReminderResponses(context, session, reminders);
  reloadOnTimeZoneChange(context, clock);
  // Listing years of photos is slow, so it waits until the first screen has its data.
  createTimer(context).start(fileCleaner.deleteOrphans, 0);

  return {
    toasts,
    doNotDisturb,
    unsavedInput,
    unsavedWork,
    clock,
    settings,
    session,
    progress,
    reminders,
    weeklyCard,
    data,
    onboarding,
    checks,
    checkDetail,
    grading,
    capture,
    cameraPermission,
    history,
  };
}
