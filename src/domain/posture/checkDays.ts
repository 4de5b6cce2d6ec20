import { addLocalDays, getWeekday, type LocalDate, type Weekday } from '../calendar';

const CHECK_WEEKDAYS: readonly Weekday[] = [1, 5];

export function isCheckWeekday(weekday: Weekday): boolean {
  return CHECK_WEEKDAYS.includes(weekday);
}

export function isCheckDate(date: LocalDate): boolean {
  return isCheckWeekday(getWeekday(date));
}

/** Returns the first Monday or Friday strictly after `date`. */
export function findNextCheckDate(date: LocalDate): LocalDate {
  const nextDate = addLocalDays(date, 1);
  return isCheckDate(nextDate) ? nextDate : findNextCheckDate(nextDate);
}
