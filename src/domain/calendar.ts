import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, minutesInDay, minutesInHour } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and its string order is date order. */
export type LocalDate = string;

/** A wall-clock time. `minute` counts minutes since midnight. */
export interface LocalDateTime {
  readonly date: LocalDate;
  readonly minute: number;
}

/** ISO weekday: 1 is Monday and 7 is Sunday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return {
    date: toLocalDate(instant),
    minute: instant.getHours() * minutesInHour + instant.getMinutes(),
  };
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function addLocalMinutes(time: LocalDateTime, minuteCount: number): LocalDateTime {
  const dayCount = Math.floor((time.minute + minuteCount) / minutesInDay);
  return {
    date: addLocalDays(time.date, dayCount),
    minute: time.minute + minuteCount - dayCount * minutesInDay,
  };
}

/** Returns days since 1970-01-01. Loops over years of history use it instead of date strings. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

/** Returns wall-clock minutes since 1970-01-01 00:00, for comparing and subtracting times. */
export function toMinuteNumber({ date, minute }: LocalDateTime): number {
  return toDayNumber(date) * minutesInDay + minute;
}

export function getWeekdayOfDayNumber(dayNumber: number): Weekday {
  // Day 0 is a Thursday.
  return (((dayNumber + 3) % 7) + 1) as Weekday;
}

export function getWeekday(date: LocalDate): Weekday {
  return getWeekdayOfDayNumber(toDayNumber(date));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addLocalDays(date, 1 - getWeekday(date));
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(firstDate, index));
}
