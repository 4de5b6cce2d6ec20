import { secondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addLocalDays, type LocalDate } from '../calendar';
import { formatDate } from '../formatting';
import type { Letter } from '../posture/grade';
import type { DayStat } from './dayStat';

/** Everything that a shared card can show. It holds letters, not checks, so no photo can reach it. */
export interface WeeklyCard {
  /** A Monday. */
  readonly weekStart: LocalDate;
  /** Monday to Sunday. */
  readonly days: readonly DayStat[];
  readonly completedCount: number;
  readonly elapsedSlotCount: number;
  readonly minutesMoving: number;
  readonly mondayLetter: Letter | null;
  readonly fridayLetter: Letter | null;
  readonly streak: number;
}

export const CARD_IMAGE_SIZE = { widthPx: 1080, heightPx: 1350 };

type WeekTotals = Pick<WeeklyCard, 'completedCount' | 'elapsedSlotCount' | 'minutesMoving'>;

export function sumWeek(days: readonly DayStat[]): WeekTotals {
  const sumField = (field: 'completedCount' | 'elapsedSlotCount' | 'secondsActive'): number =>
    days.reduce((sum, day) => sum + day[field], 0);
  return {
    completedCount: sumField('completedCount'),
    elapsedSlotCount: sumField('elapsedSlotCount'),
    minutesMoving: Math.round(sumField('secondsActive') / secondsInMinute),
  };
}

/** Returns "4 – 10 January 2027", "29 Mar – 4 Apr 2027" or "28 Dec 2026 – 3 Jan 2027". */
export function formatWeekRange(weekStart: LocalDate): string {
  const monday = parseISO(weekStart);
  const sunday = parseISO(addLocalDays(weekStart, 6));
  if (monday.getMonth() === sunday.getMonth()) {
    return `${format(monday, 'd')} – ${format(sunday, 'd MMMM yyyy')}`;
  }
  const mondayPattern = monday.getFullYear() === sunday.getFullYear() ? 'd MMM' : 'd MMM yyyy';
  return `${format(monday, mondayPattern)} – ${format(sunday, 'd MMM yyyy')}`;
}

/** Returns "This week", "Last week" or "Week of 15 Mar". */
export function formatWeekTitle(weekStart: LocalDate, currentWeekStart: LocalDate): string {
  if (weekStart === currentWeekStart) return 'This week';
  if (weekStart === addLocalDays(currentWeekStart, -7)) return 'Last week';
  return `Week of ${formatDate(weekStart, 'dayMonth')}`;
}
