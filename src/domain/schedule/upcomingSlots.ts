import { addLocalDays, getWeekday, type LocalDate, type LocalDateTime } from '../calendar';
import { listSlotMinutes, type Schedule } from './schedule';

/**
 * Returns the first slot strictly after `after` that is not on a day off.
 * `schedule` must be valid; otherwise no such slot exists.
 */
export function findNextSlot(
  schedule: Schedule,
  daysOff: ReadonlySet<LocalDate>,
  after: LocalDateTime,
): LocalDateTime {
  const slotMinutes = listSlotMinutes(schedule);
  for (let date = after.date; ; date = addLocalDays(date, 1)) {
    if (daysOff.has(date) || !schedule.workdays.includes(getWeekday(date))) continue;
    const minute = slotMinutes.find((slot) => date > after.date || slot > after.minute);
    if (minute !== undefined) return { date, minute };
  }
}
