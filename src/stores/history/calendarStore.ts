import { secondsInMinute } from 'date-fns/constants';

import type { LocalDate } from '../../domain/calendar';
import { countMonthDays, getMonthStart } from '../../domain/months';
import type { DayStat } from '../../domain/progress/dayStat';
import type { ClockStore } from '../clockStore';
import type { ProgressStore } from '../progressStore';
import type { StoreContext } from '../storeContext';
import { createLiveQuery, type LiveQuery } from './liveQuery';

interface MonthDays {
  readonly monthStart: LocalDate;
  readonly days: readonly DayStat[];
}

interface CalendarData extends MonthDays {
  /** The install date, or the date of an earlier record. */
  readonly firstDate: LocalDate;
  /** The active time of every session, in any month. */
  readonly totalMinutes: number;
}

/** The month calendar of History. It opens on the current month. */
export interface CalendarStore extends LiveQuery<CalendarData> {
  selectMonth: (monthStart: LocalDate) => void;
}

export function createCalendarStore(
  context: StoreContext,
  clock: ClockStore,
  progress: ProgressStore,
): CalendarStore {
  function loadMonth(monthStart: LocalDate): MonthDays {
    return { monthStart, days: progress.loadDayStats(monthStart, countMonthDays(monthStart)) };
  }

  function loadCalendar(previous?: CalendarData): CalendarData {
    return {
      ...loadMonth(previous?.monthStart ?? getMonthStart(clock.state.now.date)),
      firstDate: progress.loadFirstDate(),
      totalMinutes: Math.round(context.storage.sessions.sumSecondsActive() / secondsInMinute),
    };
  }

  const { state, open, update } = createLiveQuery(
    context,
    ['schedule', 'sessions', 'checks'],
    loadCalendar,
  );
  clock.subscribeToTicks((isNewDate) => {
    if (isNewDate) update(loadCalendar);
  });

  return {
    state,
    open,
    selectMonth: (monthStart) => update((current) => ({ ...current, ...loadMonth(monthStart) })),
  };
}
