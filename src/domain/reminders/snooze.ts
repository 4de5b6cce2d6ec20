import { listSlotMinutes, type WorkHours } from '../schedule/schedule';

export const SNOOZE_MINUTES = 10;

export type SnoozeProblem = 'reaches_next_slot' | 'passes_end';

export function findSnoozeProblem(hours: WorkHours, nowMinute: number): SnoozeProblem | null {
  const snoozedMinute = nowMinute + SNOOZE_MINUTES;
  if (listSlotMinutes(hours).some((slot) => slot > nowMinute && slot <= snoozedMinute)) {
    return 'reaches_next_slot';
  }
  return snoozedMinute > hours.endMinute ? 'passes_end' : null;
}
