import { proxy, ref } from 'valtio/vanilla';

import { addLocalDays, getWeekStart, type LocalDate } from '../domain/calendar';
import {
  CARD_IMAGE_SIZE,
  formatWeekTitle,
  sumWeek,
  type WeeklyCard,
} from '../domain/progress/weeklyCard';
import type { SharingService } from '../services/sharingService';
import type { ClockStore } from './clockStore';
import type { ProgressStore } from './progressStore';
import type { StoreContext } from './storeContext';

interface SelectedWeek {
  readonly card: WeeklyCard;
  readonly title: string;
  readonly hasPrevious: boolean;
  readonly hasNext: boolean;
}

interface WeeklyCardState {
  /** Null while the screen is closed. */
  week: SelectedWeek | null;
  isSharing: boolean;
}

export interface WeeklyCardStore {
  readonly state: Readonly<WeeklyCardState>;
  /** Selects the current week, and keeps the selected week up to date until `close`. */
  open: () => void;
  close: () => void;
  /** Selects the week of `date`, or the nearest week that the picker offers. */
  selectWeek: (date: LocalDate) => void;
  /** Does nothing while a share is open. It never rejects: a failure shows an error toast. */
  share: (view: Parameters<SharingService['shareViewAsPng']>[0]) => Promise<void>;
}

export function createWeeklyCardStore(
  context: StoreContext,
  clockStore: ClockStore,
  progress: ProgressStore,
): WeeklyCardStore {
  const { clock, sharing } = context.services;
  const { checks } = context.storage;
  const state = proxy<WeeklyCardState>({ week: null, isSharing: false });

  function loadCard(weekStart: LocalDate): WeeklyCard {
    const days = progress.loadDayStats(weekStart, 7);
    return {
      weekStart,
      days,
      ...sumWeek(days),
      mondayLetter: checks.findByDate(weekStart)?.letter ?? null,
      fridayLetter: checks.findByDate(addLocalDays(weekStart, 4))?.letter ?? null,
      streak: progress.loadStreakThrough(addLocalDays(weekStart, 6)),
    };
  }

  function selectWeek(date: LocalDate): void {
    const firstWeekStart = getWeekStart(progress.loadFirstDate());
    const currentWeekStart = getWeekStart(clock.getLocalNow().date);
    let weekStart = getWeekStart(date);
    if (weekStart < firstWeekStart) weekStart = firstWeekStart;
    if (weekStart > currentWeekStart) weekStart = currentWeekStart;
    state.week = ref({
      card: loadCard(weekStart),
      title: formatWeekTitle(weekStart, currentWeekStart),
      hasPrevious: weekStart > firstWeekStart,
      hasNext: weekStart < currentWeekStart,
    });
  }

  function reloadWeek(): void {
    if (state.week) selectWeek(state.week.card.weekStart);
  }

  context.subscribeToCommits(['schedule', 'sessions', 'checks'], reloadWeek);
  clockStore.subscribeToTicks(reloadWeek);

  return {
    state,
    selectWeek,
    open: () => selectWeek(clock.getLocalNow().date),
    close: () => void (state.week = null),
    async share(view) {
      if (state.isSharing || !state.week) return;
      state.isSharing = true;
      try {
        const fileName = `desk-posture-week-${state.week.card.weekStart}.png`;
        await sharing.shareViewAsPng(view, { fileName, ...CARD_IMAGE_SIZE });
      } catch (error) {
        context.toasts.showError("Couldn't share your card. Please try again.", error);
      } finally {
        state.isSharing = false;
      }
    },
  };
}
