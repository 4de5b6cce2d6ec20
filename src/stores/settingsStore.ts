import { proxy, ref } from 'valtio/vanilla';

import type { LocalDate } from '../domain/calendar';
import { computePauseEnd, type PauseDuration } from '../domain/reminders/pause';
import {
  DEFAULT_SCHEDULE,
  findScheduleProblem,
  isSameSchedule,
  type Schedule,
  SCHEDULE_PROBLEM_MESSAGES,
} from '../domain/schedule/schedule';
import { listEffectiveVersions, type ScheduleHistory } from '../domain/schedule/scheduleHistory';
import type { Settings } from '../domain/settings';
import { getCurrentInstant } from './getCurrentInstant';
import type { StoreContext } from './storeContext';

interface SettingsState {
  readonly settings: Settings;
  readonly isOnboarded: boolean;
  /** The last inserted version, which governs reminders; the default until onboarding ends. */
  readonly schedule: Schedule;
  readonly history: ScheduleHistory;
}

/** Each action returns false after it shows why nothing was saved. */
export interface SettingsStore {
  readonly state: SettingsState;
  completeOnboarding: (schedule: Schedule) => boolean;
  updateSettings: (changes: Partial<Settings>) => boolean;
  saveSchedule: (schedule: Schedule) => boolean;
  setDayOff: (date: LocalDate, isDayOff: boolean) => boolean;
  pauseReminders: (duration: PauseDuration) => boolean;
  resumeReminders: () => boolean;
}

const SAVE_ERROR = "Couldn't save that. Please try again.";

export function createSettingsStore(context: StoreContext): SettingsStore {
  const { storage, commit, toasts } = context;
  const { clock } = context.services;

  function loadState(): SettingsState {
    const settings = storage.settings.load();
    const versions = listEffectiveVersions(storage.schedule.listVersions());
    return {
      settings,
      isOnboarded: settings.disclaimerAcceptedAt !== null,
      schedule: ref(versions.at(-1) ?? DEFAULT_SCHEDULE),
      history: ref({ versions, daysOff: new Set(storage.schedule.listDaysOff()) }),
    };
  }

  const state = proxy(loadState());
  context.subscribeToCommits(['settings', 'schedule'], () => Object.assign(state, loadState()));

  function validateSchedule(schedule: Schedule): boolean {
    const problem = findScheduleProblem(schedule);
    if (problem) toasts.showError(SCHEDULE_PROBLEM_MESSAGES[problem]);
    return problem === null;
  }

  function writeSchedule(schedule: Schedule): void {
    storage.schedule.addVersion({ ...schedule, effectiveFrom: clock.getLocalNow() });
  }

  function writeSettings(changes: Partial<Settings>): void {
    storage.settings.save({ ...state.settings, ...changes });
  }

  function updateSettings(changes: Partial<Settings>): boolean {
    return commit({
      changes: ['settings'],
      errorMessage: SAVE_ERROR,
      write: () => writeSettings(changes),
    });
  }

  return {
    state,
    updateSettings,
    completeOnboarding: (schedule) =>
      validateSchedule(schedule) &&
      commit({
        changes: ['settings', 'schedule'],
        errorMessage: SAVE_ERROR,
        write() {
          writeSettings({ disclaimerAcceptedAt: getCurrentInstant(clock) });
          writeSchedule(schedule);
        },
      }),
    saveSchedule(schedule) {
      if (isSameSchedule(schedule, state.schedule)) return true;
      return (
        validateSchedule(schedule) &&
        commit({
          changes: ['schedule'],
          errorMessage: SAVE_ERROR,
          write: () => writeSchedule(schedule),
        })
      );
    },
    setDayOff: (date, isDayOff) =>
      commit({
        changes: ['schedule'],
        errorMessage: SAVE_ERROR,
        write() {
          if (isDayOff) storage.schedule.addDaysOff([date]);
          else storage.schedule.deleteDayOff(date);
        },
      }),
    pauseReminders: (duration) =>
      updateSettings({ pausedUntil: computePauseEnd(duration, clock.getLocalNow()) }),
    resumeReminders: () => updateSettings({ pausedUntil: null }),
  };
}
