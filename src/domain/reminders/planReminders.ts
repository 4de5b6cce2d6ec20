import {
  addLocalDays,
  addLocalMinutes,
  getWeekday,
  type LocalDate,
  type LocalDateTime,
  type Weekday,
  WEEKDAYS,
} from '../calendar';
import { listSlotMinutes, type Schedule } from '../schedule/schedule';
import { findNextSlot } from '../schedule/upcomingSlots';
import { createSlotReminder } from './createReminder';
import { isPausedAt } from './pause';
import { PENDING_REQUEST_LIMIT, type Reminder, type SlotTrigger } from './reminder';

export interface ReminderPlanInput {
  readonly schedule: Schedule;
  readonly now: LocalDateTime;
  readonly pausedUntil: LocalDateTime | null;
  readonly daysOff: ReadonlySet<LocalDate>;
}

/** One pending request is reserved for a snooze. */
const PLAN_CAPACITY = PENDING_REQUEST_LIMIT - 1;
const FALLBACK_WEEK_COUNT = 12;

/** Returns the first unsuppressed slot strictly after `after`. */
function findNextOccurrence(input: ReminderPlanInput, after: LocalDateTime): LocalDateTime {
  const { schedule, daysOff, pausedUntil } = input;
  const searchAfter =
    pausedUntil && isPausedAt(after, pausedUntil) ? addLocalMinutes(pausedUntil, -1) : after;
  return findNextSlot(schedule, daysOff, searchAfter);
}

function findFirstOccurrenceFrom(input: ReminderPlanInput, date: LocalDate): LocalDateTime {
  return findNextOccurrence(input, { date, minute: 0 });
}

/** Returns every unsuppressed slot through the end of the next workday. */
function listRequiredOccurrences(input: ReminderPlanInput): LocalDateTime[] {
  const lastDate = findFirstOccurrenceFrom(input, addLocalDays(input.now.date, 1)).date;
  const occurrences: LocalDateTime[] = [];
  let occurrence = findNextOccurrence(input, input.now);
  while (occurrence.date <= lastDate) {
    occurrences.push(occurrence);
    occurrence = findNextOccurrence(input, occurrence);
  }
  return occurrences;
}

/** Returns one slot a week, so that reminders return after a long absence without a launch. */
function listFallbackOccurrences(input: ReminderPlanInput): LocalDateTime[] {
  const firstDate = findNextOccurrence(input, input.now).date;
  return Array.from({ length: FALLBACK_WEEK_COUNT }, (_, index) =>
    findFirstOccurrenceFrom(input, addLocalDays(firstDate, 7 * (index + 1))),
  );
}

/** Returns the triggers for `minute` on each workday whose next occurrence is unsuppressed. */
function listRepeatingTriggers(input: ReminderPlanInput, minute: number): SlotTrigger[] {
  const { schedule, now, pausedUntil, daysOff } = input;
  const firstDate = minute > now.minute ? now.date : addLocalDays(now.date, 1);
  const canRepeat = (weekday: Weekday): boolean => {
    const date = addLocalDays(firstDate, (weekday - getWeekday(firstDate) + 7) % 7);
    return !daysOff.has(date) && !isPausedAt({ date, minute }, pausedUntil);
  };
  const weekdays = schedule.workdays.filter(canRepeat);
  if (weekdays.length === WEEKDAYS.length) return [{ kind: 'daily', minute }];
  return weekdays.map((weekday) => ({ kind: 'weekly', weekday, minute }));
}

function coversOccurrence(trigger: SlotTrigger, { date, minute }: LocalDateTime): boolean {
  if (trigger.minute !== minute) return false;
  if (trigger.kind === 'daily') return true;
  return trigger.kind === 'weekly' ? trigger.weekday === getWeekday(date) : trigger.date === date;
}

function addIfUncovered(triggers: SlotTrigger[], occurrence: LocalDateTime): void {
  if (!triggers.some((trigger) => coversOccurrence(trigger, occurrence))) {
    triggers.push({ kind: 'once', ...occurrence });
  }
}

/** Repeats every nth slot, with the smallest n that leaves capacity for the required slots. */
function planEssentialTriggers(input: ReminderPlanInput): SlotTrigger[] {
  const required = listRequiredOccurrences(input);
  const triggersBySlot = listSlotMinutes(input.schedule).map((minute) =>
    listRepeatingTriggers(input, minute),
  );
  // The loop ends: one repeating slot (7), two workdays (48) and the fallback fit the capacity.
  for (let stride = 1; ; stride++) {
    const triggers = triggersBySlot.filter((_, index) => index % stride === 0).flat();
    const fallback = triggers.length === 0 ? listFallbackOccurrences(input) : [];
    for (const occurrence of [...required, ...fallback]) addIfUncovered(triggers, occurrence);
    if (triggers.length <= PLAN_CAPACITY) return triggers;
  }
}

function repeatsEverySlot(triggers: readonly SlotTrigger[], schedule: Schedule): boolean {
  const weekdayCounts = { daily: WEEKDAYS.length, weekly: 1, once: 0 };
  const repeatedCount = triggers.reduce((sum, { kind }) => sum + weekdayCounts[kind], 0);
  return repeatedCount === schedule.workdays.length * listSlotMinutes(schedule).length;
}

/**
 * Returns the notification requests that should be pending. A repeating trigger cannot skip a date,
 * so slots that are suppressed next, or that exceed the limit, get one-time requests instead.
 */
export function planReminders(input: ReminderPlanInput): Reminder[] {
  const triggers = planEssentialTriggers(input);
  if (!repeatsEverySlot(triggers, input.schedule)) {
    for (let occurrence = input.now; triggers.length < PLAN_CAPACITY;) {
      occurrence = findNextOccurrence(input, occurrence);
      addIfUncovered(triggers, occurrence);
    }
  }
  const [firstSlotMinute] = listSlotMinutes(input.schedule);
  return triggers.map((trigger) => createSlotReminder(trigger, trigger.minute === firstSlotMinute));
}
