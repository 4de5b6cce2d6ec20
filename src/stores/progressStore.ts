import { proxy } from 'valtio/vanilla';

import { getWeekStart, listDates, type LocalDate, type LocalDateTime } from '../domain/calendar';
import type { PostureCheck } from '../domain/posture/postureCheck';
import { type DayStat, listDayStats } from '../domain/progress/dayStat';
import { listSlotMarks, type SlotMark } from '../domain/progress/slotMarks';
import { computeStreaks, type Streaks } from '../domain/progress/streak';
import { listScheduledSlots } from '../domain/schedule/scheduleHistory';
import { findNextSlot } from '../domain/schedule/upcomingSlots';
import type { ClockStore } from './clockStore';
import type { SettingsStore } from './settingsStore';
import type { StoreContext } from './storeContext';

interface TodayProgress {
  readonly nextSlot: LocalDateTime;
  /** One mark for each of today's scheduled slots. */
  readonly slotMarks: readonly SlotMark[];
  /** Today's completed sessions, which may exceed the slots. */
  readonly completedCount: number;
  /** Monday to Sunday of the current week. */
  readonly week: readonly DayStat[];
}

interface HistoryProgress {
  readonly streaks: Streaks;
  readonly latestCheck: PostureCheck | null;
  readonly previousCheck: PostureCheck | null;
}

/** The counts and streaks that are derived from stored records. */
export interface ProgressStore {
  readonly state: TodayProgress & HistoryProgress;
  loadDayStats: (firstDate: LocalDate, dayCount: number) => DayStat[];
  /** Returns the streak at the end of `date`, or today's streak if `date` is not over. */
  loadStreakThrough: (date: LocalDate) => number;
  /** Returns today's streak if `date` had no completed session. */
  loadStreakWithout: (date: LocalDate) => number;
  /** Returns the install date, or the date of an earlier record. */
  loadFirstDate: () => LocalDate;
}

export function createProgressStore(
  context: StoreContext,
  clockStore: ClockStore,
  { state: settingsState }: SettingsStore,
): ProgressStore {
  const { sessions, checks } = context.storage;
  const { getLocalNow } = context.services.clock;

  function getStreaks(completedDates: readonly LocalDate[], throughDate?: LocalDate): Streaks {
    const today = getLocalNow().date;
    return computeStreaks({ history: settingsState.history, completedDates, today, throughDate });
  }

  function loadToday(): TodayProgress {
    const now = getLocalNow();
    const { schedule, history } = settingsState;
    const completed = sessions.listCompletedOn(now.date);
    return {
      nextSlot: findNextSlot(schedule, history.daysOff, now),
      slotMarks: listSlotMarks(listScheduledSlots(history, now.date), completed, now.minute),
      completedCount: completed.length,
      week: loadDayStats(getWeekStart(now.date), 7),
    };
  }

  function loadAll(): TodayProgress & HistoryProgress {
    const [latestCheck = null, previousCheck = null] = checks.list(2);
    const streaks = getStreaks(sessions.listCompletedDates());
    return { ...loadToday(), streaks, latestCheck, previousCheck };
  }

  function loadDayStats(firstDate: LocalDate, dayCount: number): DayStat[] {
    const dates = listDates(firstDate, dayCount);
    const totals = sessions.listDayTotals(firstDate, dates.at(-1) ?? firstDate);
    return listDayStats({ dates, totals, history: settingsState.history, now: getLocalNow() });
  }

  const state = proxy(loadAll());
  context.subscribeToCommits(['schedule', 'sessions', 'checks'], () =>
    Object.assign(state, loadAll()),
  );
  clockStore.subscribeToTicks((isNewDate) =>
    Object.assign(state, isNewDate ? loadAll() : loadToday()),
  );

  return {
    state,
    loadDayStats,
    loadStreakThrough: (date) =>
      date < getLocalNow().date
        ? getStreaks(sessions.listCompletedDates(), date).current
        : state.streaks.current,
    loadStreakWithout: (date) =>
      getStreaks(sessions.listCompletedDates().filter((other) => other !== date)).current,
    loadFirstDate: () =>
      [
        settingsState.history.versions[0]?.effectiveFrom.date,
        sessions.findEarliestDate(),
        checks.findEarliest()?.localDate,
      ].reduce<LocalDate>(
        (first, date) => (date && date < first ? date : first),
        getLocalNow().date,
      ),
  };
}
