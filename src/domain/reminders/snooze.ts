import { listSlotMinutes, type WorkHours } from '../schedule/schedule';

export const SNOOZE_MINUTES = 10;

/** `muted`: reminders are off, paused, or on a day off. */
type SnoozeProblem = 'reaches_next_slot' | 'passes_end' | 'muted';

export const SNOOZE_PROBLEM_MESSAGES: Record<SnoozeProblem, string> = {
  reaches_next_slot: `Not snoozed: your next reset is within ${SNOOZE_MINUTES} minutes`,
  passes_end: 'Not snoozed: that would be after your work hours',
  muted: 'Not snoozed: reminders are paused or off',
};

export function findSnoozeProblem(hours: WorkHours, nowMinute: number): SnoozeProblem | null {
  const snoozedMinute = nowMinute + SNOOZE_MINUTES;
  if (listSlotMinutes(hours).some((slot) => slot > nowMinute && slot <= snoozedMinute)) {
    return 'reaches_next_slot';
  }
  return snoozedMinute > hours.endMinute ? 'passes_end' : null;
}
