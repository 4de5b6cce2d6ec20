import type { LocalDate, LocalDateTime } from '../calendar';
import { listScheduledSlots, type ScheduleHistory } from '../schedule/scheduleHistory';

export type DayStatus = 'done' | 'missed' | 'off' | 'upcoming';

/** The sums over one date's finished sessions. */
export interface DayTotals {
  readonly date: LocalDate;
  readonly completedCount: number;
  readonly secondsActive: number;
}

export interface DayStat extends DayTotals {
  readonly status: DayStatus;
  /** Scheduled slots up to and including the current minute. */
  readonly elapsedSlotCount: number;
}

export interface DayStatInput {
  readonly dates: readonly LocalDate[];
  /** Dates without a session may be absent. */
  readonly totals: readonly DayTotals[];
  readonly history: ScheduleHistory;
  readonly now: LocalDateTime;
}

function getDayStatus(completedCount: number, slotCount: number, isPast: boolean): DayStatus {
  if (completedCount > 0) return 'done';
  if (slotCount === 0) return 'off';
  return isPast ? 'missed' : 'upcoming';
}

export function listDayStats({ dates, totals, history, now }: DayStatInput): DayStat[] {
  return dates.map((date) => {
    const { completedCount = 0, secondsActive = 0 } = totals.find((day) => day.date === date) ?? {};
    const slots = listScheduledSlots(history, date);
    const isPast = date < now.date;
    const elapsedSlots = slots.filter(
      (slot) => isPast || (date === now.date && slot <= now.minute),
    );
    return {
      date,
      completedCount,
      secondsActive,
      status: getDayStatus(completedCount, slots.length, isPast),
      elapsedSlotCount: elapsedSlots.length,
    };
  });
}
