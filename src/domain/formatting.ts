import { minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addLocalDays, type LocalDate, toDayNumber, type Weekday } from './calendar';

const DATE_PATTERNS = {
  /** Friday */
  weekday: 'EEEE',
  /** 15 Jan */
  dayMonth: 'd MMM',
  /** 15 Jan 2027 */
  dayMonthYear: 'd MMM yyyy',
  /** Fri 15 Jan */
  short: 'EEE d MMM',
  /** Fri 15 Jan 2027 */
  shortWithYear: 'EEE d MMM yyyy',
  /** Friday 15 Jan */
  medium: 'EEEE d MMM',
  /** Friday 15 January */
  long: 'EEEE d MMMM',
  /** Friday 15 January 2027 */
  full: 'EEEE d MMMM yyyy',
  /** January 2027 */
  monthYear: 'MMMM yyyy',
};

const REFERENCE_MONDAY = '2024-01-01';

export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

export function formatWeekday(weekday: Weekday): string {
  return formatDate(addLocalDays(REFERENCE_MONDAY, weekday - 1), 'weekday');
}

/** Returns "Today", "Tomorrow", "Yesterday", the weekday within six days, or else "Fri 15 Jan". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = toDayNumber(date) - toDayNumber(today);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  if (dayOffset === -1) return 'Yesterday';
  return formatDate(date, Math.abs(dayOffset) < 7 ? 'weekday' : 'short');
}

/** Formats minutes since midnight as "09:50" or "9:50 AM". */
export function formatTime(minute: number, uses24HourClock: boolean): string {
  // No zone changes its clocks on this date, so every minute of it exists.
  const instant = new Date(2024, 0, 1, 0, minute);
  return format(instant, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Returns the two parts of `formatCount`, for setting them in different type. */
export function splitCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): { value: string; suffix: string } {
  return { value: count.toLocaleString('en'), suffix: count === 1 ? singular : plural };
}

/** Returns "1 reset" or "2 resets". */
export function formatCount(count: number, singular: string, plural?: string): string {
  const { value, suffix } = splitCount(count, singular, plural);
  return `${value} ${suffix}`;
}

/** Returns "24 minutes", "2 hours" or "1 h 5 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return formatCount(minutes, 'minute');
  return minutes === 0 ? formatCount(hours, 'hour') : `${hours} h ${minutes} min`;
}
