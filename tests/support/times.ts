import type { LocalDateTime } from '../../src/domain/calendar';
import { formatTime } from '../../src/domain/formatting';

/** Converts `09:50` to minutes since midnight. */
export function parseMinute(time: string) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function formatMinute(minute: number) {
  return formatTime(minute, true);
}

/** Converts `2027-03-02T09:50` to a `LocalDateTime`. */
export function parseTime(localTime: string): LocalDateTime {
  const [date, time] = localTime.split('T');
  return { date, minute: parseMinute(time) };
}

export function formatLocalTime({ date, minute }: LocalDateTime) {
  return `${date}T${formatMinute(minute)}`;
}

/** A check day, in the second week after the default onboarding. */
export const MONDAY_MORNING = '2027-03-08T10:00';
