import type { LocalDate } from '../../domain/calendar';
import { formatDate } from '../../domain/formatting';

/** Returns what a screen reader says for a calendar's date: "Today, Friday 15 January". */
export function formatCalendarDate(date: LocalDate, today: LocalDate): string {
  return `${date === today ? 'Today, ' : ''}${formatDate(date, 'long')}`;
}
