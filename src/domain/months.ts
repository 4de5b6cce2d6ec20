import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { getWeekday, listDates, type LocalDate, toLocalDate, WEEKDAYS } from './calendar';

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Returns the month's last date when it is too short for the day of `date`. */
export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}

export function countMonthDays(monthStart: LocalDate): number {
  return getDaysInMonth(parseISO(monthStart));
}

/** Returns the month as rows from Monday to Sunday, with null for a day of another month. */
export function listMonthWeeks(monthStart: LocalDate): (LocalDate | null)[][] {
  const dates = listDates(monthStart, countMonthDays(monthStart));
  const firstWeekday = getWeekday(monthStart);
  const weekCount = Math.ceil((firstWeekday - 1 + dates.length) / WEEKDAYS.length);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAYS.map((weekday) => dates[weekIndex * WEEKDAYS.length + weekday - firstWeekday] ?? null),
  );
}
