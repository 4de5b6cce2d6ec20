import { getWeekdayOfDayNumber, type LocalDate, toDayNumber } from '../calendar';
import { listWorkSlots, type ScheduleHistory } from '../schedule/scheduleHistory';

export interface Streaks {
  readonly current: number;
  readonly best: number;
}

export interface StreakInput {
  readonly history: ScheduleHistory;
  /** The dates with at least one completed session. */
  readonly completedDates: readonly LocalDate[];
  /** Today does not end a streak until it is over. */
  readonly today: LocalDate;
  /** The last date to count; `today` by default. */
  readonly throughDate?: LocalDate;
}

/**
 * A workday with a completed session extends the streak, even on a day off. A past day with a
 * scheduled slot and no completed session ends it. Every other day has no effect.
 */
export function computeStreaks(input: StreakInput): Streaks {
  const { versions, daysOff } = input.history;
  const completedDays = new Set(input.completedDates.map(toDayNumber));
  const offDays = new Set([...daysOff].map(toDayNumber));
  const today = toDayNumber(input.today);
  const endDay = toDayNumber(input.throughDate ?? input.today) + 1;
  let current = 0;
  let best = 0;

  versions.forEach(({ effectiveFrom, workdays }, index) => {
    // This version is in effect at the end of each day from firstDay until the next version's day.
    const firstDay = toDayNumber(effectiveFrom.date);
    const nextVersion = versions[index + 1];
    const nextFirstDay = nextVersion ? toDayNumber(nextVersion.effectiveFrom.date) : Infinity;
    for (let day = firstDay; day < Math.min(nextFirstDay, endDay); day++) {
      const hasWorkWeekday = workdays.includes(getWeekdayOfDayNumber(day));
      const hasSlots =
        day === firstDay ? listWorkSlots(versions, effectiveFrom.date).length > 0 : hasWorkWeekday;
      if (completedDays.has(day)) {
        if (hasWorkWeekday || hasSlots) current++;
        best = Math.max(best, current);
      } else if (hasSlots && day < today && !offDays.has(day)) {
        current = 0;
      }
    }
  });
  return { current, best };
}
