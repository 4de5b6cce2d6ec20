import { proxy, ref } from 'valtio/vanilla';

import { DEFAULT_SCHEDULE, findScheduleProblem, type Schedule } from '../domain/schedule/schedule';
import type { ReminderStore } from './reminders/reminderStore';
import type { SettingsStore } from './settingsStore';
import type { StoreContext } from './storeContext';

interface OnboardingState {
  isDisclaimerAcknowledged: boolean;
  schedule: Schedule;
  isFinishing: boolean;
}

/** The choices of onboarding, which survive going back a step. Only `finish` writes them. */
export interface OnboardingStore {
  readonly state: Readonly<OnboardingState>;
  setDisclaimerAcknowledged: (isAcknowledged: boolean) => void;
  updateSchedule: (changes: Partial<Schedule>) => void;
  /** Asks for notification permission, then saves the choices whatever the answer. */
  finish: () => Promise<void>;
}

export function createOnboardingStore(
  context: StoreContext,
  settings: SettingsStore,
  reminders: ReminderStore,
): OnboardingStore {
  const state = proxy<OnboardingState>({
    isDisclaimerAcknowledged: false,
    schedule: ref(DEFAULT_SCHEDULE),
    isFinishing: false,
  });

  function canFinish(): boolean {
    const isValid = state.isDisclaimerAcknowledged && !findScheduleProblem(state.schedule);
    return isValid && !state.isFinishing && !settings.state.isOnboarded;
  }

  context.unsavedInput.holdWhile(() => !settings.state.isOnboarded);

  return {
    state,
    setDisclaimerAcknowledged: (isAcknowledged) =>
      void (state.isDisclaimerAcknowledged = isAcknowledged),
    updateSchedule: (changes) => void (state.schedule = ref({ ...state.schedule, ...changes })),
    async finish() {
      if (!canFinish()) return;
      state.isFinishing = true;
      await reminders.requestPermission();
      settings.completeOnboarding(state.schedule);
      state.isFinishing = false;
    },
  };
}
