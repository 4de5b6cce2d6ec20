import { addLocalDays, type LocalDate } from '../calendar';
import { listWorkSlots, type ScheduleHistory } from './scheduleHistory';

/** Days off with no workday between them. */
export interface DayOffPeriod {
  readonly firstDate: LocalDate;
  readonly lastDate: LocalDate;
  readonly dayCount: number;
}

/** True when marking `date` as a day off removes a slot. */
export function hasWorkSlots({ versions }: ScheduleHistory, date: LocalDate): boolean {
  return listWorkSlots(versions, date).length > 0;
}

function hasWorkdayBetween(history: ScheduleHistory, after: LocalDate, before: LocalDate): boolean {
  for (let date = addLocalDays(after, 1); date < before; date = addLocalDays(date, 1)) {
    if (hasWorkSlots(history, date)) return true;
  }
  return false;
}

/** Returns the days off from `today` on, earliest first. A weekend does not split a period. */
export function listUpcomingDayOffPeriods(
  history: ScheduleHistory,
  today: LocalDate,
): DayOffPeriod[] {
  const periods: DayOffPeriod[] = [];
  for (const date of [...history.daysOff].filter((dayOff) => dayOff >= today).sort()) {
    const period = periods.at(-1);
    if (period && !hasWorkdayBetween(history, period.lastDate, date)) {
      periods[periods.length - 1] = { ...period, lastDate: date, dayCount: period.dayCount + 1 };
    } else {
      periods.push({ firstDate: date, lastDate: date, dayCount: 1 });
    }
  }
  return periods;
}
